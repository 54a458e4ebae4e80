import Constants from 'expo-constants';

/** The SERVER_URL that the app was built or started with. Health data never leaves a release build in the clear. */
export function serverUrl(): string {
  const url: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof url !== 'string' || url === '')
    throw new Error('SERVER_URL was not set when this app was built.');
  if (!__DEV__ && !url.startsWith('https://'))
    throw new Error('A release build needs a SERVER_URL with https.');
  return url.replace(/\/$/, '');
}
