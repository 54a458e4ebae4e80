import { isFoodPortion } from '../nutrition/totals';
import { BOUNDS } from '../schemas/limits';
import type { MealPart } from '../schemas/meal';

/** Adds a part. A second helping of a food joins the first, as far as one portion may go. */
export function withPartAdded(parts: readonly MealPart[], added: MealPart): MealPart[] {
  if (!isFoodPortion(added)) return [...parts, added];
  const index = parts.findIndex(
    (part) =>
      isFoodPortion(part) &&
      JSON.stringify(part.food) === JSON.stringify(added.food) &&
      part.grams + added.grams <= BOUNDS.portionGrams.max,
  );
  const first = parts[index];
  return first && isFoodPortion(first)
    ? withPartAt(parts, index, { ...first, grams: first.grams + added.grams })
    : [...parts, added];
}

/** Replaces a part; an index past the end adds it. */
export const withPartAt = (parts: readonly MealPart[], index: number, part: MealPart): MealPart[] => [
  ...parts.slice(0, index),
  part,
  ...parts.slice(index + 1),
];

export const withoutPartAt = (parts: readonly MealPart[], index: number): MealPart[] =>
  parts.filter((_, each) => each !== index);
