import { TARGET_MGDL } from '@metabolic/core/glucose/bands';
import { isLow } from '@metabolic/core/insights/alertReadings';
import type { Evidence } from '@metabolic/core/insights/evidence';
import type { AlertFinding, Insight } from '@metabolic/core/insights/feed';
import type { MealFinding } from '@metabolic/core/insights/mealInsights';
import type { GlucoseWeek, HabitWeek } from '@metabolic/core/insights/weekRecap';
import type { WeightFinding } from '@metabolic/core/insights/weightInsights';
import type { Goal, Profile } from '@metabolic/core/schemas/profile';
import type { DayRange } from '@metabolic/core/time/day';
import { clockOf, dayOf } from '@metabolic/core/time/moment';
import type { UnitSystem } from '@metabolic/core/units/body';
import type { GlucoseUnit } from '@metabolic/core/units/glucose';
import { t } from 'i18next';
import { partNames } from '@/components/meals/wording';
import { evidenceWords } from '@/lib/format/evidence';
import { formatChange, formatGlucoseRange, formatReadingWithUnit } from '@/lib/format/glucose';
import { formatGlucose, formatNumber, formatWeight } from '@/lib/format/number';
import { formatClock, formatDate, formatMinutes } from '@/lib/format/time';
import type { Destination } from '@/lib/notifier/notifier.types';
import { sentences, swapLine } from './parts';

export interface InsightWords {
  title: string;
  /** What was eaten. */
  plate?: string;
  text: string;
  swap?: string;
  compared?: { name: string; evidence: Evidence }[];
  opens: Destination;
}

function alertWords({ kind, alerts, day }: Insight & AlertFinding, unit: GlucoseUnit): InsightWords {
  const readings = alerts.map((alert) =>
    t('alerts.reading', { value: formatReadingWithUnit(alert, unit), time: formatClock(clockOf(alert.at)) }),
  );
  return {
    title: t('insights.alert.title', { kind: t(`alerts.titles.${kind}`), count: alerts.length }),
    text: sentences(
      t('insights.alert.readings', { readings: readings.join(', '), count: alerts.length }),
      t(`insights.alert.${isLow({ kind }) ? 'low' : 'high'}`),
      t('alerts.notAnAlarm'),
    ),
    opens: { name: 'Tabs', params: { screen: 'Glucose', params: { day } } },
  };
}

function mealWords(finding: MealFinding, unit: GlucoseUnit): InsightWords {
  const { meal, riseMgdl, reachedMgdl, reachedMinutes, measure, beyondRange } = finding.outcome;
  const opens: Destination = { name: 'MealPage', params: { mealId: meal.id } };
  const plate = partNames(meal.items);
  const name = meal.mealType === 'snack' ? t('insights.sharpMeal.snack') : t(`mealNames.${meal.mealType}`);
  switch (finding.rule) {
    case 'sharpMeal':
      return {
        title: t(`insights.sharpMeal.${beyondRange ? 'titleBeyond' : 'title'}`, {
          meal: name,
          rise: formatGlucose(riseMgdl, unit),
          unit,
        }),
        plate,
        text: sentences(
          t(`insights.sharpMeal.${beyondRange ? 'beyond' : measure}`, {
            reached: formatGlucose(reachedMgdl, unit),
            time: formatMinutes(Math.round(reachedMinutes)),
          }),
          finding.tip && t(`insights.sharpMeal.tips.${finding.tip}`),
        ),
        swap: finding.swap && swapLine(finding.swap),
        opens,
      };
    case 'gentleMeal':
      return {
        title: t('insights.gentleMeal.title', { meal: name }),
        plate,
        text: t('insights.gentleMeal.text', {
          change: formatChange(riseMgdl, unit),
          ...evidenceWords(finding.usual, unit),
        }),
        opens,
      };
    case 'swapResult': {
      const { before, after, verdict } = finding;
      const means = {
        before: formatChange(before.meanMgdl, unit),
        after: formatChange(after.meanMgdl, unit),
      };
      return {
        title: t(`insights.swapResult.titles.${verdict}`),
        text: sentences(t('insights.swapResult.text', { ...means, unit }), t('insights.swapResult.caveat')),
        compared: [before, after].map((evidence) => ({ name: evidence.food.name, evidence })),
        opens: { name: 'Insights', params: { view: 'foods' } },
      };
    }
  }
}

