import type { SignedIn } from '@metabolic/core/schemas/account';
import type { RecordStore } from '@metabolic/core/sync/recordStore';
import { QueryClient } from '@tanstack/react-query';
import { createApi, isWorthRetrying, type Api } from '@/services/api';
import { followDeviceZone } from '../deviceZone';
import { openUserStore } from '../store/userStores';
import { createSyncer, type Syncer } from '../sync/syncer';
import { endSession, session } from './session';

const QUERY_RETRIES = 2;

/** Everything that belongs to one sign-in. Nothing in it is shared with the next user. */
export interface Workspace {
  token: string;
  store: RecordStore;
  api: Api;
  queryClient: QueryClient;
  syncer: Syncer;
}

async function openWorkspace(signedIn: SignedIn): Promise<Workspace> {
  const store = await openUserStore(signedIn.userId);
  const api = createApi(signedIn.token, ({ code }) => {
    if (code === 'unauthorized') void endSession(signedIn, 'expired', false);
    if (code === 'account_deleted') void endSession(signedIn, 'deleted', true);
  });
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: (count, error) => count < QUERY_RETRIES && isWorthRetrying(error) } },
  });
  return { token: signedIn.token, store, api, queryClient, syncer: createSyncer(store, api, queryClient) };
}

let current: { token: string; workspace: Promise<Workspace> } | undefined;

export function workspaceFor(signedIn: SignedIn): Promise<Workspace> {
  if (current?.token !== signedIn.token) {
    current = { token: signedIn.token, workspace: openWorkspace(signedIn) };
    current.workspace.catch(() => (current = undefined));
  }
  return current.workspace;
}

/** For work with no screen mounted: the background task and notification actions. */
export async function currentWorkspace(): Promise<Workspace | undefined> {
  followDeviceZone();
  const signedIn = session.get();
  return signedIn && workspaceFor(signedIn);
}
