import { compareNames } from '@metabolic/core/lookup/order';
import { currentDoses } from '@metabolic/core/medications/doses';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Pill from 'lucide-react-native/icons/pill';
import { useState, type ReactNode } from 'react';
import { Copy } from '@/components/Copy';
import { EmptyState } from '@/components/EmptyState';
import { NotificationWarning } from '@/components/NotificationWarning';
import { Segments } from '@/components/fields/Choices';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { Row } from '@/components/Row';
import { useLogbook } from '@/hooks/useLogbook';
import { useNow, useZone } from '@/hooks/useTime';
import { PageLayout } from '@/layouts/Page.layout';
import { formatDose, formatSchedule } from '@/lib/format/schedule';
import type { ScreenProps } from '@/navigation/params';
import { ScheduleRow } from '../../today/components/ScheduleRow';
import { DoseHistory } from './DoseHistory';
import { useDoseLine } from './useDoseLine';

function CurrentMedications(): ReactNode {
  const navigation = useNavigation();
  const logbook = useLogbook('medication', 'dose');
  const lines = currentDoses(logbook, useNow(), useZone()).map(useDoseLine());
  const next = lines.find(({ actions }) => actions);
  const medications = logbook
    .list('medication')
    .sort(
      (first, second) =>
        Number(second.active) - Number(first.active) || compareNames(first.name, second.name),
    );

  return (
    <>
      {medications.some(({ active }) => active) && <NotificationWarning />}
      {lines.length > 0 && (
        <Panel>
          <Copy variant="heading">{t('time.today')}</Copy>
          {lines.map((line) => (
            <ScheduleRow key={line.key} line={line} isNext={line === next} />
          ))}
        </Panel>
      )}
      <Panel testID="medication-list">
        {medications.length === 0 ? (
          <EmptyState icon={Pill} title={t('medications.empty')} message={t('medications.emptyHelp')} />
        ) : (
          <Copy variant="heading">{t('medications.list')}</Copy>
        )}
        {medications.map((medication) => (
          <Row
            key={medication.id}
            title={medication.name}
            overline={medication.active ? undefined : t('medications.inactive')}
            detail={`${formatDose(medication)} · ${formatSchedule(medication.times, medication.weekdays)}`}
            onPress={() => navigation.navigate('MedicationEditor', { id: medication.id })}
          />
        ))}
      </Panel>
    </>
  );
}

export function MedicationsScreen({ navigation }: ScreenProps<'Medications'>): ReactNode {
  const [showsHistory, setShowsHistory] = useState(false);
  return (
    <PageLayout
      title={t('medications.title')}
      footer={
        <PillButton label={t('medications.add')} onPress={() => navigation.navigate('MedicationEditor')} />
      }
    >
      <Segments
        label={t('medications.title')}
        options={[
          { value: false, label: t('medications.current') },
          { value: true, label: t('health.history') },
        ]}
        value={showsHistory}
        onChange={setShowsHistory}
      />
      {showsHistory ? <DoseHistory /> : <CurrentMedications />}
    </PageLayout>
  );
}
