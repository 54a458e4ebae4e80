import { describe, expect, test } from 'bun:test';
import { findShiftedImport } from '../src/glucose/import/shiftedImport';
import { readingsBetween } from '../src/glucose/readings';
import { namedZone } from '../src/time/zone';
import { libreCsv, readFile } from './support/exportFiles';
import { addReadings, level, readingsFrom } from './support/glucose';
import { newStore } from './support/records';

const valuesOf = ({ pairs }) => pairs.map(([, mgdl]) => mgdl);
const deviceRows = (serial, day, clocks, firstValue) =>
  clocks.map((clock, index) => [`${day} ${clock}`, firstValue + index, 0, '', serial]);

test('a row that repeats another is left out and counted', async () => {
  const found = await readFile(
    libreCsv(deviceRows('A', '2025-03-20', ['08:00:00', '08:00:00', '08:00:30', '08:01:00'], 100)),
  );
  expect(valuesOf(found)).toEqual([100, 103]);
  expect(found.skipped.repeat.count).toBe(2);
});

describe('two devices in one file', () => {
  test('one is read where both cover the time, and the other fills its gaps', async () => {
    const found = await readFile(
      libreCsv([
        ...deviceRows('reader', '2025-03-20', ['08:00', '08:15', '08:30'], 100),
        ...deviceRows('phone', '2025-03-20', ['08:07', '08:22', '08:37', '08:52'], 150),
      ]),
    );
    expect(valuesOf(found)).toEqual([100, 101, 102, 152, 153]);
    expect(found.skipped.otherDevice.count).toBe(2);
  });

  test('each has its own two runs of the hour that repeats', async () => {
    const found = await readFile(
      libreCsv([
        ...deviceRows('reader', '2025-11-02', ['01:07', '01:22', '01:37', '01:52', '01:07'], 150),
        ...deviceRows(
          'phone',
          '2025-11-02',
          ['00:45', '01:00', '01:15', '01:30', '01:45', '01:00', '01:15'],
          100,
        ),
      ]),
      { zone: namedZone('America/New_York') },
    );
    expect(valuesOf(found)).toEqual([100, 101, 102, 103, 104, 105, 106]);
  });
});

describe('readings imported before', () => {
  const VALUES = [
    ...level(40, 30),
    ...Array.from({ length: 200 }, (_, index) => 80 + ((index * index) % 211)),
  ];
  const right = readingsFrom('2025-03-20T08:00Z', VALUES);
  const wrong = readingsFrom('2025-03-20T14:00Z', VALUES);
  async function storeWith(readings) {
    const store = newStore();
    await addReadings(store, readings, 'earlier', 'file');
    return store;
  }

  test.each([
    ['the same file', wrong, right],
    ['a file that starts later', wrong, right.slice(100)],
    ['a file that starts earlier', wrong.slice(100), right],
  ])('in another time zone are found again in %s', async (_, stored, file) => {
    const { origin, storedMs, fileMs } = findShiftedImport((await storeWith(stored)).logbook, file);
    expect([origin.id, (storedMs - fileMs) / 3_600_000]).toEqual(['earlier', 6]);
  });

  test.each([
    ['the same times', right, right.slice(50)],
    [
      'other values',
      wrong,
      readingsFrom(
        '2025-03-20T08:00Z',
        VALUES.map((mgdl) => mgdl + 1),
      ),
    ],
    ['a flat line', wrong.slice(0, 30), right.slice(0, 30)],
  ])('with %s raise no doubt', async (_, stored, file) => {
    expect(findShiftedImport((await storeWith(stored)).logbook, file)).toBeUndefined();
  });

  test('and removed come back whole at their right times', async () => {
    const store = await storeWith(wrong);
    await store.save([{ kind: 'glucoseOrigin', id: 'earlier', body: null }]);
    expect(await addReadings(store, right, 'again', 'file')).toBe(VALUES.length);
    const span = { fromMs: Date.parse('2025-03-19'), toMs: Date.parse('2025-03-23') };
    expect(readingsBetween(store.logbook, span).readings).toEqual(right);
  });
});
