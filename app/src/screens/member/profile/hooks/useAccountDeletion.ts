import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { askToConfirm } from '@/components/confirm';
import { showNotice } from '@/components/Notice';
import { useWorkspace } from '@/contexts/Workspace.context';
import { endSession } from '@/lib/account/session';
import { eraseAccount } from '@/services/account';
import { failureCode } from '@/services/api';

/** The device is erased only once the server has erased its side. */
export function useAccountDeletion(): { start: () => Promise<void>; busy: boolean } {
  const { api, account } = useWorkspace();
  const { mutate, isPending } = useMutation({
    mutationFn: () => eraseAccount(api),
    // Offline it must fail now, and not wait to run when the member no longer expects it.
    networkMode: 'always',
    onError: (error) => {
      const code = failureCode(error);
      // An earlier try got through, and this answer has already ended the session.
      if (code === 'account_deleted') return;
      showNotice(t(code === 'unreachable' ? 'profile.deletion.offline' : 'profile.deletion.failed'), {
        failure: true,
      });
    },
    onSuccess: () => void endSession(account, 'deleted', true),
  });

  async function start(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('profile.deletion.title'),
      message: t('profile.deletion.message'),
      confirmLabel: t('profile.deletion.confirm'),
    });
    if (confirmed) mutate();
  }
  return { start, busy: isPending };
}
