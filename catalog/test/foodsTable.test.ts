import { expect, test } from 'bun:test';
import { toEverydayFood } from '../src/build/foods';
import { parseFoodTable } from '../src/build/foodTables';
import Papa from 'papaparse';

const DAL = {
  id: 'dal',
  name: 'Dal',
  other_names: 'dhal; daal',
  category: 'legumes',
  servings: '1 cup = 240; ½ cup = 120',
  servings_from: '',
  nutrients_from: 'fndds 41305050',
  kcal: '145',
  carbs: '19',
  protein: '8',
  fat: '4',
  fiber: '7',
  sugar: '0',
  gi: '',
  gi_source: '',
  gi_row: '',
  gi_tested_food: '',
};
const NO_FIGURES = { kcal: '', carbs: '', protein: '', fat: '', fiber: '', sugar: '' };

const build = (cells) =>
  toEverydayFood(parseFoodTable('dishes.csv', Papa.unparse([{ ...DAL, ...cells }]))[0], new Map());

test('a row becomes a food', () => {
  expect(build({})).toMatchObject({
    otherNames: ['dhal', 'daal'],
    servings: [
      { label: '1 cup', grams: 240 },
      { label: '½ cup', grams: 120 },
    ],
    kcalPer100g: 145,
    sugarG: 0,
    gi: null,
  });
});

test.each([
  ['a GI without a source', { gi: '30' }, 'dishes.csv, line 2: A GI comes with its source'],
  ['a missing figure', { fat: '' }, 'line 2: An FNDDS food gives all six figures'],
  ['figures beside an SR28 number', { nutrients_from: 'sr28 16070' }, 'an SR28 food none'],
  ['an unknown SR28 number', { ...NO_FIGURES, nutrients_from: 'sr28 99999' }, 'SR28 has no food 99999'],
  ['an unknown category', { category: 'pulses' }, 'line 2: category'],
  ['a serving without a weight', { servings: '1 cup' }, 'line 2: servings'],
  ['an impossible figure', { kcal: '1450' }, 'Food dal: kcalPer100g'],
])('the build refuses %s', (_, cells, message) => {
  expect(() => build(cells)).toThrow(message);
});
