import type { ComparedMeal } from '@metabolic/core/glucose/comparison';
import { momentOn, type ClockTime } from '@metabolic/core/time/moment';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { DayStepper } from '@/components/DayStepper';
import { Segments } from '@/components/fields/Choices';
import { GlucoseDayView } from '@/components/glucose/GlucoseDayView';
import { MealComparison } from '@/components/glucose/MealComparison';
import { useChosenDay } from '@/hooks/useChosenDay';
import { useLogbook } from '@/hooks/useLogbook';
import { useToday, useZone } from '@/hooks/useTime';
import { TabLayout } from '@/layouts/Tab.layout';
import type { TabParams } from '@/navigation/params';
import { StaleSensorBanner } from './components/StaleSensorBanner';
import { AddReadingButtons, ConnectSensorPrompt, FirstReadingPrompt } from './components/WaysIn';

const VIEWS = ['day', 'compare'] as const;

/** Where the editor starts for a meal that is added to a past day. */
const USUAL_TIMES: Record<ComparedMeal, ClockTime> = { breakfast: '08:00', lunch: '13:00', dinner: '19:00' };

export function GlucoseScreen(): ReactNode {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParams, 'Glucose'>>();
  const logbook = useLogbook('glucoseOrigin', 'sensorDay', 'typedReading');
  const today = useToday();
  const zone = useZone();
  const [day, setDay] = useChosenDay();
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');

  const [followed, setFollowed] = useState<typeof params>();
  if (params !== followed) {
    setFollowed(params);
    setDay(params?.day ?? today);
    setView(params?.view ?? 'day');
  }

  const hasReadings = logbook.days('sensorDay').length + logbook.days('typedReading').length > 0;
  const openMeal = (mealId: string): void => navigation.navigate('MealPage', { mealId });
  const addMeal = (mealType: ComparedMeal): void =>
    navigation.navigate('MealEditor', {
      mealType,
      eatenAt: day < today ? momentOn(day, USUAL_TIMES[mealType], zone) : undefined,
    });
  const waysIn = (
    <>
      <AddReadingButtons day={day} />
      <ConnectSensorPrompt />
    </>
  );

  return (
    <TabLayout title={t('tabs.Glucose')}>
      <StaleSensorBanner />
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
          <ConnectSensorPrompt />
        </>
      ) : hasReadings ? (
        <GlucoseDayView
          day={day}
          onChangeDay={setDay}
          onOpenMeal={openMeal}
          onOpenReading={(id) => navigation.navigate('TypedReading', { id })}
        >
          {waysIn}
        </GlucoseDayView>
      ) : (
        <FirstReadingPrompt />
      )}
    </TabLayout>
  );
}
