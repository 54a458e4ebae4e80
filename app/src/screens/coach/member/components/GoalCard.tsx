import { SHARED_WEIGHT_DAYS } from '@metabolic/core/coaching/sharing';
import { utcDay } from '@metabolic/core/time/day';
import { dayOf, wallInstantOf } from '@metabolic/core/time/moment';
import { roundTo } from '@metabolic/core/units/typedNumber';
import { kgFrom, weightIn } from '@metabolic/core/units/body';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TrendChart } from '@/components/charts/TrendChart';
import { Copy } from '@/components/Copy';
import { Figures } from '@/components/glucose/Figures';
import { Panel } from '@/components/Panel';
import { useLogbook, useProfile } from '@/hooks/useLogbook';
import { formatWeight } from '@/lib/format/number';
import { formatDate } from '@/lib/format/time';

/** The member's goal, and how their weight has moved. */
export function GoalCard(): ReactNode {
  const { goal, targetWeightKg, units } = useProfile();
  const weights = useLogbook('weight').list('weight');
  const [first, last] = [weights[0], weights.at(-1)];
  const weight = (kg: number): string => formatWeight(kg, units);
  // Between the figures as they are shown, so that the three agree.
  const shown = (kg: number): number => roundTo(weightIn(kg, units), 1);
  const change = first && last && first !== last ? shown(last.weightKg) - shown(first.weightKg) : undefined;

  const figures = [
    last && { label: formatDate(dayOf(last.at)), value: weight(last.weightKg) },
    first &&
      change !== undefined && {
        label: t('memberLogs.since', { day: formatDate(dayOf(first.at)) }),
        value: `${change === 0 ? '' : change > 0 ? '+' : '−'}${weight(kgFrom(Math.abs(change), units))}`,
      },
    goal !== 'glucose' &&
      targetWeightKg !== undefined && { label: t('memberLogs.target'), value: weight(targetWeightKg) },
  ].filter((figure) => typeof figure === 'object');

  return (
    <Panel testID="goal">
      <View>
        <Copy variant="overline">{t('memberLogs.goal')}</Copy>
        <Copy variant="heading">{t(`memberLogs.goals.${goal}`)}</Copy>
      </View>
      {figures.length > 0 && <Figures figures={figures} />}
      {first && last && first !== last && (
        <TrendChart
          series={[
            {
              points: weights.map(({ at, weightKg }) => ({
                x: wallInstantOf(at),
                y: weightIn(weightKg, units),
              })),
            },
          ]}
          summary={t('memberLogs.weightSummary', {
            first: weight(first.weightKg),
            last: weight(last.weightKg),
          })}
          formatX={(wallMs) => formatDate(utcDay(wallMs), 'd MMM')}
        />
      )}
      {!last && <Copy variant="caption">{t('memberLogs.noWeights', { days: SHARED_WEIGHT_DAYS })}</Copy>}
    </Panel>
  );
}
