import { describe, expect, test } from 'bun:test';
import { dueAlerts } from '../src/insights/alerts';
import { yourFoods } from '../src/insights/evidence';
import { earlierFeedDay, insightsIn, latestInsight } from '../src/insights/feed';
import { profileChanges } from '../src/profile/calorieTarget';
import { daysIn, singleDay } from '../src/time/day';
import {
  BARLEY,
  BULGUR,
  LEAVES,
  RICE,
  UTC,
  eat,
  jan,
  mealOf,
  member,
  settingAt,
  typedAt,
} from './support/coaching';
import { addReadings, level, readingsFrom } from './support/glucose';

const END = settingAt(jan('31 23:00'));
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

const feed = (store, rule) =>
  insightsIn(store.logbook, JANUARY, END)
    .filter((each) => each.rule === rule)
    .reverse();
const foods = (store) => yourFoods(store.logbook, JANUARY.to, END.nowMs);

async function lunches(store, firstDay, plate, rises) {
  for (const [at, rise] of rises.entries()) await eat(store, jan(`${firstDay + at} 12:00`), plate, rise);
}

describe('your foods', () => {
  test('a claim needs three meals, gives their range, and leaves out a side dish', async () => {
    const store = await member();
    await lunches(store, 4, [RICE, LEAVES], [31, 70]);
    expect(foods(store)).toMatchObject({ foods: [], nearlyKnown: [{ count: 2 }] });
    await lunches(store, 6, [RICE, LEAVES], [49]);
    expect(foods(store).foods).toMatchObject([
      { portion: { food: { id: 'Rice' } }, count: 3, meanMgdl: 50, lowestMgdl: 31, highestMgdl: 70 },
    ]);
  });

  test('sample curves, a treated low, a fall from a high and overlapping meals are no evidence', async () => {
    const store = await member();
    await eat(store, jan('4 12:00'), [RICE], 60, { type: 'sample' });
    await eat(store, jan('5 12:00'), [RICE], 90, { baseline: 60 });
    await eat(store, jan('6 12:00'), [RICE], -40, { baseline: 240 });
    await eat(store, jan('7 12:00'), [RICE], 60);
    await store.save([mealOf(jan('7 13:30'), [BARLEY], 'snack')]);
    expect(foods(store)).toEqual({ foods: [], nearlyKnown: [], gentlestMeals: [], sharpestMeals: [] });
    expect(feed(store, 'sharpMeal')).toEqual([]);
  });

  test('a meter’s pairs count, and are never averaged with a sensor’s peaks', async () => {
    const store = await member();
    await lunches(store, 4, [RICE], [90]);
    for (const day of [5, 6, 7]) {
      await store.save([
        typedAt(jan(`${day} 11:55`), 118),
        mealOf(jan(`${day} 12:00`), [RICE]),
        typedAt(jan(`${day} 14:00`), 164),
      ]);
    }
    expect(foods(store).foods).toMatchObject([{ measure: 'meter', count: 3, meanMgdl: 46 }]);
  });

  test('it follows a late reading and a deleted meal', async () => {
    const store = await member();
    await lunches(store, 4, [RICE], [40, 40, 40]);
    expect(foods(store).foods[0].highestMgdl).toBe(40);
    await addReadings(store, readingsFrom(jan('5 13:02'), [170]));
    expect(foods(store).foods[0].highestMgdl).toBe(70);
    await store.save([{ ...mealOf(jan('5 12:00'), []), body: null }]);
    expect(foods(store).foods).toEqual([]);
  });

  test('a sharp meal is never listed as the gentlest, nor a gentle one as the sharpest', async () => {
    const [high, low] = [await member(), await member()];
    for (const [at, food] of [RICE, BARLEY].entries()) {
      await lunches(high, 4 + at, [food], [80 - at]);
      await lunches(low, 4 + at, [food], [20 - at]);
    }
    expect(foods(high)).toMatchObject({
      gentlestMeals: [],
      sharpestMeals: [{ meanMgdl: 80 }, { meanMgdl: 79 }],
    });
    expect(foods(low)).toMatchObject({ gentlestMeals: [{ meanMgdl: 19 }], sharpestMeals: [] });
  });
});

