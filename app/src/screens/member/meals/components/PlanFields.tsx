import type { MealPlan } from '@metabolic/core/schemas/meal';
import { goalSchema } from '@metabolic/core/schemas/profile';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Segments } from '@/components/fields/Choices';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { PickerField } from '@/components/fields/TimeFields';
import { WeekdaysField } from '@/components/fields/WeekdaysField';
import { Panel } from '@/components/Panel';
import { PlanAdvice } from './PlanAdvice';

interface PlanFieldsProps {
  plan: MealPlan;
  onChange: (changed: Partial<MealPlan>) => void;
}

export function PlanFields({ plan, onChange }: PlanFieldsProps): ReactNode {
  return (
    <>
      <Panel className="px-3">
        <PickerField
          mode="time"
          label={t('fields.time')}
          value={plan.time}
          onChange={(time) => onChange({ time })}
        />
        <WeekdaysField
          value={plan.weekdays}
          error={plan.weekdays.length === 0 ? t('fields.noWeekday') : undefined}
          onChange={(weekdays) => onChange({ weekdays })}
        />
      </Panel>
      <Panel>
        <FieldFrame label={t('mealPlans.goal')}>
          <Segments
            label={t('mealPlans.goal')}
            options={goalSchema.options.map((value) => ({ value, label: t(`mealPlans.goals.${value}`) }))}
            value={plan.goalTag}
            onChange={(goalTag) => onChange({ goalTag })}
          />
        </FieldFrame>
        {plan.items.length > 0 && <PlanAdvice plan={plan} onSwap={(items) => onChange({ items })} />}
      </Panel>
    </>
  );
}
