import { t } from 'i18next';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useNotificationAccess } from '@/hooks/useNotificationAccess';
import { openSystemSettings } from '@/lib/systemSettings';
import { Banner } from './Banner';

/** Nothing, while notifications can show. `text` says what is lost, where that is not the reminders. */
export function NotificationWarning({ text }: { text?: string }): ReactNode {
  const { status, request } = useNotificationAccess();
  if (status === 'granted') return null;
  const words = {
    unasked: { text: t('reminders.unasked'), action: { label: t('reminders.allow'), onPress: request } },
    denied: openSystemSettings
      ? {
          text: t('reminders.denied'),
          action: { label: t('common.enableInSettings'), onPress: openSystemSettings },
        }
      : { text: t('reminders.deniedInBrowser') },
    unavailable: { text: t('reminders.unavailable') },
  };
  return <Banner tone="caution" icon={BellOff} {...words[status]} {...(text && { text })} />;
}
