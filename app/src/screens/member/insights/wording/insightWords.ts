import { isLow } from '@metabolic/core/insights/alertReadings';
import type { AlertFinding, Insight } from '@metabolic/core/insights/feed';
import type { MealFinding } from '@metabolic/core/insights/mealInsights';
import type { WeightFinding } from '@metabolic/core/insights/weightInsights';
import type { Profile } from '@metabolic/core/schemas/profile';
import { clockOf, dayOf } from '@metabolic/core/time/moment';
import type { UnitSystem } from '@metabolic/core/units/body';
import type { GlucoseUnit } from '@metabolic/core/units/glucose';
import { t } from 'i18next';
import { partNames } from '@/components/meals/wording';
import { evidenceWords } from '@/lib/format/evidence';
import { formatChange, formatReadingWithUnit } from '@/lib/format/glucose';
import { formatGlucose, formatWeight } from '@/lib/format/number';
import { formatClock, formatMinutes } from '@/lib/format/time';
import type { Destination } from '@/lib/notifier/notifier.types';
import { sentences, shortDate, type InsightWords } from './parts';
import { glucoseWeekWords, habitWeekWords } from './weekWords';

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
        swap: finding.swap,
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
      return {
        title: t(`insights.swapResult.titles.${verdict}`),
        text: t('insights.swapResult.text', { unit }),
        compared: [before, after].map((evidence) => ({ name: evidence.food.name, evidence })),
        opens: { name: 'Insights', params: { view: 'foods' } },
      };
    }
  }
}

function weightWords(finding: WeightFinding, units: UnitSystem): InsightWords {
  const { entry, since, changeKg, course, targetKg, toGoKg, caution } = finding;
  const shown = (kg: number): string => formatWeight(kg, units);
  const moved = course === 'closer' || course === 'further';
  const isThere = course === 'reached' || course === 'holding' || course === 'below';
  return {
    title: t(`insights.weight.${moved ? (changeKg < 0 ? 'down' : 'up') : course}`, {
      change: shown(Math.abs(changeKg)),
      day: shortDate(dayOf(since.at)),
    }),
    text: sentences(
      t(`insights.weight.${isThere ? 'there' : 'toGo'}`, {
        weight: shown(entry.weightKg),
        toGo: shown(toGoKg),
        target: shown(targetKg),
      }),
      caution && t(`insights.weight.cautions.${caution}`),
      !caution && course === 'further' && t('insights.weight.further'),
      isThere && caution !== 'underweight' && t('insights.weight.newGoal'),
    ),
    opens: { name: 'Vitals', params: { kind: 'weight' } },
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
