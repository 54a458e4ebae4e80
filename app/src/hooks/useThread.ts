import { queuedMessages, unreadMessages, type QueuedMessage } from '@metabolic/core/coaching/thread';
import type { Message } from '@metabolic/core/schemas/coaching';
import { useMemo } from 'react';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useLogbook } from './useLogbook';

export interface ThreadView {
  messages: Message[];
  queued: QueuedMessage[];
  unread: number;
}

/** What this device holds of a thread, oldest first. */
export function useThread(threadId: string): ThreadView {
  const logbook = useLogbook('thread', 'queuedMessage');
  const { role } = useWorkspace().account;
  return useMemo(() => {
    const thread = logbook.get('thread', threadId);
    return {
      messages: thread?.messages ?? [],
      queued: queuedMessages(logbook).filter((each) => each.threadId === threadId),
      unread: thread ? unreadMessages(thread, role).length : 0,
    };
  }, [logbook, threadId, role]);
}
