import { totalsOf } from '@metabolic/core/nutrition/totals';
import { MEAL_TYPES, type MealType } from '@metabolic/core/schemas/meal';
import type { Entry } from '@metabolic/core/sync/kinds';
import { weekdayOf } from '@metabolic/core/time/day';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy, type CopyProps } from '@/components/Copy';
import { Icon, IconButton } from '@/components/Icon';
import { MEAL_ICONS } from '@/components/mealIcons';
import { partNames } from '@/components/meals/wording';
import { Panel } from '@/components/Panel';
import { Tap } from '@/components/Tap';
import { useToday } from '@/hooks/useTime';
import { formatNumber } from '@/lib/format/number';
import { formatClock, formatWeekday, WEEK_ORDER } from '@/lib/format/time';

/** Five columns leave text no room to grow; the cards under the grid say the same at any size. */
const GridText = (props: CopyProps): ReactNode => (
  <Copy
    variant="label"
    allowFontScaling={false}
    className="text-center text-[12px] leading-[16px]"
    {...props}
  />
);

const kcalOf = (plans: Entry<'mealPlan'>[]): string =>
  formatNumber(totalsOf(plans.flatMap(({ items }) => items)).kcal);

function GridCell({
  plans,
  mealType,
  weekday,
}: {
  plans: Entry<'mealPlan'>[];
  mealType: MealType;
  weekday: number;
}): ReactNode {
  const navigation = useNavigation();
  const place = { meal: t(`mealNames.${mealType}`), day: formatWeekday(weekday, 'EEEE') };
  return (
    <View className="flex-1 gap-1">
      {plans.map((plan) => (
        <Tap
          key={plan.id}
          aria-label={t('mealPlans.cell', {
            ...place,
            clock: formatClock(plan.time),
            foods: partNames(plan.items),
          })}
          onPress={() => navigation.navigate('PlanEditor', { planId: plan.id })}
          className="grow items-center justify-center rounded-xl bg-accent-tint py-1"
        >
          <GridText tone="accent">{formatClock(plan.time)}</GridText>
          <GridText>{kcalOf([plan])}</GridText>
        </Tap>
      ))}
      {plans.length === 0 && (
        <IconButton
          icon={Plus}
          size={16}
          color="muted"
          label={t('mealPlans.emptyCell', place)}
          onPress={() => navigation.navigate('PlanEditor', { mealType, weekday })}
          className="h-auto w-auto grow rounded-xl border border-border"
        />
      )}
    </View>
  );
}

/** Weekdays down, meal types across. */
export function PlanGrid({ plans }: { plans: Entry<'mealPlan'>[] }): ReactNode {
  const currentWeekday = weekdayOf(useToday());
  return (
    <Panel className="gap-1 p-2.5">
      <View aria-hidden className="flex-row gap-1 py-1 pl-10">
        {MEAL_TYPES.map((mealType) => (
          <View key={mealType} className="flex-1 items-center gap-0.5">
            <Icon icon={MEAL_ICONS[mealType]} color={mealType} />
            <GridText tone="muted">{t(`mealTypes.${mealType}`)}</GridText>
          </View>
        ))}
      </View>
      {WEEK_ORDER.map((weekday) => {
        const planned = plans.filter(({ weekdays }) => weekdays.includes(weekday));
        return (
          <View key={weekday} className="flex-row gap-1">
            <View className="w-9 justify-center">
              <GridText tone={weekday === currentWeekday ? 'accent' : 'plain'}>
                {formatWeekday(weekday)}
              </GridText>
              {planned.length > 0 && <GridText tone="muted">{kcalOf(planned)}</GridText>}
            </View>
            {MEAL_TYPES.map((mealType) => (
              <GridCell
                key={mealType}
                mealType={mealType}
                weekday={weekday}
                plans={planned.filter((plan) => plan.mealType === mealType)}
              />
            ))}
          </View>
        );
      })}
      <Copy variant="caption" className="px-1 pt-1 text-center">
        {t(plans.length > 0 ? 'mealPlans.gridKey' : 'mealPlans.gridHelp')}
      </Copy>
    </Panel>
  );
}
