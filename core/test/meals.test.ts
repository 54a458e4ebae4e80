import { describe, expect, test } from 'bun:test';
import { foodFromSnapshot } from '../src/foods/snapshot';
import { draftToResume } from '../src/meals/drafts';
import { mealEdited } from '../src/meals/edits';
import { guessMealType, latestMeals, usualMealTime } from '../src/meals/habits';
import { mealPlans, openPlansOn, planEaten } from '../src/meals/plans';
import { bestSwap } from '../src/meals/planSwap';
import { withPartAdded } from '../src/meals/plate';
import { carbsFitEnergy } from '../src/meals/quickEntry';
import { mealCopiedTo, repeatableMeals } from '../src/meals/repeats';
import { mealTiming } from '../src/meals/timing';
import { totalsOf } from '../src/nutrition/totals';
import { shiftDay } from '../src/time/day';
import { fixedZone, namedZone } from '../src/time/zone';
import { logbookWith, newStore, testFood, testMeal } from './support/records';

const UTC = fixedZone(0);
const TODAY = '2027-01-06';
const at = (time, daysAgo = 0) => `${shiftDay(TODAY, -daysAgo)}T${time}:00+00:00`;
const portion = (id, grams = 100, overrides = {}) => ({ food: testFood({ id, ...overrides }), grams });
const eaten = (mealType, time, daysAgo, items = [portion('oats')]) => ({
  mealType,
  eatenAt: at(time, daysAgo),
  items,
});
const habit = (mealType, time) => [1, 2, 3].map((daysAgo) => eaten(mealType, time, daysAgo));

describe('a new meal’s type and time', () => {
  test.each([
    ['03:59', 'snack'],
    ['04:00', 'breakfast'],
    ['11:00', 'lunch'],
    ['15:00', 'snack'],
    ['17:00', 'dinner'],
    ['22:00', 'snack'],
  ])('with no history, %s is %s', (time, type) => expect(guessMealType([], at(time))).toBe(type));

  test('three meals make a habit, which beats the hour, also across midnight', () => {
    expect(guessMealType(habit('breakfast', '11:30'), at('11:45'))).toBe('breakfast');
    expect(guessMealType(habit('breakfast', '11:30').slice(1), at('11:45'))).toBe('lunch');
    expect(guessMealType(habit('dinner', '23:40'), at('00:15'))).toBe('dinner');
  });

  test('food soon after a meal is more of it, and later is a snack', () => {
    const history = [eaten('breakfast', '07:30', 0)];
    expect(guessMealType(history, at('07:50'))).toBe('breakfast');
    expect(guessMealType(history, at('10:00'))).toBe('snack');
  });

  test('last night’s late dinner does not use up tonight’s', () => {
    expect(guessMealType([eaten('dinner', '00:20', 0)], at('19:00'))).toBe('dinner');
  });

  test('the usual time of dinners around midnight is not noon', () => {
    const history = ['23:30', '00:10', '23:50'].map((time, index) => eaten('dinner', time, index + 1));
    expect(usualMealTime(history, 'dinner')).toBe('23:50');
  });

  test('breakfast logged in the evening is offered its usual time, and keeps a chosen one', () => {
    const history = habit('breakfast', '07:30');
    expect(mealTiming(history, { mealType: 'breakfast' }, at('21:00'), UTC)).toEqual({
      mealType: 'breakfast',
      eatenAt: at('21:00'),
      likelierAt: at('07:30'),
    });
    expect(mealTiming(history, { eatenAt: at('07:10') }, at('21:00'), UTC)).toEqual({
      mealType: 'breakfast',
      eatenAt: at('07:10'),
    });
    expect(mealTiming(history, { mealType: 'dinner' }, at('09:00'), UTC).likelierAt).toBeUndefined();
  });

  test('a past day starts with its first missing meal, at the usual time', () => {
    expect(mealTiming([eaten('breakfast', '07:30', 1)], { day: '2027-01-05' }, at('21:00'), UTC)).toEqual({
      mealType: 'lunch',
      eatenAt: at('12:30', 1),
    });
  });

  test('habits are read from a bounded number of meals, none later than the day', async () => {
    const logbook = await logbookWith(
      Array.from({ length: 150 }, (_, days) => ({ kind: 'meal', body: eaten('lunch', '12:00', days) })),
    );
    const history = latestMeals(logbook, '2027-01-05');
    expect([history.length, history[0].eatenAt]).toEqual([100, at('12:00', 1)]);
  });
});

