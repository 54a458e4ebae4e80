import { shiftDay, utcDay, type Day } from './day';
import { MINUTE_MS } from './duration';
import { fixedZone, instantsAtWallTime, type Zone } from './zone';

/** An instant with the UTC offset that it was lived in, `2027-01-06T00:30:00+01:00`: it keeps its day after travel. */
export type Moment = string;

/** Wall time, `07:30`. */
export type ClockTime = string;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

export const clockTime = (minuteOfDay: number): ClockTime =>
  `${twoDigits(Math.floor(minuteOfDay / 60))}:${twoDigits(minuteOfDay % 60)}`;

export const minuteOfDay = (time: ClockTime): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

export function momentAt(ms: number, zone: Zone): Moment {
  const offset = zone(ms);
  const wall = new Date(ms + offset * MINUTE_MS).toISOString().slice(0, 19);
  return `${wall}${offset < 0 ? '-' : '+'}${clockTime(Math.abs(offset))}`;
}

export const instantOf = (moment: Moment): number => Date.parse(moment);

export const dayOf = (moment: Moment): Day => moment.slice(0, 10);

export const clockOf = (moment: Moment): ClockTime => moment.slice(11, 16);

/** Its wall time read as UTC, which keeps it on its own day along a chart's axis. */
export const wallInstantOf = (moment: Moment): number => Date.parse(`${moment.slice(0, 19)}Z`);

/** The offset that a moment was recorded in, as a zone. */
export const zoneOf = (moment: Moment): Zone =>
  fixedZone((wallInstantOf(moment) - Date.parse(moment.replace(/\.\d+/, ''))) / MINUTE_MS);

export const dayAt = (ms: number, zone: Zone): Day => utcDay(ms + zone(ms) * MINUTE_MS);

export const instantOn = (day: Day, time: ClockTime, zone: Zone): number =>
  instantsAtWallTime(Date.parse(`${day}T${time}:00Z`), zone)[0];

export const momentOn = (day: Day, time: ClockTime, zone: Zone): Moment =>
  momentAt(instantOn(day, time, zone), zone);

/** A local day is 23 or 25 hours long when clocks change. `endMs` belongs to the next day. */
export const dayBounds = (day: Day, zone: Zone): { startMs: number; endMs: number } => ({
  startMs: instantOn(day, '00:00', zone),
  endMs: instantOn(shiftDay(day, 1), '00:00', zone),
});
