import { compareTimes } from '@metabolic/core/lookup/order';
import { useToday } from '@/hooks/useTime';
import { useHealthLines } from '../../health/hooks/useHealthLines';
import type { ScheduleLine } from '../components/ScheduleRow';
import { useDraftLines } from './useDraftLines';
import { useMealLines } from './useMealLines';

/** Today's lines from every source, in time order. */
export function useScheduleLines(): ScheduleLine[] {
  const today = useToday();
  const sources = [useMealLines(today), useDraftLines(today), useHealthLines(today)];
  const dayRank = ({ isYesterdays }: ScheduleLine): number => (isYesterdays ? 0 : 1);
  return sources
    .flat()
    .sort((first, second) => dayRank(first) - dayRank(second) || compareTimes(first.time, second.time));
}
