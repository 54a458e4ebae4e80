import { shiftDay, type Day } from '../time/day';
import { instantOf, instantOn } from '../time/moment';
import type { Zone } from '../time/zone';
import { EVERY_WEEKDAY } from './plans';
import {
  doseSeries,
  dosesAtOldTimes,
  habitSeries,
  type ReminderBook,
  type ReminderTopic,
  type Series,
} from './series';
import { nextDayOf, nextFiringMs, type Trigger } from './trigger';

/** iOS holds 64 pending notifications. The rest are left for reminders to check glucose. */
export const MAX_REMINDERS = 58;

/** For how many weeks one-off reminders stand in for a repeating one: the least for all first, then more. */
const COVER_WEEKS = [1, 5];

export interface PlannedReminder {
  id: string;
  topic: ReminderTopic;
  trigger: Trigger;
}

export interface ReminderPlan {
  reminders: PlannedReminder[];
  /** How many did not fit. They get a place as sooner ones pass. */
  leftOut: number;
}

function repeating({ key, time, topic, weekdays = EVERY_WEEKDAY }: Series): PlannedReminder[] {
  if (weekdays.length === 7) return [{ id: key, topic, trigger: { time } }];
  return weekdays.map((weekday) => ({ id: `${key}/${weekday}`, topic, trigger: { time, weekday } }));
}

/**
 * A repeating trigger cannot miss a turn. So where the next turn is already done, the series becomes weekly
 * triggers for its other weekdays, and one-off triggers for this one. Undefined if nothing is done ahead.
 */
function skippingDone(
  series: Series,
  weeks: number,
  nowMs: number,
  zone: Zone,
): PlannedReminder[] | undefined {
  const { key, time, topic, weekdays = EVERY_WEEKDAY } = series;
  const turns = weekdays.map((weekday) => {
    const day = nextDayOf({ time, weekday }, nowMs, zone);
    return { weekday, day, left: series.leftOn(day) };
  });
  if (turns.every(({ left }) => left === topic)) return undefined;

  const once = (day: Day, about: ReminderTopic): PlannedReminder => ({
    id: `${key}/${day}`,
    topic: about,
    trigger: { atMs: instantOn(day, time, zone) },
  });
  return turns.flatMap(({ weekday, day, left }) => {
    if (left === topic) return repeating({ ...series, weekdays: [weekday] });
    const later = Array.from({ length: weeks }, (_, week) => once(shiftDay(day, 7 * (week + 1)), topic));
    return left ? [once(day, left), ...later] : later;
  });
}

/** The best form of each series that `room` allows. If even the plain forms are too many, the soonest are kept. */
function fit(series: Series[], room: number, nowMs: number, zone: Zone): ReminderPlan {
  const forms = new Map(series.map((each) => [each, repeating(each)]));
  const all = (): PlannedReminder[] => [...forms.values()].flat();
  for (const weeks of COVER_WEEKS) {
    for (const [each, form] of forms) {
      const better = skippingDone(each, weeks, nowMs, zone);
      if (better && all().length - form.length + better.length <= room) forms.set(each, better);
    }
  }
  const firesAt = ({ trigger }: PlannedReminder): number => nextFiringMs(trigger, nowMs, zone) ?? Infinity;
  const wanted = all().sort((first, second) => firesAt(first) - firesAt(second));
  return { reminders: wanted.slice(0, room), leftOut: Math.max(0, wanted.length - room) };
}

/** Every reminder that should be pending at `nowMs`, from the records alone. Doses get their places first. */
export function planReminders(logbook: ReminderBook, nowMs: number, zone: Zone): ReminderPlan {
  const lastAtOldTimes = dosesAtOldTimes(logbook, nowMs, zone)
    .slice(0, MAX_REMINDERS)
    .map((dose): PlannedReminder => ({
      id: `dose/${dose.time}/${dose.medicationId}`,
      topic: { kind: 'medication', time: dose.time, doses: [dose] },
      trigger: { atMs: instantOf(dose.scheduledAt) },
    }));
  const room = MAX_REMINDERS - lastAtOldTimes.length;
  const doses = fit(doseSeries(logbook, nowMs, zone), room, nowMs, zone);
  const habits = fit(habitSeries(logbook), room - doses.reminders.length, nowMs, zone);
  return {
    reminders: [...lastAtOldTimes, ...doses.reminders, ...habits.reminders],
    leftOut: doses.leftOut + habits.leftOut,
  };
}
