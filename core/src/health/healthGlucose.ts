import type { SensorReading } from '../glucose/readings';
import { isPlausibleMgdl } from '../glucose/sensorValue';
import { BOUNDS } from '../schemas/limits';
import type { BodyOf } from '../sync/kinds';
import type { Change, Logbook } from '../sync/logbook';
import { momentAt } from '../time/moment';
import type { Zone } from '../time/zone';

/** A blood glucose value in the phone's health store. */
export interface HealthGlucose {
  externalId: string;
  atMs: number;
  mgdl: number;
  /** A finger prick or a value that somebody typed, as far as the store says. */
  fromMeter: boolean;
  tag?: BodyOf<'typedReading'>['tag'];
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
  const { min, max } = BOUNDS.typedMgdl;
  const isNew = (id: string): boolean =>
    !logbook.get('typedReading', id) && !logbook.wasDeleted('typedReading', id);
  return values
    .filter(({ fromMeter, mgdl, externalId }) => fromMeter && mgdl >= min && mgdl <= max && isNew(externalId))
    .map(({ externalId, atMs, mgdl, tag }) => ({
      kind: 'typedReading',
      id: externalId,
      body: { at: momentAt(atMs, zone), mgdl, tag },
    }));
}
