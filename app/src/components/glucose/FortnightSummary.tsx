import { BANDS, TARGET_MGDL, VERY_HIGH_MGDL, VERY_LOW_MGDL, type Band } from '@metabolic/core/glucose/bands';
import { wholePercentages, type GlucoseStatistics } from '@metabolic/core/glucose/statistics';
import { glucoseSummary } from '@metabolic/core/glucose/summary';
import type { MeterAverage } from '@metabolic/core/glucose/typedReading';
import type { Day } from '@metabolic/core/time/day';
import type { GlucoseUnit } from '@metabolic/core/units/glucose';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import { memo, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLogbook, useProfile } from '@/hooks/useLogbook';
import { useNowFor, useZone } from '@/hooks/useTime';
import { formatGlucoseRange, formatReadingWithUnit } from '@/lib/format/glucose';
import { formatGlucose, formatPercent } from '@/lib/format/number';
import { formatDate } from '@/lib/format/time';
import { Copy } from '../Copy';
import { Panel } from '../Panel';
import { Row } from '../Row';
import { Figures } from './Figures';
import { SampleTag } from './SampleTag';

const BAND_FILLS: Record<Band, string> = {
  veryLow: 'bg-band-very-low',
  low: 'bg-band-low',
  inRange: 'bg-band-in-range',
  high: 'bg-band-high',
  veryHigh: 'bg-band-very-high',
};

function bandLimits(unit: GlucoseUnit): Record<Band, string> {
  // The next figure that the unit can show: 181 mg/dL would read 10.0 mmol/L, as 180 does.
  const step = unit === 'mg/dL' ? 1 : 2;
  return {
    veryLow: t('glucose.summary.under', { value: formatGlucose(VERY_LOW_MGDL, unit) }),
    low: formatGlucoseRange(VERY_LOW_MGDL, TARGET_MGDL.low - step, unit),
    inRange: formatGlucoseRange(TARGET_MGDL.low, TARGET_MGDL.high, unit),
    high: formatGlucoseRange(TARGET_MGDL.high + step, VERY_HIGH_MGDL, unit),
    veryHigh: t('glucose.summary.over', { value: formatGlucose(VERY_HIGH_MGDL, unit) }),
  };
}

function BandShares({ statistics, unit }: { statistics: GlucoseStatistics; unit: GlucoseUnit }): ReactNode {
  const shares = wholePercentages(statistics.percentIn);
  const limits = bandLimits(unit);
  return (
    <View className="gap-2">
      <View aria-hidden className="mb-1 h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {BANDS.filter((band) => shares[band] > 0).map((band) => (
          <View key={band} className={cn('min-w-1.5', BAND_FILLS[band])} style={{ flexGrow: shares[band] }} />
        ))}
      </View>
      {[...BANDS].reverse().map((band) => (
        <View key={band} accessible testID={`band-${band}`} className="flex-row items-center gap-2">
          <View className={cn('size-2.5 rounded-full', BAND_FILLS[band])} />
          <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
            <Copy variant={band === 'inRange' ? 'strong' : 'body'}>{t(`glucose.bands.${band}`)}</Copy>
            <Copy variant="caption">{limits[band]}</Copy>
          </View>
          <Copy variant={band === 'inRange' ? 'strong' : 'body'}>{formatPercent(shares[band])}</Copy>
        </View>
      ))}
    </View>
  );
}

function MeterRow({ average, unit }: { average: MeterAverage; unit: GlucoseUnit }): ReactNode {
  const { tag, count, meanMgdl, lowestMgdl, highestMgdl } = average;
  return (
    <Row
      testID={`meter-${tag}`}
      title={t(`glucose.tags.${tag}`)}
      detail={t('glucose.summary.readings', {
        count,
        range: formatGlucoseRange(lowestMgdl, highestMgdl, unit),
      })}
      end={
        <Copy variant="strong" className="max-w-1/2 text-right">
          {formatReadingWithUnit({ mgdl: meanMgdl }, unit)}
        </Copy>
      }
    />
  );
}

/** The 14 days that end with `day`: the sensor's figures, and the meter's averages apart from them. */
export const FortnightSummary = memo(function FortnightSummary({ day }: { day: Day }): ReactNode {
  const logbook = useLogbook('glucoseOrigin', 'sensorDay', 'typedReading');
  const unit = useProfile().glucoseUnit;
  const zone = useZone();
  const nowMs = useNowFor(logbook);
  const { range, statistics, isSample, wearPercent, gmiPercent, meter } = useMemo(
    () => glucoseSummary(logbook, day, zone, nowMs),
    [logbook, day, zone, nowMs],
  );
  const heading = (title: string): ReactNode => (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Copy variant="heading">{title}</Copy>
      <Copy variant="caption">
        {t('glucose.summary.period', { from: formatDate(range.from), to: formatDate(range.to) })}
      </Copy>
    </View>
  );

  return (
    <>
      {statistics && (
        <Panel testID="fortnight">
          {heading(t('glucose.summary.title'))}
          {isSample && <SampleTag />}
          <BandShares statistics={statistics} unit={unit} />
          <View className="h-px bg-default" />
          <Figures
            figures={[
              { label: t('glucose.day.average'), value: formatGlucose(statistics.meanMgdl, unit) },
              { label: t('glucose.summary.variability'), value: formatPercent(statistics.cvPercent) },
              ...(gmiPercent
                ? [{ label: t('glucose.summary.gmi'), value: formatPercent(gmiPercent, 1) }]
                : []),
            ]}
          />
          <Copy variant="caption">
            {`${t('glucose.summary.wear', { value: Math.floor(wearPercent) })} ${t(gmiPercent ? 'glucose.summary.gmiHelp' : 'glucose.summary.noGmi')}`}
          </Copy>
        </Panel>
      )}
      {meter.length > 0 && (
        <Panel className="gap-2">
          {heading(t('glucose.summary.meterTitle'))}
          {meter.map((average) => (
            <MeterRow key={average.tag} average={average} unit={unit} />
          ))}
        </Panel>
      )}
    </>
  );
});
