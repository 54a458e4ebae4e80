import type { Day } from '@metabolic/core/time/day';
import { dayAt } from '@metabolic/core/time/moment';
import type { Zone } from '@metabolic/core/time/zone';
import { useSyncExternalStore } from 'react';
import { useRecordsSource } from '@/contexts/Records.context';
import { screenClock } from '@/lib/clock';
import { useObservable } from './useObservable';

/** In ms. Moves on each minute and each save. */
export const useNow = (): number => useObservable(screenClock);

export const useZone = (): Zone => useRecordsSource().zone;

/** Rolls over at midnight. */
export function useToday(): Day {
  const zone = useZone();
  return useSyncExternalStore(screenClock.subscribe, () => dayAt(screenClock.get(), zone));
}
