import { lowerGiAlternatives } from '../foods/alternatives';
import type { FoodCategory } from '../foods/categories';
import { giLevel } from '../nutrition/levels';
import type { Food, FoodSnapshot } from '../schemas/food';
import type { FoodPortion } from '../schemas/meal';
import { MIN_MEALS, riseLevel, type FoodEvidence } from './evidence';

export const DRINK_CATEGORIES: string[] = ['cold-drinks', 'hot-drinks', 'alcohol'] satisfies FoodCategory[];

/** Groups so wide that naming one of them, such as bolognese for fried rice, would be no swap at all. */
const LOOSE_CATEGORIES = [
  ...DRINK_CATEGORIES,
  ...(['dishes', 'sandwiches', 'soups', 'other'] satisfies FoodCategory[]),
];

export interface SwapIdea {
  from: FoodPortion;
  to: FoodSnapshot;
}

/** The best lower-GI stand-in, passing over those that the member's own meals have shown to be sharp. */
export function swapIdea(
  from: FoodPortion,
  catalogue: readonly Food[],
  known: readonly FoodEvidence[],
): SwapIdea | undefined {
  const { food, grams } = from;
  if (food.gi === null || giLevel(food.gi) === 'low' || LOOSE_CATEGORIES.includes(food.category))
    return undefined;
  const sharpIds = known
    .filter(({ count, meanMgdl }) => count >= MIN_MEALS && riseLevel(meanMgdl) === 'sharp')
    .map(({ portion }) => portion.food.id);
  const best = lowerGiAlternatives(food, grams, catalogue).list.find(
    (each) => !sharpIds.includes(each.food.id),
  );
  return best && { from, to: best.food };
}

/** Whether `other` is a lower-GI food of the same group. */
export const standsInFor = (other: FoodSnapshot, food: FoodSnapshot): boolean =>
  other.category === food.category &&
  !LOOSE_CATEGORIES.includes(food.category) &&
  other.gi !== null &&
  food.gi !== null &&
  other.gi < food.gi;
