import type { Day, DayRange } from '../time/day';
import type { BodyOf, Entry, Kind } from './kinds';

/** Read access to the kinds `Kinds` of one member's records. Rules in core name the kinds that they read. */
export interface Logbook<in Kinds extends Kind> {
  get: <K extends Kinds>(kind: K, id: string) => Entry<K> | undefined;
  /** Oldest first. With a range, only those days' records are read. */
  list: <K extends Kinds>(kind: K, range?: DayRange) => Entry<K>[];
  /** Newest first, from `day` back. Each day is read only when the loop reaches it. */
  newestFirst: <K extends Kinds>(kind: K, day?: Day) => Iterable<Entry<K>>;
  /** The days that hold a record, in order. Reads no record. */
  days: (kind: Kinds) => readonly Day[];
  wasDeleted: (kind: Kinds, id: string) => boolean;
}

/** A save, or with a null body a deletion. Without an id, the kind's natural id or a new one is used. */
export type Change = {
  [K in Kind]: { kind: K; id?: string; body: BodyOf<K> } | { kind: K; id: string; body: null };
}[Kind];

export function latestEntry<K extends Kind>(logbook: Logbook<K>, kind: K, day?: Day): Entry<K> | undefined {
  const [entry] = logbook.newestFirst(kind, day);
  return entry;
}

/** Newest first. Older days are never read, so years of logs cost no more than weeks. */
export function latestEntries<K extends Kind>(
  logbook: Logbook<K>,
  kind: K,
  most: number,
  day?: Day,
): Entry<K>[] {
  const entries: Entry<K>[] = [];
  for (const entry of logbook.newestFirst(kind, day)) {
    if (entries.push(entry) === most) break;
  }
  return entries;
}
