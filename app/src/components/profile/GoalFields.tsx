import { weightUnit } from '@metabolic/core/units/body';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { AnswersFormProps } from '@/hooks/useAnswersForm';
import { FormNumber } from '../fields/TextBox';
import { GoalChoice } from './GoalChoice';
import { lastKey } from './keyboardKeys';
import { TargetCard } from './TargetCard';

export function GoalFields({ form }: AnswersFormProps): ReactNode {
  const [goal, units] = useWatch({ control: form.control, name: ['goal', 'units'] });
  return (
    <>
      <GoalChoice form={form} />
      {goal && (
        <FormNumber
          control={form.control}
          name="targetWeight"
          label={t(goal === 'glucose' ? 'profile.optionalTargetWeight' : 'profile.targetWeight')}
          unit={weightUnit(units)}
          {...lastKey()}
        />
      )}
      <TargetCard form={form} />
    </>
  );
}
