import type { WellbeingKind } from '@metabolic/core/schemas/wellbeing';
import type { Entry } from '@metabolic/core/sync/kinds';
import { daysBetween, utcDay } from '@metabolic/core/time/day';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TrendChart } from '@/components/charts/TrendChart';
import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { useProfile } from '@/hooks/useLogbook';
import { useToday } from '@/hooks/useTime';
import { formatDate } from '@/lib/format/time';
import { dayLogged, formatWhen, shapeOf, axisMsOf } from './logShapes';

const LINES = [
  { color: 'line', swatch: 'bg-line' },
  { color: 'muted', swatch: 'bg-muted' },
] as const;

/** An entry from long before would squeeze the recent ones into a corner. */
const CHARTED_DAYS = 365;

/** The latest entry above the chart of `entries`, which are newest first. */
export function LogTrend({
  kind,
  entries,
}: {
  kind: WellbeingKind;
  entries: Entry<WellbeingKind>[];
}): ReactNode {
  const { units } = useProfile();
  const today = useToday();
  const { text, plotted, levels, lines } = shapeOf(kind);
  const [last] = entries;
  if (!last) return null;
  const charted = entries.filter((entry) => daysBetween(dayLogged(entry), dayLogged(last)) < CHARTED_DAYS);
  const first = charted.at(-1) ?? last;

  const series = plotted(last, units).map((_, line) => ({
    color: LINES[line]?.color,
    points: charted
      .map((entry) => ({ x: axisMsOf(entry), y: plotted(entry, units)[line] ?? 0 }))
      .sort((one, other) => one.x - other.x),
  }));
  const summary = t('health.trendSummary', {
    title: t(`wellbeing.${kind}.title`),
    first: text(first, units),
    from: formatDate(dayLogged(first)),
    last: text(last, units),
    to: formatDate(dayLogged(last)),
  });
  const pattern = daysBetween(dayLogged(first), dayLogged(last)) < 365 ? 'd MMM' : 'MMM yyyy';

  return (
    <Panel>
      <View>
        <Copy variant="overline">{formatWhen(last, today)}</Copy>
        <Copy variant="figure">{text(last, units)}</Copy>
      </View>
      <TrendChart
        series={series}
        summary={summary}
        levels={levels?.()}
        formatX={(x) => formatDate(utcDay(x), pattern)}
      />
      {lines && (
        <View className="flex-row flex-wrap justify-center gap-x-4">
          {lines().map((name, line) => (
            <View key={name} className="flex-row items-center gap-1.5">
              <View className={cn('size-2 rounded-full', LINES[line]?.swatch)} />
              <Copy variant="caption" className="shrink">
                {name}
              </Copy>
            </View>
          ))}
        </View>
      )}
    </Panel>
  );
}
