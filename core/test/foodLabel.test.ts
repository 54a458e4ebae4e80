import { expect, test } from 'bun:test';
import { bareFigure, kcalIfKilojoules, labelFrom, labelProblem, per100gFrom } from '../src/foods/label';
import { availableCarbsOf, totalsOf } from '../src/nutrition/totals';
import { per100gSchema } from '../src/schemas/food';
import { testFood } from './support/records';

const label = (figures) => ({
  ...{ perGrams: 100, kcal: 200, carbs: 0, protein: 0, fat: 0, fiber: null, fiberApart: false },
  ...figures,
});
const eaten = (figures, grams) => [{ food: testFood(per100gFrom(label(figures))), grams }];

test('fibre listed apart from carbohydrate is not taken off twice', () => {
  const figures = { carbs: 8, fiber: 12, fiberApart: true };
  expect(labelProblem(label(figures))).toBeUndefined();
  expect(availableCarbsOf(eaten(figures, 100))).toBe(8);
});

test('a label for one serving is stored per 100 g', () => {
  const figures = { perGrams: 30, kcal: 120 };
  expect(per100gFrom(label(figures)).kcalPer100g).toBe(400);
  expect(totalsOf(eaten(figures, 45)).kcal).toBe(180);
});

test.each([
  [{ kcal: 1500 }, { code: 'energyInKilojoules', kcal: 359 }],
  [
    { kcal: 500, perGrams: 30 },
    { code: 'energyInKilojoules', kcal: 120 },
  ],
  [{ kcal: 5000 }, { code: 'tooMuchEnergy' }],
  [{ carbs: 8, fiber: 12 }, { code: 'moreFiberThanCarbs' }],
  [
    { carbs: 70, protein: 40 },
    { code: 'heavierThanFood', grams: 110 },
  ],
  [
    { kcal: 50, fat: 40 },
    { code: 'tooLittleEnergy', kcal: 360 },
  ],
])('the impossible label %j is refused', (figures, problem) => {
  expect(labelProblem(label(figures))).toMatchObject(problem);
});

test("a label's rounding is allowed for, and what is stored stays possible", () => {
  const oil = label({ perGrams: 13, kcal: 120, fat: 14 });
  expect(labelProblem(oil)).toBeUndefined();
  expect(per100gSchema.safeParse(per100gFrom(oil)).success).toBe(true);
});

test('kilojoules that could pass for kcal get a hint', () => {
  const yogurt = { carbs: 5, protein: 4, fat: 3 };
  expect(kcalIfKilojoules(label({ ...yogurt, kcal: 264 }))).toBe(63);
  expect(kcalIfKilojoules(label({ ...yogurt, kcal: 63 }))).toBeUndefined();
  expect(kcalIfKilojoules(label({ kcal: 0 }))).toBeUndefined();
});

test('a stored food gives back the label that was typed', () => {
  const typed = label({
    perGrams: 33,
    kcal: 127,
    carbs: 7.3,
    protein: 2.1,
    fat: 9,
    fiber: 8.2,
    fiberApart: true,
  });
  expect(labelFrom(per100gFrom(typed), 33, true)).toEqual(typed);
});

test.each([
  ['12g', 'g', '12'],
  [' 3,5 g ', 'g', '3,5'],
  ['<0.5g', 'g', '0.5'],
  ['Less than 1 g', 'g', '1'],
  ['Trace', 'g', '0'],
  ['2/3 cup (55g)', 'g', '55'],
  ['250 ml', 'g', '250'],
  ['1046kJ/250kcal', 'kcal', '250'],
  ['120 Calories', 'kcal', '120'],
])('%p as a label prints it, in %s, is %p', (printed, unit, figure) => {
  expect(bareFigure(printed, unit)).toBe(figure);
});

test.each([
  ['500 mg', 'g'],
  ['1 oz', 'g'],
  ['1/2 g', 'g'],
  ['-5 g', 'g'],
  ['1046 kJ', 'kcal'],
])('%p is not read as a number of %s', (printed, unit) => expect(bareFigure(printed, unit)).toBe(printed));