describe('meal insights', () => {
  test('a sharp meal comes with a swap once its two hours are over, and goes when the meal is moved', async () => {
    const store = await member();
    await eat(store, jan('4 12:00'), [RICE, LEAVES], 72);
    expect(latestInsight(store.logbook, settingAt(jan('4 13:59')))).toBeUndefined();
    expect(latestInsight(store.logbook, settingAt(jan('4 14:01')))).toMatchObject({
      rule: 'sharpMeal',
      day: '2027-01-04',
      outcome: { riseMgdl: 72 },
      swap: { from: { food: { id: 'Rice' } }, to: { id: 'Barley' } },
    });
    await store.save([{ ...mealOf(jan('4 18:00'), [RICE]), id: mealOf(jan('4 12:00'), []).id }]);
    expect(feed(store, 'sharpMeal')).toEqual([]);
  });

  test('a daily food is told of again only when clearly sharper', async () => {
    const store = await member();
    await lunches(store, 4, [RICE], [49, 60, 62, 70, 90, 55]);
    expect(feed(store, 'sharpMeal').map(({ outcome }) => outcome.riseMgdl)).toEqual([60, 90]);
  });

  test('a sweet drink, a mixed dish and a meal with little carbohydrate get a tip, not a far-fetched swap', async () => {
    const store = await member();
    const plates = [
      { ...RICE, id: 'Soda', category: 'cold-drinks' },
      { ...RICE, id: 'Stir-fry', category: 'dishes' },
      { ...RICE, id: 'Omelette', carbsG: 6 },
    ];
    const catalogue = plates.map((food) => ({ ...food, id: `other ${food.id}`, gi: 30 }));
    for (const [at, food] of plates.entries()) await lunches(store, 4 + 2 * at, [food], [70]);
    const sharp = insightsIn(store.logbook, JANUARY, { ...END, catalogue }).filter(({ outcome }) => outcome);
    expect(sharp.map(({ tip, swap }) => swap ?? tip)).toEqual(['littleCarb', 'portion', 'drink']);
  });

  test('a day’s highs share one card, which gives way on Home to the meal behind them', async () => {
    const store = await member();
    await eat(store, jan('4 12:00'), [RICE], 72);
    for (const at of [jan('4 16:00'), jan('4 20:00')]) {
      await store.save([typedAt(at, 270)]);
      await store.save(dueAlerts(store.logbook, Date.parse(at), UTC).changes);
    }
    expect(feed(store, 'alert')).toMatchObject([{ kind: 'veryHigh', day: '2027-01-04', alerts: [{}, {}] }]);
    expect(latestInsight(store.logbook, settingAt(jan('4 22:00'))).rule).toBe('sharpMeal');
  });

  test('a swap that was sharp for this member is not suggested', async () => {
    const store = await member();
    await lunches(store, 4, [BARLEY], [60, 60, 60]);
    await lunches(store, 8, [RICE], [80]);
    expect(feed(store, 'sharpMeal').map(({ swap }) => swap?.to.id)).toEqual([undefined, 'Bulgur']);
  });

  test.each([
    [[20, 25, 30], 'gentler'],
    [[50, 55, 60], 'alike'],
    [[75, 80, 85], 'sharper'],
  ])('a swap with rises of %j turns out %s, once, at its third meal', async (rises, verdict) => {
    const store = await member();
    await lunches(store, 4, [RICE], [55, 60, 65]);
    await lunches(store, 8, [BULGUR], [...rises, rises[0]]);
    expect(feed(store, 'swapResult')).toMatchObject([
      {
        day: '2027-01-10',
        verdict,
        before: { meanMgdl: 60, count: 3 },
        after: { meanMgdl: rises[1], count: 3 },
      },
    ]);
  });

  test('a meal far gentler than usual is praised, once', async () => {
    const store = await member();
    await lunches(store, 4, [RICE], [45, 50, 55]);
    await lunches(store, 7, [BARLEY], [15, 12]);
    expect(feed(store, 'gentleMeal')).toMatchObject([
      { day: '2027-01-07', usual: { meanMgdl: 50, count: 3 } },
    ]);
  });

  test('the feed is the same read day by day as read whole', async () => {
    const store = await member();
    await lunches(store, 1, [RICE], [55, 60, 85, 50, 40, 70, 90, 65, 60, 70, 55, 60]);
    await lunches(store, 13, [BARLEY], [10, 20, 25, 20]);
    const whole = insightsIn(store.logbook, JANUARY, END);
    const daily = daysIn(JANUARY)
      .reverse()
      .flatMap((day) => insightsIn(store.logbook, singleDay(day), settingAt(`${day}T23:59:00Z`)));
    expect(daily).toEqual(whole);
    expect(new Set(whole.map(({ rule }) => rule)).size).toBe(4);
    expect(new Set(whole.map(({ id }) => id)).size).toBe(whole.length);
  });
});

