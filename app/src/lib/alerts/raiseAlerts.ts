import { READING_KINDS, alerting, type AlertReading } from '@metabolic/core/insights/alertReadings';
import { dueAlerts } from '@metabolic/core/insights/alerts';
import { ONLY_ID } from '@metabolic/core/sync/kinds';
import type { Logbook } from '@metabolic/core/sync/logbook';
import type { RecordStore } from '@metabolic/core/sync/recordStore';
import type { GlucoseUnit } from '@metabolic/core/units/glucose';
import { t } from 'i18next';
import { z } from 'zod';
import { deviceZone } from '../clock';
import { notifier } from '../notifier/notifier';
import type { LocalNotification } from '../notifier/notifier.types';
import { saveFromDevice, type Recipient } from '../sensor/deviceWork';
import { alertWords } from './wording';

const typedSubjectSchema = z.object({ alertKind: z.string(), typedId: z.string() });

function notificationOf(alert: AlertReading, unit: GlucoseUnit): LocalNotification {
  const { title, reading, care, emergency } = alertWords(alert, unit);
  return {
    id: `glucose/${alert.kind}`,
    channel: 'glucose',
    title,
    body: [`${reading}.`, care, emergency, t('alerts.notAnAlarm')].join(' '),
    opens: { name: 'Tabs', params: { screen: 'Glucose', params: { view: 'day' } } },
    subject: alert.typedId && { alertKind: alert.kind, typedId: alert.typedId },
  };
}

function wasCorrected(logbook: Logbook<'typedReading'>, subject: unknown): boolean {
  const about = typedSubjectSchema.safeParse(subject).data;
  if (!about) return false;
  const typed = logbook.get('typedReading', about.typedId);
  return (typed && alerting({ atMs: 0, mgdl: typed.mgdl })?.kind) !== about.alertKind;
}

async function raise(recipient: Recipient): Promise<void> {
  let notification: LocalNotification | undefined;
  // Decided in the store's write queue, so two calls at once cannot both notify.
  await saveFromDevice(recipient, (logbook) => {
    const profile = logbook.get('profile', ONLY_ID);
    if (!profile) return [];
    const { changes, notify } = dueAlerts(logbook, Date.now(), deviceZone);
    notification = notify && notificationOf(notify, profile.glucoseUnit);
    return changes;
  });
  if (notification) await notifier.deliver(notification);
  await notifier.dismiss((subject) => wasCorrected(recipient.store.logbook, subject));
}

const watched = new WeakMap<RecordStore, { recipient: Recipient; raising: Promise<void> }>();

/**
 * Raises what is due now, and from then on whenever the store's readings change: a sensor that a background task
 * connected goes on sending after the task has ended. Never rejects, since the guidance on screen does not
 * depend on it.
 */
export function raiseAlerts(recipient: Recipient): Promise<void> {
  const { store } = recipient;
  const isWatched = watched.has(store);
  const raising = (watched.get(store)?.raising ?? Promise.resolve())
    .then(() => raise(recipient))
    .catch(() => {});
  watched.set(store, { recipient, raising });

  if (!isWatched) {
    const version = (): number => READING_KINDS.reduce((sum, kind) => sum + store.version(kind), 0);
    let seen = version();
    store.subscribe(() => {
      if (seen === version()) return;
      seen = version();
      // A store outlives a sign-in that has expired, so the latest recipient is the one to use.
      void raiseAlerts(watched.get(store)?.recipient ?? recipient);
    });
  }
  return raising;
}
