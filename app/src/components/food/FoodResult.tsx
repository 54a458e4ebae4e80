import type { Food } from '@metabolic/core/schemas/food';
import { t } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { usePortionUnit } from '@/hooks/foods/usePortionUnit';
import { per100gText } from '@/lib/foods/wording';
import { Icon, IconButton } from '../Icon';
import { amountText } from '../meals/wording';
import { FoodCard } from './FoodCard';

export type PortionAction = (food: Food, grams: number) => unknown;

interface FoodResultProps {
  food: Food;
  grams: number;
  onOpen: PortionAction;
  onAdd?: PortionAction;
}

export const FoodResult = memo(function FoodResult({
  food,
  grams,
  onOpen,
  onAdd,
}: FoodResultProps): ReactNode {
  const weight = amountText({ food, grams }, usePortionUnit());
  const serving = food.servings.find((each) => each.grams === grams);
  // "1 cup, 158 g", but never "3 oz, 3 oz".
  const portion = serving && serving.label !== weight ? `${serving.label}, ${weight}` : weight;
  return (
    <FoodCard
      testID="food-result"
      food={food}
      figures={per100gText(food, 'short')}
      spokenFigures={per100gText(food, 'spoken')}
      note={portion}
      onPress={() => onOpen(food, grams)}
      end={
        onAdd ? (
          <IconButton
            icon={Plus}
            color="accent-text"
            className="bg-accent-tint"
            label={t('foods.addPortion', { name: food.name, portion })}
            onPress={() => onAdd(food, grams)}
          />
        ) : (
          <Icon icon={ChevronRight} color="muted" />
        )
      }
    />
  );
});
