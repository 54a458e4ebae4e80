import { CODE_LENGTH } from '@metabolic/core/schemas/account';
import type { ReactNode } from 'react';
import { Badge, Disc, Leaf, Person, Place, Scene, Shape, Slab, Sparkle, Stroke, Tick } from './parts';

const HEIGHT = 140;

/** A phone and its text message, whose dots follow the digits typed. */
export function TextMessageDrawing({ filled = 0 }: { filled?: number }): ReactNode {
  return (
    <Scene height={HEIGHT}>
      <Disc x={160} y={70} r={68} color="accent-tint" />
      <Place x={128} y={72} turn={-8}>
        <Slab x={-35} y={-60} w={70} h={120} r={15} />
        <Stroke d="M-8-50H8M-10 51H10" color="border" />
        <Person x={0} y={14} scale={0.85} color="line" />
      </Place>
      <Slab x={136} y={26} w={126} h={42} r={18} color="accent" />
      <Shape d="M152 64v17l19-17Z" color="accent" />
      {Array.from({ length: CODE_LENGTH }, (_, place) => (
        <Disc
          key={place}
          x={156.5 + place * 17}
          y={47}
          r={place < filled ? 6 : 3.5}
          color="accent-foreground"
        />
      ))}
      <Tick x={214} y={106} scale={1.2} />
      <Sparkle x={66} y={40} color="fat" />
      <Sparkle x={252} y={92} scale={0.7} color="carbs" />
      <Disc x={72} y={104} r={3} color="protein" />
    </Scene>
  );
}

/** A name card and an envelope. */
export function ContactDrawing(): ReactNode {
  return (
    <Scene height={HEIGHT}>
      <Disc x={160} y={70} r={68} color="accent-tint" />
      <Place x={150} y={64} turn={-5}>
        <Slab x={-84} y={-40} w={168} h={80} r={18} />
        <Person x={-44} y={0} scale={1.3} color="line" />
        <Stroke
          d="M-4-4c5-22 11-20 6-4s4-6 9-4-1 9 5 6 6-8 9-5 1 8 7 4 5-14 8-10-2 13 5 10 8-4 14-4"
          color="foreground"
          width={2.5}
        />
        <Stroke d="M-4 16H44" color="border" width={6} />
      </Place>
      <Place x={226} y={106} turn={9}>
        <Slab x={-27} y={-19} w={54} h={38} r={9} color="fat" />
        <Stroke d="M-18-9L0 4l18-13" color="accent-foreground" width={3} />
      </Place>
      <Sparkle x={256} y={34} color="fiber" />
      <Sparkle x={48} y={58} scale={0.7} color="carbs" />
      <Disc x={86} y={126} r={3} color="protein" />
    </Scene>
  );
}

/** Bathroom scales between a rule and a plant. */
export function BodyDrawing(): ReactNode {
  return (
    <Scene height={HEIGHT}>
      <Disc x={160} y={70} r={68} color="accent-tint" />
      <Place x={84} y={72} turn={-8}>
        <Slab x={-14} y={-58} w={28} h={116} r={7} color="fat" />
        <Stroke
          d="M-13-44H3M-13-33h9M-13-22H3M-13-11h9M-13 0H3M-13 11h9M-13 22H3M-13 33h9M-13 44H3"
          color="accent-foreground"
          width={2}
        />
      </Place>
      <Slab x={110} y={22} w={104} h={104} r={26} />
      <Shape d="M128 47Q162 22 196 47L184 66Q162 54 140 66Z" color="accent-tint" />
      <Stroke d="M141 46l2 4M151 42l1 4M162 41v4M173 42l-1 4M183 46l-2 4" color="line" width={2} />
      <Stroke d="M162 62l-7-13" color="protein" width={3} />
      <Disc x={162} y={62} r={4} color="protein" />
      <Stroke d="M141 86l3 18M183 86l-3 18" color="line" width={17} />
      <Leaf x={246} y={101} turn={-24} scale={0.85} />
      <Leaf x={248} y={101} turn={34} scale={0.8} />
      <Leaf x={247} y={92} turn={5} scale={1.15} />
      <Shape d="M232 100h30l-3 21q-1 5-6 5h-12q-5 0-6-5Z" color="breakfast" />
      <Sparkle x={238} y={26} color="carbs" />
      <Disc x={52} y={96} r={3} color="protein" />
    </Scene>
  );
}

/** A path over hills to a flag. */
export function GoalDrawing(): ReactNode {
  const path = 'M38 118C68 118 76 76 104 76S136 100 160 96 206 50 244 50';
  return (
    <Scene height={HEIGHT}>
      <Disc x={160} y={70} r={68} color="accent-tint" />
      <Disc x={150} y={44} r={13} color="fat" />
      <Stroke d="M150 24v-4M164 30l3-3M170 44h4M136 30l-3-3M130 44h-4" color="fat" width={2.5} />
      <Shape
        d={`${path}C266 50 276 100 296 124q8 14-10 14H38q-10 0-10-10t10-10Z`}
        color="line"
        opacity={0.16}
      />
      <Stroke d={path} color="line" width={5} />
      <Leaf x={222} y={126} turn={-14} scale={0.8} />
      <Leaf x={230} y={126} turn={26} scale={0.6} />
      <Stroke d="M244 50V8" color="foreground" width={3} />
      <Shape d="M245.5 7c10-5 17 6 32 1l-6 12 6 10c-15 5-22-6-32-1Z" color="fiber" />
      <Tick x={104} y={76} scale={0.85} />
      <Badge x={186} y={79} r={7}>
        <Disc x={0} y={0} r={3.5} color="line" />
      </Badge>
      <Person x={42} y={112} scale={0.85} color="accent" />
      <Sparkle x={292} y={46} scale={0.8} color="fat" />
      <Sparkle x={66} y={42} scale={0.7} color="carbs" />
    </Scene>
  );
}

/** A shield between a heart and a bell. */
export function AccessDrawing(): ReactNode {
  return (
    <Scene height={HEIGHT}>
      <Disc x={160} y={70} r={68} color="accent-tint" />
      <Stroke d="M72 84Q112 104 160 72T250 58" color="line" width={2.5} dash={[0.1, 7]} />
      <Shape d="M160 20q18 13 40 14v34c0 27-17 44-40 54c-23-10-40-27-40-54V34q22-1 40-14Z" color="line" />
      <Shape d="M160 20q18 13 40 14v34c0 27-17 44-40 54Z" color="accent" />
      <Stroke d="M143 70l12 12 23-25" color="accent-foreground" width={7} />
      <Badge x={68} y={80} r={28}>
        <Shape d="M0 15C-26-2-12-22 0-9C12-22 26-2 0 15Z" color="protein" />
        <Stroke d="M-10 0h5l3-4 4 9 3-5h5" color="accent-foreground" width={1.8} />
      </Badge>
      <Badge x={252} y={56} r={28}>
        <Place x={0} y={0} turn={14}>
          <Disc x={0} y={11} r={4.5} color="breakfast" />
          <Shape d="M0-16c8 0 11 6 11 13q0 5 4 9q1 4-3 4h-24q-4 0-3-4q4-4 4-9c0-7 3-13 11-13Z" color="fat" />
        </Place>
      </Badge>
      <Sparkle x={84} y={26} scale={0.8} color="fiber" />
      <Sparkle x={244} y={112} scale={0.7} color="carbs" />
    </Scene>
  );
}
