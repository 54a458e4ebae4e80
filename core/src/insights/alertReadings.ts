import { bandOf } from '../glucose/bands';
import { CLOCK_SLACK_MS } from '../glucose/latest';
import { readingsBetween, type SensorReading, type TimeSpan } from '../glucose/readings';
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

/** Never generated ones. */
export function realSensorReadings(logbook: ReadingLogbook, span: TimeSpan): SensorReading[] {
  const { readings, isSample } = readingsBetween(logbook, span);
  return isSample ? [] : readings;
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

/** Of the readings that end the list on one side of the range, the newest of the gravest kind. */
function standingAlert(readings: RealReading[]): AlertReading | undefined {
  let found: AlertReading | undefined;
  for (const reading of [...readings].reverse().map(alerting)) {
    if (!reading || (found && isLow(found) !== isLow(reading))) break;
    if (reading.kind === 'veryLow') return reading;
    found ??= reading;
  }
  return found;
}

/**
 * The low or high that the member may be in now, whatever has been notified. A later reading back in range ends
 * it, but a sensor, which lags the blood, does not overrule a finger stick.
 */
export function currentAlert(logbook: ReadingLogbook, nowMs: number): AlertReading | undefined {
  const fresh = realReadings(logbook, { fromMs: nowMs - FRESH_MS + 1, toMs: nowMs + CLOCK_SLACK_MS });
  return standingAlert(fresh) ?? standingAlert(fresh.filter(({ typedId }) => typedId));
}
