import { SECOND_MS } from '@metabolic/core/time/duration';
import { currentWorkspace } from '../account/workspace';
import { collectFromDevices } from './collectFromDevices';

/** iOS allows 30 seconds in all, and the upload needs some of them. */
const COLLECTING_LIMIT_MS = 20 * SECOND_MS;

/** What the app does when the system wakes it, with no screen mounted. False if nobody is signed in. */
export async function runBackgroundRound(): Promise<boolean> {
  const workspace = await currentWorkspace();
  if (!workspace) return false;
  await new Promise<void>((resolve) => {
    const limit = setTimeout(resolve, COLLECTING_LIMIT_MS);
    void collectFromDevices(workspace).then(() => {
      clearTimeout(limit);
      resolve();
    });
  });
  await workspace.syncer.once();
  return true;
}
