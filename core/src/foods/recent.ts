import { isFoodPortion } from '../nutrition/totals';
import type { FoodPortion } from '../schemas/meal';
import { latestEntries, type Logbook } from '../sync/logbook';

/** About a month of meals. */
const MEALS_READ = 120;

/** The last portion of each food eaten lately, by food id, the latest first. Deleted custom foods are left out. */
export function lastPortions(logbook: Logbook<'meal' | 'customFood'>): Map<string, FoodPortion> {
  const portions = new Map<string, FoodPortion>();
  for (const meal of latestEntries(logbook, 'meal', MEALS_READ)) {
    for (const portion of meal.items.filter(isFoodPortion)) {
      const { id } = portion.food;
      if (!portions.has(id) && !logbook.wasDeleted('customFood', id)) portions.set(id, portion);
    }
  }
  return portions;
}
