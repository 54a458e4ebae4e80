import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { afterPaint } from '@/lib/afterPaint';
import { isSheetOpen } from '@/lib/navigationRef';
import { observable } from '@/lib/observable';
import { RecordsContext, useRecordsSource, type RecordsSource } from './Records.context';

/** Its children read the same records, but hear of a write only after the next frame that shows their screen. */
export function LateRecords({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const { records, zone } = useRecordsSource();
  const [told] = useState(() => observable(0));
  useEffect(() => {
    const isShowing = (): boolean => navigation.isFocused() || isSheetOpen();
    const tell = (): unknown => afterPaint(() => isShowing() && told.set(told.get() + 1));
    const stops = [records.subscribe(tell), navigation.addListener('focus', tell)];
    return () => stops.forEach((stop) => stop());
  }, [records, navigation, told]);

  const source = useMemo<RecordsSource>(
    () => ({
      zone,
      records: {
        logbook: records.logbook,
        version: (kind) => records.version(kind),
        subscribe: told.subscribe,
      },
    }),
    [records, zone, told],
  );
  return <RecordsContext value={source}>{children}</RecordsContext>;
}
