import type { ComparedMeal } from '@metabolic/core/glucose/comparison';
import { hasAnyReading } from '@metabolic/core/glucose/summary';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback, useState, type ReactNode } from 'react';
import { DayStepper } from '@/components/DayStepper';
import { Segments } from '@/components/fields/Choices';
import { GlucoseDayView } from '@/components/glucose/GlucoseDayView';
import { MealComparison } from '@/components/glucose/MealComparison';
import { useChosenDay } from '@/hooks/useChosenDay';
import { useLogbook } from '@/hooks/useLogbook';
import { useToday } from '@/hooks/useTime';
import { TabLayout } from '@/layouts/Tab.layout';
import type { TabParams } from '@/navigation/params';
import { CurrentAlertCard } from '../insights/components/AlertGuidance';
import { AlertsOffBanner } from '../insights/components/AlertsOffBanner';
import { StaleSensorBanner } from './components/StaleSensorBanner';
import { AddReadingButtons, ConnectSensorPrompt, FirstReadingPrompt } from './components/WaysIn';

const VIEWS = ['day', 'compare'] as const;

/** Holds the chosen day, so that changing it redraws neither the header nor the banners. */
function ChosenView(): ReactNode {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParams, 'Glucose'>>();
  const logbook = useLogbook('glucoseOrigin', 'sensorDay', 'typedReading');
  const today = useToday();
  const [day, setDay] = useChosenDay();
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');

  const [followed, setFollowed] = useState<typeof params>();
  if (params !== followed) {
    setFollowed(params);
    setDay(params?.day ?? today);
    setView(params?.view ?? 'day');
  }

  const hasReadings = hasAnyReading(logbook);
  const openMeal = useCallback((mealId: string) => navigation.navigate('MealPage', { mealId }), [navigation]);
  const openReading = useCallback((id: string) => navigation.navigate('TypedReading', { id }), [navigation]);
  const addMeal = (mealType: ComparedMeal): void =>
    navigation.navigate('MealEditor', {
      mealType,
      day: day < today ? day : undefined,
    });

  return (
    <>
      <Segments
        label={t('glucose.views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`glucose.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {(hasReadings || view === 'compare') && <DayStepper day={day} onChange={setDay} />}
      {view === 'compare' ? (
        <>
          <MealComparison day={day} onOpenMeal={openMeal} onAddMeal={addMeal} />
          <ConnectSensorPrompt day={day} />
        </>
      ) : hasReadings ? (
        <GlucoseDayView day={day} onChangeDay={setDay} onOpenMeal={openMeal} onOpenReading={openReading}>
          <AddReadingButtons day={day} />
          <ConnectSensorPrompt day={day} />
        </GlucoseDayView>
      ) : (
        <FirstReadingPrompt />
      )}
    </>
  );
}

export function GlucoseScreen(): ReactNode {
  return (
    <TabLayout title={t('tabs.Glucose')}>
      <CurrentAlertCard />
      <StaleSensorBanner />
      <AlertsOffBanner />
      <ChosenView />
    </TabLayout>
  );
}
