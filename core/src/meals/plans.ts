import { compareTimes } from '../lookup/order';
import { idOfPlanDone } from '../schedule/plans';
import type { Entry } from '../sync/kinds';
import type { Change, Logbook } from '../sync/logbook';
import { singleDay, weekdayOf, type Day } from '../time/day';
import { dayAt, instantOn, momentAt } from '../time/moment';
import type { Zone } from '../time/zone';
import { withCurrentFoods } from './repeats';
import { foodsKey } from './sameFoods';

/** In time order. A plan is still to be eaten, so it follows corrections to a custom food. */
export const mealPlans = (logbook: Logbook<'mealPlan' | 'customFood'>): Entry<'mealPlan'>[] =>
  logbook
    .list('mealPlan')
    .map((plan) => ({ ...plan, items: withCurrentFoods(logbook, plan.items) }))
    .sort((first, second) => compareTimes(first.time, second.time));

/** The day's plans that are still to eat. A meal of the same type and foods, logged by hand, settles one too. */
export function openPlansOn(
  logbook: Logbook<'meal' | 'mealPlan' | 'customFood'>,
  day: Day,
): Entry<'mealPlan'>[] {
  const meals = logbook.list('meal', singleDay(day));
  const open = mealPlans(logbook).filter(
    ({ id, weekdays }) => weekdays.includes(weekdayOf(day)) && !meals.some(({ planId }) => planId === id),
  );
  for (const meal of meals.filter(({ planId }) => planId === undefined)) {
    const settled = open.findIndex(
      (plan) => plan.mealType === meal.mealType && foodsKey(plan.items) === foodsKey(meal.items),
    );
    if (settled >= 0) open.splice(settled, 1);
  }
  return open;
}

/** Logs a plan as eaten today: at its time, or now if that has not come yet. */
export function planEaten(
  logbook: Logbook<'meal'>,
  { id: planId, mealType, items, time }: Entry<'mealPlan'>,
  nowMs: number,
  zone: Zone,
): Extract<Change, { kind: 'meal'; body: object }> {
  const day = dayAt(nowMs, zone);
  const eatenAt = momentAt(Math.min(nowMs, instantOn(day, time, zone)), zone);
  const id = idOfPlanDone(logbook, 'meal', planId, day);
  return { kind: 'meal', id, body: { mealType, items, eatenAt, planId } };
}
