import { t } from 'i18next';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { useSignOut } from '@/hooks/useSignOut';
import { useOffline } from '@/hooks/useSyncStatus';
import { CenteredLayout } from '@/layouts/Centered.layout';

/** A member who finished onboarding elsewhere, until their profile arrives. */
export function RestoringScreen(): ReactNode {
  const offline = useOffline();
  const signOut = useSignOut();
  return (
    <CenteredLayout>
      <EmptyState
        icon={CloudDownload}
        title={t('account.restoringTitle')}
        message={t(offline ? 'account.restoringOffline' : 'account.restoringMessage')}
      >
        {offline ? (
          <PillButton variant="secondary" label={t('account.signOut')} onPress={signOut} />
        ) : (
          <LoadingState />
        )}
      </EmptyState>
    </CenteredLayout>
  );
}
