import {
  homeZoneOrUtc,
  SHARED_DAYS,
  SHARED_KINDS,
  SHARED_WEIGHT_DAYS,
  sharedPartOf,
  sharesLogs,
} from '@metabolic/core/coaching/sharing';
import type { SharedLogs } from '@metabolic/core/schemas/coaching';
import { ONLY_ID } from '@metabolic/core/sync/kinds';
import { logbookOf } from '@metabolic/core/sync/shelves';
import { daysEnding, shiftDay, utcDay } from '@metabolic/core/time/day';
import { dayAt, dayBounds } from '@metabolic/core/time/moment';
import type { Backend } from './backend';
import { findMember } from './members';
import { readDays, readRecords } from './recordRows';
import { Refusal } from './refusal';

const SETTINGS = ['sharing', 'homeZone'].map((kind) => ({ kind, id: ONLY_ID }));
const BY_LOCAL_DAY = SHARED_KINDS.filter((kind) => kind !== 'weight' && kind !== 'sensorDay');

export async function readSharedLogs(backend: Backend, memberId: string): Promise<SharedLogs> {
  const { db, now } = backend;
  await findMember(backend, memberId);
  const settings = logbookOf((await readRecords(db, memberId, SETTINGS)).map(({ record }) => record));
  if (!sharesLogs(settings)) throw new Refusal('not_shared', 'This member does not share their logs.');

  const zoneName = settings.get('homeZone', ONLY_ID)?.name ?? null;
  const zone = homeZoneOrUtc(zoneName);
  const today = dayAt(now(), zone);
  const { from } = daysEnding(today, SHARED_DAYS);
  const to = shiftDay(today, 1);
  const records = await Promise.all([
    readDays(db, memberId, BY_LOCAL_DAY, { from, to }),
    readDays(db, memberId, ['sensorDay'], { from: utcDay(dayBounds(from, zone).startMs), to }),
    readDays(db, memberId, ['weight'], { from: daysEnding(today, SHARED_WEIGHT_DAYS).from, to }),
  ]);
  return { zoneName, from, records: sharedPartOf(records.flat()) };
}
