import { meanOf } from '../units/arithmetic';
import { BANDS, bandOf, type Band } from './bands';
import type { SensorReading } from './sensorReading';

/** Unrounded. Shares count readings, as the international consensus on time in range does. */
export interface GlucoseStatistics {
  meanMgdl: number;
  sdMgdl: number;
  cvPercent: number;
  gmiPercent: number;
  highest: SensorReading;
  lowest: SensorReading;
  percentIn: Record<Band, number>;
}

export function glucoseStatistics(readings: readonly SensorReading[]): GlucoseStatistics | undefined {
  let [highest] = readings;
  if (!highest) return undefined;
  let lowest = highest;
  const meanMgdl = meanOf(readings.map(({ mgdl }) => mgdl));
  const percentIn = { veryLow: 0, low: 0, inRange: 0, high: 0, veryHigh: 0 };
  let squares = 0;
  for (const reading of readings) {
    squares += (reading.mgdl - meanMgdl) ** 2;
    percentIn[bandOf(reading.mgdl)]++;
    if (reading.mgdl > highest.mgdl) highest = reading;
    if (reading.mgdl < lowest.mgdl) lowest = reading;
  }
  for (const band of BANDS) percentIn[band] *= 100 / readings.length;
  const sdMgdl = Math.sqrt(squares / Math.max(1, readings.length - 1));
  return {
    meanMgdl,
    sdMgdl,
    cvPercent: (100 * sdMgdl) / meanMgdl,
    // Bergenstal et al., Diabetes Care 2018.
    gmiPercent: 3.31 + 0.02392 * meanMgdl,
    highest,
    lowest,
    percentIn,
  };
}

/**
 * Whole percentages that add up to 100. A band with any reading gets at least 1, so that a short low is
 * never shown as none, and "100% in range" means every reading.
 */
export function wholePercentages(percentIn: Record<Band, number>): Record<Band, number> {
  const whole = { ...percentIn };
  for (const band of BANDS) whole[band] = whole[band] > 0 ? Math.max(1, Math.round(whole[band])) : 0;
  const excess = BANDS.reduce((sum, band) => sum + whole[band], -100);
  const step = Math.sign(excess);
  for (let left = Math.abs(excess); left > 0; left--) {
    const roundingError = (band: Band): number => step * (whole[band] - percentIn[band]);
    const [furthest = 'inRange'] = BANDS.filter((band) => whole[band] > Math.max(0, step)).sort(
      (first, second) => roundingError(second) - roundingError(first),
    );
    whole[furthest] -= step;
  }
  return whole;
}
