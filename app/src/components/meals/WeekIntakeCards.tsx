import { weekIntake } from '@metabolic/core/nutrition/week';
import type { Day } from '@metabolic/core/time/day';
import { t } from 'i18next';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLogbook } from '@/hooks/useLogbook';
import { formatNumber } from '@/lib/format/number';
import { NutrientBars } from '../charts/NutrientBars';
import { Copy } from '../Copy';
import { EmptyState } from '../EmptyState';
import { Panel } from '../Panel';
import { WeekBars } from './WeekBars';

interface WeekIntakeCardsProps {
  lastDay: Day;
  onOpenDay?: (day: Day) => void;
  /** Offered for a week with no meal. */
  emptyAction?: ReactNode;
}

/** Seven days of energy and carbohydrate against their targets, and the average day. */
export function WeekIntakeCards({ lastDay, onOpenDay, emptyAction }: WeekIntakeCardsProps): ReactNode {
  const logbook = useLogbook('meal', 'targetBasis', 'weight');
  const { days, loggedDays, average, averageTarget } = useMemo(
    () => weekIntake(logbook, lastDay),
    [logbook, lastDay],
  );
  if (!average) {
    return (
      <EmptyState icon={ChartColumn} title={t('mealWeek.none')} message={t('mealWeek.noneHelp')}>
        {emptyAction}
      </EmptyState>
    );
  }

  return (
    <>
      {(['kcal', 'carbs'] as const).map((measure) => (
        <Panel key={measure} testID={`week-${measure}`}>
          <View>
            <Copy variant="overline">{t(`mealWeek.${measure}.title`)}</Copy>
            <View className="flex-row flex-wrap items-baseline gap-x-2">
              <Copy variant="figure">{formatNumber(average[measure])}</Copy>
              <Copy tone="muted">{t(`mealWeek.${measure}.aDay`)}</Copy>
            </View>
            {averageTarget && (
              <Copy variant="caption">
                {t(`mealWeek.${measure}.target`, { amount: formatNumber(averageTarget[measure]) })}
              </Copy>
            )}
          </View>
          <WeekBars days={days} measure={measure} onOpenDay={onOpenDay} />
        </Panel>
      ))}
      <Panel>
        <Copy variant="heading">{t('mealWeek.averageDay')}</Copy>
        <NutrientBars grams={average} guide={averageTarget} />
        <Copy variant="caption">{t('mealWeek.averagedOver', { count: loggedDays })}</Copy>
      </Panel>
    </>
  );
}
