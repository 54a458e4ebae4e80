import { isFoodPortion, knownGramsOf } from '@metabolic/core/nutrition/totals';
import type { MealPart, QuickEntry } from '@metabolic/core/schemas/meal';
import { t } from 'i18next';
import Utensils from 'lucide-react-native/icons/utensils';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { NutrientBars } from '@/components/charts/NutrientBars';
import { Copy } from '@/components/Copy';
import { DoubleTapShield } from '@/components/DoubleTapShield';
import { EmptyState } from '@/components/EmptyState';
import { GiBadge } from '@/components/food/GiBadge';
import { IconButton } from '@/components/Icon';
import { LoadTag } from '@/components/meals/LoadTag';
import { amountText, kcalText, nutrientsText, partName } from '@/components/meals/wording';
import { Panel } from '@/components/Panel';
import { Tap } from '@/components/Tap';
import { useKnownFoods } from '@/hooks/foods/useKnownFoods';
import { usePortionUnit } from '@/hooks/foods/usePortionUnit';
import { QuickEntrySheet } from '../sheets/QuickEntry.sheet';
import type { Plate } from './usePlate';

function PlateRow({
  part,
  onOpen,
  onRemove,
}: {
  part: MealPart;
  onOpen: () => void;
  onRemove: () => void;
}): ReactNode {
  const unit = usePortionUnit();
  const isFood = isFoodPortion(part);
  return (
    <View testID="plate-row" className="-mr-2 flex-row items-center">
      <Tap onPress={onOpen} className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-[8rem] gap-1">
          <Copy variant="strong">{partName(part)}</Copy>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Copy variant="caption">{isFood ? kcalText([part]) : nutrientsText([part])}</Copy>
            {isFood && part.food.gi !== null && <GiBadge food={part.food} />}
          </View>
        </View>
        <View className="rounded-xl bg-default px-3 py-2">
          <Copy variant="label">{amountText(part, unit)}</Copy>
        </View>
      </Tap>
      <IconButton
        icon={X}
        size={20}
        color="muted"
        label={t('composer.remove', { name: partName(part) })}
        onPress={onRemove}
      />
    </View>
  );
}

/** What is in the meal so far, each part a tap away from its portion. */
export function PlateList({ plate, showTotals }: { plate: Plate; showTotals: boolean }): ReactNode {
  const known = useKnownFoods();
  const [quick, setQuick] = useState<{ index: number; entry: QuickEntry }>();
  const { parts } = plate;
  if (parts.length === 0) {
    return <EmptyState icon={Utensils} title={t('composer.empty')} message={t('composer.emptyHelp')} />;
  }

  const open = (part: MealPart, index: number): void =>
    isFoodPortion(part)
      ? plate.openPortion(known.complete(part.food), part.grams, index)
      : setQuick({ index, entry: part });

  return (
    <>
      <Panel className="gap-4">
        {parts.map((part, index) => (
          <PlateRow
            key={index}
            part={part}
            onOpen={() => open(part, index)}
            onRemove={() => plate.remove(index)}
          />
        ))}
        <DoubleTapShield key={parts.length} />
      </Panel>
      {showTotals && (
        <Panel>
          <NutrientBars grams={knownGramsOf(parts)} />
          <View className="flex-row flex-wrap items-center gap-2">
            <LoadTag parts={parts} />
          </View>
        </Panel>
      )}
      {quick && (
        <QuickEntrySheet
          entry={quick.entry}
          onDone={(entry) => plate.replace(quick.index, entry)}
          onClose={() => setQuick(undefined)}
        />
      )}
    </>
  );
}
