import { eq } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { users } from '../db/schema';
import type { Backend } from './backend';
import { accountDeleted, Refusal } from './refusal';
import { roleOf } from './sessions';

export type User = typeof users.$inferSelect;

/** In a transaction, the member cannot be deleted until it ends. A coach is not a member. */
export async function findMember({ db, settings }: Backend, memberId: string, tx: Db = db): Promise<User> {
  const query = tx.select().from(users).where(eq(users.id, memberId));
  const [user] = await (tx === db ? query : query.for('key share'));
  if (!user || roleOf(settings, user.phone) !== 'member')
    throw new Refusal('not_found', 'There is no such member.');
  return user;
}

/** Makes one user's requests take turns until the transaction ends. */
export async function lockUser(tx: Db, userId: string): Promise<User> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) throw accountDeleted();
  return user;
}
