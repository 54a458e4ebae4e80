import { useDeferredValue, useState, type ReactNode } from 'react';
import { LateRecords } from '@/contexts/LateRecords.context';

/** Draws its children, and any change to them or their records, after the rest. For the lower part of a screen. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  // React would start from the first value again whenever a frozen tab returns, and so rebuild the children.
  const [hasShown, setHasShown] = useState(false);
  const shown = useDeferredValue(children, hasShown ? undefined : null);
  if (shown !== null && !hasShown) setHasShown(true);
  return <LateRecords>{shown}</LateRecords>;
}
