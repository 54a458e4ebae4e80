import { t } from 'i18next';
import type { ReactNode } from 'react';
import { showNotice } from '@/components/Notice';
import { useSave } from '@/hooks/useSave';
import { useToday } from '@/hooks/useTime';
import type { ScreenProps } from '@/navigation/params';
import { PlanFields } from './components/PlanFields';
import { RepeatMeals } from './components/RepeatMeals';
import { Composer } from './composer/Composer';
import { usePlanForm } from './hooks/usePlanForm';

export function PlanEditorScreen({ route: { params = {} } }: ScreenProps<'PlanEditor'>): ReactNode {
  const { planId } = params;
  const { plan, history, dirty, startedEmpty, change } = usePlanForm(params);
  const today = useToday();
  const save = useSave();

  async function savePlan(): Promise<unknown> {
    // The field says so too, but may be scrolled out of sight.
    if (plan.weekdays.length === 0) return showNotice(t('fields.noWeekday'), { failure: true });
    return save([{ kind: 'mealPlan', id: planId, body: plan }], t('mealPlans.saved'));
  }

  return (
    <Composer
      header={{
        title: t(planId ? 'mealPlans.editTitle' : 'mealPlans.add'),
        mealType: plan.mealType,
        onChangeType: (mealType) => change({ mealType }),
      }}
      parts={plan.items}
      onChange={(items) => change({ items })}
      firstStep={startedEmpty ? 'search' : 'review'}
      suggestions={(actions) => (
        <RepeatMeals
          history={history}
          mealType={plan.mealType}
          day={today}
          actions={actions}
          logsAtOnce={false}
        />
      )}
      details={<PlanFields plan={plan} onChange={change} />}
      dirty={dirty}
      saveLabel={t('mealPlans.save')}
      onSave={savePlan}
      removal={
        planId
          ? {
              label: t('mealPlans.delete'),
              run: () => save([{ kind: 'mealPlan', id: planId, body: null }], t('mealPlans.deleted')),
            }
          : undefined
      }
    />
  );
}
