import { clockOf, dayAt, instantOn, momentAt } from '@metabolic/core/time/moment';
import { fixedZone } from '@metabolic/core/time/zone';
import { deviceZone } from '@/lib/clock';
import type { SystemPickerProps } from './SystemPicker.types';

type Mode = SystemPickerProps['mode'];

const GMT = fixedZone(0);

/**
 * The system's pickers deal in instants. A time is picked in GMT, where the picker and the app cannot disagree on
 * the offset. A day rides on its noon in the phone's zone, so that the calendar marks the right day as today.
 */
export const pickerValue = ({ mode, value }: SystemPickerProps): { value: Date; timeZoneName?: string } =>
  mode === 'date'
    ? { value: new Date(instantOn(value, '12:00', deviceZone)) }
    : { value: new Date(instantOn('2000-01-02', value, GMT)), timeZoneName: 'GMT' };

export const fromPickerDate = (date: Date, mode: Mode): string =>
  mode === 'date' ? dayAt(date.getTime(), deviceZone) : clockOf(momentAt(date.getTime(), GMT));
