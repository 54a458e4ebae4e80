import type { SyncRecord } from '../schemas/sync';
import type { Day, DayRange } from '../time/day';
import { isKind, kindsOwnedBy, rulesOf, type Entry, type Kind } from './kinds';
import type { Logbook } from './logbook';
import { mergeRecords, ownerOf } from './merge';
import { memoryStorage, type KeyValueStorage, type StorageWrite } from './storage';

// A record is one key, `record|<kind>|<shelf>|<id>`, so a write is atomic and the keys alone are the index.
// The shelf is its day, or one of these two.
const UNDATED = '';
const DELETED = 'x';
const PREFIX = 'record|';

export type RecordRef = Pick<SyncRecord, 'kind' | 'id'>;

interface KindIndex {
  shelfOf: Map<string, string>;
  idsOn: Map<string, Set<string>>;
  entriesOn: Map<string, object[]>;
  sortedDays?: Day[];
}

const keyOf = ({ kind, id }: RecordRef, shelf: string): string => `${PREFIX}${kind}|${shelf}|${id}`;

const whenOf = (kind: string, body: unknown): string | undefined =>
  isKind(kind) ? rulesOf(kind).when?.(body) : undefined;

/** The day that a record is filed under, on a device and on the server. Undated and deleted ones have none. */
export const filingDay = ({
  kind,
  body,
  deleted,
}: {
  kind: string;
  body?: unknown;
  deleted?: boolean;
}): Day | undefined => (deleted ? undefined : whenOf(kind, body)?.slice(0, 10));

const shelfFor = (record: SyncRecord): string => (record.deleted ? DELETED : (filingDay(record) ?? UNDATED));

