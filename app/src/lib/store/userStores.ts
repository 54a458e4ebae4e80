import { RecordStore } from '@metabolic/core/sync/recordStore';
import { randomUUID } from 'expo-crypto';
import { tickScreenClock } from '../clock';
import { observable } from '../observable';
import { openDeviceStorage } from './deviceStorage';
import type { DeviceStorage } from './deviceStorage.types';

/** True once another browser tab has opened the same store. */
export const storeTakenOver = observable(false);

// One instance per user for the life of the app: two would each keep their own index of the same keys.
const opened = new Map<string, Promise<{ storage: DeviceStorage; store: RecordStore }>>();

function open(userId: string): Promise<{ storage: DeviceStorage; store: RecordStore }> {
  const opening =
    opened.get(userId) ??
    openDeviceStorage(userId, () => storeTakenOver.set(true)).then((storage) => {
      const store = new RecordStore(storage, {
        id: randomUUID().slice(0, 8),
        now: Date.now,
        newId: randomUUID,
      });
      // What was logged just now must not look as if it lay in the future.
      store.subscribe(tickScreenClock);
      return { storage, store };
    });
  opened.set(userId, opening);
  opening.catch(() => opened.delete(userId));
  return opening;
}

export const openUserStore = async (userId: string): Promise<RecordStore> => (await open(userId)).store;

export async function eraseUserStore(userId: string): Promise<void> {
  const { storage } = await open(userId);
  opened.delete(userId);
  await storage.destroy();
}
