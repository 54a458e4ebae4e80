import { weightIn, weightUnit, type UnitSystem } from '@metabolic/core/units/body';
import { glucoseDecimals, glucoseIn, type GlucoseUnit } from '@metabolic/core/units/glucose';
import { roundTo } from '@metabolic/core/units/typedNumber';
import { getLocales } from 'expo-localization';
import { t } from 'i18next';

export const LOCALE = getLocales()[0].languageTag;

const formats = new Map<string, Intl.NumberFormat>();

function format(value: number, minDecimals: number, maxDecimals: number, useGrouping: boolean): string {
  const key = `${minDecimals} ${maxDecimals} ${useGrouping}`;
  const numberFormat =
    formats.get(key) ??
    new Intl.NumberFormat(LOCALE, {
      minimumFractionDigits: minDecimals,
      maximumFractionDigits: maxDecimals,
      useGrouping,
    });
  formats.set(key, numberFormat);
  return numberFormat.format(roundTo(value, maxDecimals));
}

/** `1,420`; with decimals, trailing zeros are dropped. */
export const formatNumber = (value: number, maxDecimals = 0): string => format(value, 0, maxDecimals, true);

/** As a field shows it: with no thousands separator, which could not be read back. */
export const formatForInput = (value: number, maxDecimals: number): string =>
  format(value, 0, maxDecimals, false);

/** Grams of a nutrient: a decimal only where it matters. */
export const formatGrams = (grams: number): string => formatNumber(grams, grams < 10 ? 1 : 0);

export const formatKcal = (kcal: number): string => t('nutrients.energy', { kcal: formatNumber(kcal) });

export const formatPercent = (percent: number, maxDecimals = 0): string =>
  t('glucose.percent', { value: formatNumber(percent, maxDecimals) });

/** The figure alone: `126` or `7.0`. */
export const formatGlucose = (mgdl: number, unit: GlucoseUnit): string =>
  format(glucoseIn(mgdl, unit), glucoseDecimals(unit), glucoseDecimals(unit), false);

export const formatWeight = (kg: number, units: UnitSystem): string =>
  `${format(weightIn(kg, units), 1, 1, false)} ${weightUnit(units)}`;
