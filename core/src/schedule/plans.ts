import { countedExercise } from '../exercise/burned';
import type { BodyOf, Entry } from '../sync/kinds';
import type { Logbook } from '../sync/logbook';
import { singleDay, weekdayOf, type Day } from '../time/day';
import { clockOf, minuteOfDay, type ClockTime } from '../time/moment';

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

/**
 * The id under which a plan is ticked off, so that two devices make one record. Undefined where the record with that
 * id has since been moved away from the plan, and so must not be overwritten.
 */
export function idOfPlanDone<K extends 'meal' | 'exercise'>(
  logbook: Logbook<K>,
  kind: K,
  planId: string,
  day: Day,
): string | undefined {
  const id = `${planId}/${day}`;
  const isStillThePlans = logbook
    .list(kind, singleDay(day))
    .some((done) => done.id === id && done.planId === planId);
  return isStillThePlans || !logbook.get(kind, id) ? id : undefined;
}

/** The health store has its own names for activities, so an import is also matched by its time. */
function isSessionOf(plan: BodyOf<'exercisePlan'>, entry: BodyOf<'exercise'>): boolean {
  const lateBy = minuteOfDay(clockOf(entry.startedAt)) - minuteOfDay(plan.time);
  const overlaps = lateBy < plan.minutes && -lateBy < entry.minutes;
  return entry.activity === plan.activity || (entry.source === 'health' && overlaps);
}

/** The sessions planned for a day that have not been logged: from the plan, by hand or by a watch. */
export function openExercisePlansOn(
  logbook: Logbook<'exercisePlan' | 'exercise'>,
  day: Day,
): Entry<'exercisePlan'>[] {
  const entries = countedExercise(logbook, singleDay(day));
  const open = logbook
    .list('exercisePlan')
    .filter((plan) => exerciseWeekdays(plan).includes(weekdayOf(day)))
    .filter(({ id }) => !entries.some(({ planId }) => planId === id));
  for (const entry of entries) {
    // One workout settles one session, also when it is on record twice.
    const isSpokenFor =
      entry.planId !== undefined ||
      entries.some(({ planId, overlaps }) => planId && overlaps?.id === entry.id);
    if (isSpokenFor || entry.countedKcal === 0) continue;
    const apart = ({ time }: BodyOf<'exercisePlan'>): number =>
      Math.abs(minuteOfDay(time) - minuteOfDay(clockOf(entry.startedAt)));
    const [settled] = open
      .filter((plan) => isSessionOf(plan, entry))
      .sort((first, second) => apart(first) - apart(second));
    if (settled) open.splice(open.indexOf(settled), 1);
  }
  return open;
}
