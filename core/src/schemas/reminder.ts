import { z } from 'zod';
import { clockTimeSchema, idSchema } from './values';

/**
 * A medication or a plan reminds at its own times unless its record here says otherwise. The sleep reminder has
 * nothing to follow, so it holds its time, and is off until set.
 */
export const reminderSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('sleep'), time: clockTimeSchema, enabled: z.boolean() }),
  z.object({ kind: z.enum(['medication', 'meal', 'exercise']), refId: idSchema, enabled: z.boolean() }),
]);
export type Reminder = z.infer<typeof reminderSchema>;

/** What a dose reminder carries. It repeats, so it names no day. */
export const doseCallSchema = z.object({ time: clockTimeSchema, medicationIds: z.array(idSchema) });
export type DoseCall = z.infer<typeof doseCallSchema>;
