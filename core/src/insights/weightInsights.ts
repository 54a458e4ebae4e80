import { UNDERWEIGHT_BMI, bmiOf } from '../profile/calorieTarget';
import type { TargetBasis } from '../schemas/profile';
import type { Entry } from '../sync/kinds';
import type { Logbook } from '../sync/logbook';
import { daysBetween, daysEnding } from '../time/day';
import { dayOf } from '../time/moment';
import { mondayOf } from './weekRecap';

const HISTORY_DAYS = 90;
const TREND_DAYS = 28;
/** Over fewer days, a change is mostly water. */
const MIN_DAYS_APART = 5;
const STEADY_KG = 0.3;
const ROUNDING_KG = 0.05;
const NEAR_TARGET_KG = 1;
const FAST_KG_A_WEEK = 1.5;
/** The first week of a diet sheds water, however sound the diet is. */
const MIN_DAYS_FOR_PACE = 14;

export interface WeightFinding {
  rule: 'weight';
  entry: Entry<'weight'>;
  since: Entry<'weight'>;
  changeKg: number;
  course: 'reached' | 'holding' | 'below' | 'closer' | 'steady' | 'further';
  targetKg: number;
  toGoKg: number;
  caution?: 'underweight' | 'fast';
}

/** For a week's first weigh-in, and for the one that reaches the target. */
export function weightFinding(
  logbook: Logbook<'weight'>,
  entry: Entry<'weight'>,
  { goal, targetWeightKg: targetKg, heightCm }: TargetBasis,
): WeightFinding | undefined {
  if (goal === 'glucose' || targetKg === undefined) return undefined;
  const day = dayOf(entry.at);
  const history = logbook.list('weight', daysEnding(day, HISTORY_DAYS));
  const earlier = history.slice(
    0,
    history.findIndex(({ id }) => id === entry.id),
  );
  const age = ({ at }: Entry<'weight'>): number => daysBetween(dayOf(at), day);
  const comparable = earlier.filter((other) => age(other) >= MIN_DAYS_APART);
  const since = comparable.find((other) => age(other) <= TREND_DAYS) ?? comparable.at(-1);
  if (!since) return undefined;

  // Going on past the target counts as being there on the way down, but not far past it on the way up.
  const [start = since] = earlier;
  const distance = ({ weightKg }: Entry<'weight'>): number => Math.abs(weightKg - targetKg);
  const isThere = (weight: Entry<'weight'>): boolean =>
    start.weightKg > targetKg
      ? weight.weightKg < targetKg + ROUNDING_KG
      : weight.weightKg > targetKg - ROUNDING_KG && distance(weight) <= NEAR_TARGET_KG;
  const reached = isThere(entry) && !earlier.some(isThere) && distance(start) > NEAR_TARGET_KG;
  const monday = mondayOf(day);
  const isWeeksFirst = !earlier.some(({ at }) => dayOf(at) >= monday);
  if (!reached && !isWeeksFirst) return undefined;

  const changeKg = entry.weightKg - since.weightKg;
  const moving =
    Math.abs(changeKg) < STEADY_KG ? 'steady' : distance(entry) < distance(since) ? 'closer' : 'further';
  const staying = distance(entry) > NEAR_TARGET_KG ? 'below' : 'holding';
  const isFast = age(since) >= MIN_DAYS_FOR_PACE && (-changeKg * 7) / age(since) > FAST_KG_A_WEEK;
  const isUnderweight = bmiOf(entry.weightKg, heightCm) < UNDERWEIGHT_BMI;
  return {
    rule: 'weight',
    entry,
    since,
    changeKg,
    course: reached ? 'reached' : isThere(entry) ? staying : moving,
    targetKg,
    toGoKg: distance(entry),
    caution: isUnderweight ? 'underweight' : isFast ? 'fast' : undefined,
  };
}
