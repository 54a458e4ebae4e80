import type { ReactNode } from 'react';
import { useDeviceCollection } from '@/hooks/useDeviceCollection';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';

/** What runs for as long as a member is signed in, whichever screen shows. */
export function MemberChores(): ReactNode {
  useDeviceCollection();
  useNotificationTaps();
  return null;
}
