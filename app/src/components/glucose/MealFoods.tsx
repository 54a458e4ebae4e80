import { swapCandidate } from '@metabolic/core/glucose/swapCandidate';
import { isFoodPortion, knownGramsOf } from '@metabolic/core/nutrition/totals';
import type { MealPart } from '@metabolic/core/schemas/meal';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePortionUnit } from '@/hooks/foods/usePortionUnit';
import { NutrientBars } from '../charts/NutrientBars';
import { Copy } from '../Copy';
import type { PortionAction } from '../food/FoodResult';
import { GiBadge } from '../food/GiBadge';
import { SwapList } from '../food/SwapList';
import { LoadTag } from '../meals/LoadTag';
import { amountText, kcalText, partName } from '../meals/wording';
import { Panel } from '../Panel';

interface MealFoodsProps {
  parts: MealPart[];
  onOpenFood?: PortionAction;
}

/** What was eaten, with its totals, and what could stand in next time for the food with the highest load. */
export function MealFoods({ parts, onOpenFood }: MealFoodsProps): ReactNode {
  const unit = usePortionUnit();
  const candidate = swapCandidate(parts);
  return (
    <>
      <Panel testID="meal-foods">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Copy variant="heading">{t('glucose.meal.foods')}</Copy>
          <Copy variant="strong">{kcalText(parts)}</Copy>
        </View>
        {parts.map((part, index) => (
          <View key={index} accessible className="gap-1">
            <Copy className="font-medium">{partName(part)}</Copy>
            <View className="flex-row flex-wrap items-center gap-2">
              {isFoodPortion(part) && <GiBadge food={part.food} />}
              <Copy variant="caption">
                {isFoodPortion(part) ? `${amountText(part, unit)} · ${kcalText([part])}` : kcalText([part])}
              </Copy>
            </View>
          </View>
        ))}
        <View className="h-px bg-default" />
        <NutrientBars grams={knownGramsOf(parts)} />
        <View className="flex-row flex-wrap items-center gap-2">
          <LoadTag parts={parts} />
        </View>
        {candidate && parts.length > 1 && (
          <Copy variant="caption">{t('glucose.meal.highestLoad', { food: candidate.food.name })}</Copy>
        )}
      </Panel>
      {candidate && <SwapList {...candidate} title={t('foods.swaps.nextTime')} onOpen={onOpenFood} />}
    </>
  );
}
