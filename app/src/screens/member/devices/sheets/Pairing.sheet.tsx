import { t } from 'i18next';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Copy } from '@/components/Copy';
import { LoadingState } from '@/components/EmptyState';
import { showNotice } from '@/components/Notice';
import { PillButton } from '@/components/PillButton';
import { Row } from '@/components/Row';
import { PopupSheet } from '@/layouts/Sheet.layout';
import type { NearbySensor, SensorRadio } from '@/lib/sensor/glucoseSource';
import { sensorName } from '@/lib/sensor/sensorKeeper';
import { SensorProblemBanner } from '../components/SensorProblemBanner';
import { usePairing } from '../hooks/usePairing';

export function PairingSheet({ radio, onClose }: { radio: SensorRadio; onClose: () => void }): ReactNode {
  const { step, found, search, choose } = usePairing(radio);
  const sheet = { title: t('devices.pairing.title'), onClose };

  async function connect(sensor: NearbySensor): Promise<void> {
    if (!(await choose(sensor))) return;
    onClose();
    showNotice(t('devices.pairing.connected', { name: sensorName(sensor) }));
  }

  if (step.name === 'warning') {
    return (
      <PopupSheet {...sheet} footer={<PillButton label={t('devices.pairing.start')} onPress={search} />}>
        <Banner tone="caution" icon={TriangleAlert} text={t('devices.pairing.warning')} />
        <Copy className="px-1 text-sm">{t('devices.pairing.steps')}</Copy>
        <Copy className="px-1 text-sm">{t('devices.pairing.readOnly')}</Copy>
      </PopupSheet>
    );
  }
  if (step.name === 'connecting') {
    return (
      <PopupSheet {...sheet}>
        <Copy role="status" tone="muted" className="px-1">
          {t('devices.pairing.connecting', { name: sensorName(step.sensor) })}
        </Copy>
        <LoadingState />
      </PopupSheet>
    );
  }
  const isOver = step.name === 'searched';
  return (
    <PopupSheet
      {...sheet}
      footer={isOver && <PillButton variant="secondary" label={t('common.retry')} onPress={search} />}
    >
      {isOver && step.problem && <SensorProblemBanner problem={step.problem} />}
      {isOver && !step.problem && found.length === 0 && <Banner text={t('devices.pairing.noneFound')} />}
      {(!isOver || found.length > 0) && (
        <Copy role="status" tone="muted" className="px-1">
          {t(found.length > 0 ? 'devices.pairing.choose' : 'devices.pairing.searching')}
        </Copy>
      )}
      {found.map((sensor) => (
        <Row key={sensor.id} icon={Bluetooth} title={sensorName(sensor)} onPress={() => connect(sensor)} />
      ))}
      {!isOver && <LoadingState />}
    </PopupSheet>
  );
}
