import { z } from 'zod';
import { clockTimeSchema, idSchema, momentSchema, nameSchema, numberWithin, weekdaysSchema } from './values';

export const DOSE_BOUNDS = { min: 0.001, max: 100_000 };
export const MAX_DOSE_TIMES = 12;
export const MAX_EARLIER_REGIMENS = 500;

const amount = { dose: numberWithin(DOSE_BOUNDS), unit: nameSchema };

/** How a medication is taken, from `since` until the next change. */
const regimenSchema = z.object({
  ...amount,
  times: z
    .array(clockTimeSchema)
    .min(1)
    .max(MAX_DOSE_TIMES)
    .refine((times) => new Set(times).size === times.length, 'Holds a time twice'),
  /** Every day, if left out. */
  weekdays: weekdaysSchema.optional(),
  active: z.boolean(),
  since: momentSchema,
});
export type Regimen = z.infer<typeof regimenSchema>;

export const medicationSchema = regimenSchema.extend({
  name: nameSchema,
  rxcui: idSchema.optional(),
  /** Oldest first. Past days are read from these, so an edit never rewrites history. */
  earlier: z.array(regimenSchema).max(MAX_EARLIER_REGIMENS),
});
export type Medication = z.infer<typeof medicationSchema>;

/** A dose that the member has marked. Pending and missed doses are worked out, and never stored. */
export const doseSchema = z.object({
  ...amount,
  medicationId: idSchema,
  name: nameSchema,
  /** As scheduled. It differs from the clock of `scheduledAt` in the hour that a clock change skips. */
  time: clockTimeSchema,
  scheduledAt: momentSchema,
  status: z.enum(['taken', 'skipped']),
  actedAt: momentSchema,
  /** When it was first marked, which starts the time allowed for corrections. */
  markedAt: momentSchema,
});

/** An entry of the drug dictionary. It holds no strength: that of an injection is not a dose. */
export const drugSchema = z.object({
  name: nameSchema,
  form: nameSchema,
  /** A brand's generic name, or a generic's other name. */
  alsoCalled: nameSchema.optional(),
  rxcui: idSchema,
});
export type Drug = z.infer<typeof drugSchema>;
