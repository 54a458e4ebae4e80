import { METER_AFTER, type MealReport } from '@metabolic/core/glucose/mealReport';
import { MIN_WINDOW_READINGS } from '@metabolic/core/glucose/mealResponse';
import { MINUTE_MS } from '@metabolic/core/time/duration';
import { instantOf } from '@metabolic/core/time/moment';
import type { GlucoseUnit } from '@metabolic/core/units/glucose';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/contexts/Palette.context';
import { useProfile } from '@/hooks/useLogbook';
import { useNow, useToday } from '@/hooks/useTime';
import { formatFromMeal, formatMeterChange, formatReadingWithUnit } from '@/lib/format/glucose';
import { formatGlucose } from '@/lib/format/number';
import { formatMoment } from '@/lib/format/time';
import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { MEAL_ICONS } from '../mealIcons';
import { Panel } from '../Panel';
import { PillButton } from '../PillButton';
import { Figures } from './Figures';
import { responseFigures } from './responseFigures';
import { SampleTag } from './SampleTag';

function whyNoScore(
  { meter, curve, readingsInWindow, readingsBefore, labels }: MealReport,
  unit: GlucoseUnit,
): string {
  if (meter) {
    return t('glucose.meal.meterPair', {
      before: formatGlucose(meter.before.mgdl, unit),
      after: formatReadingWithUnit(meter.after, unit),
    });
  }
  if (curve.length === 0) return t('glucose.meal.meterHint');
  if (readingsBefore > 0 && labels.includes('inProgress')) return t('glucose.meal.waiting');
  return readingsInWindow < MIN_WINDOW_READINGS && readingsBefore > 0
    ? t('glucose.meal.fewReadings', { count: readingsInWindow })
    : t('glucose.meal.noBaseline');
}

function Caution({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <View accessible className="rounded-2xl bg-default p-3">
      <Copy className="font-semibold text-sm">{title}</Copy>
      <Copy variant="caption">{text}</Copy>
    </View>
  );
}

interface MealResultProps {
  report: MealReport;
  /** Offered while a finger stick taken now would count for this meal. */
  onAddReading?: () => void;
}

/** A meal's score and figures, or why it has none. */
export function MealResult({ report, onAddReading }: MealResultProps): ReactNode {
  const { meal, response, meter, labels, curve, laterPeak } = report;
  const unit = useProfile().glucoseUnit;
  const today = useToday();
  const palette = usePalette();
  const minutesSince = (useNow() - instantOf(meal.eatenAt)) / MINUTE_MS;
  const cautions = response ? labels : labels.filter((label) => meter && label === 'mealNearby');

  return (
    <Panel testID="meal-result">
      <View className="flex-row flex-wrap items-center gap-2">
        <Icon icon={MEAL_ICONS[meal.mealType]} color={meal.mealType} />
        <Copy variant="label" tone="muted" className="grow">
          {formatMoment(meal.eatenAt, today)}
        </Copy>
        {report.isSample && <SampleTag />}
      </View>
      {response ? (
        <>
          <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
            <Copy variant="figure" className="text-4xl">
              {response.score}
            </Copy>
            <Copy tone="muted" className="grow">
              {t('glucose.meal.outOf')}
            </Copy>
            <Copy variant="caption">{t('glucose.meal.scoreKey')}</Copy>
          </View>
          <View className="-mt-1 mb-1 h-2 overflow-hidden rounded-full bg-default">
            <View
              className="h-2 rounded-full"
              style={{ width: `${response.score}%`, backgroundColor: palette[meal.mealType] }}
            />
          </View>
          <Figures figures={responseFigures(response, report, unit)} />
        </>
      ) : (
        <View className="gap-1">
          <Copy variant={meter ? 'label' : 'strong'} tone={meter ? 'muted' : 'plain'}>
            {t('glucose.response.notEnough')}
          </Copy>
          {meter && <Copy className="font-bold text-2xl">{formatMeterChange(meter, unit)}</Copy>}
          <Copy variant="caption">{whyNoScore(report, unit)}</Copy>
        </View>
      )}
      {cautions.map((label) => (
        <Caution
          key={label}
          title={t(`glucose.response.labels.${label}`)}
          text={t(`glucose.meal.labelHelp.${label}`)}
        />
      ))}
      {laterPeak && (
        <Caution
          title={t('glucose.response.laterPeak')}
          text={t('glucose.meal.laterPeak', {
            peak: formatReadingWithUnit(laterPeak, unit),
            when: formatFromMeal(laterPeak.minutes),
          })}
        />
      )}
      {onAddReading && !meter && curve.length === 0 && minutesSince <= METER_AFTER.to && (
        <PillButton variant="secondary" label={t('glucose.addReading')} onPress={onAddReading} />
      )}
    </Panel>
  );
}
