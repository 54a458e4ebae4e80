import { Courier } from '@metabolic/core/coaching/courier';
import type { Account } from '@metabolic/core/schemas/account';
import type { ServerEvent } from '@metabolic/core/schemas/coaching';
import { focusManager, onlineManager, type QueryKey } from '@tanstack/react-query';
import { coachingKeys, fetchMessages } from '@/services/coaching';
import { serverUrl } from '@/services/serverUrl';
import { createSocket } from '@/services/socket';
import type { Workspace } from '../account/workspace';
import { observable, type Observable } from '../observable';

/** Events come in bursts, such as one for each message read. */
const GATHER_MS = 100;

export interface Messenger {
  courier: Courier;
  /** True from a lost or failed connection until the next is ready. */
  isDown: Observable<boolean>;
  /** Keeps the socket up while there is a network. Returns the way to stop. */
  run: () => () => void;
}

function outdatedBy(event: ServerEvent): QueryKey[] {
  switch (event.type) {
    case 'ready':
      return [coachingKeys.all, ['account']];
    case 'message.new':
    case 'message.status':
      return [coachingKeys.inbox];
    case 'appointment.changed':
      return [coachingKeys.appointments, coachingKeys.slots];
    case 'member.changed':
      return [
        coachingKeys.member(event.memberId),
        coachingKeys.inbox,
        coachingKeys.appointments,
        coachingKeys.slots,
      ];
    // If the session has ended or the role has changed, asking for the account acts on that.
    case 'error':
      return event.tempId === undefined ? [['account']] : [];
    default:
      return [];
  }
}

export function createMessenger(
  { token, store, api, queryClient }: Omit<Workspace, 'syncer'>,
  account: Pick<Account, 'userId' | 'role'>,
): Messenger {
  const isDown = observable(false);
  const refreshes = new Map<string, ReturnType<typeof setTimeout>>();
  let isRunning = false;

  function refreshSoon(queryKey: QueryKey): void {
    const name = queryKey.join();
    const refresh = (): void => {
      refreshes.delete(name);
      // A first fetch that is under way would otherwise be taken for the fresh answer.
      void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
    };
    if (!refreshes.has(name)) refreshes.set(name, setTimeout(refresh, GATHER_MS));
  }

  const courier: Courier = new Courier(store, account, {
    send: (event) => socket.send(event),
    async fetchPage(threadId, before) {
      const page = await fetchMessages(api, threadId, before);
      // After signing out, a late answer must not be written to the erased store.
      if (!isRunning) throw new Error('The messenger has stopped');
      return page ?? undefined;
    },
  });

  const socket = createSocket(serverUrl(), token, {
    onEvent(event) {
      if (event.type === 'ready') isDown.set(false);
      outdatedBy(event).forEach(refreshSoon);
      return courier.receive(event);
    },
    onDown() {
      courier.disconnected();
      isDown.set(true);
    },
  });

  const followNetwork = (): void => (onlineManager.isOnline() ? socket.wake() : socket.sleep());

  return {
    courier,
    isDown,
    run() {
      isRunning = true;
      // A failure only leaves more history on the device than is needed.
      courier.trim().catch(() => {});
      followNetwork();
      const stops = [onlineManager.subscribe(followNetwork), focusManager.subscribe(followNetwork)];
      return () => {
        isRunning = false;
        stops.forEach((stop) => stop());
        refreshes.forEach((timer) => clearTimeout(timer));
        refreshes.clear();
        socket.sleep();
      };
    },
  };
}
