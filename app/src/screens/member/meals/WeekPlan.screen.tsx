import { mealPlans } from '@metabolic/core/meals/plans';
import { t } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { PillButton } from '@/components/PillButton';
import { useLogbook } from '@/hooks/useLogbook';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/params';
import { PlanCard } from './components/PlanCard';
import { PlanGrid } from './components/PlanGrid';

export function WeekPlanScreen({ navigation }: ScreenProps<'WeekPlan'>): ReactNode {
  const logbook = useLogbook('mealPlan', 'customFood');
  const plans = useMemo(() => mealPlans(logbook), [logbook]);
  return (
    <PageLayout
      title={t('mealPlans.title')}
      footer={
        <PillButton
          icon={Plus}
          label={t('mealPlans.add')}
          onPress={() => navigation.navigate('PlanEditor')}
        />
      }
    >
      <PlanGrid plans={plans} />
      {plans.map((plan) => (
        <PlanCard key={plan.id} plan={plan} />
      ))}
    </PageLayout>
  );
}
