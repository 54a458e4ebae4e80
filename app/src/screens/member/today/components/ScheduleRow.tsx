import type { ClockTime } from '@metabolic/core/time/moment';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { Icon, IconDisc } from '@/components/Icon';
import { PillButton } from '@/components/PillButton';
import { Tag, type Tint } from '@/components/Tag';
import { Tap } from '@/components/Tap';
import { formatClock } from '@/lib/format/time';

/** One thing in the day, planned or done. */
export interface ScheduleLine {
  /** Unique across every source. */
  key: string;
  time: ClockTime;
  /** Still current after midnight. */
  isYesterdays?: boolean;
  icon: LucideIcon;
  title: string;
  detail?: string;
  /** Nothing more to do: the line shrinks, and its icon becomes a tick. */
  done?: boolean;
  /** Such as "Missed". */
  status?: { label: string; tone?: Tint };
  onPress: () => unknown;
  /** The first is the main one. `spoken` names the line too, and holds the label's words. */
  actions?: { label: string; spoken: string; onPress: () => unknown }[];
}

const clockText = ({ time, isYesterdays }: ScheduleLine): string =>
  isYesterdays ? `${t('time.yesterday')}, ${formatClock(time)}` : formatClock(time);

function DoneRow({ line }: { line: ScheduleLine }): ReactNode {
  const { title, detail, onPress } = line;
  return (
    <Tap testID="schedule-line" onPress={onPress} className="flex-row items-center gap-3">
      <View className="mx-2 size-6 items-center justify-center rounded-full bg-good-tint">
        <Icon icon={Check} color="good" size={14} />
      </View>
      <View className="flex-1">
        {/* Reversed, so that the time is read first and stands above a title that needs the whole width. */}
        <View className="flex-row-reverse flex-wrap items-center justify-end gap-x-2">
          <Copy variant="caption" className="shrink">
            {t('today.doneAt', { clock: clockText(line) })}
          </Copy>
          <Copy variant="label" className="shrink grow">
            {title}
          </Copy>
        </View>
        {detail ? (
          <Copy variant="caption" numberOfLines={1}>
            {detail}
          </Copy>
        ) : null}
      </View>
    </Tap>
  );
}

export const ScheduleRow = memo(function ScheduleRow({
  line,
  isNext,
}: {
  line: ScheduleLine;
  isNext: boolean;
}): ReactNode {
  const { icon, title, detail, done, status, onPress, actions = [] } = line;
  if (done) return <DoneRow line={line} />;
  const clock = clockText(line);
  const buttons = actions.map((action, index) => (
    <PillButton
      key={action.label}
      label={action.label}
      aria-label={action.spoken}
      onPress={action.onPress}
      variant={isNext && index === 0 ? 'primary' : 'secondary'}
      className={cn('min-h-11 px-4', actions.length > 1 && 'grow')}
    />
  ));
  return (
    <View testID="schedule-line" className="flex-row flex-wrap items-center justify-end gap-2 py-0.5">
      <Tap onPress={onPress} className="shrink grow basis-[10rem] flex-row items-center gap-3">
        <IconDisc icon={icon} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Copy variant="overline" tone={isNext ? 'accent' : 'muted'} className="shrink">
              {isNext ? t('today.nextAt', { clock }) : clock}
            </Copy>
            {status && <Tag {...status} />}
          </View>
          <Copy variant="strong">{title}</Copy>
          {detail ? (
            <Copy variant="caption" numberOfLines={2}>
              {detail}
            </Copy>
          ) : null}
        </View>
      </Tap>
      {/* Two buttons would leave a long name no room, so they go under it. */}
      {actions.length > 1 ? (
        <View className="w-full flex-row flex-wrap gap-2 pb-1 pl-13">{buttons}</View>
      ) : (
        buttons
      )}
    </View>
  );
});
