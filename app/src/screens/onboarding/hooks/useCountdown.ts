import { SECOND_MS } from '@metabolic/core/time/duration';
import { useSyncExternalStore } from 'react';

const TICK_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** Read from the clock, so it stays right while the app is in the background. */
export function useCountdown(untilMs: number): { seconds: number; time: string } {
  const seconds = useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((untilMs - Date.now()) / SECOND_MS)),
  );
  return { seconds, time: `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}` };
}
