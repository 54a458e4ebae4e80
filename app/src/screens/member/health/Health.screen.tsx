import { t } from 'i18next';
import type { ReactNode } from 'react';
import { TabLayout } from '@/layouts/Tab.layout';

export function HealthScreen(): ReactNode {
  return <TabLayout title={t('tabs.Health')}>{null}</TabLayout>;
}
