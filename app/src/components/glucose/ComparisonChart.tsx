import { COMPARED_MINUTES, type ComparedMeal } from '@metabolic/core/glucose/comparison';
import { WINDOW_MINUTES, inWindow, pointAt, type CurvePoint } from '@metabolic/core/glucose/mealResponse';
import { glucoseIn, type GlucoseUnit } from '@metabolic/core/units/glucose';
import { t } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/contexts/Palette.context';
import { useProfile } from '@/hooks/useLogbook';
import { formatChange, formatFromMeal } from '@/lib/format/glucose';
import { formatNumber } from '@/lib/format/number';
import { CurveChart, type Probe } from '../charts/CurveChart';
import type { Extent, Plot } from '../charts/plot';
import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { MEAL_ICONS } from '../mealIcons';
import { Panel } from '../Panel';
import { curveRuns, minutesAxis, roundTicks } from './glucosePlots';

const HEIGHT = 190;
const PROBE_STEP_MINUTES = 5;
/** The least that the axis spans, so that a small wobble is not drawn as a hill. */
const LEAST_EXTENT_MGDL: Extent = [-5, 40];
const HEADROOM_MGDL = 4;

interface MealCurve {
  mealType: ComparedMeal;
  change: CurvePoint[];
}

function comparisonPlot(curves: MealCurve[], unit: GlucoseUnit): Plot {
  const values = [...LEAST_EXTENT_MGDL, ...curves.flatMap(({ change }) => change.map(({ mgdl }) => mgdl))];
  const domain: Extent = [Math.min(...values) - HEADROOM_MGDL, Math.max(...values) + HEADROOM_MGDL];
  const label = (mgdl: number): string =>
    `${mgdl > 0 ? '+' : mgdl < 0 ? '−' : ''}${formatNumber(Math.abs(glucoseIn(mgdl, unit)), 1)}`;
  return {
    x: minutesAxis(COMPARED_MINUTES / 60),
    y: { domain, ticks: roundTicks(domain, unit, 4).map((value) => ({ value, label: label(value) })) },
    focus: [0, WINDOW_MINUTES],
    level: 0,
    lines: curves.map(({ mealType, change }) => ({ runs: curveRuns(change), color: mealType })),
  };
}

function spokenCurve({ mealType, change }: MealCurve, unit: GlucoseUnit): string {
  const [top] = change.filter(inWindow).sort((first, second) => second.mgdl - first.mgdl);
  if (!top) return '';
  return t('glucose.compare.spokenCurve', {
    meal: t(`mealTypes.${mealType}`),
    when: formatFromMeal(top.minutes),
    change: formatChange(top.mgdl, unit),
    unit,
  });
}

/** The meals' curves laid over each other, each from its own baseline. */
export function ComparisonChart({ meals }: { meals: MealCurve[] }): ReactNode {
  const unit = useProfile().glucoseUnit;
  const palette = usePalette();
  const curves = useMemo(() => meals.filter(({ change }) => change.length > 0), [meals]);
  const plot = useMemo(() => comparisonPlot(curves, unit), [curves, unit]);
  if (curves.length === 0) return null;

  function probe(at: number): Probe | undefined {
    const minutes = Math.round(at / PROBE_STEP_MINUTES) * PROBE_STEP_MINUTES;
    const marks = curves.flatMap(({ mealType, change }) => {
      const point = pointAt(change, minutes);
      return point ? { y: point.mgdl, color: mealType } : [];
    });
    const value = (
      <View className="flex-row gap-3">
        {marks.map(({ y, color }) => (
          <View key={color} className="flex-row items-center gap-1">
            <Icon icon={MEAL_ICONS[color]} color={color} size={16} />
            <Copy variant="strong">{formatChange(y, unit)}</Copy>
          </View>
        ))}
      </View>
    );
    return marks.length > 0 ? { x: minutes, marks, value, place: formatFromMeal(minutes) } : undefined;
  }

  return (
    <Panel testID="compare-chart">
      <CurveChart
        title={t('glucose.compare.curves')}
        unit={unit}
        summary={curves.map((curve) => spokenCurve(curve, unit)).join(' ')}
        plot={plot}
        height={HEIGHT}
        probe={probe}
      />
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
        {curves.map(({ mealType }) => (
          <View key={mealType} className="flex-row items-center gap-1.5">
            <View className="h-1 w-3 rounded-full" style={{ backgroundColor: palette[mealType] }} />
            <Copy variant="caption">{t(`mealTypes.${mealType}`)}</Copy>
          </View>
        ))}
        <View className="flex-row items-center gap-1.5">
          <View className="size-3 rounded-sm bg-muted opacity-25" />
          <Copy variant="caption">{t('glucose.compare.scored')}</Copy>
        </View>
      </View>
    </Panel>
  );
}
