import { daysIn, shiftDay, weekdayOf, type Day } from '@metabolic/core/time/day';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatDate, formatWeekday, WEEK_ORDER } from '@/lib/format/time';
import { Copy } from './Copy';
import { Stepper } from './Stepper';
import { Tap } from './Tap';

interface MonthCalendarProps {
  selected: Day;
  onSelect: (day: Day) => void;
  canSelect: (day: Day) => boolean;
  /** Days that get a dot. */
  isMarked?: (day: Day) => boolean;
}

const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

export function MonthCalendar({ selected, onSelect, canSelect, isMarked }: MonthCalendarProps): ReactNode {
  const [month, setMonth] = useState(firstOfMonth(selected));
  const nextMonth = firstOfMonth(shiftDay(month, 31));
  const blanks = WEEK_ORDER.indexOf(weekdayOf(month));

  return (
    <View>
      <Stepper
        label={formatDate(month, 'MMMM yyyy')}
        previous={{
          label: t('time.previousMonth'),
          onPress: () => setMonth(firstOfMonth(shiftDay(month, -1))),
        }}
        next={{ label: t('time.nextMonth'), onPress: () => setMonth(nextMonth) }}
      />
      <View className="flex-row flex-wrap">
        {WEEK_ORDER.map((weekday) => (
          <Copy key={weekday} aria-hidden variant="overline" className="w-[14.28%] py-1 text-center">
            {formatWeekday(weekday, 'EEEEE')}
          </Copy>
        ))}
        <View style={{ width: `${blanks * 14.28}%` }} />
        {daysIn({ from: month, to: shiftDay(nextMonth, -1) }).map((day) => (
          <Tap
            key={day}
            role="radio"
            aria-checked={day === selected}
            aria-label={formatDate(day, 'EEEE d MMMM yyyy')}
            disabled={!canSelect(day)}
            onPress={() => onSelect(day)}
            className={cn(
              'w-[14.28%] min-w-0 items-center justify-center rounded-2xl',
              day === selected && 'bg-accent',
            )}
          >
            <Copy variant="label" tone={day === selected ? 'onAccent' : 'plain'}>
              {Number(day.slice(8))}
            </Copy>
            <View
              className={cn(
                'size-1 rounded-full',
                isMarked?.(day) && (day === selected ? 'bg-accent-foreground' : 'bg-line'),
              )}
            />
          </Tap>
        ))}
      </View>
    </View>
  );
}
