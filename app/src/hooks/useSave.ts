import type { RecordStore } from '@metabolic/core/sync/recordStore';
import { t } from 'i18next';
import { useCallback } from 'react';
import { showNotice } from '@/components/Notice';
import { useWorkspace } from '@/contexts/Workspace.context';
import { confirmByTouch } from '@/lib/haptics';

/**
 * Stores changes and resolves to their ids; with `done`, a toast says so and offers Undo.
 * A failure is shown and resolves to undefined, so the caller keeps its form open.
 */
export type Save = (
  changes: Parameters<RecordStore['save']>[0],
  done?: string,
) => Promise<string[] | undefined>;

export function useSave(): Save {
  const { store } = useWorkspace();
  return useCallback<Save>(
    async function save(changes, done?: string): Promise<string[] | undefined> {
      try {
        const { ids, undo } = await store.save(changes);
        if (done) {
          confirmByTouch();
          showNotice(done, { action: { label: t('common.undo'), onPress: () => void save(undo) } });
        }
        return ids;
      } catch {
        showNotice(t('common.saveFailed'), { failure: true });
        return undefined;
      }
    },
    [store],
  );
}
