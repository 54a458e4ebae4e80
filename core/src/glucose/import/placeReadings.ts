import { HOUR_MS, MINUTE_MS } from '../../time/duration';
import { instantsAtWallTime, type Zone } from '../../time/zone';
import { CLOCK_SLACK_MS } from '../latest';
import { GAP_MS, SAME_READING_MS, byTime, wholeSecond, type SensorReading } from '../sensorReading';
import { noteSkipped, type ExportRow, type ParsedExport, type SkippedRows } from './parsedExport';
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

interface PlacedRow extends ExportRow {
  atMs: number;
}

/** Every row with its instant, in time order. */
export function placeRows({ rows }: ParsedExport, zone: Zone, order: DateOrder): PlacedRow[] {
  const stepMs = usualStepMs(rows.slice(0, STEP_SAMPLE).map(({ time }) => wallMsOf(time, order)));
  const tellers = new Map<string | undefined, (wallMs: number) => boolean>();
  const instantAt = (wallMs: number, device?: string): number => {
    const instants = instantsAtWallTime(wallMs, zone);
    if (instants.length === 1) return instants[0];
    const isSecondRun = tellers.get(device) ?? secondRunTeller(Math.abs(stepMs));
    tellers.set(device, isSecondRun);
    return instants[isSecondRun(wallMs) ? 1 : 0];
  };
  return (stepMs < 0 ? [...rows].reverse() : rows)
    .map(({ row, time, value, device }) => {
      const wallMs = wallMsOf(time, order);
      const atMs = time.offset === undefined ? instantAt(wallMs, device) : wallMs - time.offset * MINUTE_MS;
      return { row, time, value, device, atMs };
    })
    .sort(byTime);
}

/** For each row, when its device reads next. */
function nextReadingTimes(rows: PlacedRow[]): Float64Array {
  const times = new Float64Array(rows.length).fill(Infinity);
  const lastIndexOf = new Map<string | undefined, number>();
  rows.forEach(({ device, atMs }, index) => {
    const before = lastIndexOf.get(device);
    if (before !== undefined) times[before] = atMs;
    lastIndexOf.set(device, index);
  });
  return times;
}

/**
 * The readings to store: at least a minute apart, and from one device until that has a gap. Quick enough to
 * run again whenever a choice changes.
 */
export function placeReadings(parsed: ParsedExport, { zone, order, nowMs }: Placement): PlacedReadings {
  const rows = placeRows(parsed, zone, order);
  const nextMs = nextReadingTimes(rows);
  const readings: SensorReading[] = [];
  const skipped: SkippedRows = { ...parsed.skipped };
  let lastMs = -Infinity;
  let device: string | undefined;
  let coveredToMs = -Infinity;
  rows.forEach((placed, index) => {
    const atMs = wholeSecond(placed.atMs);
    if (atMs > nowMs + CLOCK_SLACK_MS) return noteSkipped(skipped, 'future', placed.row);
    // Moved forward, such a row would be mixed in with the next hour's.
    if (
      placed.time.offset === undefined &&
      placed.atMs + zone(atMs) * MINUTE_MS !== wallMsOf(placed.time, order)
    ) {
      return noteSkipped(skipped, 'skippedHour', placed.row);
    }
    if (placed.device !== device && atMs <= coveredToMs)
      return noteSkipped(skipped, 'otherDevice', placed.row);
    device = placed.device;
    const followingMs = nextMs[index] ?? Infinity;
    coveredToMs = followingMs - placed.atMs <= GAP_MS ? followingMs : atMs;
    if (atMs - lastMs < SAME_READING_MS) return noteSkipped(skipped, 'repeat', placed.row);
    lastMs = atMs;
    readings.push({ atMs, ...placed.value });
  });
  return { readings, skipped };
}
