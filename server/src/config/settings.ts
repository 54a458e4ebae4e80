import { phoneSchema } from '@metabolic/core/schemas/account';
import { describeInvalid } from '@metabolic/core/schemas/values';
import { z } from 'zod';
import { OperatorError } from './operatorError';

/** The value of DATA_DIR that keeps nothing on disk. */
export const IN_MEMORY = 'memory';

const phoneList = z
  .string()
  .transform((text) => text.split(',').map((phone) => phone.replace(/[\s().-]/g, '')))
  .transform((phones) => phones.filter(Boolean))
  .pipe(z.array(phoneSchema));

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Must be a postgres:// address' }).optional(),
  DATABASE_TIMEOUT_SEC: z.coerce.number().int().min(1).max(3600).default(15),
  COACH_PHONES: phoneList.default([]),
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/, error: 'Must be an http(s):// address' }).optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  TRUST_PROXY: z.coerce
    .number('Must be the number of proxies in front of the server, such as 1')
    .int()
    .min(0)
    .default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  NODE_ENV: z.string().optional(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** A variable that is empty counts as not set. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new OperatorError(`Invalid setting ${describeInvalid(parsed.error)}`);
  return parsed.data;
}
