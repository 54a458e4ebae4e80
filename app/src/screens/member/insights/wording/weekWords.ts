import { TARGET_MGDL } from '@metabolic/core/glucose/bands';
import { VERY_LOW_KCAL, type GlucoseWeek, type HabitWeek } from '@metabolic/core/insights/weekRecap';
import type { Goal } from '@metabolic/core/schemas/profile';
import type { DayRange } from '@metabolic/core/time/day';
import type { GlucoseUnit } from '@metabolic/core/units/glucose';
import { t } from 'i18next';
import { evidenceWords } from '@/lib/format/evidence';
import { formatGlucose, formatNumber, formatPercent } from '@/lib/format/number';
import { sentences, shortDate, type Figure, type InsightWords } from './parts';

const periodOf = ({ from, to }: DayRange): string =>
  t('insights.period', { from: shortDate(from), to: shortDate(to) });

export function glucoseWeekWords(recap: GlucoseWeek, unit: GlucoseUnit): InsightWords {
  const { week, sensor, sensorBefore, meter, sharpestMeal } = recap;
  const period = periodOf(week);
  const shown = (mgdl: number): string => formatGlucose(mgdl, unit);
  return {
    title: t('insights.glucoseWeek.title'),
    figures: sensor
      ? [
          { value: formatPercent(sensor.inRangePercent), label: t('insights.glucoseWeek.inRange') },
          { value: shown(sensor.meanMgdl), label: t('insights.glucoseWeek.average') },
          {
            value: formatPercent(sensor.belowPercent),
            label: t('insights.glucoseWeek.below', { low: shown(TARGET_MGDL.low) }),
          },
        ]
      : meter.map(({ tag, count, meanMgdl }) => ({
          value: shown(meanMgdl),
          label: t('insights.glucoseWeek.meterTag', { tag: t(`glucose.tags.${tag}`), count }),
        })),
    text: sentences(
      sensor
        ? t('insights.glucoseWeek.sensor', { period, unit, days: formatNumber(sensor.wornDays) })
        : t('insights.glucoseWeek.meter', { period, unit }),
      sensorBefore && t('insights.glucoseWeek.before', { percent: sensorBefore.inRangePercent }),
      sharpestMeal &&
        t('insights.glucoseWeek.sharpest', {
          meal: t(`mealTypes.${sharpestMeal.mealType}`),
          ...evidenceWords(sharpestMeal, unit),
        }),
    ),
    opens: { name: 'Tabs', params: { screen: 'Glucose', params: { day: week.to } } },
  };
}

export function habitWeekWords(
  { week, mealDays, exerciseDays, energy }: HabitWeek,
  goal: Goal,
): InsightWords {
  const figures: Figure[] = [{ value: String(mealDays), label: t('insights.habitWeek.days') }];
  if (energy && goal === 'glucose') {
    const value = t('nutrients.grams', { grams: formatNumber(energy.meanCarbsG) });
    figures.push({ value, label: t('insights.habitWeek.carbs') });
  } else if (energy)
    figures.push({ value: formatNumber(energy.meanKcal), label: t('insights.habitWeek.kcal') });
  if (exerciseDays > 0)
    figures.push({ value: String(exerciseDays), label: t('insights.habitWeek.exercise') });
  return {
    title: t('insights.habitWeek.title'),
    figures,
    text: sentences(
      `${periodOf(week)}.`,
      energy && t('insights.habitWeek.average', { count: energy.days }),
      energy &&
        goal !== 'glucose' &&
        t('insights.habitWeek.target', { target: formatNumber(energy.targetKcal) }),
      energy?.isVeryLow && t('insights.habitWeek.veryLow', { kcal: formatNumber(VERY_LOW_KCAL) }),
    ),
    opens: { name: 'Tabs', params: { screen: 'Meals', params: { day: week.to } } },
  };
}
