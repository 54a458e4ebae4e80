import type { Entry } from '../../sync/kinds';
import { MINUTE_MS } from '../../time/duration';
import { originDays } from '../originChanges';
import type { SensorLogbook } from '../readings';
import { unpackDay, type SensorReading } from '../sensorReading';

type Readings = readonly SensorReading[];

/** An earlier import that holds a file's readings at other times, with one reading's time in each. */
export interface ShiftedImport {
  origin: Entry<'glucoseOrigin'>;
  storedMs: number;
  fileMs: number;
}

/** So many values in a row, and so varied, do not come twice by chance. */
const RUN_LENGTH = 24;
const DIFFERENT_VALUES = 8;
/** Less than any two time zones differ by. */
const SAME_TIME_MS = 10 * MINUTE_MS;

/** The time in each list at which the first telling run of `source` begins, if `other` has it too. */
function sharedRun(source: Readings, other: Readings): [sourceMs: number, otherMs: number] | undefined {
  for (let start = 0; start + RUN_LENGTH <= source.length; start += RUN_LENGTH) {
    const run = source.slice(start, start + RUN_LENGTH);
    if (new Set(run.map(({ mgdl }) => mgdl)).size < DIFFERENT_VALUES) continue;
    const [first] = run;
    if (!first) break;
    const times = other
      .filter(
        (reading, at) =>
          reading.mgdl === first.mgdl && run.every(({ mgdl }, index) => other[at + index]?.mgdl === mgdl),
      )
      .map(({ atMs }) => atMs);
    const [only] = times;
    return only !== undefined && times.length === 1 ? [first.atMs, only] : undefined;
  }
  return undefined;
}

/**
 * Finds an import of the same readings in another time zone or date order. Times alone cannot tell: a whole
 * hour's shift puts nearly every reading on another, and the earlier import would go on being shown.
 */
export function findShiftedImport(logbook: SensorLogbook, readings: Readings): ShiftedImport | undefined {
  for (const origin of logbook.list('glucoseOrigin')) {
    if (origin.type !== 'file') continue;
    const stored = originDays(logbook, origin.id).flatMap(unpackDay);
    const [storedMs, fileMs] = sharedRun(stored, readings) ?? sharedRun(readings, stored)?.reverse() ?? [];
    if (storedMs === undefined || fileMs === undefined) continue;
    if (Math.abs(storedMs - fileMs) > SAME_TIME_MS) return { origin, storedMs, fileMs };
  }
  return undefined;
}
