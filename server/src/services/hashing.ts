import { createHmac, hash, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { secrets } from '../db/schema';

export const sha256 = (text: string): string => hash('sha256', text);

/** Stands for an account among the deleted tokens. */
export const deletionMark = (userId: string): string => sha256(`account ${userId}`);

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** An HMAC under the named key, which is made at its first use. */
export async function keyedHash(db: Db, keyName: string, text: string): Promise<string> {
  const [key] = await db.select().from(secrets).where(eq(secrets.name, keyName));
  if (key) return createHmac('sha256', key.value).update(text).digest('hex');
  await db.insert(secrets).values({ name: keyName, value: newSecret() }).onConflictDoNothing();
  return keyedHash(db, keyName, text);
}
