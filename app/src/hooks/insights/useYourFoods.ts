import { GLUCOSE_KINDS } from '@metabolic/core/glucose/summary';
import { yourFoods, type YourFoods } from '@metabolic/core/insights/evidence';
import { dayAt } from '@metabolic/core/time/moment';
import { useRecordsSource, type RecordsSource } from '@/contexts/Records.context';
import { useLogbook } from '../useLogbook';
import { useMinute } from '../useTime';

const latest = new WeakMap<RecordsSource['records']['logbook'], { key: string; foods: YourFoods }>();

function sharedYourFoods({ records, zone }: RecordsSource, nowMs: number): YourFoods {
  const key = [nowMs, ...GLUCOSE_KINDS.map((kind) => records.version(kind))].join();
  const known = latest.get(records.logbook);
  if (known?.key === key) return known.foods;
  const foods = yourFoods(records.logbook, dayAt(nowMs, zone), nowMs);
  latest.set(records.logbook, { key, foods });
  return foods;
}

/** Worked out once for all callers, since every row of a search asks. */
export function useYourFoods(): YourFoods {
  useLogbook(...GLUCOSE_KINDS);
  return sharedYourFoods(useRecordsSource(), useMinute());
}
