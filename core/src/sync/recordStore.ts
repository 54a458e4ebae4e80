import { MAX_REQUEST_BYTES } from '../schemas/limits';
import { MAX_SYNC_RECORDS, type SyncRecord, type SyncRequest, type SyncResponse } from '../schemas/sync';
import { checkRecord } from './check';
import { isKind, kindsOwnedBy, rulesOf, type Kind } from './kinds';
import type { Change, Logbook } from './logbook';
import { mergeRecords, ownerOf, sameVersion } from './merge';
import { Shelves, type RecordRef } from './shelves';
import { Staging, UNSENT_PREFIX, refKey, unsentFromKey, type Unsent } from './staging';
import type { KeyValueStorage } from './storage';

const POSITION_KEY = 'position';
const FORMAT_KEY = 'format';

/** Raise it, and migrate in the constructor, when keys or bodies that are already stored must change. */
export const STORE_FORMAT = 1;

type Position = Pick<SyncRequest, 'epoch' | 'cursor'>;

export interface StoreDevice {
  id: string;
  now: () => number;
  newId: () => string;
}

export interface SaveResult {
  ids: string[];
  /** The changes that put things back as they were. */
  undo: Change[];
}

const isSynced = (kind: string): boolean => !isKind(kind) || !rulesOf(kind).deviceOnly;

/** An upper bound: a UTF-16 unit outside ASCII takes at most three bytes. */
const byteSize = (text: string): number => text.length + 2 * (text.match(/[^ -~]/g)?.length ?? 0);

/**
 * One member's records on one device, with the queue of those that the server has not seen.
 * Writes run one at a time, and nothing shows in `logbook` until storage holds it.
 */
