import { z } from 'zod';
import { idSchema } from './values';

export const MAX_SYNC_RECORDS = 500;

/** The envelope of every log. Its body is checked apart, so that one bad record blocks no other. */
export const syncRecordSchema = z.object({
  kind: z.string().regex(/^[A-Za-z]{1,40}$/),
  id: idSchema,
  /** The larger of the time of the edit, in ms, and the previous stamp plus one. */
  stamp: z.int().min(0),
  /** Breaks ties between equal stamps. */
  device: idSchema,
  deleted: z.boolean(),
  body: z.unknown().optional(),
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;

export const syncRequestSchema = z.object({
  /** The database that `cursor` counts in; null before the first sync. */
  epoch: idSchema.nullable(),
  cursor: z.int().min(0),
  records: z.array(syncRecordSchema).max(MAX_SYNC_RECORDS),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const verdictSchema = z.discriminatedUnion('accepted', [
  z.object({ accepted: z.literal(true) }),
  z.object({ accepted: z.literal(false), reason: z.string() }),
]);
export type Verdict = z.infer<typeof verdictSchema>;

export const syncResponseSchema = z.object({
  /** When it differs from the request's, the server has answered from cursor 0. */
  epoch: z.string(),
  /** One for each record sent, in the same order. A record that lost to a later one is still accepted. */
  verdicts: z.array(verdictSchema),
  changes: z.array(syncRecordSchema),
  cursor: z.int(),
  more: z.boolean(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
