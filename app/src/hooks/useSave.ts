import type { RecordStore } from '@metabolic/core/sync/recordStore';
import { guardedUndo } from '@metabolic/core/sync/undo';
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
          const stillUndoing = guardedUndo(store.logbook, undo);
          const onPress = (): void =>
            void save(() => {
              const undoing = stillUndoing();
              if (undoing.length === 0) showNotice(t('common.undoOvertaken'), { failure: true });
              return undoing;
            });
          showNotice(done, { action: undo.length > 0 ? { label: t('common.undo'), onPress } : undefined });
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