const periodOf = ({ from, to }: DayRange): string =>
  t('insights.period', {
    from: formatDate(from, from.slice(0, 7) === to.slice(0, 7) ? 'd' : 'd MMM'),
    to: formatDate(to),
  });

function glucoseWeekWords(recap: GlucoseWeek, unit: GlucoseUnit): InsightWords {
  const { week, sensor, sensorBefore, meter, sharpestMeal } = recap;
  const period = periodOf(week);
  const shown = (mgdl: number): string => formatGlucose(mgdl, unit);
  return {
    title: sensor
      ? t('insights.glucoseWeek.sensorTitle', { percent: sensor.inRangePercent, period })
      : t('insights.glucoseWeek.meterTitle', { period }),
    text: sentences(
      sensorBefore && t('insights.glucoseWeek.before', { percent: sensorBefore.inRangePercent }),
      sensor &&
        t('insights.glucoseWeek.average', {
          mean: shown(sensor.meanMgdl),
          unit,
          days: formatNumber(sensor.wornDays),
        }),
      sensor &&
        sensor.belowPercent > 0 &&
        t('insights.glucoseWeek.below', { percent: sensor.belowPercent, low: shown(TARGET_MGDL.low) }),
      ...meter.map(({ tag, count, meanMgdl, lowestMgdl, highestMgdl }) =>
        t('insights.glucoseWeek.meter', {
          tag: t(`glucose.tags.${tag}`),
          mean: shown(meanMgdl),
          range: formatGlucoseRange(lowestMgdl, highestMgdl, unit),
          count,
          unit,
        }),
      ),
      sharpestMeal &&
        t('insights.glucoseWeek.sharpest', {
          meal: t(`mealTypes.${sharpestMeal.mealType}`),
          ...evidenceWords(sharpestMeal, unit),
        }),
    ),
    opens: { name: 'Tabs', params: { screen: 'Glucose', params: { day: week.to } } },
  };
}

function habitWeekWords({ week, mealDays, exerciseDays, energy }: HabitWeek, goal: Goal): InsightWords {
  return {
    title: t('insights.habitWeek.title', { period: periodOf(week) }),
    text: sentences(
      mealDays === 7 ? t('insights.habitWeek.everyDay') : t('insights.habitWeek.days', { count: mealDays }),
      energy &&
        t(`insights.habitWeek.${goal === 'glucose' ? 'carbs' : 'energy'}`, {
          carbs: formatNumber(energy.meanCarbsG),
          count: energy.days,
          kcal: formatNumber(energy.meanKcal),
          target: formatNumber(energy.targetKcal),
        }),
      energy?.isVeryLow && t('insights.habitWeek.veryLow'),
      exerciseDays > 0 && t('insights.habitWeek.exercise', { count: exerciseDays }),
    ),
    opens: { name: 'Tabs', params: { screen: 'Meals', params: { day: week.to } } },
  };
}

function weightWords(finding: WeightFinding, units: UnitSystem): InsightWords {
  const { entry, since, changeKg, course, targetKg, toGoKg, caution } = finding;
  const shown = (kg: number): string => formatWeight(kg, units);
  const moved = course === 'closer' || course === 'further';
  const isThere = course === 'reached' || course === 'holding';
  return {
    title: t(`insights.weight.${moved ? (changeKg < 0 ? 'down' : 'up') : course}`, {
      change: shown(Math.abs(changeKg)),
      day: formatDate(dayOf(since.at)),
    }),
    text: sentences(
      t(`insights.weight.${isThere ? 'there' : 'toGo'}`, {
        weight: shown(entry.weightKg),
        toGo: shown(toGoKg),
        target: shown(targetKg),
      }),
      caution && t(`insights.weight.cautions.${caution}`),
      !caution && course === 'further' && t('insights.weight.further'),
      course === 'reached' && t('insights.weight.newGoal'),
    ),
    opens: { name: 'Vitals' },
  };
}

export function insightWords(insight: Insight, { glucoseUnit, units, goal }: Profile): InsightWords {
  switch (insight.rule) {
    case 'alert':
      return alertWords(insight, glucoseUnit);
    case 'glucoseWeek':
      return glucoseWeekWords(insight, glucoseUnit);
    case 'habitWeek':
      return habitWeekWords(insight, goal);
    case 'weight':
      return weightWords(insight, units);
    default:
      return mealWords(insight, glucoseUnit);
  }
}
