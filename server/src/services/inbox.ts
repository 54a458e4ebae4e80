import { byUrgency, concernsOf, type LogDigest } from '@metabolic/core/coaching/concerns';
import type { CoachedMember, Inbox, InboxEntry, Message } from '@metabolic/core/schemas/coaching';
import { sumOf } from '@metabolic/core/units/arithmetic';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../db/connection';
import { messages, threads, users } from '../db/schema';
import type { Backend } from './backend';
import { findMember, type User } from './members';
import { toMessage } from './messages';
import { roleOf } from './sessions';

const PREVIEW_CHARACTERS = 140;

interface Row extends Pick<User, 'id' | 'phone' | 'name' | 'digest'> {
  waitingMs: number | null;
  unread: number;
}

const coached = (
  { id, name, digest }: Pick<User, 'id' | 'name' | 'digest'>,
  nowMs: number,
): CoachedMember => ({
  id,
  name,
  sharesLogs: digest !== null,
  concerns: digest === null ? [] : concernsOf(JSON.parse(digest) as LogDigest, nowMs),
});

export const readCoachedMember = async (backend: Backend, memberId: string): Promise<CoachedMember> =>
  coached(await findMember(backend, memberId), backend.now());

/** Everyone who has a thread or shares: the longest wait first, then the latest message, then by name. */
async function readRows(db: Db): Promise<Row[]> {
  // As one JSON value, which the embedded database hands over several times faster than rows.
  const [all] = await rowsOf<{ rows: Row[] | null }>(
    db,
    sql`select json_agg(listed) as rows from (
          select id, phone, name, digest, coalesce(unread, 0) as unread,
                 date_part('epoch', waiting_since) * 1000 as "waitingMs"
          from ${users} left join ${threads} on member_id = id
          left join (select thread_id, count(*) as unread from ${messages}
                     where status <> 'read' and sender_role = 'member' group by thread_id) as counts on thread_id = id
          where member_id is not null or digest is not null
          order by waiting_since nulls last, last_sent_at desc nulls last, name, id
        ) as listed`,
  );
  return all?.rows ?? [];
}

async function lastMessagesOf(db: Db, memberIds: string[]): Promise<Map<string, Message>> {
  const rows = await db
    .select({ message: messages })
    .from(threads)
    .innerJoin(
      messages,
      and(eq(messages.threadId, threads.memberId), eq(messages.number, threads.lastNumber)),
    )
    .where(inArray(threads.memberId, memberIds));
  const preview = (text: string): string => text.slice(0, PREVIEW_CHARACTERS).toWellFormed();
  return new Map(
    rows.map(({ message }) => [message.threadId, toMessage({ ...message, text: preview(message.text) })]),
  );
}

const folded = (text: string): string =>
  text.normalize('NFKD').replace(/\p{M}/gu, '').replaceAll('’', "'").toLowerCase();

/** `search` finds names that hold each of its words, whatever their case and accents. */
export async function readInbox(
  { db, settings, now }: Backend,
  search: string,
  limit: number,
): Promise<Inbox> {
  const rows = (await readRows(db)).filter(({ phone }) => roleOf(settings, phone) === 'member');
  const words = folded(search).split(/\s+/).filter(Boolean);
  const found = rows
    .filter(({ name }) => words.every((word) => folded(name ?? '').includes(word)))
    .map((row) => ({ ...coached(row, now()), unread: row.unread, waitingMs: row.waitingMs }));
  const worrying = found
    .filter(({ concerns }) => concerns.length > 0)
    .sort((first, second) => byUrgency(first.concerns, second.concerns));

  const shownIds = [found, worrying].flatMap((list) => list.slice(0, limit).map(({ id }) => id));
  const lastMessages = await lastMessagesOf(db, shownIds);
  const listOf = (list: typeof found): Inbox['threads'] => ({
    total: list.length,
    entries: list.slice(0, limit).map(({ waitingMs, ...member }): InboxEntry => ({
      ...member,
      waitingSince: waitingMs === null ? null : new Date(Math.round(waitingMs)).toISOString(),
      lastMessage: lastMessages.get(member.id) ?? null,
    })),
  });
  return {
    threads: listOf(found),
    attention: listOf(worrying),
    unread: sumOf(rows.map(({ unread }) => unread)),
  };
}
