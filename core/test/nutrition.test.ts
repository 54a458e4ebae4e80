import { describe, expect, test } from 'bun:test';
import fc from 'fast-check';
import { withoutPartAt, withPartAdded, withPartAt } from '../src/meals/plate';
import { totalsOn } from '../src/nutrition/dayTotals';
import { energyBalanceOn } from '../src/nutrition/energyBalance';
import { guideAmounts } from '../src/nutrition/guideAmounts';
import { mealLoad } from '../src/nutrition/mealLoad';
import { totalsOf } from '../src/nutrition/totals';
import { weekIntake } from '../src/nutrition/week';
import { logbookWith, newStore, onboardedChanges, testFood, testMeal } from './support/records';

const meal = (eatenAt, grams, id?) => ({ kind: 'meal', id, body: testMeal(eatenAt, grams) });

describe('totals', () => {
  test('a portion holds per 100 g × grams / 100', () => {
    expect(totalsOf([{ food: testFood(), grams: 150 }])).toEqual({
      kcal: 300,
      carbs: 60,
      protein: 7.5,
      fat: 3,
      fiber: 6,
    });
  });

  test('parts are summed unrounded', () => {
    const crumb = { food: testFood({ kcalPer100g: 40 }), grams: 1 };
    expect(totalsOf(Array(10).fill(crumb)).kcal).toBeCloseTo(4, 10);
  });

  test('a quick entry adds energy and carbohydrate alone', () => {
    expect(totalsOf([{ kcal: 220, carbsG: 30 }])).toEqual({
      kcal: 220,
      carbs: 30,
      protein: 0,
      fat: 0,
      fiber: 0,
    });
  });

  test('correcting a past portion lowers that day and leaves one meal', async () => {
    const store = newStore();
    await store.save([meal('2027-01-05T12:00:00+00:00', 1500, 'lunch')]);
    expect(totalsOn(store.logbook, '2027-01-05').kcal).toBe(3000);
    await store.save([meal('2027-01-05T12:00:00+00:00', 150, 'lunch')]);
    expect(totalsOn(store.logbook, '2027-01-05').kcal).toBe(300);
    expect(store.logbook.list('meal')).toHaveLength(1);
  });

  test('a snack just after midnight counts on the local day, not the UTC one', async () => {
    const logbook = await logbookWith([meal('2027-01-06T00:30:00+01:00', 150)]);
    expect([totalsOn(logbook, '2027-01-05').kcal, totalsOn(logbook, '2027-01-06').kcal]).toEqual([0, 300]);
  });

  test('a day’s total equals the sum of its items after any edits', async () => {
    const days = ['2027-01-04', '2027-01-05', '2027-01-06'];
    const foods = [37.3, 200, 884].map((kcalPer100g, index) =>
      testFood({ id: `food-${index}`, kcalPer100g }),
    );
    const edit = fc.record({
      action: fc.constantFrom('add', 'add', 'replace', 'remove', 'move', 'delete', 'undo'),
      id: fc.constantFrom('a', 'b', 'c'),
      day: fc.constantFrom(...days),
      place: fc.nat(),
      part: fc.oneof(
        fc.record({ food: fc.constantFrom(...foods), grams: fc.double({ min: 1, max: 2000, noNaN: true }) }),
        fc.record({ kcal: fc.nat(900), carbsG: fc.nat(90) }),
      ),
    });
    const kcalOf = (part) => (part.food ? (part.food.kcalPer100g * part.grams) / 100 : part.kcal);

    await fc.assert(
      fc.asyncProperty(fc.array(edit, { minLength: 10, maxLength: 40 }), async (edits) => {
        const store = newStore();
        await store.save(onboardedChanges());
        // Kept beside the store by adding and subtracting, with none of the code under test.
        let ledger = {};
        let last = { ledger, undo: [] };
        for (const { action, id, day, place, part } of edits) {
          const held = store.logbook.get('meal', id);
          const items = held?.items ?? [];
          const index = place % (items.length || 1);
          const { kcal = 0, on = day } = ledger[id] ?? {};
          const taken = items[index] ? kcalOf(items[index]) : 0;
          if (action === 'undo') {
            await store.save(last.undo);
            ledger = last.ledger;
          } else {
            const [nextItems, nextKcal, nextDay] = {
              add: [withPartAdded(items, part), kcal + kcalOf(part), on],
              replace: [withPartAt(items, index, part), kcal - taken + kcalOf(part), on],
              remove: [withoutPartAt(items, index), kcal - taken, on],
              move: [items, kcal, day],
              delete: [[], 0, on],
            }[action];
            const body =
              nextItems.length > 0 ? testMeal(`${nextDay}T23:30:00-05:00`, 0, { items: nextItems }) : null;
            last = { ledger, undo: (await store.save([{ kind: 'meal', id, body }])).undo };
            ledger = { ...ledger, [id]: { kcal: nextKcal, on: nextDay } };
          }
          for (const { day: each, totals } of weekIntake(store.logbook, days[2]).days) {
            const expected = Object.values(ledger).reduce(
              (sum, row) => sum + (row.on === each ? row.kcal : 0),
              0,
            );
            expect(totalsOn(store.logbook, each).kcal).toBeCloseTo(expected, 6);
            expect(totals?.kcal ?? 0).toBeCloseTo(expected, 6);
          }
        }
      }),
      { seed: 4, numRuns: 40 },
    );
  });
});

