import type { Trigger } from '@metabolic/core/schedule/trigger';

export type NotificationAccess = 'unasked' | 'granted' | 'denied' | 'unavailable';

/** Android's channel and iOS's category. The member can silence each channel in Android's Settings. */
export type Channel = 'doses' | 'reminders' | 'glucose';

type Routes = ReactNavigation.RootParamList;

/** A tab is `{ name: 'Tabs', params: { screen: 'Glucose' } }`. */
export type Destination = { [Name in keyof Routes]: { name: Name; params?: Routes[Name] } }[keyof Routes];

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier one. */
  id: string;
  channel: Channel;
  /** Shows on a locked screen. */
  title: string;
  /** Hidden on a locked screen, where the phone is set to hide it. */
  body: string;
  /** The screen that a tap opens. */
  opens: Destination;
  /** Plain JSON, handed back with the member's answer. */
  subject?: unknown;
}

export interface NotificationAnswer extends Pick<LocalNotification, 'opens' | 'subject'> {
  /** `taken` and `skipped` are the buttons of a dose. */
  action: 'open' | 'taken' | 'skipped';
  shownAtMs: number;
}

/** On-device notifications. Without permission, `schedule` and `deliver` show nothing and do not fail. */
export interface Notifier {
  permission: () => Promise<NotificationAccess>;
  requestPermission: () => Promise<NotificationAccess>;
  schedule: (notification: LocalNotification, trigger: Trigger) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Shows it now. */
  deliver: (notification: LocalNotification) => Promise<void>;
  scheduledIds: () => Promise<string[]>;
  /** Takes away the notifications on show whose subject passes the test. */
  dismiss: (isDone: (subject: unknown, shownAtMs: number) => boolean) => Promise<void>;
  /** Cancels and dismisses everything. */
  clear: () => Promise<void>;
  /** Call once, as the bundle loads: an answer may be what started the app. Each answer arrives once. */
  onAnswer: (handle: (answer: NotificationAnswer) => Promise<void>) => void;
}
