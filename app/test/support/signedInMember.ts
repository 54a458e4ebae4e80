import { randomUUID } from 'node:crypto';
import { saveSession } from '@/lib/account/session';
import { openUserStore } from '@/lib/store/userStores';
import { onboardedChanges } from '../../../core/test/support/records';

/** A signed-in member of 80 kg, with no screen mounted. */
export async function signedInMember(records = onboardedChanges()) {
  const account = {
    token: randomUUID(),
    userId: randomUUID(),
    phone: '+12025550100',
    role: 'member',
    isNew: false,
  };
  const store = await openUserStore(account.userId);
  await store.save(records);
  saveSession(account);
  return { token: account.token, store };
}
