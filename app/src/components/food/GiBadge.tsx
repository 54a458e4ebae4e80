import { giLevel, type Level } from '@metabolic/core/nutrition/levels';
import type { FoodSnapshot } from '@metabolic/core/schemas/food';
import type { ReactNode } from 'react';
import { giText } from '@/lib/foods/wording';
import { Tag, type Tint } from '../Tag';

const LEVEL_TINTS = { low: 'good', medium: 'caution', high: 'alert' } satisfies Record<Level, Tint>;

/** "GI 73 · High", or why the food has no GI. */
export function GiBadge({ food }: { food: Pick<FoodSnapshot, 'gi' | 'carbsG'> }): ReactNode {
  return <Tag label={giText(food)} tone={food.gi === null ? 'muted' : LEVEL_TINTS[giLevel(food.gi)]} />;
}
