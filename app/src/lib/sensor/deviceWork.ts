import { findOrigin, originChanges } from '@metabolic/core/glucose/originChanges';
import type { SensorLogbook, SensorReading } from '@metabolic/core/glucose/readings';
import type { BodyOf, Kind } from '@metabolic/core/sync/kinds';
import type { Change, Logbook } from '@metabolic/core/sync/logbook';
import { randomUUID } from 'expo-crypto';
import { session } from '../account/session';
import type { Workspace } from '../account/workspace';
import { momentNow } from '../clock';

/** The member whom a device's data is for. */
export type Recipient = Pick<Workspace, 'store' | 'token'>;

export const isSignedIn = ({ token }: Recipient): boolean => session.get()?.token === token;

/** A device can answer long after it was asked, and must not write to a store that sign-out has erased. */
export async function saveFromDevice(
  recipient: Recipient,
  plan: (logbook: Logbook<Kind>) => Change[],
): Promise<void> {
  await recipient.store.save((logbook) => (isSignedIn(recipient) ? plan(logbook) : []));
}

/** A device keeps one origin across reconnections, and starts another if the member removed its readings. */
export function deviceReadingChanges(
  logbook: SensorLogbook,
  device: Pick<BodyOf<'glucoseOrigin'>, 'type' | 'label'>,
  readings: readonly SensorReading[],
): Change[] {
  const origin = findOrigin(logbook, device) ?? { ...device, id: randomUUID(), addedAt: momentNow() };
  return originChanges(logbook, origin, readings).changes;
}
