import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Copy } from '@/components/Copy';
import { DoubleTapShield } from '@/components/DoubleTapShield';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { ScheduleRow, type ScheduleLine } from './ScheduleRow';

export function NextLineCard({ line }: { line: ScheduleLine }): ReactNode {
  return (
    <Panel testID="schedule" className="py-2.5">
      <ScheduleRow line={line} isNext />
      <DoubleTapShield key={line.key} />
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
