import { everydayFoods } from '@metabolic/catalog/everydayFoods';
import { everydayIndex } from '@metabolic/catalog/everydayIndex';
import { usdaFoods } from '@metabolic/catalog/usdaFoods';
import { lowerGiAlternatives } from '@metabolic/core/foods/alternatives';
import { indexFoods, type FoodIndex } from '@metabolic/core/foods/search/foodIndex';
import { searchFoods } from '@metabolic/core/foods/search/searchFoods';
import { foodFromCustom, usualGrams } from '@metabolic/core/foods/snapshot';
import type { CustomFood, Food } from '@metabolic/core/schemas/food';
import type { Db } from '../db/connection';
import { readKind } from './recordRows';
import { Refusal } from './refusal';

let indexes: FoodIndex[] | undefined;

/** Built on first use, and shared by every member. */
const catalogueIndexes = (): FoodIndex[] =>
  (indexes ??= [everydayIndex(), indexFoods(usdaFoods(), 'further')]);

async function customFoodsOf(db: Db, userId: string): Promise<Food[]> {
  const found = await readKind(db, userId, 'customFood');
  return found.map(({ id, body }) => foodFromCustom({ ...(body as CustomFood), id }));
}

export async function findFoods(db: Db, userId: string, query: string): Promise<Food[]> {
  const own = indexFoods(await customFoodsOf(db, userId), 'own');
  return searchFoods([own, ...catalogueIndexes()], query).foods;
}

export async function findAlternatives(db: Db, userId: string, foodId: string): Promise<Food[]> {
  const withId = (foods: Food[]): Food | undefined => foods.find(({ id }) => id === foodId);
  const food = withId(everydayFoods()) ?? withId(usdaFoods()) ?? withId(await customFoodsOf(db, userId));
  if (!food) throw new Refusal('not_found', 'There is no such food.');
  return lowerGiAlternatives(food, usualGrams(food), everydayFoods()).list.map((swap) => swap.food);
}
