import { t } from 'i18next';
import type { ReactNode } from 'react';
import { TabLayout } from '@/layouts/Tab.layout';

export function InboxScreen(): ReactNode {
  return <TabLayout title={t('tabs.Inbox')}>{null}</TabLayout>;
}
