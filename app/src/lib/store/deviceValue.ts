import type { Change, Logbook } from '@metabolic/core/sync/logbook';
import type { z } from 'zod';

/** A draft or a setting that stays on this device. */
export interface DeviceValue<Value> {
  read: (logbook: Logbook<'deviceValue'>) => Value | undefined;
  /** The change that stores the value, or with undefined removes it. */
  change: (value: Value | undefined) => Change;
}

export const deviceValue = <Value>(id: string, schema: z.ZodType<Value>): DeviceValue<Value> => ({
  read: (logbook) => schema.safeParse(logbook.get('deviceValue', id)?.value).data,
  change: (value) =>
    value === undefined
      ? { kind: 'deviceValue', id, body: null }
      : { kind: 'deviceValue', id, body: { value } },
});
