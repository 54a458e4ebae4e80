import type { FoodSnapshot } from '../schemas/food';
import type { FoodPortion, MealPart } from '../schemas/meal';

/** Unrounded; grams except for `kcal`. */
export interface NutrientTotals {
  kcal: number;
  carbs: number;
  protein: number;
  fat: number;
  fiber: number;
}

export const isFoodPortion = (part: MealPart): part is FoodPortion => 'food' in part;

/** The one place where nutrients are added up: per 100 g × grams / 100. */
export function totalsOf(parts: readonly MealPart[]): NutrientTotals {
  const totals = { kcal: 0, carbs: 0, protein: 0, fat: 0, fiber: 0 };
  for (const part of parts) {
    if (isFoodPortion(part)) {
      const { food, grams } = part;
      totals.kcal += (food.kcalPer100g * grams) / 100;
      totals.carbs += (food.carbsG * grams) / 100;
      totals.protein += (food.proteinG * grams) / 100;
      totals.fat += (food.fatG * grams) / 100;
      totals.fiber += ((food.fiberG ?? 0) * grams) / 100;
    } else {
      totals.kcal += part.kcal;
      totals.carbs += part.carbsG;
    }
  }
  return totals;
}

/** Carbohydrate less fibre, which does not raise glucose. */
export function availableCarbsOf(parts: readonly MealPart[]): number {
  const { carbs, fiber } = totalsOf(parts);
  return Math.max(0, carbs - fiber);
}

/** Null for a food with no GI. */
export const glycemicLoad = (food: FoodSnapshot, grams: number): number | null =>
  food.gi === null ? null : (food.gi * availableCarbsOf([{ food, grams }])) / 100;

/** For ranking and comparing portions, where a food with no GI counts as none. */
export const knownLoad = (food: FoodSnapshot, grams: number): number => glycemicLoad(food, grams) ?? 0;

export const highestLoadFirst = (first: FoodPortion, second: FoodPortion): number =>
  knownLoad(second.food, second.grams) - knownLoad(first.food, first.grams);

/** The grams to show for a meal. Quick entries alone leave all but carbohydrate unknown, which is not zero. */
export function knownGramsOf(
  parts: readonly MealPart[],
): Record<Exclude<keyof NutrientTotals, 'kcal'>, number | null> {
  const { carbs, protein, fat, fiber } = totalsOf(parts);
  return parts.some(isFoodPortion)
    ? { carbs, protein, fat, fiber }
    : { carbs, protein: null, fat: null, fiber: null };
}
