import { INBOX_PAGE, type Inbox } from '@metabolic/core/schemas/coaching';
import { MINUTE_MS } from '@metabolic/core/time/duration';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMessenger } from '@/contexts/Messenger.context';
import { useWorkspace } from '@/contexts/Workspace.context';
import { coachingKeys, fetchInbox } from '@/services/coaching';

export function useInbox(search = '', limit = INBOX_PAGE): UseQueryResult<Inbox> {
  const { api } = useWorkspace();
  const { courier } = useMessenger();
  return useQuery({
    queryKey: [...coachingKeys.inbox, search, limit],
    queryFn: async () => {
      const inbox = await fetchInbox(api, search, limit);
      for (const { lastMessage } of inbox.threads.entries)
        if (lastMessage) courier.confirmDelivery(lastMessage);
      return inbox;
    },
    placeholderData: keepPreviousData,
    // Messages announce themselves, but a new low does not.
    refetchInterval: MINUTE_MS,
    gcTime: 0,
  });
}
