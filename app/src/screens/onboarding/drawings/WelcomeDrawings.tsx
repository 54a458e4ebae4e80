import type { ReactNode } from 'react';
import type { ColorName } from '@/contexts/Palette.context';
import { Badge, Disc, Leaf, Person, Place, Scene, Shape, Slab, Sparkle, Stroke, Tick } from './parts';

const HEIGHT = 300;

const Backdrop = (): ReactNode => <Disc x={160} y={150} r={140} color="accent-tint" />;

const NUTRIENT_BARS = [
  { color: 'carbs', length: 58 },
  { color: 'protein', length: 38 },
  { color: 'fiber', length: 48 },
] as const;

function Tomato({ x, y }: { x: number; y: number }): ReactNode {
  return (
    <Place x={x} y={y}>
      <Disc x={0} y={0} r={11} color="protein" />
      <Stroke d="M-5.5-1a6 6 0 0 1 5-5" color="accent-foreground" width={2} />
    </Place>
  );
}

/** A plate inside the day's ring. */
export function PlateDrawing(): ReactNode {
  return (
    <Scene height={HEIGHT}>
      <Backdrop />
      <Stroke d="M87.9 216.1A102 102 0 1 1 232.1 216.1" color="surface" width={12} />
      <Stroke d="M87.9 216.1A102 102 0 0 1 232.1 71.9" color="line" width={12} />
      <Badge x={160} y={144} r={82}>
        <Disc x={0} y={0} r={66} color="default" />
        <Leaf x={-10} y={4} turn={-112} scale={1.35} />
        <Leaf x={-8} y={-8} turn={-22} scale={1.35} />
        <Leaf x={-8} y={-2} turn={-66} scale={1.5} />
        <Place x={27} y={-18} turn={58}>
          <Slab x={-31} y={-16} w={62} h={32} r={14} color="breakfast" />
          <Stroke d="M-16-9q6 9 0 18M-3-9q6 9 0 18M10-9q6 9 0 18" color="caution-tint" width={2.5} />
        </Place>
        <Shape d="M-4 38c-5-16 10-26 22-22c14-7 30 4 24 18c-3 13-16 20-28 19c-9 0-16-6-18-15Z" color="fat" />
        <Stroke
          d="M7 31l4-2M19 26l4 1M31 29l2 3M11 42l3 2M21 37l4-2M27 43l3-2"
          color="accent-foreground"
          width={2.5}
        />
        <Tomato x={-20} y={41} />
        <Tomato x={-12} y={12} />
      </Badge>
      <Stroke d="M18 96v24q0 11 10 11t10-11V96M28 96v100" color="muted" />
      <Shape d="M290 94c14 10 16 38 13 54h-13Z" color="muted" />
      <Stroke d="M292 98v98" color="muted" />
      <Place x={222} y={246} turn={-4}>
        <Slab x={-56} y={-34} w={112} h={68} r={18} />
        {NUTRIENT_BARS.map(({ color, length }, row) => (
          <Place key={color} x={-38} y={(row - 1) * 16}>
            <Stroke d="M0 0H76" color="default" width={8} />
            <Stroke d={`M0 0H${length}`} color={color} width={8} />
          </Place>
        ))}
      </Place>
      <Tick x={276} y={212} scale={1.25} />
      <Sparkle x={268} y={38} scale={1.2} color="fat" />
      <Sparkle x={52} y={256} color="carbs" />
    </Scene>
  );
}

function Bowl({ food }: { food: ColorName }): ReactNode {
  return (
    <>
      <Shape d="M-17-1c-2-8 4-12 9-11c3-7 13-7 16 0c5-1 11 3 9 11Z" color={food} />
      <Shape d="M-21 0h42c0 9-5 14-11 17v2h-20v-2c-6-3-11-8-11-17Z" color="foreground" />
    </>
  );
}

/** A steep rise, and the gentler one of a swap. */
export function CurvesDrawing(): ReactNode {
  const gentle = 'M46 168C96 168 112 132 156 132S226 164 274 164';
  return (
    <Scene height={HEIGHT}>
      <Backdrop />
      <Slab x={24} y={48} w={272} h={156} r={26} />
      <Slab x={38} y={112} w={244} h={76} r={12} color="good-tint" />
      <Stroke
        d="M46 168C96 168 96 72 130 72S176 176 226 176q24 0 48-6"
        color="breakfast"
        width={3.5}
        dash={[0.1, 8]}
      />
      <Stroke d={gentle} color="line" width={5} />
      <Disc x={130} y={72} r={6} color="breakfast" />
      <Disc x={156} y={132} r={9} color="surface" />
      <Disc x={156} y={132} r={6} color="line" />
      <Place x={254} y={52} turn={12}>
        <Shape d="M0-30C10-16 21-6 21 7a21 21 0 0 1-42 0C-21-6-10-16 0-30Z" color="protein" />
        <Stroke d="M-12 8a12 12 0 0 0 9 11" color="accent-foreground" width={3} />
      </Place>
      <Badge x={98} y={232} r={36}>
        <Bowl food="breakfast" />
      </Badge>
      <Stroke d="M147 234h26m-9-9 9 9-9 9" color="line" />
      <Badge x={222} y={232} r={36}>
        <Leaf x={2} y={-8} turn={34} scale={0.55} />
        <Bowl food="fiber" />
      </Badge>
      <Tick x={250} y={256} scale={1.15} />
      <Sparkle x={48} y={28} scale={1.1} color="fat" />
      <Sparkle x={292} y={236} scale={0.8} color="carbs" />
    </Scene>
  );
}

/** A question, its answer and a booked day. */
export function CoachDrawing(): ReactNode {
  return (
    <Scene height={HEIGHT}>
      <Backdrop />
      <Shape
        d="M104 38h124a20 20 0 0 1 20 20v36a4 4 0 0 1-4 4H104a20 20 0 0 1-20-20V58a20 20 0 0 1 20-20Z"
        color="accent"
      />
      <Stroke d="M106 59H226M106 77h72" color="accent-foreground" width={7} />
      <Person x={278} y={80} scale={1.1} color="dinner" />
      <Slab x={72} y={112} w={180} h={88} r={20} />
      <Stroke d="M94 133H228" color="muted" width={7} />
      <Slab x={90} y={148} w={142} h={38} r={10} color="good-tint" />
      <Stroke d="M100 175c22 0 26-17 44-17s30 16 46 16 20-4 32-4" color="line" width={3.5} />
      <Person x={40} y={178} scale={1.2} color="lunch" />
      <Place x={214} y={240} turn={6}>
        <Slab x={-48} y={-38} w={96} h={82} r={16} />
        <Shape d="M-48-18v-4a16 16 0 0 1 16-16h64a16 16 0 0 1 16 16v4Z" color="protein" />
        <Stroke d="M-22-44v11M22-44v11" color="foreground" />
        <Stroke d="M-30-2H31M-30 13H31M-30 28H11" color="muted" width={7} dash={[0.1, 19.9]} />
        <Tick x={10} y={13} />
      </Place>
      <Sparkle x={44} y={62} scale={1.2} color="fat" />
      <Sparkle x={112} y={244} color="carbs" />
      <Disc x={290} y={176} r={4} color="fiber" />
    </Scene>
  );
}
