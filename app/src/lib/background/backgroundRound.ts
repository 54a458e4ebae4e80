import { SECOND_MS } from '@metabolic/core/time/duration';
import { currentWorkspace } from '../account/workspace';
import { raiseAlerts } from '../alerts/raiseAlerts';
import { refreshReminders } from '../notifier/reminders';
import { collectFromDevices } from './collectFromDevices';

/** iOS allows 30 seconds in all, and the upload needs some of them. */
const COLLECTING_LIMIT_MS = 20 * SECOND_MS;

/** What the app does when the system wakes it, with no screen mounted. False if nobody is signed in. */
export async function runBackgroundRound(): Promise<boolean> {
  const workspace = await currentWorkspace();
  if (!workspace) return false;
  // Started first, so that a slow source holds up no alert from a quick one.
  void raiseAlerts(workspace);
  await new Promise<void>((resolve) => {
    const limit = setTimeout(resolve, COLLECTING_LIMIT_MS);
    void collectFromDevices(workspace).then(() => {
      clearTimeout(limit);
      resolve();
    });
  });
  await raiseAlerts(workspace);
  // After the sync, which may bring another device's edits, and also when it fails, for a new time zone.
  await workspace.syncer.once().finally(() => refreshReminders(workspace));
  return true;
}
