import { openPlansOn, planEaten } from '@metabolic/core/meals/plans';
import type { Entry } from '@metabolic/core/sync/kinds';
import { singleDay, type Day } from '@metabolic/core/time/day';
import { clockOf } from '@metabolic/core/time/moment';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';
import { DOUBLE_TAP_MS } from '@/components/DoubleTapShield';
import { MEAL_ICONS } from '@/components/mealIcons';
import { kcalText, partNames } from '@/components/meals/wording';
import { useLogbook } from '@/hooks/useLogbook';
import { useSave } from '@/hooks/useSave';
import { deviceZone } from '@/lib/clock';
import { formatClock } from '@/lib/format/time';
import type { ScheduleLine } from '../components/ScheduleRow';

const describe = ({
  mealType,
  items,
}: Entry<'meal' | 'mealPlan'>): Pick<ScheduleLine, 'icon' | 'title' | 'detail'> => ({
  icon: MEAL_ICONS[mealType],
  title: `${t(`mealTypes.${mealType}`)} · ${kcalText(items)}`,
  detail: partNames(items),
});

/** The meals eaten, and the planned ones still to come. */
export function useMealLines(today: Day): ScheduleLine[] {
  const navigation = useNavigation();
  const logbook = useLogbook('meal', 'mealPlan', 'customFood');
  const save = useSave();
  const lastTapMs = useRef(0);

  async function logPlan(plan: Entry<'mealPlan'>, nowMs: number): Promise<void> {
    // Logging moves the lines, so a second tap can land on another line's button.
    if (Math.abs(nowMs - lastTapMs.current) < DOUBLE_TAP_MS) return;
    lastTapMs.current = nowMs;
    const change = planEaten(logbook, plan, nowMs, deviceZone);
    const clock = formatClock(clockOf(change.body.eatenAt));
    await save([change], t('meals.loggedAt', { meal: t(`mealTypes.${plan.mealType}`), clock }));
  }

  return [
    ...logbook.list('meal', singleDay(today)).map((meal) => ({
      ...describe(meal),
      key: `meal ${meal.id}`,
      time: clockOf(meal.eatenAt),
      done: true,
      onPress: () => navigation.navigate('MealPage', { mealId: meal.id }),
    })),
    ...openPlansOn(logbook, today).map((plan) => ({
      ...describe(plan),
      key: `mealPlan ${plan.id}`,
      time: plan.time,
      onPress: () => navigation.navigate('PlanEditor', { planId: plan.id }),
      actions: [
        {
          label: t('meals.log'),
          spoken: t('meals.logPlanned', { meal: t(`mealNames.${plan.mealType}`) }),
          onPress: () => logPlan(plan, Date.now()),
        },
      ],
    })),
  ];
}
