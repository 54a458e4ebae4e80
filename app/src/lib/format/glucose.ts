import type { MealReport, MeterChange } from '@metabolic/core/glucose/mealReport';
import type { SensorReading } from '@metabolic/core/glucose/readings';
import { glucoseDecimals, glucoseIn, type GlucoseUnit } from '@metabolic/core/units/glucose';
import { roundTo } from '@metabolic/core/units/typedNumber';
import { t } from 'i18next';
import { formatGlucose } from './number';
import { formatMinutes } from './time';

type Reading = Pick<SensorReading, 'mgdl' | 'beyondRange'>;

const asShown = (mgdl: number, unit: GlucoseUnit): number =>
  roundTo(glucoseIn(mgdl, unit), glucoseDecimals(unit));

/** `126`, or the sensor's own `Low` or `High`. */
export const formatReading = ({ mgdl, beyondRange }: Reading, unit: GlucoseUnit): string =>
  beyondRange ? t(`glucose.beyondRange.${beyondRange}`) : formatGlucose(mgdl, unit);

/** `126 mg/dL`, or `Low` or `High`. */
export const formatReadingWithUnit = (reading: Reading, unit: GlucoseUnit): string =>
  reading.beyondRange
    ? formatReading(reading, unit)
    : t('glucose.withUnit', { value: formatGlucose(reading.mgdl, unit), unit });

/** `70–180`, or one figure where both ends show alike. */
export function formatGlucoseRange(fromMgdl: number, toMgdl: number, unit: GlucoseUnit): string {
  const [from, to] = [formatGlucose(fromMgdl, unit), formatGlucose(toMgdl, unit)];
  return from === to ? from : t('glucose.range', { from, to });
}

/** `+46`, `−11` or `0`. */
export function formatChange(mgdl: number, unit: GlucoseUnit): string {
  const size = Math.abs(mgdl);
  return `${asShown(size, unit) === 0 ? '' : mgdl > 0 ? '+' : '−'}${formatGlucose(size, unit)}`;
}

export const formatRise = (riseMgdl: number, unit: GlucoseUnit): string =>
  asShown(riseMgdl, unit) > 0 ? formatChange(riseMgdl, unit) : t('glucose.response.noRise');

/** `+46 at 2 h (meter)`. */
export const formatMeterChange = ({ changeMgdl, after }: MeterChange, unit: GlucoseUnit): string =>
  t('glucose.response.meterLine', {
    change: formatChange(changeMgdl, unit),
    time: formatMinutes(Math.round(after.minutes)),
  });

/** `45 min after` or `10 min before`. */
export const formatFromMeal = (minutes: number): string =>
  t(minutes < 0 ? 'glucose.response.before' : 'glucose.response.after', {
    time: formatMinutes(Math.round(Math.abs(minutes))),
  });

/** A meal's result in a few words, where glucose says anything about it. */
export function formatMealResult(report: MealReport, unit: GlucoseUnit): string | undefined {
  const { response, meter, isSample, labels } = report;
  if (!response) return meter && formatMeterChange(meter, unit);
  const key = isSample ? 'sampleScoreOf' : labels.includes('inProgress') ? 'scoreSoFar' : 'scoreOf';
  return t(`glucose.response.${key}`, { score: response.score });
}
