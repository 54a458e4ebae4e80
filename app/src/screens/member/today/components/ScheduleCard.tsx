import { clockOf, minuteOfDay, momentAt } from '@metabolic/core/time/moment';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { useMinute, useZone } from '@/hooks/useTime';
import { useScheduleLines } from '../hooks/useScheduleLines';
import { ScheduleRow } from './ScheduleRow';

/** Something a little overdue is still the next thing to do. */
const STILL_NEXT_MINUTES = 90;

export function ScheduleCard(): ReactNode {
  const navigation = useNavigation();
  const lines = useScheduleLines();
  const minute = minuteOfDay(clockOf(momentAt(useMinute(), useZone())));
  const next = lines.find(
    ({ done, status, time }) => !done && !status && minuteOfDay(time) >= minute - STILL_NEXT_MINUTES,
  );

  return (
    <Panel testID="schedule">
      {lines.length === 0 ? (
        <Row
          icon={CalendarDays}
          title={t('today.nothingPlanned')}
          detail={t('today.nothingPlannedHelp')}
          onPress={() => navigation.navigate('WeekPlan')}
        />
      ) : (
        <Copy variant="heading">{t('today.schedule')}</Copy>
      )}
      {lines.map((line) => (
        <ScheduleRow key={line.key} line={line} isNext={line === next} />
      ))}
    </Panel>
  );
}
