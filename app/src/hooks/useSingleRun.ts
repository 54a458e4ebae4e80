import { useRef } from 'react';

/** Ignores calls while one is under way, so that a double tap saves once. */
export function useSingleRun(action: () => unknown): () => Promise<void> {
  const running = useRef(false);
  return async () => {
    if (running.current) return;
    running.current = true;
    try {
      await action();
    } finally {
      running.current = false;
    }
  };
}