describe('the day’s balance', () => {
  const run = {
    activity: 'Running',
    met: 8,
    minutes: 30,
    kcal: 320,
    startedAt: '2027-01-06T07:00:00+00:00',
    source: 'manual',
  };

  test('what is left is the target plus burned less eaten, in the whole figures shown', async () => {
    const logbook = await logbookWith([
      ...onboardedChanges(),
      meal('2027-01-06T12:00:00+00:00', 150.2),
      { kind: 'exercise', body: run },
    ]);
    expect(energyBalanceOn(logbook, '2027-01-06')).toEqual({
      eaten: 300,
      burned: 320,
      budget: { target: 1717, allowance: 2037, left: 1737 },
    });
  });

  test('with no weight on record there is no target, but intake still counts', async () => {
    const logbook = await logbookWith([meal('2027-01-06T12:00:00+00:00', 150)]);
    expect(energyBalanceOn(logbook, '2027-01-06')).toEqual({ eaten: 300, burned: 0 });
  });

  test('the guide amounts hold the whole target', () => {
    expect(guideAmounts(1800)).toEqual({ carbs: 202.5, protein: 90, fat: 70, fiber: 25.2 });
  });
});

describe('a meal’s load', () => {
  const rated = (grams) => ({ food: testFood(), grams });
  const unrated = (grams) => ({ food: testFood({ gi: null }), grams });

  test('sums GI × carbohydrate less fibre', () => {
    const { load, level, coverage } = mealLoad([rated(50), { food: testFood({ gi: 30 }), grams: 50 }]);
    expect(load).toBeCloseTo(16.2, 10);
    expect([level, coverage]).toEqual(['medium', 'whole']);
  });

  test('is never called low while carbohydrate without a GI could raise it', () => {
    expect(mealLoad([rated(20), unrated(100)])).toMatchObject({
      coverage: 'part',
      unratedCarbsG: 36,
      level: undefined,
    });
  });

  test('keeps its level where the missing part cannot change it', () => {
    expect(mealLoad([rated(150), unrated(100)])).toMatchObject({ coverage: 'part', level: 'high' });
    expect(mealLoad([rated(20), unrated(10)])).toMatchObject({ coverage: 'part', level: 'low' });
  });

  test('is unknown for a quick entry, and whole for food with no carbohydrate', () => {
    expect(mealLoad([{ kcal: 220, carbsG: 30 }])).toMatchObject({ coverage: 'none', unratedCarbsG: 30 });
    expect(mealLoad([{ food: testFood({ gi: null, carbsG: 0, fiberG: 0 }), grams: 150 }])).toMatchObject({
      coverage: 'whole',
      load: 0,
    });
  });
});

describe('a week', () => {
  test('averages leave out days with nothing logged, and each day keeps its target', async () => {
    const logbook = await logbookWith([
      ...onboardedChanges(),
      { kind: 'weight', body: { at: '2027-01-05T08:00:00+00:00', weightKg: 70 } },
      meal('2026-12-30T12:00:00+00:00', 2000),
      meal('2026-12-31T12:00:00+00:00', 500),
      meal('2027-01-06T08:00:00+00:00', 400),
      meal('2027-01-06T12:00:00+00:00', 600),
    ]);
    const week = weekIntake(logbook, '2027-01-06');
    expect(week.days.map(({ totals }) => totals?.kcal ?? null)).toEqual([
      1000,
      null,
      null,
      null,
      null,
      null,
      2000,
    ]);
    expect(week).toMatchObject({ loggedDays: 2, average: { kcal: 1500, carbs: 300 } });
    expect(week.averageTarget.kcal).toBeCloseTo((1716.5 + 1586.5) / 2, 6);
  });

  test('has no average when nothing was logged', async () => {
    expect(weekIntake(await logbookWith(onboardedChanges()), '2027-01-06').average).toBeUndefined();
  });
});
