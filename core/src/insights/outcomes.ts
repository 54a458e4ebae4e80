import { bandOf } from '../glucose/bands';
import { isCleanResponse, mealReport, type MealReport } from '../glucose/mealReport';
import { WINDOW_MINUTES } from '../glucose/mealResponse';
import type { GlucoseLogbook } from '../glucose/summary';
import { availableCarbsOf, isFoodPortion, totalsOf } from '../nutrition/totals';
import type { FoodPortion, Meal, MealPart } from '../schemas/meal';
import type { Entry } from '../sync/kinds';
import { daysIn, shiftDay, singleDay, type Day, type DayRange } from '../time/day';
import { MINUTE_MS } from '../time/duration';
import { instantOf } from '../time/moment';

/** By three hours most meals are back at the baseline, and would all look gentle. */
export const LATEST_METER_MINUTES = 150;
const MAIN_SHARE = 0.25;
const LOW_CARB_MEAL_G = 15;

/** A sensor finds the peak and a meter does not, so their figures are never averaged or compared. */
export type Measure = 'sensor' | 'meter';

/** What a meal did, where that says something about its foods. */
export interface MealOutcome {
  meal: Entry<'meal'>;
  eatenMs: number;
  measure: Measure;
  riseMgdl: number;
  /** The sensor's peak, or the meter's reading after the meal. */
  reachedMgdl: number;
  reachedMinutes: number;
  /** The sensor said High, so the true rise is larger. */
  beyondRange: boolean;
  mainFoods: FoodPortion[];
}

export const isLowCarb = ({ items }: Pick<Meal, 'items'>): boolean =>
  availableCarbsOf(items) < LOW_CARB_MEAL_G;

/**
 * The foods that a meal's rise can fairly be put beside, largest first: each brings a quarter of its carbohydrate
 * or, where there is hardly any, of its energy. The salad beside the rice is not one.
 */
export function mainFoodsOf({ items }: Pick<Meal, 'items'>): FoodPortion[] {
  const sizeOf = isLowCarb({ items })
    ? (parts: MealPart[]): number => totalsOf(parts).kcal
    : availableCarbsOf;
  const portions = new Map<string, FoodPortion>();
  for (const { food, grams } of items.filter(isFoodPortion)) {
    portions.set(food.id, { food, grams: grams + (portions.get(food.id)?.grams ?? 0) });
  }
  return [...portions.values()]
    .filter((portion) => sizeOf([portion]) >= MAIN_SHARE * sizeOf(items))
    .sort((first, second) => sizeOf([second]) - sizeOf([first]));
}

type Figures = Pick<MealOutcome, 'measure' | 'riseMgdl' | 'reachedMgdl' | 'reachedMinutes'>;

function figuresOf(report: MealReport, minutesToNextMeal: number): Figures | undefined {
  if (isCleanResponse(report)) {
    const { riseMgdl, peakMgdl, peakMinutes } = report.response;
    return { measure: 'sensor', riseMgdl, reachedMgdl: peakMgdl, reachedMinutes: peakMinutes };
  }
  if (!report.meter || report.labels.includes('mealNearby')) return undefined;
  const { changeMgdl, after } = report.meter;
  if (after.minutes > Math.min(LATEST_METER_MINUTES, minutesToNextMeal)) return undefined;
  return { measure: 'meter', riseMgdl: changeMgdl, reachedMgdl: after.mgdl, reachedMinutes: after.minutes };
}

function outcomeOf(report: MealReport, mealsAround: Entry<'meal'>[]): MealOutcome | undefined {
  const { meal } = report;
  const eatenMs = instantOf(meal.eatenAt);
  const nextMs = Math.min(
    ...mealsAround.map(({ eatenAt }) => instantOf(eatenAt)).filter((ms) => ms > eatenMs),
  );
  const figures = figuresOf(report, (nextMs - eatenMs) / MINUTE_MS);
  if (!figures) return undefined;

  // Food that treats a low should raise glucose, and a fall into a low or out of a high is not the food's doing.
  const start = bandOf(figures.reachedMgdl - figures.riseMgdl);
  const nearby = [...report.curve, ...report.typed].filter(({ minutes }) => minutes <= WINDOW_MINUTES);
  const hadLow = nearby.some(({ mgdl }) => ['low', 'veryLow'].includes(bandOf(mgdl)));
  if (hadLow || (start !== 'inRange' && figures.riseMgdl <= 0)) return undefined;
  return { ...figures, meal, eatenMs, beyondRange: report.peakBeyondRange, mainFoods: mainFoodsOf(meal) };
}

// A logbook hands out the same entry objects until their day changes, so a day's outcomes are worked out once.
const remembered = new WeakMap<Entry<'meal'>, { sources: object[]; outcomes: MealOutcome[] }>();

function outcomesOn(logbook: GlucoseLogbook, day: Day, nowMs: number): MealOutcome[] {
  const meals = logbook.list('meal', singleDay(day));
  const last = meals.at(-1);
  if (!last) return [];
  const around = { from: shiftDay(day, -1), to: shiftDay(day, 1) };
  const mealsAround = logbook.list('meal', around);
  const readings = [...logbook.list('sensorDay', around), ...logbook.list('typedReading', around)];
  if (readings.length === 0) return [];

  const sources = [...mealsAround, ...readings, ...logbook.list('glucoseOrigin')];
  const isOver = nowMs > instantOf(last.eatenAt) + WINDOW_MINUTES * MINUTE_MS;
  const known = isOver ? remembered.get(last) : undefined;
  if (known?.sources.length === sources.length && known.sources.every((each, at) => each === sources[at])) {
    return known.outcomes;
  }
  const outcomes = meals.flatMap((meal) => outcomeOf(mealReport(logbook, meal, nowMs), mealsAround) ?? []);
  if (isOver) remembered.set(last, { sources, outcomes });
  return outcomes;
}

/** Oldest first. */
export const mealOutcomes = (logbook: GlucoseLogbook, range: DayRange, nowMs: number): MealOutcome[] =>
  daysIn(range).flatMap((day) => outcomesOn(logbook, day, nowMs));
