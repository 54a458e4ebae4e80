import { MAX_DOSE_TIMES } from '@metabolic/core/schemas/medication';
import { DAY_MINUTES } from '@metabolic/core/time/duration';
import { clockTime, minuteOfDay, type ClockTime } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { DoubleTapShield } from '@/components/DoubleTapShield';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { PickerField } from '@/components/fields/TimeFields';
import { IconButton } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import type { MedicationValues } from './medicationForm';

/** A second dose starts half a day after the first, and later ones an hour after the last. */
function nextTime(times: ClockTime[]): ClockTime {
  const hoursLater = times.length === 1 ? 12 : 1;
  return clockTime((minuteOfDay(times.at(-1) ?? '00:00') + hoursLater * 60) % DAY_MINUTES);
}

export function DoseTimesField<Output>({
  control,
}: {
  control: Control<MedicationValues, unknown, Output>;
}): ReactNode {
  const {
    field: { value: times, onChange },
    fieldState,
  } = useController({ control, name: 'times' });
  return (
    <FieldFrame label={t('medications.times')} error={fieldState.error?.message}>
      {times.map((time, index) => (
        <View key={index} className="flex-row items-center gap-1">
          <PickerField
            mode="time"
            hideLabel
            label={t('medications.timeNumber', { number: index + 1 })}
            className="flex-1"
            value={time}
            onChange={(chosen) => onChange(times.map((each, place) => (place === index ? chosen : each)))}
          />
          {times.length > 1 && (
            <IconButton
              icon={X}
              color="muted"
              label={t('medications.removeTime', { number: index + 1 })}
              onPress={() => onChange(times.filter((_, place) => place !== index))}
            />
          )}
        </View>
      ))}
      {times.length < MAX_DOSE_TIMES && (
        <PillButton
          variant="link"
          icon={Plus}
          label={t('medications.addTime')}
          className="-ml-2 self-start"
          onPress={() => onChange([...times, nextTime(times)])}
        />
      )}
      <DoubleTapShield key={times.length} />
    </FieldFrame>
  );
}
