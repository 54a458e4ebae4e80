import type { KeyValueStorage } from '@metabolic/core/sync/storage';

export interface DeviceStorage extends KeyValueStorage {
  /** Erases everything. Later writes are refused. */
  destroy(): Promise<void>;
}
