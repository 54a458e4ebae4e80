import { t } from 'i18next';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import type { SensorProblem } from '@/lib/sensor/glucoseSource';
import { openSystemSettings } from '@/lib/systemSettings';

export function SensorProblemBanner({ problem }: { problem: SensorProblem }): ReactNode {
  const onPress = problem === 'notAllowed' ? openSystemSettings : undefined;
  return (
    <Banner
      tone="caution"
      icon={TriangleAlert}
      text={t(`devices.sensor.problems.${problem}`)}
      action={onPress && { label: t('common.enableInSettings'), onPress }}
    />
  );
}
