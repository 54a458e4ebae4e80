import type { Entry } from '../sync/kinds';
import type { Change, Logbook } from '../sync/logbook';
import { utcDay } from '../time/day';
import { DAY_MS } from '../time/duration';
import { instantOf } from '../time/moment';
import {
  GAP_MS,
  SAME_READING_MS,
  byTime,
  packDay,
  unpackDay,
  wholeSecond,
  type SensorReading,
} from './sensorReading';

export { BEYOND_RANGE_MGDL, type SensorReading } from './sensorReading';

export type SensorLogbook = Logbook<'glucoseOrigin' | 'sensorDay'>;

type Origin = Entry<'glucoseOrigin'>;

/** Both ends are included. */
export interface TimeSpan {
  fromMs: number;
  toMs: number;
}

export interface SensorTrace {
  /** In time order, at least a minute apart. */
  readings: SensorReading[];
  /** The readings are generated ones, and must be labelled so. */
  isSample: boolean;
}

/** Where origins cover the same time, the most direct one is read, and of equals the first added. */
const PRECEDENCE: Origin['type'][] = ['sensor', 'file', 'health', 'sample'];

const byPrecedence = (first: Origin, second: Origin): number =>
  PRECEDENCE.indexOf(first.type) - PRECEDENCE.indexOf(second.type) ||
  instantOf(first.addedAt) - instantOf(second.addedAt) ||
  (first.id < second.id ? -1 : 1);

function withoutRepeats(readings: SensorReading[]): SensorReading[] {
  let lastMs = -Infinity;
  return readings.filter(({ atMs }) => {
    if (atMs - lastMs < SAME_READING_MS) return false;
    lastMs = atMs;
    return true;
  });
}

/**
 * Those of `readings` that repeat none of `held`, and lie between no two of `held` that are at most
 * `coveredMs` apart. Both lists are in time order.
 */
function apartFrom(readings: SensorReading[], held: SensorReading[], coveredMs = 0): SensorReading[] {
  if (held.length === 0) return readings;
  let next = 0;
  return readings.filter(({ atMs }) => {
    while ((held[next]?.atMs ?? Infinity) < atMs) next++;
    const beforeMs = held[next - 1]?.atMs ?? -Infinity;
    const afterMs = held[next]?.atMs ?? Infinity;
    return Math.min(atMs - beforeMs, afterMs - atMs) >= SAME_READING_MS && afterMs - beforeMs > coveredMs;
  });
}

/** Each origin's readings in the span and for a gap's length around it, which tells what its ends cover. */
function heldAround(logbook: SensorLogbook, span: TimeSpan): Map<string, SensorReading[]> {
  const fromMs = span.fromMs - GAP_MS;
  const toMs = span.toMs + GAP_MS;
  const held = new Map<string, SensorReading[]>();
  for (const sensorDay of logbook.list('sensorDay', { from: utcDay(fromMs), to: utcDay(toMs) })) {
    const readings = held.get(sensorDay.originId) ?? [];
    for (const reading of unpackDay(sensorDay)) {
      if (reading.atMs >= fromMs && reading.atMs <= toMs) readings.push(reading);
    }
    held.set(sensorDay.originId, readings);
  }
  return held;
}

function sensorDayChanges(originId: string, readings: SensorReading[]): Change[] {
  const days = new Map<number, SensorReading[]>();
  for (const reading of readings) {
    const dayNumber = Math.floor(reading.atMs / DAY_MS);
    if (!days.get(dayNumber)?.push(reading)) days.set(dayNumber, [reading]);
  }
  return [...days].map(([dayNumber, ofDay]) => ({
    kind: 'sensorDay',
    body: packDay(originId, utcDay(dayNumber * DAY_MS), ofDay),
  }));
}

/**
 * The one way in for sensor readings, in any order and however late. `added` counts those that the logbook
 * lacks; when there are none, there are no changes. Otherwise the origin also keeps the readings that it
 * shares with other origins, so that removing one of two overlapping imports leaves the other whole: pass a
 * file's readings in one call. The origin's own record is the caller's to save, before or with the changes.
 */
export function newReadingChanges(
  logbook: SensorLogbook,
  originId: string,
  readings: readonly SensorReading[],
): { changes: Change[]; added: number } {
  const incoming = readings.map((reading) => ({ ...reading, atMs: wholeSecond(reading.atMs) })).sort(byTime);
  const [first, last] = [incoming[0], incoming.at(-1)];
  if (!first || !last) return { changes: [], added: 0 };

  const held = heldAround(logbook, { fromMs: first.atMs, toMs: last.atMs });
  const lacking = withoutRepeats(apartFrom(incoming, held.get(originId) ?? []));
  const isSample = (id: string): boolean => logbook.get('glucoseOrigin', id)?.type === 'sample';
  const heldByOthers = [...held]
    .filter(([id]) => id !== originId && !isSample(id) && !isSample(originId))
    .flatMap(([, theirs]) => theirs)
    .sort(byTime);
  const added = apartFrom(lacking, heldByOthers).length;
  return { changes: added === 0 ? [] : sensorDayChanges(originId, lacking), added };
}

/**
 * The sensor readings of a span, from one origin at a time: another only fills its gaps. Sample readings are
 * given only for a span that holds no real one.
 */
export function readingsBetween(logbook: SensorLogbook, span: TimeSpan): SensorTrace {
  const held = heldAround(logbook, span);
  const origins = [...held.keys()].flatMap((id) => logbook.get('glucoseOrigin', id) ?? []).sort(byPrecedence);
  const joined = (isSample: boolean): SensorReading[] =>
    origins
      .filter(({ type }) => (type === 'sample') === isSample)
      .reduce<SensorReading[]>((kept, { id }) => {
        // Two devices can each have stored the same reading under a slightly different time.
        const filling = withoutRepeats(apartFrom(held.get(id) ?? [], kept, GAP_MS));
        return kept.length === 0 ? filling : kept.concat(filling).sort(byTime);
      }, [])
      .filter(({ atMs }) => atMs >= span.fromMs && atMs <= span.toMs);

  const real = joined(false);
  const sample = real.length === 0 ? joined(true) : [];
  return sample.length > 0 ? { readings: sample, isSample: true } : { readings: real, isSample: false };
}

/** Never generated ones. */
export function realSensorReadings(logbook: SensorLogbook, span: TimeSpan): SensorReading[] {
  const { readings, isSample } = readingsBetween(logbook, span);
  return isSample ? [] : readings;
}

/** An origin's newest reading, which is where its backfill resumes and what its staleness follows. */
export function newestReadingOf(logbook: SensorLogbook, originId: string): SensorReading | undefined {
  const days = logbook.days('sensorDay');
  for (let index = days.length - 1; index >= 0; index--) {
    const sensorDay = logbook.get('sensorDay', `${originId}/${days[index]}`);
    if (sensorDay) return unpackDay(sensorDay).at(-1);
  }
  return undefined;
}
