import { clamp } from '@metabolic/core/units/arithmetic';
import { memo, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/contexts/Palette.context';
import { afterPaint } from '@/lib/afterPaint';

const AnimatedPath = Animated.createAnimatedComponent(Path);

// A 270° arc in a box of 100, open at the bottom.
const RADIUS = 45;
const STROKE = 9;
const CORNER = RADIUS * Math.SQRT1_2;
const ARC = `M ${50 - CORNER} ${50 + CORNER} A ${RADIUS} ${RADIUS} 0 1 1 ${50 + CORNER} ${50 + CORNER}`;
const LENGTH = 1.5 * Math.PI * RADIUS;
const HEIGHT = 88;

interface ArcsProps {
  size: number;
  filled: SharedValue<number>;
  isEmpty: boolean;
}

const Arcs = memo(function Arcs({ size, filled, isEmpty }: ArcsProps): ReactNode {
  const palette = usePalette();
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: LENGTH * (1 - filled.get()) }));
  const arc = { d: ARC, fill: 'none', strokeWidth: STROKE, strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden>
      <Svg width={size} height={(size * HEIGHT) / 100} viewBox={`0 0 100 ${HEIGHT}`}>
        <Path {...arc} stroke={palette.default} />
        {!isEmpty && (
          <AnimatedPath
            {...arc}
            stroke={palette.line}
            strokeDasharray={[LENGTH, LENGTH * 2]}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
    </View>
  );
});

interface ProgressRingProps {
  /** 0 to 1; more fills it no further. */
  share: number;
  size: number;
  /** The figure in the middle, which also speaks for the ring. */
  children: ReactNode;
}

export function ProgressRing({ share, size, children }: ProgressRingProps): ReactNode {
  const filled = useSharedValue(0);
  useEffect(
    () => afterPaint(() => filled.set(withTiming(clamp(share, 0, 1), { duration: 500 }))),
    [filled, share],
  );
  return (
    <View style={{ width: size, height: (size * HEIGHT) / 100 }}>
      <Arcs size={size} filled={filled} isEmpty={share <= 0} />
      <View className="absolute items-center justify-center" style={{ width: size, height: size }}>
        {children}
      </View>
    </View>
  );
}
