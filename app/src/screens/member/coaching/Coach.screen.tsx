import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ShareLogsCard } from '@/components/coaching/ShareLogsCard';
import { TabLayout } from '@/layouts/Tab.layout';
import { MessagesCard } from './components/MessagesCard';
import { MyAppointments } from './components/MyAppointments';

export function CoachScreen(): ReactNode {
  return (
    <TabLayout title={t('tabs.Coach')}>
      <MessagesCard />
      <MyAppointments />
      <ShareLogsCard />
    </TabLayout>
  );
}
