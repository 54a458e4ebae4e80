import { t } from 'i18next';
import type { ReactNode } from 'react';
import { NotificationWarning } from '@/components/NotificationWarning';
import { useSensorLink } from '@/hooks/useSensorLink';

/** Only a connected sensor brings fresh readings that the member has not seen. */
export function AlertsOffBanner(): ReactNode {
  return useSensorLink().isConnected && <NotificationWarning text={t('alerts.notificationsOff')} />;
}
