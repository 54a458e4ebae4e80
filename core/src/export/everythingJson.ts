import { unpackDay } from '../glucose/sensorReading';
import type { Appointment, Message } from '../schemas/coaching';
import { ALL_KINDS, rulesOf, type Entry, type Kind } from '../sync/kinds';
import type { Logbook } from '../sync/logbook';
import type { Moment } from '../time/moment';

/** Stored sensor days are packed columns, which nothing else could read. */
const sensorReadings = (logbook: Logbook<'sensorDay'>, origins: Entry<'glucoseOrigin'>[]): object[] =>
  logbook
    .list('sensorDay')
    .filter(({ originId }) => origins.some(({ id }) => id === originId))
    .flatMap((sensorDay) =>
      unpackDay(sensorDay).map(({ atMs, ...reading }) => ({
        originId: sensorDay.originId,
        at: new Date(atMs).toISOString(),
        ...reading,
      })),
    );

/** What the server holds apart from the records. */
export interface CoachingHistory {
  messages: Message[];
  appointments: Appointment[];
}

interface ExportFacts {
  exportedAt: Moment;
  phone: string;
  /** Absent when the server could not be asked. */
  coaching?: CoachingHistory;
}

/** Every kind of synced record, unrounded and in stored units. Sample readings are not the member's, and are left out. */
export function everythingJson(logbook: Logbook<Kind>, { exportedAt, phone, coaching }: ExportFacts): string {
  const kinds = ALL_KINDS.filter((kind) => !rulesOf(kind).deviceOnly && kind !== 'sensorDay');
  const origins = logbook.list('glucoseOrigin').filter(({ type }) => type !== 'sample');
  const file = {
    exportedAt,
    fromDeviceOnly: !coaching,
    phone,
    messages: coaching?.messages ?? logbook.list('thread').flatMap(({ messages }) => messages),
    unsentMessages: logbook.list('queuedMessage').map(({ text }) => text),
    appointments: coaching?.appointments ?? null,
    records: {
      ...Object.fromEntries(kinds.map((kind) => [kind, logbook.list(kind)])),
      glucoseOrigin: origins,
      sensorReading: sensorReadings(logbook, origins),
    },
  };
  return JSON.stringify(file, null, 2);
}
