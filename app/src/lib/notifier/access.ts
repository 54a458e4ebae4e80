import { observable } from '../observable';
import { notifier } from './notifier';
import type { NotificationAccess } from './notifier.types';

export const notificationAccess = observable<NotificationAccess>('unasked');

export const refreshNotificationAccess = async (): Promise<void> =>
  notificationAccess.set(await notifier.permission());

export async function requestNotificationAccess(): Promise<NotificationAccess> {
  notificationAccess.set(await notifier.requestPermission());
  return notificationAccess.get();
}
