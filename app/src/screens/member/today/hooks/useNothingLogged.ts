import { singleDay } from '@metabolic/core/time/day';
import { useMemo } from 'react';
import { useLogbook } from '@/hooks/useLogbook';
import { useToday } from '@/hooks/useTime';

const LOGS = [
  'meal',
  'typedReading',
  'exercise',
  'sleep',
  'stress',
  'weight',
  'bloodPressure',
  'pulse',
  'dose',
] as const;

export function useNothingLogged(): boolean {
  const today = useToday();
  const logbook = useLogbook(...LOGS);
  return useMemo(() => {
    const count = LOGS.reduce((sum, kind) => sum + logbook.list(kind, singleDay(today)).length, 0);
    // The first weight was asked for by onboarding, not logged.
    return count === (logbook.days('weight')[0] === today ? 1 : 0);
  }, [logbook, today]);
}
