import { CONCERN_DAYS, digestOf, LOGGED_KINDS } from '@metabolic/core/coaching/concerns';
import { sharesLogs } from '@metabolic/core/coaching/sharing';
import type { SyncRecord } from '@metabolic/core/schemas/sync';
import { ONLY_ID } from '@metabolic/core/sync/kinds';
import { logbookOf } from '@metabolic/core/sync/shelves';
import { shiftDay, utcDay } from '@metabolic/core/time/day';
import type { Db } from '../db/connection';
import { announce } from './announcements';
import type { User } from './members';
import { lastDayOf, readDays } from './recordRows';

type Summary = Partial<Pick<User, 'name' | 'digest'>>;

const DIGESTED_KINDS = ['sharing', 'homeZone', 'glucoseOrigin', 'sensorDay', 'typedReading'] as const;

async function readDigest(tx: Db, userId: string, nowMs: number): Promise<string | null> {
  const today = utcDay(nowMs);
  // A member's day can be a day either side of UTC's.
  const range = { from: shiftDay(today, -CONCERN_DAYS - 2), to: shiftDay(today, 1) };
  const logbook = logbookOf(await readDays(tx, userId, DIGESTED_KINDS, range));
  if (!sharesLogs(logbook)) return null;
  return JSON.stringify(digestOf(logbook, await lastDayOf(tx, userId, LOGGED_KINDS, range.to), nowMs));
}

/** What the inbox shows of a member, after `written`. It costs a member who does not share no query. */
export async function summaryAfter(
  tx: Db,
  user: User,
  written: SyncRecord[],
  nowMs: number,
): Promise<Summary> {
  const wrote = (...kinds: string[]): boolean => written.some(({ kind }) => kinds.includes(kind));
  const summary: Summary = {};
  const profiles = written.filter(({ kind, id }) => kind === 'profile' && id === ONLY_ID);
  if (profiles.length > 0) summary.name = logbookOf(profiles).get('profile', ONLY_ID)?.name ?? null;
  if (wrote('sharing') || (user.digest !== null && wrote(...DIGESTED_KINDS, ...LOGGED_KINDS))) {
    summary.digest = await readDigest(tx, user.id, nowMs);
  }
  if (wrote('sharing')) await announce(tx, { type: 'memberChanged', memberId: user.id });
  return summary;
}
