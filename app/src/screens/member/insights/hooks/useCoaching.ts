import { everydayFoods } from '@metabolic/catalog/everydayFoods';
import type { Setting } from '@metabolic/core/insights/feed';
import { useEffect, useState } from 'react';
import { useMinute, useZone } from '@/hooks/useTime';
import { afterPaint } from '@/lib/afterPaint';

/**
 * Runs a coaching rule once the screen has been painted, so that neither launch nor Save waits for it.
 * Undefined until the first run; after that the last result stands until the next is ready.
 */
export function useCoaching<Book, Result>(
  logbook: Book,
  rule: (logbook: Book, setting: Setting) => Result,
): { result: Result } | undefined {
  const nowMs = useMinute();
  const zone = useZone();
  const [latest, setLatest] = useState<{ result: Result }>();
  useEffect(
    () => afterPaint(() => setLatest({ result: rule(logbook, { nowMs, zone, catalogue: everydayFoods() }) })),
    [logbook, rule, nowMs, zone],
  );
  return latest;
}
