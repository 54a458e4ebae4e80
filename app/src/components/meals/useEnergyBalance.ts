import { ENERGY_KINDS, energyBalanceOn, type EnergyBalance } from '@metabolic/core/nutrition/energyBalance';
import type { Day } from '@metabolic/core/time/day';
import { useMemo } from 'react';
import { useLogbook } from '@/hooks/useLogbook';

export function useEnergyBalance(day: Day): EnergyBalance {
  const logbook = useLogbook(...ENERGY_KINDS);
  return useMemo(() => energyBalanceOn(logbook, day), [logbook, day]);
}
