import { z } from 'zod';
import { deviceValue } from '../store/deviceValue';
import { SENSOR_PROBLEMS } from './glucoseSource';

const sensorLinkSchema = z.object({
  sensorId: z.string(),
  name: z.string(),
  pairedMs: z.number(),
  /** Why the last attempt failed, if it did. */
  problem: z.enum(SENSOR_PROBLEMS).optional(),
  lastSyncMs: z.number().optional(),
  newestReadingMs: z.number().optional(),
  /** Nothing up to here is missing. A live reading does not move it, since older ones may still be to come. */
  completeToMs: z.number(),
  session: z.object({ atMs: z.number(), claimedWallMs: z.number().optional() }).optional(),
});
export type SensorLink = z.infer<typeof sensorLinkSchema>;

/** The sensor that this phone is paired with. Absent while disconnected. */
export const sensorLink = deviceValue('sensorLink', sensorLinkSchema);
