import { everydayFoods } from '@metabolic/catalog/everydayFoods';
import { indexFoods, type FoodIndex } from '@metabolic/core/foods/search/foodIndex';
import type { Food } from '@metabolic/core/schemas/food';

let index: FoodIndex | undefined;
let byId: Map<string, Food> | undefined;

/** Built when a search field first opens, never at launch. */
export const bundledIndex = (): FoodIndex => (index ??= indexFoods(everydayFoods(), 'everyday'));

export const bundledFood = (id: string): Food | undefined =>
  (byId ??= new Map(everydayFoods().map((food) => [food.id, food]))).get(id);
