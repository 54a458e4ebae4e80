import type { ReactNode } from 'react';
import { useCoachingChores } from '@/hooks/insights/useCoachingChores';
import { useDeviceCollection } from '@/hooks/useDeviceCollection';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';

/** What runs for as long as a member is signed in, whichever screen shows. */
export function MemberChores(): ReactNode {
  useCoachingChores();
  useDeviceCollection();
  useNotificationTaps();
  return null;
}
