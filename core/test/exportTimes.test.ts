import { expect, test } from 'bun:test';
import { parseExport } from '../src/glucose/import/parseExport';
import { namedZone } from '../src/time/zone';
import { libreCsv, readFile } from './support/exportFiles';

test.each([
  '2025-03-20 20:05:00',
  '2025/3/20 20:05',
  '20.03.2025 20:05',
  '20. 3. 2025 20.05',
  '3/20/25 20:05',
  '03-20-2025 08:05 PM',
  '3/20/2025 8:05:00\u202fp. m.',
  '2025/03/20 午後8:05',
  '20-Mar-2025 20:05',
  '"Mar 20, 2025 8:05 pm"',
  '2025-03-20T22:05:00.000+02:00',
  '45736.836806',
])('%s is five past eight in the evening', async (time) => {
  expect((await readFile(libreCsv([[time, 100]]))).pairs).toEqual([['2025-03-20T20:05', 100]]);
});

test('12 AM is midnight and 12 PM is noon', async () => {
  const { pairs } = await readFile(
    libreCsv([
      ['03-20-2025 12:10 AM', 90],
      ['03-20-2025 12:10 PM', 91],
    ]),
  );
  expect(pairs).toEqual([
    ['2025-03-20T00:10', 90],
    ['2025-03-20T12:10', 91],
  ]);
});

test.each(['2025-02-30 08:00', '2025-03-20 24:00', '03-20-2025 13:00 PM', '2025-03-20', '1970-01-01 00:05'])(
  '%s is not a time',
  async (time) => {
    expect(await parseExport(libreCsv([[time, 100]]))).toMatchObject({ skipped: { badTime: { count: 1 } } });
  },
);

const AMBIGUOUS = [
  ['03-04-2025 08:00', 100],
  ['04-04-2025 08:00', 101],
];

test('a day above 12 in any row settles the date order', async () => {
  const { dates } = await readFile(libreCsv([...AMBIGUOUS, ['04-13-2025 08:00', 102]]));
  expect(dates).toEqual({ order: 'mdy', basis: 'rows' });
});

test("the title's date settles it next, unless it would scatter the readings", async () => {
  const basisWith = async (made) => (await readFile(libreCsv(AMBIGUOUS, { made }))).dates;
  expect(await basisWith('25-04-2025 10:00 UTC')).toEqual({ order: 'dmy', basis: 'title' });
  expect(await basisWith('04-25-2025 10:00 AM UTC')).toEqual({ order: 'dmy', basis: 'guess' });
});

test('otherwise the order is a guess, which the member can overrule', async () => {
  expect((await readFile(libreCsv(AMBIGUOUS))).dates).toEqual({ order: 'dmy', basis: 'guess' });
  expect((await readFile(libreCsv(AMBIGUOUS), { order: 'mdy' })).pairs[0]).toEqual(['2025-03-04T08:00', 100]);
});

test('a file with both orders is refused', async () => {
  const text = libreCsv([
    ['13-04-2025 08:00', 100],
    ['04-14-2025 08:00', 101],
  ]);
  expect(await parseExport(text)).toEqual({ problem: 'mixedDateOrders' });
});

// New York's clocks went back at 02:00. The values count up in true order.
const NIGHT = [
  '00:40',
  '00:55',
  '01:10',
  '01:25',
  '01:40',
  '01:55',
  '01:11',
  '01:26',
  '01:41',
  '01:56',
  '02:11',
].map((clock, index) => [`2025-11-02 ${clock}`, 100 + index]);
const sorted = [...NIGHT].sort(([a], [b]) => String(a).localeCompare(String(b)));

test.each([
  ['one run after the other', NIGHT],
  ['sorted by the clock', sorted],
  ['newest first', [...NIGHT].reverse()],
])('the hour that repeats keeps both runs, listed %s', async (_, rows) => {
  const { pairs } = await readFile(libreCsv(rows), { zone: namedZone('America/New_York') });
  expect(pairs.map(([, mgdl]) => mgdl)).toEqual(NIGHT.map(([, mgdl]) => mgdl));
  expect(pairs.slice(5, 7)).toEqual([
    ['2025-11-02T05:55', 105],
    ['2025-11-02T06:11', 106],
  ]);
});

test('a row in the hour that clocks skip is counted, and never takes the place of a later one', async () => {
  const rows = ['01:45', '02:00', '03:00'].map((clock, index) => [`2025-03-09 ${clock}`, 100 + index]);
  const { pairs, skipped } = await readFile(libreCsv(rows), { zone: namedZone('America/New_York') });
  expect(pairs).toEqual([
    ['2025-03-09T06:45', 100],
    ['2025-03-09T07:00', 102],
  ]);
  expect(skipped).toMatchObject({ skippedHour: { count: 1, row: 4 } });
});

test.each([
  ['first', '25-03-20 23:50', '25-03-21 00:05'],
  ['last, after the day and month', '20.03.25 23:50', '21.03.25 00:05'],
  ['last, after the month and day', '3/20/25 23:50', '3/21/25 0:05'],
])('a two-digit year is found when it comes %s', async (_, ...times) => {
  const { pairs } = await readFile(libreCsv(times.map((time) => [time, 100])));
  expect(pairs.map(([time]) => time)).toEqual(['2025-03-20T23:50', '2025-03-21T00:05']);
});

// A spreadsheet in the US took 12 March for 3 December, and could make nothing of 13 March.
test.each(['45994.99', '2025-12-03 23:45'])('a file half converted to %s is refused', async (converted) => {
  const text = libreCsv([converted, '13-03-2025 00:00'].map((time) => [time, 100]));
  expect(await parseExport(text)).toEqual({ problem: 'mixedDateOrders' });
});

test('day numbers that lost their times are refused, not read as midnight', async () => {
  const text = libreCsv(['45736', '45736', '45737'].map((time) => [time, 100]));
  expect(await parseExport(text)).toEqual({ problem: 'noTimesOfDay' });
});
