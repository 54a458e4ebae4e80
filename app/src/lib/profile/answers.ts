import { feetAndInchesOf } from '@metabolic/core/profile/bodyRules';
import { BOUNDS } from '@metabolic/core/schemas/limits';
import { profileSchema, type Profile } from '@metabolic/core/schemas/profile';
import type { UnitSystem } from '@metabolic/core/units/body';
import { z } from 'zod';
import { formatForInput } from '../format/number';
import { numberInput, weightRule, type NumberRule } from '../forms/numberInput';

const { goal, sex, units, glucoseUnit, measuresWith } = profileSchema.shape;

const measuresSchema = z
  .object({ heightCm: z.number(), weightKg: z.number(), targetWeightKg: z.number() })
  .partial();
export type Measures = z.infer<typeof measuresSchema>;

/** A profile as it is being typed, in onboarding and on the Profile screen. A choice not made is null. */
export const answersSchema = z.object({
  name: z.string(),
  email: z.string(),
  units,
  centimetres: z.string(),
  feet: z.string(),
  inches: z.string(),
  weight: z.string(),
  birthYear: z.string(),
  sex: sex.unwrap().nullable(),
  goal: goal.nullable(),
  targetWeight: z.string(),
  glucoseUnit,
  measuresWith: measuresWith.unwrap().nullable(),
  disclaimerAcceptedAt: z.string().nullable(),
  /** What the figures were written from. One that is left as written stands for this, and so never drifts. */
  exact: measuresSchema,
});
export type Answers = z.infer<typeof answersSchema>;
export type AnswerName = keyof Answers;

export const CENTIMETRES: NumberRule = { bounds: BOUNDS.heightCm, unit: 'cm', decimals: 1 };

export function feetAndInchesTexts(heightCm?: number): Pick<Answers, 'feet' | 'inches'> {
  if (heightCm === undefined) return { feet: '', inches: '' };
  const { feet, inches } = feetAndInchesOf(heightCm);
  return { feet: formatForInput(feet, 0), inches: formatForInput(inches, 1) };
}

type MeasureAnswers = Pick<
  Answers,
  'units' | 'centimetres' | 'feet' | 'inches' | 'weight' | 'targetWeight' | 'exact'
>;

export const writeMeasures = (
  { heightCm, weightKg, targetWeightKg }: Measures,
  system: UnitSystem,
): MeasureAnswers => ({
  units: system,
  centimetres: numberInput(CENTIMETRES, heightCm).text,
  ...feetAndInchesTexts(heightCm),
  weight: numberInput(weightRule(system), weightKg).text,
  targetWeight: numberInput(weightRule(system), targetWeightKg).text,
  exact: { heightCm, weightKg, targetWeightKg },
});

export const answersOf = (
  profile: Partial<Profile> & Pick<Profile, 'units' | 'glucoseUnit'>,
  weightKg?: number,
): Answers => ({
  ...writeMeasures({ ...profile, weightKg }, profile.units),
  name: profile.name ?? '',
  email: profile.email ?? '',
  birthYear: String(profile.birthYear ?? ''),
  sex: profile.sex ?? null,
  goal: profile.goal ?? null,
  glucoseUnit: profile.glucoseUnit,
  measuresWith: profile.measuresWith ?? null,
  disclaimerAcceptedAt: profile.disclaimerAcceptedAt ?? null,
});
