import type { SignedIn } from '@metabolic/core/schemas/account';
import { ONLY_ID } from '@metabolic/core/sync/kinds';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { RecordsContext } from '@/contexts/Records.context';
import { useWorkspace, WorkspaceContext } from '@/contexts/Workspace.context';
import { useFreshAccount } from '@/hooks/useFreshAccount';
import { useLogbook } from '@/hooks/useLogbook';
import { workspaceFor, type Workspace } from '@/lib/account/workspace';
import { deviceZone } from '@/lib/clock';
import { RestoringScreen } from '@/screens/account/Restoring.screen';
import { OnboardingScreen } from '@/screens/onboarding/Onboarding.screen';
import { MemberChores } from './MemberChores';
import { RoleNavigator } from './RoleNavigator';

function AccountGate(): ReactNode {
  const { account, syncer } = useWorkspace();
  const hasProfile = useLogbook('profile').get('profile', ONLY_ID) !== undefined;
  useEffect(() => syncer.run(), [syncer]);
  useFreshAccount();

  if (account.role === 'coach') return <RoleNavigator role="coach" />;
  if (!hasProfile) return account.isNew ? <OnboardingScreen /> : <RestoringScreen />;
  return (
    <>
      <RoleNavigator role="member" />
      <MemberChores />
    </>
  );
}

function OpenAccount({ workspace, account }: { workspace: Workspace; account: SignedIn }): ReactNode {
  const withAccount = useMemo(() => ({ ...workspace, account }), [workspace, account]);
  const source = useMemo(() => ({ records: workspace.store, zone: deviceZone }), [workspace]);
  return (
    <WorkspaceContext value={withAccount}>
      <QueryClientProvider client={workspace.queryClient}>
        <RecordsContext value={source}>
          <AccountGate />
        </RecordsContext>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

/** Opens the device's store, and never waits for the network. */
export function SignedInApp({ account }: { account: SignedIn }): ReactNode {
  const [workspace, setWorkspace] = useState<Workspace>();
  useEffect(() => {
    // Thrown from a state update, a failure reaches the crash screen.
    workspaceFor(account).then(setWorkspace, (error: unknown) =>
      setWorkspace(() => {
        throw error;
      }),
    );
  }, [account]);
  return workspace && <OpenAccount workspace={workspace} account={account} />;
}
