import type { StorageWrite } from '@metabolic/core/sync/storage';
import { getRandomBytes } from 'expo-crypto';
import { createMMKV, deleteMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';
import { secrets } from '../secrets';
import type { DeviceStorage } from './deviceStorage.types';

const AES_256_KEY_LENGTH = 32;

const storageId = (userId: string): string => `records.${userId}`;

/** MMKV takes the key as text of at most 32 bytes, so each character is one of 64 in ASCII: 192 random bits. */
const newKey = (): string =>
  String.fromCharCode(...getRandomBytes(AES_256_KEY_LENGTH).map((byte) => 48 + (byte % 64)));

// MMKV holds a file open with its first key until the app ends, and ignores any key given later.
const openKeys = new Map<string, string>();

function keyFor(id: string): string {
  // A keychain that cannot be read yet throws, so null means that the key is gone for good.
  let key = secrets.get(id);
  if (key === null) {
    // A backup restored to another iPhone brings the file without its key, and new records would be lost in it.
    if (!openKeys.has(id)) deleteMMKV(id);
    key = openKeys.get(id) ?? newKey();
    secrets.set(id, key);
  }
  openKeys.set(id, key);
  return key;
}

/** MMKV has no transactions. On a full disk, half of a save that was shown as failed would return at a restart. */
function writeAllOrNone(mmkv: MMKV, writes: StorageWrite[]): void {
  const apply = ([key, value]: StorageWrite): unknown =>
    value === undefined ? mmkv.remove(key) : mmkv.set(key, value);
  const undo: StorageWrite[] = [];
  try {
    for (const write of writes) {
      const before = mmkv.getString(write[0]);
      apply(write);
      undo.push([write[0], before]);
    }
  } catch (error) {
    undo.reverse().forEach(apply);
    throw error;
  }
}

/** False after the app has been removed and installed again, which an iPhone's keychain outlives. */
export const hasDeviceStorage = (userId: string): boolean => existsMMKV(storageId(userId));

/** One encrypted MMKV instance per user. */
export async function openDeviceStorage(userId: string, _onTakenOver: () => void): Promise<DeviceStorage> {
  const id = storageId(userId);
  let mmkv: MMKV | undefined = createMMKV({
    id,
    encryptionKey: keyFor(id),
    encryptionType: 'AES-256',
    // The default discards the whole file after one bad checksum.
    recoveryStrategy: 'recover-on-error',
  });

  return {
    keys: () => mmkv?.getAllKeys() ?? [],
    get: (key) => mmkv?.getString(key),
    write: async (writes) => {
      if (!mmkv) throw new Error('The store has been erased');
      writeAllOrNone(mmkv, writes);
    },
    destroy: async () => {
      // Deleting an open file crashes the app at its next return to the front (react-native-mmkv issue 1082).
      mmkv?.clearAll();
      mmkv = undefined;
      await secrets.remove(id);
    },
  };
}
