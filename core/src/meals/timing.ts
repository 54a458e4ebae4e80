import type { Meal } from '../schemas/meal';
import { HOUR_MS } from '../time/duration';
import { dayOf, instantOf, momentOn, type Moment } from '../time/moment';
import type { Zone } from '../time/zone';
import type { MealRequest } from './drafts';
import { firstMissingType, guessMealType, usualMealTime } from './habits';

/** A main meal logged this long after its usual time was probably not eaten just now. */
const LATE_MS = 3 * HOUR_MS;

export interface MealTiming extends Pick<Meal, 'mealType' | 'eatenAt'> {
  /** The meal's usual time, to offer when it is being logged long after. */
  likelierAt?: Moment;
}

/** Fills in whichever of a meal's type and time the member has not chosen. */
export function mealTiming(
  history: readonly Meal[],
  chosen: MealRequest,
  now: Moment,
  zone: Zone,
): MealTiming {
  const { eatenAt, day = dayOf(now) } = chosen;
  if (eatenAt) return { eatenAt, mealType: chosen.mealType ?? guessMealType(history, eatenAt) };

  const isPastDay = day < dayOf(now);
  const mealType =
    chosen.mealType ?? (isPastDay ? firstMissingType(history, day) : guessMealType(history, now));
  const usualAt = momentOn(day, usualMealTime(history, mealType), zone);
  if (isPastDay) return { mealType, eatenAt: usualAt };

  const isLate = chosen.mealType && mealType !== 'snack' && instantOf(now) - instantOf(usualAt) > LATE_MS;
  return { mealType, eatenAt: now, likelierAt: isLate ? usualAt : undefined };
}
