import type { Entry } from '../sync/kinds';
import { utcDay } from '../time/day';
import { DAY_MS, MINUTE_MS } from '../time/duration';
import { instantOf } from '../time/moment';
import {
  BASELINE_MINUTES,
  GAP_MINUTES,
  RETURN_MINUTES,
  WINDOW_MINUTES,
  curveAround,
  inBaseline,
  inWindow,
  isGap,
  mealResponse,
  type CurvePoint,
  type MealResponse,
} from './mealResponse';
import { readingsBetween, type SensorTrace, type TimeSpan } from './readings';
import type { GlucoseLogbook } from './summary';
import { typedReadingsBetween } from './typedReading';

/** The minutes from a meal within which a finger stick counts as before it, and as after it. */
export const METER_BEFORE = { from: -60, to: 0 } as const;
export const METER_AFTER = { from: 60, to: 180 } as const;

/** Less than this above the peak is not worth a remark. */
const CLEARLY_HIGHER_MGDL = 10;

/** What a pair of finger sticks shows. It misses the peak, so it never makes a score. */
export interface MeterChange {
  before: CurvePoint;
  after: CurvePoint;
  changeMgdl: number;
}

/** Cautions that change no figure. */
export type MealLabel = 'inProgress' | 'gap' | 'mealNearby';

/** Everything that glucose says about one meal. */
export interface MealReport {
  meal: Entry<'meal'>;
  /** Undefined means "Not enough glucose data". */
  response?: MealResponse;
  /** Only where there is no response. */
  meter?: MeterChange;
  labels: MealLabel[];
  isSample: boolean;
  /** Sensor readings from 30 minutes before the meal to four hours after. */
  curve: CurvePoint[];
  typed: CurvePoint[];
  readingsBefore: number;
  readingsInWindow: number;
  /** Readings went on for four hours, so a curve that is not back is "not back within 4 h", not "not back yet". */
  followedToEnd: boolean;
  /** The sensor said High, so the true peak and rise are larger than shown. */
  peakBeyondRange: boolean;
  /** Where the same rise went clearly above its peak after the two scored hours. */
  laterPeak?: CurvePoint;
}

const spanAround = (eatenMs: number, fromMinutes: number, toMinutes: number): TimeSpan => ({
  fromMs: eatenMs + fromMinutes * MINUTE_MS,
  toMs: eatenMs + toMinutes * MINUTE_MS,
});

const sensorSpanOf = (meal: Entry<'meal'>): TimeSpan =>
  spanAround(instantOf(meal.eatenAt), -BASELINE_MINUTES, RETURN_MINUTES + GAP_MINUTES);

/** The last reading before the meal, and the one nearest to two hours after. */
function meterChange(typed: CurvePoint[]): MeterChange | undefined {
  const distance = ({ minutes }: CurvePoint): number => Math.abs(minutes - WINDOW_MINUTES);
  const before = typed.filter(({ minutes }) => minutes <= METER_BEFORE.to).at(-1);
  const [after] = typed
    .filter(({ minutes }) => minutes >= METER_AFTER.from)
    .sort((first, second) => distance(first) - distance(second));
  return before && after && { before, after, changeMgdl: after.mgdl - before.mgdl };
}

function hasGap(curve: CurvePoint[], minutesSinceMeal: number): boolean {
  const end = Math.min(WINDOW_MINUTES, minutesSinceMeal);
  return curve.some(({ minutes }, index) => isGap(minutes, Math.min(curve[index + 1]?.minutes ?? end, end)));
}

/** The minutes from this meal to each other meal around it; negative for an earlier one. */
function minutesToOtherMeals(logbook: GlucoseLogbook, meal: Entry<'meal'>): number[] {
  const eatenMs = instantOf(meal.eatenAt);
  return logbook
    .list('meal', { from: utcDay(eatenMs - DAY_MS), to: utcDay(eatenMs + DAY_MS) })
    .filter(({ id }) => id !== meal.id)
    .map(({ eatenAt }) => (instantOf(eatenAt) - eatenMs) / MINUTE_MS);
}

