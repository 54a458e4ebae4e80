import { daysEnding, shiftDay, type Day } from '@metabolic/core/time/day';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { WeekIntakeCards } from '@/components/meals/WeekIntakeCards';
import { PillButton } from '@/components/PillButton';
import { Stepper } from '@/components/Stepper';
import { useToday } from '@/hooks/useTime';
import { formatDate } from '@/lib/format/time';

interface WeekViewProps {
  lastDay: Day;
  onChangeLastDay: (day: Day) => void;
  onOpenDay: (day: Day) => void;
}

export function WeekView({ lastDay, onChangeLastDay, onOpenDay }: WeekViewProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const thisYear = lastDay.slice(0, 4) === today.slice(0, 4);
  return (
    <>
      <Stepper
        label={t('mealWeek.range', {
          from: formatDate(daysEnding(lastDay, 7).from, 'd MMM'),
          to: formatDate(lastDay, thisYear ? 'd MMM' : 'd MMM yyyy'),
        })}
        previous={{ label: t('mealWeek.previous'), onPress: () => onChangeLastDay(shiftDay(lastDay, -7)) }}
        next={{
          label: t('mealWeek.next'),
          onPress: () => onChangeLastDay(shiftDay(lastDay, 7)),
          disabled: lastDay >= today,
        }}
      />
      <WeekIntakeCards
        lastDay={lastDay}
        onOpenDay={onOpenDay}
        emptyAction={
          <PillButton
            label={t('meals.add')}
            onPress={() =>
              navigation.navigate('MealEditor', lastDay === today ? undefined : { day: lastDay })
            }
          />
        }
      />
    </>
  );
}
