import { describe, expect, test } from 'bun:test';
import { compareDay, compareWeek } from '../src/glucose/comparison';
import { isCleanResponse, mealReport } from '../src/glucose/mealReport';
import { mealResponse } from '../src/glucose/mealResponse';
import { swapCandidate } from '../src/glucose/swapCandidate';
import { addReadings, level, readingsFrom } from './support/glucose';
import { newStore, testFood, testMeal } from './support/records';

const LATER = Date.parse('2027-02-01');

/** A value every 15 minutes, from 15 minutes before the meal. */
const curveOf = (values) => values.map((mgdl, index) => ({ minutes: (index - 1) * 15, mgdl }));
const hill = (peak) => [100, 100, 110, peak, 110, 105, 100, 100, 100, 100];

async function eat(store, eatenAt, mealType, values) {
  const start = new Date(Date.parse(eatenAt) - 15 * 60_000).toISOString();
  if (values) await addReadings(store, readingsFrom(start, values, 15));
  const { ids } = await store.save([{ kind: 'meal', body: testMeal(eatenAt, 150, { mealType }) }]);
  return store.logbook.get('meal', ids[0]);
}

const type = (store, at, mgdl) => store.save([{ kind: 'typedReading', body: { at, mgdl } }]);

describe('the score', () => {
  test('is 100 less 0.8 for each mg/dL of rise', () => {
    expect(mealResponse(curveOf(hill(150)))).toEqual({
      baselineMgdl: 100,
      peakMgdl: 150,
      peakMinutes: 30,
      riseMgdl: 50,
      auc2h: (10 + 50 + 10 + 5) * 15,
      minutesToBaseline: 75,
      penalty: 0,
      score: 60,
    });
  });

  test.each([
    ['at two hours', [...level(150, 7), 100], 120, 60],
    ['after two hours', [...level(150, 8), 100], 135, 50],
    ['only after four hours', [...level(150, 16), 100], null, 50],
    ['never', level(150, 8), null, 50],
    ['only before the peak', [110, 90, ...level(150, 6)], null, 50],
  ])('of a curve that is back %s', (_, after, minutesToBaseline, score) => {
    expect(mealResponse(curveOf([100, 100, ...after]))).toMatchObject({ minutesToBaseline, score });
  });

  test('stays between 0 and 100', () => {
    expect(mealResponse(curveOf(hill(300))).score).toBe(0);
    expect(mealResponse(curveOf([140, ...level(100, 9)]))).toMatchObject({
      riseMgdl: -40,
      minutesToBaseline: 0,
      auc2h: 0,
      score: 100,
    });
  });

  test('needs a baseline and 8 readings in the two hours', () => {
    expect(mealResponse(curveOf(level(100, 9)))).toBeDefined();
    expect(mealResponse(curveOf(level(100, 8)))).toBeUndefined();
    expect(mealResponse(curveOf(level(100, 10)).slice(1))).toBeUndefined();
  });

  test('counts only the area above the baseline', () => {
    expect(mealResponse(curveOf([100, 100, 120, 80, ...level(100, 6)])).auc2h).toBe(150 + 75);
  });
});

