import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { SystemPickerProps } from './SystemPicker.types';

// The system's pickers deal in dates. A time rides on a day with no clock change, and a day on its noon.
export const toPickerDate = ({ mode, value }: SystemPickerProps): Date =>
  parseISO(mode === 'date' ? `${value}T12:00` : `2000-01-02T${value}`);

export const fromPickerDate = (date: Date, mode: SystemPickerProps['mode']): string =>
  format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
