import { giLevel, type Level } from '../nutrition/levels';
import { knownLoad, totalsOf } from '../nutrition/totals';
import type { Food, FoodSnapshot } from '../schemas/food';
import { BOUNDS } from '../schemas/limits';
import { clamp } from '../units/arithmetic';
import { giStatus } from './giStatus';
import { usualGrams } from './snapshot';
import { kindOf, standInRuleFor, standsIn, type StandInRule } from './standIns';

const MAX_ALTERNATIVES = 10;

/** Tests of one food differ by about this much, so a smaller gap is no reason to change. */
const LEAST_GI_GAP = 5;
/** Grams of nutrients in 100 g; the rest is water. */
const SOLIDS = { dryFrom: 65, wetUpTo: 30 };
/** What counts as added: a rise in fat's share of the energy, and grams of sugar in 100 g. */
const ADDED = { fatShare: 0.2, sugarG: 10 };
const RICH_WORDS =
  /\b(candied|sweetened|frosted|frosting|glazed|syrup|chocolate|fried|fries|buttered|premium|canned|raisin)\b/g;
const BAND_WORTH: Record<Level, number> = { low: 0.15, medium: 0, high: -0.25 };
/**
 * Ingredients, foods that are always fried, and grapefruit, which interacts with some statins and blood pressure
 * medicines (the FDA's warning is cited in docs/food-search.md).
 */
const NEVER_OFFERED = /, dry\b|\bflour(,|$)|\b(chips|puffs|paratha|wasabi peas)\b|grapefruit/i;

export interface Alternative {
  food: Food;
  /** A portion like the one that it replaces. */
  grams: number;
  load: number;
  loadChange: number;
  kcalChange: number;
}

export type NoAlternativeReason =
  'notMeasured' | 'littleCarb' | 'noCategory' | 'lowest' | 'noneBetter' | StandInRule;

export interface Alternatives {
  /** The most useful first. */
  list: Alternative[];
  /** Present when the list is empty. */
  reason?: NoAlternativeReason;
}

/** A food as the catalogue or a meal has it. */
export type Swappable = FoodSnapshot & Partial<Pick<Food, 'servings' | 'sugarG'>>;

const kcalOf = (food: FoodSnapshot, grams: number): number => totalsOf([{ food, grams }]).kcal;
const fatShareOf = ({ fatG, kcalPer100g }: FoodSnapshot): number => (9 * fatG) / (kcalPer100g || 1);

/** Grams of `other` for one gram of `food`: weight for weight, but serving for serving from flakes to porridge. */
function likeness(food: Swappable, other: Food): number {
  const solids = [food, other].map(({ carbsG, proteinG, fatG }) => carbsG + proteinG + fatG);
  const serving = food.servings?.[0];
  const areUnlike = Math.max(...solids) >= SOLIDS.dryFrom && Math.min(...solids) <= SOLIDS.wetUpTo;
  return areUnlike && serving ? usualGrams(other) / serving.grams : 1;
}

/** Fat and sugar both lower a GI, without making a food any better. Sugar that comes with fibre is let off. */
function isRicher(food: Swappable, other: Food, ratio: number): boolean {
  const sweetness = ({ sugarG, fiberG, carbsG }: Swappable): number => (sugarG ?? carbsG / 2) - (fiberG ?? 0);
  const moreSugar = (sweetness(other) * ratio - sweetness(food)) / Math.max(1, ratio);
  const name = food.name.toLowerCase();
  return (
    fatShareOf(other) - fatShareOf(food) > ADDED.fatShare ||
    (moreSugar > ADDED.sugarG && other.sugarG !== undefined && other.category !== 'fruit') ||
    (other.name.toLowerCase().match(RICH_WORDS) ?? []).some((word) => !name.includes(word))
  );
}

/** What the swap saves, less what makes it a harder change: more energy, another form, a rarer food. */
function usefulness(food: Swappable, other: Food, ratio: number, rarity: number): number {
  const loadSaved = 1 - knownLoad(other, ratio) / (knownLoad(food, 1) || 1);
  const giSaved = 1 - (other.gi ?? 0) / (food.gi ?? 1);
  const kcalAdded = Math.max(0, kcalOf(other, ratio) / (kcalOf(food, 1) || 1) - 1);
  const closeness = (kindOf(food) === kindOf(other) ? 0.08 : 0) - (ratio === 1 ? 0 : 0.2);
  const band = BAND_WORTH[giLevel(other.gi ?? 0)];
  return (loadSaved + giSaved - kcalAdded) / 2 + band + closeness - 0.3 * rarity;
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
  const rule = standInRuleFor(food);
  if (lower.length === 0) return { list: [], reason: rule ?? 'lowest' };

  const { min, max } = BOUNDS.portionGrams;
  const list = lower
    .filter(({ gi, name }) => status.gi - (gi ?? 0) >= LEAST_GI_GAP && !NEVER_OFFERED.test(name))
    .filter((other) => standsIn(food, other))
    .map((other) => ({ other, ratio: likeness(food, other) }))
    .filter(
      ({ other, ratio }) => knownLoad(other, ratio) <= knownLoad(food, 1) && !isRicher(food, other, ratio),
    )
    .map((each) => ({
      ...each,
      worth: usefulness(food, each.other, each.ratio, peers.indexOf(each.other) / peers.length),
    }))
    .sort((first, second) => second.worth - first.worth)
    .slice(0, MAX_ALTERNATIVES)
    .map(({ other, ratio }): Alternative => {
      const likeGrams = ratio === 1 ? grams : clamp(Math.floor(grams * ratio), min, max);
      const load = knownLoad(other, likeGrams);
      return {
        food: other,
        grams: likeGrams,
        load,
        loadChange: load - knownLoad(food, grams),
        kcalChange: kcalOf(other, likeGrams) - kcalOf(food, grams),
      };
    });
  return list.length > 0 ? { list } : { list, reason: rule ?? 'noneBetter' };
}
