import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { Deferred } from '@/components/Deferred';
import { EnergyCard } from '@/components/meals/EnergyCard';
import { useToday } from '@/hooks/useTime';
import { TabLayout } from '@/layouts/Tab.layout';
import { HomeGlucose } from '../glucose/components/HomeGlucose';
import { CurrentAlertCard } from '../insights/components/AlertGuidance';
import { AddButtons } from './components/AddButtons';
import { DayAhead } from './components/DayAhead';

export function TodayScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <TabLayout title={t('tabs.Today')}>
      <CurrentAlertCard />
      <EnergyCard
        day={today}
        onPress={() => navigation.navigate('Tabs', { screen: 'Meals', params: { day: today } })}
      />
      <HomeGlucose />
      <AddButtons />
      <Deferred>
        <DayAhead />
      </Deferred>
    </TabLayout>
  );
}
