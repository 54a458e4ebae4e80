import { burnedKcalOn } from '../exercise/burned';
import { calorieTargetOn } from '../profile/calorieTarget';
import type { Logbook } from '../sync/logbook';
import type { Day } from '../time/day';
import { roundTo } from '../units/typedNumber';
import { totalsOn } from './dayTotals';

export const ENERGY_KINDS = ['meal', 'exercise', 'targetBasis', 'weight'] as const;
export type EnergyLogbook = Logbook<(typeof ENERGY_KINDS)[number]>;

/** In whole kcal, so that the figures shown side by side add up. */
export interface EnergyBalance {
  eaten: number;
  burned: number;
  /** Undefined with no weight on record. `left` is negative once the allowance is passed. */
  budget?: { target: number; allowance: number; left: number };
}

export function energyBalanceOn(logbook: EnergyLogbook, day: Day): EnergyBalance {
  const eaten = roundTo(totalsOn(logbook, day).kcal);
  const burned = roundTo(burnedKcalOn(logbook, day));
  const targetKcal = calorieTargetOn(logbook, day)?.kcal;
  if (targetKcal === undefined) return { eaten, burned };
  const target = roundTo(targetKcal);
  return { eaten, burned, budget: { target, allowance: target + burned, left: target + burned - eaten } };
}
