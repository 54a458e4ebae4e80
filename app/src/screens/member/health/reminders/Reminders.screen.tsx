import { compareTimes } from '@metabolic/core/lookup/order';
import { exerciseWeekdays, isReminderOn } from '@metabolic/core/schedule/plans';
import { planReminders } from '@metabolic/core/schedule/reminders';
import { REMINDER_KINDS } from '@metabolic/core/schedule/series';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Banner } from '@/components/Banner';
import { Copy } from '@/components/Copy';
import { NotificationWarning } from '@/components/NotificationWarning';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { Panel } from '@/components/Panel';
import { useLogbook } from '@/hooks/useLogbook';
import { useSave } from '@/hooks/useSave';
import { useNow, useZone } from '@/hooks/useTime';
import { PageLayout } from '@/layouts/Page.layout';
import { formatSchedule } from '@/lib/format/schedule';
import { SleepReminder } from './SleepReminder';

interface SwitchesProps {
  kind: 'medication' | 'meal' | 'exercise';
  heading: string;
  rows: { refId: string; title: string; times: string[]; weekdays?: number[] }[];
}

function Switches({ kind, heading, rows }: SwitchesProps): ReactNode {
  const logbook = useLogbook('reminder');
  const save = useSave();
  if (rows.length === 0) return null;
  return (
    <Panel>
      <Copy variant="heading">{heading}</Copy>
      {[...rows]
        .sort((first, second) => compareTimes(first.times.join(), second.times.join()))
        .map(({ refId, title, times, weekdays }) => (
          <SwitchRow
            key={refId}
            title={title}
            detail={formatSchedule(times, weekdays)}
            value={isReminderOn(logbook, refId)}
            onChange={(enabled) => save([{ kind: 'reminder', body: { kind, refId, enabled } }])}
          />
        ))}
    </Panel>
  );
}

export function RemindersScreen(): ReactNode {
  const logbook = useLogbook(...REMINDER_KINDS);
  const { leftOut } = planReminders(logbook, useNow(), useZone());
  const medications = logbook
    .list('medication')
    .filter(({ active }) => active)
    .map(({ id, name, times, weekdays }) => ({ refId: id, title: name, times, weekdays }));
  const meals = logbook.list('mealPlan').map(({ id, mealType, time, weekdays }) => ({
    refId: id,
    title: t(`mealTypes.${mealType}`),
    times: [time],
    weekdays,
  }));
  const sessions = logbook.list('exercisePlan').map((plan) => ({
    refId: plan.id,
    title: plan.activity,
    times: [plan.time],
    weekdays: exerciseWeekdays(plan),
  }));

  return (
    <PageLayout title={t('reminders.title')}>
      <NotificationWarning />
      {leftOut > 0 && <Banner tone="caution" text={t('reminders.tooMany')} />}
      <Switches kind="medication" heading={t('medications.title')} rows={medications} />
      <Switches kind="meal" heading={t('reminders.meals')} rows={meals} />
      <Switches kind="exercise" heading={t('exercise.title')} rows={sessions} />
      <SleepReminder />
      <Copy variant="caption" className="px-4 text-center">
        {t('reminders.help')} {Platform.OS === 'web' && t('reminders.inBrowser')}
      </Copy>
    </PageLayout>
  );
}
