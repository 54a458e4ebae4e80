import type { Entry } from '@metabolic/core/sync/kinds';
import { singleDay, type Day } from '@metabolic/core/time/day';
import { clockOf } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLogbook } from '@/hooks/useLogbook';
import { formatClock } from '@/lib/format/time';
import { Copy } from '../Copy';
import { EmptyState } from '../EmptyState';
import { MealScore } from '../glucose/MealScore';
import { IconButton } from '../Icon';
import { Panel } from '../Panel';
import { LoadTag } from './LoadTag';
import { MealHeading } from './MealHeading';
import { PartLines } from './PartLines';
import { nutrientsText } from './wording';

interface MealHandlers {
  onOpen?: (meal: Entry<'meal'>) => void;
  onOptions?: (meal: Entry<'meal'>) => void;
}

function LoggedMeal({ meal, onOpen, onOptions }: MealHandlers & { meal: Entry<'meal'> }): ReactNode {
  const { mealType, items } = meal;
  const time = clockOf(meal.eatenAt);
  return (
    <View testID="logged-meal">
      <Panel onPress={onOpen && (() => onOpen(meal))}>
        <MealHeading mealType={mealType} time={time} parts={items} className="pr-8" />
        <PartLines parts={items} />
        <View className="gap-2 border-border border-t pt-3">
          <Copy variant="caption">{nutrientsText(items)}</Copy>
          <View className="flex-row flex-wrap items-center gap-2">
            <LoadTag parts={items} />
            <MealScore meal={meal} className="ml-auto font-semibold text-foreground" />
          </View>
        </View>
      </Panel>
      {onOptions && (
        <IconButton
          icon={Ellipsis}
          color="muted"
          label={t('meals.optionsFor', { meal: t(`mealNames.${mealType}`), clock: formatClock(time) })}
          onPress={() => onOptions(meal)}
          className="absolute top-3 right-2"
        />
      )}
    </View>
  );
}

/** A day's meals in time order, each with its foods, totals and load. */
export function DayMeals({
  day,
  emptyHelp,
  ...handlers
}: MealHandlers & { day: Day; emptyHelp?: string }): ReactNode {
  const meals = useLogbook('meal').list('meal', singleDay(day));
  if (meals.length === 0) return <EmptyState icon={Utensils} title={t('meals.none')} message={emptyHelp} />;
  // Keyed by place, so that another day refills the cards instead of building new ones.
  return meals.map((meal, place) => <LoggedMeal key={place} meal={meal} {...handlers} />);
}
