import { everydayFoods } from '@metabolic/catalog/everydayFoods';
import { lowerGiAlternatives, type Alternative, type Swappable } from '@metabolic/core/foods/alternatives';
import { roundTo } from '@metabolic/core/units/typedNumber';
import { t } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePortionUnit } from '@/hooks/foods/usePortionUnit';
import { categoryName } from '@/lib/foods/wording';
import { formatNumber } from '@/lib/format/number';
import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { amountText } from '../meals/wording';
import { Panel } from '../Panel';
import { PillButton } from '../PillButton';
import { FoodCard } from './FoodCard';
import type { PortionAction } from './FoodResult';

const SHOWN_AT_FIRST = 4;

interface SwapActions {
  /** For a meal being entered, or a plan. */
  onSwap?: PortionAction;
  /** Opens an alternative's own page. */
  onOpen?: PortionAction;
}

function SwapCard({ swap, onSwap, onOpen }: SwapActions & { swap: Alternative }): ReactNode {
  const { food, grams, load, loadChange } = swap;
  const unit = usePortionUnit();
  const kcal = roundTo(swap.kcalChange);
  const figures = t(`foods.swaps.kcal.${kcal < 0 ? 'fewer' : kcal > 0 ? 'more' : 'same'}`, {
    portion: amountText(swap, unit),
    kcal: formatNumber(Math.abs(kcal)),
  });
  return (
    <FoodCard
      testID="food-alternative"
      food={food}
      figures={figures}
      spokenFigures={figures}
      note={t('foods.swaps.load', { from: formatNumber(load - loadChange), to: formatNumber(load) })}
      onPress={onOpen && (() => onOpen(food, grams))}
      end={
        onSwap ? (
          <PillButton
            variant="link"
            label={t('foods.swaps.swap')}
            aria-label={t('foods.swaps.swapFor', { name: food.name })}
            onPress={() => onSwap(food, grams)}
          />
        ) : (
          onOpen && <Icon icon={ChevronRight} color="muted" />
        )
      }
    />
  );
}

interface SwapListProps extends SwapActions {
  food: Swappable;
  grams: number;
  title?: string;
}

/** A portion's lower-GI alternatives, or why it has none. With no action given, they are for next time. */
export function SwapList({ food, grams, title, ...actions }: SwapListProps): ReactNode {
  const [showingAll, setShowingAll] = useState(false);
  const { list, reason } = useMemo(() => lowerGiAlternatives(food, grams, everydayFoods()), [food, grams]);
  const shown = showingAll ? list : list.slice(0, SHOWN_AT_FIRST);
  const isForNextTime = !actions.onSwap && !actions.onOpen;
  return (
    <View className="gap-2">
      <Copy variant="heading" className="px-1 pt-1">
        {title ?? t(isForNextTime ? 'foods.swaps.nextTime' : 'foods.swaps.title')}
      </Copy>
      {reason && (
        <Panel>
          <Copy tone="muted" className="text-sm">
            {t(`foods.swaps.none.${reason}`, { category: categoryName(food.category) })}
          </Copy>
        </Panel>
      )}
      {shown.map((swap) => (
        <SwapCard key={swap.food.id} swap={swap} {...actions} />
      ))}
      {shown.length < list.length && (
        <PillButton
          variant="link"
          label={t('foods.swaps.showMore', { count: list.length - shown.length })}
          onPress={() => setShowingAll(true)}
        />
      )}
      {food.category === 'cold-drinks' && food.gi !== null && (
        <Copy variant="caption" className="px-1">
          {t('foods.swaps.water')}
        </Copy>
      )}
    </View>
  );
}
