import type { AverageResponse } from '@metabolic/core/glucose/comparison';
import type { MealReport } from '@metabolic/core/glucose/mealReport';
import type { MealResponse } from '@metabolic/core/glucose/mealResponse';
import type { GlucoseUnit } from '@metabolic/core/units/glucose';
import { t } from 'i18next';
import { formatReading, formatRise } from '@/lib/format/glucose';
import { formatGlucose } from '@/lib/format/number';
import { formatMinutes } from '@/lib/format/time';
import type { Figure } from './Figures';

export function responseFigures(
  { riseMgdl, peakMgdl, minutesToBaseline }: MealResponse,
  { followedToEnd, peakBeyondRange }: MealReport,
  unit: GlucoseUnit,
): Figure[] {
  const notBack = t(followedToEnd ? 'glucose.response.notBack' : 'glucose.response.notBackYet');
  const rise = formatRise(riseMgdl, unit);
  return [
    {
      label: t('glucose.response.rise'),
      value: peakBeyondRange && riseMgdl > 0 ? t('glucose.response.orMore', { rise }) : rise,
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
  { riseMgdl, peakMgdl, minutesToBaseline, daysNotBack }: AverageResponse,
  unit: GlucoseUnit,
): Figure[] {
  // Days with no rise take 0 minutes, which must not pass for the time taken on the days that rose.
  const neverBack = daysNotBack > 0 && !minutesToBaseline;
  const note = t(neverBack ? 'glucose.compare.onDays' : 'glucose.compare.daysNotBack', {
    count: daysNotBack,
  });
  return [
    { label: t('glucose.response.rise'), value: formatRise(riseMgdl, unit) },
    { label: t('glucose.response.peak'), value: formatGlucose(peakMgdl, unit) },
    {
      label: t('glucose.response.backIn'),
      value: neverBack ? t('glucose.compare.notBack') : formatMinutes(minutesToBaseline ?? 0),
      note: daysNotBack > 0 ? note : undefined,
    },
  ];
}
