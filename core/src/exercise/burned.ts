import type { Entry } from '../sync/kinds';
import type { Logbook } from '../sync/logbook';
import { shiftDay, singleDay, type Day, type DayRange } from '../time/day';
import { MINUTE_MS } from '../time/duration';
import { dayOf, instantOf } from '../time/moment';
import { sumOf } from '../units/arithmetic';

export const kcalBurned = (met: number, weightKg: number, minutes: number): number =>
  (met * weightKg * minutes) / 60;

export interface CountedExercise extends Entry<'exercise'> {
  /** What this entry adds to its day. */
  countedKcal: number;
  /** The imported workout that covers some or all of the same time. */
  overlaps?: Entry<'exercise'>;
}

/** A typed time is a few minutes out, so an entry that is mostly covered is the same workout. */
const SAME_WORKOUT_SHARE = 0.5;

const startOf = (entry: Entry<'exercise'>): number => instantOf(entry.startedAt);
const endOf = (entry: Entry<'exercise'>): number => startOf(entry) + entry.minutes * MINUTE_MS;

/** `measured` is in order of start. */
function countBeside(entry: Entry<'exercise'>, measured: readonly Entry<'exercise'>[]): CountedExercise {
  const endMs = endOf(entry);
  let fromMs = startOf(entry);
  let coveredMs = 0;
  let overlaps: Entry<'exercise'> | undefined;
  for (const other of measured) {
    const untilMs = Math.min(endMs, endOf(other));
    const sharedMs = untilMs - Math.max(fromMs, startOf(other));
    if (sharedMs <= 0) continue;
    coveredMs += sharedMs;
    fromMs = untilMs;
    overlaps ??= other;
  }
  const share = coveredMs / (entry.minutes * MINUTE_MS);
  return { ...entry, overlaps, countedKcal: share > SAME_WORKOUT_SHARE ? 0 : entry.kcal * (1 - share) };
}

/**
 * The range's exercise, oldest first, with time that an imported workout covers counted once. The import wins
 * over a manual entry, since it was measured, and the earlier of two imports wins.
 */
export function countedExercise(logbook: Logbook<'exercise'>, { from, to }: DayRange): CountedExercise[] {
  // A workout can run over midnight.
  const entries = logbook.list('exercise', { from: shiftDay(from, -1), to: shiftDay(to, 1) });
  const imported = entries.filter(({ source }) => source === 'health');
  const counting: Entry<'exercise'>[] = [];
  const countedImports = new Map<string, CountedExercise>();
  for (const workout of imported) {
    const counted = countBeside(workout, counting);
    countedImports.set(workout.id, counted);
    if (counted.countedKcal > 0) counting.push(workout);
  }
  return entries
    .filter(({ startedAt }) => dayOf(startedAt) >= from && dayOf(startedAt) <= to)
    .map((entry) => countedImports.get(entry.id) ?? countBeside(entry, counting));
}

export const burnedKcalIn = (logbook: Logbook<'exercise'>, range: DayRange): number =>
  sumOf(countedExercise(logbook, range).map(({ countedKcal }) => countedKcal));

export const burnedKcalOn = (logbook: Logbook<'exercise'>, day: Day): number =>
  burnedKcalIn(logbook, singleDay(day));
