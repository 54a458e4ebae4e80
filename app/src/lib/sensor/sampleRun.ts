import { originChanges } from '@metabolic/core/glucose/originChanges';
import { newestReadingOf } from '@metabolic/core/glucose/readings';
import type { Entry } from '@metabolic/core/sync/kinds';
import type { Change, Logbook } from '@metabolic/core/sync/logbook';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { deviceZone, momentNow } from '../clock';
import { saveFromDevice, type Recipient } from './deviceWork';
import { sampleSource } from './sampleSource';

type Origin = Entry<'glucoseOrigin'>;

/** Sample data is on for as long as its origin exists, so it is on or off on all of a member's devices alike. */
export const sampleOrigins = (logbook: Logbook<'glucoseOrigin'>): Origin[] =>
  logbook.list('glucoseOrigin').filter(({ type }) => type === 'sample');

export const sampleRemoval = (logbook: Logbook<'glucoseOrigin'>): Change[] =>
  sampleOrigins(logbook).map(({ id }) => ({ kind: 'glucoseOrigin', id, body: null }));

async function replayInto(recipient: Recipient, origin: Origin): Promise<void> {
  const sinceMs = newestReadingOf(recipient.store.logbook, origin.id)?.atMs ?? 0;
  const readings = await sampleSource(deviceZone).readingsSince(sinceMs);
  await saveFromDevice(recipient, (logbook) =>
    logbook.wasDeleted('glucoseOrigin', origin.id) ? [] : originChanges(logbook, origin, readings).changes,
  );
}

export const startSampleRun = (recipient: Recipient): Promise<void> =>
  replayInto(recipient, {
    id: randomUUID(),
    type: 'sample',
    label: t('devices.sample.title'),
    addedAt: momentNow(),
  });

export async function continueSampleRun(recipient: Recipient): Promise<void> {
  const [origin] = sampleOrigins(recipient.store.logbook);
  if (origin) await replayInto(recipient, origin);
}
