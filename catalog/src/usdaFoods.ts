import type { Food } from '@metabolic/core/schemas/food';

/** The SR28 foods that no everyday food stands for. For the server: too large for the phone's bundle. */
export function usdaFoods(): Food[] {
  // Loaded on first use, not at start-up.
  return require('../generated/usda-foods.json');
}