export class RecordStore {
  readonly logbook: Logbook<Kind>;
  private readonly shelves: Shelves;
  private readonly unsent = new Map<string, Unsent>();
  private readonly versions = new Map<string, number>();
  private readonly listeners = new Set<() => void>();
  private isClosed = false;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly device: StoreDevice,
  ) {
    const format = storage.get(FORMAT_KEY);
    if (Number(format) > STORE_FORMAT) throw new Error('These logs need a newer version of the app.');
    this.shelves = new Shelves(storage);
    if (format === undefined) this.shelves.leftovers.push([FORMAT_KEY, String(STORE_FORMAT)]);
    this.logbook = this.shelves.logbook;
    for (const key of storage.keys()) {
      if (!key.startsWith(UNSENT_PREFIX)) continue;
      const unsent = unsentFromKey(key, storage.get(key));
      // A mark without a record is a save that crashed before it was confirmed.
      if (this.shelves.read(unsent)) this.unsent.set(refKey(unsent), unsent);
      else this.shelves.leftovers.push([key, undefined]);
    }
  }

  /** Calls `listener` after every write. Returns the way to stop. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Grows whenever a record of the kind changes. */
  version(kind: Kind): number {
    return this.versions.get(kind) ?? 0;
  }

  /** Records that wait to be sent, and those that the server refused, with its reason. */
  listUnsent(): Unsent[] {
    return [...this.unsent.values()];
  }

  /**
   * Rejects, having changed nothing, if a body breaks its schema or storage fails. Pass a function to work the
   * changes out from the records as they stand when this write's turn comes.
   */
  save(changes: Change[] | ((logbook: Logbook<Kind>) => Change[])): Promise<SaveResult> {
    return this.write((staging) => {
      const result: SaveResult = { ids: [], undo: [] };
      for (const change of typeof changes === 'function' ? changes(this.logbook) : changes) {
        const { kind, body } = change;
        const naturalId = body === null ? undefined : rulesOf(kind).idOf?.(body);
        const id = naturalId ?? change.id ?? this.device.newId();
        result.ids.push(id);
        result.undo.unshift(this.edit(staging, kind, id, body));
        // An edit of the part that makes the natural id moves the record.
        if (change.id !== undefined && change.id !== id && staging.read({ kind, id: change.id })) {
          result.undo.unshift(this.edit(staging, kind, change.id, null));
        }
      }
      return result;
    });
  }

  /** Logs and messages that only this device holds. */
  countUnsent(): number {
    return this.unsent.size + this.logbook.list('queuedMessage').length;
  }

  /**
   * Waits for the writes under way. If nothing is then unsent, it refuses all later ones and resolves to true:
   * erasing the storage loses nothing.
   */
  closeIfAllSent(): Promise<boolean> {
    return this.write(() => (this.isClosed = this.countUnsent() === 0));
  }

  /** Drops a refused record and fetches everything again, which brings back the server's version. */
  discard(ref: RecordRef): Promise<void> {
    return this.write((staging) => {
      staging.before.push([POSITION_KEY, JSON.stringify({ ...this.position(), cursor: 0 })]);
      staging.erase(ref);
    });
  }

  nextRequest(): SyncRequest {
    const records: SyncRecord[] = [];
    let bytesLeft = MAX_REQUEST_BYTES * 0.9;
    for (const unsent of this.unsent.values()) {
      const record = unsent.refusal === undefined ? this.shelves.read(unsent) : undefined;
      if (!record) continue;
      bytesLeft -= byteSize(JSON.stringify(record));
      if (records.length === MAX_SYNC_RECORDS || (bytesLeft < 0 && records.length > 0)) break;
      records.push(record);
    }
    return { ...this.position(), records };
  }

  /** Takes in the answer to `request`. Safe to lose or to repeat: the cursor is stored last. */
  receive(request: SyncRequest, response: SyncResponse): Promise<void> {
    return this.write((staging) => {
      if (request.epoch !== response.epoch) {
        // A server restored from a backup may lack anything, even what a first sync sent before it crashed.
        for (const ref of this.shelves.refs()) if (isSynced(ref.kind)) staging.markUnsent(ref);
      }
      request.records.forEach((sent, index) => {
        const verdict = response.verdicts[index];
        const held = staging.read(sent);
        // An edit made while the request was out still waits.
        if (!verdict || !held || !sameVersion(held, sent)) return;
        if (verdict.accepted) staging.markSent(sent);
        else staging.markUnsent(sent, verdict.reason);
      });
      for (const change of response.changes) {
        const merged = this.merge(staging, change);
        if (merged === change) staging.markSent(change);
        // A union holds more than the server's version does.
        else if (merged) staging.markUnsent(change);
      }
      const position = this.position();
      // A discard while the request was out has asked for everything again.
      const cursor = position.cursor === request.cursor ? response.cursor : 0;
      if (cursor !== position.cursor || response.epoch !== position.epoch) {
        staging.after.push([POSITION_KEY, JSON.stringify({ epoch: response.epoch, cursor })]);
      }
    });
  }

  /** Returns the change that undoes this one. */
  private edit(staging: Staging, kind: Kind, id: string, body: unknown): Change {
    const held = staging.read({ kind, id });
    const stamp = Math.max(this.device.now(), (held?.stamp ?? 0) + 1);
    const checked = checkRecord({ kind, id, stamp, device: this.device.id, deleted: body === null, body });
    if ('reason' in checked) throw new Error(`Cannot save this ${kind}. ${checked.reason}`);

    const heldBody = held?.body ?? null;
    const changesSomething = JSON.stringify(heldBody) !== JSON.stringify(checked.record.body ?? null);
    if (changesSomething && body === null && !isSynced(kind)) staging.erase({ kind, id });
    else if (changesSomething && this.merge(staging, checked.record) && isSynced(kind)) {
      staging.markUnsent({ kind, id });
    }
    return { kind, id, body: heldBody } as Change;
  }

  /** Returns what was stored, if anything changed. */
  private merge(staging: Staging, incoming: SyncRecord): SyncRecord | undefined {
    const owner = ownerOf(incoming);
    if (owner && staging.read(owner)?.deleted) return undefined;
    const held = staging.read(incoming);
    const merged = mergeRecords(held, incoming);
    if (merged === held) return undefined;

    staging.put(merged);
    if (merged.deleted && isKind(merged.kind)) {
      for (const owned of staging.refs(kindsOwnedBy(merged.kind))) {
        if (ownerOf(owned)?.id === merged.id) staging.erase(owned);
      }
    }
    return merged;
  }

  private position(): Position {
    return JSON.parse(this.storage.get(POSITION_KEY) ?? '{"epoch":null,"cursor":0}') as Position;
  }

  private write<Result>(plan: (staging: Staging) => Result): Promise<Result> {
    const written = this.lastWrite.then(async () => {
      const staging = new Staging(this.shelves, this.unsent);
      const result = plan(staging);
      const writes = staging.writes();
      if (writes.length === 0) return result;
      if (this.isClosed) throw new Error('The store has been closed');
      await this.storage.write([...this.shelves.leftovers, ...writes]);
      this.shelves.leftovers.length = 0;
      for (const kind of staging.commit()) this.versions.set(kind, (this.versions.get(kind) ?? 0) + 1);
      this.listeners.forEach((listener) => listener());
      return result;
    });
    this.lastWrite = written.catch(() => {});
    return written;
  }
}
