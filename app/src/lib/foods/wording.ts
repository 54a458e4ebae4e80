import { FOOD_CATEGORIES } from '@metabolic/core/foods/categories';
import { giStatus } from '@metabolic/core/foods/giStatus';
import type { FoodSnapshot } from '@metabolic/core/schemas/food';
import { t } from 'i18next';
import { formatGrams, formatNumber } from '../format/number';

export const categoryName = (category: string): string =>
  t(`foodCategories.${FOOD_CATEGORIES.find((each) => each === category) ?? 'other'}`);

export function giText(food: Pick<FoodSnapshot, 'gi' | 'carbsG'>): string {
  const status = giStatus(food);
  return status.kind === 'known'
    ? t('foods.gi.badge', { gi: status.gi, level: t(`foods.level.${status.level}`) })
    : t(`foods.gi.${status.kind}`);
}

export const per100gText = (food: FoodSnapshot, form: 'short' | 'spoken'): string =>
  t(`foods.per100g.${form}`, {
    kcal: formatNumber(food.kcalPer100g),
    carbs: formatGrams(food.carbsG),
    protein: formatGrams(food.proteinG),
    fat: formatGrams(food.fatG),
    fiber: food.fiberG === null ? t('foods.per100g.unknown') : formatGrams(food.fiberG),
  });
