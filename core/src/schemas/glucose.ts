import { z } from 'zod';
import { BOUNDS } from './limits';
import { daySchema, idSchema, momentSchema, nameSchema, numberWithin } from './values';

export const TRENDS = ['falling_fast', 'falling', 'flat', 'rising', 'rising_fast'] as const;
export type Trend = (typeof TRENDS)[number];

export const READING_TAGS = ['fasting', 'beforeMeal', 'afterMeal'] as const;
export type ReadingTag = (typeof READING_TAGS)[number];

export const typedReadingSchema = z.object({
  at: momentSchema,
  mgdl: numberWithin(BOUNDS.typedMgdl),
  tag: z.enum(READING_TAGS).optional(),
});

/** One sensor, health store, imported file or sample run. */
export const glucoseOriginSchema = z.object({
  type: z.enum(['sensor', 'health', 'file', 'sample']),
  label: nameSchema,
  addedAt: momentSchema,
});

export const MAX_READINGS_A_DAY = 2880;

/** One origin's readings in one UTC day, as parallel columns in time order. */
export const sensorDaySchema = z
  .object({
    originId: idSchema,
    day: daySchema,
    seconds: z.array(z.int().min(0).max(86_399)).max(MAX_READINGS_A_DAY),
    mgdl: z.array(z.number().min(1).max(1000)).max(MAX_READINGS_A_DAY),
    /** Trend and quality bits of each reading. */
    marks: z.array(z.int().min(0).max(255)).max(MAX_READINGS_A_DAY),
  })
  .refine(
    ({ seconds, mgdl, marks }) => mgdl.length === seconds.length && marks.length === seconds.length,
    'The columns differ in length',
  );
export type SensorDay = z.infer<typeof sensorDaySchema>;
