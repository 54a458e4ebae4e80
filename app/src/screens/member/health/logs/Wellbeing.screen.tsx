import { sleepReminderTime } from '@metabolic/core/schedule/plans';
import { VITAL_KINDS } from '@metabolic/core/schemas/wellbeing';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { NotificationWarning } from '@/components/NotificationWarning';
import { Segments } from '@/components/fields/Choices';
import { useLogbook } from '@/hooks/useLogbook';
import type { ScreenProps } from '@/navigation/params';
import { SleepReminder } from '../reminders/SleepReminder';
import { LogPage } from './LogPage';

export function SleepPatternScreen(): ReactNode {
  const isReminding = sleepReminderTime(useLogbook('reminder')) !== undefined;
  return (
    <LogPage kind="sleep" title={t('wellbeing.sleep.title')}>
      <SleepReminder />
      {isReminding && <NotificationWarning />}
    </LogPage>
  );
}

export function StressScreen(): ReactNode {
  return <LogPage kind="stress" title={t('wellbeing.stress.title')} />;
}

export function VitalsScreen({ navigation, route }: ScreenProps<'Vitals'>): ReactNode {
  const kind = route.params?.kind ?? 'weight';
  const choice = (
    <Segments
      label={t('health.vitals')}
      options={VITAL_KINDS.map((value) => ({ value, label: t(`wellbeing.${value}.title`) }))}
      value={kind}
      onChange={(chosen) => navigation.setParams({ kind: chosen })}
    />
  );
  return <LogPage kind={kind} title={t('health.vitals')} above={choice} />;
}
