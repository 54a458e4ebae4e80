import { HOUR_MS, MINUTE_MS } from '../../time/duration';
import { instantsAtWallTime, type Zone } from '../../time/zone';
import type { SensorReading } from '../readings';
import { noteSkipped, type ParsedExport, type SkippedRows } from './parsedExport';
import { wallMsOf, type DateOrder } from './writtenTime';

export interface Placement {
  zone: Zone;
  order: DateOrder;
  nowMs: number;
}

export interface PlacedReadings {
  /** In time order. */
  readings: SensorReading[];
  skipped: SkippedRows;
}

/** A reader's clock may run a little ahead of the phone's. */
const CLOCK_SLACK_MS = 5 * MINUTE_MS;
const STEP_SAMPLE = 500;

/** The usual step from one row to the next: negative in a file that runs newest first. */
function usualStepMs(wallTimes: number[]): number {
  const steps = wallTimes
    .slice(1, STEP_SAMPLE)
    .map((ms, index) => ms - (wallTimes[index] ?? ms))
    .filter((step) => step !== 0)
    .sort((a, b) => a - b);
  return steps[steps.length >> 1] ?? 0;
}

/**
 * Says, row by row, whether a time in the hour that repeats belongs to its second run. Exports list the runs
 * one after the other or sorted together; either way, the second run's rows come too soon after the first's.
 */
function secondRunTeller(stepMs: number): (wallMs: number) => boolean {
  let firstRunMs = -Infinity;
  let wentBack = false;
  return (wallMs) => {
    if (Math.abs(wallMs - firstRunMs) > 2 * HOUR_MS) [firstRunMs, wentBack] = [-Infinity, false];
    wentBack ||= wallMs < firstRunMs;
    const isSecond = wentBack || wallMs - firstRunMs <= stepMs / 2;
    if (!isSecond) firstRunMs = wallMs;
    return isSecond;
  };
}

/** Turns a file's written times into instants. Quick enough to run again whenever a choice changes. */
export function placeReadings(parsed: ParsedExport, { zone, order, nowMs }: Placement): PlacedReadings {
  const stepMs = usualStepMs(parsed.rows.slice(0, STEP_SAMPLE).map(({ time }) => wallMsOf(time, order)));
  const isSecondRun = secondRunTeller(Math.abs(stepMs));
  const instantAt = (wallMs: number): number => {
    const instants = instantsAtWallTime(wallMs, zone);
    return instants.length === 2 && isSecondRun(wallMs) ? instants[1] : instants[0];
  };

  const readings: SensorReading[] = [];
  const unplaced: SkippedRows = {};
  for (const { row, time, value } of stepMs < 0 ? [...parsed.rows].reverse() : parsed.rows) {
    const wallMs = wallMsOf(time, order);
    const atMs = time.offset === undefined ? instantAt(wallMs) : wallMs - time.offset * MINUTE_MS;
    if (atMs > nowMs + CLOCK_SLACK_MS) noteSkipped(unplaced, 'future', row);
    else readings.push({ atMs, ...value });
  }
  return { readings: readings.sort((a, b) => a.atMs - b.atMs), skipped: { ...parsed.skipped, ...unplaced } };
}
