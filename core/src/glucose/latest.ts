import type { Trend } from '../schemas/glucose';
import { latestEntry, type Logbook } from '../sync/logbook';
import { utcDay } from '../time/day';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/duration';
import { readingsBetween, type SensorLogbook } from './readings';
import { unpackDay, type SensorReading } from './sensorReading';
import { trendOf } from './sensorValue';
import { typedReadingsBetween, withInstant } from './typedReading';

const TREND_LASTS_MS = 15 * MINUTE_MS;
export const STALE_AFTER_MS = HOUR_MS;
export const RECENT_MS = { sensor: 6 * HOUR_MS, sample: 6 * HOUR_MS, typed: 7 * DAY_MS } as const;

/** A sensor's clock can run a little ahead of the phone's. */
export const CLOCK_SLACK_MS = 5 * MINUTE_MS;

export interface LatestGlucose extends SensorReading {
  from: 'sensor' | 'typed' | 'sample';
  ageMs: number;
  /** The readings of its kind in the `RECENT_MS` that end with this one. */
  recent: SensorReading[];
}

/** Staleness follows the reading's own time: a sync that succeeds can still bring old readings. */
export const isStale = (readingMs: number, nowMs: number): boolean => nowMs - readingMs > STALE_AFTER_MS;

/** From the rate of change over about 15 minutes. */
export function derivedTrend(readings: readonly SensorReading[]): Trend | undefined {
  const last = readings.at(-1);
  if (!last) return undefined;
  const minutesBefore = ({ atMs }: SensorReading): number => (last.atMs - atMs) / MINUTE_MS;
  const earlier = readings.find((reading) => minutesBefore(reading) <= 17);
  if (!earlier || minutesBefore(earlier) < 9 || earlier.beyondRange || last.beyondRange) return undefined;
  return trendOf((last.mgdl - earlier.mgdl) / minutesBefore(earlier));
}

function newestSensorMs(logbook: SensorLogbook, isSample: boolean, untilMs: number): number | undefined {
  const originIds = logbook
    .list('glucoseOrigin')
    .filter(({ type }) => (type === 'sample') === isSample)
    .map(({ id }) => id);
  if (originIds.length === 0) return undefined;
  let newestMs: number | undefined;
  for (const sensorDay of logbook.newestFirst('sensorDay', utcDay(untilMs))) {
    if (newestMs !== undefined && sensorDay.day < utcDay(newestMs)) break;
    if (!originIds.includes(sensorDay.originId)) continue;
    for (const { atMs } of unpackDay(sensorDay)) {
      if (atMs <= untilMs) newestMs = Math.max(atMs, newestMs ?? atMs);
    }
  }
  return newestMs;
}

function latestFromSensor(
  logbook: SensorLogbook,
  isSample: boolean,
  nowMs: number,
): LatestGlucose | undefined {
  const toMs = newestSensorMs(logbook, isSample, nowMs + CLOCK_SLACK_MS);
  if (toMs === undefined) return undefined;
  const trace = readingsBetween(logbook, { fromMs: toMs - RECENT_MS.sensor, toMs });
  const reading = trace.readings.at(-1);
  if (!reading) return undefined;
  const ageMs = Math.max(0, nowMs - reading.atMs);
  return {
    ...reading,
    trend: ageMs <= TREND_LASTS_MS ? (reading.trend ?? derivedTrend(trace.readings)) : undefined,
    from: trace.isSample ? 'sample' : 'sensor',
    ageMs,
    recent: trace.readings,
  };
}

function latestTyped(logbook: Logbook<'typedReading'>, nowMs: number): LatestGlucose | undefined {
  const entry = latestEntry(logbook, 'typedReading');
  if (!entry) return undefined;
  // After a flight west over midnight, the newest reading is filed under an earlier day.
  const filedLast = withInstant(entry);
  const around = typedReadingsBetween(logbook, {
    fromMs: filedLast.atMs - RECENT_MS.typed,
    toMs: filedLast.atMs + DAY_MS,
  });
  const { atMs, mgdl } = around.at(-1) ?? filedLast;
  const recent = around.filter((reading) => atMs - reading.atMs <= RECENT_MS.typed);
  return { atMs, mgdl, from: 'typed', ageMs: Math.max(0, nowMs - atMs), recent };
}

/** The newest real reading, typed or from a sensor. A sample one stands in only while that is stale or absent. */
export function latestGlucose(
  logbook: Logbook<'glucoseOrigin' | 'sensorDay' | 'typedReading'>,
  nowMs: number,
): LatestGlucose | undefined {
  const sensor = latestFromSensor(logbook, false, nowMs);
  const typed = latestTyped(logbook, nowMs);
  const real = typed && typed.atMs >= (sensor?.atMs ?? -Infinity) ? typed : sensor;
  if (real && !isStale(real.atMs, nowMs)) return real;
  const sample = latestFromSensor(logbook, true, nowMs);
  return sample?.from === 'sample' && sample.atMs > (real?.atMs ?? -Infinity) ? sample : real;
}
