import { lowerGiAlternatives } from '@metabolic/core/foods/alternatives';
import { indexFoods } from '@metabolic/core/foods/search/foodIndex';
import { bestOutcome, searchFoods } from '@metabolic/core/foods/search/searchFoods';
import { usualGrams } from '@metabolic/core/foods/snapshot';
import { glycemicLoad } from '@metabolic/core/nutrition/totals';
import { describe, expect, test } from 'bun:test';
import { everydayFoods } from '../src/everydayFoods';
import { everydayIndex } from '../src/everydayIndex';
import { usdaFoods } from '../src/usdaFoods';

const foods = everydayFoods();
const phone = [everydayIndex()];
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
    ['grilled tuna', /^Tuna steak/],
    ['two percent milk', /2%$/],
    ['turky', /^Turkey breast/],
    ['peanutbuter', /^Peanut butter$/],
    ['lentils', /^Lentils, cooked$/],
    ['dried lentils', /^Lentils, dry$/],
    ['uncooked rice', /^White rice, dry$/],
    ['raw chicken breast', /^Chicken breast, raw$/],
  ])('%p finds %p first', (query, name) => expect(first(query)).toMatch(name));

  test('every everyday food is the first result for its own name', () => {
    expect(foods.map(({ name }) => name).filter((name) => first(name) !== name)).toEqual([]);
  });
});

test.each(['smelt', 'croaker', 'okara'])('%p, which only USDA has, is not taken for a typo', (query) => {
  expect(searchFoods(phone, query).foods).toEqual([]);
  expect(searchFoods(server, query).foods[0].name.toLowerCase()).toContain(query);
});

test.each([
  ['lamb liver', /^Lamb, liver/],
  ['rainbow trout', /^Trout, rainbow.*cooked$/],
  ['crispy bacon', /^Bacon, cooked$/],
  ['pink salt', /^Salt$/],
  ['clotted cream', /^Heavy whipping cream$/],
])("for %p, the phone's guess gives way only to the very food: %p", (query, name) => {
  const { foods } = bestOutcome(searchFoods(phone, query), searchFoods(server, query).foods);
  expect(foods[0].name).toMatch(name);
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
  expect(checked).toBeGreaterThan(400);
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

test.each([
  ['cola', 'drink'],
  ['fried rice', 'dish'],
  ['jelly beans', 'treat'],
  ['maple syrup', 'treat'],
  ['gluten-free bread', 'diet'],
])('%s has no swap, and says why', (query, reason) => {
  expect(swapsFor(searchFoods(phone, query).foods[0])).toEqual({ list: [], reason });
});

test.each([
  ['orange juice', ['Tomato juice']],
  ['milk chocolate', ['Dark chocolate, 70–85%']],
  ['oat milk', ['Soy milk']],
])('%s is swapped only for %p', (query, names) => expect(swapNames(query)).toEqual(names));

test.each([
  ['whole wheat pasta', /glass/i],
  ['naan', /paratha/i],
  ['multigrain crackers', /chips/i],
  ['white bread', /gluten|raisin/i],
])('%s is never swapped for a poorer food', (query, poorer) => {
  expect(swapNames(query).filter((name) => poorer.test(name))).toEqual([]);
});

test('a dry cereal can be swapped for porridge', () => {
  expect(swapNames('cheerios')).toContain('Steel-cut oatmeal, cooked');
});

test('a dry grain comes after the cooked ones, unless the query asks for it raw', () => {
  const names = (query) => searchFoods(phone, query).foods.map(({ name }) => name);
  expect(names('rice').slice(0, 4)).toEqual(Array(4).fill(expect.stringMatching(/, cooked$/)));
  expect(names('raw rice')[0]).toBe('White rice, dry');
});
