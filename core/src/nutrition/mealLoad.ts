import type { MealPart } from '../schemas/meal';
import { loadLevel, type Level } from './levels';
import { availableCarbsOf, glycemicLoad, isFoodPortion } from './totals';

/** Less than this could not move a load by a whole point. */
const NEGLIGIBLE_CARBS_G = 1;

export interface MealLoad {
  /** Of the foods that have a GI. */
  load: number;
  /** Available carbohydrate that has no GI, and so is missing from `load`. */
  unratedCarbsG: number;
  coverage: 'whole' | 'part' | 'none';
  /** Undefined where the unrated carbohydrate could put the meal in a higher level. */
  level?: Level;
}

export function mealLoad(parts: readonly MealPart[]): MealLoad {
  let load = 0;
  let unratedCarbsG = 0;
  for (const part of parts) {
    const partLoad = isFoodPortion(part) ? glycemicLoad(part.food, part.grams) : null;
    if (partLoad === null) unratedCarbsG += availableCarbsOf([part]);
    else load += partLoad;
  }
  const level = loadLevel(load);
  if (unratedCarbsG < NEGLIGIBLE_CARBS_G) return { load, unratedCarbsG, coverage: 'whole', level };
  // Counted as pure glucose, GI 100, each unrated gram would add one point.
  const settled = level === loadLevel(load + unratedCarbsG);
  return { load, unratedCarbsG, coverage: load > 0 ? 'part' : 'none', level: settled ? level : undefined };
}
