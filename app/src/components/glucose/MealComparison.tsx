import {
  compareDay,
  compareWeek,
  type ComparedMeal,
  type DayComparison,
  type WeekComparison,
} from '@metabolic/core/glucose/comparison';
import type { MealReport } from '@metabolic/core/glucose/mealReport';
import { GLUCOSE_KINDS } from '@metabolic/core/glucose/summary';
import type { Day } from '@metabolic/core/time/day';
import type { GlucoseUnit } from '@metabolic/core/units/glucose';
import { t } from 'i18next';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLogbook, useProfile } from '@/hooks/useLogbook';
import { useNowFor } from '@/hooks/useTime';
import { formatChange, formatMeterChange } from '@/lib/format/glucose';
import { Copy } from '../Copy';
import { ChipChoice } from '../fields/Choices';
import { ComparisonCard, type ComparisonCardProps } from './ComparisonCard';
import { ComparisonChart } from './ComparisonChart';
import { averageFigures, responseFigures } from './responseFigures';
import { SampleTag } from './SampleTag';
import { WeekScores } from './WeekScores';

interface MealComparisonProps {
  day: Day;
  onOpenMeal?: (mealId: string) => void;
  onAddMeal?: (mealType: ComparedMeal) => void;
}

function dayCard(
  { mealType, report }: DayComparison,
  unit: GlucoseUnit,
  { onOpenMeal, onAddMeal }: MealComparisonProps,
): ComparisonCardProps {
  if (!report) {
    return {
      mealType,
      message: t('glucose.compare.notLogged'),
      actionLabel: onAddMeal && t('glucose.compare.add'),
      onPress: onAddMeal && (() => onAddMeal(mealType)),
    };
  }
  const { meal, response, meter, labels, laterPeak } = report;
  return {
    mealType,
    result: response && { score: response.score, figures: responseFigures(response, report, unit) },
    message: response ? undefined : t('glucose.response.notEnough'),
    meterLine: meter && formatMeterChange(meter, unit),
    notes: labels
      .filter((label) => response || meter || label === 'inProgress')
      .map((label): string => t(`glucose.response.labels.${label}`))
      .concat(laterPeak ? t('glucose.response.laterPeak') : []),
    onPress: onOpenMeal && (() => onOpenMeal(meal.id)),
  };
}

function weekCard(
  { mealType, reports, average, meter }: WeekComparison,
  unit: GlucoseUnit,
): ComparisonCardProps {
  const days = (average ?? meter)?.days;
  const missing = t(reports.length > 0 ? 'glucose.response.notEnough' : 'glucose.compare.notLogged');
  return {
    mealType,
    result: average && { score: average.score, figures: averageFigures(average, unit) },
    message: average ? undefined : missing,
    meterLine: meter && t('glucose.compare.meterAverage', { change: formatChange(meter.changeMgdl, unit) }),
    notes: days ? [t('glucose.compare.daysOfWeek', { count: days })] : [],
  };
}

function Cards({ cards, reports }: { cards: ComparisonCardProps[]; reports: MealReport[] }): ReactNode {
  const unit = useProfile().glucoseUnit;
  return (
    <>
      {reports.some(({ isSample }) => isSample) && <SampleTag />}
      <View className="flex-row flex-wrap gap-2">
        {cards.map((card) => (
          <ComparisonCard key={card.mealType} {...card} />
        ))}
      </View>
      <Copy variant="caption" className="px-1">
        {t(cards.some(({ result }) => result) ? 'glucose.compare.key' : 'glucose.compare.noScores', { unit })}
      </Copy>
    </>
  );
}

function OneDay(props: MealComparisonProps): ReactNode {
  const { day } = props;
  const logbook = useLogbook(...GLUCOSE_KINDS);
  const unit = useProfile().glucoseUnit;
  const nowMs = useNowFor(logbook);
  const meals = useMemo(() => compareDay(logbook, day, nowMs), [logbook, day, nowMs]);
  return (
    <>
      <Cards
        cards={meals.map((meal) => dayCard(meal, unit, props))}
        reports={meals.flatMap(({ report }) => report ?? [])}
      />
      <ComparisonChart meals={meals} />
    </>
  );
}

function SevenDays({ day, onOpenMeal }: MealComparisonProps): ReactNode {
  const logbook = useLogbook(...GLUCOSE_KINDS);
  const unit = useProfile().glucoseUnit;
  const nowMs = useNowFor(logbook);
  const week = useMemo(() => compareWeek(logbook, day, nowMs), [logbook, day, nowMs]);
  return (
    <>
      <Cards
        cards={week.map((meal) => weekCard(meal, unit))}
        reports={week.flatMap(({ reports }) => reports)}
      />
      <ComparisonChart meals={week} />
      <WeekScores week={week} onOpenMeal={onOpenMeal} />
    </>
  );
}

/** Breakfast, lunch and dinner side by side, for `day` or the 7 days that end with it. */
export function MealComparison(props: MealComparisonProps): ReactNode {
  const [period, setPeriod] = useState<'day' | 'week'>('day');
  return (
    <>
      <ChipChoice
        label={t('glucose.compare.period')}
        options={(['day', 'week'] as const).map((value) => ({ value, label: t(`glucose.compare.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {period === 'day' ? <OneDay {...props} /> : <SevenDays {...props} />}
    </>
  );
}
