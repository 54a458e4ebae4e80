import type { Appointment, SlotTime } from '../schemas/coaching';
import type { Day } from '../time/day';
import { HOUR_MS, MINUTE_MS } from '../time/duration';
import { dayAt, instantOf } from '../time/moment';
import type { Zone } from '../time/zone';

export const CANCEL_NOTICE_HOURS = 2;
export const MAX_DAYS_AHEAD = 365;

export const endOf = ({ startAt, minutes }: SlotTime): number => instantOf(startAt) + minutes * MINUTE_MS;

export const memberMayCancel = ({ startAt }: SlotTime, nowMs: number): boolean =>
  instantOf(startAt) - nowMs >= CANCEL_NOTICE_HOURS * HOUR_MS;

type Progress = SlotTime & Pick<Appointment, 'status'>;

/** Time finishes an appointment: a confirmed one is then done, and one that was never confirmed is off. */
export function statusAt(appointment: Progress, nowMs: number): Appointment['status'] {
  if (nowMs < endOf(appointment)) return appointment.status;
  return appointment.status === 'confirmed' || appointment.status === 'done' ? 'done' : 'cancelled';
}

export const isStanding = (appointment: Progress, nowMs: number): boolean =>
  ['requested', 'confirmed'].includes(statusAt(appointment, nowMs));

/** In the order given, under the day on which each starts in `zone`. */
export function byStartDay<Timed extends SlotTime>(list: Timed[], zone: Zone): Map<Day, Timed[]> {
  const days = new Map<Day, Timed[]>();
  for (const each of list) {
    const day = dayAt(instantOf(each.startAt), zone);
    if (!days.get(day)?.push(each)) days.set(day, [each]);
  }
  return days;
}
