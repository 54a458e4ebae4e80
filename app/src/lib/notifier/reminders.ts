import { dosesCalledFor, type DoseBook, type ScheduledDose } from '@metabolic/core/medications/doses';
import { planReminders } from '@metabolic/core/schedule/reminders';
import { nextFiringMs, type Trigger } from '@metabolic/core/schedule/trigger';
import { doseCallSchema } from '@metabolic/core/schemas/reminder';
import { t } from 'i18next';
import { lastSessionEnd, session } from '../account/session';
import type { Workspace } from '../account/workspace';
import { deviceZone } from '../clock';
import { notifier } from './notifier';
import { reminderWords } from './reminderWords';

/** Sets reminders apart from the notifications that other features schedule. */
const PREFIX = 'reminder/';

// What this run of the app has handed to the system. It starts empty, since Android drops alarms on a force stop.
const placed = new Map<string, { signature: string; trigger: Trigger }>();
let lastJob: Promise<unknown> = Promise.resolve();

function inTurn(job: () => Promise<void>): Promise<void> {
  const done = lastJob.then(job);
  lastJob = done.catch(() => {});
  return done;
}

/** The unmarked doses that a notification asks for. Undefined if it is not about doses. */
export function dosesAskedBy(
  logbook: DoseBook,
  subject: unknown,
  shownAtMs: number,
): ScheduledDose[] | undefined {
  const call = doseCallSchema.safeParse(subject).data;
  return call && dosesCalledFor(logbook, call, { shownAtMs, nowMs: Date.now(), zone: deviceZone });
}

/** Makes the pending reminders match the records, and takes a dose's reminder off the screen once it is marked. */
export const refreshReminders = ({ token, store }: Pick<Workspace, 'token' | 'store'>): Promise<void> =>
  inTurn(async () => {
    if (session.get()?.token !== token) return;
    const access = await notifier.permission();
    const nowMs = Date.now();
    const { reminders } = planReminders(store.logbook, nowMs, deviceZone);
    const wanted = new Map(reminders.map((reminder) => [PREFIX + reminder.id, reminder]));

    for (const id of await notifier.scheduledIds()) {
      const trigger = placed.get(id)?.trigger;
      // A one-off whose time has just come may not have shown yet.
      const isFiring = trigger && nextFiringMs(trigger, nowMs, deviceZone) === undefined;
      if (!id.startsWith(PREFIX) || wanted.has(id) || isFiring) continue;
      await notifier.cancel(id);
      placed.delete(id);
    }
    for (const [id, { topic, trigger }] of wanted) {
      const notification = { id, ...reminderWords(topic) };
      // Android turns a wall time into an instant when it is scheduled, so a new offset needs a new alarm.
      const signature = JSON.stringify([notification, trigger, deviceZone(nowMs), access]);
      if (placed.get(id)?.signature === signature) continue;
      await notifier.schedule(notification, trigger);
      placed.set(id, { signature, trigger });
    }
    await notifier.dismiss(
      (subject, shownAtMs) => dosesAskedBy(store.logbook, subject, shownAtMs)?.length === 0,
    );
  });

/** The server can end a session while the app is closed, and someone who counts on a reminder must hear of that. */
export const clearNotifications = (): Promise<void> =>
  inTurn(async () => {
    const isUnexpected =
      lastSessionEnd.get() === 'expired' &&
      (await notifier.scheduledIds()).some((id) => id.startsWith(PREFIX));
    placed.clear();
    await notifier.clear();
    if (!isUnexpected) return;
    await notifier.deliver({
      id: 'reminders-stopped',
      channel: 'reminders',
      title: t('notifications.stopped'),
      body: t('notifications.stoppedBody'),
      opens: { name: 'Reminders' },
    });
  });
