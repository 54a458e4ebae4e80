import { z } from 'zod';
import { BOUNDS } from './limits';
import { clockTimeSchema, idSchema, momentSchema, nameSchema, numberWithin, weekdaysSchema } from './values';

const session = {
  activity: nameSchema,
  met: z.number().positive().max(30),
  minutes: numberWithin(BOUNDS.exerciseMinutes).int(),
};

export const exerciseEntrySchema = z.object({
  ...session,
  kcal: z.number().min(0),
  startedAt: momentSchema,
  source: z.enum(['manual', 'health']),
  externalId: idSchema.optional(),
  planId: idSchema.optional(),
});

export const exercisePlanSchema = z.object({
  ...session,
  time: clockTimeSchema,
  repeat: z.enum(['daily', 'weekly']),
  weekdays: weekdaysSchema,
});

/** A row of the activity table. `code` is its entry in the 2024 Adult Compendium of Physical Activities. */
export const activitySchema = z.object({
  name: nameSchema,
  met: session.met,
  code: z.string().regex(/^\d{5}$/),
});
export type Activity = z.infer<typeof activitySchema>;
