import type { SignedIn } from '@metabolic/core/schemas/account';
import { createContext, use } from 'react';
import type { Workspace } from '@/lib/account/workspace';

export const WorkspaceContext = createContext<(Workspace & { account: SignedIn }) | undefined>(undefined);

export function useWorkspace(): Workspace & { account: SignedIn } {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error('Nobody is signed in');
  return workspace;
}
