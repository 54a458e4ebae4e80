import type { BodyOf, Entry } from '../sync/kinds';
import type { Logbook } from '../sync/logbook';
import { singleDay, weekdayOf, type Day } from '../time/day';
import type { ClockTime } from '../time/moment';

export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

/** `refId` is a medication's or a plan's id. */
export const isReminderOn = (logbook: Logbook<'reminder'>, refId: string): boolean =>
  logbook.get('reminder', refId)?.enabled ?? true;

/** Undefined while the reminder is off. */
export function sleepReminderTime(logbook: Logbook<'reminder'>): ClockTime | undefined {
  const reminder = logbook.get('reminder', 'sleep');
  return reminder?.kind === 'sleep' && reminder.enabled ? reminder.time : undefined;
}

/** A sleep reminder in the evening or at night says to wind down; one by day asks how the night was. */
export const isBedtime = (time: ClockTime): boolean => time >= '18:00' || time < '04:00';

export const exerciseWeekdays = ({ repeat, weekdays }: BodyOf<'exercisePlan'>): number[] =>
  repeat === 'daily' ? EVERY_WEEKDAY : weekdays;

/** The sessions planned for a day that have not been logged. */
export function openExercisePlansOn(
  logbook: Logbook<'exercisePlan' | 'exercise'>,
  day: Day,
): Entry<'exercisePlan'>[] {
  const logged = logbook.list('exercise', singleDay(day)).map(({ planId }) => planId);
  return logbook
    .list('exercisePlan')
    .filter((plan) => exerciseWeekdays(plan).includes(weekdayOf(day)) && !logged.includes(plan.id));
}
