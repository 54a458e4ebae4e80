import type { Day } from '@metabolic/core/time/day';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Segments } from '@/components/fields/Choices';
import { useChosenDay } from '@/hooks/useChosenDay';
import { TabLayout } from '@/layouts/Tab.layout';
import type { TabParams } from '@/navigation/params';
import { DayView } from './components/DayView';
import { WeekView } from './components/WeekView';

const SPANS = ['day', 'week'] as const;

/** Holds the chosen day, so that changing it does not redraw the header. */
function ChosenSpan({ params }: { params: TabParams['Meals'] }): ReactNode {
  const [day, setDay] = useChosenDay();
  const [span, setSpan] = useState<(typeof SPANS)[number]>('day');
  const [followed, setFollowed] = useState<typeof params>();

  function openDay(opened: Day): void {
    setDay(opened);
    setSpan('day');
  }
  if (params !== followed) {
    setFollowed(params);
    if (params?.day) openDay(params.day);
  }

  return (
    <>
      <Segments
        label={t('meals.span')}
        options={SPANS.map((value) => ({ value, label: t(`meals.spans.${value}`) }))}
        value={span}
        onChange={setSpan}
      />
      {span === 'day' ? (
        <DayView day={day} onChangeDay={setDay} />
      ) : (
        <WeekView lastDay={day} onChangeLastDay={setDay} onOpenDay={openDay} />
      )}
    </>
  );
}

export function MealsScreen({ route: { params } }: BottomTabScreenProps<TabParams, 'Meals'>): ReactNode {
  return (
    <TabLayout title={t('tabs.Meals')}>
      <ChosenSpan params={params} />
    </TabLayout>
  );
}
