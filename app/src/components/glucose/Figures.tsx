import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '../Copy';

export interface Figure {
  label: string;
  value: string;
  note?: string;
}

/** A few figures across a card, each above its name. */
export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      {figures.map(({ label, value }) => (
        <View key={label} accessible testID={`figure-${label}`} className="grow items-center">
          <Copy className="font-bold text-xl">{value}</Copy>
          <Copy variant="overline" className="tracking-normal">
            {label}
          </Copy>
        </View>
      ))}
    </View>
  );
}
