import type { SyncRecord } from '../schemas/sync';
import { isKind, kindsOwnedBy, rulesOf, type Kind } from './kinds';

const isLater = (record: SyncRecord, other: SyncRecord): boolean =>
  record.stamp === other.stamp ? record.device > other.device : record.stamp > other.stamp;

export const sameVersion = (record: SyncRecord, other: SyncRecord): boolean =>
  record.stamp === other.stamp && record.device === other.device;

const sameBody = (first: unknown, second: unknown): boolean =>
  JSON.stringify(first) === JSON.stringify(second);

/**
 * The one conflict rule, for devices and the server alike. Returns `held` itself when nothing changes, and
 * `incoming` itself when that wins whole.
 */
export function mergeRecords(held: SyncRecord | undefined, incoming: SyncRecord): SyncRecord {
  if (!held) return incoming;
  const later = isLater(incoming, held) ? incoming : held;
  if (!isKind(held.kind)) return later;

  // An owner's records go with it, so no edit may bring it back.
  if (held.deleted !== incoming.deleted && kindsOwnedBy(held.kind).length > 0) {
    return held.deleted ? held : incoming;
  }
  const rules = rulesOf(held.kind);
  if (!rules.union || held.deleted || incoming.deleted) return later;
  const body = rules.union(held.body, incoming.body);
  return sameBody(body, later.body) ? later : { ...later, body };
}

export function ownerOf({
  kind,
  id,
}: Pick<SyncRecord, 'kind' | 'id'>): { kind: Kind; id: string } | undefined {
  const owner = isKind(kind) ? rulesOf(kind).ownedBy : undefined;
  return owner && isKind(owner) ? { kind: owner, id: id.slice(0, id.lastIndexOf('/')) } : undefined;
}
