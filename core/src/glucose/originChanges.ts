import type { BodyOf, Entry } from '../sync/kinds';
import type { Change, Logbook } from '../sync/logbook';
import { SECOND_MS } from '../time/duration';
import { sumOf } from '../units/arithmetic';
import { newReadingChanges, type SensorLogbook, type SensorReading, type TimeSpan } from './readings';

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

export const originDays = (logbook: Logbook<'sensorDay'>, originId: string): Entry<'sensorDay'>[] =>
  logbook.days('sensorDay').flatMap((day) => logbook.get('sensorDay', `${originId}/${day}`) ?? []);

/** How many readings an origin holds, and from when to when. */
export function originExtent(
  logbook: Logbook<'sensorDay'>,
  originId: string,
): (TimeSpan & { count: number }) | undefined {
  const days = originDays(logbook, originId);
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return undefined;
  return {
    count: sumOf(days.map(({ seconds }) => seconds.length)),
    fromMs: Date.parse(first.day) + (first.seconds[0] ?? 0) * SECOND_MS,
    toMs: Date.parse(last.day) + (last.seconds.at(-1) ?? 0) * SECOND_MS,
  };
}
