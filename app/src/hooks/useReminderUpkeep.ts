import { REMINDER_KINDS } from '@metabolic/core/schedule/series';
import { useDeferredValue, useEffect } from 'react';
import { useWorkspace } from '@/contexts/Workspace.context';
import { refreshReminders } from '@/lib/notifier/reminders';
import { useLogbook } from './useLogbook';
import { useNotificationAccess } from './useNotificationAccess';
import { useMinute } from './useTime';

/** Works the reminders out again after an edit, a sync or a change of permission, and each minute. */
export function useReminderUpkeep(): void {
  const workspace = useWorkspace();
  // The screen shows a save first.
  const logbook = useDeferredValue(useLogbook(...REMINDER_KINDS));
  const { status } = useNotificationAccess();
  const minute = useMinute();
  useEffect(() => {
    // What failed is tried again in a minute.
    refreshReminders(workspace).catch(() => {});
  }, [workspace, logbook, status, minute]);
}
