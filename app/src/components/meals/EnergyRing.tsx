import type { EnergyBalance } from '@metabolic/core/nutrition/energyBalance';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatNumber } from '@/lib/format/number';
import { ProgressRing } from '../charts/ProgressRing';
import { Copy } from '../Copy';

interface EnergyRingProps {
  balance: EnergyBalance;
  size: number;
  figure: number;
  caption: string;
}

/** How much of the day's allowance has been eaten. */
export function EnergyRing({
  balance: { eaten, budget },
  size,
  figure,
  caption,
}: EnergyRingProps): ReactNode {
  // The ring cannot grow with the text size, so the text inside it keeps to the ring's.
  const sized = (share: number): object => ({ fontSize: size * share, lineHeight: size * share * 1.25 });
  return (
    <ProgressRing share={budget ? eaten / budget.allowance : 0} size={size}>
      <View accessible testID="energy-ring" className="items-center">
        <Copy variant="figure" allowFontScaling={false} style={sized(0.21)}>
          {formatNumber(figure)}
        </Copy>
        <Copy variant="caption" allowFontScaling={false} style={sized(14 / size)}>
          {caption}
        </Copy>
      </View>
    </ProgressRing>
  );
}
