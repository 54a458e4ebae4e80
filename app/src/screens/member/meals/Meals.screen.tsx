import { t } from 'i18next';
import type { ReactNode } from 'react';
import { TabLayout } from '@/layouts/Tab.layout';

export function MealsScreen(): ReactNode {
  return <TabLayout title={t('tabs.Meals')}>{null}</TabLayout>;
}
