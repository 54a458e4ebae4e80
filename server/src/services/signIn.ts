import { randomInt, timingSafeEqual } from 'node:crypto';
import { CODE_LENGTH, type VerifyRequest } from '@metabolic/core/schemas/account';
import { MINUTE_MS, SECOND_MS } from '@metabolic/core/time/duration';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { signIns } from '../db/schema';
import type { Backend } from './backend';
import { keyedHash } from './hashing';
import { forgetUses, spend, type RateLimit } from './rateLimit';
import { Refusal, secondsUntil } from './refusal';
import { openSession } from './sessions';

const CODE_LIFE_MS = 10 * MINUTE_MS;
const LOCK_MS = 10 * MINUTE_MS;
const MAX_WRONG_CODES = 5;

const CODES_PER_NUMBER: RateLimit = {
  name: 'codes per number',
  uses: 5,
  windowMs: 10 * MINUTE_MS,
  message: 'Too many codes were sent to this number. Try again later.',
};
const CODES_PER_ADDRESS: RateLimit = {
  name: 'codes per address',
  uses: 100,
  windowMs: 10 * MINUTE_MS,
  message: 'Too many codes were requested from this network. Try again later.',
};

type SignIn = typeof signIns.$inferSelect;

const hashCode = (db: Db, phone: string, code: string): Promise<string> =>
  keyedHash(db, 'sign-in codes', `${phone} ${code}`);

const lockedOut = (until: Date, nowMs: number): Refusal =>
  new Refusal('locked', 'Too many wrong codes. Try again later.', secondsUntil(until, nowMs));

function refuseIfLocked(signIn: SignIn | undefined, nowMs: number): void {
  if (signIn?.lockedUntil && signIn.lockedUntil.getTime() > nowMs) throw lockedOut(signIn.lockedUntil, nowMs);
}

export async function sendCode(
  { db, sms, log, now }: Backend,
  phone: string,
  clientAddress: string,
): Promise<{ expiresInSec: number }> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const codeHash = await hashCode(db, phone, code);
  // The number's row is taken first, as everywhere, so that requests cannot deadlock. A refusal undoes the write.
  await db.transaction(async (tx) => {
    const fresh = { codeHash, codeExpiresAt: new Date(now() + CODE_LIFE_MS) };
    const [signIn] = await tx
      .insert(signIns)
      .values({ phone, ...fresh })
      .onConflictDoUpdate({ target: signIns.phone, set: fresh })
      .returning();
    refuseIfLocked(signIn, now());
    await spend(tx, CODES_PER_NUMBER, phone, now());
    await spend(tx, CODES_PER_ADDRESS, clientAddress, now());
    // Only a lock that has run its course clears the count of wrong codes.
    if (signIn?.lockedUntil) {
      await tx.update(signIns).set({ wrongCodes: 0, lockedUntil: null }).where(eq(signIns.phone, phone));
    }
  });
  await sms.sendCode(phone, code).catch((error: unknown) => {
    log.error({ error }, 'A sign-in code could not be sent');
    throw new Refusal('sms_failed', 'The code could not be sent. Try again in a moment.');
  });
  return { expiresInSec: CODE_LIFE_MS / SECOND_MS };
}

/** Returns the token of a new session. */
export async function verifyCode(
  { db, now }: Backend,
  { phone, code, formerUserId }: VerifyRequest,
): Promise<string> {
  const guessHash = await hashCode(db, phone, code);
  // A wrong guess is returned, not thrown, so that its count is committed.
  const outcome = await db.transaction(async (tx) => {
    // The row stays locked to the end, so guesses are judged one at a time.
    const [signIn] = await tx.select().from(signIns).where(eq(signIns.phone, phone)).for('update');
    refuseIfLocked(signIn, now());
    if (!signIn?.codeHash || signIn.codeExpiresAt.getTime() <= now()) {
      return new Refusal('code_expired', 'This code has expired or was already used. Ask for a new one.');
    }
    if (timingSafeEqual(Buffer.from(guessHash), Buffer.from(signIn.codeHash))) {
      await tx.delete(signIns).where(eq(signIns.phone, phone));
      return openSession(tx, phone, now(), formerUserId);
    }
    const wrongCodes = signIn.wrongCodes + 1;
    const lock = wrongCodes >= MAX_WRONG_CODES && { codeHash: null, lockedUntil: new Date(now() + LOCK_MS) };
    await tx
      .update(signIns)
      .set({ wrongCodes, ...lock })
      .where(eq(signIns.phone, phone));
    return lock ? lockedOut(lock.lockedUntil, now()) : new Refusal('wrong_code', 'That code is not right.');
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

export async function forgetNumber(tx: Db, phone: string): Promise<void> {
  await tx.delete(signIns).where(eq(signIns.phone, phone));
  await forgetUses(tx, CODES_PER_NUMBER, phone);
}
