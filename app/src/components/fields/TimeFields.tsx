import type { Day } from '@metabolic/core/time/day';
import {
  clockOf,
  dayOf,
  instantOf,
  momentOn,
  zoneOf,
  type ClockTime,
  type Moment,
} from '@metabolic/core/time/moment';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { deviceZone } from '@/lib/clock';
import { FieldFrame, FieldProblem, useFieldBox, type FieldFrameProps } from './FieldFrame';
import { SystemPicker } from './SystemPicker';
import type { SystemPickerProps } from './SystemPicker.types';
import type { FormBinding } from './TextBox';

/** A date or a time, through the system's own picker. */
export function PickerField({
  mode,
  value,
  onChange,
  ...frame
}: SystemPickerProps & FieldFrameProps): ReactNode {
  return (
    <FieldFrame {...frame}>
      <View className={cn(useFieldBox(), frame.error && 'border-alert')}>
        <SystemPicker mode={mode} label={frame.label} value={value} onChange={onChange} />
      </View>
    </FieldFrame>
  );
}

interface MomentFieldProps {
  value: Moment;
  onChange: (moment: Moment) => void;
  error?: string;
  timeLabel?: string;
}

export function MomentField({ value, onChange, error, timeLabel }: MomentFieldProps): ReactNode {
  function change(day: Day, time: ClockTime): void {
    // An entry made in another time zone is corrected on that zone's clock.
    const madeElsewhere = zoneOf(value)(0) !== deviceZone(instantOf(value));
    onChange(momentOn(day, time, madeElsewhere && day === dayOf(value) ? zoneOf(value) : deviceZone));
  }
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-3">
        <PickerField
          mode="date"
          label={t('fields.date')}
          className="max-w-full grow"
          value={dayOf(value)}
          onChange={(day) => change(day, clockOf(value))}
        />
        <PickerField
          mode="time"
          label={timeLabel ?? t('fields.time')}
          className="max-w-full grow"
          value={clockOf(value)}
          onChange={(time) => change(dayOf(value), time)}
        />
      </View>
      {error ? <FieldProblem message={error} /> : null}
    </View>
  );
}

/** A MomentField in a form; `pastMomentInput` keeps it out of the future. */
export function FormMoment<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output, Moment>,
): ReactNode {
  const { field, fieldState } = useController(binding);
  return <MomentField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}
