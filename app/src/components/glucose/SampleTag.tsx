import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tag } from '../Tag';

export function SampleTag(): ReactNode {
  return (
    <View className="flex-row">
      <Tag label={t('glucose.sample')} tone="accent" />
    </View>
  );
}
