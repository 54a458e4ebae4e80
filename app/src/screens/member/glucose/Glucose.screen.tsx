import { hasAnyReading } from '@metabolic/core/glucose/summary';
import type { Day } from '@metabolic/core/time/day';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { t } from 'i18next';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DayStepper } from '@/components/DayStepper';
import { Segments } from '@/components/fields/Choices';
import { GlucoseDayView } from '@/components/glucose/GlucoseDayView';
import { MealComparison } from '@/components/glucose/MealComparison';
import { Pane } from '@/components/Pane';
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

const DayPane = memo(function DayPane({
  day,
  onChangeDay,
}: {
  day: Day;
  onChangeDay: (day: Day) => void;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <GlucoseDayView
      day={day}
      onChangeDay={onChangeDay}
      onOpenMeal={(mealId) => navigation.navigate('MealPage', { mealId })}
      onOpenReading={(id) => navigation.navigate('TypedReading', { id })}
    >
      <AddReadingButtons day={day} />
      <ConnectSensorPrompt day={day} />
    </GlucoseDayView>
  );
});

const ComparePane = memo(function ComparePane({ day }: { day: Day }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  return (
    <>
      <MealComparison
        day={day}
        onOpenMeal={(mealId) => navigation.navigate('MealPage', { mealId })}
        onAddMeal={(mealType) =>
          navigation.navigate('MealEditor', { mealType, day: day < today ? day : undefined })
        }
      />
      <ConnectSensorPrompt day={day} />
    </>
  );
});

/** Holds the chosen day, so that changing it redraws neither the header nor the banners. */
function ChosenView(): ReactNode {
  const { params } = useRoute<RouteProp<TabParams, 'Glucose'>>();
  const hasReadings = hasAnyReading(useLogbook('glucoseOrigin', 'sensorDay', 'typedReading'));
  const today = useToday();
  const [day, setDay] = useChosenDay();
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');

  const [followed, setFollowed] = useState<typeof params>();
  if (params !== followed) {
    setFollowed(params);
    setDay(params?.day ?? today);
    setView(params?.view ?? 'day');
  }

  return (
    <>
      <Segments
        label={t('glucose.views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`glucose.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {(hasReadings || view === 'compare') && <DayStepper day={day} onChange={setDay} />}
      <View>
        <Pane isShown={view === 'day'}>
          {hasReadings ? <DayPane day={day} onChangeDay={setDay} /> : <FirstReadingPrompt />}
        </Pane>
        <Pane isShown={view === 'compare'}>
          <ComparePane day={day} />
        </Pane>
      </View>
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
