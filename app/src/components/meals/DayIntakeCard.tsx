import { totalsOn } from '@metabolic/core/nutrition/dayTotals';
import { guideAmounts } from '@metabolic/core/nutrition/guideAmounts';
import { isFoodPortion } from '@metabolic/core/nutrition/totals';
import { singleDay, type Day } from '@metabolic/core/time/day';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLogbook } from '@/hooks/useLogbook';
import { formatNumber } from '@/lib/format/number';
import { NutrientBars } from '../charts/NutrientBars';
import { Copy } from '../Copy';
import { Panel } from '../Panel';
import { EnergyRing } from './EnergyRing';
import { useEnergyBalance } from './useEnergyBalance';

/** What a day's meals add up to, against the target and the guide amounts. */
export function DayIntakeCard({ day }: { day: Day }): ReactNode {
  const logbook = useLogbook('meal');
  const balance = useEnergyBalance(day);
  const { eaten, burned, budget } = balance;
  const hasQuickEntry = logbook.list('meal', singleDay(day)).some(({ items }) => !items.every(isFoodPortion));

  return (
    <Panel testID="day-intake">
      {budget ? (
        <View className="items-center">
          <EnergyRing
            balance={balance}
            size={176}
            figure={eaten}
            caption={t('energy.ofKcal', { kcal: formatNumber(budget.allowance) })}
          />
          {burned > 0 && (
            <Copy variant="caption" className="text-center">
              {t('energy.allowance', { target: formatNumber(budget.target), burned: formatNumber(burned) })}
            </Copy>
          )}
        </View>
      ) : (
        // With no target, as in a coach's view, a ring would stay empty.
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Copy variant="figure">{formatNumber(eaten)}</Copy>
          <Copy tone="muted">{t('energy.kcalEaten')}</Copy>
        </View>
      )}
      <NutrientBars grams={totalsOn(logbook, day)} guide={budget && guideAmounts(budget.target)} />
      {hasQuickEntry && <Copy variant="caption">{t('meals.quickEntryGap')}</Copy>}
    </Panel>
  );
}
