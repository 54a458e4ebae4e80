import { isFoodPortion, totalsOf } from '@metabolic/core/nutrition/totals';
import type { MealPart } from '@metabolic/core/schemas/meal';
import { t } from 'i18next';
import { formatNumber } from '@/lib/format/number';

export const partName = (part: MealPart): string =>
  isFoodPortion(part) ? part.food.name : t('meals.quickEntry');

/** Food names hold commas of their own, so a dot parts them. */
export const partNames = (parts: readonly MealPart[]): string => parts.map(partName).join(' · ');

export const kcalText = (parts: readonly MealPart[]): string =>
  t('meals.kcal', { kcal: formatNumber(totalsOf(parts).kcal) });
