import type { AverageResponse } from '@metabolic/core/glucose/comparison';
import type { MealReport } from '@metabolic/core/glucose/mealReport';
import type { MealResponse } from '@metabolic/core/glucose/mealResponse';
import type { GlucoseUnit } from '@metabolic/core/units/glucose';
import { t } from 'i18next';
import { formatReading, formatRise } from '@/lib/format/glucose';
import { formatGlucose } from '@/lib/format/number';
import { formatMinutes } from '@/lib/format/time';
import type { Figure } from './Figures';

/** A figure that rests on a sensor's High is only the least that it can have been. */
export const orMore = (figure: string, isBeyondRange: boolean): string =>
  isBeyondRange ? t('glucose.response.orMore', { figure }) : figure;

export function responseFigures(
  { riseMgdl, peakMgdl, minutesToBaseline }: MealResponse,
  { followedToEnd, peakBeyondRange }: MealReport,
  unit: GlucoseUnit,
): Figure[] {
  const notBack = t(followedToEnd ? 'glucose.response.notBack' : 'glucose.response.notBackYet');
  return [
    {
      label: t('glucose.response.rise'),
      value: orMore(formatRise(riseMgdl, unit), peakBeyondRange && riseMgdl > 0),
    },
    {
      label: t('glucose.response.peak'),
      value: formatReading({ mgdl: peakMgdl, beyondRange: peakBeyondRange ? 'high' : undefined }, unit),
    },
    {
      label: t('glucose.response.backIn'),
      value: minutesToBaseline === null ? notBack : formatMinutes(minutesToBaseline),
    },
  ];
}

export function averageFigures(
  { riseMgdl, peakMgdl, peakBeyondRange, minutesToBaseline, daysNotBack }: AverageResponse,
  unit: GlucoseUnit,
): Figure[] {
  // Days with no rise take 0 minutes, which must not pass for the time taken on the days that rose.
  const neverBack = daysNotBack > 0 && !minutesToBaseline;
  const note = t(neverBack ? 'glucose.compare.onDays' : 'glucose.compare.daysNotBack', {
    count: daysNotBack,
  });
  return [
    {
      label: t('glucose.response.rise'),
      value: orMore(formatRise(riseMgdl, unit), peakBeyondRange && riseMgdl > 0),
    },
    { label: t('glucose.response.peak'), value: orMore(formatGlucose(peakMgdl, unit), peakBeyondRange) },
    {
      label: t('glucose.response.backIn'),
      value: neverBack ? t('glucose.compare.notBack') : formatMinutes(minutesToBaseline ?? 0),
      note: daysNotBack > 0 ? note : undefined,
    },
  ];
}
