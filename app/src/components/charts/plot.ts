import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import type { ColorName } from '@/contexts/Palette.context';

export interface PlotPoint {
  x: number;
  y: number;
}

export type Extent = [from: number, to: number];

export interface Axis {
  domain: Extent;
  ticks: { value: number; label: string }[];
}

/** What a curve chart draws, in the data's own units. */
export interface Plot {
  x: Axis;
  y: Axis;
  /** Each line is its unbroken runs, so that gaps stay gaps. A line without a colour marks where it leaves `band`. */
  lines: { runs: PlotPoint[][]; color?: ColorName }[];
  dots?: (PlotPoint & { color: ColorName })[];
  /** The values to tint as the target. */
  band?: Extent;
  /** The stretch of x to tint as the one that counts. */
  focus?: Extent;
  /** A dashed level. */
  level?: number;
  /** Dashed uprights. */
  guides?: { x: number; color: ColorName }[];
}

/** The room around the plotted area, which holds the axis labels. */
export const INSET = { top: 8, right: 10, bottom: 24, left: 34 } as const;

export type Scale = ScaleLinear<number, number>;

export const xScale = (domain: Extent, width: number): Scale =>
  scaleLinear(domain, [INSET.left, width - INSET.right]);

export const yScale = (domain: Extent, height: number): Scale =>
  scaleLinear(domain, [height - INSET.bottom, INSET.top]);

/** Smoothed without overshoot, so that the line shows no value that was not measured. A lone point is a dot. */
export function pathThrough(runs: PlotPoint[][], x: Scale, y: Scale): string {
  const path = line<PlotPoint>(
    (point) => x(point.x),
    (point) => y(point.y),
  )
    .curve(curveMonotoneX)
    .digits(1);
  return runs.map((run) => path(run)).join('');
}

export function nearestBy<Item>(items: readonly Item[], distance: (item: Item) => number): Item | undefined {
  return items.reduce<Item | undefined>(
    (nearest, item) =>
      nearest !== undefined && Math.abs(distance(nearest)) <= Math.abs(distance(item)) ? nearest : item,
    undefined,
  );
}

/** Moves sorted positions as little as it takes to set them `size` apart within `width`, which must have room. */
export function spreadApart(positions: number[], size: number, width: number): number[] {
  return positions.map((_, index) => {
    const pushed = positions.map((position, other) => position + (index - other) * size);
    const centre = (Math.max(...pushed.slice(0, index + 1)) + Math.min(...pushed.slice(index))) / 2;
    return Math.min(Math.max(centre, (index + 0.5) * size), width - (positions.length - index - 0.5) * size);
  });
}
