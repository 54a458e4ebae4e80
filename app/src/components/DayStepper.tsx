import { daysBetween, shiftDay, type Day } from '@metabolic/core/time/day';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useLastDay } from '@/hooks/useChosenDay';
import { useToday } from '@/hooks/useTime';
import { PopupSheet } from '@/layouts/Sheet.layout';
import { formatDate, formatDay } from '@/lib/format/time';
import { MonthCalendar } from './MonthCalendar';
import { Stepper } from './Stepper';

interface DayStepperProps {
  day: Day;
  onChange: (day: Day) => void;
  /** The earliest day on offer. */
  firstDay?: Day;
  isMarked?: (day: Day) => boolean;
}

/** Any day up to the last, by arrows or a calendar. */
export function DayStepper({ day, onChange, firstDay = '', isMarked }: DayStepperProps): ReactNode {
  const today = useToday();
  const lastDay = useLastDay();
  const [choosing, setChoosing] = useState(false);
  const label =
    Math.abs(daysBetween(day, today)) <= 1
      ? `${formatDay(day, today)}, ${formatDate(day)}`
      : formatDay(day, today);

  return (
    <>
      <Stepper
        label={label}
        previous={{
          label: t('time.previousDay'),
          onPress: () => onChange(shiftDay(day, -1)),
          disabled: day <= firstDay,
        }}
        next={{
          label: t('time.nextDay'),
          onPress: () => onChange(shiftDay(day, 1)),
          disabled: day >= lastDay,
        }}
        choose={{ label: t('time.chooseDayFrom', { day: label }), onPress: () => setChoosing(true) }}
      />
      {choosing && (
        <PopupSheet title={t('time.chooseDay')} onClose={() => setChoosing(false)}>
          <MonthCalendar
            selected={day}
            canSelect={(each) => each >= firstDay && each <= lastDay}
            isMarked={isMarked}
            onSelect={(chosen) => {
              setChoosing(false);
              onChange(chosen);
            }}
          />
        </PopupSheet>
      )}
    </>
  );
}
