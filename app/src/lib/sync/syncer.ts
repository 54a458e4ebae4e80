import { exchangeRecords } from '@metabolic/core/sync/exchange';
import type { RecordStore } from '@metabolic/core/sync/recordStore';
import { MINUTE_MS } from '@metabolic/core/time/duration';
import { focusManager, MutationObserver, onlineManager, type QueryClient } from '@tanstack/react-query';
import { isWorthRetrying, refusalOfContent, type Api } from '@/services/api';
import { postSync } from '@/services/sync';
import { observable, type Observable } from '../observable';

/** Lets the screen show a save before its upload is prepared. */
const AFTER_SAVE_MS = 100;

export interface Syncer {
  /** True from a failed exchange until one succeeds. */
  failing: Observable<boolean>;
  /** One exchange, with no retry: for the background task and for signing out. */
  once: () => Promise<void>;
  /** Syncs now, then on each save, reconnection, return to the foreground and minute. Returns the way to stop. */
  run: () => () => void;
}

export function createSyncer(store: RecordStore, api: Api, queryClient: QueryClient): Syncer {
  const failing = observable(false);
  let running: Promise<unknown> = Promise.resolve();

  /** Exchanges run one at a time. */
  function enqueue(stillWanted: () => boolean): Promise<void> {
    const exchange = running.then(async () => {
      if (!stillWanted()) return;
      await exchangeRecords(store, (request) => postSync(api, request), refusalOfContent);
      failing.set(false);
    });
    running = exchange.catch(() => failing.set(true));
    return exchange;
  }

  // A newer request replaces one that is waiting to retry, so a save never sits out a back-off.
  let newest = 0;
  const upload = new MutationObserver(queryClient, {
    mutationFn: (request: number) => enqueue(() => request === newest),
    retry: (_, error) => isWorthRetrying(error),
    gcTime: 0,
  });
  const request = (): void => {
    // `failing` reports the failure, and the records stay queued.
    if (onlineManager.isOnline()) upload.mutate(++newest).catch(() => {});
  };

  let pause: ReturnType<typeof setTimeout> | undefined;
  function requestSoon(): void {
    clearTimeout(pause);
    // Android fires no timers for an app in the background, where a sensor still brings readings.
    if (focusManager.isFocused()) pause = setTimeout(request, AFTER_SAVE_MS);
    else request();
  }

  return {
    failing,
    once: () => enqueue(() => true),
    run: () => {
      request();
      const timer = setInterval(() => focusManager.isFocused() && request(), MINUTE_MS);
      const stops = [
        store.subscribe(() => store.listUnsent().some(({ refusal }) => !refusal) && requestSoon()),
        onlineManager.subscribe(request),
        focusManager.subscribe(request),
      ];
      return () => {
        newest++;
        clearTimeout(pause);
        clearInterval(timer);
        stops.forEach((stop) => stop());
      };
    },
  };
}
