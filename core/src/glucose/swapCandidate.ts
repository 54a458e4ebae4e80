import { isLowGi } from '../foods/giStatus';
import { loadLevel } from '../nutrition/levels';
import { highestLoadFirst, isFoodPortion, knownLoad } from '../nutrition/totals';
import type { FoodPortion, MealPart } from '../schemas/meal';

/** The food of a meal with the highest known load, unless both its GI and its load are low already. */
export function swapCandidate(parts: readonly MealPart[]): FoodPortion | undefined {
  const [highest] = parts.filter(isFoodPortion).sort(highestLoadFirst);
  const load = highest ? knownLoad(highest.food, highest.grams) : 0;
  if (!highest || load === 0) return undefined;
  return isLowGi(highest.food) && loadLevel(load) === 'low' ? undefined : highest;
}
