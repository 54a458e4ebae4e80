import type { MealReport } from '@metabolic/core/glucose/mealReport';
import { RETURN_MINUTES, WINDOW_MINUTES } from '@metabolic/core/glucose/mealResponse';
import type { GlucoseUnit } from '@metabolic/core/units/glucose';
import { t } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { useProfile } from '@/hooks/useLogbook';
import { formatFromMeal, formatReadingWithUnit } from '@/lib/format/glucose';
import { CurveChart, type Probe } from '../charts/CurveChart';
import { nearestBy, type Plot } from '../charts/plot';
import { Copy } from '../Copy';
import { Panel } from '../Panel';
import { TARGET_BAND, curveRuns, glucoseAxis, minutesAxis } from './glucosePlots';
import { orMore } from './responseFigures';

const HEIGHT = 200;

function mealPlot({ meal, curve, typed, response }: MealReport, unit: GlucoseUnit): Plot {
  const x = minutesAxis(RETURN_MINUTES / 60);
  const peak =
    response && response.riseMgdl > 0
      ? [{ x: response.peakMinutes, y: response.peakMgdl, color: meal.mealType }]
      : [];
  return {
    x: { ...x, domain: [Math.min(x.domain[0], ...typed.map(({ minutes }) => minutes)), x.domain[1]] },
    y: glucoseAxis(
      [...curve, ...typed].map(({ mgdl }) => mgdl),
      unit,
    ),
    band: TARGET_BAND,
    level: response?.baselineMgdl,
    guides: [
      { x: 0, color: meal.mealType },
      { x: WINDOW_MINUTES, color: 'muted' },
    ],
    lines: curve.length > 0 ? [{ runs: curveRuns(curve) }] : [],
    dots: [...peak, ...typed.map(({ minutes, mgdl }) => ({ x: minutes, y: mgdl, color: 'line' as const }))],
  };
}

/** The readings from just before a meal to four hours after it. */
export function MealCurve({ report }: { report: MealReport }): ReactNode {
  const unit = useProfile().glucoseUnit;
  const plot = useMemo(() => mealPlot(report, unit), [report, unit]);
  const { response, curve, typed } = report;
  const points = [...typed, ...curve];
  if (points.length === 0) return null;

  const value = (mgdl: number): string => formatReadingWithUnit({ mgdl }, unit);
  const values = points.map(({ mgdl }) => mgdl);
  const summary = response
    ? t('glucose.meal.spoken', {
        baseline: value(response.baselineMgdl),
        peak: orMore(value(response.peakMgdl), report.peakBeyondRange),
        when: formatFromMeal(response.peakMinutes),
      })
    : t('glucose.meal.spokenPartial', {
        lowest: value(Math.min(...values)),
        highest: value(Math.max(...values)),
      });

  function probe(at: number): Probe | undefined {
    const point = nearestBy(points, ({ minutes }) => minutes - at);
    return (
      point && {
        x: point.minutes,
        marks: [{ y: point.mgdl, color: typed.includes(point) ? 'line' : 'foreground' }],
        value: formatReadingWithUnit(point, unit),
        place: formatFromMeal(point.minutes),
      }
    );
  }

  return (
    <Panel testID="meal-curve" className="gap-2">
      <CurveChart
        title={t('glucose.meal.curve')}
        unit={unit}
        summary={summary}
        plot={plot}
        height={HEIGHT}
        probe={probe}
      />
      {response && (
        <Copy variant="caption">
          {t('glucose.meal.curveKey', { baseline: value(response.baselineMgdl) })}
        </Copy>
      )}
    </Panel>
  );
}
