import type { BodyOf, Entry } from '../sync/kinds';
import type { Change } from '../sync/logbook';
import { newReadingChanges, type SensorLogbook, type SensorReading } from './readings';

type Origin = BodyOf<'glucoseOrigin'>;

export const findOrigin = (
  logbook: SensorLogbook,
  { type, label }: Pick<Origin, 'type' | 'label'>,
): Entry<'glucoseOrigin'> | undefined =>
  logbook.list('glucoseOrigin').find((origin) => origin.type === type && origin.label === label);

/** Stores the new readings under an origin, which is itself saved only if it is new and has something to hold. */
export function originChanges(
  logbook: SensorLogbook,
  { id, ...origin }: Entry<'glucoseOrigin'>,
  readings: readonly SensorReading[],
): { changes: Change[]; added: number } {
  const { changes, added } = newReadingChanges(logbook, id, readings);
  if (added === 0 || logbook.get('glucoseOrigin', id)) return { changes, added };
  return { changes: [{ kind: 'glucoseOrigin', id, body: origin }, ...changes], added };
}
