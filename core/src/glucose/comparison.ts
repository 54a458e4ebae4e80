import type { Entry } from '../sync/kinds';
import { daysEnding, daysIn, singleDay, type Day } from '../time/day';
import { meanOf } from '../units/arithmetic';
import { mealReports, type MealReport } from './mealReport';
import { BASELINE_MINUTES, pointAt, type CurvePoint } from './mealResponse';
import type { GlucoseLogbook } from './summary';

const COMPARED_MEALS = ['breakfast', 'lunch', 'dinner'] as const;
export type ComparedMeal = (typeof COMPARED_MEALS)[number];

const AVERAGE_DAYS = 7;

/** How far after the meal the compared curves run. */
export const COMPARED_MINUTES = 180;
const CURVE_STEP_MINUTES = 5;

/** The earliest meal of each compared type, even if it lacks readings. */
function firstMeals(logbook: GlucoseLogbook, day: Day): Entry<'meal'>[] {
  const meals = logbook.list('meal', singleDay(day));
  return COMPARED_MEALS.flatMap((type) => meals.find(({ mealType }) => mealType === type) ?? []);
}

/** A meal's curve as the change from its baseline. Empty without a response. */
const changeCurve = ({ curve, response }: MealReport): CurvePoint[] =>
  response ? curve.map(({ minutes, mgdl }) => ({ minutes, mgdl: mgdl - response.baselineMgdl })) : [];

export interface DayComparison {
  mealType: ComparedMeal;
  /** Undefined when no such meal was logged. */
  report?: MealReport;
  change: CurvePoint[];
}

export function compareDay(logbook: GlucoseLogbook, day: Day, nowMs: number): DayComparison[] {
  const reports = mealReports(logbook, firstMeals(logbook, day), nowMs);
  return COMPARED_MEALS.map((mealType) => {
    const report = reports.find(({ meal }) => meal.mealType === mealType);
    const change = report ? changeCurve(report).filter(({ minutes }) => minutes <= COMPARED_MINUTES) : [];
    return { mealType, report, change };
  });
}

export interface AverageResponse {
  days: number;
  score: number;
  riseMgdl: number;
  peakMgdl: number;
  /** The sensor said High on some day, so the true peak and rise are larger than shown. */
  peakBeyondRange: boolean;
  /** Over the days on which glucose came back; null if it never did. */
  minutesToBaseline: number | null;
  daysNotBack: number;
}

export interface WeekComparison {
  mealType: ComparedMeal;
  /** One for each day on which such a meal was logged, oldest first. */
  reports: MealReport[];
  average?: AverageResponse;
  /** Only where there is no average. */
  meter?: { days: number; changeMgdl: number };
  change: CurvePoint[];
}

function averageResponse(reports: MealReport[]): AverageResponse | undefined {
  const responses = reports.flatMap(({ response }) => response ?? []);
  if (responses.length === 0) return undefined;
  const returns = responses.flatMap(({ minutesToBaseline }) => minutesToBaseline ?? []);
  return {
    days: responses.length,
    score: Math.round(meanOf(responses.map(({ score }) => score))),
    riseMgdl: meanOf(responses.map(({ riseMgdl }) => riseMgdl)),
    peakMgdl: meanOf(responses.map(({ peakMgdl }) => peakMgdl)),
    peakBeyondRange: reports.some(({ response, peakBeyondRange }) => response && peakBeyondRange),
    minutesToBaseline: returns.length > 0 ? Math.round(meanOf(returns)) : null,
    daysNotBack: responses.length - returns.length,
  };
}

/** Drawn only where at least half of the curves have a value, so that one day never stands for the week. */
function averageCurve(curves: CurvePoint[][]): CurvePoint[] {
  const average: CurvePoint[] = [];
  for (let minutes = -BASELINE_MINUTES; minutes <= COMPARED_MINUTES; minutes += CURVE_STEP_MINUTES) {
    const values = curves.flatMap((curve) => pointAt(curve, minutes)?.mgdl ?? []);
    if (values.length > 0 && 2 * values.length >= curves.length)
      average.push({ minutes, mgdl: meanOf(values) });
  }
  return average;
}

/** The 7 days that end with `day`. */
export function compareWeek(logbook: GlucoseLogbook, day: Day, nowMs: number): WeekComparison[] {
  const meals = daysIn(daysEnding(day, AVERAGE_DAYS)).flatMap((each) => firstMeals(logbook, each));
  const allReports = mealReports(logbook, meals, nowMs);
  return COMPARED_MEALS.map((mealType) => {
    const reports = allReports.filter(({ meal }) => meal.mealType === mealType);
    const average = averageResponse(reports);
    const changes = average ? [] : reports.flatMap(({ meter }) => meter?.changeMgdl ?? []);
    return {
      mealType,
      reports,
      average,
      meter: changes.length > 0 ? { days: changes.length, changeMgdl: meanOf(changes) } : undefined,
      change: averageCurve(reports.map(changeCurve).filter((curve) => curve.length > 0)),
    };
  });
}
