import { isFoodPortion } from '../nutrition/totals';
import type { MealPart } from '../schemas/meal';

/** Equal for two meals of the same foods, whatever their order and portions. */
export const foodsKey = (parts: readonly MealPart[]): string =>
  JSON.stringify(
    parts.map((part) => (isFoodPortion(part) ? part.food.id : `${part.kcal} ${part.carbsG}`)).sort(),
  );
