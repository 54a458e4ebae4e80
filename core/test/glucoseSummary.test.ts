import { describe, expect, test } from 'bun:test';
import fc from 'fast-check';
import { BANDS, bandOf } from '../src/glucose/bands';
import { derivedTrend, isStale, latestGlucose } from '../src/glucose/latest';
import { wholePercentages } from '../src/glucose/statistics';
import { glucoseDay, glucoseSummary } from '../src/glucose/summary';
import { readTypedGlucose } from '../src/glucose/typedReading';
import { fixedZone, namedZone } from '../src/time/zone';
import { addReadings, level, readingsFrom } from './support/glucose';
import { newStore } from './support/records';

const UTC = fixedZone(0);
const at = (time) => Date.parse(`2027-01-06T${time}Z`);
const type = (store, moment, mgdl, tag) =>
  store.save([{ kind: 'typedReading', body: { at: moment, mgdl, tag } }]);

describe('bands', () => {
  test.each([
    [53.4, 'veryLow'],
    [54, 'low'],
    [69.4, 'low'],
    [69.5, 'inRange'],
    [180.4, 'inRange'],
    [181, 'high'],
    [250, 'high'],
    [251, 'veryHigh'],
  ])('%d mg/dL is %s', (mgdl, band) => expect(bandOf(mgdl)).toBe(band));

  test('a reading typed in mmol/L falls in the band that its own figure names', () => {
    const bands = ['3.8', '3.9', '10.0', '13.9'].map((text) => bandOf(readTypedGlucose(text, 'mmol/L').mgdl));
    expect(bands).toEqual(['low', 'inRange', 'inRange', 'high']);
  });

  test('whole percentages add up to 100 and hide no band', () => {
    const count = fc.oneof(fc.nat(5), fc.nat(4000));
    fc.assert(
      fc.property(fc.array(count, { minLength: 5, maxLength: 5 }), (counts) => {
        const total = counts.reduce((sum, each) => sum + each);
        fc.pre(total > 0);
        const exact = Object.fromEntries(BANDS.map((band, index) => [band, (100 * counts[index]) / total]));
        const whole = wholePercentages(exact);
        expect(Object.values(whole).reduce((sum, each) => sum + each)).toBe(100);
        for (const band of BANDS) {
          expect(whole[band] > 0).toBe(exact[band] > 0);
          expect(Math.abs(whole[band] - exact[band])).toBeLessThan(4);
        }
      }),
      { seed: 5, numRuns: 500 },
    );
  });
});

describe('a typed reading', () => {
  test.each([
    [' 126 ', 'mg/dL', { mgdl: 126 }],
    ['5,5', 'mmol/L', { mgdl: 5.5 * 18.016 }],
    ['1.1', 'mmol/L', { mgdl: 20 }],
    ['25', 'mg/dL', { mgdl: 25 }],
    ['6.1', 'mg/dL', { problem: 'otherUnit' }],
    ['22.5', 'mg/dL', { problem: 'otherUnit' }],
    ['110', 'mmol/L', { problem: 'otherUnit' }],
    ['601', 'mg/dL', { problem: 'outOfRange' }],
    ['0.9', 'mmol/L', { problem: 'outOfRange' }],
    ['', 'mg/dL', { problem: 'required' }],
    ['HI', 'mg/dL', { problem: 'notANumber' }],
  ])('"%s" in %s reads as %j', (text, unit, result) => expect(readTypedGlucose(text, unit)).toEqual(result));
});

describe('a day', () => {
  test('has 25 hours of readings when the clocks go back', async () => {
    const store = newStore();
    await addReadings(store, readingsFrom('2026-10-31T00:00Z', level(100, 288), 15));
    expect(glucoseDay(store.logbook, '2026-11-01', namedZone('America/New_York')).readings).toHaveLength(100);
  });

  test('with finger sticks alone has no time in range', async () => {
    const store = newStore();
    await type(store, '2027-01-06T11:55:00+00:00', 118);
    const { typed, statistics } = glucoseDay(store.logbook, '2027-01-06', UTC);
    expect([typed.length, statistics]).toEqual([1, undefined]);
  });
});

