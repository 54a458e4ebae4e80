import { isFoodPortion, totalsOf } from '@metabolic/core/nutrition/totals';
import type { MealPart } from '@metabolic/core/schemas/meal';
import { GRAMS_PER_OUNCE, type UnitSystem } from '@metabolic/core/units/body';
import { t } from 'i18next';
import { formatGrams, formatNumber } from '@/lib/format/number';

export const partName = (part: MealPart): string =>
  isFoodPortion(part) ? part.food.name : t('meals.quickEntry');

/** Food names hold commas of their own, so a dot parts them. */
export const partNames = (parts: readonly MealPart[]): string => parts.map(partName).join(' · ');

export const kcalText = (parts: readonly MealPart[]): string =>
  t('meals.kcal', { kcal: formatNumber(totalsOf(parts).kcal) });

/** `Carbs 42 g · Protein 4 g · …`. Quick entries alone say nothing of the other nutrients. */
export function nutrientsText(parts: readonly MealPart[]): string {
  const totals = totalsOf(parts);
  const known = parts.some(isFoodPortion)
    ? (['carbs', 'protein', 'fat', 'fiber'] as const)
    : (['carbs'] as const);
  return known
    .map((name) => t('meals.nutrient', { name: t(`nutrients.${name}`), grams: formatGrams(totals[name]) }))
    .join(' · ');
}

/** A food's weight, or a quick entry's energy. */
export function amountText(part: MealPart, units: UnitSystem): string {
  if (!isFoodPortion(part)) return kcalText([part]);
  return units === 'metric'
    ? t('nutrients.grams', { grams: formatGrams(part.grams) })
    : t('meals.ounces', { ounces: formatNumber(part.grams / GRAMS_PER_OUNCE, 1) });
}
