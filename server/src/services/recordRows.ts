// Every query of the records table. Each takes a user's id, which keeps members apart.
import { MAX_SYNC_RECORDS, type SyncRecord } from '@metabolic/core/schemas/sync';
import { isKind, kindsOwnedBy, type Kind } from '@metabolic/core/sync/kinds';
import { ownerOf } from '@metabolic/core/sync/merge';
import { filingDay, type RecordRef } from '@metabolic/core/sync/shelves';
import type { Day, DayRange } from '@metabolic/core/time/day';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { rowsOf, type Db } from '../db/connection';
import { records } from '../db/schema';

const MAX_PAGE_BYTES = 1_000_000;

type Row = Pick<typeof records.$inferSelect, 'kind' | 'id' | 'change' | 'stamp' | 'device' | 'body'>;

export interface StoredRecord {
  record: SyncRecord;
  change: number;
}

/** The changes after `after`, up to and including `upTo`. */
export interface ChangeSpan {
  after: number;
  upTo: number;
}

// A float holds every safe integer, and both drivers read it as a number.
const ROW = sql`kind, id, change::float8, stamp::float8, device, body`;

/** One parameter for any number of rows. */
const asJson = (rows: object[]): SQL => sql`${JSON.stringify(rows)}::text::json`;

/** The `||` keeps the planner on the index by day. Without fresh statistics it would read every year of these kinds. */
const amongKinds = (kinds: readonly Kind[]): SQL => sql`kind || '' in ${kinds}`;

const fromRow = ({ kind, id, change, stamp, device, body }: Row): StoredRecord => ({
  change,
  record: {
    kind,
    id,
    stamp,
    device,
    deleted: body === null,
    ...(body !== null && { body: JSON.parse(body) }),
  },
});

export async function readRecords(db: Db, userId: string, refs: RecordRef[]): Promise<StoredRecord[]> {
  // `limit 1` holds the planner to one index lookup for each record, however many the member has.
  const rows = await rowsOf<Row>(
    db,
    sql`select found.*
        from json_to_recordset(${asJson(refs.map(({ kind, id }) => ({ kind, id })))}) as ref (kind text, id text),
        lateral (select ${ROW} from ${records}
                 where user_id = ${userId} and kind = ref.kind and id = ref.id limit 1) as found`,
  );
  return rows.map(fromRow);
}

/** Every record of one kind that is not deleted. */
export async function readKind(db: Db, userId: string, kind: Kind): Promise<SyncRecord[]> {
  const rows = await rowsOf<Row>(
    db,
    sql`select ${ROW} from ${records} where user_id = ${userId} and kind = ${kind} and body is not null`,
  );
  return rows.map((row) => fromRow(row).record);
}

/** The records of these kinds that have no day or one in `range`, less the deleted. */
export async function readDays(
  db: Db,
  userId: string,
  kinds: readonly Kind[],
  range: DayRange,
): Promise<SyncRecord[]> {
  const wanted = sql`user_id = ${userId} and ${amongKinds(kinds)} and body is not null`;
  const rows = await rowsOf<Row>(
    db,
    sql`select ${ROW} from ${records} where ${wanted} and day between ${range.from} and ${range.to}
        union all select ${ROW} from ${records} where ${wanted} and day is null`,
  );
  return rows.map((row) => fromRow(row).record);
}

export async function lastDayOf(
  db: Db,
  userId: string,
  kinds: readonly Kind[],
  notAfter: Day,
): Promise<Day | undefined> {
  const [row] = await rowsOf<{ day: Day }>(
    db,
    sql`select day from ${records} where user_id = ${userId} and ${amongKinds(kinds)} and day <= ${notAfter}
        order by day desc limit 1`,
  );
  return row?.day;
}

/** Numbers the records in order, from `lastChange + 1`. */
export async function writeRecords(
  tx: Db,
  userId: string,
  list: SyncRecord[],
  lastChange: number,
): Promise<void> {
  const rows = list.map((record, index) => ({
    user_id: userId,
    kind: record.kind,
    id: record.id,
    change: lastChange + index + 1,
    stamp: record.stamp,
    device: record.device,
    day: filingDay(record),
    owner_id: ownerOf(record)?.id,
    body: JSON.stringify(record.body),
  }));
  await tx.execute(
    sql`insert into ${records} select * from json_populate_recordset(null::${records}, ${asJson(rows)})
        on conflict (user_id, kind, id) do update
        set (change, stamp, device, day, body) =
            (excluded.change, excluded.stamp, excluded.device, excluded.day, excluded.body)`,
  );
  for (const { kind, id, deleted } of list) {
    const ownedKinds = deleted && isKind(kind) ? kindsOwnedBy(kind) : [];
    if (ownedKinds.length === 0) continue;
    await tx
      .delete(records)
      .where(and(eq(records.userId, userId), inArray(records.kind, ownedKinds), eq(records.ownerId, id)));
  }
}

/** The first page of the changes in `span`, less those in `skipped`. */
export async function readChanges(
  db: Db,
  userId: string,
  span: ChangeSpan,
  skipped: ChangeSpan,
): Promise<{ page: StoredRecord[]; more: boolean }> {
  const rows = await rowsOf<Row & { found: number }>(
    db,
    sql`select ${ROW}, found::int from (
          select *, count(*) over () as found,
                 sum(octet_length(body)) over (order by change rows unbounded preceding exclude current row) as bytes
          from (select * from ${records}
                where user_id = ${userId} and change > ${span.after} and change <= ${span.upTo}
                  and not (change > ${skipped.after} and change <= ${skipped.upTo})
                order by change limit ${MAX_SYNC_RECORDS + 1}) as next
        ) as measured
        where coalesce(bytes, 0) < ${MAX_PAGE_BYTES} order by change limit ${MAX_SYNC_RECORDS}`,
  );
  return { page: rows.map(fromRow), more: rows.length < (rows[0]?.found ?? 0) };
}
