import type { ReactNode } from 'react';
import { useDeviceCollection } from '@/hooks/useDeviceCollection';

/** What runs for as long as a member is signed in, whichever screen shows. */
export function MemberChores(): ReactNode {
  useDeviceCollection();
  return null;
}