describe('the 14-day summary', () => {
  const summaryOf = (store) => glucoseSummary(store.logbook, '2027-01-14', UTC, Date.parse('2027-01-15'));
  const days = (count, mgdl = 150) => level(mgdl, count * 96);

  test.each([
    ['70% wear over 14 days', [...days(5), ...days(4, null), ...days(5)], 3.31 + 0.02392 * 150],
    ['less wear', [...days(5), ...days(5, null), ...days(4)], undefined],
    ['only 11 days since the first reading', [...days(3, null), ...days(11)], undefined],
  ])('the GMI with %s', async (_, values, gmiPercent) => {
    const store = newStore();
    await addReadings(store, readingsFrom('2027-01-01T00:00Z', values, 15));
    expect(summaryOf(store).gmiPercent).toBe(gmiPercent);
  });

  test.each([
    ['sample', undefined],
    ['file', 3.31 + 0.02392 * 150],
  ])('the GMI of 11 days that follow older %s readings', async (type, gmiPercent) => {
    const store = newStore();
    await addReadings(store, readingsFrom('2026-12-20T00:00Z', days(1), 15), 'older', type);
    await addReadings(store, readingsFrom('2027-01-04T00:00Z', days(11), 15));
    expect(summaryOf(store).gmiPercent).toBe(gmiPercent);
  });

  test('counts serious lows apart', async () => {
    const store = newStore();
    await addReadings(store, readingsFrom('2027-01-10T02:00Z', [68, 48, 100, 100], 20));
    expect(summaryOf(store).statistics.percentIn).toEqual({
      veryLow: 25,
      low: 25,
      inRange: 50,
      high: 0,
      veryHigh: 0,
    });
  });

  test('averages fasting readings apart from after-meal ones', async () => {
    const store = newStore();
    await type(store, '2027-01-09T07:00:00+00:00', 110, 'fasting');
    await type(store, '2027-01-10T07:00:00+00:00', 130, 'fasting');
    await type(store, '2027-01-10T14:00:00+00:00', 190, 'afterMeal');
    expect(summaryOf(store).meter).toMatchObject([
      { tag: 'fasting', count: 2, meanMgdl: 120 },
      { tag: 'afterMeal', count: 1, meanMgdl: 190 },
    ]);
  });
});

describe('the latest reading', () => {
  test('loses its arrow after 15 minutes, and is stale after an hour', async () => {
    const store = newStore();
    await addReadings(store, [{ atMs: at('12:00'), mgdl: 270, trend: 'rising' }]);
    expect(latestGlucose(store.logbook, at('12:15'))).toMatchObject({ mgdl: 270, trend: 'rising' });
    expect(latestGlucose(store.logbook, at('12:16')).trend).toBeUndefined();
    expect([at('13:00'), at('13:01')].map((now) => isStale(at('12:00'), now))).toEqual([false, true]);
  });

  test('is as old as its own time, whenever it was stored', async () => {
    const store = newStore({ now: () => at('12:00') });
    await addReadings(store, readingsFrom('2027-01-06T08:45Z', [100, 110, 120, 130]), 'health', 'health');
    expect(latestGlucose(store.logbook, at('12:00'))).toMatchObject({
      ageMs: 3 * 3_600_000,
      trend: undefined,
    });
  });

  test.each([
    [[100, 104, 108, 114], 5, 'flat'],
    [[100, 105, 110, 115], 5, 'rising'],
    [[100, 131], 15, 'rising_fast'],
    [[200, 124, 116, 108, 100], 5, 'falling'],
    [[160, 140, 120, 100], 5, 'falling_fast'],
    [[100, 120], 5, undefined],
    [[100, 160], 30, undefined],
  ])('%j every %i minutes has the trend %s', (values, step, trend) => {
    expect(derivedTrend(readingsFrom('2027-01-06T08:00Z', values, step))).toBe(trend);
  });

  test('is the newer of typed and sensor, and never one dated in the future', async () => {
    const store = newStore();
    await addReadings(store, readingsFrom('2027-01-06T12:00Z', [100, 222], 300));
    await type(store, '2027-01-06T11:00:00+00:00', 90);
    expect(latestGlucose(store.logbook, at('12:10'))).toMatchObject({ mgdl: 100, from: 'sensor' });
    await type(store, '2027-01-06T13:05:00+01:00', 95);
    expect(latestGlucose(store.logbook, at('12:10'))).toMatchObject({ mgdl: 95, from: 'typed' });
  });

  test('a sample never hides a fresh real reading', async () => {
    const store = newStore();
    await type(store, '2027-01-06T12:00:00+00:00', 62);
    await addReadings(store, readingsFrom('2027-01-06T12:00Z', level(110, 24)), 'sample', 'sample');
    expect(latestGlucose(store.logbook, at('12:30'))).toMatchObject({ mgdl: 62, from: 'typed' });
    expect(latestGlucose(store.logbook, at('13:30'))).toMatchObject({ mgdl: 110, from: 'sample' });
  });
});
