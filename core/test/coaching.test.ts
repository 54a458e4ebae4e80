import { expect, test } from 'bun:test';
import { byStartDay } from '../src/coaching/booking';
import { concernsOf, daysLogged, digestOf } from '../src/coaching/concerns';
import { shouldReportZone } from '../src/coaching/sharing';
import { receiptsDue, unreadMessages, withMessages } from '../src/coaching/thread';
import { namedZone } from '../src/time/zone';
import { logbookWith, testMeal } from './support/records';

const NOW = Date.parse('2027-01-06T12:00:00Z');
const typed = (at, mgdl) => ({ kind: 'typedReading', body: { at: `${at}:00Z`, mgdl } });

test.each([
  ['30 minutes apart are one low', ['2027-01-05T23:45', '2027-01-06T00:15'], 1],
  ['31 minutes apart are two', ['2027-01-05T23:45', '2027-01-06T00:16'], 2],
  ['of a low that began over a week ago count for none', ['2026-12-30T11:50', '2026-12-30T12:10'], 0],
])('readings %s', async (_, times, count) => {
  const logbook = await logbookWith(times.map((at) => typed(at, 60)));
  expect(concernsOf(digestOf(logbook, undefined, NOW), NOW)).toEqual(count ? [{ type: 'lows', count }] : []);
});

test.each([
  ['Pacific/Auckland', [{ type: 'quiet', count: 3 }]],
  ['Europe/London', []],
  ['Not/AZone', []],
])('quiet days are counted on the calendar of %s', (zoneName, concerns) => {
  expect(concernsOf({ zoneName, lastLoggedDay: '2027-01-04', lows: [], highs: [] }, NOW)).toEqual(concerns);
});

test('quiet days tell nothing of the time before the shared days', () => {
  expect(concernsOf({ lastLoggedDay: '2020-01-01', lows: [], highs: [] }, NOW)).toEqual([
    { type: 'quiet', count: 28 },
  ]);
});

test('a day counts as logged once, whatever was logged on it', async () => {
  const logbook = await logbookWith([
    typed('2027-01-02T08:00', 100),
    { kind: 'meal', body: testMeal('2027-01-02T12:00:00Z') },
    { kind: 'meal', body: testMeal('2027-01-04T23:30:00-08:00') },
    typed('2026-12-31T08:00', 100),
  ]);
  expect(daysLogged(logbook, { from: '2027-01-01', to: '2027-01-06' })).toEqual(['2027-01-02', '2027-01-04']);
});

test.each([
  ['no zone is stored', { device: 'A' }, true],
  ['this device has travelled', { device: 'B', lastSeenHere: 'A', stored: 'A' }, true],
  ['another device has travelled', { device: 'A', lastSeenHere: 'A', stored: 'B' }, false],
  ['this device is new', { device: 'A', stored: 'B' }, false],
])('reporting the zone when %s', (_, zones, expected) => expect(shouldReportZone(zones)).toBe(expected));

test("slots are filed under the reader's own days", () => {
  const slots = ['2027-03-14T04:30:00Z', '2027-03-14T05:00:00Z', '2027-03-15T04:00:00Z'].map((startAt) => ({
    startAt,
    minutes: 30,
  }));
  expect([...byStartDay(slots, namedZone('America/New_York')).keys()]).toEqual([
    '2027-03-13',
    '2027-03-14',
    '2027-03-15',
  ]);
});

const message = (number, from, status) => ({ id: `m${number}`, threadId: 'thread', number, from, status });

test('a page that was fetched before a status changed does not take it back', () => {
  const page = [message(1, 'member', 'read'), message(2, 'member', 'sent')];
  expect(withMessages([message(2, 'member', 'delivered')], page).map(({ status }) => status)).toEqual([
    'read',
    'delivered',
  ]);
});

test('a message is unread until it is seen here or read on another device', () => {
  const messages = [
    message(1, 'coach', 'read'),
    message(2, 'coach', 'delivered'),
    message(3, 'member', 'sent'),
    message(4, 'coach', 'sent'),
  ];
  expect(unreadMessages({ messages }, 'member').map(({ number }) => number)).toEqual([2, 4]);
  expect(unreadMessages({ messages, seenId: 'm2' }, 'member')).toHaveLength(1);
  expect(receiptsDue({ messages, seenId: 'm2' }, 'member')).toMatchObject([
    { status: 'read', upTo: 2 },
    { status: 'delivered', upTo: 4 },
  ]);
});
