import { FOOD_CATEGORIES, type FoodCategory } from '@metabolic/core/foods/categories';
import { t } from 'i18next';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '../Copy';
import { ChoiceChip } from '../fields/Choices';

/** A list to browse: a category, or the member's custom foods. */
export type Shelf = FoodCategory | 'own';

export const shelfName = (shelf: Shelf): string =>
  shelf === 'own' ? t('foods.ownFoods') : t(`foodCategories.${shelf}`);

const SHELVES: Shelf[] = ['own', ...FOOD_CATEGORIES];

export const FoodShelves = memo(function FoodShelves({
  onChoose,
}: {
  onChoose: (shelf: Shelf) => void;
}): ReactNode {
  return (
    <View className="gap-3 pt-2">
      <Copy variant="overline" role="heading" className="px-1">
        {t('foods.browse')}
      </Copy>
      <View className="flex-row flex-wrap gap-2">
        {SHELVES.map((shelf) => (
          <ChoiceChip key={shelf} className="grow" label={shelfName(shelf)} onPress={() => onChoose(shelf)} />
        ))}
      </View>
    </View>
  );
});
