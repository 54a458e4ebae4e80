import { MINUTE_MS } from '@metabolic/core/time/duration';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWorkspace } from '@/contexts/Workspace.context';
import { scheduleBackgroundRounds } from '@/lib/background/backgroundTask';
import { collectFromDevices } from '@/lib/background/collectFromDevices';

/** A sensor's usual interval. */
const WHILE_OPEN_MS = 5 * MINUTE_MS;

/** Reads the sensor and the health store on opening, on each return, while open and in the background. */
export function useDeviceCollection(): void {
  const { store, token } = useWorkspace();
  useEffect(() => {
    const collect = (): void => void collectFromDevices({ store, token });
    const collectIfInFront = (): unknown => focusManager.isFocused() && collect();
    collect();
    // Refused where the member has turned background refresh off, which leaves the other occasions.
    scheduleBackgroundRounds().catch(() => {});
    const timer = setInterval(collectIfInFront, WHILE_OPEN_MS);
    const stop = focusManager.subscribe(collectIfInFront);
    return () => {
      clearInterval(timer);
      stop();
    };
  }, [store, token]);
}
