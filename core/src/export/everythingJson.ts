import { unpackDay } from '../glucose/sensorReading';
import { ALL_KINDS, rulesOf, type Kind } from '../sync/kinds';
import type { Logbook } from '../sync/logbook';
import type { Moment } from '../time/moment';

/** Stored sensor days are packed columns, which nothing else could read. */
const sensorReadings = (logbook: Logbook<'sensorDay'>): object[] =>
  logbook.list('sensorDay').flatMap((sensorDay) =>
    unpackDay(sensorDay).map(({ atMs, ...reading }) => ({
      originId: sensorDay.originId,
      at: new Date(atMs).toISOString(),
      ...reading,
    })),
  );

/** Every kind of synced record, unrounded and in stored units, beside what `account` tells of the member. */
export function everythingJson(logbook: Logbook<Kind>, account: object, exportedAt: Moment): string {
  const kinds = ALL_KINDS.filter((kind) => !rulesOf(kind).deviceOnly && kind !== 'sensorDay');
  const records = {
    ...Object.fromEntries(kinds.map((kind) => [kind, logbook.list(kind)])),
    sensorReading: sensorReadings(logbook),
  };
  return JSON.stringify({ exportedAt, account, records }, null, 2);
}
