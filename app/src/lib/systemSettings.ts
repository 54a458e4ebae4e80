import { openSettings } from 'expo-linking';

/** Opens this app's page in the phone's Settings. Undefined where there is no such page. */
export const openSystemSettings: (() => Promise<void>) | undefined = openSettings;
