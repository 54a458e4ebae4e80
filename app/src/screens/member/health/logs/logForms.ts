import { BOUNDS, MAX_TEXT_LENGTH, type Bounds } from '@metabolic/core/schemas/limits';
import {
  bloodPressureSchema,
  sleepSchema,
  stressSchema,
  type WellbeingKind,
} from '@metabolic/core/schemas/wellbeing';
import type { BodyOf } from '@metabolic/core/sync/kinds';
import { dayOf } from '@metabolic/core/time/moment';
import type { UnitSystem } from '@metabolic/core/units/body';
import { t } from 'i18next';
import { z } from 'zod';
import { momentNow } from '@/lib/clock';
import { pastMomentInput, textInput } from '@/lib/forms/inputs';
import { numberInput, weightRule, type NumberRule } from '@/lib/forms/numberInput';

export type LogValues = Record<string, string>;

export type LogField = { name: string; initial: string; schema: z.ZodType<unknown, string> } & (
  | { type: 'choice'; label: string; options: { value: string; label: string }[] }
  | { type: 'number'; label: string; unit: string; whole: boolean }
  | { type: 'note' | 'day' | 'moment' }
);

function choice<Value extends string>(
  name: string,
  label: string,
  values: Value[],
  labelOf: (value: Value) => string,
  initial = '',
): LogField {
  const options = values.map((value) => ({ value, label: labelOf(value) }));
  return { type: 'choice', name, label, options, initial, schema: z.string().min(1, t('health.choose')) };
}

function number(name: string, label: string, rule: NumberRule, stored?: number): LogField {
  const { text, schema } = numberInput(rule, stored);
  return { type: 'number', name, label, unit: rule.unit, whole: Boolean(rule.whole), initial: text, schema };
}

const whole = (bounds: Bounds, unit: string): NumberRule => ({ bounds, unit, whole: true });

const moment = (initial = momentNow()): LogField => ({
  type: 'moment',
  name: 'at',
  initial,
  schema: pastMomentInput(),
});

/** Each log's fields, named as its record names them. */
export const LOG_FIELDS: {
  [K in WellbeingKind]: (held: BodyOf<K> | undefined, units: UnitSystem) => LogField[];
} = {
  sleep: (held) => [
    choice(
      'quality',
      t('wellbeing.sleep.question'),
      sleepSchema.shape.quality.options,
      (quality) => t(`wellbeing.sleep.levels.${quality}`),
      held?.quality,
    ),
    {
      type: 'day',
      name: 'date',
      initial: held?.date ?? dayOf(momentNow()),
      schema: z.string().refine((day) => day <= dayOf(momentNow()), t('fields.inFuture')),
    },
  ],
  stress: (held) => [
    choice(
      'level',
      t('wellbeing.stress.question'),
      stressSchema.shape.level.options,
      (level) => t(`wellbeing.stress.levels.${level}`),
      held?.level,
    ),
    {
      type: 'note',
      name: 'note',
      initial: held?.note ?? '',
      schema: textInput(MAX_TEXT_LENGTH).transform((note) => note || undefined),
    },
    moment(held?.at),
  ],
  weight: (held, units) => [
    number('weightKg', t('wellbeing.weight.title'), weightRule(units), held?.weightKg),
    moment(held?.at),
  ],
  bloodPressure: (held) => [
    ...(['systolic', 'diastolic'] as const).map((name) =>
      number(
        name,
        t(`wellbeing.bloodPressure.${name}`),
        whole(BOUNDS[name], t('wellbeing.bloodPressure.unit')),
        held?.[name],
      ),
    ),
    moment(held?.at),
  ],
  pulse: (held) => [
    number('bpm', t('wellbeing.pulse.title'), whole(BOUNDS.pulse, t('wellbeing.pulse.unit')), held?.bpm),
    moment(held?.at),
  ],
};

export function logSchema(kind: WellbeingKind, fields: LogField[]): z.ZodType<unknown, LogValues> {
  const eachField = z.object(Object.fromEntries(fields.map(({ name, schema }) => [name, schema])));
  if (kind !== 'bloodPressure') return eachField;
  // Once both numbers are within their limits, only their order can break the record's rules.
  return eachField.refine((body) => bloodPressureSchema.safeParse(body).success, {
    path: ['systolic'],
    message: t('wellbeing.bloodPressure.notHigher'),
    when: ({ issues }) => issues.length === 0,
  });
}
