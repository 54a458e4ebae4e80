import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { formatClock, formatDate, USES_24_HOUR_CLOCK } from '@/lib/format/time';
import { Copy } from '../Copy';
import { Tap } from '../Tap';
import { fromPickerDate, pickerValue } from './pickerDate';
import type { SystemPickerProps } from './SystemPicker.types';

export function SystemPicker(props: SystemPickerProps): ReactNode {
  const { mode, label, value, onChange } = props;
  const shown = mode === 'date' ? formatDate(value, 'EEE d MMM yyyy') : formatClock(value);
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode,
      is24Hour: USES_24_HOUR_CLOCK,
      ...pickerValue(props),
      onValueChange: (_, date) => onChange(fromPickerDate(date, mode)),
    });
  return (
    <Tap aria-label={`${label}, ${shown}`} onPress={open} className="flex-1 justify-center">
      <Copy>{shown}</Copy>
    </Tap>
  );
}
