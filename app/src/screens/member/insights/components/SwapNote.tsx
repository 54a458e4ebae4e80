import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';

export function SwapNote({ swap }: { swap: string }): ReactNode {
  return (
    <View className="gap-0.5 rounded-2xl bg-accent-tint px-3 py-2.5">
      <Copy variant="overline" tone="accent">
        {t('insights.swap')}
      </Copy>
      <Copy variant="label">{swap}</Copy>
    </View>
  );
}
