import { everydayIndex } from '@metabolic/catalog/everydayIndex';
import { usdaFoods } from '@metabolic/catalog/usdaFoods';
import { indexFoods } from '@metabolic/core/foods/search/foodIndex';
import { bestOutcome, foodsToAdd, searchFoods } from '@metabolic/core/foods/search/searchFoods';
import { expect, test } from 'bun:test';
import { referenceRows } from './folder';

const queries = referenceRows('food', 'search-queries.csv');
const everyday = everydayIndex();
const further = indexFoods(usdaFoods(), 'further');

const offline = (query) => searchFoods([everyday], query).foods;
const onServer = (query) => searchFoods([everyday, further], query).foods;
function online(query) {
  const { foods } = bestOutcome(searchFoods([everyday], query), onServer(query));
  return [...foods, ...foodsToAdd(foods, onServer(query))];
}

const isRight = (food, { name_matches, name_lacks, kcal_min, kcal_max }) =>
  new RegExp(name_matches, 'i').test(food.name) &&
  !(name_lacks && new RegExp(name_lacks, 'i').test(food.name)) &&
  food.kcalPer100g >= Number(kcal_min) &&
  food.kcalPer100g <= Number(kcal_max);

test.each([
  ['on the server', 1, 95, onServer],
  ['on the server', 3, 99, onServer],
  ['in the app', 1, 95, online],
  ['in the app', 3, 99, online],
  ['offline', 1, 90, offline],
])('%s, the right food is in the first %d for %d in 100 queries', (where, places, mark, search) => {
  const top = (row) => search(row.query).slice(0, places);
  const missed = queries.filter((row) => !top(row).some((food) => isRight(food, row)));
  const share = 100 * (1 - missed.length / queries.length);
  console.log(`${where}, first ${places}: ${queries.length - missed.length} of ${queries.length}`);
  for (const row of missed) console.log(`  ${row.query}: ${top(row)[0]?.name ?? 'nothing'}`);
  expect(share).toBeGreaterThanOrEqual(mark);
});
