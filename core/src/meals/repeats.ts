import { snapshotOf } from '../foods/snapshot';
import { isFoodPortion } from '../nutrition/totals';
import type { Meal, MealPart, MealType } from '../schemas/meal';
import type { Logbook } from '../sync/logbook';
import { daysBetween, type Day } from '../time/day';
import { clockOf, dayOf, instantOn, momentAt } from '../time/moment';
import type { Zone } from '../time/zone';
import { foodsKey } from './sameFoods';

const MOST_OFFERED = 3;
/** A meal eaten this many days ago counts for half of one eaten today. */
const HALF_LIFE_DAYS = 7;

/** For eating again: a custom food that has been corrected since is taken as it now stands. */
export const withCurrentFoods = (logbook: Logbook<'customFood'>, parts: readonly MealPart[]): MealPart[] =>
  parts.map((part) => {
    if (!isFoodPortion(part)) return part;
    const custom = logbook.get('customFood', part.food.id);
    return custom ? { ...part, food: snapshotOf(custom) } : part;
  });

export interface RepeatableMeal {
  key: string;
  /** The last time that these foods were eaten together, with its portions. */
  latest: Meal;
  times: number;
  sameAsYesterday: boolean;
}

/**
 * Meals to offer for `type` on `day`, from a history that is newest first: yesterday's, then the frequent and
 * recent. Other types are offered only while there is none of this one.
 */
export function repeatableMeals(history: readonly Meal[], type: MealType, day: Day): RepeatableMeal[] {
  const ofType = history.filter(({ mealType }) => mealType === type);
  const groups = new Map<string, RepeatableMeal & { weight: number }>();
  for (const meal of ofType.length > 0 ? ofType : history) {
    const key = foodsKey(meal.items);
    const daysAgo = daysBetween(dayOf(meal.eatenAt), day);
    const group = groups.get(key) ?? {
      key,
      latest: meal,
      times: 0,
      weight: 0,
      sameAsYesterday: daysAgo === 1 && meal.mealType === type,
    };
    group.times += 1;
    group.weight += 0.5 ** (Math.abs(daysAgo) / HALF_LIFE_DAYS);
    groups.set(key, group);
  }
  return [...groups.values()]
    .sort((a, b) => Number(b.sameAsYesterday) - Number(a.sameAsYesterday) || b.weight - a.weight)
    .slice(0, MOST_OFFERED);
}

/** The same meal on another day, at the same time unless that has not come yet. */
export function mealCopiedTo(
  logbook: Logbook<'customFood'>,
  meal: Meal,
  day: Day,
  nowMs: number,
  zone: Zone,
): Meal {
  const eatenAt = momentAt(Math.min(nowMs, instantOn(day, clockOf(meal.eatenAt), zone)), zone);
  return { mealType: meal.mealType, items: withCurrentFoods(logbook, meal.items), eatenAt };
}
