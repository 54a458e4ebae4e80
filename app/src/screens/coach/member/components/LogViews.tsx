import { REVIEWED_DAYS } from '@metabolic/core/coaching/sharing';
import { hasAnyReading } from '@metabolic/core/glucose/summary';
import type { Concern } from '@metabolic/core/schemas/coaching';
import { daysEnding, type Day } from '@metabolic/core/time/day';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { DayStepper } from '@/components/DayStepper';
import { Segments } from '@/components/fields/Choices';
import { FortnightSummary } from '@/components/glucose/FortnightSummary';
import { GlucoseDayView } from '@/components/glucose/GlucoseDayView';
import { LatestGlucoseCard } from '@/components/glucose/LatestGlucoseCard';
import { MealComparison } from '@/components/glucose/MealComparison';
import { DayIntakeCard } from '@/components/meals/DayIntakeCard';
import { DayMeals } from '@/components/meals/DayMeals';
import { useChosenDay } from '@/hooks/useChosenDay';
import { useLogbook } from '@/hooks/useLogbook';
import { useToday } from '@/hooks/useTime';
import { ConcernsCard } from './ConcernsCard';
import { DaysLogged } from './DaysLogged';
import { GoalCard } from './GoalCard';
import { RecentMeals } from './RecentMeals';

const VIEWS = ['overview', 'meals', 'glucose', 'compare'] as const;

interface LogViewsProps {
  concerns: Concern[];
  onOpenMeal: (mealId: string) => void;
}

/** Goes inside `SharedRecords`. Meals and glucose are the member's own cards. */
export function LogViews({ concerns, onOpenMeal }: LogViewsProps): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]>('overview');
  const [day, setDay] = useChosenDay();
  const today = useToday();
  const logbook = useLogbook('meal', 'sensorDay', 'typedReading');
  const mealDays = logbook.days('meal');
  const hasReadings = hasAnyReading(logbook);
  const range = daysEnding(today, REVIEWED_DAYS);

  function openGlucoseOn(chosen: Day): void {
    setDay(chosen);
    setView('glucose');
  }

  return (
    <>
      <Segments
        label={t('inbox.show')}
        options={VIEWS.map((value) => ({ value, label: t(`memberLogs.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'overview' ? (
        <>
          {concerns.length > 0 && <ConcernsCard concerns={concerns} onOpenDay={openGlucoseOn} />}
          {hasReadings && <LatestGlucoseCard />}
          <GoalCard />
          <DaysLogged range={range} />
          <RecentMeals onOpen={onOpenMeal} />
          <FortnightSummary day={today} />
        </>
      ) : (
        <DayStepper
          day={day}
          firstDay={range.from}
          onChange={setDay}
          isMarked={(each) => mealDays.includes(each)}
        />
      )}
      {view === 'meals' && (
        <>
          {mealDays.includes(day) && <DayIntakeCard day={day} />}
          <DayMeals day={day} onOpen={({ id }) => onOpenMeal(id)} />
        </>
      )}
      {view === 'glucose' && <GlucoseDayView day={day} onOpenMeal={onOpenMeal} />}
      {view === 'compare' && <MealComparison day={day} onOpenMeal={onOpenMeal} />}
    </>
  );
}
