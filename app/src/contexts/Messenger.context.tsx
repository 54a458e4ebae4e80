import { createContext, use, useEffect, useMemo, type ReactNode } from 'react';
import { createMessenger, type Messenger } from '@/lib/messaging/messenger';
import { useWorkspace } from './Workspace.context';

const MessengerContext = createContext<Messenger | undefined>(undefined);

/** Holds the socket open for as long as it is mounted. */
export function MessengerProvider({ children }: { children: ReactNode }): ReactNode {
  const { token, store, api, queryClient, account } = useWorkspace();
  const { userId, role } = account;
  const messenger = useMemo(
    () => createMessenger({ token, store, api, queryClient }, { userId, role }),
    [token, store, api, queryClient, userId, role],
  );
  useEffect(() => messenger.run(), [messenger]);
  return <MessengerContext value={messenger}>{children}</MessengerContext>;
}

export function useMessenger(): Messenger {
  const messenger = use(MessengerContext);
  if (!messenger) throw new Error('No messenger is running');
  return messenger;
}
