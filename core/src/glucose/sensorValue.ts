import type { Trend } from '../schemas/glucose';
import { BOUNDS } from '../schemas/limits';
import { BEYOND_RANGE_MGDL } from './sensorReading';

/** What is kept of a reading that a sensor could only call Low or High. */
export const BELOW_RANGE = { mgdl: BEYOND_RANGE_MGDL.low, beyondRange: 'low' } as const;
export const ABOVE_RANGE = { mgdl: BEYOND_RANGE_MGDL.high, beyondRange: 'high' } as const;

/** Anything else is a wrong unit or a code, and storing it could raise a false alert. */
export function isPlausibleMgdl(mgdl: number): boolean {
  const rounded = Math.round(mgdl);
  return rounded >= BOUNDS.typedMgdl.min && rounded <= BOUNDS.typedMgdl.max;
}

export function trendOf(mgdlPerMinute: number): Trend {
  if (Math.abs(mgdlPerMinute) < 1) return 'flat';
  if (mgdlPerMinute > 0) return mgdlPerMinute >= 2 ? 'rising_fast' : 'rising';
  return mgdlPerMinute <= -2 ? 'falling_fast' : 'falling';
}
