import type { SyncRecord } from '../schemas/sync';
import type { RecordRef, Shelves } from './shelves';
import type { StorageWrite } from './storage';

export const UNSENT_PREFIX = 'unsent|';

export interface Unsent extends RecordRef {
  /** Why the server refused it. It then waits to be fixed or discarded. */
  refusal?: string;
}

export const refKey = ({ kind, id }: RecordRef): string => `${kind}|${id}`;

export function unsentFromKey(key: string, value: string | undefined): Unsent {
  const [, kind = '', ...idParts] = key.split('|');
  return { kind, id: idParts.join('|'), refusal: value || undefined };
}

/** The effects of one write, gathered so that they reach storage in an order that is safe at any crash. */
export class Staging {
  readonly before: StorageWrite[] = [];
  readonly after: StorageWrite[] = [];
  private readonly records = new Map<string, { ref: RecordRef; record?: SyncRecord }>();
  private readonly marks = new Map<string, Unsent | undefined>();

  constructor(
    private readonly shelves: Shelves,
    private readonly unsent: Map<string, Unsent>,
  ) {}

  read(ref: RecordRef): SyncRecord | undefined {
    const staged = this.records.get(refKey(ref));
    return staged ? staged.record : this.shelves.read(ref);
  }

  refs(kinds: string[]): RecordRef[] {
    if (kinds.length === 0) return [];
    const staged = [...this.records.values()]
      .map(({ ref }) => ref)
      .filter(({ kind }) => kinds.includes(kind));
    return [...this.shelves.refs(kinds), ...staged];
  }

  put(record: SyncRecord): void {
    this.records.set(refKey(record), { ref: record, record });
  }

  /** Leaves no tombstone. It reaches storage after all that is staged so far, such as its owner's deletion. */
  erase(ref: RecordRef): void {
    this.records.delete(refKey(ref));
    this.records.set(refKey(ref), { ref });
    this.markSent(ref);
  }

  markUnsent({ kind, id }: RecordRef, refusal?: string): void {
    this.marks.set(refKey({ kind, id }), { kind, id, refusal });
  }

  markSent(ref: RecordRef): void {
    const key = refKey(ref);
    if (this.unsent.has(key) || this.marks.has(key)) this.marks.set(key, undefined);
  }

  /** Marks are set before their records change and cleared after: a crash can cost a resend, never a send. */
  writes(): StorageWrite[] {
    const marks = [...this.marks];
    return [
      ...this.before,
      ...marks.flatMap(([key, mark]): StorageWrite[] =>
        mark ? [[UNSENT_PREFIX + key, mark.refusal ?? '']] : [],
      ),
      ...[...this.records.values()].flatMap(({ ref, record }) => this.shelves.writesFor(ref, record)),
      ...marks.flatMap(([key, mark]): StorageWrite[] => (mark ? [] : [[UNSENT_PREFIX + key, undefined]])),
      ...this.after,
    ];
  }

  /** Brings memory in line with what `writes` stored. Returns the kinds that changed. */
  commit(): Set<string> {
    for (const [key, mark] of this.marks) {
      if (mark) this.unsent.set(key, mark);
      else this.unsent.delete(key);
    }
    const kinds = new Set<string>();
    for (const { ref, record } of this.records.values()) {
      this.shelves.refile(ref, record);
      kinds.add(ref.kind);
    }
    return kinds;
  }
}
