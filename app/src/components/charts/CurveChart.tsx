import { cn } from 'heroui-native/utils';
import { useEffect, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { usePalette, type ColorName } from '@/contexts/Palette.context';
import { Copy } from '../Copy';
import { INSET, xScale, yScale, type Plot } from './plot';
import { PlotDrawing } from './PlotDrawing';
import { useWidth } from './useWidth';

/** Long enough to lift the finger and read. */
const LINGER_MS = 4000;
const MARK_RADIUS = 6;

/** What the crosshair shows at a place on the chart. */
export interface Probe {
  x: number;
  marks: { y: number; color: ColorName }[];
  place: string;
  value: ReactNode;
}

interface CurveChartProps {
  title: string;
  unit: string;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  plot: Plot;
  height: number;
  probe: (x: number) => Probe | undefined;
  /** Between the title and the drawing, given the chart's width. */
  above?: (width: number) => ReactNode;
}

/** Curves with a crosshair that follows a finger. Its read-out takes the title's place, where no finger hides it. */
export function CurveChart({ title, unit, summary, plot, height, probe, above }: CurveChartProps): ReactNode {
  const palette = usePalette();
  const [width, measuring] = useWidth();
  const [touch, setTouch] = useState<{ x: number; lifted?: boolean }>();
  useEffect(() => {
    if (!touch?.lifted) return undefined;
    const timer = setTimeout(() => setTouch(undefined), LINGER_MS);
    return () => clearTimeout(timer);
  }, [touch]);

  const x = xScale(plot.x.domain, width).clamp(true);
  const y = yScale(plot.y.domain, height);
  // A touch can linger while the chart moves on to another day.
  const [from, to] = plot.x.domain;
  const found = touch && touch.x >= from && touch.x <= to ? probe(touch.x) : undefined;
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouch({ x: x.invert(nativeEvent.locationX) });

  return (
    <View className="gap-2" {...measuring}>
      <View className="flex-row items-baseline gap-3">
        {/* The title keeps its room, so that the chart does not jump under the finger. */}
        <Copy variant="strong" className={cn('flex-1', found && 'opacity-0')}>
          {title}
        </Copy>
        <Copy variant="caption" className={cn(found && 'opacity-0')}>
          {unit}
        </Copy>
        {found && (
          <View
            testID="chart-read-out"
            className="absolute inset-0 flex-row flex-wrap content-center items-center justify-between gap-x-3"
          >
            {typeof found.value === 'string' ? <Copy variant="strong">{found.value}</Copy> : found.value}
            <Copy variant="caption">{found.place}</Copy>
          </View>
        )}
      </View>
      <View>
        {above?.(width)}
        <View>
          <PlotDrawing plot={plot} height={height} summary={summary} />
          {found && (
            <View
              className="absolute top-0 w-px bg-foreground"
              style={{ left: x(found.x) - 0.5, bottom: INSET.bottom }}
            >
              {found.marks.map((mark) => (
                <View
                  key={mark.color}
                  className="absolute size-3 rounded-full border-2 border-surface"
                  style={{
                    left: 0.5 - MARK_RADIUS,
                    top: y(mark.y) - MARK_RADIUS,
                    backgroundColor: palette[mark.color],
                  }}
                />
              ))}
            </View>
          )}
          {/* Childless, because a touch's location is measured from the view that it lands on. */}
          <View
            aria-hidden
            testID="chart-touch"
            className="absolute inset-0"
            onStartShouldSetResponder={() => true}
            onResponderGrant={follow}
            onResponderMove={follow}
            onResponderRelease={() => setTouch((last) => last && { ...last, lifted: true })}
            onResponderTerminate={() => setTouch(undefined)}
          />
        </View>
      </View>
    </View>
  );
}
