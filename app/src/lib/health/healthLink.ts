import { meterReadingChanges, sensorReadingsIn, withMetersTold } from '@metabolic/core/health/healthGlucose';
import { seenWorkoutsSchema, workoutChanges } from '@metabolic/core/health/healthWorkouts';
import { latestEntry, type Change } from '@metabolic/core/sync/logbook';
import { DAY_MS } from '@metabolic/core/time/duration';
import { z } from 'zod';
import { deviceZone } from '../clock';
import { deviceReadingChanges, saveFromDevice, type Recipient } from '../sensor/deviceWork';
import { deviceValue } from '../store/deviceValue';
import { healthStore } from './healthStore';
import type { HealthPermission, HealthStore } from './healthStore.types';

const healthLinkSchema = z.object({
  /** A `denied` link is still wanted, and comes to life once Settings allows it. */
  status: z.enum(['connected', 'denied', 'error']),
  lastSyncMs: z.number().optional(),
  newestGlucoseMs: z.number().optional(),
  seenWorkouts: seenWorkoutsSchema.optional(),
});
type HealthLink = z.infer<typeof healthLinkSchema>;

/** Absent while disconnected. */
export const healthLink = deviceValue('healthLink', healthLinkSchema);

/** As far back as Health Connect lets an app read from when it was first allowed. */
const FIRST_LOOK_MS = 30 * DAY_MS;
const LONGEST_LOOK_MS = 90 * DAY_MS;
// Other apps write late and edit afterwards, so each look starts well before the newest thing seen.
const GLUCOSE_OVERLAP_MS = 2 * DAY_MS;
const WORKOUT_OVERLAP_MS = 7 * DAY_MS;

function lookFromMs(newestMs: number | undefined, overlapMs: number): number {
  const nowMs = Date.now();
  if (newestMs === undefined) return nowMs - FIRST_LOOK_MS;
  return Math.max(nowMs - LONGEST_LOOK_MS, Math.min(newestMs, nowMs) - overlapMs);
}

const newestOf = (times: number[]): number | undefined =>
  times.length === 0 ? undefined : times.reduce((first, second) => Math.max(first, second));

/** Saves nothing if the member has disconnected meanwhile. */
const saveToLink = (
  recipient: Recipient,
  fields: Partial<HealthLink>,
  plan: (logbook: Recipient['store']['logbook']) => Change[] = () => [],
): Promise<void> =>
  saveFromDevice(recipient, (logbook) => {
    const link = healthLink.read(logbook);
    return link ? [...plan(logbook), healthLink.change({ ...link, ...fields })] : [];
  });

async function importGlucose(recipient: Recipient, source: HealthStore, link: HealthLink): Promise<void> {
  const found = await source.glucoseSince(lookFromMs(link.newestGlucoseMs, GLUCOSE_OVERLAP_MS));
  const values = withMetersTold(found.filter(({ atMs }) => atMs <= Date.now()));
  if (values.length === 0) return;
  await saveToLink(recipient, { newestGlucoseMs: newestOf(values.map(({ atMs }) => atMs)) }, (logbook) => [
    ...deviceReadingChanges(logbook, { type: 'health', label: source.name }, sensorReadingsIn(values)),
    ...meterReadingChanges(logbook, values, deviceZone),
  ]);
}

async function importWorkouts(recipient: Recipient, source: HealthStore, link: HealthLink): Promise<void> {
  // There is none until onboarding ends; the workouts wait for the next look.
  const weightKg = latestEntry(recipient.store.logbook, 'weight')?.weightKg;
  if (weightKg === undefined) return;
  const seen = link.seenWorkouts ?? [];
  const sinceMs = lookFromMs(newestOf(seen.map(({ startMs }) => startMs)), WORKOUT_OVERLAP_MS);
  const found = (await source.workoutsSince(sinceMs)).filter(({ startMs }) => startMs <= Date.now());
  if (found.length === 0) return;
  await saveToLink(recipient, { seenWorkouts: found }, (logbook) =>
    workoutChanges(logbook, { found, sinceMs, seen, weightKg, zone: deviceZone }),
  );
}

/** Brings in workouts and glucose, if the link is on. A failure is kept in the link, for Devices to show. */
export async function importFromHealthStore(recipient: Recipient): Promise<void> {
  const link = healthLink.read(recipient.store.logbook);
  if (!link || !healthStore) return;
  const permission = await healthStore.permission().catch((): HealthPermission => 'unavailable');
  if (permission === 'denied') return saveToLink(recipient, { status: 'denied' });
  if (permission === 'unavailable') return saveToLink(recipient, { status: 'error' });

  const results = await Promise.allSettled([
    importGlucose(recipient, healthStore, link),
    importWorkouts(recipient, healthStore, link),
  ]);
  const failed = results.some(({ status }) => status === 'rejected');
  await saveToLink(recipient, failed ? { status: 'error' } : { status: 'connected', lastSyncMs: Date.now() });
}

/** Shows the system's prompt, and turns the link on. */
export async function connectHealthStore(recipient: Recipient): Promise<HealthPermission> {
  const permission = (await healthStore?.requestPermission()) ?? 'unavailable';
  if (permission === 'unavailable') return permission;
  const status = permission === 'denied' ? 'denied' : 'connected';
  await saveFromDevice(recipient, (logbook) => [healthLink.change({ ...healthLink.read(logbook), status })]);
  return permission;
}
