import { getRandomBytes } from 'expo-crypto';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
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

/** False after the app has been removed and installed again, which an iPhone's keychain outlives. */
export const hasDeviceStorage = (userId: string): boolean => existsMMKV(storageId(userId));

/** One encrypted MMKV instance per user. */
export async function openDeviceStorage(userId: string, _onTakenOver: () => void): Promise<DeviceStorage> {
  const id = storageId(userId);
  let mmkv: ReturnType<typeof createMMKV> | undefined = createMMKV({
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
      for (const [key, value] of writes) {
        if (value === undefined) mmkv.remove(key);
        else mmkv.set(key, value);
      }
    },
    destroy: async () => {
      // Deleting an open file crashes the app at its next return to the front (react-native-mmkv issue 1082).
      mmkv?.clearAll();
      mmkv = undefined;
      await secrets.remove(id);
    },
  };
}
