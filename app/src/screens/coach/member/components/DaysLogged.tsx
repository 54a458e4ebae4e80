import { daysLogged, LOGGED_KINDS } from '@metabolic/core/coaching/concerns';
import { daysIn, weekdayOf, type DayRange } from '@metabolic/core/time/day';
import { cn } from 'heroui-native/utils';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { useLogbook } from '@/hooks/useLogbook';
import { formatWeekday } from '@/lib/format/time';

export function DaysLogged({ range }: { range: DayRange }): ReactNode {
  const logged = daysLogged(useLogbook(...LOGGED_KINDS), range);
  const days = daysIn(range);
  return (
    <Panel testID="days-logged">
      <View>
        <Copy variant="overline">{t('memberLogs.daysLogged')}</Copy>
        <Copy variant="heading">{t('memberLogs.daysOf', { count: logged.length, total: days.length })}</Copy>
      </View>
      <View aria-hidden className="flex-row gap-1">
        {days.map((day) => (
          <View key={day} className="flex-1 items-center gap-1">
            <View
              className={cn(
                'self-stretch rounded-full',
                logged.includes(day) ? 'h-7 bg-line' : 'mt-5 h-2 bg-separator',
              )}
            />
            {/* Fourteen letters cannot grow and still fit. */}
            <Copy allowFontScaling={false} tone="muted" className="text-[12px] leading-[16px]">
              {formatWeekday(weekdayOf(day), 'EEEEE')}
            </Copy>
          </View>
        ))}
      </View>
      <Copy variant="caption">{t('memberLogs.daysHelp')}</Copy>
    </Panel>
  );
}
