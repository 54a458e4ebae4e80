// After `expo prebuild --no-install`: fails if the native projects ask for anything more or less than is listed here.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../app/package.json';

const ROOT = join(import.meta.dir, '..');

const ANDROID = {
  INTERNET: 'the server',
  ACCESS_NETWORK_STATE: 'noticing that the phone is offline',
  ACCESS_WIFI_STATE: 'the same, in expo-network',
  POST_NOTIFICATIONS: 'reminders and alerts',
  SCHEDULE_EXACT_ALARM: 'dose reminders on time',
  VIBRATE: 'haptics',
  RECEIVE_BOOT_COMPLETED: 'reminders and the background task after a restart',
  WAKE_LOCK: 'the background task',
  BLUETOOTH_SCAN: 'finding a sensor',
  BLUETOOTH_CONNECT: 'reading a sensor',
  BLUETOOTH: 'a sensor, on Android 11 and older',
  BLUETOOTH_ADMIN: 'finding a sensor, on Android 11 and older',
  'ACCESS_COARSE_LOCATION up to API 30': 'finding a sensor, on Android 11 and older',
  'ACCESS_FINE_LOCATION up to API 30': 'finding a sensor, on Android 11 and older',
  'health.READ_EXERCISE': 'workouts',
  'health.READ_ACTIVE_CALORIES_BURNED': 'the energy of workouts',
  'health.READ_BLOOD_GLUCOSE': 'glucose that other apps share',
  'health.READ_HEALTH_DATA_IN_BACKGROUND': 'the background task',
};

const IOS = {
  NSBluetoothAlwaysUsageDescription: 'a sensor',
  NSHealthShareUsageDescription: 'workouts and glucose',
  NSHealthUpdateUsageDescription: 'App Store review, since the library can write',
  NSLocalNetworkUsageDescription: 'the development client',
  'background fetch': 'the background task',
  'background bluetooth-central': 'live readings while the app is not in front',
  'com.apple.developer.healthkit': 'workouts and glucose',
  'com.apple.developer.healthkit.access': 'HealthKit, which wants this list even when it is empty',
};

const read = (pattern: string): string[] =>
  [...new Bun.Glob(pattern).scanSync({ cwd: ROOT, absolute: true })].map((path) =>
    readFileSync(path, 'utf8'),
  );

function prebuilt(pattern: string): string {
  const [text] = read(pattern);
  if (!text) throw new Error(`No ${pattern}. Run expo prebuild --no-install in app/ first.`);
  return text;
}

const matches = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, found = '']) => found);

/** As Gradle merges them: the libraries' permissions join the app's, whose own entry for one wins. */
function androidPermissions(): string[] {
  // A library with both manifests builds with the "New" one.
  const libraries = Object.keys(dependencies).map((name) => {
    const folder = `node_modules/${name}/android/src/main`;
    return read(`${folder}/AndroidManifestNew.xml`)[0] ?? read(`${folder}/AndroidManifest.xml`)[0] ?? '';
  });
  const manifests = [...libraries, prebuilt('app/android/app/src/main/AndroidManifest.xml')];
  const tags = new Map(
    matches(manifests.join(''), /<uses-permission([^>]*)>/g).map((tag) => [
      matches(tag, /android:name="(?:android\.permission\.)?([^"]+)"/g).join(),
      tag,
    ]),
  );
  return [...tags]
    .filter(([, tag]) => !tag.includes('tools:node="remove"'))
    .map(([name, tag]) => [name, ...matches(tag, /maxSdkVersion="(\d+)"/g)].join(' up to API '));
}

function iosPermissions(): string[] {
  const info = prebuilt('app/ios/*/Info.plist');
  const modes = matches(info, /<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/gs).join();
  return [
    // A library's stock text, which starts with "Allow", does not tell the member why.
    ...matches(info, /<key>(\w+UsageDescription)<\/key>\s*<string>(?!Allow )[^<]+<\/string>/g),
    ...matches(info, /<key>(\w+UsageDescription)<\/key>\s*<string>Allow /g).map(
      (key) => `${key} with a stock text`,
    ),
    ...matches(modes, /<string>(.*?)<\/string>/g).map((mode) => `background ${mode}`),
    ...matches(prebuilt('app/ios/*/*.entitlements'), /<key>(.*?)<\/key>/g),
  ];
}

const differences = (platform: string, needed: Record<string, string>, found: string[]): string[] => [
  ...Object.entries(needed)
    .filter(([name]) => !found.includes(name))
    .map(([name, reason]) => `${platform} lacks ${name}, needed for ${reason}.`),
  ...found
    .filter((name) => !(name in needed))
    .map((name) => `${platform} asks for ${name}, which is not listed.`),
];

const problems = [
  ...differences('Android', ANDROID, androidPermissions()),
  ...differences('iOS', IOS, iosPermissions()),
];
console.log(problems.join('\n') || 'Both native projects ask for exactly the listed permissions.');
process.exitCode = problems.length > 0 ? 1 : 0;
