import type { Food, FoodSnapshot } from '../schemas/food';
import type { Entry } from '../sync/kinds';

/** What a meal or a plan keeps of a food. */
export function snapshotOf(food: FoodSnapshot): FoodSnapshot {
  const { id, name, category, kcalPer100g, carbsG, proteinG, fatG, fiberG, gi } = food;
  return { id, name, category, kcalPer100g, carbsG, proteinG, fatG, fiberG, gi };
}

/** For a food that is known only from a meal. */
export const foodFromSnapshot = (snapshot: FoodSnapshot): Food => ({
  ...snapshotOf(snapshot),
  otherNames: [],
  servings: [],
  custom: false,
});

export const foodFromCustom = (entry: Entry<'customFood'>): Food => ({
  ...foodFromSnapshot(entry),
  servings: entry.servings,
  custom: true,
});

export const usualGrams = (food: Pick<Food, 'servings'>): number => food.servings[0]?.grams ?? 100;
