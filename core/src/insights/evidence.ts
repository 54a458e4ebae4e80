import type { GlucoseLogbook } from '../glucose/summary';
import { isFoodPortion, totalsOf } from '../nutrition/totals';
import type { FoodPortion } from '../schemas/meal';
import type { Entry } from '../sync/kinds';
import { daysEnding, type Day } from '../time/day';
import { meanOf } from '../units/arithmetic';
import { mealOutcomes, type MealOutcome, type Measure } from './outcomes';

export const EVIDENCE_DAYS = 60;
/** One person's response to the same meal varies a lot. */
export const MIN_MEALS = 3;
const GENTLE_RISE_MGDL = 30;
const SHARP_RISE_MGDL = 50;
/** A coffee or a mint would otherwise be everyone's gentlest meal. */
const SMALLEST_MEAL_KCAL = 150;
const MEALS_LISTED = 3;

export interface Evidence {
  measure: Measure;
  count: number;
  meanMgdl: number;
  lowestMgdl: number;
  highestMgdl: number;
}

export type RiseLevel = 'gentle' | 'moderate' | 'sharp';

/** Rounded first, so that the word agrees with the number beside it. */
export function riseLevel(riseMgdl: number): RiseLevel {
  const shown = Math.round(riseMgdl);
  return shown <= GENTLE_RISE_MGDL ? 'gentle' : shown < SHARP_RISE_MGDL ? 'moderate' : 'sharp';
}

const measuredBy = (outcomes: readonly MealOutcome[], measure: Measure): MealOutcome[] =>
  outcomes.filter((outcome) => outcome.measure === measure);

/** From the sensor's outcomes, unless they are too few and the meter has more. */
function bestMeasured(outcomes: readonly MealOutcome[]): MealOutcome[] {
  const [sensor, meter] = [measuredBy(outcomes, 'sensor'), measuredBy(outcomes, 'meter')];
  return sensor.length >= Math.min(MIN_MEALS, meter.length) ? sensor : meter;
}

/** Of one or more outcomes. */
export function evidenceFrom(outcomes: readonly MealOutcome[]): Evidence {
  const used = bestMeasured(outcomes);
  const rises = used.map(({ riseMgdl }) => riseMgdl);
  return {
    measure: used[0]?.measure ?? 'sensor',
    count: rises.length,
    meanMgdl: meanOf(rises),
    lowestMgdl: Math.min(...rises),
    highestMgdl: Math.max(...rises),
  };
}

export interface FoodEvidence extends Evidence {
  /** As it was last eaten. */
  portion: FoodPortion;
}

export interface MealEvidence extends Evidence {
  /** The latest of the meals with these foods. */
  meal: Entry<'meal'>;
}

const byRise = (first: Evidence, second: Evidence): number => first.meanMgdl - second.meanMgdl;

/** Every main food of the outcomes, however few its meals, gentlest first. */
export function evidenceByFood(outcomes: readonly MealOutcome[]): FoodEvidence[] {
  const foods = new Map<string, { portion: FoodPortion; outcomes: MealOutcome[] }>();
  for (const outcome of outcomes) {
    for (const portion of outcome.mainFoods) {
      const earlier = foods.get(portion.food.id)?.outcomes ?? [];
      foods.set(portion.food.id, { portion, outcomes: [...earlier, outcome] });
    }
  }
  return [...foods.values()]
    .map((food) => ({ ...evidenceFrom(food.outcomes), portion: food.portion }))
    .sort(byRise);
}

function evidenceByMeal(outcomes: readonly MealOutcome[]): MealEvidence[] {
  const meals = new Map<string, { meal: Entry<'meal'>; outcomes: MealOutcome[] }>();
  for (const outcome of bestMeasured(outcomes)) {
    const { meal } = outcome;
    if (riseLevel(outcome.riseMgdl) !== 'sharp' && totalsOf(meal.items).kcal < SMALLEST_MEAL_KCAL) continue;
    if (!meal.items.some(isFoodPortion)) continue;
    // Nothing says that two quick entries were the same food.
    const ids = meal.items.map((part) => (isFoodPortion(part) ? part.food.id : meal.id));
    const key = [...new Set(ids)].sort().join('|');
    meals.set(key, { meal, outcomes: [...(meals.get(key)?.outcomes ?? []), outcome] });
  }
  return [...meals.values()]
    .map((same) => ({ ...evidenceFrom(same.outcomes), meal: same.meal }))
    .sort(byRise);
}

export interface YourFoods {
  /** With enough meals behind them for a claim, gentlest first. */
  foods: FoodEvidence[];
  /** One meal short of that. */
  nearlyKnown: FoodEvidence[];
  gentlestMeals: MealEvidence[];
  sharpestMeals: MealEvidence[];
}

export function yourFoods(logbook: GlucoseLogbook, today: Day, nowMs: number): YourFoods {
  const outcomes = mealOutcomes(logbook, daysEnding(today, EVIDENCE_DAYS), nowMs);
  const foods = evidenceByFood(outcomes);
  const meals = evidenceByMeal(outcomes);
  const gentlestMeals = meals
    .slice(0, Math.min(MEALS_LISTED, Math.ceil(meals.length / 2)))
    .filter(({ meanMgdl }) => riseLevel(meanMgdl) !== 'sharp');
  return {
    foods: foods.filter(({ count }) => count >= MIN_MEALS),
    nearlyKnown: foods.filter(({ count }) => count === MIN_MEALS - 1),
    gentlestMeals,
    sharpestMeals: meals
      .slice(gentlestMeals.length)
      .filter(({ meanMgdl }) => riseLevel(meanMgdl) !== 'gentle')
      .reverse()
      .slice(0, MEALS_LISTED),
  };
}
