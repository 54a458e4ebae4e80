import type { ComponentType } from 'react';
import { BodyFields } from '@/components/profile/BodyFields';
import type { AnswersFormProps } from '@/hooks/useAnswersForm';
import type { AnswerName } from '@/lib/profile/answers';
import { AccessDrawing, BodyDrawing, ContactDrawing, GoalDrawing } from '../drawings/StepDrawings';
import { AccessStep } from './AccessStep';
import { ContactStep } from './ContactStep';
import { GoalStep } from './GoalStep';

export interface Step {
  name: 'contact' | 'body' | 'goal' | 'access';
  /** The answers that must be in order before the next step. */
  asks: AnswerName[];
  Drawing: ComponentType;
  Fields: ComponentType<AnswersFormProps>;
}

export const STEPS: readonly [Step, ...Step[]] = [
  { name: 'contact', asks: ['name', 'email'], Drawing: ContactDrawing, Fields: ContactStep },
  {
    name: 'body',
    asks: ['centimetres', 'feet', 'inches', 'weight', 'birthYear'],
    Drawing: BodyDrawing,
    Fields: BodyFields,
  },
  { name: 'goal', asks: ['goal', 'targetWeight'], Drawing: GoalDrawing, Fields: GoalStep },
  { name: 'access', asks: ['disclaimerAcceptedAt'], Drawing: AccessDrawing, Fields: AccessStep },
];
