import { lowerGiAlternatives } from '@metabolic/core/foods/alternatives';
import { indexFoods } from '@metabolic/core/foods/search/foodIndex';
import { searchFoods } from '@metabolic/core/foods/search/searchFoods';
import { usualGrams } from '@metabolic/core/foods/snapshot';
import { glycemicLoad } from '@metabolic/core/nutrition/totals';
import { describe, expect, test } from 'bun:test';
import { everydayFoods } from '../src/everydayFoods';
import { usdaFoods } from '../src/usdaFoods';

const foods = everydayFoods();
const phone = [indexFoods(foods, 'everyday')];
const server = [...phone, indexFoods(usdaFoods(), 'further')];

const swapsFor = (food) => lowerGiAlternatives(food, usualGrams(food), foods);
const swapNames = (query) => swapsFor(searchFoods(phone, query).foods[0]).list.map(({ food }) => food.name);

describe.each([
  ['offline', phone],
  ['on the server', server],
])('%s', (_, indexes) => {
  const first = (query) => searchFoods(indexes, query).foods[0]?.name;

  test.each([
    ['banana', /^Banana, raw$/],
    ['white rice', /^White rice, cooked$/],
    ['rice white', /^White rice, cooked$/],
    ['jalapeno', /^Jalapeño/],
    ['chick', /^Chicken/],
  ])('%p finds %p first', (query, name) => expect(first(query)).toMatch(name));

  test('every everyday food is the first result for its own name', () => {
    expect(foods.map(({ name }) => name).filter((name) => first(name) !== name)).toEqual([]);
  });
});

test('acceptance 4: every alternative of every food has a lower GI and the same category', () => {
  let checked = 0;
  for (const food of [...foods, ...usdaFoods()]) {
    const { list, reason } = swapsFor(food);
    expect(reason === undefined).toBe(list.length > 0);
    for (const swap of list) {
      expect(swap.food.category).toBe(food.category);
      expect(swap.food.gi).toBeLessThan(food.gi);
      expect(glycemicLoad(swap.food, swap.grams)).toBeLessThanOrEqual(glycemicLoad(food, usualGrams(food)));
      checked++;
    }
  }
  expect(checked).toBeGreaterThan(500);
});

test('white rice offers barley, bulgur and quinoa among its first four', () => {
  expect(swapNames('white rice').slice(0, 4)).toEqual(
    expect.arrayContaining(['Barley, cooked', 'Bulgur, cooked', 'Quinoa, cooked']),
  );
});

test.each([
  ['boiled potato', /fries|chips/i],
  ['apple', /candied|syrup|pie/i],
  ['corn flakes', /frosted|cocoa/i],
  ['skim milk', /whole|chocolate/i],
])('%s is never swapped for a food made richer', (query, richer) => {
  expect(swapNames(query).filter((name) => richer.test(name))).toEqual([]);
});
