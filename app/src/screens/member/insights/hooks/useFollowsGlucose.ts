import { useLogbook, useProfile } from '@/hooks/useLogbook';

/** By goal, or by having readings all the same. */
export function useFollowsGlucose(): boolean {
  const logbook = useLogbook('glucoseOrigin', 'typedReading');
  const hasReadings = logbook.list('glucoseOrigin').length + logbook.days('typedReading').length > 0;
  return useProfile().goal !== 'weight' || hasReadings;
}
