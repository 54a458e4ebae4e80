import { z } from 'zod';
import { BOUNDS } from './limits';
import { daySchema, momentSchema, noteSchema, numberWithin } from './values';

export const VITAL_KINDS = ['weight', 'bloodPressure', 'pulse'] as const;
export type VitalKind = (typeof VITAL_KINDS)[number];

export const WELLBEING_KINDS = [...VITAL_KINDS, 'sleep', 'stress'] as const;
export type WellbeingKind = (typeof WELLBEING_KINDS)[number];

export const sleepSchema = z.object({ date: daySchema, quality: z.enum(['good', 'normal', 'not_good']) });

export const stressSchema = z.object({
  at: momentSchema,
  level: z.enum(['normal', 'slightly', 'stressed']),
  note: noteSchema.optional(),
});

export const weightSchema = z.object({ at: momentSchema, weightKg: numberWithin(BOUNDS.weightKg) });

export const bloodPressureSchema = z
  .object({
    at: momentSchema,
    systolic: numberWithin(BOUNDS.systolic),
    diastolic: numberWithin(BOUNDS.diastolic),
  })
  .refine(({ systolic, diastolic }) => systolic > diastolic, {
    path: ['systolic'],
    message: 'Must be higher than diastolic',
  });

export const pulseSchema = z.object({ at: momentSchema, bpm: numberWithin(BOUNDS.pulse) });
