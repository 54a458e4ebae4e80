import { DAY_MS } from '@metabolic/core/time/duration';
import { lt, sql } from 'drizzle-orm';
import { rateLimits, signIns } from '../db/schema';
import type { Backend } from './backend';

export async function checkDatabase({ db }: Backend): Promise<void> {
  await db.execute(sql`select 1`);
}

/** Forgets spent rate limits, and numbers that never finished signing in. */
export async function removeExpired({ db, now }: Backend): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.resetsAt, new Date(now())));
  await db.delete(signIns).where(lt(signIns.codeExpiresAt, new Date(now() - DAY_MS)));
}
