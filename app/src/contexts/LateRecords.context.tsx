import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { afterPaint } from '@/lib/afterPaint';
import { observable } from '@/lib/observable';
import { RecordsContext, useRecordsSource, type RecordsSource } from './Records.context';

/** Its children read the same records, but hear of a write only after the frame that shows it elsewhere. */
export function LateRecords({ children }: { children: ReactNode }): ReactNode {
  const { records, zone } = useRecordsSource();
  const [writes] = useState(() => observable(0));
  useEffect(() => records.subscribe(() => afterPaint(() => writes.set(writes.get() + 1))), [records, writes]);
  const source = useMemo<RecordsSource>(
    () => ({
      zone,
      records: {
        logbook: records.logbook,
        version: (kind) => records.version(kind),
        subscribe: writes.subscribe,
      },
    }),
    [records, zone, writes],
  );
  return <RecordsContext value={source}>{children}</RecordsContext>;
}
