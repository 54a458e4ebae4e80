import { DAY_MS, MINUTE_MS } from './duration';

/** A time zone: its minutes east of UTC at an instant. */
export type Zone = (ms: number) => number;

export const fixedZone =
  (offsetMinutes: number): Zone =>
  () =>
    offsetMinutes;

/** An IANA zone such as `Europe/Berlin`. Throws a RangeError for an unknown name. */
export function namedZone(timeZone: string): Zone {
  // Hermes has numeric parts, but not the `longOffset` zone name that time zone libraries read.
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const lookUp: Zone = (ms) => {
    const parts = format.formatToParts(ms);
    const part = (type: string): number => Number(parts.find((each) => each.type === type)?.value);
    const wallMs = Date.UTC(part('year'), part('month') - 1, part('day'), part('hour') % 24, part('minute'));
    return wallMs / MINUTE_MS - Math.floor(ms / MINUTE_MS);
  };

  // Intl is slow and clocks change at most once a day, so only a day whose ends differ needs it per instant.
  const offsetsAtMidnight = new Map<number, number>();
  const atMidnight = (dayNumber: number): number => {
    const offset = offsetsAtMidnight.get(dayNumber) ?? lookUp(dayNumber * DAY_MS);
    offsetsAtMidnight.set(dayNumber, offset);
    return offset;
  };
  return (ms) => {
    const dayNumber = Math.floor(ms / DAY_MS);
    const offset = atMidnight(dayNumber);
    return offset === atMidnight(dayNumber + 1) ? offset : lookUp(ms);
  };
}

/**
 * The instants at which the zone's clocks read `wallMs` (a wall time written as if it were UTC), earliest
 * first: two in the hour that repeats. A time that the clocks skip moves forward by the jump.
 */
export function instantsAtWallTime(wallMs: number, zone: Zone): [number] | [number, number] {
  const before = wallMs - zone(wallMs - DAY_MS) * MINUTE_MS;
  const after = wallMs - zone(wallMs + DAY_MS) * MINUTE_MS;
  const readsRight = (ms: number): boolean => ms + zone(ms) * MINUTE_MS === wallMs;
  if (before === after || !readsRight(after)) return [before];
  return readsRight(before) ? [before, after] : [after];
}
