import { MINUTE_MS } from '../time/duration';
import { clamp, meanOf } from '../units/arithmetic';
import { GAP_MS, type SensorReading } from './sensorReading';

export const BASELINE_MINUTES = 30;
export const WINDOW_MINUTES = 120;
export const RETURN_MINUTES = 240;
export const MIN_WINDOW_READINGS = 8;
export const POINTS_PER_MGDL = 0.8;
const SLOW_RETURN_PENALTY = 10;
export const GAP_MINUTES = GAP_MS / MINUTE_MS;

/** A mean of equal readings can differ from them in its last bit. */
const TOLERANCE = 1e-9;

export const isGap = (fromMinutes: number, toMinutes: number): boolean =>
  toMinutes - fromMinutes > GAP_MINUTES + TOLERANCE;

/** A value at some minutes after a meal began. */
export interface CurvePoint extends Pick<SensorReading, 'mgdl' | 'beyondRange'> {
  minutes: number;
}

/** Unrounded, except for the minutes to baseline and the score. */
export interface MealResponse {
  baselineMgdl: number;
  peakMgdl: number;
  peakMinutes: number;
  /** Negative when glucose only fell. */
  riseMgdl: number;
  /** The area above the baseline, in mg/dL × minutes. */
  auc2h: number;
  /** Null when no reading within four hours is back at the baseline. */
  minutesToBaseline: number | null;
  penalty: number;
  score: number;
}

/** Readings that need calibration may be far off, so no figure of a meal rests on them. */
export const curveAround = (eatenMs: number, readings: readonly SensorReading[]): CurvePoint[] =>
  readings
    .filter(({ needsCalibration }) => !needsCalibration)
    .map(({ atMs, mgdl, beyondRange }) => ({ minutes: (atMs - eatenMs) / MINUTE_MS, mgdl, beyondRange }));

export const inBaseline = ({ minutes }: CurvePoint): boolean => minutes >= -BASELINE_MINUTES && minutes < 0;

export const inWindow = ({ minutes }: CurvePoint): boolean => minutes >= 0 && minutes <= WINDOW_MINUTES;

/** On the straight line between the readings either side; undefined in a gap or past the curve's ends. */
export function pointAt(curve: readonly CurvePoint[], minutes: number): CurvePoint | undefined {
  const next = curve.findIndex((point) => point.minutes >= minutes);
  const [before, after] = [curve[next - 1], curve[next]];
  if (after?.minutes === minutes) return after;
  if (!before || !after || isGap(before.minutes, after.minutes)) return undefined;
  const share = (minutes - before.minutes) / (after.minutes - before.minutes);
  return { minutes, mgdl: before.mgdl + share * (after.mgdl - before.mgdl) };
}

function areaAbove(baselineMgdl: number, line: CurvePoint[]): number {
  return line.reduce((area, to, index) => {
    const from = line[index - 1] ?? to;
    const high = Math.max(from.mgdl, to.mgdl) - baselineMgdl;
    const low = Math.min(from.mgdl, to.mgdl) - baselineMgdl;
    if (high <= 0) return area;
    // A segment that crosses the baseline leaves a triangle above it.
    const meanHeight = low >= 0 ? (high + low) / 2 : high ** 2 / (2 * (high - low));
    return area + meanHeight * (to.minutes - from.minutes);
  }, 0);
}

/** Undefined without a baseline reading and 8 readings in the two hours. `curve` is in time order. */
export function mealResponse(curve: readonly CurvePoint[]): MealResponse | undefined {
  const before = curve.filter(inBaseline);
  const window = curve.filter(inWindow);
  if (before.length === 0 || window.length < MIN_WINDOW_READINGS) return undefined;

  const baselineMgdl = meanOf(before.map(({ mgdl }) => mgdl));
  const peak = window.reduce((highest, point) => (point.mgdl > highest.mgdl ? point : highest));
  const riseMgdl = peak.mgdl - baselineMgdl;

  const back = curve.find(
    ({ minutes, mgdl }) =>
      minutes > peak.minutes && minutes <= RETURN_MINUTES && mgdl <= baselineMgdl + TOLERANCE,
  );
  const minutesToBaseline = riseMgdl <= TOLERANCE ? 0 : back ? Math.ceil(back.minutes) : null;
  // A curve that never comes back is the slowest of all.
  const penalty = (minutesToBaseline ?? Infinity) > WINDOW_MINUTES ? SLOW_RETURN_PENALTY : 0;
  const score = clamp(100 - POINTS_PER_MGDL * riseMgdl - penalty, 0, 100);

  const edge = (minutes: number): CurvePoint | CurvePoint[] => pointAt(curve, minutes) ?? [];
  return {
    baselineMgdl,
    peakMgdl: peak.mgdl,
    peakMinutes: peak.minutes,
    riseMgdl,
    auc2h: areaAbove(baselineMgdl, [edge(0), window, edge(WINDOW_MINUTES)].flat()),
    minutesToBaseline,
    penalty,
    score: Math.round(score + TOLERANCE),
  };
}
