import { READING_TAGS, type ReadingTag } from '../schemas/glucose';
import { BOUNDS } from '../schemas/limits';
import type { Entry } from '../sync/kinds';
import type { Logbook } from '../sync/logbook';
import { utcDay } from '../time/day';
import { DAY_MS } from '../time/duration';
import { instantOf } from '../time/moment';
import { clamp, meanOf } from '../units/arithmetic';
import { mgdlFrom, type GlucoseUnit } from '../units/glucose';
import { readTypedNumber, type NumberProblem } from '../units/typedNumber';
import type { TimeSpan } from './readings';
import { byTime } from './sensorReading';

export type TypedReading = Entry<'typedReading'> & { atMs: number };

export type TypedGlucoseProblem = NumberProblem | 'outOfRange' | 'otherUnit';

export const otherGlucoseUnit = (unit: GlucoseUnit): GlucoseUnit => (unit === 'mg/dL' ? 'mmol/L' : 'mg/dL');

const { min, max } = BOUNDS.typedMgdl;

/** A meter's lowest reading, 1.1 mmol/L, is a little under 20 mg/dL. */
export const withinTypedBounds = (mgdl: number): number => clamp(mgdl, min, max);

function fitsUnit(value: number, unit: GlucoseUnit): boolean {
  const whole = Math.round(mgdlFrom(value, unit));
  return whole >= min && whole <= max;
}

export function readTypedGlucose(
  text: string,
  unit: GlucoseUnit,
): { mgdl: number } | { problem: TypedGlucoseProblem } {
  const typed = readTypedNumber(text, (value) => fitsUnit(value, unit));
  if ('problem' in typed) return typed;
  const { value } = typed;
  const fitsOther = fitsUnit(value, otherGlucoseUnit(unit));
  // Meters show mg/dL whole, so 22.5 is a very high reading in mmol/L and not a very low one.
  if (fitsOther && unit === 'mg/dL' && !Number.isInteger(value)) return { problem: 'otherUnit' };
  if (!fitsUnit(value, unit)) return { problem: fitsOther ? 'otherUnit' : 'outOfRange' };
  return { mgdl: withinTypedBounds(mgdlFrom(value, unit)) };
}

export const withInstant = (entry: Entry<'typedReading'>): TypedReading => ({
  ...entry,
  atMs: instantOf(entry.at),
});

/** In time order, whatever UTC offset each was typed in. */
export const typedReadingsBetween = (
  logbook: Logbook<'typedReading'>,
  { fromMs, toMs }: TimeSpan,
): TypedReading[] =>
  logbook
    .list('typedReading', { from: utcDay(fromMs - DAY_MS), to: utcDay(toMs + DAY_MS) })
    .map(withInstant)
    .filter(({ atMs }) => atMs >= fromMs && atMs <= toMs)
    .sort(byTime);

export interface MeterAverage {
  tag: ReadingTag | 'untagged';
  count: number;
  meanMgdl: number;
  lowestMgdl: number;
  highestMgdl: number;
}

/** Fasting and after-meal readings measure different things, so they are never averaged together. */
export const meterAverages = (readings: readonly Entry<'typedReading'>[]): MeterAverage[] =>
  [...READING_TAGS, 'untagged' as const].flatMap((tag) => {
    const values = readings.filter((each) => (each.tag ?? 'untagged') === tag).map(({ mgdl }) => mgdl);
    if (values.length === 0) return [];
    return {
      tag,
      count: values.length,
      meanMgdl: meanOf(values),
      lowestMgdl: Math.min(...values),
      highestMgdl: Math.max(...values),
    };
  });