describe("a meal's report", () => {
  test('four readings that were each sent twice are still not enough', async () => {
    const store = newStore();
    const meal = await eat(store, '2027-01-06T12:00:00+00:00', 'lunch', [100, 100, 130, 150, 140]);
    await addReadings(store, readingsFrom('2027-01-06T12:00:00.600Z', [100, 130, 150, 140], 15));
    expect(mealReport(store.logbook, meal, LATER)).toMatchObject({
      response: undefined,
      readingsInWindow: 4,
    });
  });

  test('follows the time that the meal was eaten, also after an edit', async () => {
    const store = newStore();
    await addReadings(
      store,
      readingsFrom('2027-01-06T06:55+01:00', [300, ...level(90, 6), ...level(120, 25)]),
    );
    const meal = await eat(store, '2027-01-06T21:00:00+01:00', 'breakfast');
    expect(compareDay(store.logbook, '2027-01-06', LATER)[0].report.response).toBeUndefined();

    await store.save([
      { kind: 'meal', id: meal.id, body: { ...meal, eatenAt: '2027-01-06T07:30:00+01:00' } },
    ]);
    const [{ report }] = compareDay(store.logbook, '2027-01-06', LATER);
    expect(report.response).toMatchObject({ baselineMgdl: 90, riseMgdl: 30 });
  });

  test("a late dinner's response runs past midnight and belongs to the dinner's date", async () => {
    const store = newStore();
    await eat(store, '2027-01-06T23:30:00-05:00', 'dinner', [...level(100, 9), 160]);
    const [, , dinner] = compareDay(store.logbook, '2027-01-06', LATER);
    expect(dinner.report.response).toMatchObject({ peakMgdl: 160, peakMinutes: 120 });
    expect(compareDay(store.logbook, '2027-01-07', LATER)[2].report).toBeUndefined();
  });

  test('finger sticks give a change but never a score', async () => {
    const store = newStore();
    const meal = await eat(store, '2027-01-06T12:00:00+00:00', 'lunch');
    await type(store, '2027-01-06T11:05:00+00:00', 99);
    await type(store, '2027-01-06T11:55:00+00:00', 118);
    await type(store, '2027-01-06T12:45:00+00:00', 190);
    expect(mealReport(store.logbook, meal, LATER).meter).toBeUndefined();

    await type(store, '2027-01-06T13:05:00+00:00', 180);
    await type(store, '2027-01-06T14:00:00+00:00', 164);
    const expected = { response: undefined, meter: { changeMgdl: 46, after: { minutes: 120 } } };
    expect(mealReport(store.logbook, meal, LATER)).toMatchObject(expected);

    await addReadings(store, readingsFrom('2027-01-06T11:00Z', level(100, 60)), 'sample', 'sample');
    expect(mealReport(store.logbook, meal, LATER)).toMatchObject({ ...expected, isSample: false });
  });

  test('readings that need calibration make no score', async () => {
    const store = newStore();
    const readings = readingsFrom('2027-01-06T11:30Z', level(100, 40));
    await addReadings(
      store,
      readings.map((reading) => ({ ...reading, needsCalibration: true })),
    );
    const meal = await eat(store, '2027-01-06T12:00:00+00:00', 'lunch');
    expect(mealReport(store.logbook, meal, LATER).response).toBeUndefined();
  });

  test('says when it is in progress or has another meal nearby, and is then no evidence', async () => {
    const store = newStore();
    const meal = await eat(store, '2027-01-06T23:00:00+00:00', 'dinner', hill(150));
    expect(mealReport(store.logbook, meal, Date.parse('2027-01-07T01:00Z')).labels).toEqual(['inProgress']);
    expect(isCleanResponse(mealReport(store.logbook, meal, LATER))).toBe(true);

    await eat(store, '2027-01-07T01:00:00+00:00', 'snack');
    const report = mealReport(store.logbook, meal, LATER);
    expect([report.labels, report.response.score, isCleanResponse(report)]).toEqual([
      ['mealNearby'],
      60,
      false,
    ]);
  });

  test.each([
    [5, []],
    [6, ['gap']],
  ])('%i missed readings in a row are labelled %j', async (missed, labels) => {
    const store = newStore();
    const values = [...level(100, 10), ...level(null, missed), ...level(100, 20)];
    await addReadings(store, readingsFrom('2027-01-06T11:30:07Z', values));
    const meal = await eat(store, '2027-01-06T12:00:00+00:00', 'lunch');
    expect(mealReport(store.logbook, meal, LATER).labels).toEqual(labels);
  });

  test.each([
    ['goes on rising', [160, 190, 207, 180], undefined, { minutes: 165, mgdl: 207 }],
    ['rises by under 10 more', [159, 140], undefined, undefined],
    ['rises again after coming back', [120, 100, 200], undefined, undefined],
    ['rises after the next meal', [160, 190, 207, 180], '14:20', { minutes: 135, mgdl: 160 }],
  ])('gives the later peak of a curve that %s', async (_, later, snackAt, expected) => {
    const store = newStore();
    const meal = await eat(store, '2027-01-06T12:00:00+00:00', 'lunch', [100, ...level(150, 9), ...later]);
    if (snackAt) await eat(store, `2027-01-06T${snackAt}:00+00:00`, 'snack');
    const { response, laterPeak } = mealReport(store.logbook, meal, LATER);
    expect([response.peakMgdl, laterPeak]).toEqual([150, expected]);
  });

  test('tells a curve that is not back yet from one that was followed for four hours', async () => {
    const store = newStore();
    const short = await eat(store, '2027-01-06T08:00:00+00:00', 'breakfast', [100, ...level(150, 16)]);
    const long = await eat(store, '2027-01-06T18:00:00+00:00', 'dinner', [100, ...level(150, 17)]);
    expect([short, long].map((meal) => mealReport(store.logbook, meal, LATER).followedToEnd)).toEqual([
      false,
      true,
    ]);
  });
});

