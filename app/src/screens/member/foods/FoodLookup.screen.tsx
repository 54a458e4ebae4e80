import { t } from 'i18next';
import type { ReactNode } from 'react';
import { FoodFinder } from '@/components/food/FoodFinder';
import { PageLayout } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/navigation/params';

export function FoodLookupScreen({ navigation }: ScreenProps<'FoodLookup'>): ReactNode {
  return (
    <PageLayout title={t('foods.lookUp')} scroll={false}>
      <FoodFinder
        autoFocus
        onOpen={({ id }, grams) => navigation.navigate('FoodPage', { foodId: id, grams })}
      />
    </PageLayout>
  );
}
