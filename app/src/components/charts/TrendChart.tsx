import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { usePalette, type ColorName } from '@/contexts/Palette.context';
import { formatNumber } from '@/lib/format/number';
import { AxisLabel, ChartCanvas } from './ChartCanvas';

const HEIGHT = 150;
const EDGE = 10;
const X_AXIS_HEIGHT = 28;
const LABEL_CHARACTER_WIDTH = 7;
const MOST_DOTS = 40;

interface Point {
  x: number;
  y: number;
}

interface TrendChartProps {
  /** Each in x order, with at least one point between them. */
  series: { points: Point[]; color?: ColorName }[];
  summary: string;
  formatX: (x: number) => string;
  /** Names for the values 0, 1, 2…, where they are ratings and not amounts. */
  levels?: string[];
}

/** Values over time: lines with dots, the first and last x named below. */
export function TrendChart({ series, summary, formatX, levels }: TrendChartProps): ReactNode {
  const palette = usePalette();
  const xs = series.flatMap(({ points }) => points.map(({ x }) => x));
  const ys = series.flatMap(({ points }) => points.map(({ y }) => y));
  const [firstX, lastX] = [Math.min(...xs), Math.max(...xs)];
  const y = scaleLinear([HEIGHT - X_AXIS_HEIGHT, EDGE]);
  if (levels) y.domain([0, levels.length - 1]);
  else y.domain([Math.min(...ys) - 1, Math.max(...ys) + 1]).nice(3);
  const ticks =
    levels?.map((label, value) => ({ value, label })) ??
    y.ticks(3).map((value) => ({ value, label: formatNumber(value, 1) }));
  const left = Math.max(...ticks.map(({ label }) => label.length)) * LABEL_CHARACTER_WIDTH + 2 * EDGE;

  return (
    <ChartCanvas height={HEIGHT} summary={summary}>
      {(width) => {
        const x = scaleLinear([firstX, lastX], [left, width - EDGE]);
        const path = line<Point>(
          (point) => x(point.x),
          (point) => y(point.y),
        );
        return (
          <>
            {ticks.map(({ value, label }) => (
              <AxisLabel key={value} x={0} y={y(value) + 4}>
                {label}
              </AxisLabel>
            ))}
            <AxisLabel x={x(firstX)} y={HEIGHT - 4} textAnchor="middle">
              {formatX(firstX)}
            </AxisLabel>
            {lastX > firstX && (
              <AxisLabel x={width} y={HEIGHT - 4} textAnchor="end">
                {formatX(lastX)}
              </AxisLabel>
            )}
            {series.map(({ points, color = 'line' }) => (
              <G key={color}>
                <Path
                  d={path(points) ?? ''}
                  fill="none"
                  stroke={palette[color]}
                  strokeWidth={2.5}
                  strokeLinejoin="round"
                />
                {points.length <= MOST_DOTS &&
                  points.map((point, index) => (
                    <Circle key={index} cx={x(point.x)} cy={y(point.y)} r={4} fill={palette[color]} />
                  ))}
              </G>
            ))}
          </>
        );
      }}
    </ChartCanvas>
  );
}
