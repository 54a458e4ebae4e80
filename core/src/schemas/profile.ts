import { z } from 'zod';
import { GLUCOSE_UNITS } from '../units/glucose';
import { BOUNDS, MAX_NAME_LENGTH } from './limits';
import { daySchema, momentSchema, nameSchema, numberWithin, textUpTo } from './values';

// In any script. Zod's own pattern for that passes "name@example", with its ending forgotten.
const EMAIL = /^[^\s@",]{1,64}@[^\s@.,]+(\.[^\s@.,]+)+$/u;

export const goalSchema = z.enum(['weight', 'glucose', 'both']);
export type Goal = z.infer<typeof goalSchema>;

/** What the calorie target is worked out from, besides weight. */
const targetInputs = {
  heightCm: numberWithin(BOUNDS.heightCm),
  goal: goalSchema,
  sex: z.enum(['female', 'male', 'other']).optional(),
  birthYear: z.int().min(1900).max(2200).optional(),
};

/** Exists once onboarding is finished. */
export const profileSchema = z.object({
  ...targetInputs,
  name: nameSchema,
  email: z.email({ pattern: EMAIL }).and(textUpTo(MAX_NAME_LENGTH)).optional(),
  targetWeightKg: numberWithin(BOUNDS.weightKg).optional(),
  units: z.enum(['metric', 'imperial']),
  glucoseUnit: z.enum(GLUCOSE_UNITS),
  measuresWith: z.enum(['sensor', 'meter', 'notYet']).optional(),
  disclaimerAcceptedAt: momentSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** The profile's target inputs and target weight as they stood from `day` on, so that past days keep theirs. */
export const targetBasisSchema = z.object({
  ...targetInputs,
  targetWeightKg: profileSchema.shape.targetWeightKg,
  day: daySchema,
});
export type TargetBasis = z.infer<typeof targetBasisSchema>;

/** Apart from the profile, so that a profile edit on a stale device cannot turn sharing back on. */
export const sharingSchema = z.object({ enabled: z.boolean() });

/** The IANA zone of the member's phone, in which a coach sees their days. */
export const homeZoneSchema = z.object({ name: nameSchema });
