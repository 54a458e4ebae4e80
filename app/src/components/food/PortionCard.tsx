import { loadLevel } from '@metabolic/core/nutrition/levels';
import { glycemicLoad, totalsOf } from '@metabolic/core/nutrition/totals';
import type { Food } from '@metabolic/core/schemas/food';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKnownFoods } from '@/hooks/foods/useKnownFoods';
import { usePortionInput } from '@/hooks/foods/usePortionInput';
import { formatNumber } from '@/lib/format/number';
import { NutrientBars } from '../charts/NutrientBars';
import { Copy } from '../Copy';
import { ChoiceChip } from '../fields/Choices';
import { TextBox } from '../fields/TextBox';
import { amountText } from '../meals/wording';
import { Panel } from '../Panel';
import { GiBadge } from './GiBadge';
import { ServingChips } from './ServingChips';

function GiSourceLine({ food }: { food: Food }): ReactNode {
  const source = food.giSource ? t('foods.gi.source', food.giSource) : food.custom && t('foods.gi.own');
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 px-1">
      <GiBadge food={food} />
      {food.gi !== null && source ? (
        <Copy variant="caption" className="shrink">
          {source}
        </Copy>
      ) : null}
    </View>
  );
}

function energyCaption(food: Food, grams: number): string {
  const load = glycemicLoad(food, grams);
  if (load === null) return t('nutrients.kcal');
  return t('foods.kcalAndLoad', { load: formatNumber(load), level: t(`foods.loadLevel.${loadLevel(load)}`) });
}

interface PortionCardProps {
  food: Food;
  /** Read once: give the card a `key` that changes with the food. */
  initialGrams: number;
  /** Undefined while the field holds no portion; the card then shows why. */
  onChange: (grams: number | undefined) => void;
  /** Opens with the figure selected, so that typing replaces it. */
  autoFocus?: boolean;
  /** The keyboard's Done key. */
  onSubmit?: () => void;
}

/** A food's GI with its source, and a portion with what it holds. */
export function PortionCard({
  food,
  initialGrams,
  onChange,
  autoFocus,
  onSubmit,
}: PortionCardProps): ReactNode {
  const { text, unit, grams, error, type, choose, switchUnit } = usePortionInput(initialGrams, onChange);
  const lastGrams = useKnownFoods().portions.get(food.id)?.grams;
  const totals = totalsOf([{ food, grams: grams ?? 0 }]);
  return (
    <View className="gap-3">
      <GiSourceLine food={food} />
      <Panel>
        <View className="flex-row flex-wrap items-start gap-3">
          <TextBox
            large
            hideLabel
            className="grow basis-[7.5rem]"
            label={t(`foods.portionIn.${unit}`)}
            unit={unit}
            value={text}
            error={error}
            onChangeText={type}
            onSubmitEditing={onSubmit}
            autoFocus={autoFocus}
            selectTextOnFocus
            inputMode="decimal"
            enterKeyHint="done"
            autoComplete="off"
          />
          <View accessible testID="portion-energy" className="min-w-[7.5rem] grow items-end">
            <Copy variant="figure">{formatNumber(totals.kcal)}</Copy>
            <Copy variant="caption" className="text-right">
              {energyCaption(food, grams ?? 0)}
            </Copy>
          </View>
        </View>
        {(food.servings.length > 0 || lastGrams !== undefined || switchUnit) && (
          <View className="flex-row flex-wrap gap-2">
            <ServingChips servings={food.servings} grams={grams} onChoose={choose} />
            {lastGrams !== undefined && (
              <ChoiceChip
                label={t('foods.lastTime', { portion: amountText({ food, grams: lastGrams }, unit) })}
                onPress={() => choose(lastGrams)}
              />
            )}
            {switchUnit && <ChoiceChip label={t(`foods.switchFrom.${unit}`)} onPress={switchUnit} />}
          </View>
        )}
        <NutrientBars grams={{ ...totals, fiber: food.fiberG === null ? null : totals.fiber }} />
      </Panel>
    </View>
  );
}
