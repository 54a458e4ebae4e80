import { t } from 'i18next';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { Copy } from '@/components/Copy';
import { EmptyState } from '@/components/EmptyState';
import { MealDetails } from '@/components/glucose/MealDetails';
import { useLogbook } from '@/hooks/useLogbook';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/params';
import { SharedRecords } from './components/SharedRecords';
import { useMember } from './hooks/useMember';

function SharedMeal({ mealId }: { mealId: string }): ReactNode {
  const meal = useLogbook('meal').get('meal', mealId);
  if (!meal) return <EmptyState icon={Utensils} title={t('memberLogs.mealGone')} />;
  return (
    <>
      <Copy variant="heading" className="px-1">
        {t(`mealTypes.${meal.mealType}`)}
      </Copy>
      <MealDetails meal={meal} />
    </>
  );
}

export function SharedMealScreen({ route }: ScreenProps<'SharedMeal'>): ReactNode {
  const { memberId, mealId } = route.params;
  return (
    <PageLayout titleLines={1} title={useMember(memberId).data?.name ?? t('glucose.meal.title')}>
      <SharedRecords memberId={memberId}>
        <SharedMeal mealId={mealId} />
      </SharedRecords>
    </PageLayout>
  );
}
