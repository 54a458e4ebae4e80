import { useMemo } from 'react';
import type { DeviceValue } from '@/lib/store/deviceValue';
import { useLogbook } from './useLogbook';

export function useDeviceValue<Value>(value: DeviceValue<Value>): Value | undefined {
  const logbook = useLogbook('deviceValue');
  return useMemo(() => value.read(logbook), [value, logbook]);
}
