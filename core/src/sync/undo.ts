import { rulesOf, type Kind } from './kinds';
import type { Change, Logbook } from './logbook';

/**
 * Call it as a save ends, with that save's `undo`. The function returned gives the changes that still undo it: none
 * once a later edit or a sync has changed one of its records, since they would throw that away.
 */
export function guardedUndo(logbook: Logbook<Kind>, undo: readonly Change[]): () => Change[] {
  const stateOf = ({ kind, id = '' }: Change): string | undefined => JSON.stringify(logbook.get(kind, id));
  const saved = undo.map(stateOf);
  return () => {
    const overtaken = undo.filter((change, index) => stateOf(change) !== saved[index]);
    // A draft that has moved on is left alone, and does not hold up the log that was saved with it.
    const isBlocked = overtaken.some(({ kind }) => !rulesOf(kind).deviceOnly);
    return isBlocked ? [] : undo.filter((change) => !overtaken.includes(change));
  };
}
