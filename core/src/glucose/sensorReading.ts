import { TRENDS, type SensorDay, type Trend } from '../schemas/glucose';
import type { Day } from '../time/day';
import { MINUTE_MS, SECOND_MS } from '../time/duration';

export type BeyondRange = 'low' | 'high';

export interface SensorReading {
  atMs: number;
  mgdl: number;
  trend?: Trend;
  /** The sensor said Low or High instead of a number; `mgdl` then holds `BEYOND_RANGE_MGDL`. */
  beyondRange?: BeyondRange;
  needsCalibration?: boolean;
}

export const BEYOND_RANGE_MGDL: Record<BeyondRange, number> = { low: 40, high: 400 };

/** Readings closer than this are one reading sent twice. */
export const SAME_READING_MS = MINUTE_MS;

/** Readings are kept to the second. */
export const wholeSecond = (ms: number): number => Math.floor(ms / SECOND_MS) * SECOND_MS;

/** A longer stretch without a reading is a gap, and no line is drawn across it. */
export const GAP_MS = 30 * MINUTE_MS;

// The low three bits of a mark hold the trend's place in TRENDS plus one.
const TREND_BITS = 0b111;
const LOW = 1 << 3;
const HIGH = 1 << 4;
const NEEDS_CALIBRATION = 1 << 5;

const markOf = ({ trend, beyondRange, needsCalibration }: SensorReading): number =>
  (trend ? TRENDS.indexOf(trend) + 1 : 0) |
  (beyondRange === 'low' ? LOW : 0) |
  (beyondRange === 'high' ? HIGH : 0) |
  (needsCalibration ? NEEDS_CALIBRATION : 0);

/** `readings` are in time order and lie within the UTC day. */
export function packDay(originId: string, day: Day, readings: SensorReading[]): SensorDay {
  const startMs = Date.parse(day);
  return {
    originId,
    day,
    seconds: readings.map(({ atMs }) => Math.floor((atMs - startMs) / SECOND_MS)),
    mgdl: readings.map(({ mgdl }) => mgdl),
    marks: readings.map(markOf),
  };
}

// A stored day is read by every meal and summary around it, and is replaced whole when it changes.
const unpacked = new WeakMap<SensorDay, readonly SensorReading[]>();

export function unpackDay(sensorDay: SensorDay): readonly SensorReading[] {
  const readings = unpacked.get(sensorDay) ?? readColumns(sensorDay);
  unpacked.set(sensorDay, readings);
  return readings;
}

function readColumns({ day, seconds, mgdl, marks }: SensorDay): SensorReading[] {
  const startMs = Date.parse(day);
  return seconds.map((second, index) => {
    const reading: SensorReading = { atMs: startMs + second * SECOND_MS, mgdl: mgdl[index] ?? 0 };
    const mark = marks[index] ?? 0;
    if (mark & TREND_BITS) reading.trend = TRENDS[(mark & TREND_BITS) - 1];
    if (mark & (LOW | HIGH)) reading.beyondRange = mark & LOW ? 'low' : 'high';
    if (mark & NEEDS_CALIBRATION) reading.needsCalibration = true;
    return reading;
  });
}

export const byTime = (first: { atMs: number }, second: { atMs: number }): number => first.atMs - second.atMs;

/** The unbroken stretches of readings that are in time order. */
export function splitAtGaps<Reading extends { atMs: number }>(readings: Reading[]): Reading[][] {
  const runs: Reading[][] = [];
  let run: Reading[] = [];
  let lastMs = -Infinity;
  for (const reading of readings) {
    if (reading.atMs - lastMs > GAP_MS) runs.push((run = []));
    run.push(reading);
    lastMs = reading.atMs;
  }
  return runs;
}

/** The time that readings cover, gaps left out. */
export const wornMs = (readings: { atMs: number }[]): number =>
  splitAtGaps(readings).reduce((sum, run) => sum + (run.at(-1)?.atMs ?? 0) - (run[0]?.atMs ?? 0), 0);
