import { getRandomBytes } from 'expo-crypto';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { secrets } from '../secrets';
import type { DeviceStorage } from './deviceStorage.types';

const AES_256_KEY_LENGTH = 32;

/** MMKV takes the key as text of at most 32 bytes, so each character is one of 64 in ASCII: 192 random bits. */
const newKey = (): string =>
  String.fromCharCode(...getRandomBytes(AES_256_KEY_LENGTH).map((byte) => 48 + (byte % 64)));

/** One encrypted MMKV instance per user. */
export async function openDeviceStorage(userId: string, _onTakenOver: () => void): Promise<DeviceStorage> {
  const id = `records.${userId}`;
  let encryptionKey = secrets.get(id);
  if (encryptionKey === null) {
    encryptionKey = newKey();
    secrets.set(id, encryptionKey);
  }
  let mmkv: ReturnType<typeof createMMKV> | undefined = createMMKV({
    id,
    encryptionKey,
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
      mmkv = undefined;
      deleteMMKV(id);
      await secrets.remove(id);
    },
  };
}
