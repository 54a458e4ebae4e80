import { homeZoneOrUtc, knownZone } from '@metabolic/core/coaching/sharing';
import { ONLY_ID } from '@metabolic/core/sync/kinds';
import { logbookOf } from '@metabolic/core/sync/shelves';
import { MINUTE_MS } from '@metabolic/core/time/duration';
import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, type ReactNode } from 'react';
import { Copy } from '@/components/Copy';
import { EmptyState } from '@/components/EmptyState';
import { FetchState } from '@/components/FetchState';
import { RecordsContext, type RecordsSource } from '@/contexts/Records.context';
import { useWorkspace } from '@/contexts/Workspace.context';
import { coachingKeys, fetchSharedLogs } from '@/services/coaching';

/**
 * Makes the parts inside read the member's shared records, in the member's time zone. The records are held in
 * memory alone, and only while they are on screen.
 */
export function SharedRecords({ memberId, children }: { memberId: string; children: ReactNode }): ReactNode {
  const { api } = useWorkspace();
  const query = useQuery({
    queryKey: [...coachingKeys.member(memberId), 'logs'],
    queryFn: () => fetchSharedLogs(api, memberId),
    refetchInterval: MINUTE_MS,
    gcTime: 0,
  });
  const { data } = query;
  const source = useMemo((): RecordsSource | undefined => {
    const logbook = logbookOf(data?.records ?? []);
    if (!logbook.get('profile', ONLY_ID)) return undefined;
    return {
      records: { logbook, subscribe: () => () => {}, version: () => 0 },
      zone: homeZoneOrUtc(data?.zoneName),
    };
  }, [data]);
  const zoneName = knownZone(data?.zoneName) && data?.zoneName?.replaceAll('_', ' ');

  return (
    <>
      <FetchState query={query} offline={t('memberLogs.offline')} />
      {source && (
        <RecordsContext value={source}>
          {children}
          <Copy variant="caption" className="px-2 text-center">
            {zoneName ? t('memberLogs.zone', { zone: zoneName }) : t('memberLogs.zoneUnknown')}
          </Copy>
        </RecordsContext>
      )}
      {data !== undefined && !source && (
        <EmptyState icon={Lock} title={t('memberLogs.notShared')} message={t('memberLogs.notSharedHelp')} />
      )}
    </>
  );
}
