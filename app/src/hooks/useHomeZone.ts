import { sharesLogs, shouldReportZone } from '@metabolic/core/coaching/sharing';
import { ONLY_ID } from '@metabolic/core/sync/kinds';
import type { Change } from '@metabolic/core/sync/logbook';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { z } from 'zod';
import { useWorkspace } from '@/contexts/Workspace.context';
import { deviceZone } from '@/lib/clock';
import { deviceValue } from '@/lib/store/deviceValue';
import { useLogbook } from './useLogbook';
import { useMinute } from './useTime';

const lastSeenZone = deviceValue('lastSeenZone', z.string());

/** While the member shares their logs, tells the server their time zone, so that a coach sees their days. */
export function useHomeZone(): void {
  const { store } = useWorkspace();
  const isSharing = sharesLogs(useLogbook('sharing'));
  const offsetMinutes = deviceZone(useMinute());
  useEffect(() => {
    const device = isSharing && getCalendars()[0].timeZone;
    if (!device) return;
    store
      .save((logbook): Change[] => {
        const zones = {
          device,
          lastSeenHere: lastSeenZone.read(logbook),
          stored: logbook.get('homeZone', ONLY_ID)?.name,
        };
        const report: Change[] = shouldReportZone(zones)
          ? [{ kind: 'homeZone', body: { name: device } }]
          : [];
        return [...report, lastSeenZone.change(device)];
      })
      // It is tried again at the next launch.
      .catch(() => {});
  }, [store, isSharing, offsetMinutes]);
}
