import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text, type TextProps } from 'react-native-svg';
import { usePalette } from '@/contexts/Palette.context';

interface ChartCanvasProps {
  height: number;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  children: (width: number) => ReactNode;
}

/** An SVG as wide as its place. */
export function ChartCanvas({ height, summary, children }: ChartCanvasProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      // A hidden screen measures 0 in a browser; keeping the width saves drawing the chart again on return.
      onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

export function AxisLabel(props: TextProps): ReactNode {
  return <Text fill={usePalette().muted} fontSize={12} fontFamily="Inter_400Regular" {...props} />;
}
