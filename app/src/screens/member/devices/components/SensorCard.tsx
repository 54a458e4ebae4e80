import { t } from 'i18next';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Copy } from '@/components/Copy';
import { PillButton } from '@/components/PillButton';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useDeviceValue } from '@/hooks/useDeviceValue';
import { useSensorLink } from '@/hooks/useSensorLink';
import { formatAge, formatElapsed } from '@/lib/format/time';
import { sensorKeeperFor } from '@/lib/sensor/sensorKeeper';
import { sensorLink, type SensorLink } from '@/lib/sensor/sensorLink';
import { sensorRadio } from '@/lib/sensor/sensorRadio';
import { PairingSheet } from '../sheets/Pairing.sheet';
import { DeviceCard, LinkButtons } from './DeviceCard';
import { SensorProblemBanner } from './SensorProblemBanner';

function PairedSensor({ link }: { link: SensorLink }): ReactNode {
  const keeper = sensorKeeperFor(useWorkspace());
  const { isStale, silentMs } = useSensorLink();
  const status = link.problem || isStale ? 'error' : 'connected';
  return (
    <DeviceCard testID="sensor" icon={Bluetooth} title={link.name} status={status} link={link}>
      {link.problem && <SensorProblemBanner problem={link.problem} />}
      {isStale && !link.problem && (
        <Banner tone="caution" text={t('devices.sensor.stale', { elapsed: formatElapsed(silentMs) })} />
      )}
      {link.newestReadingMs !== undefined && (
        <Copy className="text-sm">{t('devices.sensor.newest', { age: formatAge(silentMs) })}</Copy>
      )}
      <Copy variant="caption">{t('devices.sensor.untried')}</Copy>
      <LinkButtons
        onSync={() => keeper.sync()}
        onDisconnect={() => keeper.unpair()}
        farewell={t('devices.sensor.disconnected')}
      />
    </DeviceCard>
  );
}

export function SensorCard(): ReactNode {
  const link = useDeviceValue(sensorLink);
  const [isPairing, setPairing] = useState(false);
  return (
    <>
      {link ? (
        <PairedSensor link={link} />
      ) : (
        <DeviceCard
          testID="sensor"
          icon={Bluetooth}
          title={t('devices.sensor.title')}
          status={sensorRadio ? 'disconnected' : 'unavailable'}
        >
          <Copy className="text-sm">{t('devices.sensor.about')}</Copy>
          <Copy variant="caption">
            {t(sensorRadio ? 'devices.sensor.closedSensors' : 'devices.sensor.noBluetooth')}
          </Copy>
          {sensorRadio && <PillButton label={t('devices.connect')} onPress={() => setPairing(true)} />}
        </DeviceCard>
      )}
      {isPairing && sensorRadio && <PairingSheet radio={sensorRadio} onClose={() => setPairing(false)} />}
    </>
  );
}
