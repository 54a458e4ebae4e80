import { SECOND_MS } from '@metabolic/core/time/duration';
import { z } from 'zod';
import { requestCode, verifyCode } from '@/services/account';
import { ApiFailure } from '@/services/api';
import { observable } from '../observable';
import { secrets } from '../secrets';
import { formerUserIdOf, saveSession } from './session';

const ATTEMPT_KEY = 'signInAttempt';
const RESEND_WAIT_MS = 30 * SECOND_MS;

const attemptSchema = z.object({
  phone: z.string(),
  state: z.enum(['codeSent', 'locked']),
  /** When the code expires, or the lock lifts. */
  untilMs: z.number(),
  resendAtMs: z.number(),
});
export type SignInAttempt = z.infer<typeof attemptSchema>;

const stored = attemptSchema.safeParse(JSON.parse(secrets.get(ATTEMPT_KEY) ?? 'null')).data;

/** Survives a restart, which a phone may force while the member is reading the text message. */
export const signInAttempt = observable(stored && stored.untilMs > Date.now() ? stored : undefined);

function remember(attempt: SignInAttempt): void {
  secrets.set(ATTEMPT_KEY, JSON.stringify(attempt));
  signInAttempt.set(attempt);
}

/** A lock becomes the attempt's state; any other failure is thrown on. */
function noteLock(phone: string, error: unknown): void {
  if (!(error instanceof ApiFailure) || error.code !== 'locked') throw error;
  const untilMs = Date.now() + (error.retryAfterSec ?? 0) * SECOND_MS;
  remember({ phone, state: 'locked', untilMs, resendAtMs: untilMs });
}

export async function sendSignInCode(phone: string): Promise<void> {
  try {
    const untilMs = Date.now() + (await requestCode(phone)).expiresInSec * SECOND_MS;
    remember({ phone, state: 'codeSent', untilMs, resendAtMs: Date.now() + RESEND_WAIT_MS });
  } catch (error) {
    noteLock(phone, error);
  }
}

/** Sends nothing to a number that is locked, or whose code is still good. */
export async function startSignIn(phone: string): Promise<void> {
  const attempt = signInAttempt.get();
  if (attempt?.phone !== phone || attempt.untilMs <= Date.now()) await sendSignInCode(phone);
}

export async function finishSignIn(phone: string, code: string): Promise<void> {
  try {
    saveSession(await verifyCode({ phone, code, formerUserId: formerUserIdOf(phone) }));
    signInAttempt.set(undefined);
    await secrets.remove(ATTEMPT_KEY);
  } catch (error) {
    noteLock(phone, error);
  }
}
