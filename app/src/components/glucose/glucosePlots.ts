import { TARGET_MGDL } from '@metabolic/core/glucose/bands';
import { BASELINE_MINUTES, isGap, type CurvePoint } from '@metabolic/core/glucose/mealResponse';
import { splitAtGaps, type SensorReading } from '@metabolic/core/glucose/sensorReading';
import { glucoseIn, mgdlFrom, type GlucoseUnit } from '@metabolic/core/units/glucose';
import { scaleLinear } from 'd3-scale';
import { t } from 'i18next';
import { formatGlucose } from '@/lib/format/number';
import { formatMinutes } from '@/lib/format/time';
import type { Axis, Extent, PlotPoint } from '../charts/plot';

export const TARGET_BAND: Extent = [TARGET_MGDL.low, TARGET_MGDL.high];

const HEADROOM_MGDL = 12;
/** A tick nearer than this share of the axis to the band's top would run into its label. */
const TICK_ROOM = 0.15;

/** Always holds the target band, so that a calm day looks calm. */
export const extentWithBand = (values: number[]): Extent => [
  Math.min(TARGET_MGDL.low, ...values) - HEADROOM_MGDL,
  Math.max(TARGET_MGDL.high, ...values) + HEADROOM_MGDL,
];

/** In mg/dL, at figures that are round in the member's unit. */
export const roundTicks = (domain: Extent, unit: GlucoseUnit, count: number): number[] =>
  scaleLinear()
    .domain(domain.map((mgdl) => glucoseIn(mgdl, unit)))
    .ticks(count)
    .map((value) => mgdlFrom(value, unit));

export function glucoseAxis(values: number[], unit: GlucoseUnit): Axis {
  const domain = extentWithBand(values);
  const clearOfBand = TARGET_MGDL.high + TICK_ROOM * (domain[1] - domain[0]);
  const above = roundTicks(domain, unit, 4).filter((mgdl) => mgdl > clearOfBand);
  return {
    domain,
    ticks: [...TARGET_BAND, ...above].map((value) => ({ value, label: formatGlucose(value, unit) })),
  };
}

export const minutesAxis = (lastHour: number): Axis => ({
  domain: [-BASELINE_MINUTES, lastHour * 60],
  ticks: Array.from({ length: lastHour + 1 }, (_, hour) => ({
    value: hour * 60,
    label: hour === 0 ? t('glucose.response.meal') : formatMinutes(hour * 60),
  })),
});

export const readingPoint = ({ atMs, mgdl }: SensorReading): PlotPoint => ({ x: atMs, y: mgdl });

export const readingRuns = (readings: SensorReading[]): PlotPoint[][] =>
  splitAtGaps(readings).map((run) => run.map(readingPoint));

export function curveRuns(curve: CurvePoint[]): PlotPoint[][] {
  const runs: PlotPoint[][] = [];
  curve.forEach(({ minutes, mgdl }, index) => {
    if (isGap(curve[index - 1]?.minutes ?? -Infinity, minutes)) runs.push([]);
    runs.at(-1)?.push({ x: minutes, y: mgdl });
  });
  return runs;
}
