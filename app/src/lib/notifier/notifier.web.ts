import { nextFiringMs } from '@metabolic/core/schedule/trigger';
import { MINUTE_MS } from '@metabolic/core/time/duration';
import { deviceZone } from '../clock';
import type { LocalNotification, NotificationAccess, NotificationAnswer, Notifier } from './notifier.types';

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const onShow = new Map<string, { shown: Notification; subject: unknown; shownAtMs: number }>();
let handleAnswer: ((answer: NotificationAnswer) => Promise<void>) | undefined;

function access(): NotificationAccess {
  if (typeof Notification === 'undefined') return 'unavailable';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

function show({ id, title, body, opens, subject }: LocalNotification): void {
  if (access() !== 'granted') return;
  const shownAtMs = Date.now();
  onShow.get(id)?.shown.close();
  const shown = new Notification(title, { body });
  onShow.set(id, { shown, subject, shownAtMs });
  shown.onclick = () => {
    window.focus();
    shown.close();
    void handleAnswer?.({ action: 'open', opens, subject, shownAtMs });
  };
}

function stopTimer(id: string): void {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

/** A page's notifications have no buttons, and fire only while it is open. */
export const notifier: Notifier = {
  permission: async () => access(),

  async requestPermission() {
    if (access() === 'unasked') await Notification.requestPermission();
    return access();
  },

  async schedule(notification, trigger) {
    stopTimer(notification.id);
    // Timers stand still while the computer sleeps, so the wait is checked against the clock each minute.
    const waitFor = (dueMs: number | undefined): void => {
      if (dueMs === undefined) return stopTimer(notification.id);
      const check = (): void => {
        if (Date.now() < dueMs) return waitFor(dueMs);
        waitFor(nextFiringMs(trigger, Date.now(), deviceZone));
        show(notification);
      };
      timers.set(notification.id, setTimeout(check, Math.min(dueMs - Date.now(), MINUTE_MS)));
    };
    waitFor(nextFiringMs(trigger, Date.now(), deviceZone));
  },

  cancel: async (id) => stopTimer(id),

  deliver: async (notification) => show(notification),

  scheduledIds: async () => [...timers.keys()],

  async dismiss(isDone) {
    onShow.forEach(({ shown, subject, shownAtMs }) => isDone(subject, shownAtMs) && shown.close());
  },

  async clear() {
    [...timers.keys()].forEach(stopTimer);
    onShow.forEach(({ shown }) => shown.close());
    onShow.clear();
  },

  onAnswer(handle) {
    handleAnswer = handle;
  },
};
