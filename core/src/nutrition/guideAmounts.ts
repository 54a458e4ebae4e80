import type { NutrientTotals } from './totals';

// This app's own split, inside the Institute of Medicine's ranges for adults (docs/nutrition.md).
const ENERGY_SHARES = { carbs: 0.45, protein: 0.2, fat: 0.35 } as const;
const KCAL_PER_GRAM = { carbs: 4, protein: 4, fat: 9 };
const FIBER_G_PER_1000_KCAL = 14;

/** A day's grams of each nutrient that go with a calorie target. */
export function guideAmounts(targetKcal: number): Omit<NutrientTotals, 'kcal'> {
  const gramsOf = (nutrient: keyof typeof ENERGY_SHARES): number =>
    (targetKcal * ENERGY_SHARES[nutrient]) / KCAL_PER_GRAM[nutrient];
  return {
    carbs: gramsOf('carbs'),
    protein: gramsOf('protein'),
    fat: gramsOf('fat'),
    fiber: (targetKcal * FIBER_G_PER_1000_KCAL) / 1000,
  };
}
