import type { Entry } from '@metabolic/core/sync/kinds';
import type { ReactNode } from 'react';
import { useProfile } from '@/hooks/useLogbook';
import { formatMealResult } from '@/lib/format/glucose';
import { Copy } from '../Copy';
import { useMealReport } from './useMealReport';

/** `score 77` or `+46 at 2 h (meter)` as a caption; nothing for a meal without glucose data. */
export function MealScore({ meal, className }: { meal: Entry<'meal'>; className?: string }): ReactNode {
  const result = formatMealResult(useMealReport(meal), useProfile().glucoseUnit);
  return result ? (
    <Copy variant="caption" className={className}>
      {result}
    </Copy>
  ) : null;
}
