import { memo, useId, type ReactNode } from 'react';
import { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { usePalette } from '@/contexts/Palette.context';
import { AxisLabel, ChartCanvas } from './ChartCanvas';
import { INSET, pathThrough, xScale, yScale, type Plot } from './plot';

const DASHED = { strokeWidth: 1, strokeDasharray: [3, 4] };

interface PlotDrawingProps {
  plot: Plot;
  height: number;
  summary: string;
}

/** Memoised, so that moving the crosshair draws no curve again. */
export const PlotDrawing = memo(function PlotDrawing({ plot, height, summary }: PlotDrawingProps): ReactNode {
  const palette = usePalette();
  const bandColorsId = `band${useId().replace(/\W/g, '')}`;
  const { band, focus, level } = plot;
  const y = yScale(plot.y.domain, height);
  const bottom = height - INSET.bottom;

  return (
    <ChartCanvas height={height} summary={summary}>
      {(width) => {
        const x = xScale(plot.x.domain, width);
        const right = width - INSET.right;
        return (
          <>
            {band && (
              <>
                <Defs>
                  <LinearGradient
                    id={bandColorsId}
                    gradientUnits="userSpaceOnUse"
                    x1={0}
                    y1={0}
                    x2={0}
                    y2={height}
                  >
                    <Stop offset={(y(band[1]) - 1) / height} stopColor={palette.caution} />
                    <Stop offset={y(band[1]) / height} stopColor={palette.foreground} />
                    <Stop offset={y(band[0]) / height} stopColor={palette.foreground} />
                    <Stop offset={(y(band[0]) + 1) / height} stopColor={palette.alert} />
                  </LinearGradient>
                </Defs>
                <Rect
                  x={INSET.left}
                  y={y(band[1])}
                  width={right - INSET.left}
                  height={y(band[0]) - y(band[1])}
                  rx={6}
                  fill={palette['good-tint']}
                />
              </>
            )}
            {focus && (
              <Rect
                x={x(focus[0])}
                y={0}
                width={x(focus[1]) - x(focus[0])}
                height={bottom}
                rx={6}
                fill={palette.muted}
                opacity={0.1}
              />
            )}
            {level !== undefined && (
              <Line
                x1={INSET.left}
                x2={right}
                y1={y(level)}
                y2={y(level)}
                stroke={palette.muted}
                {...DASHED}
              />
            )}
            {plot.guides?.map((guide, index) => (
              <Line
                key={index}
                x1={x(guide.x)}
                x2={x(guide.x)}
                y1={0}
                y2={bottom}
                stroke={palette[guide.color]}
                {...DASHED}
              />
            ))}
            {plot.y.ticks.map(({ value, label }, index) => (
              <AxisLabel key={index} x={0} y={y(value) + 4}>
                {label}
              </AxisLabel>
            ))}
            {plot.x.ticks.map(({ value, label }, index) => (
              <AxisLabel key={index} x={x(value)} y={height - 4} textAnchor="middle">
                {label}
              </AxisLabel>
            ))}
            {plot.lines.map(({ runs, color }, index) => (
              <Path
                key={index}
                testID="curve"
                d={pathThrough(runs, x, y)}
                fill="none"
                stroke={color ? palette[color] : `url(#${bandColorsId})`}
                strokeWidth={color ? 2.5 : 2}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
            {plot.dots?.map((dot, index) => (
              <Circle
                key={index}
                testID="dot"
                cx={x(dot.x)}
                cy={y(dot.y)}
                r={5.5}
                fill={palette[dot.color]}
                stroke={palette.surface}
                strokeWidth={2}
              />
            ))}
          </>
        );
      }}
    </ChartCanvas>
  );
});
