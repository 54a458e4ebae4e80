import { z } from 'zod';

/** An unfinished form or a setting of this device. Whoever reads it parses `value` with its own schema. */
export const deviceValueSchema = z.object({ value: z.unknown() });
