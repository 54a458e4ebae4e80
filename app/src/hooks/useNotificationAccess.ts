import { useEffect } from 'react';
import { AppState } from 'react-native';
import {
  notificationAccess,
  refreshNotificationAccess,
  requestNotificationAccess,
} from '@/lib/notifier/access';
import type { NotificationAccess } from '@/lib/notifier/notifier.types';
import { useObservable } from './useObservable';

/** Looks again on each return to the app, since the member may have been to Settings. */
export function useNotificationAccess(): {
  status: NotificationAccess;
  request: () => Promise<NotificationAccess>;
} {
  useEffect(() => {
    void refreshNotificationAccess();
    const foreground = AppState.addEventListener('change', refreshNotificationAccess);
    return () => foreground.remove();
  }, []);
  return { status: useObservable(notificationAccess), request: requestNotificationAccess };
}
