import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette, type ColorName } from '@/contexts/Palette.context';

interface At {
  x: number;
  y: number;
}

/** A drawing 320 wide that fills its parent. Screen readers skip it. */
export function Scene({ height, children }: { height: number; children: ReactNode }): ReactNode {
  return (
    <View aria-hidden className="flex-1">
      <Svg width="100%" height="100%" viewBox={`0 0 320 ${height}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

export function Disc({ x, y, r, color }: At & { r: number; color: ColorName }): ReactNode {
  return <Circle cx={x} cy={y} r={r} fill={usePalette()[color]} />;
}

interface LineProps {
  d: string;
  color: ColorName;
  width?: number;
  dash?: number[];
}

export function Stroke({ d, color, width = 4, dash }: LineProps): ReactNode {
  return <Path d={d} stroke={usePalette()[color]} strokeWidth={width} strokeDasharray={dash} />;
}

export function Shape({ d, color, opacity }: { d: string; color: ColorName; opacity?: number }): ReactNode {
  return <Path d={d} fill={usePalette()[color]} opacity={opacity} />;
}

/** Without a colour, it is an outlined card that stands out from the backdrop in both themes. */
export function Slab({
  x,
  y,
  w,
  h,
  r,
  color,
}: At & { w: number; h: number; r: number; color?: ColorName }): ReactNode {
  const palette = usePalette();
  return (
    <Rect
      x={x}
      y={y}
      width={w}
      height={h}
      rx={r}
      fill={palette[color ?? 'segment']}
      stroke={color ? undefined : palette.border}
      strokeWidth={1.5}
    />
  );
}

/** Its children are drawn around (0, 0). */
export function Place({
  x,
  y,
  turn = 0,
  scale = 1,
  children,
}: At & { turn?: number; scale?: number; children: ReactNode }): ReactNode {
  return <G transform={`translate(${x} ${y}) rotate(${turn}) scale(${scale})`}>{children}</G>;
}

/** A round card that holds a small picture. */
export function Badge({ x, y, r, children }: At & { r: number; children: ReactNode }): ReactNode {
  return (
    <Place x={x} y={y}>
      <Slab x={-r} y={-r} w={2 * r} h={2 * r} r={r} />
      {children}
    </Place>
  );
}

export function Sparkle({ color, ...place }: At & { scale?: number; color: ColorName }): ReactNode {
  return (
    <Place {...place}>
      <Shape d="M0-8Q1.5-1.5 8 0Q1.5 1.5 0 8Q-1.5 1.5-8 0Q-1.5-1.5 0-8Z" color={color} />
    </Place>
  );
}

export function Person({ color, ...place }: At & { scale?: number; color: ColorName }): ReactNode {
  return (
    <Place {...place}>
      <Disc x={0} y={0} r={20} color={color} />
      <Disc x={0} y={-5} r={6.5} color="accent-foreground" />
      <Shape d="M-11.5 12Q-9 4 0 4T11.5 12Q7 16.5 0 16.5T-11.5 12Z" color="accent-foreground" />
    </Place>
  );
}

export function Tick(place: At & { scale?: number }): ReactNode {
  return (
    <Place {...place}>
      <Disc x={0} y={0} r={11} color="fiber" />
      <Stroke d="M-5 0l3.5 3.5 6.5-7" color="accent-foreground" width={2.5} />
    </Place>
  );
}

export function Leaf(place: At & { turn?: number; scale?: number }): ReactNode {
  return (
    <Place {...place}>
      <Shape d="M0 0C-13-9-11-27 0-36C11-27 13-9 0 0Z" color="fiber" />
      <Stroke d="M0-5V-25M0-11l-4-4M0-16l4-4" color="good-tint" width={1.5} />
    </Place>
  );
}
