import type { ProgressListener } from '@metabolic/core/glucose/import/parsedExport';
import { originChanges } from '@metabolic/core/glucose/originChanges';
import type { SensorReading } from '@metabolic/core/glucose/readings';
import { MAX_NAME_LENGTH } from '@metabolic/core/schemas/limits';
import { nameSchema } from '@metabolic/core/schemas/values';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { momentNow } from '../clock';
import { saveFromDevice, type Recipient } from '../sensor/deviceWork';

/** Every write has the open screens work their figures out again, so a usual 90-day export takes just one. */
const DAYS_A_WRITE = 120;

/** Resolves to the number of new readings. If it is cut short, importing the file again adds the rest. */
export async function storeImport(
  recipient: Recipient,
  fileName: string,
  readings: readonly SensorReading[],
  onProgress: ProgressListener,
): Promise<number> {
  await onProgress(0);
  const label = nameSchema.safeParse(fileName.slice(0, MAX_NAME_LENGTH)).data ?? t('devices.stored.file');
  const origin = { id: randomUUID(), type: 'file', label, addedAt: momentNow() } as const;
  const { changes, added } = originChanges(recipient.store.logbook, origin, readings);
  for (let start = 0; start < changes.length; start += DAYS_A_WRITE) {
    await saveFromDevice(recipient, () => changes.slice(start, start + DAYS_A_WRITE));
    await onProgress(Math.min(1, (start + DAYS_A_WRITE) / changes.length));
  }
  return added;
}
