import { eq } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { deletedTokens, sessions, users } from '../db/schema';
import { forgetNumber } from './signIn';

/** Tables that reference `users` empty themselves by cascade; anything else about the user is removed here. */
export async function deleteAccount(
  db: Db,
  { userId, phone }: { userId: string; phone: string },
): Promise<void> {
  await db.transaction(async (tx) => {
    await forgetNumber(tx, phone);
    // No session can be added between copying the hashes and deleting the user.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('update');
    await tx
      .insert(deletedTokens)
      .select(tx.select({ tokenHash: sessions.tokenHash }).from(sessions).where(eq(sessions.userId, userId)))
      .onConflictDoNothing();
    await tx.delete(users).where(eq(users.id, userId));
  });
}
