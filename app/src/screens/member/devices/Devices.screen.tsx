import { t } from 'i18next';
import type { ReactNode } from 'react';
import { PageLayout } from '@/layouts/Page.layout';
import { HealthStoreCard } from './components/HealthStoreCard';
import { ImportsCard } from './components/ImportsCard';
import { SampleCard } from './components/SampleCard';
import { SensorCard } from './components/SensorCard';

export function DevicesScreen(): ReactNode {
  return (
    <PageLayout title={t('devices.title')}>
      <SensorCard />
      <HealthStoreCard />
      <ImportsCard />
      <SampleCard />
    </PageLayout>
  );
}
