import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { DOUBLE_TAP_MS, ScheduleRow, type ScheduleLine } from './ScheduleRow';

/** A line that has just taken another's place is deaf for a moment, so a double tap cannot mark both. */
export function NextLineCard({ line }: { line: ScheduleLine }): ReactNode {
  const [settledKey, setSettledKey] = useState(line.key);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(line.key), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [line.key]);
  return (
    <Panel testID="schedule" className="py-2.5">
      <View pointerEvents={settledKey === line.key ? 'auto' : 'none'}>
        <ScheduleRow line={line} isNext />
      </View>
    </Panel>
  );
}

export function ScheduleCard({ lines }: { lines: ScheduleLine[] }): ReactNode {
  if (lines.length === 0) return null;
  return (
    <Panel testID="schedule" className="gap-2">
      <Copy variant="heading">{t('today.schedule')}</Copy>
      {lines.map((line) => (
        <ScheduleRow key={line.key} line={line} isNext={false} />
      ))}
    </Panel>
  );
}

export function PlanPrompt(): ReactNode {
  const navigation = useNavigation();
  return (
    <Panel testID="schedule">
      <Row
        icon={CalendarDays}
        title={t('today.nothingPlanned')}
        detail={t('today.nothingPlannedHelp')}
        onPress={() => navigation.navigate('WeekPlan')}
      />
    </Panel>
  );
}
