import { DAY_MS } from './duration';

/** A calendar date, `2027-01-06`. Days sort as text. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

// Calendar arithmetic runs in UTC, where every day has 24 hours whatever the device's zone does.
export const utcDay = (ms: number): Day => new Date(ms).toISOString().slice(0, 10);

export const shiftDay = (day: Day, days: number): Day => utcDay(Date.parse(day) + days * DAY_MS);

export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay();

export const singleDay = (day: Day): DayRange => ({ from: day, to: day });

export const daysEnding = (day: Day, count: number): DayRange => ({
  from: shiftDay(day, 1 - count),
  to: day,
});

export const daysIn = ({ from, to }: DayRange): Day[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => shiftDay(from, index));
