import type { Day } from '@metabolic/core/time/day';
import { t } from 'i18next';
import { formatNumber } from '@/lib/format/number';
import { formatDate } from '@/lib/format/time';

export const readingCount = (count: number): string =>
  t('devices.readings', { count, figure: formatNumber(count) });

export const fullDate = (day: Day): string => formatDate(day, 'd MMM yyyy');

export function period(from: Day, to: Day): string {
  if (from === to) return fullDate(from);
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return t('devices.period', {
    from: sameYear ? formatDate(from, 'd MMM') : fullDate(from),
    to: fullDate(to),
  });
}