describe('having a meal again', () => {
  test('yesterday’s comes first, then the frequent, each with its latest portions', () => {
    const history = [
      eaten('dinner', '19:00', 1, [portion('fish')]),
      eaten('lunch', '12:00', 1, [portion('soup')]),
      eaten('lunch', '12:00', 2, [portion('wrap')]),
      eaten('lunch', '12:00', 3, [portion('rice', 180), portion('beans')]),
      eaten('lunch', '12:00', 4, [portion('beans'), portion('rice', 90)]),
    ];
    expect(
      repeatableMeals(history, 'lunch', TODAY).map(({ latest, times, sameAsYesterday }) => [
        latest,
        times,
        sameAsYesterday,
      ]),
    ).toEqual([
      [history[1], 1, true],
      [history[3], 2, false],
      [history[2], 1, false],
    ]);
  });

  test('a copy keeps the wall time across a clock change, and never lies in the future', async () => {
    const logbook = await logbookWith([]);
    const dinner = testMeal('2027-03-13T19:00:00-05:00', 150, { planId: 'plan' });
    const copy = (now) =>
      mealCopiedTo(logbook, dinner, '2027-03-14', Date.parse(now), namedZone('America/New_York'));
    expect(copy('2027-03-20T00:00:00Z')).toEqual(testMeal('2027-03-14T19:00:00-04:00'));
    expect(copy('2027-03-14T14:00:00Z').eatenAt).toBe('2027-03-14T10:00:00-04:00');
  });

  test('a corrected custom food counts from then on, and never changes a past meal', async () => {
    const store = newStore();
    const custom = (body) => ({ kind: 'customFood', id: 'test-food', body });
    await store.save([
      { kind: 'meal', id: 'old', body: testMeal(at('12:00', 1)) },
      { kind: 'mealPlan', body: { ...testMeal(at('12:00')), time: '12:00', weekdays: [3], goalTag: 'both' } },
      custom({ ...testFood({ kcalPer100g: 250 }), servings: [] }),
    ]);
    const old = () => store.logbook.get('meal', 'old');
    expect(totalsOf(mealCopiedTo(store.logbook, old(), TODAY, Date.parse(at('13:00')), UTC).items).kcal).toBe(
      375,
    );
    expect(totalsOf(mealPlans(store.logbook)[0].items).kcal).toBe(375);
    await store.save([custom(null)]);
    expect([totalsOf(old().items).kcal, old().items[0].food.name]).toEqual([300, 'Test food']);
  });
});

describe('the plate', () => {
  test('a second helping joins the first, up to the largest portion', () => {
    expect(withPartAdded([portion('rice', 150)], portion('rice', 50))).toEqual([portion('rice', 200)]);
    expect(withPartAdded([portion('rice', 1900)], portion('rice', 150))).toHaveLength(2);
  });

  test('a quick entry with its two figures swapped is caught', () => {
    expect(carbsFitEnergy({ kcal: 60, carbsG: 450 })).toBe(false);
    expect(carbsFitEnergy({ kcal: 100, carbsG: 26 })).toBe(true);
  });
});

describe('an unfinished meal', () => {
  const draft = { ...eaten('lunch', '12:30', 0), id: 'draft', changedMs: Date.parse(at('12:32')) };
  const resumed = (request, now) => draftToResume([draft], request, now.slice(0, 10), Date.parse(now));

  test('is carried on with soon after', () => expect(resumed({}, at('13:30'))).toBe(draft));

  test('takes in no food from a later meal, another type or another day', () => {
    expect(resumed({}, at('19:00'))).toBeUndefined();
    expect(resumed({}, at('12:30', -1))).toBeUndefined();
    expect(resumed({ mealType: 'snack' }, at('12:40'))).toBeUndefined();
    expect(resumed({ day: '2027-01-05' }, at('12:40'))).toBeUndefined();
    expect(resumed({ eatenAt: at('08:00') }, at('12:40'))).toBeUndefined();
  });
});

