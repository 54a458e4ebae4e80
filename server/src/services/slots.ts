import { endOf, MAX_DAYS_AHEAD } from '@metabolic/core/coaching/booking';
import type { NewSlot, Slot, SlotTime } from '@metabolic/core/schemas/coaching';
import { DAY_MS } from '@metabolic/core/time/duration';
import { instantOf } from '@metabolic/core/time/moment';
import { and, eq, gt, inArray, isNull, lt, not, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { appointments, slots, users } from '../db/schema';
import { announce } from './announcements';
import type { Backend } from './backend';
import { lockUser } from './members';
import { Refusal } from './refusal';
import type { Caller } from './sessions';

const MAX_LISTED = 2000;

export const NOT_CANCELLED = sql`${appointments.status} <> 'cancelled'`;

export const timeOf = ({ startAt, minutes }: typeof slots.$inferSelect): SlotTime => ({
  startAt: startAt.toISOString(),
  minutes,
});

const endsAfter = (ms: number): SQL =>
  sql`${slots.startAt} + ${slots.minutes} * interval '1 minute' > ${new Date(ms).toISOString()}`;

/** One may start as another ends. */
export const overlapping = (time: SlotTime): SQL | undefined =>
  and(lt(slots.startAt, new Date(endOf(time))), endsAfter(instantOf(time.startAt)));

/** Whether a slot's coach still is one. */
export const hasCoach = ({ db, settings }: Backend): SQL =>
  inArray(
    slots.coachId,
    db.select({ id: users.id }).from(users).where(inArray(users.phone, settings.COACH_PHONES)),
  );

export const isOffered = (backend: Backend): SQL | undefined =>
  and(eq(slots.cancelled, false), hasCoach(backend));

/** Soonest first: the whole team's for a member, and their own for a coach. */
export async function listOpenSlots(backend: Backend, { userId, role }: Caller): Promise<Slot[]> {
  const rows = await backend.db
    .select({ slot: slots })
    .from(slots)
    .leftJoin(appointments, and(eq(appointments.slotId, slots.id), NOT_CANCELLED))
    .where(
      and(
        isOffered(backend),
        isNull(appointments.id),
        gt(slots.startAt, new Date(backend.now())),
        role === 'coach' ? eq(slots.coachId, userId) : undefined,
      ),
    )
    .orderBy(slots.startAt, slots.id)
    .limit(MAX_LISTED);
  return rows.map(({ slot }) => ({ id: slot.id, ...timeOf(slot), status: 'open' }));
}

export async function createSlot({ db, now }: Backend, coachId: string, time: NewSlot): Promise<Slot> {
  const startAt = new Date(time.startAt);
  if (startAt.getTime() <= now()) throw new Refusal('too_late', 'A slot cannot start in the past.');
  if (startAt.getTime() > now() + MAX_DAYS_AHEAD * DAY_MS) {
    throw new Refusal('invalid_request', `startAt: At most ${MAX_DAYS_AHEAD} days ahead.`);
  }
  return db.transaction(async (tx) => {
    await lockUser(tx, coachId);
    if (
      await tx.$count(slots, and(eq(slots.coachId, coachId), eq(slots.cancelled, false), overlapping(time)))
    ) {
      throw new Refusal('overlap', 'This overlaps another of your slots.');
    }
    const slot = { id: crypto.randomUUID(), coachId, startAt, minutes: time.minutes, cancelled: false };
    await tx.insert(slots).values(slot);
    return { id: slot.id, ...timeOf(slot), status: 'open' };
  });
}

/** Takes slots off offer, and cancels their bookings. */
export async function withdrawSlots(tx: Db, which: SQL | undefined): Promise<void> {
  const withdrawn = await tx.update(slots).set({ cancelled: true }).where(which).returning({ id: slots.id });
  if (withdrawn.length === 0) return;
  const slotIds = withdrawn.map(({ id }) => id);
  const cancelled = await tx
    .update(appointments)
    .set({ status: 'cancelled', cancelledBy: 'coach' })
    .where(and(inArray(appointments.slotId, slotIds), NOT_CANCELLED))
    .returning({ memberId: appointments.memberId });
  await announce(tx, ...cancelled.map(({ memberId }) => ({ type: 'appointment' as const, memberId })));
}

export const withdrawSlotsOf = (tx: Db, coachId: string, nowMs: number): Promise<void> =>
  withdrawSlots(tx, and(eq(slots.coachId, coachId), endsAfter(nowMs)));

/**
 * Until its time comes, a removed coach's booking only reads as cancelled, so that one start with a wrong
 * COACH_PHONES ends none for good. Call more often than the shortest slot lasts.
 */
export const withdrawUnattendedSlots = (backend: Backend): Promise<void> =>
  backend.db.transaction((tx) =>
    withdrawSlots(
      tx,
      and(not(hasCoach(backend)), lt(slots.startAt, new Date(backend.now())), endsAfter(backend.now())),
    ),
  );

/** Refuses a slot that was booked meanwhile, so that no booking is cancelled unseen. */
export function removeOpenSlot({ db }: Backend, coachId: string, slotId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const own = and(eq(slots.id, slotId), eq(slots.coachId, coachId));
    const [slot] = await tx.select().from(slots).where(own).for('no key update');
    if (!slot) throw new Refusal('not_found', 'You have no such slot.');
    if (await tx.$count(appointments, and(eq(appointments.slotId, slotId), NOT_CANCELLED))) {
      throw new Refusal('slot_taken', 'This slot is booked. Cancel the booking instead.');
    }
    await withdrawSlots(tx, own);
  });
}
