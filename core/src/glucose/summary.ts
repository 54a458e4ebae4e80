import type { Entry } from '../sync/kinds';
import type { Logbook } from '../sync/logbook';
import { daysEnding, singleDay, type Day, type DayRange } from '../time/day';
import { dayBounds } from '../time/moment';
import type { Zone } from '../time/zone';
import { originExtent } from './originChanges';
import { readingsBetween, type SensorTrace } from './readings';
import { wornMs } from './sensorReading';
import { glucoseStatistics, type GlucoseStatistics } from './statistics';
import { meterAverages, withInstant, type MeterAverage, type TypedReading } from './typedReading';

/** The kinds that every glucose view is worked out from. */
export const GLUCOSE_KINDS = ['glucoseOrigin', 'sensorDay', 'typedReading', 'meal'] as const;
export type GlucoseLogbook = Logbook<(typeof GLUCOSE_KINDS)[number]>;

export interface GlucoseDay extends SensorTrace {
  startMs: number;
  /** Belongs to the next day. */
  endMs: number;
  typed: TypedReading[];
  meals: Entry<'meal'>[];
  /** Of the sensor's readings: a few finger sticks say nothing of time in range. */
  statistics?: GlucoseStatistics;
}

export const hasAnyReading = (logbook: Logbook<'sensorDay' | 'typedReading'>): boolean =>
  logbook.days('sensorDay').length + logbook.days('typedReading').length > 0;

export function glucoseDay(logbook: GlucoseLogbook, day: Day, zone: Zone): GlucoseDay {
  const { startMs, endMs } = dayBounds(day, zone);
  const trace = readingsBetween(logbook, { fromMs: startMs, toMs: endMs - 1 });
  return {
    ...trace,
    startMs,
    endMs,
    typed: logbook.list('typedReading', singleDay(day)).map(withInstant),
    meals: logbook.list('meal', singleDay(day)),
    statistics: glucoseStatistics(trace.readings),
  };
}

// Battelino et al., Diabetes Care 2019.
const SUMMARY_DAYS = 14;
export const MIN_WEAR_PERCENT = 70;

export interface GlucoseSummary {
  range: DayRange;
  isSample: boolean;
  statistics?: GlucoseStatistics;
  /** The share of the period, up to now, that sensor readings cover. */
  wearPercent: number;
  /** Given only when the readings are enough to stand for the whole period. */
  gmiPercent?: number;
  meter: MeterAverage[];
}

/** The 14 days that end with `day`. */
export function glucoseSummary(
  logbook: Logbook<'glucoseOrigin' | 'sensorDay' | 'typedReading'>,
  day: Day,
  zone: Zone,
  nowMs: number,
): GlucoseSummary {
  const range = daysEnding(day, SUMMARY_DAYS);
  const firstDay = dayBounds(range.from, zone);
  const { endMs } = dayBounds(day, zone);
  const { readings, isSample } = readingsBetween(logbook, { fromMs: firstDay.startMs, toMs: endMs - 1 });
  const statistics = glucoseStatistics(readings);

  const wearPercent = Math.min(100, (100 * wornMs(readings)) / (Math.min(endMs, nowMs) - firstDay.startMs));
  const reachesBack = (): boolean =>
    (readings[0]?.atMs ?? Infinity) < firstDay.endMs ||
    logbook
      .list('glucoseOrigin')
      .filter(({ type }) => (type === 'sample') === isSample)
      .some(({ id }) => (originExtent(logbook, id)?.fromMs ?? Infinity) < firstDay.endMs);
  return {
    range,
    isSample,
    statistics,
    wearPercent,
    gmiPercent: wearPercent >= MIN_WEAR_PERCENT && reachesBack() ? statistics?.gmiPercent : undefined,
    meter: meterAverages(logbook.list('typedReading', range)),
  };
}
