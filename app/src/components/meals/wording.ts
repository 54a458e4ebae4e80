import { isFoodPortion, knownGramsOf, totalsOf } from '@metabolic/core/nutrition/totals';
import type { MealPart } from '@metabolic/core/schemas/meal';
import { GRAMS_PER_OUNCE } from '@metabolic/core/units/body';
import { t } from 'i18next';
import type { PortionUnit } from '@/hooks/foods/usePortionUnit';
import { formatGrams, formatKcal, formatNumber } from '@/lib/format/number';

export const partName = (part: MealPart): string =>
  isFoodPortion(part) ? part.food.name : t('meals.quickEntry');

/** For a summary, so "cooked" and "raw" are left off. Names hold commas of their own, so a dot parts them. */
export const partNames = (parts: readonly MealPart[]): string =>
  parts.map((part) => partName(part).replace(/, (cooked|raw)$/, '')).join(' · ');

export const kcalText = (parts: readonly MealPart[]): string => formatKcal(totalsOf(parts).kcal);

/** `Carbs 42 g · Protein 4 g · …`, as far as they are known. */
export function nutrientsText(parts: readonly MealPart[]): string {
  const known = knownGramsOf(parts);
  return (['carbs', 'protein', 'fat', 'fiber'] as const)
    .flatMap((name) => {
      const grams = known[name];
      return grams === null
        ? []
        : t('meals.nutrient', { name: t(`nutrients.${name}`), grams: formatGrams(grams) });
    })
    .join(' · ');
}

/** A food's weight, or a quick entry's energy. */
export function amountText(part: MealPart, unit: PortionUnit): string {
  if (!isFoodPortion(part)) return kcalText([part]);
  return unit === 'g'
    ? t('nutrients.grams', { grams: formatGrams(part.grams) })
    : t('meals.ounces', { ounces: formatNumber(part.grams / GRAMS_PER_OUNCE, 1) });
}
