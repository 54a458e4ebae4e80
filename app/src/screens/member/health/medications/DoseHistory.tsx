import { doseHistory } from '@metabolic/core/medications/doses';
import { t } from 'i18next';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { EmptyState } from '@/components/EmptyState';
import { Panel } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { Tap } from '@/components/Tap';
import { useLogbook } from '@/hooks/useLogbook';
import { useNow, useToday, useZone } from '@/hooks/useTime';
import { formatClock, formatDay } from '@/lib/format/time';
import { usePaged } from '../hooks/usePaged';
import { doseStatus, useDoseLine } from './useDoseLine';

const DAYS_A_PAGE = 7;

export function DoseHistory(): ReactNode {
  const logbook = useLogbook('medication', 'dose');
  const nowMs = useNow();
  const zone = useZone();
  const today = useToday();
  const lineOf = useDoseLine();
  const { items, more } = usePaged(
    useCallback(() => doseHistory(logbook, nowMs, zone), [logbook, nowMs, zone]),
    DAYS_A_PAGE,
  );

  return (
    <>
      {items.length === 0 && (
        <Panel>
          <EmptyState
            icon={CalendarDays}
            title={t('medications.noHistory')}
            message={t('medications.noHistoryHelp')}
          />
        </Panel>
      )}
      {items.map(({ day, doses }) => (
        <Panel key={day} testID={`doses-${day}`}>
          <Copy variant="heading">{formatDay(day, today)}</Copy>
          {doses.map((dose) => {
            const { key, title, detail, onPress } = lineOf(dose);
            return (
              <Tap key={key} onPress={onPress} className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
                <View className="shrink grow basis-[10rem]">
                  <Copy variant="strong">{title}</Copy>
                  <Copy variant="caption">{`${formatClock(dose.time)} · ${detail}`}</Copy>
                </View>
                <Tag {...doseStatus(dose)} />
              </Tap>
            );
          })}
        </Panel>
      ))}
      {more}
    </>
  );
}
