import { DAY_MS, MINUTE_MS } from '../time/duration';
import type { Zone } from '../time/zone';
import type { SensorReading } from './readings';
import { trendOf } from './sensorValue';

// Made-up readings for trying the app. They describe nobody, and stay clear of the alert levels.
const STEP_MIN = 5;
const STEP_MS = STEP_MIN * MINUTE_MS;
const RESTING_MGDL = 98;
const MINUTES_TO_PEAK = 50;
const MEALS = [
  { minuteOfDay: 8 * 60, usualRise: 65 },
  { minuteOfDay: 12 * 60 + 45, usualRise: 35 },
  { minuteOfDay: 19 * 60, usualRise: 50 },
];

/** From -1 to 1, and always the same for one seed, so that a time asked for twice gives one value. */
function scatter(seed: number): number {
  const mixed = Math.imul(seed ^ (seed >>> 15), 0x2c1b3c6d);
  return Math.imul(mixed ^ (mixed >>> 12), 0x297a2d39) / 2 ** 31;
}

function sampleMgdl(ms: number, zone: Zone): number {
  const wallMs = ms + zone(ms) * MINUTE_MS;
  const day = Math.floor(wallMs / DAY_MS);
  const minute = (wallMs - day * DAY_MS) / MINUTE_MS;
  const rises = MEALS.map(({ minuteOfDay, usualRise }, meal) => {
    const peaksPassed = Math.max(0, minute - minuteOfDay) / MINUTES_TO_PEAK;
    const height = usualRise * (1 + 0.45 * scatter(day * MEALS.length + meal));
    return height * (peaksPassed * Math.exp(1 - peaksPassed)) ** 3;
  });
  const drift = 5 * Math.sin(ms / (71 * MINUTE_MS)) + 2 * Math.sin(ms / (17 * MINUTE_MS));
  return rises.reduce((sum, rise) => sum + rise, RESTING_MGDL + drift + scatter(ms / STEP_MS));
}

/** One every five minutes, after `sinceMs` and up to `untilMs`. */
export function sampleReadings(sinceMs: number, untilMs: number, zone: Zone): SensorReading[] {
  const readings: SensorReading[] = [];
  for (let atMs = (Math.floor(sinceMs / STEP_MS) + 1) * STEP_MS; atMs <= untilMs; atMs += STEP_MS) {
    const mgdl = sampleMgdl(atMs, zone);
    const mgdlPerMinute = (mgdl - sampleMgdl(atMs - 2 * STEP_MS, zone)) / (2 * STEP_MIN);
    readings.push({ atMs, mgdl: Math.round(mgdl), trend: trendOf(mgdlPerMinute) });
  }
  return readings;
}
