import type { Account, Role } from '@metabolic/core/schemas/account';
import { ONLY_ID } from '@metabolic/core/sync/kinds';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { deletedTokens, records, sessions, users } from '../db/schema';
import { announce } from './announcements';
import type { Backend } from './backend';
import { deletionMark, newSecret, sha256 } from './hashing';
import { accountDeleted, Refusal } from './refusal';

/** Who sent a request. It carries the sync position, so that a sync with nothing new needs no second query. */
export interface Caller extends Account {
  tokenHash: string;
  epoch: string;
  lastChange: number;
}

const wasDeleted = async (db: Db, hash: string): Promise<boolean> =>
  (await db.$count(deletedTokens, eq(deletedTokens.tokenHash, hash))) > 0;

/** Makes the account too, at its first sign-in. Returns the token, of which only a hash is stored. */
export async function openSession(
  tx: Db,
  phone: string,
  nowMs: number,
  formerUserId?: string,
): Promise<string> {
  const createdAt = new Date(nowMs);
  const token = newSecret();
  // A device keeps records by user id, so under its old id a lost account gets them back. An id in use conflicts.
  if (formerUserId && !(await wasDeleted(tx, deletionMark(formerUserId)))) {
    await tx.insert(users).values({ id: formerUserId, phone, createdAt }).onConflictDoNothing();
  }
  await tx.insert(users).values({ phone, createdAt }).onConflictDoNothing();
  const userId = sql`(select id from ${users} where phone = ${phone})`;
  await tx.insert(sessions).values({ tokenHash: sha256(token), userId, createdAt });
  return token;
}

export async function closeSession({ db }: Backend, { tokenHash, userId }: Caller): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    await announce(tx, { type: 'signedOut', userId });
  });
}

const prepareLookup = (db: Db) =>
  db
    .select({
      userId: users.id,
      phone: users.phone,
      epoch: users.epoch,
      lastChange: users.lastChange,
      isNew: sql<boolean>`${records.id} is null`,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(
      records,
      and(
        eq(records.userId, users.id),
        eq(records.kind, 'profile'),
        eq(records.id, ONLY_ID),
        isNotNull(records.body),
      ),
    )
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('caller');

// Every request runs this query, so it is built once.
const lookups = new WeakMap<Db, ReturnType<typeof prepareLookup>>();

export const roleOf = ({ COACH_PHONES }: Backend['settings'], phone: string): Role =>
  COACH_PHONES.includes(phone) ? 'coach' : 'member';

export async function identify({ db, settings }: Backend, token: string): Promise<Caller> {
  const tokenHash = sha256(token);
  const [user] = await lookups.getOrInsertComputed(db, prepareLookup).execute({ tokenHash });
  if (user) return { ...user, tokenHash, role: roleOf(settings, user.phone) };
  if (await wasDeleted(db, tokenHash)) throw accountDeleted();
  throw new Refusal('unauthorized', 'Sign in, and send the token as "Authorization: Bearer <token>".');
}
