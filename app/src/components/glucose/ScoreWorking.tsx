import type { MealReport } from '@metabolic/core/glucose/mealReport';
import { POINTS_PER_MGDL, type MealResponse } from '@metabolic/core/glucose/mealResponse';
import { glucoseDecimals, glucoseIn, mgdlFrom } from '@metabolic/core/units/glucose';
import { roundTo } from '@metabolic/core/units/typedNumber';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useProfile } from '@/hooks/useLogbook';
import { formatNumber } from '@/lib/format/number';
import { Copy } from '../Copy';
import { Panel } from '../Panel';
import { orMore } from './responseFigures';

function Step({ title, detail, points }: { title: string; detail?: string; points: string }): ReactNode {
  return (
    <View accessible className="gap-0.5">
      <View className="flex-row gap-3">
        <Copy className="flex-1 font-medium">{title}</Copy>
        <Copy variant="strong">{points}</Copy>
      </View>
      {detail ? (
        <Copy variant="caption" className="pr-12">
          {detail}
        </Copy>
      ) : null}
    </View>
  );
}

const less = (points: number): string => (points > 0 ? `−${formatNumber(points)}` : formatNumber(0));

/** The score as a sum that the member can follow. */
export function ScoreWorking({
  report,
  response,
}: {
  report: MealReport;
  response: MealResponse;
}): ReactNode {
  const unit = useProfile().glucoseUnit;
  const { baselineMgdl, peakMgdl, peakMinutes, riseMgdl, minutesToBaseline, penalty, score, auc2h } =
    response;
  // One decimal more than elsewhere, so that the rise is the difference of the figures shown.
  const decimals = glucoseDecimals(unit) + 1;
  const asShown = (mgdl: number): number => mgdlFrom(roundTo(glucoseIn(mgdl, unit), decimals), unit);
  const exact = (mgdl: number): string => formatNumber(glucoseIn(mgdl, unit), decimals);
  const withUnit = (mgdl: number): string => t('glucose.withUnit', { value: exact(mgdl), unit });
  // Taken from the score where it can be, so that the rounded sum holds.
  const risePoints = score > 0 ? 100 - penalty - score : Math.round(POINTS_PER_MGDL * riseMgdl);

  const returned =
    minutesToBaseline === null
      ? t(report.followedToEnd ? 'glucose.working.neverBack' : 'glucose.working.notBackYet')
      : t('glucose.working.backAfter', { minutes: minutesToBaseline });
  const late = report.labels.includes('inProgress')
    ? 'glucose.working.backPending'
    : 'glucose.working.backLate';

  return (
    <Panel testID="score-working">
      <Copy variant="heading">{t('glucose.working.title')}</Copy>
      <Step title={t('glucose.working.start')} points={formatNumber(100)} />
      {minutesToBaseline === 0 ? (
        <Step
          title={t('glucose.response.noRise')}
          detail={t('glucose.working.noRiseHelp', { baseline: withUnit(baselineMgdl) })}
          points={less(0)}
        />
      ) : (
        <>
          <Step
            title={t('glucose.working.rise', {
              rise: orMore(withUnit(asShown(peakMgdl) - asShown(baselineMgdl)), report.peakBeyondRange),
            })}
            detail={t('glucose.working.riseHelp', {
              baseline: exact(baselineMgdl),
              peak: orMore(exact(peakMgdl), report.peakBeyondRange),
              minutes: Math.round(peakMinutes),
              points: formatNumber(POINTS_PER_MGDL * mgdlFrom(1, unit), 1),
              unit,
            })}
            points={less(risePoints)}
          />
          <Step
            title={t(penalty > 0 ? late : 'glucose.working.backInTime')}
            detail={returned}
            points={less(penalty)}
          />
        </>
      )}
      <View className="h-px bg-default" />
      <Step
        title={t('glucose.working.score')}
        detail={risePoints + penalty > 100 ? t('glucose.working.heldAtZero') : undefined}
        points={formatNumber(score)}
      />
      <Copy variant="caption">
        {t('glucose.working.area', { area: formatNumber(glucoseIn(auc2h, unit)), unit })}
      </Copy>
    </Panel>
  );
}