describe('a planned meal', () => {
  const plan = {
    id: 'plan',
    mealType: 'lunch',
    time: '12:45',
    weekdays: [3],
    goalTag: 'both',
    items: [portion('rice')],
  };
  async function planned() {
    const store = newStore();
    await store.save([{ kind: 'mealPlan', id: plan.id, body: plan }]);
    const log = (time) => store.save([planEaten(store.logbook, plan, Date.parse(at(time)), UTC)]);
    return { store, logbook: store.logbook, log };
  }

  test('is due on its weekdays only, until it is logged', async () => {
    const { logbook, log } = await planned();
    expect(['2027-01-05', TODAY].map((day) => openPlansOn(logbook, day).length)).toEqual([0, 1]);
    await log('13:00');
    expect([TODAY, '2027-01-13'].map((day) => openPlansOn(logbook, day).length)).toEqual([0, 1]);
  });

  test('is eaten at its time, or now if that is earlier, and logging it twice makes one meal', async () => {
    const { logbook, log } = await planned();
    await log('12:10');
    expect(logbook.list('meal').map(({ eatenAt }) => eatenAt)).toEqual([at('12:10')]);
    await log('21:00');
    expect(logbook.list('meal').map(({ eatenAt }) => eatenAt)).toEqual([at('12:45')]);
  });

  test.each([
    ['to another day', 1],
    ['away and back', 0],
  ])('does not overwrite its earlier meal that was moved %s', async (_, daysAgo) => {
    const { store, logbook, log } = await planned();
    const [id] = (await log('13:00')).ids;
    await store.save([{ kind: 'meal', id, body: eaten('lunch', '12:45', daysAgo) }]);
    await log('13:05');
    expect(logbook.list('meal')).toHaveLength(2);
  });

  test('is settled by the same foods logged by hand, but not by others', async () => {
    const { store, logbook } = await planned();
    await store.save([{ kind: 'meal', body: eaten('lunch', '12:00', 0, [portion('tea')]) }]);
    expect(openPlansOn(logbook, TODAY)).toHaveLength(1);
    await store.save([{ kind: 'meal', body: eaten('lunch', '12:50', 0, [portion('rice', 180)]) }]);
    expect(openPlansOn(logbook, TODAY)).toHaveLength(0);
  });

  test('is offered the swap that saves the most load, and none for low-GI food', () => {
    const catalogue = [foodFromSnapshot(testFood({ id: 'barley', gi: 30 }))];
    const parts = [
      portion('small', 50, { gi: 80 }),
      portion('large', 200, { gi: 70 }),
      { kcal: 90, carbsG: 9 },
    ];
    expect(bestSwap(parts, catalogue)).toMatchObject({
      index: 1,
      to: { food: { id: 'barley' }, grams: 200 },
    });
    expect(bestSwap([portion('pasta', 200, { gi: 50 })], catalogue)).toBeUndefined();
  });
});

describe('an edit of a logged meal', () => {
  async function editing(elsewhere, here) {
    const store = newStore();
    const body = testMeal(at('12:00'), 150, { planId: 'plan' });
    await store.save([{ kind: 'meal', id: 'lunch', body }]);
    const opened = store.logbook.get('meal', 'lunch');
    await store.save([{ kind: 'meal', id: 'lunch', body: elsewhere && { ...body, ...elsewhere } }]);
    await store.save((logbook) => [mealEdited(logbook, opened, { ...opened, ...here })]);
    return store.logbook.get('meal', 'lunch');
  }

  test('keeps what another device changed meanwhile', async () => {
    const items = [portion('rice', 80)];
    expect(await editing({ items }, { eatenAt: at('12:30') })).toMatchObject({
      items,
      eatenAt: at('12:30'),
      planId: 'plan',
    });
  });

  test('is not lost to a deletion elsewhere', async () => {
    expect(await editing(null, { mealType: 'dinner' })).toMatchObject({
      mealType: 'dinner',
      items: [{ grams: 150 }],
    });
  });

  test('leaves its plan when moved to another day', async () => {
    expect((await editing({}, { eatenAt: at('12:00', 1) })).planId).toBeUndefined();
  });
});
