import { z } from 'zod';
import { deviceValue } from '@/lib/store/deviceValue';
import { useDeviceValue } from '../useDeviceValue';
import { useProfile } from '../useLogbook';

export type PortionUnit = 'g' | 'oz';

export const chosenUnit = deviceValue('portionUnit', z.enum(['g', 'oz']));

/** Grams, unless a member who uses imperial units has switched to ounces. */
export function usePortionUnit(): PortionUnit {
  const chosen = useDeviceValue(chosenUnit);
  return (useProfile().units === 'imperial' && chosen) || 'g';
}
