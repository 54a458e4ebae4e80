import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '../Copy';

const PARAGRAPHS = ['advice', 'treatment', 'emergency'] as const;

export function DisclaimerText(): ReactNode {
  return (
    <View className="gap-2">
      <Copy variant="heading">{t('disclaimer.title')}</Copy>
      {PARAGRAPHS.map((paragraph) => (
        <Copy key={paragraph} tone="muted" className="text-sm">
          {t(`disclaimer.${paragraph}`)}
        </Copy>
      ))}
    </View>
  );
}
