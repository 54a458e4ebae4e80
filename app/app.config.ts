import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.metabolicwellness';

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
    adaptiveIcon: { foregroundImage: './src/assets/icon-foreground.png', backgroundColor: '#0A6CD6' },
  },
  web: { output: 'single', favicon: './src/assets/icon.png' },
  extra: { serverUrl: process.env.SERVER_URL },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-localization',
    'expo-notifications',
  ],
};

export default config;
