import { STALE_AFTER_MS } from '@metabolic/core/glucose/latest';
import { sensorLink } from '@/lib/sensor/sensorLink';
import { useDeviceValue } from './useDeviceValue';
import { useNow } from './useTime';

export interface SensorLinkState {
  /** A Bluetooth sensor is paired with this phone, in reach or not. Sample data is no sensor. */
  isConnected: boolean;
  /** Its newest reading is over an hour old, however recently it synced. */
  isStale: boolean;
  /** The age of that reading or, before the first one, of the pairing. */
  silentMs: number;
}

export function useSensorLink(): SensorLinkState {
  const link = useDeviceValue(sensorLink);
  const nowMs = useNow();
  const silentMs = link ? nowMs - (link.newestReadingMs ?? link.pairedMs) : 0;
  return { isConnected: link !== undefined, isStale: silentMs > STALE_AFTER_MS, silentMs };
}
