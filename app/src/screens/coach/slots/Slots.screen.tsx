import { t } from 'i18next';
import type { ReactNode } from 'react';
import { TabLayout } from '@/layouts/Tab.layout';

export function SlotsScreen(): ReactNode {
  return <TabLayout title={t('tabs.Slots')}>{null}</TabLayout>;
}
