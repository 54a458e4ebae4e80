import { lowerGiAlternatives, type Alternative } from '../foods/alternatives';
import { isLowGi } from '../foods/giStatus';
import { isFoodPortion } from '../nutrition/totals';
import type { Food, FoodSnapshot } from '../schemas/food';
import type { MealPart } from '../schemas/meal';

/** Under this, a swap is not worth the trouble. */
const LEAST_LOAD_SAVED = 2;

export interface PlanSwap {
  index: number;
  from: FoodSnapshot;
  to: Alternative;
}

/** The one change of a medium- or high-GI food that lowers a meal's load the most. */
export function bestSwap(parts: readonly MealPart[], catalogue: readonly Food[]): PlanSwap | undefined {
  return parts
    .flatMap((part, index) => {
      if (!isFoodPortion(part) || isLowGi(part.food)) return [];
      const [to] = lowerGiAlternatives(part.food, part.grams, catalogue).list;
      return to && to.loadChange <= -LEAST_LOAD_SAVED ? [{ index, from: part.food, to }] : [];
    })
    .sort((first, second) => first.to.loadChange - second.to.loadChange)[0];
}
