import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useWorkspace } from '@/contexts/Workspace.context';
import { saveSession, session } from '@/lib/account/session';
import { fetchAccount } from '@/services/account';

/** Follows the server when the role changes, or when onboarding was finished elsewhere. */
export function useFreshAccount(): void {
  const { api, account } = useWorkspace();
  const { data } = useQuery({ queryKey: ['account'], queryFn: () => fetchAccount(api) });
  useEffect(() => {
    const changed = data && (data.role !== account.role || data.isNew !== account.isNew);
    if (changed && session.get() === account) saveSession({ ...account, ...data });
  }, [data, account]);
}
