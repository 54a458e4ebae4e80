import type { Profile, TargetBasis } from '../schemas/profile';
import type { Entry } from '../sync/kinds';
import { latestEntry, type Change, type Logbook } from '../sync/logbook';
import type { Day } from '../time/day';

export const UNDERWEIGHT_BMI = 18.5;
export const MIN_KCAL_TARGET = 1200;
const ACTIVITY_FACTOR = 1.3;
const WEIGHT_LOSS_DEFICIT_KCAL = 500;
const ASSUMED_AGE = 45;
// Mifflin-St Jeor's constant; "other" lies midway between the two that were measured.
const SEX_TERM = { male: 5, female: -161, other: -78 };

export interface CalorieTarget {
  kcal: number;
  /** What holds the weight steady. */
  maintenanceKcal: number;
  deficitKcal: number;
  /** The goal asks for a deficit, but the member is underweight. */
  deficitWithheld: boolean;
  floored: boolean;
  /** Age or sex is assumed. */
  rough: boolean;
}

export const bmiOf = (weightKg: number, heightCm: number): number => weightKg / (heightCm / 100) ** 2;

export function calorieTarget(
  { heightCm, goal, sex, birthYear }: Omit<TargetBasis, 'day'>,
  weightKg: number,
  day: Day,
): CalorieTarget {
  const age = birthYear === undefined ? ASSUMED_AGE : Number(day.slice(0, 4)) - birthYear;
  const maintenanceKcal =
    (10 * weightKg + 6.25 * heightCm - 5 * age + SEX_TERM[sex ?? 'other']) * ACTIVITY_FACTOR;
  const deficitWithheld = goal !== 'glucose' && bmiOf(weightKg, heightCm) < UNDERWEIGHT_BMI;
  const deficitKcal = goal === 'glucose' || deficitWithheld ? 0 : WEIGHT_LOSS_DEFICIT_KCAL;
  return {
    kcal: Math.max(MIN_KCAL_TARGET, maintenanceKcal - deficitKcal),
    maintenanceKcal,
    deficitKcal,
    deficitWithheld,
    floored: maintenanceKcal - deficitKcal < MIN_KCAL_TARGET,
    rough: birthYear === undefined || sex === undefined,
  };
}

/** The record in force on `day`; for a day before the first one, that one. */
function inForceOn<K extends 'targetBasis' | 'weight'>(
  logbook: Logbook<K>,
  kind: K,
  day: Day,
): Entry<K> | undefined {
  return latestEntry(logbook, kind, day) ?? latestEntry(logbook, kind, logbook.days(kind)[0]);
}

export const weightKgOn = (logbook: Logbook<'weight'>, day: Day): number | undefined =>
  inForceOn(logbook, 'weight', day)?.weightKg;

export const targetBasisOn = (logbook: Logbook<'targetBasis'>, day: Day): TargetBasis | undefined =>
  inForceOn(logbook, 'targetBasis', day);

/** Follows the latest weight and profile, while past days keep theirs. Undefined with no weight on record. */
export function calorieTargetOn(
  logbook: Logbook<'targetBasis' | 'weight'>,
  day: Day,
): CalorieTarget | undefined {
  const basis = targetBasisOn(logbook, day);
  const weightKg = weightKgOn(logbook, day);
  return basis && weightKg !== undefined ? calorieTarget(basis, weightKg, day) : undefined;
}

/** Saves a profile together with what its target rests on from `today`. */
export function profileChanges(profile: Profile, today: Day): Change[] {
  const { heightCm, goal, sex, birthYear, targetWeightKg } = profile;
  return [
    { kind: 'targetBasis', body: { heightCm, goal, sex, birthYear, targetWeightKg, day: today } },
    { kind: 'profile', body: profile },
  ];
}
