import type { Day } from '@metabolic/core/time/day';
import { useCallback, useState } from 'react';
import { useToday } from './useTime';

/** The day that a screen shows. While that is today, it follows midnight. */
export function useChosenDay(): [Day, (day: Day) => void] {
  const today = useToday();
  const [pastDay, setPastDay] = useState<Day>();
  const choose = useCallback((day: Day) => setPastDay(day < today ? day : undefined), [today]);
  return [pastDay ?? today, choose];
}
