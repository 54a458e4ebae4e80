import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { Channel } from './notifier.types';

const CHANNELS: Channel[] = ['doses', 'reminders', 'glucose'];

async function register(): Promise<void> {
  if (Platform.OS === 'android') {
    for (const channel of CHANNELS) {
      await Notifications.setNotificationChannelAsync(channel, {
        name: t(`notifications.channels.${channel}`),
        importance: Notifications.AndroidImportance[channel === 'reminders' ? 'DEFAULT' : 'HIGH'],
        lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
      });
    }
  }
  // Android runs a task for a button while the app is closed. iOS runs no JavaScript unless the button opens the app.
  const options = { opensAppToForeground: Platform.OS === 'ios' };
  await Notifications.setNotificationCategoryAsync(
    'doses',
    [
      { identifier: 'taken', buttonTitle: t('notifications.taken'), options },
      { identifier: 'skipped', buttonTitle: t('notifications.skip'), options },
    ],
    { showTitle: true, previewPlaceholder: t('notifications.hiddenDose') },
  );
}

let registered: Promise<void> | undefined;

/** Android shows its permission prompt only once a channel exists. */
export function registerChannels(): Promise<void> {
  registered ??= register().catch((error: unknown) => {
    registered = undefined;
    throw error;
  });
  return registered;
}
