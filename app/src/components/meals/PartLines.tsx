import type { MealPart } from '@metabolic/core/schemas/meal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePortionUnit } from '@/hooks/foods/usePortionUnit';
import { Copy } from '../Copy';
import { amountText, partName } from './wording';

/** A meal's foods, each with its amount. */
export function PartLines({ parts }: { parts: readonly MealPart[] }): ReactNode {
  const unit = usePortionUnit();
  return (
    <View className="gap-1">
      {parts.map((part, index) => (
        <View key={index} className="flex-row gap-3">
          <Copy className="flex-1 text-sm">{partName(part)}</Copy>
          <Copy tone="muted" className="text-sm">
            {amountText(part, unit)}
          </Copy>
        </View>
      ))}
    </View>
  );
}