describe('the weekly recap', () => {
  test('averages energy over fully logged days only, on the Monday after', async () => {
    const store = await member();
    const types = ['breakfast', 'lunch', 'dinner'];
    await store.save([
      ...[4, 5, 10].flatMap((day) => types.map((type, at) => mealOf(jan(`${day} 1${at}:00`), [RICE], type))),
      mealOf(jan('7 12:00'), [RICE]),
    ]);
    expect(feed(store, 'habitWeek')).toMatchObject([
      {
        day: '2027-01-11',
        type: 'habit',
        mealDays: 4,
        energy: { days: 3, meanKcal: 900, meanCarbsG: 180, isVeryLow: true, targetKcal: 1716.5 },
      },
    ]);
  });

  test('compares time in range only between well-worn weeks, and ignores sample data', async () => {
    const store = await member();
    await addReadings(store, readingsFrom(jan('4 00:00'), [...level(200, 336), ...level(100, 336)], 15));
    await addReadings(store, readingsFrom(jan('11 00:00'), [...level(60, 168), ...level(100, 504)], 15));
    await addReadings(store, readingsFrom(jan('18 00:00'), level(100, 300), 15));
    await addReadings(store, readingsFrom('2026-12-28T00:00:00Z', level(100, 600), 15), 'sample', 'sample');
    expect(feed(store, 'glucoseWeek')).toMatchObject([
      { day: '2027-01-11', sensor: { inRangePercent: 50 }, sensorBefore: undefined },
      { sensor: { inRangePercent: 75, belowPercent: 25 }, sensorBefore: { inRangePercent: 50 } },
      { sensor: { inRangePercent: 100 }, sensorBefore: undefined },
    ]);
  });

  test('gives a meter’s fasting average apart, and no time in range', async () => {
    const store = await member();
    await store.save([
      ...[110, 120, 130].map((mgdl, at) => typedAt(jan(`${4 + at} 07:00`), mgdl, 'fasting')),
      typedAt(jan('5 14:00'), 190, 'afterMeal'),
    ]);
    expect(feed(store, 'glucoseWeek')).toMatchObject([
      { sensor: undefined, meter: [{ tag: 'fasting', meanMgdl: 120 }] },
    ]);
  });

  test('the feed skips a long silence without skipping the recap before it', async () => {
    const store = await member();
    await store.save([mealOf(jan('6 12:00'), [RICE])]);
    expect(earlierFeedDay(store.logbook, '2027-06-01')).toBe('2027-01-12');
    expect(earlierFeedDay(store.logbook, '2027-01-08')).toBe('2027-01-07');
    expect(earlierFeedDay(store.logbook, '2020-01-01')).toBeUndefined();
  });
});

describe('weight against target', () => {
  async function weighed(weights, profile = {}, editOn20th = {}) {
    const store = await member(profile);
    await store.save(profileChanges({ ...store.logbook.get('profile', 'me'), ...editOn20th }, '2027-01-20'));
    await store.save(
      Object.entries(weights).map(([day, weightKg]) => ({
        kind: 'weight',
        body: { at: jan(`${day} 07:00`), weightKg },
      })),
    );
    return feed(store, 'weight');
  }

  test('is told at a week’s first weigh-in, and when the target is first reached', async () => {
    const told = await weighed({
      4: 76,
      5: 77,
      11: 76.1,
      12: 75,
      18: 74.8,
      20: 74,
      21: 74.4,
      22: 73.9,
      25: 73.8,
    });
    expect(told.map(({ day, course }) => `${day.slice(8)} ${course}`)).toEqual([
      '11 steady',
      '18 closer',
      '20 reached',
      '25 holding',
    ]);
    expect(told[1].changeKg).toBeCloseTo(-1.2);
    expect(told[1].toGoKg).toBeCloseTo(0.8);
  });

  test('a new target or goal leaves earlier insights as they were', async () => {
    const weights = { 4: 80, 11: 79, 25: 78 };
    expect(await weighed(weights, {}, { targetWeightKg: 70 })).toMatchObject([
      { targetKg: 74, toGoKg: 5 },
      { targetKg: 70, toGoKg: 8 },
    ]);
    expect(await weighed(weights, {}, { goal: 'glucose' })).toMatchObject([{ day: '2027-01-11' }]);
  });

  test('going on well past the target is not holding it', async () => {
    const told = await weighed({ 4: 75.5, 11: 74, 18: 73, 25: 72.5 });
    expect(told.map(({ course }) => course)).toEqual(['reached', 'holding', 'below']);
  });

  test('a target above the first weight is not reached by staying under it', async () => {
    expect(await weighed({ 4: 81, 11: 80 }, { targetWeightKg: 85 })).toMatchObject([
      { course: 'further', toGoKg: 5 },
    ]);
  });

  test('gaining past the target, or a target set after years of gain, is not reaching it', async () => {
    expect(await weighed({ 4: 72, 18: 76.5 })).toMatchObject([{ course: 'further', toGoKg: 2.5 }]);
    expect(await weighed({ 4: 95, 18: 94 }, { targetWeightKg: 85 })).toMatchObject([
      { course: 'closer', toGoKg: 9 },
    ]);
  });

  test('fast loss and underweight get a caution, and a glucose goal hears nothing of weight', async () => {
    expect(await weighed({ 4: 80, 18: 76 })).toMatchObject([{ caution: 'fast' }]);
    expect(await weighed({ 4: 60, 18: 59 })).toMatchObject([{ caution: 'underweight' }]);
    expect(await weighed({ 4: 80, 18: 79 }, { goal: 'glucose' })).toEqual([]);
  });
});
