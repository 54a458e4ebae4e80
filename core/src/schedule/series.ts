import { openPlansOn } from '../meals/plans';
import { dosesOn, type ScheduledDose } from '../medications/doses';
import type { Entry } from '../sync/kinds';
import type { Logbook } from '../sync/logbook';
import type { Day } from '../time/day';
import { dayAt, instantOf, type ClockTime } from '../time/moment';
import type { Zone } from '../time/zone';
import { exerciseWeekdays, isBedtime, isReminderOn, openExercisePlansOn, sleepReminderTime } from './plans';

export const REMINDER_KINDS = [
  'medication',
  'dose',
  'mealPlan',
  'meal',
  'customFood',
  'exercisePlan',
  'exercise',
  'sleep',
  'reminder',
] as const;
export type ReminderBook = Logbook<(typeof REMINDER_KINDS)[number]>;

export type AskedDose = Pick<ScheduledDose, 'medicationId' | 'name' | 'dose' | 'unit'>;

export type ReminderTopic =
  | { kind: 'medication'; time: ClockTime; doses: AskedDose[] }
  | { kind: 'meal'; plan: Entry<'mealPlan'> }
  | { kind: 'exercise'; plan: Entry<'exercisePlan'> }
  | { kind: 'sleep'; time: ClockTime };

/** Something to be reminded of again and again. */
export interface Series {
  key: string;
  time: ClockTime;
  /** Every day, if left out. */
  weekdays?: readonly number[];
  topic: ReminderTopic;
  /** What is left to ask for on a day: `topic` itself if all of it, and undefined if nothing. */
  leftOn: (day: Day) => ReminderTopic | undefined;
}

function oncePerDay<Value>(read: (day: Day) => Value): (day: Day) => Value {
  const known = new Map<Day, Value>();
  return (day) => {
    const value = known.get(day) ?? read(day);
    known.set(day, value);
    return value;
  };
}

/** Medications with the same time and days share one reminder. */
export function doseSeries(logbook: ReminderBook, nowMs: number, zone: Zone): Series[] {
  const groups = new Map<string, Pick<Series, 'time' | 'weekdays'> & { doses: AskedDose[] }>();
  for (const { id, name, dose, unit, times, weekdays, active } of logbook.list('medication')) {
    if (!active || !isReminderOn(logbook, id)) continue;
    for (const time of times) {
      const key = `dose/${time}/${weekdays?.join('') ?? 'daily'}`;
      const group = groups.get(key) ?? { time, weekdays, doses: [] };
      group.doses.push({ medicationId: id, name, dose, unit });
      groups.set(key, group);
    }
  }

  const pendingOn = oncePerDay((day) => dosesOn(logbook, day, nowMs, zone).filter(({ marking }) => !marking));
  return [...groups].map(([key, { time, weekdays, doses }]) => {
    const topic = { kind: 'medication', time, doses } as const;
    function leftOn(day: Day): ReminderTopic | undefined {
      const left = doses.filter(({ medicationId }) =>
        pendingOn(day).some((pending) => pending.medicationId === medicationId && pending.time === time),
      );
      if (left.length === doses.length) return topic;
      return left.length > 0 ? { ...topic, doses: left } : undefined;
    }
    return { key, time, weekdays, topic, leftOn };
  });
}

/** Today's doses that keep their old time, because the new one had passed when it was set. */
export const dosesAtOldTimes = (logbook: ReminderBook, nowMs: number, zone: Zone): ScheduledDose[] =>
  dosesOn(logbook, dayAt(nowMs, zone), nowMs, zone).filter(
    ({ medicationId, time, scheduledAt, marking }) =>
      !marking &&
      instantOf(scheduledAt) > nowMs &&
      isReminderOn(logbook, medicationId) &&
      !logbook.get('medication', medicationId)?.times.includes(time),
  );

export function habitSeries(logbook: ReminderBook): Series[] {
  const unless = (topic: ReminderTopic, isDone: (day: Day) => boolean): Pick<Series, 'topic' | 'leftOn'> => ({
    topic,
    leftOn: (day) => (isDone(day) ? undefined : topic),
  });
  const openOn = oncePerDay((day) =>
    [...openPlansOn(logbook, day), ...openExercisePlansOn(logbook, day)].map(({ id }) => id),
  );
  const isLogged = (planId: string) => (day: Day) => !openOn(day).includes(planId);

  const meals = logbook.list('mealPlan').map((plan) => ({
    key: plan.id,
    time: plan.time,
    weekdays: plan.weekdays,
    ...unless({ kind: 'meal', plan }, isLogged(plan.id)),
  }));
  const sessions = logbook.list('exercisePlan').map((plan) => ({
    key: plan.id,
    time: plan.time,
    weekdays: exerciseWeekdays(plan),
    ...unless({ kind: 'exercise', plan }, isLogged(plan.id)),
  }));
  const plans = [...meals, ...sessions].filter(({ key }) => isReminderOn(logbook, key));

  const time = sleepReminderTime(logbook);
  if (time === undefined) return plans;
  const isRated = (day: Day): boolean => !isBedtime(time) && logbook.get('sleep', day) !== undefined;
  return [...plans, { key: 'sleep', time, ...unless({ kind: 'sleep', time }, isRated) }];
}
