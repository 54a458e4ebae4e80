import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { GlucoseFields } from '@/components/profile/GlucoseFields';
import { GoalFields } from '@/components/profile/GoalFields';
import type { AnswersFormProps } from '@/hooks/useAnswersForm';

export function GoalStep({ form }: AnswersFormProps): ReactNode {
  const goal = useWatch({ control: form.control, name: 'goal' });
  return (
    <>
      <GoalFields form={form} />
      {goal && goal !== 'weight' && <GlucoseFields form={form} />}
    </>
  );
}
