import { latestGlucose } from '@metabolic/core/glucose/latest';
import { wholePercentages } from '@metabolic/core/glucose/statistics';
import { GLUCOSE_KINDS, glucoseDay } from '@metabolic/core/glucose/summary';
import type { Day } from '@metabolic/core/time/day';
import { dayAt } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import Activity from 'lucide-react-native/icons/activity';
import { useMemo, type ReactNode } from 'react';
import { useLogbook, useProfile } from '@/hooks/useLogbook';
import { useNowFor, useToday, useZone } from '@/hooks/useTime';
import { formatReading } from '@/lib/format/glucose';
import { formatGlucose, formatPercent } from '@/lib/format/number';
import { formatDay } from '@/lib/format/time';
import { Copy } from '../Copy';
import { Deferred } from '../Deferred';
import { EmptyState } from '../EmptyState';
import { Panel } from '../Panel';
import { PillButton } from '../PillButton';
import { DayChart } from './DayChart';
import { DayLog } from './DayLog';
import { Figures } from './Figures';
import { FortnightSummary } from './FortnightSummary';
import { SampleTag } from './SampleTag';

interface GlucoseDayViewProps {
  day: Day;
  onChangeDay?: (day: Day) => void;
  onOpenMeal?: (mealId: string) => void;
  onOpenReading?: (id: string) => void;
  /** Between the day's figures and its list: the member's ways to add readings. */
  children?: ReactNode;
}

/** An import can lie months back, so an empty day points to where the readings are. */
function EmptyDay({ day, onChangeDay }: Pick<GlucoseDayViewProps, 'day' | 'onChangeDay'>): ReactNode {
  const logbook = useLogbook('glucoseOrigin', 'sensorDay', 'typedReading');
  const zone = useZone();
  const today = useToday();
  const latest = latestGlucose(logbook, useNowFor(logbook));
  const latestDay = latest && dayAt(latest.atMs, zone);
  return (
    <EmptyState icon={Activity} title={t('glucose.day.empty')}>
      {onChangeDay && latestDay && latestDay !== day && (
        <PillButton
          variant="link"
          label={t('glucose.day.goToLatest', { day: formatDay(latestDay, today) })}
          onPress={() => onChangeDay(latestDay)}
        />
      )}
    </EmptyState>
  );
}

/** A day's chart, figures and list, and the 14 days up to it. */
export function GlucoseDayView({
  day,
  onChangeDay,
  onOpenMeal,
  onOpenReading,
  children,
}: GlucoseDayViewProps): ReactNode {
  const logbook = useLogbook(...GLUCOSE_KINDS);
  const unit = useProfile().glucoseUnit;
  const zone = useZone();
  const data = useMemo(() => glucoseDay(logbook, day, zone), [logbook, day, zone]);
  const { statistics, readings } = data;

  return (
    <>
      <Panel testID="day-chart">
        {data.isSample && <SampleTag />}
        {readings.length + data.typed.length > 0 ? (
          <DayChart day={day} data={data} onOpenMeal={onOpenMeal} />
        ) : (
          <EmptyDay day={day} onChangeDay={onChangeDay} />
        )}
        {readings.some(({ needsCalibration }) => needsCalibration) && (
          <Copy variant="caption">{t('glucose.day.calibration')}</Copy>
        )}
      </Panel>
      {statistics && (
        <Panel testID="day-figures">
          <Figures
            figures={[
              {
                label: t('glucose.day.inRange'),
                value: formatPercent(wholePercentages(statistics.percentIn).inRange),
              },
              { label: t('glucose.day.average'), value: formatGlucose(statistics.meanMgdl, unit) },
              { label: t('glucose.day.highest'), value: formatReading(statistics.highest, unit) },
            ]}
          />
        </Panel>
      )}
      {children}
      <Deferred>
        <DayLog data={data} onOpenMeal={onOpenMeal} onOpenReading={onOpenReading} />
        <FortnightSummary day={day} />
      </Deferred>
    </>
  );
}
