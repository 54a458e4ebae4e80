import type { Food } from '@metabolic/core/schemas/food';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '../Copy';
import { OwnEvidence } from '../insights/OwnEvidence';
import { Tap } from '../Tap';
import { GiBadge } from './GiBadge';

interface FoodCardProps {
  food: Food;
  /** The line under the name, and how a screen reader should say it. */
  figures: string;
  spokenFigures: string;
  /** Beside the GI badge. */
  note: string;
  onPress?: () => unknown;
  /** At the end, outside the part that `onPress` covers, so it may be a button. */
  end?: ReactNode;
  testID: string;
}

/** A food in a list: a search result or an alternative. */
export function FoodCard({
  food,
  figures,
  spokenFigures,
  note,
  onPress,
  end,
  testID,
}: FoodCardProps): ReactNode {
  const body = {
    className: 'shrink grow basis-[6.5rem] gap-1 py-3 pl-4 pr-2',
    children: (
      <>
        <Copy variant="strong" className="leading-[1.25rem]">
          {food.name}
        </Copy>
        <Copy variant="caption" accessibilityLabel={spokenFigures}>
          {figures}
        </Copy>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <GiBadge food={food} />
          <Copy variant="caption" className="shrink">
            {food.custom ? t('foods.ownNote', { note }) : note}
          </Copy>
        </View>
        <OwnEvidence foodId={food.id} />
      </>
    ),
  };
  return (
    <View testID={testID} className="flex-row flex-wrap items-center justify-end rounded-3xl bg-surface pr-3">
      {onPress ? <Tap onPress={onPress} {...body} /> : <View accessible {...body} />}
      {end}
    </View>
  );
}
