import { memoryStorage } from '@metabolic/core/sync/storage';
import { createStore, entries, promisifyRequest } from 'idb-keyval';
import type { DeviceStorage } from './deviceStorage.types';

/** A browser clears its stores and its secrets together. */
export const hasDeviceStorage = (): boolean => true;

/** IndexedDB behind a copy in memory, which gives the phone's synchronous reads. */
export async function openDeviceStorage(userId: string, onTakenOver: () => void): Promise<DeviceStorage> {
  const name = `records.${userId}`;
  let writable = true;

  // Two tabs would each write from their own copy, so the newest tab takes the store over.
  await new Promise<void>((granted) => {
    navigator.locks
      .request(name, { steal: true }, () => new Promise<never>(() => granted()))
      .catch(() => {
        if (writable) onTakenOver();
        writable = false;
      });
  });

  const table = createStore(name, 'values');
  // An open connection, in this tab or a stale one, would hold up the database's deletion for good.
  await table('readonly', ({ transaction: { db } }) => void (db.onversionchange = () => db.close()));
  const copy = memoryStorage(new Map(await entries<string, string>(table)));

  return {
    ...copy,
    write: async (writes) => {
      if (!writable) throw new Error('The store has been erased or is open in another tab');
      await table('readwrite', (values) => {
        for (const [key, value] of writes) {
          if (value === undefined) values.delete(key);
          else values.put(value, key);
        }
        // Left to itself, it would first wait for each request's answer.
        values.transaction.commit();
        return promisifyRequest(values.transaction);
      });
      await copy.write(writes);
    },
    destroy: async () => {
      writable = false;
      await promisifyRequest(indexedDB.deleteDatabase(name));
    },
  };
}
