import { bandOf } from '../glucose/bands';
import { CLOCK_SLACK_MS } from '../glucose/latest';
import { realSensorReadings, type SensorReading, type TimeSpan } from '../glucose/readings';
import { byTime } from '../glucose/sensorReading';
import { typedReadingsBetween } from '../glucose/typedReading';
import type { AlertKind } from '../schemas/insight';
import type { Logbook } from '../sync/logbook';
import { MINUTE_MS } from '../time/duration';

/** Glucose can move 60 mg/dL in this time, so advice on an older reading could be the wrong advice. */
export const FRESH_MS = 30 * MINUTE_MS;

export const READING_KINDS = ['glucoseOrigin', 'sensorDay', 'typedReading'] as const;
export type ReadingLogbook = Logbook<(typeof READING_KINDS)[number]>;

export interface RealReading extends SensorReading {
  typedId?: string;
}

export interface AlertReading extends RealReading {
  kind: AlertKind;
}

/** Typed and sensor readings together, in time order. */
export const realReadings = (logbook: ReadingLogbook, span: TimeSpan): RealReading[] =>
  [
    ...realSensorReadings(logbook, span),
    ...typedReadingsBetween(logbook, span).map(({ id, atMs, mgdl }) => ({ typedId: id, atMs, mgdl })),
  ].sort(byTime);

export function alerting(reading: RealReading): AlertReading | undefined {
  const band = bandOf(reading.mgdl);
  return band === 'inRange' || band === 'high' ? undefined : { ...reading, kind: band };
}

export const isLow = ({ kind }: Pick<AlertReading, 'kind'>): boolean => kind !== 'veryHigh';

/** The readings that end the list on one side of the range, newest first. */
function closingRun(readings: RealReading[]): AlertReading[] {
  const run: AlertReading[] = [];
  for (const reading of [...readings].reverse().map(alerting)) {
    if (!reading || isLow(run[0] ?? reading) !== isLow(reading)) break;
    run.push(reading);
  }
  return run;
}

/**
 * The fresh readings of the low or high that the member may be in now, newest first. A later reading back in
 * range ends it, but a sensor, which lags the blood, does not overrule a finger stick.
 */
export function standingReadings(logbook: ReadingLogbook, nowMs: number): AlertReading[] {
  const fresh = realReadings(logbook, { fromMs: nowMs - FRESH_MS + 1, toMs: nowMs + CLOCK_SLACK_MS });
  const run = closingRun(fresh);
  return run.length > 0 ? run : closingRun(fresh.filter(({ typedId }) => typedId));
}

/** What the app gives guidance on, whether or not it was notified. */
export const currentAlert = (logbook: ReadingLogbook, nowMs: number): AlertReading | undefined =>
  standingReadings(logbook, nowMs)[0];

export function isFreshLow(reading: RealReading, nowMs: number): boolean {
  const alert = alerting(reading);
  return alert !== undefined && isLow(alert) && nowMs - alert.atMs < FRESH_MS;
}
