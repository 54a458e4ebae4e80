import { snapshotOf } from '@metabolic/core/foods/snapshot';
import { withoutPartAt, withPartAdded, withPartAt } from '@metabolic/core/meals/plate';
import { isFoodPortion } from '@metabolic/core/nutrition/totals';
import type { Food } from '@metabolic/core/schemas/food';
import { MAX_MEAL_ITEMS } from '@metabolic/core/schemas/limits';
import type { MealPart } from '@metabolic/core/schemas/meal';
import { t } from 'i18next';
import { useState } from 'react';
import { showNotice } from '@/components/Notice';

export interface OpenPortion {
  food: Food;
  /** The last weight that was valid. */
  grams: number;
  isValid: boolean;
  index: number;
  /** The plate as it was when the portion opened. */
  before: MealPart[];
}

export interface Plate {
  parts: MealPart[];
  /** The portion being set. While it is valid it is already among `parts`, so totals and Save include it. */
  portion?: OpenPortion;
  add: (added: MealPart[]) => void;
  replace: (index: number, part: MealPart) => void;
  remove: (index: number) => void;
  /** Opens the part at `index`; without one, this food's portion if it is on the plate, or else a new one. */
  openPortion: (food: Food, grams: number, index?: number) => void;
  setGrams: (grams: number | undefined) => void;
  swap: (food: Food, grams: number) => void;
  keepPortion: () => void;
  /** Going back keeps a change to a food on the plate, but adds no new food. */
  leavePortion: () => void;
}

export function usePlate(parts: MealPart[], onChange: (parts: MealPart[]) => void): Plate {
  const [portion, setPortion] = useState<OpenPortion>();

  function change(next: MealPart[]): boolean {
    const fits = next.length <= MAX_MEAL_ITEMS;
    if (fits) onChange(next);
    else showNotice(t('composer.full', { max: MAX_MEAL_ITEMS }), { failure: true });
    return fits;
  }

  function show(next: OpenPortion): void {
    const { food, grams, isValid, index, before } = next;
    if (change(isValid ? withPartAt(before, index, { food: snapshotOf(food), grams }) : before))
      setPortion(next);
  }

  return {
    parts,
    portion,
    add: (added) => change(added.reduce(withPartAdded, parts)),
    replace: (index, part) => change(withPartAt(parts, index, part)),
    remove: (index) => change(withoutPartAt(parts, index)),
    openPortion(food, grams, at) {
      const index = at ?? parts.findIndex((part) => isFoodPortion(part) && part.food.id === food.id);
      const held = parts[index];
      const opened =
        held && isFoodPortion(held)
          ? { food: { ...food, ...held.food }, grams: held.grams, index }
          : { food, grams, index: parts.length };
      show({ ...opened, isValid: true, before: parts });
    },
    setGrams: (grams) =>
      portion && show({ ...portion, grams: grams ?? portion.grams, isValid: grams !== undefined }),
    swap: (food, grams) => portion && show({ ...portion, food, grams, isValid: true }),
    keepPortion: () => setPortion(undefined),
    leavePortion() {
      if (portion && portion.index === portion.before.length) onChange(portion.before);
      setPortion(undefined);
    },
  };
}
