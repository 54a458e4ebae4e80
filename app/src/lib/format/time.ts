import { daysBetween, type Day } from '@metabolic/core/time/day';
import { MINUTE_MS } from '@metabolic/core/time/duration';
import { clockOf, dayOf, momentAt, type ClockTime, type Moment } from '@metabolic/core/time/moment';
import type { Zone } from '@metabolic/core/time/zone';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';
import { t } from 'i18next';
import { deviceZone, momentNow } from '../clock';
import { LOCALE } from './number';

const [calendar] = getCalendars();

export const USES_24_HOUR_CLOCK =
  calendar.uses24hourClock ?? !new Intl.DateTimeFormat(LOCALE, { hour: 'numeric' }).resolvedOptions().hour12;

/** The weekdays (0 is Sunday) in the order of the phone's week. */
export const WEEK_ORDER = Array.from(
  { length: 7 },
  (_, index) => ((calendar.firstWeekday ?? 2) - 1 + index) % 7,
);

/** Further back, a date without its year would pass for a recent one. */
const YEARLESS_DAYS = 300;

const shortPattern = (day: Day): string =>
  daysBetween(day, dayOf(momentNow())) > YEARLESS_DAYS ? 'd MMM yyyy' : 'd MMM';

/** A day in a date-fns pattern; by default `7 Dec`, with the year if it is long ago. */
export const formatDate = (day: Day, pattern = shortPattern(day)): string => format(parseISO(day), pattern);

// 2 January 2000 was a Sunday, with no clock change anywhere.
export const formatWeekday = (weekday: number, pattern = 'EEE'): string =>
  format(new Date(2000, 0, 2 + weekday), pattern);

export const formatClock = (time: ClockTime): string =>
  USES_24_HOUR_CLOCK ? time : format(parseISO(`2000-01-02T${time}`), 'h:mm a');

export const formatClockAt = (ms: number, zone: Zone): string => formatClock(clockOf(momentAt(ms, zone)));

/** On this device's clock. */
export const formatLocalClock = (ms: number): string => formatClockAt(ms, deviceZone);

/** `Today`, `Yesterday`, `Tomorrow` or `Mon 4 Jan`, with the year where it is another. */
export function formatDay(day: Day, today: Day): string {
  const distance = daysBetween(today, day);
  if (distance === 0) return t('time.today');
  if (Math.abs(distance) === 1) return t(distance < 0 ? 'time.yesterday' : 'time.tomorrow');
  return formatDate(day, day.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** `Today, 12:45`, on the clock that the moment was recorded by. */
export const formatMoment = (moment: Moment, today: Day): string =>
  `${formatDay(dayOf(moment), today)}, ${formatClock(clockOf(moment))}`;

/** `45 min`, `2 h` or `2 h 42`. */
export function formatMinutes(total: number): string {
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return t('time.minutes', { minutes });
  return minutes === 0
    ? t('time.hours', { hours })
    : t('time.hoursMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
}

/** `4 min`, `3 h` or `2 days`, rounded down. */
export function formatElapsed(elapsedMs: number): string {
  const minutes = Math.max(0, Math.floor(elapsedMs / MINUTE_MS));
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return t('time.minutes', { minutes });
  return hours < 48 ? t('time.hours', { hours }) : t('time.days', { count: Math.floor(hours / 24) });
}

export const formatAge = (elapsedMs: number): string =>
  elapsedMs < MINUTE_MS ? t('time.justNow') : t('time.ago', { elapsed: formatElapsed(elapsedMs) });
