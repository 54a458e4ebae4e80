import { mealLoad } from '@metabolic/core/nutrition/mealLoad';
import type { MealPart } from '@metabolic/core/schemas/meal';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { formatGrams, formatNumber } from '@/lib/format/number';
import { Copy } from '../Copy';
import { Tag } from '../Tag';

const TONES = { low: 'good', medium: 'caution', high: 'alert' } as const;

/** A meal's glycemic load, and how much of its carbohydrate that leaves out. Place it in a row that wraps. */
export function LoadTag({ parts }: { parts: readonly MealPart[] }): ReactNode {
  const { load, level, coverage, unratedCarbsG } = mealLoad(parts);
  const figure = t(`mealLoad.${coverage}`, { load: formatNumber(load) });
  const rated = coverage === 'none' ? undefined : level;
  return (
    <>
      <Tag label={rated ? `${figure} · ${t(`mealLoad.${rated}`)}` : figure} tone={rated && TONES[rated]} />
      {coverage !== 'whole' && (
        <Copy variant="caption" className="shrink">
          {t('mealLoad.unrated', { grams: formatGrams(unratedCarbsG) })}
        </Copy>
      )}
    </>
  );
}
