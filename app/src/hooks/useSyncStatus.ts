import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useObservable } from './useObservable';

const subscribeToNetwork = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

/** True with no network, and while the server is not answering. */
export function useOffline(): boolean {
  const failing = useObservable(useWorkspace().syncer.failing);
  return !useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline()) || failing;
}

export function useUnsentCounts(): { waiting: number; refused: number } {
  const { store } = useWorkspace();
  const count = (refused: boolean): number =>
    store.listUnsent().filter(({ refusal }) => Boolean(refusal) === refused).length;
  return {
    waiting: useSyncExternalStore(store.subscribe, () => count(false)),
    refused: useSyncExternalStore(store.subscribe, () => count(true)),
  };
}
