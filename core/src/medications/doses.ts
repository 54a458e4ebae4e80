import { compareNames, compareTimes } from '../lookup/order';
import type { DoseCall } from '../schemas/reminder';
import type { Change, Logbook } from '../sync/logbook';
import { shiftDay, singleDay, type Day } from '../time/day';
import { DAY_MS } from '../time/duration';
import { dayAt, instantOf, instantOn, momentOn, type ClockTime, type Moment } from '../time/moment';
import type { Zone } from '../time/zone';
import { doseTimesOn, firstDayOf, MISSED_AFTER_MS } from './regimen';

const EDITABLE_FOR_MS = DAY_MS;

export type DoseBook = Logbook<'medication' | 'dose'>;
export type DoseMark = 'taken' | 'skipped';

export interface ScheduledDose {
  medicationId: string;
  name: string;
  dose: number;
  unit: string;
  day: Day;
  time: ClockTime;
  scheduledAt: Moment;
  status: DoseMark | 'pending' | 'missed';
  /** For 24 hours from its time, and for 24 hours from its first marking. */
  isEditable: boolean;
  marking?: { id: string; actedAt: Moment; markedAt: Moment };
}

/** Every dose of a day, in time order. A marked one keeps its own name and amount, and outlives its medication. */
export function dosesOn(logbook: DoseBook, day: Day, nowMs: number, zone: Zone): ScheduledDose[] {
  const isRecent = (moment: Moment): boolean => nowMs - instantOf(moment) <= EDITABLE_FOR_MS;
  const marked = logbook
    .list('dose', singleDay(day))
    .map(({ id, actedAt, markedAt, ...dose }): ScheduledDose => ({
      ...dose,
      day,
      isEditable: isRecent(markedAt) || isRecent(dose.scheduledAt),
      marking: { id, actedAt, markedAt },
    }));

  const unmarked = logbook.list('medication').flatMap((medication) => {
    const { id: medicationId, name } = medication;
    const markedTimes = marked.filter((dose) => dose.medicationId === medicationId).map(({ time }) => time);
    return doseTimesOn(medication, day, markedTimes)
      .filter(({ time }) => !markedTimes.includes(time))
      .map(({ time, regimen: { dose, unit } }): ScheduledDose => {
        const scheduledAt = momentOn(day, time, zone);
        const status = nowMs - instantOf(scheduledAt) >= MISSED_AFTER_MS ? 'missed' : 'pending';
        return {
          medicationId,
          name,
          dose,
          unit,
          day,
          time,
          scheduledAt,
          status,
          isEditable: isRecent(scheduledAt),
        };
      });
  });
  return [...marked, ...unmarked].sort(
    (first, second) => compareTimes(first.time, second.time) || compareNames(first.name, second.name),
  );
}

/** Today's doses, after those of last night whose two hours run past midnight. */
export function currentDoses(logbook: DoseBook, nowMs: number, zone: Zone): ScheduledDose[] {
  const today = dayAt(nowMs, zone);
  const lastNights = dosesOn(logbook, shiftDay(today, -1), nowMs, zone).filter(
    ({ scheduledAt }) => nowMs - instantOf(scheduledAt) < MISSED_AFTER_MS,
  );
  return [...lastNights, ...dosesOn(logbook, today, nowMs, zone)];
}

/** The days that have doses, from today back. Each is worked out only when the loop reaches it. */
export function* doseHistory(
  logbook: DoseBook,
  nowMs: number,
  zone: Zone,
): Generator<{ day: Day; doses: ScheduledDose[] }> {
  const [firstDay] = [
    ...logbook.list('medication').map(firstDayOf),
    ...logbook.days('dose').slice(0, 1),
  ].sort();
  for (let day = dayAt(nowMs, zone); firstDay !== undefined && day >= firstDay; day = shiftDay(day, -1)) {
    const doses = dosesOn(logbook, day, nowMs, zone);
    if (doses.length > 0) yield { day, doses };
  }
}

/** No change once the dose can no longer be edited. */
export function markDose(scheduled: ScheduledDose, status: DoseMark, now: Moment, actedAt = now): Change[] {
  const { medicationId, name, dose, unit, time, scheduledAt, isEditable, marking } = scheduled;
  const markedAt = marking?.markedAt ?? now;
  const body = { medicationId, name, dose, unit, time, scheduledAt, status, actedAt, markedAt };
  return isEditable ? [{ kind: 'dose', body }] : [];
}

/** The doses that a reminder shown at `shownAtMs` asked for, and that are still unmarked. */
export function dosesCalledFor(
  logbook: DoseBook,
  { time, medicationIds }: DoseCall,
  { shownAtMs, nowMs, zone }: { shownAtMs: number; nowMs: number; zone: Zone },
): ScheduledDose[] {
  // The nearest day, since a reminder can show late, or be answered in another time zone.
  const shownOn = dayAt(shownAtMs, zone);
  const day = shiftDay(shownOn, Math.round((shownAtMs - instantOn(shownOn, time, zone)) / DAY_MS));
  return dosesOn(logbook, day, nowMs, zone).filter(
    (dose) => dose.time === time && medicationIds.includes(dose.medicationId) && !dose.marking,
  );
}
