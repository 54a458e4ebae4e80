import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/contexts/Palette.context';
import { formatGrams, formatNumber } from '@/lib/format/number';
import { Copy } from '../Copy';

const NUTRIENTS = ['carbs', 'protein', 'fat', 'fiber'] as const;
type Nutrient = (typeof NUTRIENTS)[number];

interface NutrientBarsProps {
  /** Null is unknown. */
  grams: Record<Nutrient, number | null>;
  /** A day's guide amounts, which the bars fill towards. Without them, each shows its share of the macronutrients. */
  guide?: Record<Nutrient, number>;
}

export function NutrientBars({ grams, guide }: NutrientBarsProps): ReactNode {
  const palette = usePalette();
  const macroGrams = (grams.carbs ?? 0) + (grams.protein ?? 0) + (grams.fat ?? 0);
  return (
    <View className="flex-row flex-wrap gap-3">
      {NUTRIENTS.map((nutrient) => {
        const amount = grams[nutrient];
        const share = Math.min(1, (amount ?? 0) / ((guide?.[nutrient] ?? macroGrams) || 1));
        const backgroundColor = palette[nutrient];
        return (
          <View key={nutrient} accessible testID={`nutrient-${nutrient}`} className="min-w-13 grow gap-1">
            <Copy variant="overline" className="tracking-normal">
              {t(`nutrients.${nutrient}`)}
            </Copy>
            <View className="h-2 overflow-hidden rounded-full">
              <View className="absolute inset-0 opacity-20" style={{ backgroundColor }} />
              <View className="h-2 rounded-full" style={{ backgroundColor, width: `${share * 100}%` }} />
            </View>
            <View>
              <Copy variant="strong">
                {amount === null
                  ? t('nutrients.unknown')
                  : t('nutrients.grams', { grams: formatGrams(amount) })}
              </Copy>
              {guide && (
                <Copy variant="caption">
                  {t('nutrients.ofGrams', { grams: formatNumber(guide[nutrient]) })}
                </Copy>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}
