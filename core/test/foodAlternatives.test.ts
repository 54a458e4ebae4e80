import { expect, test } from 'bun:test';
import { lowerGiAlternatives } from '../src/foods/alternatives';
import { lastPortions } from '../src/foods/recent';
import { snapshotOf } from '../src/foods/snapshot';
import { namedFood } from './support/foods';
import { logbookWith, testFood, testMeal } from './support/records';

const eaten = namedFood('Eaten', { gi: 80, sugarG: 1, servings: [{ label: '1 bowl', grams: 40 }] });
const offered = (...others) => lowerGiAlternatives(eaten, 100, [eaten, ...others]);
const namesOf = ({ list }) => list.map(({ food }) => food.name);

test('the swap that saves most comes first, with its change in load and energy', () => {
  const swaps = offered(namedFood('A little', { gi: 70 }), namedFood('A lot', { gi: 40, kcalPer100g: 180 }));
  expect(namesOf(swaps)).toEqual(['A lot', 'A little']);
  expect(swaps.list[0]).toMatchObject({ grams: 100, load: 14.4, loadChange: -14.4, kcalChange: -20 });
});

test.each([
  ['another category', 'Other', { category: 'fruit' }],
  ['the same GI', 'Other', { gi: 80 }],
  ['a GI within measuring error', 'Other', { gi: 77 }],
  ['a need for cooking', 'Other, dry', {}],
  ['a known effect on medicines', 'Grapefruit', {}],
  ['no GI', 'Other', { gi: null }],
  ['a higher load', 'Other', { gi: 70, carbsG: 60 }],
  ['added fat', 'Other', { fatG: 15 }],
  ['added sugar', 'Other', { sugarG: 25 }],
  ['sugar in its name', 'Other, candied', {}],
])('a food with %s is not offered', (_, name, figures) => {
  expect(namesOf(offered(namedFood(name, { gi: 40, ...figures })))).toEqual([]);
});

test("a wet food replaces a dry one serving for serving, also for a meal's snapshot", () => {
  const wet = namedFood('Wet', { gi: 50, kcalPer100g: 35, carbsG: 7, fiberG: 1, fatG: 0 });
  const dry = { ...eaten, carbsG: 80 };
  const catalogue = [dry, { ...wet, servings: [{ label: '1 bowl', grams: 240 }] }];
  expect(lowerGiAlternatives(snapshotOf(dry), 20, catalogue).list[0].grams).toBe(120);
});

test.each([
  ['notMeasured', { gi: null }],
  ['littleCarb', { gi: null, carbsG: 4 }],
  ['noCategory', { category: 'other' }],
  ['lowest', { gi: 50 }],
  ['noneBetter', { gi: 55, carbsG: 30 }],
])('an empty list says why: %s', (reason, figures) => {
  const catalogue = [namedFood('Peer', { gi: 50 }), namedFood('Odd', { gi: 5, category: 'other' })];
  expect(lowerGiAlternatives(testFood(figures), 100, catalogue)).toEqual({ list: [], reason });
});

test('recent foods come latest first with their last portions, without deleted custom foods', async () => {
  const mealOf = (eatenAt, id, grams) => ({
    kind: 'meal',
    body: testMeal(eatenAt, grams, {
      items: [
        { food: testFood({ id }), grams },
        { kcal: 1, carbsG: 0 },
      ],
    }),
  });
  const logbook = await logbookWith([
    mealOf('2027-01-03T08:00:00Z', 'oats', 40),
    mealOf('2027-01-04T08:00:00Z', 'rice', 150),
    mealOf('2027-01-05T08:00:00Z', 'oats', 55),
    mealOf('2027-01-05T09:00:00Z', 'gone', 10),
    { kind: 'customFood', id: 'gone', body: namedFood('Gone') },
    { kind: 'customFood', id: 'gone', body: null },
  ]);
  expect([...lastPortions(logbook)].map(([id, { grams }]) => [id, grams])).toEqual([
    ['oats', 55],
    ['rice', 150],
  ]);
});
