import type { ReactNode } from 'react';
import { useCoachingChores } from '@/hooks/insights/useCoachingChores';
import { useDeviceCollection } from '@/hooks/useDeviceCollection';
import { useHomeZone } from '@/hooks/useHomeZone';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';
import { useReminderUpkeep } from '@/hooks/useReminderUpkeep';

/** What runs for as long as a member is signed in, whichever screen shows. */
export function MemberChores(): ReactNode {
  useCoachingChores();
  useDeviceCollection();
  useNotificationTaps();
  useReminderUpkeep();
  useHomeZone();
  return null;
}
