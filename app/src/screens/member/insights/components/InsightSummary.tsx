import type { Insight } from '@metabolic/core/insights/feed';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Leaf from 'lucide-react-native/icons/leaf';
import Scale from 'lucide-react-native/icons/scale';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { Icon } from '@/components/Icon';
import { TINTS } from '@/components/Tag';
import { Tap } from '@/components/Tap';
import { useProfile } from '@/hooks/useLogbook';
import { useToday } from '@/hooks/useTime';
import { formatDay } from '@/lib/format/time';
import { openDestination } from '@/lib/navigationRef';
import { insightWords } from '../wording/insightWords';
import { EvidenceRow, scaleFor } from './EvidenceRow';
import { SwapNote } from './SwapNote';

const LOOKS: Record<Insight['rule'], { icon: LucideIcon; tone: 'accent' | 'good' | 'caution' | 'alert' }> = {
  alert: { icon: TriangleAlert, tone: 'alert' },
  sharpMeal: { icon: TrendingUp, tone: 'caution' },
  gentleMeal: { icon: Leaf, tone: 'good' },
  swapResult: { icon: ArrowLeftRight, tone: 'accent' },
  glucoseWeek: { icon: ChartLine, tone: 'accent' },
  habitWeek: { icon: CalendarCheck, tone: 'accent' },
  weight: { icon: Scale, tone: 'accent' },
};

/** One insight, as a button that opens what it is about. */
export const InsightSummary = memo(function InsightSummary({ insight }: { insight: Insight }): ReactNode {
  const { title, plate, figures, text, swap, compared = [], opens } = insightWords(insight, useProfile());
  const today = useToday();
  const { icon, tone } = LOOKS[insight.rule];
  const scaleMgdl = scaleFor(compared.map(({ evidence }) => evidence));
  return (
    <Tap testID="insight" className="gap-2.5" onPress={() => openDestination(opens)}>
      <View className="flex-row items-center gap-3">
        <View className={cn('size-10 items-center justify-center rounded-full', TINTS[tone])}>
          <Icon icon={icon} color={tone === 'accent' ? 'accent-text' : tone} />
        </View>
        <View className="flex-1">
          <Copy variant="overline">{`${t(`insights.types.${insight.type}`)} · ${formatDay(insight.day, today)}`}</Copy>
          <Copy variant="strong">{title}</Copy>
        </View>
        <Icon icon={ChevronRight} color="muted" />
      </View>
      {figures && (
        <View className="flex-row flex-wrap gap-2">
          {figures.map(({ value, label }) => (
            <View key={label} className="grow basis-[4.5rem] items-center rounded-2xl bg-default px-1.5 py-2">
              <Copy className="font-bold text-xl">{value}</Copy>
              <Copy variant="caption" className="text-center">
                {label}
              </Copy>
            </View>
          ))}
        </View>
      )}
      <View className="gap-1">
        {plate ? (
          <Copy variant="label" numberOfLines={2}>
            {plate}
          </Copy>
        ) : null}
        <Copy tone="muted" className="text-sm">
          {text}
        </Copy>
      </View>
      {swap && <SwapNote swap={swap} />}
      {compared.map((row, index) => (
        <EvidenceRow key={index} {...row} scaleMgdl={scaleMgdl} />
      ))}
    </Tap>
  );
});
