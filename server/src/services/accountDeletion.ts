import { eq } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { deletedTokens, sessions, threads, users } from '../db/schema';
import { announce } from './announcements';
import { deletionMark } from './hashing';
import { forgetNumber } from './signIn';
import { withdrawSlotsOf } from './slots';

/** Tables that reference `users` empty themselves by cascade; anything else about the user is removed here. */
export async function deleteAccount(
  db: Db,
  { userId, phone }: { userId: string; phone: string },
  nowMs: number,
): Promise<void> {
  await db.transaction(async (tx) => {
    await forgetNumber(tx, phone);
    // No session can be added between copying the hashes and deleting the user.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
    await tx
      .insert(deletedTokens)
      .select(tx.select({ tokenHash: sessions.tokenHash }).from(sessions).where(eq(sessions.userId, userId)))
      .onConflictDoNothing();
    await tx
      .insert(deletedTokens)
      .values({ tokenHash: deletionMark(userId) })
      .onConflictDoNothing();
    await withdrawSlotsOf(tx, userId, nowMs);
    // First, or the cascade could clear the sender of a message whose thread is already gone.
    await tx.delete(threads).where(eq(threads.memberId, userId));
    await tx.delete(users).where(eq(users.id, userId));
    await announce(tx, { type: 'signedOut', userId }, { type: 'memberChanged', memberId: userId });
  });
}
