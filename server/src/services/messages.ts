import { MESSAGES_A_PAGE, type Message } from '@metabolic/core/schemas/coaching';
import { MINUTE_MS } from '@metabolic/core/time/duration';
import { and, desc, eq, lt, lte, ne, sql } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { messages, threads } from '../db/schema';
import { announce } from './announcements';
import type { Backend } from './backend';
import { findMember } from './members';
import { Refusal, secondsUntil } from './refusal';
import type { Caller } from './sessions';

const THREAD_LIMIT = { messages: 300, windowMs: 10 * MINUTE_MS };

type Party = Pick<Caller, 'userId' | 'role'>;

export const toMessage = ({ senderId: _, sentAt, ...row }: typeof messages.$inferSelect): Message => ({
  ...row,
  sentAt: sentAt.toISOString(),
});

/** A member has their own thread and no other. Every coach has them all. */
function threadFor({ userId, role }: Party, asked: string | undefined): string {
  if (role === 'member' && (asked ?? userId) !== userId)
    throw new Refusal('forbidden', 'This is not your thread.');
  if (role === 'member') return userId;
  if (asked === undefined) throw new Refusal('invalid_request', 'threadId: A coach must name the thread.');
  return asked;
}

export async function readMessage(db: Db, threadId: string, number: number): Promise<Message | undefined> {
  const [row] = await db
    .select()
    .from(messages)
    .where(and(eq(messages.threadId, threadId), eq(messages.number, number)));
  return row && toMessage(row);
}

/** The newest messages below `before`, oldest first. */
export async function readPage(
  backend: Backend,
  party: Party,
  asked: string,
  before?: number,
): Promise<Message[]> {
  const { id: threadId } = await findMember(backend, threadFor(party, asked));
  const rows = await backend.db
    .select()
    .from(messages)
    .where(
      and(eq(messages.threadId, threadId), before === undefined ? undefined : lt(messages.number, before)),
    )
    .orderBy(desc(messages.number))
    .limit(MESSAGES_A_PAGE);
  return rows.reverse().map(toMessage);
}

/** Makes the thread if it is new, and holds it until the commit. Returns its last number. */
async function lockThread(tx: Db, memberId: string, at: Date): Promise<number> {
  const [thread] = await tx
    .insert(threads)
    .values({ memberId, lastNumber: 0, lastSentAt: at })
    .onConflictDoUpdate({ target: threads.memberId, set: { lastNumber: sql`${threads.lastNumber}` } })
    .returning();
  return thread?.lastNumber ?? 0;
}

async function refuseFlood(tx: Db, threadId: string, number: number, nowMs: number): Promise<void> {
  const first =
    number > THREAD_LIMIT.messages && (await readMessage(tx, threadId, number - THREAD_LIMIT.messages));
  const freeAt = first && new Date(Date.parse(first.sentAt) + THREAD_LIMIT.windowMs);
  if (freeAt && freeAt.getTime() > nowMs) {
    throw new Refusal('rate_limited', 'Too many messages. Wait a few minutes.', secondsUntil(freeAt, nowMs));
  }
}

/** A `tempId` that the sender has used before in the thread gives the message stored then. */
export function sendMessage(
  backend: Backend,
  sender: Party,
  { threadId: asked, tempId, text }: { threadId?: string; tempId: string; text: string },
): Promise<Message> {
  return backend.db.transaction(async (tx) => {
    const { id: threadId } = await findMember(backend, threadFor(sender, asked), tx);
    const sentAt = new Date(backend.now());
    const number = (await lockThread(tx, threadId, sentAt)) + 1;
    const [earlier] = await tx
      .select()
      .from(messages)
      .where(
        and(
          eq(messages.senderId, sender.userId),
          eq(messages.threadId, threadId),
          eq(messages.tempId, tempId),
        ),
      );
    if (earlier) return toMessage(earlier);
    await refuseFlood(tx, threadId, number, sentAt.getTime());

    const id = crypto.randomUUID();
    const row = {
      id,
      threadId,
      number,
      senderId: sender.userId,
      from: sender.role,
      tempId,
      text,
      sentAt,
      status: 'sent' as const,
    };
    await tx.insert(messages).values(row);
    const waitingSince =
      sender.role === 'member' ? sql`coalesce(waiting_since, ${sentAt.toISOString()})` : null;
    await tx
      .update(threads)
      .set({ lastNumber: number, lastSentAt: sentAt, waitingSince })
      .where(eq(threads.memberId, threadId));
    await announce(tx, { type: 'message', threadId, number });
    return toMessage(row);
  });
}

/** Moves the other side's messages, up to and including number `upTo`, on to `status`. */
export async function recordReceipt(
  { db }: Backend,
  reader: Party,
  { threadId: asked, upTo, status }: { threadId?: string; upTo: number; status: 'delivered' | 'read' },
): Promise<void> {
  const threadId = threadFor(reader, asked);
  await db.transaction(async (tx) => {
    // Two receipts could otherwise lock the same messages in different orders.
    await tx.select().from(threads).where(eq(threads.memberId, threadId)).for('no key update');
    const moved = await tx
      .update(messages)
      .set({ status })
      .where(
        and(
          eq(messages.threadId, threadId),
          lte(messages.number, upTo),
          ne(messages.from, reader.role),
          sql`status <> 'read' and status <> ${status}`,
        ),
      )
      .returning({ id: messages.id });
    await announce(tx, ...moved.map(({ id }) => ({ type: 'status' as const, threadId, id, status })));
  });
}
