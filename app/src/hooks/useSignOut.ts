import { t } from 'i18next';
import { askToConfirm } from '@/components/confirm';
import { useWorkspace } from '@/contexts/Workspace.context';
import { endSession } from '@/lib/account/session';
import { revokeToken } from '@/services/account';
import { mealDrafts } from './useMealDrafts';

/** Leaves nothing on the device, except logs and messages that the server has not got: those wait for the same user. */
export function useSignOut(): () => Promise<void> {
  const { account, api, store } = useWorkspace();
  return async () => {
    const count = store.countUnsent();
    const warning =
      count > 0
        ? { title: t('account.unsentTitle', { count }), message: t('account.unsentMessage') }
        : mealDrafts(store.logbook).length > 0 && {
            title: t('account.draftTitle'),
            message: t('account.draftMessage'),
          };
    if (warning && !(await askToConfirm({ ...warning, confirmLabel: t('account.signOutAnyway') }))) return;
    await endSession(account, 'signedOut', true);
    // Offline, the token is simply forgotten.
    revokeToken(api).catch(() => {});
  };
}