/** The number of days that sort before `day`, or with `orEqual` up to it. */
function countBefore(days: readonly Day[], day: Day, orEqual: boolean): number {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const each = days[middle] ?? '';
    if (each < day || (orEqual && each === day)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Records filed by kind and day, so that reading a day costs the same however many years are stored. */
export class Shelves {
  private readonly indexes = new Map<string, KindIndex>();
  /** Removes what a crash left half done, such as the old copy of a moved record. Goes before the next write. */
  readonly leftovers: StorageWrite[] = [];

  constructor(private readonly storage: KeyValueStorage) {
    for (const key of storage.keys()) {
      if (!key.startsWith(PREFIX)) continue;
      const shelfAt = key.indexOf('|', PREFIX.length) + 1;
      const idAt = key.indexOf('|', shelfAt) + 1;
      const ref = { kind: key.slice(PREFIX.length, shelfAt - 1), id: key.slice(idAt) };
      this.adopt(ref, key.slice(shelfAt, idAt - 1));
    }
    this.dropOrphans();
  }

  readonly logbook: Logbook<Kind> = {
    get: (kind, id) => {
      const shelf = this.index(kind).shelfOf.get(id);
      if (shelf === undefined || shelf === DELETED) return undefined;
      return this.entries(kind, shelf).find((entry) => entry.id === id);
    },
    list: (kind, range) => this.shelvesIn(kind, range).flatMap((shelf) => this.entries(kind, shelf)),
    newestFirst: (kind, day) => this.walkBack(kind, day),
    days: (kind) => this.days(kind),
    wasDeleted: (kind, id) => this.index(kind).shelfOf.get(id) === DELETED,
  };

  read(ref: RecordRef): SyncRecord | undefined {
    const shelf = this.index(ref.kind).shelfOf.get(ref.id);
    return shelf === undefined ? undefined : this.readFrom(ref, shelf);
  }

  /** Tombstones included. */
  refs(kinds: Iterable<string> = this.indexes.keys()): RecordRef[] {
    return [...kinds].flatMap((kind) => [...this.index(kind).shelfOf.keys()].map((id) => ({ kind, id })));
  }

  /** The new copy goes in before the old one goes out, so a crash in between loses neither. */
  writesFor(ref: RecordRef, record: SyncRecord | undefined): StorageWrite[] {
    const from = this.index(ref.kind).shelfOf.get(ref.id);
    const to = record && shelfFor(record);
    const writes: StorageWrite[] = to === undefined ? [] : [[keyOf(ref, to), JSON.stringify(record)]];
    if (from !== undefined && from !== to) writes.push([keyOf(ref, from), undefined]);
    return writes;
  }

  /** Call once the writes of `writesFor` are stored. */
  refile(ref: RecordRef, record: SyncRecord | undefined): void {
    this.place(ref, record && shelfFor(record));
  }

  private adopt(ref: RecordRef, shelf: string): void {
    const otherShelf = this.index(ref.kind).shelfOf.get(ref.id);
    if (otherShelf === undefined) return this.place(ref, shelf);
    const other = this.read(ref);
    const copy = this.readFrom(ref, shelf);
    const copyWins = copy !== undefined && mergeRecords(other, copy) === copy;
    this.leftovers.push([keyOf(ref, copyWins ? otherShelf : shelf), undefined]);
    if (copyWins) this.place(ref, shelf);
  }

  /** Finishes an owner's deletion that a crash cut short. */
  private dropOrphans(): void {
    const ownedKinds = [...this.indexes].flatMap(([kind, { idsOn }]) =>
      isKind(kind) && idsOn.has(DELETED) ? kindsOwnedBy(kind) : [],
    );
    for (const ref of this.refs(ownedKinds)) {
      const owner = ownerOf(ref);
      if (!owner || !this.logbook.wasDeleted(owner.kind, owner.id)) continue;
      this.leftovers.push(...this.writesFor(ref, undefined));
      this.place(ref, undefined);
    }
  }

  private place({ kind, id }: RecordRef, shelf: string | undefined): void {
    const index = this.index(kind);
    const from = index.shelfOf.get(id);
    if (from !== undefined) index.entriesOn.delete(from);
    if (from === shelf) return;
    if (from !== undefined) {
      const ids = index.idsOn.get(from);
      ids?.delete(id);
      if (ids?.size === 0) {
        index.idsOn.delete(from);
        index.sortedDays = undefined;
      }
      index.shelfOf.delete(id);
    }
    if (shelf === undefined) return;
    if (!index.idsOn.has(shelf)) index.sortedDays = undefined;
    index.idsOn.set(shelf, (index.idsOn.get(shelf) ?? new Set<string>()).add(id));
    index.shelfOf.set(id, shelf);
    index.entriesOn.delete(shelf);
  }

  private index(kind: string): KindIndex {
    let index = this.indexes.get(kind);
    if (!index) {
      index = { shelfOf: new Map(), idsOn: new Map(), entriesOn: new Map() };
      this.indexes.set(kind, index);
    }
    return index;
  }

  private readFrom(ref: RecordRef, shelf: string): SyncRecord | undefined {
    const text = this.storage.get(keyOf(ref, shelf));
    return text === undefined ? undefined : (JSON.parse(text) as SyncRecord);
  }

  private days(kind: Kind): Day[] {
    const index = this.index(kind);
    index.sortedDays ??= [...index.idsOn.keys()]
      .filter((shelf) => shelf !== UNDATED && shelf !== DELETED)
      .sort();
    return index.sortedDays;
  }

  private shelvesIn(kind: Kind, range?: DayRange): string[] {
    const days = this.days(kind);
    if (!range) return [UNDATED, ...days];
    return days.slice(countBefore(days, range.from, false), countBefore(days, range.to, true));
  }

  private *walkBack<K extends Kind>(kind: K, day?: Day): Generator<Entry<K>> {
    const days = this.days(kind);
    for (let at = day === undefined ? days.length : countBefore(days, day, true); at > 0; at--) {
      yield* [...this.entries(kind, days[at - 1] ?? UNDATED)].reverse();
    }
  }

  private entries<K extends Kind>(kind: K, shelf: string): Entry<K>[] {
    const index = this.index(kind);
    let entries = index.entriesOn.get(shelf);
    if (!entries) {
      entries = [...(index.idsOn.get(shelf) ?? [])]
        .flatMap((id) => this.readFrom({ kind, id }, shelf) ?? [])
        .map(({ id, stamp, body }) => ({ id, stamp, body, ms: Date.parse(whenOf(kind, body) ?? '') }))
        .sort((a, b) => a.ms - b.ms || a.stamp - b.stamp || (a.id < b.id ? -1 : 1))
        .map(({ id, body }) => ({ ...(body as object), id }));
      index.entriesOn.set(shelf, entries);
    }
    return entries as Entry<K>[];
  }
}

/** A logbook over records in hand, such as those that a member shares with a coach. */
export function logbookOf(records: SyncRecord[]): Logbook<Kind> {
  const values = new Map(records.map((record) => [keyOf(record, shelfFor(record)), JSON.stringify(record)]));
  return new Shelves(memoryStorage(values)).logbook;
}
