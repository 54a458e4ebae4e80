import { SHARED_DAYS } from '@metabolic/core/coaching/sharing';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { MealScore } from '@/components/glucose/MealScore';
import { Icon } from '@/components/Icon';
import { MEAL_ICONS } from '@/components/mealIcons';
import { kcalText, nutrientsText, partName } from '@/components/meals/wording';
import { Panel } from '@/components/Panel';
import { Tap } from '@/components/Tap';
import { useLogbook } from '@/hooks/useLogbook';
import { useToday } from '@/hooks/useTime';
import { formatMoment } from '@/lib/format/time';

const MEALS_SHOWN = 5;

export function RecentMeals({ onOpen }: { onOpen: (mealId: string) => void }): ReactNode {
  const meals = useLogbook('meal').list('meal').slice(-MEALS_SHOWN).reverse();
  const today = useToday();
  return (
    <Panel testID="recent-meals">
      <Copy variant="heading">{t('memberLogs.recentMeals')}</Copy>
      {meals.length === 0 && <Copy variant="caption">{t('memberLogs.noMeals', { days: SHARED_DAYS })}</Copy>}
      {meals.map((meal) => (
        <Tap
          key={meal.id}
          className="flex-row gap-3 border-border border-t pt-3"
          onPress={() => onOpen(meal.id)}
        >
          <Icon icon={MEAL_ICONS[meal.mealType]} color={meal.mealType} size={22} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
              <Copy variant="strong">{t(`mealTypes.${meal.mealType}`)}</Copy>
              <MealScore meal={meal} className="font-semibold text-foreground" />
            </View>
            <Copy variant="caption">{`${formatMoment(meal.eatenAt, today)} · ${kcalText(meal.items)}`}</Copy>
            <Copy numberOfLines={2} className="text-sm">
              {meal.items.map(partName).join(' · ')}
            </Copy>
            <Copy variant="caption">{nutrientsText(meal.items)}</Copy>
          </View>
        </Tap>
      ))}
    </Panel>
  );
}
