import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { useSensorLink } from '@/hooks/useSensorLink';
import { formatElapsed } from '@/lib/format/time';

export function StaleSensorBanner(): ReactNode {
  const navigation = useNavigation();
  const { isStale, silentMs } = useSensorLink();
  if (!isStale) return null;
  return (
    <Banner
      tone="caution"
      icon={BluetoothOff}
      text={t('glucose.stale', { elapsed: formatElapsed(silentMs) })}
      action={{ label: t('glucose.checkSensor'), onPress: () => navigation.navigate('Devices') }}
    />
  );
}
