import { isFoodPortion } from '../nutrition/totals';
import type { FoodPortion } from '../schemas/meal';
import type { Logbook } from '../sync/logbook';

/** About a month of meals; years of logs then cost no more than weeks. */
const MEALS_READ = 120;

/** The last portion of each food eaten lately, by food id, the latest first. Deleted custom foods are left out. */
export function lastPortions(logbook: Logbook<'meal' | 'customFood'>): Map<string, FoodPortion> {
  const portions = new Map<string, FoodPortion>();
  let mealsRead = 0;
  for (const meal of logbook.newestFirst('meal')) {
    for (const portion of meal.items.filter(isFoodPortion)) {
      const { id } = portion.food;
      if (!portions.has(id) && !logbook.wasDeleted('customFood', id)) portions.set(id, portion);
    }
    if (++mealsRead === MEALS_READ) break;
  }
  return portions;
}
