import { t } from 'i18next';
import type { ReactNode } from 'react';
import { TabLayout } from '@/layouts/Tab.layout';

export function GlucoseScreen(): ReactNode {
  return <TabLayout title={t('tabs.Glucose')}>{null}</TabLayout>;
}
