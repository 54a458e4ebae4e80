import { otherGlucoseUnit, readTypedGlucose } from '@metabolic/core/glucose/typedReading';
import { READING_TAGS, type ReadingTag } from '@metabolic/core/schemas/glucose';
import { BOUNDS } from '@metabolic/core/schemas/limits';
import type { Moment } from '@metabolic/core/time/moment';
import type { GlucoseUnit } from '@metabolic/core/units/glucose';
import { t } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatGlucose } from '@/lib/format/number';
import { pastMomentInput } from '@/lib/forms/inputs';

interface ReadingFields<Value> {
  mgdl: Value;
  at: Moment;
  tag: ReadingTag | null;
}

const EXAMPLE_MGDL = 110;

function problemWith(text: string, unit: GlucoseUnit): string | undefined {
  const typed = readTypedGlucose(text, unit);
  if (!('problem' in typed)) return undefined;
  const { min, max } = BOUNDS.typedMgdl;
  const other = otherGlucoseUnit(unit);
  const meant = readTypedGlucose(text, other);
  if (typed.problem === 'otherUnit' && 'mgdl' in meant) {
    return t('glucose.reading.otherUnit', { unit, other, converted: formatGlucose(meant.mgdl, unit) });
  }
  if (typed.problem === 'required' || typed.problem === 'ambiguous') return t(`fields.${typed.problem}`);
  return typed.problem === 'notANumber'
    ? t('glucose.reading.notANumber', { example: formatGlucose(EXAMPLE_MGDL, unit) })
    : t('fields.outOfRange', { min: formatGlucose(min, unit), max: `${formatGlucose(max, unit)} ${unit}` });
}

/** An untouched value gives back the stored one, so that showing it in mmol/L never changes it. */
export function useReadingForm(
  unit: GlucoseUnit,
  start: { mgdl?: number; at: Moment; tag?: ReadingTag },
): UseFormReturn<ReadingFields<string>, unknown, ReadingFields<number>> {
  const startText = start.mgdl === undefined ? '' : formatGlucose(start.mgdl, unit);
  const mgdl = z.string().transform((text, context) => {
    if (start.mgdl !== undefined && text.trim() === startText) return start.mgdl;
    const typed = readTypedGlucose(text, unit);
    if ('mgdl' in typed) return typed.mgdl;
    context.addIssue({ code: 'custom', message: problemWith(text, unit) });
    return z.NEVER;
  });
  return useSchemaForm(z.object({ mgdl, at: pastMomentInput(), tag: z.enum(READING_TAGS).nullable() }), {
    mgdl: startText,
    at: start.at,
    tag: start.tag ?? null,
  });
}
