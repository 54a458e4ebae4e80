import { z } from 'zod';

export const CODE_LENGTH = 6;

export const phoneSchema = z
  .string()
  .regex(/^\+[1-9]\d{6,14}$/, 'Must be in E.164 form, such as +12025550123');

export const roleSchema = z.enum(['member', 'coach']);
export type Role = z.infer<typeof roleSchema>;

export const codeRequestSchema = z.object({ phone: phoneSchema });

export const codeSentSchema = z.object({ expiresInSec: z.int() });

export const verifyRequestSchema = z.object({
  phone: phoneSchema,
  code: z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Must be ${CODE_LENGTH} digits`),
  /** The id that this number had on this device. An account that a restore has lost takes it again. */
  formerUserId: z.uuid().toLowerCase().optional(),
});

export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const accountSchema = z.object({
  userId: z.string(),
  phone: z.string(),
  role: roleSchema,
  /** True until onboarding is finished. */
  isNew: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export const signedInSchema = accountSchema.extend({ token: z.string() });
export type SignedIn = z.infer<typeof signedInSchema>;
