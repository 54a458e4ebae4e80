import type { ClockTime } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import { formatNumber } from './number';
import { formatClock, formatWeekday, WEEK_ORDER } from './time';

export const DOSE_UNITS = ['mg', 'mcg', 'g', 'mL', 'unit', 'IU', 'tablet', 'puff', 'drop'] as const;
export const DOSE_DECIMALS = 3;

/** A unit that is not one of ours is shown as it was stored. */
export function formatDoseUnit(unit: string, count = 2): string {
  const known = DOSE_UNITS.find((each) => each === unit);
  return known ? t(`medications.units.${known}`, { count }) : unit;
}

export const formatDose = ({ dose, unit }: { dose: number; unit: string }): string =>
  `${formatNumber(dose, DOSE_DECIMALS)} ${formatDoseUnit(unit, dose)}`;

/** `Mon, Thu` in the order of the phone's week, or `Every day`. */
export function formatWeekdays(weekdays: readonly number[]): string {
  const days = WEEK_ORDER.filter((weekday) => weekdays.includes(weekday));
  return days.length === 7 ? t('time.everyDay') : days.map((day) => formatWeekday(day)).join(', ');
}

/** `08:00, 20:00 · Every day` or `09:00 · Mon, Thu`. */
export const formatSchedule = (
  times: readonly ClockTime[],
  weekdays: readonly number[] = WEEK_ORDER,
): string => `${times.map(formatClock).join(', ')} · ${formatWeekdays(weekdays)}`;
