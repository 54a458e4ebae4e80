// Whatever changes an appointment first locks its slot, so such changes take turns across instances.
import { CANCEL_NOTICE_HOURS, isStanding, memberMayCancel, statusAt } from '@metabolic/core/coaching/booking';
import type { Appointment } from '@metabolic/core/schemas/coaching';
import { DAY_MS } from '@metabolic/core/time/duration';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { appointments, slots, users } from '../db/schema';
import { announce } from './announcements';
import type { Backend } from './backend';
import { lockUser } from './members';
import { Refusal } from './refusal';
import type { Caller } from './sessions';
import { hasCoach, isOffered, NOT_CANCELLED, overlapping, timeOf, withdrawSlots } from './slots';

const COACH_PAST_DAYS = 30;

const belongsTo = ({ userId, role }: Caller): SQL =>
  eq(role === 'coach' ? slots.coachId : appointments.memberId, userId);

async function readAppointments(
  backend: Backend,
  db: Db,
  ...conditions: (SQL | undefined)[]
): Promise<Appointment[]> {
  const rows = await db
    .select({ row: appointments, slot: slots, memberName: users.name, isStaffed: hasCoach(backend) })
    .from(appointments)
    .innerJoin(slots, eq(slots.id, appointments.slotId))
    .innerJoin(users, eq(users.id, appointments.memberId))
    .where(and(...conditions))
    .orderBy(slots.startAt, appointments.createdAt);
  return rows.map(({ row, slot, memberName, isStaffed }) => {
    const stored = { ...row, ...timeOf(slot), memberName, createdAt: row.createdAt.toISOString() };
    if (!isStaffed && isStanding(stored, backend.now()))
      return { ...stored, status: 'cancelled', cancelledBy: 'coach' };
    return { ...stored, status: statusAt(stored, backend.now()) };
  });
}

/** In order of their start. A member gets every one, since their export is made from this. */
export const listAppointments = (backend: Backend, caller: Caller): Promise<Appointment[]> =>
  readAppointments(
    backend,
    backend.db,
    belongsTo(caller),
    caller.role === 'coach'
      ? gt(slots.startAt, new Date(backend.now() - COACH_PAST_DAYS * DAY_MS))
      : undefined,
  );

/** Booking one's own slot again gives the same appointment, so a lost answer is safe to retry. */
export function bookSlot(backend: Backend, member: Caller, slotId: string): Promise<Appointment> {
  const nowMs = backend.now();
  return backend.db.transaction(async (tx) => {
    const { name: memberName } = await lockUser(tx, member.userId);
    const [slot] = await tx
      .select()
      .from(slots)
      .where(and(eq(slots.id, slotId), isOffered(backend)))
      .for('no key update');
    if (!slot) throw new Refusal('not_found', 'This slot is not on offer.');

    const [holder] = await readAppointments(backend, tx, eq(slots.id, slotId), NOT_CANCELLED);
    if (holder?.memberId === member.userId) return holder;
    if (holder) throw new Refusal('slot_taken', 'Slot just taken');
    if (slot.startAt.getTime() <= nowMs) throw new Refusal('too_late', 'This slot has already started.');
    const clashes = await readAppointments(
      backend,
      tx,
      belongsTo(member),
      NOT_CANCELLED,
      hasCoach(backend),
      overlapping(timeOf(slot)),
    );
    if (clashes.length > 0) throw new Refusal('overlap', 'You have another appointment at that time.');

    const createdAt = new Date(nowMs);
    const row = {
      id: crypto.randomUUID(),
      slotId,
      memberId: member.userId,
      status: 'requested' as const,
      cancelledBy: null,
    };
    await tx.insert(appointments).values({ ...row, createdAt });
    await announce(tx, { type: 'appointment', memberId: member.userId });
    return { ...row, ...timeOf(slot), memberName, createdAt: createdAt.toISOString() };
  });
}

/** Runs `change` on one of the caller's standing appointments, unless it has `status` already. */
function moveTo(
  status: Appointment['status'],
  backend: Backend,
  caller: Caller,
  id: string,
  change: (tx: Db, appointment: Appointment) => Promise<unknown>,
): Promise<Appointment> {
  return backend.db.transaction(async (tx) => {
    const read = async (): Promise<Appointment> => {
      const [found] = await readAppointments(backend, tx, eq(appointments.id, id), belongsTo(caller));
      if (!found) throw new Refusal('not_found', 'You have no such appointment.');
      return found;
    };
    await tx
      .select()
      .from(slots)
      .where(eq(slots.id, (await read()).slotId))
      .for('no key update');
    const appointment = await read();
    if (appointment.status === status) return appointment;
    if (!isStanding(appointment, backend.now()))
      throw new Refusal('too_late', `This appointment is ${appointment.status}.`);
    await change(tx, appointment);
    await announce(tx, { type: 'appointment', memberId: appointment.memberId });
    return read();
  });
}

export const confirmAppointment = (backend: Backend, coach: Caller, id: string): Promise<Appointment> =>
  moveTo('confirmed', backend, coach, id, (tx) =>
    tx.update(appointments).set({ status: 'confirmed' }).where(eq(appointments.id, id)),
  );

/** A member's cancellation reopens the slot. A coach's withdraws it, since the coach cannot make that time. */
export const cancelAppointment = (backend: Backend, caller: Caller, id: string): Promise<Appointment> =>
  moveTo('cancelled', backend, caller, id, (tx, appointment) => {
    if (caller.role === 'coach') return withdrawSlots(tx, eq(slots.id, appointment.slotId));
    if (!memberMayCancel(appointment, backend.now())) {
      throw new Refusal(
        'too_late',
        `An appointment can be cancelled up to ${CANCEL_NOTICE_HOURS} hours before it starts.`,
      );
    }
    return tx
      .update(appointments)
      .set({ status: 'cancelled', cancelledBy: 'member' })
      .where(eq(appointments.id, id));
  });
