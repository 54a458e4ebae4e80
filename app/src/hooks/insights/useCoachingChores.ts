import { openMeterCheck } from '@metabolic/core/insights/meterCheck';
import { useEffect } from 'react';
import { useWorkspace } from '@/contexts/Workspace.context';
import { cancelMeterReminder, remindedMeal, scheduleMeterReminder } from '@/lib/alerts/meterReminder';
import { raiseAlerts } from '@/lib/alerts/raiseAlerts';
import { useDeviceValue } from '../useDeviceValue';
import { useLogbook } from '../useLogbook';
import { useMinute } from '../useTime';

/** The reminder follows its meal's time, and goes once the check is made or the meal is deleted. */
function useMeterReminder(): void {
  const mealId = useDeviceValue(remindedMeal);
  const logbook = useLogbook('meal', 'typedReading');
  const nowMs = useMinute();
  const open = mealId === undefined ? undefined : openMeterCheck(logbook, nowMs);
  const check = open?.meal.id === mealId ? open : undefined;
  const [mealType, dueMs] = [check?.meal.mealType, check?.dueMs];
  useEffect(() => {
    let isCurrent = true;
    // Cancelled first, since a time that has moved into the past schedules nothing to replace the old one.
    cancelMeterReminder()
      .then(() => (isCurrent && mealType && dueMs ? scheduleMeterReminder(mealType, dueMs) : undefined))
      .catch(() => {});
    return () => {
      isCurrent = false;
    };
  }, [mealType, dueMs]);
}

export function useCoachingChores(): void {
  const { store, token } = useWorkspace();
  useEffect(() => void raiseAlerts({ store, token }), [store, token]);
  useMeterReminder();
}
