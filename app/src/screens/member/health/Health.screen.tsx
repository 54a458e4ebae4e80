import { burnedKcalOn } from '@metabolic/core/exercise/burned';
import { dosesOn } from '@metabolic/core/medications/doses';
import { VITAL_KINDS } from '@metabolic/core/schemas/wellbeing';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Bell from 'lucide-react-native/icons/bell';
import Footprints from 'lucide-react-native/icons/footprints';
import Pill from 'lucide-react-native/icons/pill';
import type { ReactNode } from 'react';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { useLogbook } from '@/hooks/useLogbook';
import { useNow, useToday, useZone } from '@/hooks/useTime';
import { TabLayout } from '@/layouts/Tab.layout';
import { formatNumber } from '@/lib/format/number';
import { AddButton } from './components/AddButton';
import { LatestRow } from './logs/LatestRow';

function ExerciseSummary(): ReactNode {
  const navigation = useNavigation();
  const kcal = burnedKcalOn(useLogbook('exercise'), useToday());
  return (
    <Row
      icon={Footprints}
      title={t('exercise.title')}
      detail={kcal > 0 ? t('exercise.burnedToday', { kcal: formatNumber(kcal) }) : t('exercise.noneToday')}
      onPress={() => navigation.navigate('Exercise')}
      end={<AddButton label={t('exercise.add')} onPress={() => navigation.navigate('ExerciseEntry')} />}
    />
  );
}

function MedicationSummary(): ReactNode {
  const navigation = useNavigation();
  const logbook = useLogbook('medication', 'dose');
  const doses = dosesOn(logbook, useToday(), useNow(), useZone());
  const taken = doses.filter(({ status }) => status === 'taken').length;
  const withoutDoses = t(logbook.list('medication').length > 0 ? 'medications.noneDue' : 'medications.none');
  return (
    <Row
      icon={Pill}
      title={t('medications.title')}
      detail={doses.length > 0 ? t('medications.takenToday', { taken, due: doses.length }) : withoutDoses}
      onPress={() => navigation.navigate('Medications')}
      end={<AddButton label={t('medications.add')} onPress={() => navigation.navigate('MedicationEditor')} />}
    />
  );
}

export function HealthScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <TabLayout title={t('tabs.Health')}>
      <Panel className="gap-4">
        <ExerciseSummary />
        <MedicationSummary />
      </Panel>
      <Panel className="gap-4">
        <LatestRow kind="sleep" onPress={() => navigation.navigate('Sleep')} />
        <LatestRow kind="stress" onPress={() => navigation.navigate('Stress')} />
      </Panel>
      <Panel className="gap-4">
        {VITAL_KINDS.map((kind) => (
          <LatestRow key={kind} kind={kind} onPress={() => navigation.navigate('Vitals', { kind })} />
        ))}
      </Panel>
      <Panel>
        <Row
          icon={Bell}
          title={t('reminders.title')}
          detail={t('reminders.summary')}
          onPress={() => navigation.navigate('Reminders')}
        />
      </Panel>
    </TabLayout>
  );
}
