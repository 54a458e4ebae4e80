import { randomUUID } from 'node:crypto';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { saveSession, session } from '@/lib/account/session';
import { navigationRef } from '@/lib/navigationRef';
import { openUserStore } from '@/lib/store/userStores';
import { onboardedChanges } from '../../../core/test/support/records';

/** The whole app on the platform's own modules, offline, for a new account. Returns its record store. */
export async function renderApp({ account = {}, records = [] } = {}) {
  const signedIn = {
    token: randomUUID(),
    userId: randomUUID(),
    phone: '+12025550100',
    role: 'member',
    isNew: true,
    ...account,
  };
  const store = await openUserStore(signedIn.userId);
  await store.save(records);
  saveSession(signedIn);
  render(<App />);
  await act(async () => {});
  return store;
}

export async function renderMember({ profile = {}, records = [] } = {}) {
  const store = await renderApp({ records: [...onboardedChanges(profile), ...records] });
  await screen.findByRole('heading', { name: 'Today' });
  return store;
}

export function renderSignedOut() {
  session.set(undefined);
  render(<App />);
}

export const goTo = (name, params) => act(async () => navigationRef.navigate(name, params));
