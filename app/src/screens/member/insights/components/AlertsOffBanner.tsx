import { t } from 'i18next';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useNotificationAccess } from '@/hooks/useNotificationAccess';
import { useSensorLink } from '@/hooks/useSensorLink';
import { openSystemSettings } from '@/lib/systemSettings';

/** Only a connected sensor brings readings that the member has not seen. */
export function AlertsOffBanner(): ReactNode {
  const { status, request } = useNotificationAccess();
  if (!useSensorLink().isConnected || status === 'granted') return null;
  const actions = {
    unasked: { label: t('alerts.turnOn'), onPress: request },
    denied: openSystemSettings && { label: t('common.enableInSettings'), onPress: openSystemSettings },
    unavailable: undefined,
  };
  return (
    <Banner tone="caution" icon={BellOff} text={t('alerts.notificationsOff')} action={actions[status]} />
  );
}
