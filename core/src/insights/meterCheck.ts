import { METER_AFTER, METER_BEFORE } from '../glucose/mealReport';
import { WINDOW_MINUTES } from '../glucose/mealResponse';
import { typedReadingsBetween } from '../glucose/typedReading';
import type { Entry } from '../sync/kinds';
import type { Logbook } from '../sync/logbook';
import { utcDay } from '../time/day';
import { DAY_MS, MINUTE_MS } from '../time/duration';
import { instantOf } from '../time/moment';
import { LATEST_METER_MINUTES } from './outcomes';

/** A check this much early is as good. */
const EARLY_MINUTES = 15;

export interface MeterCheck {
  meal: Entry<'meal'>;
  dueMs: number;
  isDue: boolean;
  beforeMgdl?: number;
}

/** The two-hour check of the latest meal, until it is made or too late, or something else is eaten. */
export function openMeterCheck(
  logbook: Logbook<'meal' | 'typedReading'>,
  nowMs: number,
): MeterCheck | undefined {
  const [meal] = logbook
    .list('meal', { from: utcDay(nowMs - DAY_MS), to: utcDay(nowMs + DAY_MS) })
    .sort((first, second) => instantOf(second.eatenAt) - instantOf(first.eatenAt));
  if (!meal) return undefined;
  const after = (minutes: number): number => instantOf(meal.eatenAt) + minutes * MINUTE_MS;
  const typed = typedReadingsBetween(logbook, {
    fromMs: after(METER_BEFORE.from),
    toMs: after(METER_AFTER.to),
  });
  if (nowMs > after(LATEST_METER_MINUTES) || typed.some(({ atMs }) => atMs >= after(METER_AFTER.from))) {
    return undefined;
  }
  return {
    meal,
    dueMs: after(WINDOW_MINUTES),
    isDue: nowMs >= after(WINDOW_MINUTES - EARLY_MINUTES),
    beforeMgdl: typed.filter(({ atMs }) => atMs <= after(METER_BEFORE.to)).at(-1)?.mgdl,
  };
}
