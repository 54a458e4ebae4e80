import { expect, test } from 'bun:test';
import Papa from 'papaparse';
import { everythingJson } from '../src/export/everythingJson';
import { glucoseCsv } from '../src/export/glucoseCsv';
import { mealsCsv } from '../src/export/mealsCsv';
import { packDay } from '../src/glucose/sensorReading';
import { ALL_KINDS, rulesOf } from '../src/sync/kinds';
import { fixedZone } from '../src/time/zone';
import { logbookWith, onboardedChanges, testFood, testMeal } from './support/records';

const AT = '2027-01-06T00:30:00+01:00';
const FACTS = { exportedAt: AT, phone: '+12025550100' };
const AWKWARD = 'Back\\slash, "quoted"\nsecond line é 米';

const rowsOf = (csv) => Papa.parse(csv, { header: true }).data;
const mealOf = (...items) => ({ kind: 'meal', body: testMeal(AT, 0, { items }) });
const portion = (food) => ({ food: testFood(food), grams: 150 });
const origin = (id, type, readings) => [
  { kind: 'glucoseOrigin', id, body: { type, label: id, addedAt: AT } },
  { kind: 'sensorDay', body: packDay(id, '2027-01-05', readings) },
];
const reading = (time, mgdl, marks) => ({ atMs: Date.parse(`2027-01-05T${time}Z`), mgdl, ...marks });

test('text with a backslash, a comma, quotes and a line break parses back the same', async () => {
  const logbook = await logbookWith([
    mealOf(portion({ name: AWKWARD }), portion()),
    { kind: 'stress', body: { at: AT, level: 'stressed', note: AWKWARD } },
  ]);
  expect(rowsOf(mealsCsv(logbook)).map(({ food }) => food)).toEqual([AWKWARD, 'Test food']);
  expect(JSON.parse(everythingJson(logbook, FACTS)).records.stress).toMatchObject([{ note: AWKWARD }]);
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['＝1+1', "'＝1+1"],
  ['=1+1\nrice', "'=1+1\nrice"],
  ['rice;=1+1', "rice;'=1+1"],
  ['rice\n\t=1+1', "rice\n\t'=1+1"],
  ['Low-fat milk + oats', 'Low-fat milk + oats'],
])('a food named %p cannot run as a formula', async (name, cell) => {
  expect(rowsOf(mealsCsv(await logbookWith([mealOf(portion({ name }))])))[0].food).toBe(cell);
});

test('a meal row holds its portion on its own day, with unknown figures blank', async () => {
  const logbook = await logbookWith([
    mealOf(portion(), portion({ fiberG: null, gi: null }), { kcal: 400, carbsG: 30 }),
  ]);
  expect(mealsCsv(logbook).split('\r\n').slice(1)).toEqual([
    `2027-01-06,00:30,${AT},lunch,Test food,150,300,60,7.5,3,6,60,32.4`,
    `2027-01-06,00:30,${AT},lunch,Test food,150,300,60,7.5,3,,,`,
    `2027-01-06,00:30,${AT},lunch,,,400,30,,,,,`,
  ]);
});

test('glucose rows are in time order, each real reading once', async () => {
  const real = [reading('23:00', 126, { trend: 'flat' }), reading('23:55', 40, { beyondRange: 'low' })];
  const logbook = await logbookWith([
    { kind: 'typedReading', body: { at: AT, mgdl: 100, tag: 'fasting' } },
    ...origin('first', 'file', real),
    ...origin('second', 'file', real),
    ...origin('sample', 'sample', [reading('10:00', 99)]),
  ]);
  expect(glucoseCsv(logbook, fixedZone(60)).split('\r\n').slice(1)).toEqual([
    '2027-01-06,00:00,2027-01-06T00:00:00+01:00,126,7,sensor,,flat,',
    `2027-01-06,00:30,${AT},100,5.6,typed,fasting,,`,
    '2027-01-06,00:55,2027-01-06T00:55:00+01:00,40,2.2,sensor,,,low_beyond_range',
  ]);
});

test('sample readings alone export no rows', async () => {
  const logbook = await logbookWith(origin('sample', 'sample', [reading('10:00', 99)]));
  expect(rowsOf(glucoseCsv(logbook, fixedZone(0)))).toEqual([]);
});

test('the JSON holds every synced kind, with sensor days unpacked and no sample data', async () => {
  const logbook = await logbookWith([
    ...onboardedChanges(),
    ...origin('file', 'file', [reading('23:00', 126)]),
    ...origin('sample', 'sample', [reading('10:00', 99)]),
  ]);
  const { records, ...rest } = JSON.parse(everythingJson(logbook, FACTS));
  expect(ALL_KINDS.filter((kind) => !rulesOf(kind).deviceOnly && !(kind in records))).toEqual(['sensorDay']);
  expect(records.sensorReading).toEqual([{ originId: 'file', at: '2027-01-05T23:00:00.000Z', mgdl: 126 }]);
  expect(records.glucoseOrigin).toMatchObject([{ id: 'file' }]);
  expect(records.profile).toMatchObject([{ name: 'Test Member' }]);
  expect(rest).toMatchObject({ ...FACTS, fromDeviceOnly: true, appointments: null });
});