describe('comparing meals', () => {
  test('takes the first meal of a type, even if only a later one has readings', async () => {
    const store = newStore();
    await eat(store, '2027-01-06T14:30:00+00:00', 'lunch', hill(150));
    const first = await eat(store, '2027-01-06T11:00:00+00:00', 'lunch');
    const [breakfast, lunch] = compareDay(store.logbook, '2027-01-06', LATER);
    expect([breakfast.report, lunch.report.meal.id, lunch.report.response]).toEqual([
      undefined,
      first.id,
      undefined,
    ]);
  });

  test('a week averages the days with a response, and counts those that never came back', async () => {
    const store = newStore();
    await eat(store, '2026-12-30T08:00:00+00:00', 'breakfast', hill(290));
    await eat(store, '2026-12-31T08:00:00+00:00', 'breakfast', hill(150));
    await eat(store, '2027-01-03T08:00:00+00:00', 'breakfast');
    await eat(store, '2027-01-06T08:00:00+00:00', 'breakfast', [100, ...level(120, 17)]);
    const [breakfast, lunch] = compareWeek(store.logbook, '2027-01-06', LATER);
    expect(breakfast.reports).toHaveLength(3);
    expect(breakfast.average).toEqual({
      days: 2,
      score: (60 + 74) / 2,
      riseMgdl: 35,
      peakMgdl: 135,
      peakBeyondRange: false,
      minutesToBaseline: 75,
      daysNotBack: 1,
    });
    expect(breakfast.change).toContainEqual({ minutes: 30, mgdl: 35 });
    expect(lunch).toMatchObject({ reports: [], average: undefined, change: [] });
  });

  test('sample responses stay out of an average with real ones', async () => {
    const store = newStore();
    await addReadings(store, readingsFrom('2027-01-05T07:00Z', level(100, 60)), 'sample', 'sample');
    await eat(store, '2027-01-05T08:00:00+00:00', 'breakfast');
    expect(compareWeek(store.logbook, '2027-01-06', LATER)[0].reports[0].isSample).toBe(true);

    await eat(store, '2027-01-06T08:00:00+00:00', 'breakfast', hill(150));
    expect(compareWeek(store.logbook, '2027-01-06', LATER)[0].average).toMatchObject({ days: 1, score: 60 });
  });
});

test('the swap is for the food with the highest load, if that leaves anything to gain', () => {
  const portion = (gi, grams) => ({ food: testFood({ gi }), grams });
  expect(swapCandidate([portion(90, 20), portion(60, 200), portion(null, 500)])).toEqual(portion(60, 200));
  expect(swapCandidate([portion(30, 50)])).toBeUndefined();
  expect(swapCandidate([portion(null, 500), { kcal: 300, carbsG: 60 }])).toBeUndefined();
});
