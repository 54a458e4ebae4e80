import { describe, expect, test } from 'bun:test';
import fc from 'fast-check';
import { isLowGi } from '../src/foods/giStatus';
import { indexFoods } from '../src/foods/search/foodIndex';
import { foodsToAdd, searchFoods } from '../src/foods/search/searchFoods';
import { namedFood } from './support/foods';

const everyday = indexFoods(
  [
    namedFood('Banana bread'),
    namedFood('Banana, raw'),
    namedFood('Rice cakes'),
    namedFood('Brown rice, cooked', { gi: 50 }),
    namedFood('White rice, cooked', { otherNames: ['rice'] }),
    namedFood('Jalapeño'),
    namedFood('Strawberries'),
    namedFood('Tomato'),
    namedFood('Carrots, raw'),
    namedFood('Carrots, boiled'),
    namedFood('Milk chocolate'),
    namedFood('Chocolate milk'),
    namedFood('Milk'),
    namedFood('Latte', { otherNames: ['coffee with milk'] }),
    namedFood('Cornflakes'),
    namedFood('Ice cream'),
    namedFood('Zucchini'),
    namedFood('Egg, boiled'),
    namedFood('Eggplant'),
    namedFood('Beef'),
    namedFood('Beer'),
    namedFood('Toast'),
    namedFood('Butter'),
    namedFood('Cola'),
    namedFood('Diet cola'),
    namedFood('Cantaloupe'),
    namedFood('Feta', { category: 'cheese' }),
    namedFood('Cheese pizza'),
    namedFood('Corn pops'),
    namedFood('Popcorn'),
  ],
  'everyday',
);
const further = indexFoods([namedFood('Rice'), namedFood('Coca'), namedFood('Rice, wild, raw')], 'further');
const own = indexFoods(
  [namedFood('Crème fraîche'), namedFood("Nan's rice pudding"), namedFood('豆腐')],
  'own',
);

const names = (query, options = {}, indexes = [everyday, further]) =>
  searchFoods(indexes, query, options).foods.map(({ name }) => name);

describe('the first result', () => {
  test.each([
    ['the plain food', 'banana', 'Banana, raw'],
    ['the food that a bare word means', 'rice', 'White rice, cooked'],
    ['words in order', 'white rice', 'White rice, cooked'],
    ['words out of order', 'rice white', 'White rice, cooked'],
    ['an order that matters', 'chocolate milk', 'Chocolate milk'],
    ['the other order', 'milk chocolate', 'Milk chocolate'],
    ['a prefix', 'stra', 'Strawberries'],
    ['several prefixes', 'bro ri', 'Brown rice, cooked'],
    ['a whole word before a longer one', 'egg', 'Egg, boiled'],
    ['a prefix that is also a container', 'can', 'Cantaloupe'],
    ['a singular', 'strawberry', 'Strawberries'],
    ['a plural', 'tomatoes', 'Tomato'],
    ['no accent', 'jalapeno', 'Jalapeño'],
    ['capitals and full-width letters', 'ＢＡＮＡＮＡ', 'Banana, raw'],
    ['one typo', 'tomsto', 'Tomato'],
    ['two typos', 'zuchinni', 'Zucchini'],
    ['swapped letters', 'mlik', 'Milk'],
    ['a British word', 'courgettes', 'Zucchini'],
    ['a space too many', 'corn flakes', 'Cornflakes'],
    ['a space too few', 'icecream', 'Ice cream'],
    ['a space that makes another name', 'pop corn', 'Popcorn'],
    ['the kind of food added', 'feta cheese', 'Feta'],
    ['a count', '2 eggs', 'Egg, boiled'],
    ['a measure', '1/2 cup of brown rice 100g', 'Brown rice, cooked'],
    ['a way of cooking', 'grilled tomato', 'Tomato'],
    ['another way of cooking', 'roasted carrots', 'Carrots, boiled'],
    ['a food with something on it', 'toast with butter', 'Toast'],
    ['a denial', 'toast no butter', 'Toast'],
    ['a phrase for "diet"', 'sugar-free cola', 'Diet cola'],
    ['an unknown brand', 'Acme cornflakes', 'Cornflakes'],
    ['a rare food spelt right before a common one misspelt', 'coca', 'Coca'],
  ])('is right for %s', (_, query, expected) => expect(names(query)[0]).toBe(expected));
});

test('a word that is spelt right brings up no look-alikes', () => {
  expect(names('beer')).toEqual(['Beer']);
});

test('a near match is a food that a part of the query names in full', () => {
  expect(names('homestyle banana loaf cakes')).toEqual(['Banana, raw']);
  expect(names('tomato toast')).toEqual(['Toast', 'Tomato']);
});

test('words scattered over the names of another food do not find it', () => {
  const index = indexFoods([namedFood('Cauliflower, raw', { otherNames: ['cauliflower rice'] })], 'everyday');
  expect(names('raw rice', {}, [index])).toEqual([]);
  expect(names('raw cauliflower rice', {}, [index])).toEqual(['Cauliflower, raw']);
});

test('meat comes cooked unless the query says raw', () => {
  const meats = ['Quail, raw', 'Quail, meat and skin, roasted'].map((name) =>
    namedFood(name, { category: 'meat' }),
  );
  expect(names('quail', {}, [indexFoods(meats, 'further')])[0]).toMatch(/roasted/);
  expect(names('raw quail', {}, [indexFoods(meats, 'further')])).toEqual(['Quail, raw']);
});

test("USDA's foods come below the everyday ones, however well they match", () => {
  expect(names('rice').slice(-2)).toEqual(['Rice', 'Rice, wild, raw']);
});

test('custom foods are found without their accents and in any script, and come first', () => {
  expect(names('CREME', {}, [own, everyday])[0]).toBe('Crème fraîche');
  expect(names('豆腐', {}, [own, everyday])).toEqual(['豆腐']);
  expect(names('rice', {}, [own, everyday])[0]).toBe("Nan's rice pudding");
});

test('a recent food comes first, unless the word is only a part of another of its names', () => {
  const recentIds = new Set(['Rice, wild, raw', 'Latte']);
  expect(names('rice', { recentIds })[0]).toBe('Rice, wild, raw');
  expect(names('milk', { recentIds })[0]).toBe('Milk');
});

test('a filter leaves only the matches that pass it', () => {
  expect(names('rice', { only: isLowGi })).toEqual(['Brown rice, cooked']);
});

test.each([
  ['rice', 'found'],
  ['xqzzy rice', 'near'],
  ['xqzzy', 'nothing'],
  ['', 'noWords'],
  ['  ?!… ', 'noWords'],
  ['🍕', 'noWords'],
  ['rice '.repeat(41), 'tooLong'],
])('the verdict on %p is %s', (query, verdict) => {
  expect(searchFoods([everyday], query).verdict).toBe(verdict);
});

test('any text gets an answer, with no food twice', () => {
  const pieces = fc.constantFrom(
    'rice',
    'no',
    'with',
    'cup',
    '2',
    'constructor',
    '__proto__',
    'ice',
    'cream',
  );
  const queries = fc.array(fc.oneof(pieces, fc.string({ unit: 'binary' }))).map((words) => words.join(' '));
  fc.assert(
    fc.property(queries, (query) => {
      const found = names(query, {}, [own, everyday, further]);
      expect(new Set(found).size).toBe(found.length);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('the server adds only the foods that are not shown yet', () => {
  const [a, b, c] = ['a', 'b', 'c'].map((name) => namedFood(name));
  expect(foodsToAdd([a, b], [c, b, a])).toEqual([c]);
});
