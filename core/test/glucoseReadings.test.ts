import { describe, expect, test } from 'bun:test';
import fc from 'fast-check';
import { newReadingChanges, newestReadingOf, readingsBetween } from '../src/glucose/readings';
import { splitAtGaps } from '../src/glucose/sensorReading';
import { addReadings, level, readingsFrom } from './support/glucose';
import { newStore } from './support/records';

const WEEK = { fromMs: Date.parse('2027-01-01'), toMs: Date.parse('2027-01-08') };
const held = (store) => readingsBetween(store.logbook, WEEK).readings;
const later = (readings, ms) => readings.map((reading) => ({ ...reading, atMs: reading.atMs + ms }));
const remove = (store, id) => store.save([{ kind: 'glucoseOrigin', id, body: null }]);

describe('storing readings', () => {
  test('a reading comes back with its trend and marks, across a UTC midnight', async () => {
    const store = newStore();
    const readings = [
      { atMs: Date.parse('2027-01-03T23:55:07Z'), mgdl: 109.9, trend: 'rising_fast' },
      { atMs: Date.parse('2027-01-04T00:00:07Z'), mgdl: 40, beyondRange: 'low', trend: 'falling_fast' },
      { atMs: Date.parse('2027-01-04T00:05:07Z'), mgdl: 400, beyondRange: 'high', needsCalibration: true },
    ];
    expect(await addReadings(store, [...readings].reverse())).toBe(3);
    expect(held(store)).toEqual(readings);
    expect(newestReadingOf(store.logbook, 'sensor')).toEqual(readings[2]);
    expect(newestReadingOf(store.logbook, 'another')).toBeUndefined();
  });

  test('readings under a minute apart count once, in one batch or in two', async () => {
    const store = newStore();
    const readings = readingsFrom('2027-01-03T12:00:00.700Z', [100, 120, 140, 130], 15);
    expect(await addReadings(store, [...readings, ...later(readings, 600)])).toBe(4);
    expect(await addReadings(store, later(readings, -59_000))).toBe(0);
    expect(held(store)).toHaveLength(4);
  });

  test('a sensor that reads every minute keeps every reading', async () => {
    expect(await addReadings(newStore(), readingsFrom('2027-01-03T12:00Z', level(100, 60), 1))).toBe(60);
  });

  test('a gap stays a gap until its readings arrive, however late', async () => {
    const store = newStore();
    await addReadings(store, readingsFrom('2027-01-03T22:50Z', [100, 101, 102]));
    await addReadings(store, readingsFrom('2027-01-04T07:05Z', [95]));
    expect(splitAtGaps(held(store)).map((run) => run.length)).toEqual([3, 1]);

    expect(await addReadings(store, readingsFrom('2027-01-03T23:05Z', level(88, 96)))).toBe(96);
    expect(splitAtGaps(held(store)).map((run) => run.length)).toEqual([100]);
  });

  test('readings that another import holds change nothing', async () => {
    const store = newStore();
    const readings = readingsFrom('2027-01-03T00:00Z', level(100, 600));
    await addReadings(store, readings, 'first', 'file');
    expect(newReadingChanges(store.logbook, 'second', later(readings, 20_000))).toEqual({
      changes: [],
      added: 0,
    });
  });

  test.each([
    ['first', 200, 600],
    ['second', 0, 400],
  ])('removing the %s of two overlapping imports leaves the other whole', async (id, from, to) => {
    const store = newStore();
    const readings = readingsFrom('2027-01-03T00:00Z', level(100, 600));
    await addReadings(store, readings.slice(0, 400), 'first', 'file');
    expect(await addReadings(store, readings.slice(200), 'second', 'file')).toBe(200);
    expect(held(store)).toEqual(readings);

    await remove(store, id);
    expect(held(store)).toEqual(readings.slice(from, to));
  });

  test('whatever arrives, what is read is a minute apart, and sending it again adds nothing', async () => {
    const batch = fc.record({
      origin: fc.constantFrom('sensor', 'file', 'health'),
      seconds: fc.array(fc.integer({ min: -4000, max: 4000 }), { maxLength: 40 }),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(batch, { maxLength: 5 }), async (batches) => {
        const store = newStore();
        for (const { origin, seconds } of batches) {
          const readings = seconds.map((at) => ({ atMs: Date.parse('2027-01-04') + at * 1000, mgdl: 100 }));
          await addReadings(store, readings, origin, origin);
          expect(await addReadings(store, readings, origin, origin)).toBe(0);
        }
        const times = held(store).map(({ atMs }) => atMs);
        times.slice(1).forEach((atMs, index) => expect(atMs - times[index]).toBeGreaterThanOrEqual(60_000));
      }),
      { seed: 5, numRuns: 60 },
    );
  });
});

describe('reading back', () => {
  test('where two sources cover the same time, the sensor is read and the other fills its gaps', async () => {
    const store = newStore();
    await addReadings(store, readingsFrom('2027-01-03T12:02Z', level(150, 24)), 'health', 'health');
    await addReadings(store, readingsFrom('2027-01-03T12:00Z', [100, 100, null, 100]));
    await addReadings(store, readingsFrom('2027-01-03T13:50Z', level(100, 3)));
    expect(held(store).map(({ mgdl }) => mgdl)).toEqual([
      ...level(100, 3),
      ...level(150, 19),
      ...level(100, 3),
    ]);
  });

  test('sample readings show only where there is no real one, and never block real ones', async () => {
    const store = newStore();
    const sample = readingsFrom('2027-01-03T12:00Z', level(120, 24));
    await addReadings(store, sample, 'sample', 'sample');
    expect(readingsBetween(store.logbook, WEEK)).toEqual({ readings: sample, isSample: true });

    const real = readingsFrom('2027-01-03T12:00Z', [90]);
    expect(await addReadings(store, real)).toBe(1);
    expect(readingsBetween(store.logbook, WEEK)).toEqual({ readings: real, isSample: false });
  });

  test('a day is read without touching the other days', async () => {
    const store = newStore();
    await addReadings(store, readingsFrom('2026-01-01T00:00Z', level(100, 400), 24 * 60));
    const touched = [];
    const list = (kind, range) => {
      const entries = store.logbook.list(kind, range);
      touched.push(...entries.map(({ day }) => day));
      return entries;
    };
    const span = { fromMs: Date.parse('2026-06-10T01:00Z'), toMs: Date.parse('2026-06-11T01:00Z') };
    expect(readingsBetween({ ...store.logbook, list }, span).readings).toHaveLength(1);
    expect(touched).toEqual(['2026-06-10', '2026-06-11']);
  });
});
