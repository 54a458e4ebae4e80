import { indexFoods, type FoodIndex } from '@metabolic/core/foods/search/foodIndex';
import { everydayFoods } from './everydayFoods';

let index: FoodIndex | undefined;

/** The everyday foods, ready to search. Built on first use, never at launch. */
export function everydayIndex(): FoodIndex {
  return (index ??= indexFoods(everydayFoods(), 'everyday', require('../generated/usda-terms.json')));
}
