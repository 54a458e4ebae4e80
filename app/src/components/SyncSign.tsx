import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOffline, useUnsentCounts } from '@/hooks/useSyncStatus';
import { Copy } from './Copy';
import { Icon } from './Icon';
import { Tap } from './Tap';

/** Says nothing while logs are reaching the server. */
export function SyncSign(): ReactNode {
  const navigation = useNavigation();
  const offline = useOffline();
  const { waiting, refused } = useUnsentCounts();

  if (refused > 0) {
    return (
      <Tap className="flex-row items-center gap-1.5" onPress={() => navigation.navigate('RefusedLogs')}>
        <Icon icon={CircleAlert} color="alert" size={14} />
        <Copy variant="caption" tone="alert" className="shrink">
          {t('sync.refused', { count: refused })}
        </Copy>
      </Tap>
    );
  }
  if (!offline) return null;
  return (
    <View role="status" className="flex-row items-center gap-1.5">
      <Icon icon={CloudOff} color="muted" size={14} />
      <Copy variant="caption" className="shrink">
        {waiting > 0 ? `${t('sync.offline')} · ${t('sync.waiting', { count: waiting })}` : t('sync.offline')}
      </Copy>
    </View>
  );
}
