import type { Day } from '@metabolic/core/time/day';
import { MINUTE_MS } from '@metabolic/core/time/duration';
import { dayAt } from '@metabolic/core/time/moment';
import type { Zone } from '@metabolic/core/time/zone';
import { useSyncExternalStore } from 'react';
import { useRecordsSource } from '@/contexts/Records.context';
import { screenClock } from '@/lib/clock';
import { useObservable } from './useObservable';

const startOfMinute = (ms: number): number => ms - (ms % MINUTE_MS);

/** In ms. Moves on each minute and each save. */
export const useNow = (): number => useObservable(screenClock);

/** The start of the current minute, for work that should not be redone on every save. */
export const useMinute = (): number =>
  useSyncExternalStore(screenClock.subscribe, () => startOfMinute(screenClock.get()));

/** Like `useNow`, but only a change to these records moves it on within a minute. */
export function useNowFor({ changedMs }: { changedMs: number }): number {
  const minuteMs = useMinute();
  return startOfMinute(changedMs) === minuteMs ? changedMs : minuteMs;
}

export const useZone = (): Zone => useRecordsSource().zone;

/** Rolls over at midnight. */
export function useToday(): Day {
  const zone = useZone();
  return useSyncExternalStore(screenClock.subscribe, () => dayAt(screenClock.get(), zone));
}
