import { signedInSchema, type SignedIn } from '@metabolic/core/schemas/account';
import { observable } from '../observable';
import { secrets } from '../secrets';
import { hasDeviceStorage } from '../store/deviceStorage';
import { eraseUserStore, openUserStore } from '../store/userStores';

const SESSION_KEY = 'session';
const EXPIRED_KEY = 'sessionExpired';

const stored = signedInSchema.safeParse(JSON.parse(secrets.get(SESSION_KEY) ?? 'null')).data;

/** Who is signed in, if anyone. Change it through the functions below. */
export const session = observable(stored && hasDeviceStorage(stored.userId) ? stored : undefined);

export type SessionEnd = 'signedOut' | 'expired' | 'deleted';

/** Why the sign-in screen is showing. An expiry outlasts a restart, since it can happen with nobody looking. */
export const lastSessionEnd = observable<SessionEnd | undefined>(
  secrets.get(EXPIRED_KEY) ? 'expired' : undefined,
);

export function saveSession(signedIn: SignedIn): void {
  secrets.set(SESSION_KEY, JSON.stringify(signedIn));
  void secrets.remove(EXPIRED_KEY);
  session.set(signedIn);
}

const formerIdKey = (phone: string): string => `formerUserId.${phone.slice(1)}`;

/** The id under which this device has kept the records of a number that is no longer signed in. */
export const formerUserIdOf = (phone: string): string | undefined =>
  secrets.get(formerIdKey(phone)) ?? undefined;

/**
 * Without `erase`, the records stay on the device for the same user's next sign-in, and for nobody else's. They
 * also stay while any is unsent, unless the account was deleted.
 */
export async function endSession(
  { token, userId, phone }: SignedIn,
  reason: SessionEnd,
  erase: boolean,
): Promise<void> {
  if (session.get()?.token !== token) return;
  if (reason === 'expired') secrets.set(EXPIRED_KEY, 'yes');
  lastSessionEnd.set(reason);
  session.set(undefined);
  // The token goes last: if the app dies before that, the server's answer to it starts the erasing again.
  if (erase && (reason === 'deleted' || (await (await openUserStore(userId)).closeIfAllSent()))) {
    await eraseUserStore(userId);
    await secrets.remove(formerIdKey(phone));
  } else {
    secrets.set(formerIdKey(phone), userId);
  }
  if (!session.get()) await secrets.remove(SESSION_KEY);
}
