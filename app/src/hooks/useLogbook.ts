import { ONLY_ID, type Entry, type Kind } from '@metabolic/core/sync/kinds';
import type { Logbook } from '@metabolic/core/sync/logbook';
import { useMemo, useSyncExternalStore } from 'react';
import { useRecordsSource } from '@/contexts/Records.context';
import { screenClock } from '@/lib/clock';

/** Reads records of these kinds at once. The result is a new object whenever one changes, so it can key a `useMemo`. */
export function useLogbook<K extends Kind>(...kinds: K[]): Logbook<K> & { changedMs: number } {
  const { records } = useRecordsSource();
  const version = useSyncExternalStore(records.subscribe, () =>
    kinds.reduce((sum, kind) => sum + records.version(kind), 0),
  );
  return useMemo(() => ({ ...records.logbook, version, changedMs: screenClock.get() }), [records, version]);
}

/** For screens behind onboarding, where a profile always exists. */
export function useProfile(): Entry<'profile'> {
  const logbook = useLogbook('profile');
  const profile = useMemo(() => logbook.get('profile', ONLY_ID), [logbook]);
  if (!profile) throw new Error('Onboarding is not finished');
  return profile;
}
