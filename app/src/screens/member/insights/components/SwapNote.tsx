import type { SwapIdea } from '@metabolic/core/insights/swaps';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';

export function SwapNote({ swap: { from, to } }: { swap: SwapIdea }): ReactNode {
  return (
    <View className="gap-0.5 rounded-2xl bg-accent-tint px-3 py-2.5">
      <Copy variant="overline" tone="accent">
        {t('insights.swap')}
      </Copy>
      <Copy variant="strong">{t('insights.swapTo', { food: to.name, gi: String(to.gi) })}</Copy>
      <Copy variant="caption" tone="plain">
        {t('insights.swapFrom', { food: from.food.name, gi: String(from.food.gi) })}
      </Copy>
    </View>
  );
}
