import { isLow, type AlertReading } from '@metabolic/core/insights/alertReadings';
import type { GlucoseUnit } from '@metabolic/core/units/glucose';
import { t } from 'i18next';
import { formatReadingWithUnit } from '../format/glucose';
import { formatLocalClock } from '../format/time';

/** The same words in the app and in a notification. */
export function alertWords(
  alert: AlertReading,
  unit: GlucoseUnit,
): { title: string; reading: string; care: string; emergency: string } {
  const { kind, beyondRange, needsCalibration, atMs } = alert;
  const value = beyondRange ? t(`alerts.beyondRange.${beyondRange}`) : formatReadingWithUnit(alert, unit);
  return {
    title: t(`alerts.titles.${kind}`),
    reading: t('alerts.reading', { value, time: formatLocalClock(atMs) }),
    care: [t(`alerts.care.${kind}`), ...(needsCalibration ? [t('alerts.needsCalibration')] : [])].join(' '),
    emergency: t(`alerts.emergency.${isLow(alert) ? 'low' : 'high'}`),
  };
}
