import { MAX_NAME_LENGTH } from '@metabolic/core/schemas/limits';
import { DOSE_BOUNDS, medicationSchema, type Medication } from '@metabolic/core/schemas/medication';
import type { MedicationInput } from '@metabolic/core/medications/regimen';
import { t } from 'i18next';
import { z } from 'zod';
import { DOSE_DECIMALS } from '@/lib/format/schedule';
import { textInput } from '@/lib/forms/inputs';
import { numberInput } from '@/lib/forms/numberInput';
import { repeatInput } from '../components/RepeatField';

const FIRST_TIME = '08:00';

export interface MedicationValues {
  name: string;
  /** Blank for a name that was typed. */
  rxcui: string;
  dose: string;
  unit: string;
  times: string[];
  weekdays: number[] | null;
  active: boolean;
}

/** A new medication starts with no dose and no unit: a wrong guess at either would be dangerous. */
export function medicationForm(
  held?: Medication,
): [z.ZodType<MedicationInput, MedicationValues>, MedicationValues] {
  const dose = numberInput({ bounds: DOSE_BOUNDS, unit: '', decimals: DOSE_DECIMALS }, held?.dose);
  const schema = z.object({
    name: textInput(MAX_NAME_LENGTH, t('medications.nameMissing')),
    rxcui: z.string().transform((rxcui) => rxcui || undefined),
    dose: dose.schema,
    unit: z.string().min(1, t('medications.unitMissing')),
    times: z
      .array(z.string())
      .refine((times) => medicationSchema.shape.times.safeParse(times).success, t('medications.sameTime')),
    weekdays: repeatInput().transform((weekdays) => weekdays ?? undefined),
    active: z.boolean(),
  });
  const {
    name = '',
    rxcui = '',
    unit = '',
    times = [FIRST_TIME],
    weekdays = null,
    active = true,
  } = held ?? {};
  return [schema, { name, rxcui, dose: dose.text, unit, times, weekdays, active }];
}
