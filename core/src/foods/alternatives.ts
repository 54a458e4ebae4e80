import { glycemicLoad, totalsOf } from '../nutrition/totals';
import type { Food, FoodSnapshot } from '../schemas/food';
import { BOUNDS } from '../schemas/limits';
import { giStatus } from './giStatus';
import { usualGrams } from './snapshot';

export const MAX_ALTERNATIVES = 10;

/** Beyond this ratio of energy per gram, one food is dry and the other wet, and equal weights are not alike. */
const UNLIKE_DENSITY = 1.8;
/** Grams more, for each 100 g replaced, that count as added. */
const ADDED = { fat: 6, sugar: 10 };
const MADE_RICHER = /\b(candied|sweetened|frosted|glazed|syrup|chocolate|fried|buttered)\b/gi;

export interface Alternative {
  food: Food;
  /** A portion like the one that it replaces. */
  grams: number;
  load: number;
  loadChange: number;
  kcalChange: number;
}

export type NoAlternativeReason = 'notMeasured' | 'littleCarb' | 'noCategory' | 'lowest' | 'noneBetter';

export interface Alternatives {
  /** The most useful first. */
  list: Alternative[];
  /** Present when the list is empty. */
  reason?: NoAlternativeReason;
}

/** A food as the catalogue or a meal has it. */
export type Swappable = FoodSnapshot & Partial<Pick<Food, 'servings' | 'sugarG'>>;

/** Grams of `other` for one gram of `food`: weight for weight, or else serving for serving. */
function likeness(food: Swappable, other: Food): number {
  const densities = [food.kcalPer100g, other.kcalPer100g];
  if (Math.max(...densities) <= UNLIKE_DENSITY * Math.min(...densities)) return 1;
  const serving = food.servings?.[0];
  return serving ? usualGrams(other) / serving.grams : 1;
}

/** Fat and sugar both lower a GI, without making a food any better. */
function isRicher(food: Swappable, other: Food, ratio: number): boolean {
  const name = food.name.toLowerCase();
  const moreSugar = (other.sugarG ?? 0) * ratio - (food.sugarG ?? food.carbsG / 2);
  return (
    other.fatG * ratio - food.fatG > ADDED.fat ||
    (moreSugar > ADDED.sugar && other.category !== 'fruit') ||
    (other.name.match(MADE_RICHER) ?? []).some((word) => !name.includes(word.toLowerCase()))
  );
}

const loadOf = (food: FoodSnapshot, grams: number): number => glycemicLoad(food, grams) ?? 0;
const kcalOf = (food: FoodSnapshot, grams: number): number => totalsOf([{ food, grams }]).kcal;

/** Mostly the share of the load saved; then the fall in GI, no rise in energy, and being easy to find. */
function usefulness(food: Swappable, other: Food, ratio: number, lateness: number): number {
  const loadSaved = 1 - loadOf(other, ratio) / (loadOf(food, 1) || 1);
  const giSaved = 1 - (other.gi ?? 0) / (food.gi ?? 1);
  const kcalAdded = Math.max(0, kcalOf(other, ratio) / (kcalOf(food, 1) || 1) - 1);
  return loadSaved + giSaved / 2 - kcalAdded / 2 - lateness / 4;
}

/**
 * Foods of the same category with a strictly lower GI, for a portion of `food`. Which foods, and their order, do
 * not depend on the portion.
 */
export function lowerGiAlternatives(
  eaten: Swappable,
  grams: number,
  catalogue: readonly Food[],
): Alternatives {
  // A meal's snapshot has no servings or sugar; the catalogue may.
  const food = { ...catalogue.find(({ id }) => id === eaten.id), ...eaten };
  const status = giStatus(food);
  if (status.kind !== 'known') return { list: [], reason: status.kind };
  if (food.category === 'other') return { list: [], reason: 'noCategory' };

  const peers = catalogue.filter(({ category }) => category === food.category);
  const lower = peers.filter(({ gi }) => gi !== null && gi < status.gi);
  if (lower.length === 0) return { list: [], reason: 'lowest' };

  const { min, max } = BOUNDS.portionGrams;
  const list = lower
    .map((other) => ({ other, ratio: likeness(food, other) }))
    .filter(({ other, ratio }) => loadOf(other, ratio) <= loadOf(food, 1) && !isRicher(food, other, ratio))
    .map((each) => ({
      ...each,
      worth: usefulness(food, each.other, each.ratio, peers.indexOf(each.other) / peers.length),
    }))
    .sort((first, second) => second.worth - first.worth)
    .slice(0, MAX_ALTERNATIVES)
    .map(({ other, ratio }): Alternative => {
      const likeGrams = ratio === 1 ? grams : Math.min(max, Math.max(min, Math.floor(grams * ratio)));
      const load = loadOf(other, likeGrams);
      return {
        food: other,
        grams: likeGrams,
        load,
        loadChange: load - loadOf(food, grams),
        kcalChange: kcalOf(other, likeGrams) - kcalOf(food, grams),
      };
    });
  return list.length > 0 ? { list } : { list, reason: 'noneBetter' };
}
