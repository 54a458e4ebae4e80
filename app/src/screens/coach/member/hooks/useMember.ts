import type { CoachedMember, Inbox } from '@metabolic/core/schemas/coaching';
import { MINUTE_MS } from '@metabolic/core/time/duration';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useWorkspace } from '@/contexts/Workspace.context';
import { coachingKeys, fetchMember } from '@/services/coaching';

/** Its data is null once the member has deleted their account. */
export function useMember(memberId: string): UseQueryResult<CoachedMember | null> {
  const { api, queryClient } = useWorkspace();
  return useQuery({
    queryKey: [...coachingKeys.member(memberId), 'summary'],
    queryFn: () => fetchMember(api, memberId),
    refetchInterval: MINUTE_MS,
    // Offline too, the inbox knows whose thread this is.
    placeholderData: () =>
      queryClient
        .getQueriesData<Inbox>({ queryKey: coachingKeys.inbox })
        .flatMap(([, inbox]) => (inbox ? [...inbox.threads.entries, ...inbox.attention.entries] : []))
        .find(({ id }) => id === memberId),
  });
}
