import type { Step } from '@metabolic/core/insights/stepRules';
import type { Profile } from '@metabolic/core/schemas/profile';
import { clockOf } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import { evidenceWords } from '@/lib/format/evidence';
import { formatReadingWithUnit } from '@/lib/format/glucose';
import { formatGlucose } from '@/lib/format/number';
import { formatClock, formatLocalClock } from '@/lib/format/time';
import type { Destination } from '@/lib/notifier/notifier.types';
import { shortDate } from './parts';

export interface StepWords {
  title: string;
  text: string;
  action: string;
  opens: Destination;
  /** Nothing gets logged by taking it, so taking it is what puts it away. */
  isReadOnce?: boolean;
}

const FIRST_READING_OPENS = { sensor: 'Devices', meter: 'TypedReading', notYet: 'FoodLookup' } as const;

export function stepWords(step: Step, { goal, glucoseUnit: unit }: Profile): StepWords {
  switch (step.rule) {
    case 'firstReading':
      return {
        ...t(`steps.firstReading.${step.measuresWith}`, { returnObjects: true }),
        opens: { name: FIRST_READING_OPENS[step.measuresWith] },
        isReadOnce: step.measuresWith === 'notYet',
      };
    case 'firstMeal':
      return {
        title: t('steps.firstMeal.title'),
        text: t(`steps.firstMeal.${goal === 'weight' ? 'weight' : 'glucose'}`),
        action: t('steps.firstMeal.action'),
        opens: { name: 'MealEditor' },
      };
    case 'usualMeal': {
      const { mealType, usualAt } = step;
      const values = { meal: t(`mealNames.${mealType}`), time: formatClock(clockOf(usualAt)) };
      return {
        ...t('steps.usualMeal', { ...values, returnObjects: true }),
        opens: { name: 'MealEditor', params: { mealType, eatenAt: usualAt } },
      };
    }
    case 'unexplainedRise': {
      const values = { time: formatClock(clockOf(step.at)), rise: formatGlucose(step.riseMgdl, unit), unit };
      return {
        ...t('steps.unexplainedRise', { ...values, returnObjects: true }),
        opens: { name: 'MealEditor', params: { eatenAt: step.at } },
      };
    }
    case 'meterCheck': {
      const meal = t(`mealNames.${step.meal.mealType}`);
      return {
        title: step.isDue
          ? t('steps.meterCheck.due')
          : t('steps.meterCheck.later', { time: formatLocalClock(step.dueMs) }),
        text:
          step.beforeMgdl === undefined
            ? t('steps.meterCheck.unpaired', { meal })
            : t('steps.meterCheck.paired', {
                meal,
                before: formatReadingWithUnit({ mgdl: step.beforeMgdl }, unit),
              }),
        action: t('steps.meterCheck.action'),
        opens: { name: 'TypedReading', params: { tag: 'afterMeal' } },
      };
    }
    case 'meterPair':
      return {
        ...t('steps.meterPair', { returnObjects: true }),
        opens: { name: 'TypedReading', params: { tag: 'beforeMeal' } },
      };
    case 'weighIn':
      return {
        ...t('steps.weighIn', { day: shortDate(step.lastDay), returnObjects: true }),
        opens: { name: 'WellbeingEntry', params: { kind: 'weight' } },
      };
    case 'noWeight':
      return {
        ...t('steps.noWeight', { returnObjects: true }),
        opens: { name: 'WellbeingEntry', params: { kind: 'weight' } },
      };
    case 'trySwap': {
      const { food, grams } = step.swap.from;
      return {
        title: t('steps.trySwap.title', { food: step.swap.to.name, gi: String(step.swap.to.gi) }),
        text: step.evidence
          ? t('steps.trySwap.measured', { food: food.name, ...evidenceWords(step.evidence, unit) })
          : t('steps.trySwap.frequent', { food: food.name, count: step.meals }),
        action: t('steps.trySwap.action'),
        opens: { name: 'FoodPage', params: { foodId: food.id, grams } },
        isReadOnce: true,
      };
    }
  }
}
