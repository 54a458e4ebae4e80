import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text, type TextProps } from 'react-native-svg';
import { usePalette } from '@/contexts/Palette.context';
import { useWidth } from './useWidth';

interface ChartCanvasProps {
  height: number;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  children: (width: number) => ReactNode;
}

/** An SVG as wide as its place. */
export function ChartCanvas({ height, summary, children }: ChartCanvasProps): ReactNode {
  const [width, measuring] = useWidth();
  return (
    <View accessible role="img" aria-label={summary} style={{ height }} {...measuring}>
      <Svg width={width} height={height}>
        {children(width)}
      </Svg>
    </View>
  );
}

export const AxisLabel = memo(function AxisLabel(props: TextProps): ReactNode {
  return <Text fill={usePalette().muted} fontSize={12} fontFamily="Inter_400Regular" {...props} />;
});