/** The rise ends when glucose is back at the baseline or the next meal begins. */
function laterPeak(
  curve: CurvePoint[],
  response: MealResponse,
  otherMeals: number[],
): CurvePoint | undefined {
  const end = Math.min(
    response.minutesToBaseline ?? RETURN_MINUTES,
    ...otherMeals.filter((minutes) => minutes > 0),
  );
  return curve
    .filter(({ minutes }) => minutes > WINDOW_MINUTES && minutes <= end)
    .filter(({ mgdl }) => mgdl >= response.peakMgdl + CLEARLY_HIGHER_MGDL)
    .sort((first, second) => second.mgdl - first.mgdl)[0];
}

function reportFrom(
  trace: SensorTrace,
  logbook: GlucoseLogbook,
  meal: Entry<'meal'>,
  nowMs: number,
): MealReport {
  const eatenMs = instantOf(meal.eatenAt);
  const typedSpan = spanAround(eatenMs, METER_BEFORE.from, METER_AFTER.to);
  const typed = curveAround(eatenMs, typedReadingsBetween(logbook, typedSpan));
  const meter = meterChange(typed);

  // What a member's own meter showed is never hidden behind generated readings.
  const { fromMs, toMs } = sensorSpanOf(meal);
  const readings =
    trace.isSample && meter ? [] : trace.readings.filter(({ atMs }) => atMs >= fromMs && atMs <= toMs);
  const isSample = trace.isSample && readings.length > 0;
  const curve = curveAround(eatenMs, readings);
  const response = mealResponse(curve);

  const minutesSinceMeal = (nowMs - eatenMs) / MINUTE_MS;
  const labels: MealLabel[] = [];
  if (minutesSinceMeal <= WINDOW_MINUTES) labels.push('inProgress');
  if (response && hasGap(curve, minutesSinceMeal)) labels.push('gap');
  const otherMeals = minutesToOtherMeals(logbook, meal);
  if (otherMeals.some((minutes) => Math.abs(minutes) <= WINDOW_MINUTES)) labels.push('mealNearby');

  return {
    meal,
    response,
    meter: response ? undefined : meter,
    labels,
    isSample,
    curve: curve.filter(({ minutes }) => minutes <= RETURN_MINUTES),
    typed: isSample ? [] : typed,
    readingsBefore: curve.filter(inBaseline).length,
    readingsInWindow: curve.filter(inWindow).length,
    followedToEnd: curve.some(({ minutes }) => minutes >= RETURN_MINUTES),
    peakBeyondRange: curve.some((point) => inWindow(point) && point.beyondRange === 'high'),
    laterPeak: response && laterPeak(curve, response, otherMeals),
  };
}

export const mealReport = (logbook: GlucoseLogbook, meal: Entry<'meal'>, nowMs: number): MealReport =>
  reportFrom(readingsBetween(logbook, sensorSpanOf(meal)), logbook, meal, nowMs);

/** Reports to be set side by side: if any rests on real sensor readings, none rests on sample ones. */
export function mealReports(logbook: GlucoseLogbook, meals: Entry<'meal'>[], nowMs: number): MealReport[] {
  const reports = meals.map((meal) => mealReport(logbook, meal, nowMs));
  if (!reports.some(({ curve, isSample }) => curve.length > 0 && !isSample)) return reports;
  return reports.map((report) =>
    report.isSample ? reportFrom({ readings: [], isSample: false }, logbook, report.meal, nowMs) : report,
  );
}

/** A response that can stand as evidence about the meal's foods: real, finished, whole and on its own. */
export const isCleanResponse = (report: MealReport): report is MealReport & { response: MealResponse } =>
  report.response !== undefined && !report.isSample && report.labels.length === 0;
