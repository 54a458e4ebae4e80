import { useToday } from '@/hooks/useTime';
import type { ScheduleLine } from '../components/ScheduleRow';
import { useMealLines } from './useMealLines';

/** Today's lines from every source, in time order. */
export function useScheduleLines(): ScheduleLine[] {
  const today = useToday();
  const sources = [useMealLines(today)];
  return sources.flat().sort((first, second) => first.time.localeCompare(second.time));
}
