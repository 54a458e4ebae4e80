import type { Day } from '@metabolic/core/time/day';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatNumber } from '@/lib/format/number';
import { Copy } from '../Copy';
import { Panel } from '../Panel';
import { EnergyRing } from './EnergyRing';
import { useEnergyBalance } from './useEnergyBalance';

/** A day's calorie ring: what is left, beside what was eaten and burned and the target. */
export function EnergyCard({ day, onPress }: { day: Day; onPress?: () => void }): ReactNode {
  const balance = useEnergyBalance(day);
  const { eaten, burned, budget } = balance;
  const figures = [
    ['eaten', eaten],
    ['burned', burned],
    ['target', budget?.target],
  ] as const;

  return (
    <Panel onPress={onPress} className="flex-row flex-wrap items-center justify-center gap-x-5">
      <EnergyRing
        balance={balance}
        size={140}
        figure={Math.abs(budget?.left ?? eaten)}
        caption={t(`energy.${!budget ? 'kcalEaten' : budget.left < 0 ? 'kcalOver' : 'kcalLeft'}`)}
      />
      <View className="grow gap-2">
        {figures.map(([name, kcal]) => (
          <View key={name} className="flex-row items-center justify-between gap-2">
            <Copy tone="muted">{t(`energy.${name}`)}</Copy>
            <Copy variant="strong" testID={`kcal-${name}`}>
              {kcal === undefined ? t('energy.noTarget') : formatNumber(kcal)}
            </Copy>
          </View>
        ))}
      </View>
    </Panel>
  );
}
