import { everydayFoods } from '@metabolic/catalog/everydayFoods';
import { snapshotOf } from '@metabolic/core/foods/snapshot';
import { bestSwap } from '@metabolic/core/meals/planSwap';
import { withPartAt } from '@metabolic/core/meals/plate';
import { totalsOf } from '@metabolic/core/nutrition/totals';
import type { MealPart, MealPlan } from '@metabolic/core/schemas/meal';
import { t } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { LoadTag } from '@/components/meals/LoadTag';
import { useEnergyBalance } from '@/components/meals/useEnergyBalance';
import { PillButton } from '@/components/PillButton';
import { Tag } from '@/components/Tag';
import { useToday } from '@/hooks/useTime';
import { formatNumber } from '@/lib/format/number';

interface PlanAdviceProps {
  plan: MealPlan;
  onSwap: (items: MealPart[]) => unknown;
}

/** What a plan means for its goal: its load and a swap for glucose, its share of the day for weight. */
export function PlanAdvice({ plan: { goalTag, items }, onSwap }: PlanAdviceProps): ReactNode {
  const { budget } = useEnergyBalance(useToday());
  const forGlucose = goalTag !== 'weight';
  const swap = useMemo(
    () => (forGlucose ? bestSwap(items, everydayFoods()) : undefined),
    [forGlucose, items],
  );

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center gap-2">
        {goalTag !== 'glucose' && budget && (
          <Tag
            tone="accent"
            label={t('mealPlans.share', {
              percent: formatNumber((100 * totalsOf(items).kcal) / budget.target),
            })}
          />
        )}
        {forGlucose && <LoadTag parts={items} />}
      </View>
      {swap && (
        <View className="flex-row flex-wrap items-center justify-end rounded-2xl bg-default py-2 pl-3">
          <View className="shrink grow basis-[9rem]">
            <Copy variant="label">
              {t('mealPlans.swapTo', { name: swap.to.food.name, gi: String(swap.to.food.gi) })}
            </Copy>
            <Copy variant="caption">
              {t('mealPlans.swapFrom', { name: swap.from.name, saved: formatNumber(-swap.to.loadChange) })}
            </Copy>
          </View>
          <PillButton
            variant="link"
            label={t('foods.swaps.swap')}
            aria-label={t('foods.swaps.swapFor', { name: swap.to.food.name })}
            onPress={() =>
              onSwap(withPartAt(items, swap.index, { food: snapshotOf(swap.to.food), grams: swap.to.grams }))
            }
          />
        </View>
      )}
    </View>
  );
}
