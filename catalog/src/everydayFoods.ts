import type { Food } from '@metabolic/core/schemas/food';

/** The foods of `tables/foods`, the plainest of each family first. The phone app bundles them. */
export function everydayFoods(): Food[] {
  // Loaded on first use, not at start-up.
  return require('../generated/everyday-foods.json');
}
