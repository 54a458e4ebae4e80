import { giLevel, type Level } from '../nutrition/levels';
import type { FoodSnapshot } from '../schemas/food';

/** Per 100 g. With less, nobody could eat enough of the food for a GI test. */
const LITTLE_CARB_G = 5;

export type GiStatus = { kind: 'known'; gi: number; level: Level } | { kind: 'littleCarb' | 'notMeasured' };

export function giStatus({ gi, carbsG }: Pick<FoodSnapshot, 'gi' | 'carbsG'>): GiStatus {
  if (gi !== null) return { kind: 'known', gi, level: giLevel(gi) };
  return { kind: carbsG < LITTLE_CARB_G ? 'littleCarb' : 'notMeasured' };
}

export const isLowGi = ({ gi }: Pick<FoodSnapshot, 'gi'>): boolean => gi !== null && giLevel(gi) === 'low';
