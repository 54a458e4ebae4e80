import type { Day } from '@metabolic/core/time/day';
import { useState } from 'react';
import { useLogbook } from './useLogbook';
import { useToday } from './useTime';

/** Today, unless something is logged under a later day, as after a flight west over midnight. */
export function useLastDay(): Day {
  const logbook = useLogbook('meal', 'typedReading');
  const logged = [...logbook.days('meal').slice(-1), ...logbook.days('typedReading').slice(-1)];
  return logged.reduce((last, day) => (day > last ? day : last), useToday());
}

/** The day that a screen shows. While that is today, it follows midnight. */
export function useChosenDay(): [Day, (day: Day) => void] {
  const today = useToday();
  const lastDay = useLastDay();
  const [otherDay, setOtherDay] = useState<Day>();
  if (otherDay && (otherDay === today || otherDay > lastDay)) setOtherDay(undefined);
  return [otherDay ?? today, setOtherDay];
}
