import type { Evidence } from '@metabolic/core/insights/evidence';
import type { GlucoseUnit } from '@metabolic/core/units/glucose';
import { t } from 'i18next';
import { formatChange } from './glucose';

/** `+48` and `5 meals, +31 to +70`, under the names that the sentences use. */
export function evidenceWords(
  { count, meanMgdl, lowestMgdl, highestMgdl, measure }: Evidence,
  unit: GlucoseUnit,
): { mean: string; summary: string; unit: GlucoseUnit } {
  const summary = t(`evidence.${measure}`, {
    count,
    lowest: formatChange(lowestMgdl, unit),
    highest: formatChange(highestMgdl, unit),
  });
  return { mean: formatChange(meanMgdl, unit), summary, unit };
}
