import { isLowGi } from '../foods/giStatus';
import { loadLevel } from '../nutrition/levels';
import { glycemicLoad, isFoodPortion } from '../nutrition/totals';
import type { FoodPortion, MealPart } from '../schemas/meal';

const loadOf = ({ food, grams }: FoodPortion): number => glycemicLoad(food, grams) ?? 0;

/** The food of a meal with the highest known load, unless both its GI and its load are low already. */
export function swapCandidate(parts: readonly MealPart[]): FoodPortion | undefined {
  const [highest] = parts.filter(isFoodPortion).sort((first, second) => loadOf(second) - loadOf(first));
  if (!highest || loadOf(highest) === 0) return undefined;
  return isLowGi(highest.food) && loadLevel(loadOf(highest)) === 'low' ? undefined : highest;
}
