import type { SyncRecord, SyncRequest, SyncResponse, Verdict } from '@metabolic/core/schemas/sync';
import { checkRecord } from '@metabolic/core/sync/check';
import { isKind, rulesOf } from '@metabolic/core/sync/kinds';
import { mergeRecords, ownerOf } from '@metabolic/core/sync/merge';
import { refKey } from '@metabolic/core/sync/staging';
import { DAY_MS } from '@metabolic/core/time/duration';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { users } from '../db/schema';
import type { Backend } from './backend';
import { lockUser } from './members';
import { summaryAfter } from './memberSummary';
import { readChanges, readRecords, writeRecords, type ChangeSpan, type StoredRecord } from './recordRows';
import { accountDeleted } from './refusal';
import type { Caller } from './sessions';

type History = Pick<Caller, 'epoch' | 'lastChange'>;
type Syncer = History & Pick<Caller, 'userId'>;

const NO_CHANGES: ChangeSpan = { after: 0, upTo: 0 };

// Every later edit needs a higher stamp. This limit moves with the clock, so there is always one to be had.
const MAX_STAMP_LEAD_YEARS = 1000;

function checkSent(record: SyncRecord, nowMs: number): ReturnType<typeof checkRecord> {
  if (isKind(record.kind) && rulesOf(record.kind).deviceOnly) {
    return { reason: `Records of kind "${record.kind}" stay on the device` };
  }
  if (record.stamp > nowMs + MAX_STAMP_LEAD_YEARS * 365 * DAY_MS) {
    return { reason: `stamp: More than ${MAX_STAMP_LEAD_YEARS} years ahead. Count in milliseconds.` };
  }
  return checkRecord(record);
}

/**
 * What to write for the records sent. The sender already has those in `known`. Those in `news` lost or were
 * joined: they take a new number, and so reach the sender page by page like any other change.
 */
function settle(sent: SyncRecord[], stored: StoredRecord[]): { known: SyncRecord[]; news: SyncRecord[] } {
  const before = new Map(stored.map(({ record }) => [refKey(record), record]));
  const after = new Map(before);
  for (const record of sent) after.set(refKey(record), mergeRecords(after.get(refKey(record)), record));

  const known: SyncRecord[] = [];
  const news: SyncRecord[] = [];
  const versionsSent = Map.groupBy(sent, refKey);
  for (const [key, record] of after) {
    const owner = ownerOf(record);
    if (owner && after.get(refKey(owner))?.deleted) continue;
    if (versionsSent.get(key)?.some((version) => !Bun.deepEquals(version, record))) news.push(record);
    else if (record !== before.get(key)) known.push(record);
  }
  return { known, news };
}

/** The user's row stays locked until the commit, so that changes become visible in the order of their numbers. */
export function storeRecords(
  { db, now }: Pick<Backend, 'db' | 'now'>,
  userId: string,
  sent: SyncRecord[],
): Promise<History & { known: ChangeSpan }> {
  return db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    const owners = new Map(sent.flatMap((record) => ownerOf(record) ?? []).map((ref) => [refKey(ref), ref]));
    const { known, news } = settle(sent, await readRecords(tx, userId, [...sent, ...owners.values()]));
    const lastChange = user.lastChange + known.length + news.length;
    if (lastChange > user.lastChange) {
      const written = [...known, ...news];
      await writeRecords(tx, userId, written, user.lastChange);
      const summary = await summaryAfter(tx, user, written, now());
      await tx
        .update(users)
        .set({ lastChange, ...summary })
        .where(eq(users.id, userId));
    }
    return {
      epoch: user.epoch,
      lastChange,
      known: { after: user.lastChange, upTo: user.lastChange + known.length },
    };
  });
}

/** A device is ahead of the database, so that was put back from a copy. Every device must send again. */
async function startNewEpoch(db: Db, { userId, epoch }: Syncer): Promise<History> {
  await db
    .update(users)
    .set({ epoch: sql`default` })
    .where(and(eq(users.id, userId), eq(users.epoch, epoch)));
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) throw accountDeleted();
  return user;
}

/** `syncer` must have been read after the request arrived. */
export async function syncRecords(
  backend: Backend,
  syncer: Syncer,
  request: SyncRequest,
): Promise<SyncResponse> {
  const { db } = backend;
  const isAhead = request.epoch === syncer.epoch && request.cursor > syncer.lastChange;
  const history = isAhead ? await startNewEpoch(db, syncer) : syncer;

  const checked = request.records.map((record) => checkSent(record, backend.now()));
  const verdicts = checked.map((each): Verdict =>
    'reason' in each ? { accepted: false, reason: each.reason } : { accepted: true },
  );
  const sent = checked.flatMap((each) => ('record' in each ? [each.record] : []));
  const { epoch, lastChange, known } =
    sent.length > 0 ? await storeRecords(backend, syncer.userId, sent) : { ...history, known: NO_CHANGES };

  const after = request.epoch === epoch ? request.cursor : 0;
  if (lastChange - after === known.upTo - known.after) {
    return { epoch, verdicts, changes: [], cursor: lastChange, more: false };
  }
  const { page, more } = await readChanges(db, syncer.userId, { after, upTo: lastChange }, known);
  const cursor = more ? (page.at(-1)?.change ?? after) : lastChange;
  return { epoch, verdicts, changes: page.map(({ record }) => record), cursor, more };
}
