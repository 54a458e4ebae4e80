import type { SensorReading } from '../glucose/readings';
import { byTime, splitAtGaps } from '../glucose/sensorReading';
import { isPlausibleMgdl } from '../glucose/sensorValue';
import { withinTypedBounds } from '../glucose/typedReading';
import type { BodyOf } from '../sync/kinds';
import type { Change, Logbook } from '../sync/logbook';
import { momentAt } from '../time/moment';
import type { Zone } from '../time/zone';

/** A blood glucose value in the phone's health store. */
export interface HealthGlucose {
  externalId: string;
  atMs: number;
  mgdl: number;
  /** A finger prick or a value that somebody typed. Undefined where the store does not say. */
  fromMeter?: boolean;
  /** The app that wrote it. */
  writer?: string;
  tag?: BodyOf<'typedReading'>['tag'];
}

/** More values in a row than anyone takes by finger prick, even when checking a low again. */
const SENSOR_RUN = 5;

/**
 * Many meter apps do not mark their values, and a few finger pricks must not pass for time in range. An app
 * that has written no unbroken run is taken for a meter's.
 */
export function withMetersTold(values: readonly HealthGlucose[]): HealthGlucose[] {
  const untold = values.filter(({ fromMeter }) => fromMeter === undefined).sort(byTime);
  const writesRuns = (app?: string): boolean =>
    splitAtGaps(untold.filter(({ writer }) => writer === app)).some((run) => run.length >= SENSOR_RUN);
  const sensorApps = [...new Set(untold.map(({ writer }) => writer))].filter(writesRuns);
  return values.map((value) => ({
    ...value,
    fromMeter: value.fromMeter ?? !sensorApps.includes(value.writer),
  }));
}

export const sensorReadingsIn = (values: readonly HealthGlucose[]): SensorReading[] =>
  values
    .filter(({ fromMeter, mgdl }) => !fromMeter && isPlausibleMgdl(mgdl))
    .map(({ atMs, mgdl }) => ({ atMs, mgdl }));

/** Meter values become typed readings, which make no score or time in range. One edited or deleted here stays so. */
export function meterReadingChanges(
  logbook: Logbook<'typedReading'>,
  values: readonly HealthGlucose[],
  zone: Zone,
): Change[] {
  const isNew = (id: string): boolean =>
    !logbook.get('typedReading', id) && !logbook.wasDeleted('typedReading', id);
  return values
    .filter(({ fromMeter, mgdl, externalId }) => fromMeter && isPlausibleMgdl(mgdl) && isNew(externalId))
    .map(({ externalId, atMs, mgdl, tag }) => ({
      kind: 'typedReading',
      id: externalId,
      body: { at: momentAt(atMs, zone), mgdl: withinTypedBounds(mgdl), tag },
    }));
}
