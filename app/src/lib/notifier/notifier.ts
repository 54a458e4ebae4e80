import type { Trigger } from '@metabolic/core/schedule/trigger';
import { SECOND_MS } from '@metabolic/core/time/duration';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { registerChannels } from './channels';
import type { LocalNotification, NotificationAccess, Notifier } from './notifier.types';

const ANSWER_TASK = 'notification-answer';

type Carried = Pick<LocalNotification, 'opens' | 'subject'>;

function nativeTrigger(trigger: Trigger, channelId: string): Notifications.NotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  if ('atMs' in trigger) return { type: DATE, date: trigger.atMs, channelId };
  const at = { hour: Number(trigger.time.slice(0, 2)), minute: Number(trigger.time.slice(3)), channelId };
  // The library counts weekdays from 1.
  return trigger.weekday === undefined
    ? { type: DAILY, ...at }
    : { type: WEEKLY, weekday: trigger.weekday + 1, ...at };
}

async function post(
  { id, channel, title, body, opens, subject }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  if ((await Notifications.getPermissionsAsync()).status !== 'granted') return;
  await registerChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: { opens, ...(subject !== undefined && { subject }) },
      ...(channel === 'doses' && { categoryIdentifier: channel }),
    },
    trigger,
  });
}

/** A background task gets the data as text, which the library parses only for listeners. */
function carriedBy({ request: { content } }: Notifications.Notification): Carried {
  const data: unknown =
    content.data ?? JSON.parse('dataString' in content ? String(content.dataString) : '{}');
  return data as Carried;
}

/** iOS reports seconds, and Android milliseconds. */
const shownAtMs = ({ date }: Notifications.Notification): number =>
  Platform.OS === 'ios' ? date * SECOND_MS : date;

let wasRefused = false;

// Android reports "denied" before it has asked, and tells the two apart only by whether it may ask.
function accessFrom({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationAccess {
  if (status === 'granted') return 'granted';
  return canAskAgain && !wasRefused ? 'unasked' : 'denied';
}

export const notifier: Notifier = {
  permission: async () => accessFrom(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await registerChannels();
    const answer = await Notifications.requestPermissionsAsync();
    wasRefused = answer.status !== 'granted';
    return accessFrom(answer);
  },

  async schedule(notification, trigger) {
    // iOS throws for a date that has passed.
    if ('atMs' in trigger && trigger.atMs < Date.now() + SECOND_MS) return;
    await post(notification, nativeTrigger(trigger, notification.channel));
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  deliver: (notification) => post(notification, { channelId: notification.channel }),

  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async dismiss(isDone) {
    for (const shown of await Notifications.getPresentedNotificationsAsync()) {
      if (isDone(shown.request.content.data?.subject, shownAtMs(shown))) {
        await Notifications.dismissNotificationAsync(shown.request.identifier);
      }
    }
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onAnswer(handle) {
    // One press can arrive three ways: as the last response, to the listener and to the task.
    const handled = new Map<string, Promise<void>>();
    const receive = ({
      notification,
      actionIdentifier,
    }: Notifications.NotificationResponse): Promise<void> => {
      const key = [notification.request.identifier, notification.date, actionIdentifier].join();
      const action =
        actionIdentifier === 'taken' || actionIdentifier === 'skipped' ? actionIdentifier : 'open';
      const handling =
        handled.get(key) ??
        handle({ ...carriedBy(notification), action, shownAtMs: shownAtMs(notification) });
      handled.set(key, handling);
      Notifications.clearLastNotificationResponse();
      return handling;
    };

    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    Notifications.addNotificationResponseReceivedListener(receive);
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) void receive(launchedBy);

    if (Platform.OS !== 'android') return;
    defineTask<Notifications.NotificationTaskPayload>(ANSWER_TASK, async ({ data }) => {
      if ('actionIdentifier' in data) await receive(data);
    });
    void Notifications.registerTaskAsync(ANSWER_TASK);
  },
};
