import { z } from 'zod';
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH, type Bounds } from './limits';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export const textUpTo = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength)
    .refine((text) => !UNSTORABLE.test(text), 'Holds a character that cannot be stored');

export const nameSchema = textUpTo(MAX_NAME_LENGTH).trim().min(1);
export const noteSchema = textUpTo(MAX_TEXT_LENGTH);
export const idSchema = textUpTo(MAX_NAME_LENGTH).min(1);

export const daySchema = z.iso.date();
export const momentSchema = z.iso.datetime({ offset: true });
export const clockTimeSchema = z.iso.time({ precision: -1 });

/** 0 is Sunday. */
export const weekdaysSchema = z.array(z.int().min(0).max(6)).min(1).max(7);

export const numberWithin = ({ min, max }: Bounds): z.ZodNumber => z.number().min(min).max(max);

/** The first thing wrong with a value, as `items.0.grams: Too big: ...`. */
export function describeInvalid(error: z.core.$ZodError): string {
  const [issue] = error.issues;
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
