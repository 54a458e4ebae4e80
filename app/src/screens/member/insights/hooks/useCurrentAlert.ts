import { READING_KINDS, currentAlert, type AlertReading } from '@metabolic/core/insights/alertReadings';
import { useMemo } from 'react';
import { useLogbook } from '@/hooks/useLogbook';
import { useMinute } from '@/hooks/useTime';

export function useCurrentAlert(): AlertReading | undefined {
  const logbook = useLogbook(...READING_KINDS);
  const nowMs = useMinute();
  return useMemo(() => currentAlert(logbook, nowMs), [logbook, nowMs]);
}
