import { z } from 'zod';
import { idSchema, momentSchema } from './values';

const ALERT_KINDS = ['veryLow', 'low', 'veryHigh'] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/**
 * The one insight that is stored, since it depends on when a reading arrived. It points at its reading and holds
 * no value, so it cannot outlive a correction.
 */
export const alertInsightSchema = z.object({
  rule: z.enum(ALERT_KINDS),
  readingAt: momentSchema,
  /** Absent for a sensor's reading, which its time identifies. */
  typedId: idSchema.optional(),
  createdAt: momentSchema,
  /** False for a reading that was already past when it arrived. */
  notified: z.boolean(),
});
export type AlertInsight = z.infer<typeof alertInsightSchema>;

export const alertInsightId = ({ rule, typedId, readingAt }: AlertInsight): string =>
  `${rule}/${typedId ?? Date.parse(readingAt)}`;

/** A next step that the member has put away. The rule is open text, so that a newer app can add rules. */
export const dismissedStepSchema = z.object({ rule: idSchema, subject: idSchema, at: momentSchema });
