import { nextStep } from '@metabolic/core/insights/nextStep';
import { STEP_KINDS } from '@metabolic/core/insights/stepRules';
import { clockOf, minuteOfDay, momentAt } from '@metabolic/core/time/moment';
import type { ReactNode } from 'react';
import { useLogbook } from '@/hooks/useLogbook';
import { useMinute, useZone } from '@/hooks/useTime';
import { InsightsCard } from '../../insights/components/InsightsCard';
import { NextStepCard } from '../../insights/components/NextStepCard';
import { useCoaching } from '../../insights/hooks/useCoaching';
import { useScheduleLines } from '../hooks/useScheduleLines';
import { NextLineCard, PlanPrompt, ScheduleCard } from './ScheduleCards';
import type { ScheduleLine } from './ScheduleRow';

/** Something a little overdue is still the next thing to do. */
const STILL_NEXT_MINUTES = 90;

function Cards({ lines }: { lines: ScheduleLine[] }): ReactNode {
  const step = useCoaching(useLogbook(...STEP_KINDS), nextStep);
  const minute = minuteOfDay(clockOf(momentAt(useMinute(), useZone())));
  const next = lines.find(
    ({ done, status, time }) => !done && !status && minuteOfDay(time) >= minute - STILL_NEXT_MINUTES,
  );

  return (
    <>
      {next && <NextLineCard line={next} />}
      {/* The step is worked out after the first paint. What lies under it waits, so that nothing moves. */}
      {step && (
        <>
          {step.result && <NextStepCard step={step.result} />}
          {lines.length === 0 ? (
            <PlanPrompt />
          ) : (
            <ScheduleCard lines={lines.filter((line) => line !== next)} />
          )}
          <InsightsCard />
        </>
      )}
    </>
  );
}

/** What is due next, the coaching step, the rest of the schedule and the latest insight. */
export const DayAhead = (): ReactNode => <Cards lines={useScheduleLines()} />;
