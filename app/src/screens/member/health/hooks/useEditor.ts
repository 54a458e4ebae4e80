import type { Kind } from '@metabolic/core/sync/kinds';
import type { Change } from '@metabolic/core/sync/logbook';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSave } from '@/hooks/useSave';

interface Editor {
  /** Saves, offers Undo and leaves. A failure keeps the form open. */
  finish: (changes: Change[], done: string) => Promise<void>;
  /** The action that deletes a record. Undefined for one that is not saved yet. */
  deleter: (kind: Kind, id: string | undefined, done: string) => (() => Promise<void>) | undefined;
}

export function useEditor(isDirty: boolean): Editor {
  const save = useSave();
  const leave = useLeaveGuard(isDirty);
  async function finish(changes: Change[], done: string): Promise<void> {
    if (await save(changes, done)) leave();
  }
  return {
    finish,
    deleter: (kind, id, done) =>
      id === undefined ? undefined : () => finish([{ kind, id, body: null }], done),
  };
}
