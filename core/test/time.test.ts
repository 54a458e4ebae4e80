import { expect, test } from 'bun:test';
import fc from 'fast-check';
import { daysIn, shiftDay, weekdayOf } from '../src/time/day';
import { HOUR_MS } from '../src/time/duration';
import { dayAt, dayBounds, dayOf, instantOf, momentAt, momentOn, zoneOf } from '../src/time/moment';
import { instantsAtWallTime, namedZone } from '../src/time/zone';

const newYork = namedZone('America/New_York');

test('a snack at half past midnight in Berlin belongs to that date, not to the UTC one', () => {
  const moment = momentAt(Date.parse('2027-01-05T23:30:00Z'), namedZone('Europe/Berlin'));
  expect(moment).toBe('2027-01-06T00:30:00+01:00');
  expect(dayOf(moment)).toBe('2027-01-06');
});

test.each([
  ['2027-03-13', 24],
  ['2027-03-14', 23],
  ['2027-11-07', 25],
])('%s in New York has %d hours', (day, hours) => {
  const { startMs, endMs } = dayBounds(day, newYork);
  expect((endMs - startMs) / HOUR_MS).toBe(hours);
});

test('a time that the clocks skip moves forward, and one that repeats has two instants', () => {
  expect(momentOn('2027-03-14', '02:30', newYork)).toBe('2027-03-14T03:30:00-04:00');
  expect(instantsAtWallTime(Date.parse('2027-11-07T01:30Z'), newYork)).toEqual([
    Date.parse('2027-11-07T05:30Z'),
    Date.parse('2027-11-07T06:30Z'),
  ]);
});

test('a moment keeps its instant, offset and day in any zone', () => {
  const zones = ['America/St_Johns', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'America/Santiago', 'UTC'];
  fc.assert(
    fc.property(
      fc.constantFrom(...zones.map(namedZone)),
      fc.integer({ min: 1.5e9, max: 2e9 }),
      (zone, seconds) => {
        const ms = seconds * 1000;
        const moment = momentAt(ms, zone);
        expect(instantOf(moment)).toBe(ms);
        expect(zoneOf(moment)(0)).toBe(zone(ms));
        const { startMs, endMs } = dayBounds(dayAt(ms, zone), zone);
        expect(startMs <= ms && ms < endMs).toBe(true);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('days count across a leap day, and weekday 0 is Sunday', () => {
  expect(daysIn({ from: '2028-02-28', to: shiftDay('2028-02-28', 2) })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
  expect(weekdayOf('2027-01-03')).toBe(0);
});
