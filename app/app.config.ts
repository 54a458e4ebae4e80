import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APP_ID = 'app.metabolicwellness';

/** Stops a phone build that could reach no server before it takes its minutes. The web build needs no address. */
function checkedServerUrl(): string | undefined {
  const url = process.env.SERVER_URL;
  if (!['phone', 'ios', 'android'].includes(process.env.npm_lifecycle_event ?? '')) return url;
  if (!url || !/^https?:\/\/[^/\s]+/.test(url)) {
    throw new Error(
      'Set SERVER_URL in app/.env to the address at which the phone reaches the server, such as ' +
        'SERVER_URL=http://192.168.1.20:3000. See docs/phone.md.',
    );
  }
  if (process.env.NODE_ENV === 'production' && !url.startsWith('https://')) {
    throw new Error('A release build needs a SERVER_URL with https. See docs/phone.md.');
  }
  return url;
}

const config: ExpoConfig = {
  name: 'Metabolic Wellness',
  slug: 'metabolic-wellness',
  scheme: 'metabolicwellness',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // The store's key stays in this phone's keystore, so a restored copy could not be read.
    allowBackup: false,
    permissions: [
      // Without it, Android may hold a dose reminder back to save battery.
      'android.permission.SCHEDULE_EXACT_ALARM',
      ...['EXERCISE', 'ACTIVE_CALORIES_BURNED', 'BLOOD_GLUCOSE', 'HEALTH_DATA_IN_BACKGROUND'].map(
        (type) => `android.permission.health.READ_${type}`,
      ),
    ],
    // Expo's template and libraries ask for these, and the app has no use for them.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
    adaptiveIcon: { foregroundImage: './src/assets/icon-foreground.png', backgroundColor: '#0A6CD6' },
  },
  web: { output: 'single', favicon: './src/assets/icon.png' },
  extra: { serverUrl: checkedServerUrl() },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    'expo-font',
    // The app is in English. Android would mirror it, and the markers on its charts, on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    ['expo-notifications', { icon: './src/assets/notification-icon.png', color: '#0A6CD6' }],
    'expo-background-fetch',
    'react-native-health-connect',
    [
      'react-native-health',
      {
        healthSharePermission:
          'Your workouts and glucose readings are shown beside your meals, and saved to your account.',
        // Apple wants this text because the library can write, although the app never asks to.
        healthUpdatePermission: 'This app does not write to Apple Health.',
      },
    ],
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Bluetooth is used to get readings from your glucose sensor.',
      },
    ],
  ],
};

// expo-notifications signs up for push, but every notification here is made on the phone.
export default withEntitlementsPlist(config, (mod) => {
  delete mod.modResults['aps-environment'];
  return mod;
});
