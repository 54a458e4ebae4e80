import { REMINDER_KINDS } from '@metabolic/core/schedule/series';
import { MINUTE_MS } from '@metabolic/core/time/duration';
import { useEffect } from 'react';
import { useWorkspace } from '@/contexts/Workspace.context';
import { deviceZone } from '@/lib/clock';
import { refreshReminders } from '@/lib/notifier/reminders';
import { useLogbook } from './useLogbook';
import { useNotificationAccess } from './useNotificationAccess';
import { useNow } from './useTime';

/** Works the reminders out again after an edit or a sync, a change of permission or time zone, and each minute. */
export function useReminderUpkeep(): void {
  const workspace = useWorkspace();
  const logbook = useLogbook(...REMINDER_KINDS);
  const { status } = useNotificationAccess();
  const nowMs = useNow();
  const [minute, offset] = [Math.floor(nowMs / MINUTE_MS), deviceZone(nowMs)];
  useEffect(() => {
    // What failed is tried again in a minute.
    refreshReminders(workspace).catch(() => {});
  }, [workspace, logbook, status, minute, offset]);
}
