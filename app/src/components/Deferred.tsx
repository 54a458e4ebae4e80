import { useDeferredValue, type ReactNode } from 'react';
import { LateRecords } from '@/contexts/LateRecords.context';

/** Draws its children, and any change to them or their records, after the rest. For the lower part of a screen. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return <LateRecords>{useDeferredValue(children, null)}</LateRecords>;
}
