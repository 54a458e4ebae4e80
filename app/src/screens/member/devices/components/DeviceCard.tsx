import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { IconDisc } from '@/components/Icon';
import { Panel } from '@/components/Panel';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { Tag } from '@/components/Tag';
import { useNow } from '@/hooks/useTime';
import { formatAge } from '@/lib/format/time';
import { useAttempt } from '../hooks/useAttempt';

const STATUS_TINTS = {
  connected: 'good',
  disconnected: 'muted',
  error: 'caution',
  denied: 'caution',
  unavailable: 'muted',
} as const;

interface DeviceCardProps {
  icon: LucideIcon;
  title: string;
  status: keyof typeof STATUS_TINTS;
  /** Given while the device is linked. */
  link?: { lastSyncMs?: number };
  children: ReactNode;
  testID: string;
}

export function DeviceCard({ icon, title, status, link, children, testID }: DeviceCardProps): ReactNode {
  const nowMs = useNow();
  return (
    <Panel testID={testID}>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={icon} />
        <View className="flex-1 gap-0.5">
          <Copy variant="heading">{title}</Copy>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Tag label={t(`devices.status.${status}`)} tone={STATUS_TINTS[status]} />
            {link && (
              <Copy variant="caption">
                {link.lastSyncMs
                  ? t('devices.lastSync', { age: formatAge(nowMs - link.lastSyncMs) })
                  : t('devices.neverSynced')}
              </Copy>
            )}
          </View>
        </View>
      </View>
      {children}
    </Panel>
  );
}

interface LinkButtonsProps {
  onSync: () => Promise<unknown>;
  onDisconnect: () => Promise<unknown>;
  /** Shown once disconnected. */
  farewell: string;
}

export function LinkButtons({ onSync, onDisconnect, farewell }: LinkButtonsProps): ReactNode {
  const sync = useAttempt(onSync);
  const disconnect = useAttempt(onDisconnect, farewell);
  return (
    <ButtonRow>
      <PillButton variant="secondary" className="grow px-3" label={t('devices.syncNow')} {...sync} />
      <PillButton variant="secondary" className="grow px-3" label={t('devices.disconnect')} {...disconnect} />
    </ButtonRow>
  );
}
