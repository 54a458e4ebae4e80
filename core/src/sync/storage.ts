/** A value to set, or undefined to remove the key. */
export type StorageWrite = [key: string, value: string | undefined];

/** Where a record store keeps its text: MMKV on phones, IndexedDB in browsers. */
export interface KeyValueStorage {
  keys(): string[];
  get(key: string): string | undefined;
  /** Applies the writes in order and resolves once they are safe. A failure keeps none, a crash the first few. */
  write(writes: StorageWrite[]): Promise<void>;
}

export function memoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    keys: () => [...values.keys()],
    get: (key) => values.get(key),
    write: async (writes) => {
      for (const [key, value] of writes) {
        if (value === undefined) values.delete(key);
        else values.set(key, value);
      }
    },
  };
}
