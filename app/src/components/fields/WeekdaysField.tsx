import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatWeekday, WEEK_ORDER } from '@/lib/format/time';
import { ChoiceChip } from './Choices';
import { FieldFrame } from './FieldFrame';

interface WeekdaysFieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
  error?: string;
}

export function WeekdaysField({ value, onChange, error }: WeekdaysFieldProps): ReactNode {
  const toggle = (weekday: number): void =>
    onChange(value.includes(weekday) ? value.filter((each) => each !== weekday) : [...value, weekday].sort());
  return (
    <FieldFrame label={t('fields.weekdays')} error={error}>
      <View className="flex-row flex-wrap gap-1">
        {WEEK_ORDER.map((weekday) => (
          <ChoiceChip
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'EEEE')}
            label={formatWeekday(weekday, 'EEEEEE')}
            selected={value.includes(weekday)}
            onPress={() => toggle(weekday)}
            className="px-2"
          />
        ))}
      </View>
    </FieldFrame>
  );
}
