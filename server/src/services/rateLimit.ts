import { eq, sql } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { rateLimits } from '../db/schema';
import { sha256 } from './hashing';
import { Refusal, secondsUntil } from './refusal';

export interface RateLimit {
  name: string;
  uses: number;
  windowMs: number;
  message: string;
}

const keyOf = (limit: RateLimit, subject: string): string => sha256(`${limit.name} ${subject}`);

/** Counts one use by `subject`, and refuses past the limit. The window opens at the first use. */
export async function spend(db: Db, limit: RateLimit, subject: string, nowMs: number): Promise<void> {
  const resetsAt = new Date(nowMs + limit.windowMs);
  const isOver = sql`${rateLimits.resetsAt} <= ${new Date(nowMs).toISOString()}`;
  const [spent] = await db
    .insert(rateLimits)
    .values({ keyHash: keyOf(limit, subject), uses: 1, resetsAt })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        uses: sql`case when ${isOver} then 1 else ${rateLimits.uses} + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning();
  if (spent && spent.uses > limit.uses) {
    throw new Refusal('rate_limited', limit.message, secondsUntil(spent.resetsAt, nowMs));
  }
}

export async function forgetUses(db: Db, limit: RateLimit, subject: string): Promise<void> {
  await db.delete(rateLimits).where(eq(rateLimits.keyHash, keyOf(limit, subject)));
}
