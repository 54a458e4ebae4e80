import { WELLBEING_KINDS } from '@metabolic/core/schemas/wellbeing';
import { t } from 'i18next';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { Row } from '@/components/Row';
import { SheetLayout } from '@/layouts/Sheet.layout';
import type { ScreenProps } from '@/navigation/params';
import { shapeOf } from './logs/logShapes';

export function MoreLogsSheet({ navigation }: ScreenProps<'MoreLogs'>): ReactNode {
  return (
    <SheetLayout title={t('health.moreTitle')}>
      {WELLBEING_KINDS.map((kind) => (
        <Row
          key={kind}
          icon={shapeOf(kind).icon}
          title={t(`wellbeing.${kind}.title`)}
          onPress={() => navigation.replace('WellbeingEntry', { kind })}
        />
      ))}
      <Row icon={Pill} title={t('medications.one')} onPress={() => navigation.replace('Medications')} />
    </SheetLayout>
  );
}
