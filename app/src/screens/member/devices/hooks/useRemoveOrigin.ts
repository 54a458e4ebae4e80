import type { Entry } from '@metabolic/core/sync/kinds';
import { t } from 'i18next';
import { askToConfirm } from '@/components/confirm';
import { showNotice } from '@/components/Notice';
import { useSave } from '@/hooks/useSave';

/** An origin's deletion is final on every device, so this one is asked about and not undone. */
export function useRemoveOrigin(): (origin: Entry<'glucoseOrigin'>) => Promise<void> {
  const save = useSave();
  return async ({ id, label }) => {
    const confirmed = await askToConfirm({
      title: t('devices.stored.removeTitle'),
      message: t('devices.stored.removeMessage', { name: label }),
      confirmLabel: t('devices.stored.remove'),
    });
    if (confirmed && (await save([{ kind: 'glucoseOrigin', id, body: null }]))) {
      showNotice(t('devices.stored.removed'));
    }
  };
}
