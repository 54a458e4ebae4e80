import type { Day } from '@metabolic/core/time/day';
import { useState } from 'react';
import { useToday } from './useTime';

/** The day that a screen shows. While that is today, it follows midnight. */
export function useChosenDay(): [Day, (day: Day) => void] {
  const today = useToday();
  const [pastDay, setPastDay] = useState<Day>();
  return [pastDay ?? today, (day) => setPastDay(day < today ? day : undefined)];
}
