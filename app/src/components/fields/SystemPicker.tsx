import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { fromPickerDate, pickerValue } from './pickerDate';
import type { SystemPickerProps } from './SystemPicker.types';

/** iOS draws its own compact control, which opens the picker. */
export function SystemPicker(props: SystemPickerProps): ReactNode {
  const { mode, label, onChange } = props;
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display="compact"
      {...pickerValue(props)}
      onValueChange={(_, date) => onChange(fromPickerDate(date, mode))}
    />
  );
}
