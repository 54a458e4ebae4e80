import { everydayFoods } from '@metabolic/catalog/everydayFoods';
import type { Food } from '@metabolic/core/schemas/food';

let byId: Map<string, Food> | undefined;

export const bundledFood = (id: string): Food | undefined =>
  (byId ??= new Map(everydayFoods().map((food) => [food.id, food]))).get(id);
