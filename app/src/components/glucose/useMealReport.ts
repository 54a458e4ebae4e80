import { mealReport, type MealReport } from '@metabolic/core/glucose/mealReport';
import { GLUCOSE_KINDS } from '@metabolic/core/glucose/summary';
import type { Entry } from '@metabolic/core/sync/kinds';
import { useMemo } from 'react';
import { useLogbook } from '@/hooks/useLogbook';
import { useNowFor } from '@/hooks/useTime';

/** What glucose says about a meal, kept up to date as readings arrive. */
export function useMealReport(meal: Entry<'meal'>): MealReport {
  const logbook = useLogbook(...GLUCOSE_KINDS);
  const nowMs = useNowFor(logbook);
  return useMemo(() => mealReport(logbook, meal, nowMs), [logbook, meal, nowMs]);
}
