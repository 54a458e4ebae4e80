import { GAP_MS, splitAtGaps, type SensorReading } from '@metabolic/core/glucose/sensorReading';
import { wholePercentages } from '@metabolic/core/glucose/statistics';
import type { GlucoseDay } from '@metabolic/core/glucose/summary';
import type { Day } from '@metabolic/core/time/day';
import { clockOf, instantOf, instantOn } from '@metabolic/core/time/moment';
import type { Zone } from '@metabolic/core/time/zone';
import type { GlucoseUnit } from '@metabolic/core/units/glucose';
import { t } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { useProfile } from '@/hooks/useLogbook';
import { useZone } from '@/hooks/useTime';
import { formatGlucoseRange, formatReadingWithUnit } from '@/lib/format/glucose';
import { USES_24_HOUR_CLOCK, formatClock, formatClockAt, formatDate } from '@/lib/format/time';
import { CurveChart, type Probe } from '../charts/CurveChart';
import { nearestBy, type Plot } from '../charts/plot';
import { TARGET_BAND, glucoseAxis, readingPoint, readingRuns } from './glucosePlots';
import { MealMarkers } from './MealMarkers';

const HEIGHT = 210;
const TICK_TIMES = ['00:00', '06:00', '12:00', '18:00'];

/** Real readings are never drawn on a sample curve. */
const dotsOf = ({ typed, isSample }: GlucoseDay): GlucoseDay['typed'] => (isSample ? [] : typed);

function dayPlot(data: GlucoseDay, day: Day, zone: Zone, unit: GlucoseUnit): Plot {
  const dots = dotsOf(data).map((reading) => ({ ...readingPoint(reading), color: 'line' as const }));
  const guides = data.meals.map(({ eatenAt, mealType }) => ({ x: instantOf(eatenAt), color: mealType }));
  // An entry made in another time zone can lie outside this zone's day.
  const times = [data.startMs, data.endMs, ...[...dots, ...guides].map(({ x }) => x)];
  return {
    x: {
      domain: [Math.min(...times), Math.max(...times)],
      ticks: TICK_TIMES.map((time) => ({
        value: instantOn(day, time, zone),
        label: USES_24_HOUR_CLOCK ? time : formatDate(`2000-01-02T${time}`, 'h a'),
      })),
    },
    y: glucoseAxis(
      [...data.readings, ...dotsOf(data)].map(({ mgdl }) => mgdl),
      unit,
    ),
    band: TARGET_BAND,
    lines: data.readings.length > 0 ? [{ runs: readingRuns(data.readings) }] : [],
    dots,
    guides,
  };
}

function spokenSummary(data: GlucoseDay, zone: Zone, unit: GlucoseUnit): string {
  const { readings, statistics } = data;
  const value = (reading: Omit<SensorReading, 'atMs'>): string => formatReadingWithUnit(reading, unit);
  const gaps = splitAtGaps(readings).length - 1;
  const typed = dotsOf(data).map((each) =>
    t('glucose.day.readingAt', { value: value(each), time: formatClock(clockOf(each.at)) }),
  );
  return [
    statistics &&
      t('glucose.day.spokenSensor', {
        from: formatClockAt(readings[0]?.atMs ?? 0, zone),
        to: formatClockAt(readings.at(-1)?.atMs ?? 0, zone),
        inRange: wholePercentages(statistics.percentIn).inRange,
        average: value({ mgdl: statistics.meanMgdl }),
        highest: value(statistics.highest),
        highestAt: formatClockAt(statistics.highest.atMs, zone),
        lowest: value(statistics.lowest),
        lowestAt: formatClockAt(statistics.lowest.atMs, zone),
      }),
    gaps > 0 && t('glucose.day.spokenGaps', { count: gaps }),
    typed.length > 0 && t('glucose.day.spokenTyped', { readings: typed.join(', ') }),
  ]
    .filter(Boolean)
    .join(' ');
}

interface DayChartProps {
  day: Day;
  data: GlucoseDay;
  onOpenMeal?: (mealId: string) => void;
}

export function DayChart({ day, data, onOpenMeal }: DayChartProps): ReactNode {
  const unit = useProfile().glucoseUnit;
  const zone = useZone();
  const plot = useMemo(() => dayPlot(data, day, zone, unit), [data, day, zone, unit]);

  function probe(ms: number): Probe | undefined {
    const typed = nearestBy(dotsOf(data), ({ atMs }) => atMs - ms);
    const sensed = nearestBy(data.readings, ({ atMs }) => atMs - ms);
    // A dot is wider than the readings around it, so it takes a touch that lands near it.
    const onDot =
      typed && Math.abs(typed.atMs - ms) <= Math.max(GAP_MS / 2, Math.abs((sensed?.atMs ?? Infinity) - ms));
    const reading: SensorReading | undefined = onDot ? typed : sensed;
    if (!reading) return undefined;
    const note = onDot ? t('glucose.meter') : reading.needsCalibration && t('glucose.needsCalibration');
    return {
      x: reading.atMs,
      marks: [{ y: reading.mgdl, color: onDot ? 'line' : 'foreground' }],
      value: formatReadingWithUnit(reading, unit),
      place: [note, onDot ? formatClock(clockOf(typed.at)) : formatClockAt(reading.atMs, zone)]
        .filter(Boolean)
        .join(' · '),
    };
  }

  return (
    <CurveChart
      title={t('glucose.day.target', { range: formatGlucoseRange(...TARGET_BAND, unit) })}
      unit={unit}
      summary={spokenSummary(data, zone, unit)}
      plot={plot}
      height={HEIGHT}
      probe={probe}
      above={(width) =>
        data.meals.length > 0 && (
          <MealMarkers meals={data.meals} domain={plot.x.domain} width={width} onOpen={onOpenMeal} />
        )
      }
    />
  );
}
