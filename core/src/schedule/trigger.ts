import { shiftDay, weekdayOf, type Day } from '../time/day';
import { dayAt, instantOn, type ClockTime } from '../time/moment';
import type { Zone } from '../time/zone';

/** Fires at a wall time, so it follows clock changes: daily, or with a weekday (0 is Sunday) weekly. */
export interface RepeatingTrigger {
  time: ClockTime;
  weekday?: number;
}

export type Trigger = RepeatingTrigger | { atMs: number };

/** The day on which a repeating trigger next fires, after `nowMs`. */
export function nextDayOf({ time, weekday }: RepeatingTrigger, nowMs: number, zone: Zone): Day {
  const today = dayAt(nowMs, zone);
  const first = instantOn(today, time, zone) > nowMs ? today : shiftDay(today, 1);
  return weekday === undefined ? first : shiftDay(first, (weekday - weekdayOf(first) + 7) % 7);
}

/** Undefined once a one-off trigger's time has passed. */
export function nextFiringMs(trigger: Trigger, nowMs: number, zone: Zone): number | undefined {
  if ('atMs' in trigger) return trigger.atMs > nowMs ? trigger.atMs : undefined;
  return instantOn(nextDayOf(trigger, nowMs, zone), trigger.time, zone);
}
