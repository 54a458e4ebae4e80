import { t } from 'i18next';
import Utensils from 'lucide-react-native/icons/utensils';
import { useMemo, type ReactNode } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { LateRecords } from '@/contexts/LateRecords.context';
import { useWorkspace } from '@/contexts/Workspace.context';
import { PageLayout } from '@/layouts/Page.layout';
import type { RouteParams, ScreenProps } from '@/navigation/params';
import { EatenMealComposer } from './components/EatenMealComposer';
import { NewMealComposer } from './components/NewMealComposer';

function MealEditor({ params }: { params: NonNullable<RouteParams['MealEditor']> }): ReactNode {
  const { logbook } = useWorkspace().store;
  const { mealId } = params;
  // Read once, so that a change from another device never replaces what is being typed.
  const logged = useMemo(() => (mealId ? logbook.get('meal', mealId) : undefined), [logbook, mealId]);

  if (!mealId) return <NewMealComposer key={JSON.stringify(params)} params={params} />;
  if (logged) return <EatenMealComposer key={mealId} logged={logged} />;
  return (
    <PageLayout title={t('composer.editTitle')}>
      <EmptyState icon={Utensils} title={t('meals.gone')} />
    </PageLayout>
  );
}

/** A save closes the editor before it hears of the write, so its suggestions are not worked out again for nobody. */
export function MealEditorScreen({ route: { params = {} } }: ScreenProps<'MealEditor'>): ReactNode {
  return (
    <LateRecords>
      <MealEditor params={params} />
    </LateRecords>
  );
}
