import { goalSchema, type Goal } from '@metabolic/core/schemas/profile';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import Activity from 'lucide-react-native/icons/activity';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { recheckProblems, type AnswersFormProps } from '@/hooks/useAnswersForm';
import { FieldProblem } from '../fields/FieldFrame';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Tap } from '../Tap';

const ICONS = { weight: Scale, glucose: Activity, both: Target } satisfies Record<Goal, unknown>;

export function GoalChoice({ form }: AnswersFormProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'goal' });
  return (
    <View role="radiogroup" aria-label={t('profile.goal')} className="gap-2">
      {fieldState.error?.message ? <FieldProblem message={fieldState.error.message} /> : null}
      {goalSchema.options.map((goal) => {
        const chosen = goal === field.value;
        return (
          <Tap
            key={goal}
            role="radio"
            aria-checked={chosen}
            onPress={() => {
              field.onChange(goal);
              recheckProblems(form);
            }}
            className={cn(
              'rounded-3xl border-2 bg-surface px-3.5 py-2',
              chosen ? 'border-line' : 'border-transparent',
            )}
          >
            <Row
              icon={ICONS[goal]}
              title={t(`profile.goals.${goal}.title`)}
              detail={t(`profile.goals.${goal}.detail`)}
              end={
                <Icon
                  icon={chosen ? CircleCheck : Circle}
                  color={chosen ? 'accent-text' : 'separator'}
                  size={22}
                />
              }
            />
          </Tap>
        );
      })}
    </View>
  );
}
