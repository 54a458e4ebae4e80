import { TARGET_MGDL } from '../glucose/bands';
import { realSensorReadings } from '../glucose/readings';
import { splitAtGaps, type SensorReading } from '../glucose/sensorReading';
import type { GlucoseLogbook } from '../glucose/summary';
import type { Logbook } from '../sync/logbook';
import { utcDay } from '../time/day';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/duration';
import { clockOf, instantOf, momentAt } from '../time/moment';
import type { Zone } from '../time/zone';

const RISE_MGDL = 40;
const CLIMB_MS = HOUR_MS;
/** Slower than this, in mg/dL a minute, glucose is drifting and the climb has not begun. */
const CLIMBING_RATE = 0.4;
/** Past this, people no longer recall well what they ate and when. */
const RECALL_MS = 4 * HOUR_MS;
/** A slow meal can rise again this long after it. */
const MEAL_EFFECT_MS = 3 * HOUR_MS;
/** Glucose rises by itself in the night and towards dawn. */
const WAKING_HOURS = { from: '06:00', to: '23:00' };

export interface Climb {
  from: SensorReading;
  to: SensorReading;
}

/** The climb that ends at `run[end]`, from the last reading before it set in. */
function climbEndingAt(run: SensorReading[], end: number): Climb | undefined {
  const to = run[end];
  if (!to) return undefined;
  const hour = run.slice(0, end).filter(({ atMs }) => to.atMs - atMs <= CLIMB_MS);
  if (!hour.some(({ mgdl }) => to.mgdl - mgdl >= RISE_MGDL)) return undefined;
  const lead = ({ atMs, mgdl }: SensorReading): number =>
    mgdl - (CLIMBING_RATE * (atMs - to.atMs)) / MINUTE_MS;
  return { from: hour.reduce((foot, reading) => (lead(reading) <= lead(foot) ? reading : foot)), to };
}

function climbsIn(run: SensorReading[]): Climb[] {
  const climbs: Climb[] = [];
  run.forEach((_, end) => {
    const climb = climbEndingAt(run, end);
    const last = climbs.at(-1);
    if (!climb) return;
    if (!last || climb.from.atMs > last.to.atMs) climbs.push(climb);
    else if (climb.to.mgdl > last.to.mgdl) last.to = climb.to;
  });
  return climbs;
}

/** The latest meal-like climb of the last hours that no meal, exercise or low accounts for. */
export function unexplainedRise(
  logbook: GlucoseLogbook & Logbook<'exercise'>,
  nowMs: number,
  zone: Zone,
): Climb | undefined {
  const span = { fromMs: nowMs - RECALL_MS - 2 * CLIMB_MS, toMs: nowMs };
  const readings = realSensorReadings(logbook, span).filter(({ needsCalibration }) => !needsCalibration);
  const days = { from: utcDay(nowMs - 2 * DAY_MS), to: utcDay(nowMs + DAY_MS) };
  const causes = [
    ...logbook
      .list('meal', days)
      .map(({ eatenAt }) => ({ atMs: instantOf(eatenAt), lastsMs: MEAL_EFFECT_MS })),
    // Hard exercise raises glucose, and so does the end of a low, treated or not.
    ...logbook.list('exercise', days).map(({ startedAt, minutes }) => ({
      atMs: instantOf(startedAt),
      lastsMs: minutes * MINUTE_MS + HOUR_MS,
    })),
    ...readings
      .filter(({ mgdl }) => Math.round(mgdl) < TARGET_MGDL.low)
      .map(({ atMs }) => ({ atMs, lastsMs: HOUR_MS })),
  ];
  return splitAtGaps(readings)
    .flatMap(climbsIn)
    .filter(({ from, to }) => {
      const clock = clockOf(momentAt(from.atMs, zone));
      const isAwake = clock >= WAKING_HOURS.from && clock < WAKING_HOURS.to;
      const isExplained = causes.some(({ atMs, lastsMs }) => atMs <= to.atMs && from.atMs <= atMs + lastsMs);
      return nowMs - from.atMs <= RECALL_MS && isAwake && !isExplained;
    })
    .at(-1);
}
