import { countedExercise } from '@metabolic/core/exercise/burned';
import { exerciseFrom, plannedSession } from '@metabolic/core/exercise/session';
import { currentDoses } from '@metabolic/core/medications/doses';
import {
  idOfPlanDone,
  isBedtime,
  openExercisePlansOn,
  sleepReminderTime,
} from '@metabolic/core/schedule/plans';
import type { Entry } from '@metabolic/core/sync/kinds';
import { singleDay, type Day } from '@metabolic/core/time/day';
import { clockOf } from '@metabolic/core/time/moment';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import { useLogbook } from '@/hooks/useLogbook';
import { useSave } from '@/hooks/useSave';
import { useNowFor, useZone } from '@/hooks/useTime';
import { formatNumber } from '@/lib/format/number';
import { formatMinutes } from '@/lib/format/time';
import type { ScheduleLine } from '../../today/components/ScheduleRow';
import { useDoseLine } from '../medications/useDoseLine';

function useExerciseLines(today: Day): ScheduleLine[] {
  const navigation = useNavigation();
  const logbook = useLogbook('exercise', 'exercisePlan', 'weight');
  const save = useSave();
  const zone = useZone();

  async function logPlan(plan: Entry<'exercisePlan'>, nowMs: number): Promise<void> {
    const body = exerciseFrom(logbook, plannedSession(plan, nowMs, zone));
    const id = idOfPlanDone(logbook, 'exercise', plan.id, today);
    if (body) await save([{ kind: 'exercise', id, body }], t('exercise.logged', { activity: plan.activity }));
    else navigation.navigate('ExerciseEntry', { planId: plan.id });
  }

  const logged = countedExercise(logbook, singleDay(today)).filter(({ countedKcal }) => countedKcal > 0);
  return [
    ...logged.map(({ id, activity, minutes, countedKcal, startedAt }) => ({
      key: `exercise ${id}`,
      time: clockOf(startedAt),
      icon: Footprints,
      title: activity,
      detail: t('exercise.amount', { minutes: formatMinutes(minutes), kcal: formatNumber(countedKcal) }),
      done: true,
      onPress: () => navigation.navigate('ExerciseEntry', { id }),
    })),
    ...openExercisePlansOn(logbook, today).map((plan) => ({
      key: `exercisePlan ${plan.id}`,
      time: plan.time,
      icon: Footprints,
      title: plan.activity,
      detail: formatMinutes(plan.minutes),
      onPress: () => navigation.navigate('ExerciseEntry', { planId: plan.id }),
      actions: [
        {
          label: t('exercise.log'),
          spoken: t('exercise.logPlanned', { activity: plan.activity }),
          onPress: () => logPlan(plan, Date.now()),
        },
      ],
    })),
  ];
}

function useSleepLines(today: Day): ScheduleLine[] {
  const navigation = useNavigation();
  const logbook = useLogbook('reminder', 'sleep');
  const time = sleepReminderTime(logbook);
  if (time === undefined) return [];
  const night = logbook.get('sleep', today);
  const rate = (): void => navigation.navigate('WellbeingEntry', { kind: 'sleep' });
  return [
    {
      key: 'sleep',
      time,
      icon: Moon,
      title: t('reminders.sleep'),
      detail: night
        ? t('reminders.lastNight', { quality: t(`wellbeing.sleep.levels.${night.quality}`) })
        : t('reminders.notRated'),
      done: night && !isBedtime(time),
      onPress: () => navigation.navigate('Sleep'),
      actions: night
        ? []
        : [{ label: t('reminders.rate'), spoken: t('reminders.rateSpoken'), onPress: rate }],
    },
  ];
}

/** Today's doses, exercise and sleep reminder. */
export function useHealthLines(today: Day): ScheduleLine[] {
  const logbook = useLogbook('medication', 'dose');
  const doses = currentDoses(logbook, useNowFor(logbook), useZone()).map(useDoseLine());
  return [...doses, ...useExerciseLines(today), ...useSleepLines(today)];
}
