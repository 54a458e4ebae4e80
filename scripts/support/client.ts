import { randomInt } from 'node:crypto';
import type { SignedIn } from '@metabolic/core/schemas/account';
import type { SyncResponse } from '@metabolic/core/schemas/sync';
import { exchangeRecords } from '@metabolic/core/sync/exchange';
import type { Kind } from '@metabolic/core/sync/kinds';
import type { Change, Logbook } from '@metabolic/core/sync/logbook';
import { RecordStore } from '@metabolic/core/sync/recordStore';
import { memoryStorage } from '@metabolic/core/sync/storage';

/** The code that the server makes for `phone` once `send` has asked for one. */
export type CodeAfter = (phone: string, send: () => Promise<unknown>) => Promise<string>;

/** Drives a server as the app does, for the demo, the benchmarks and the browser tests. */
export interface Client {
  url: string;
  codeAfter: CodeAfter;
  call<Answer>(method: string, path: string, body?: object, token?: string): Promise<Answer>;
  signIn(phone: string): Promise<SignedIn>;
  /** Another device of the account: saves `changes`, syncs, and returns all that the server holds. */
  sync(account: Pick<SignedIn, 'token'>, changes?: Change[]): Promise<Logbook<Kind>>;
}

export const storeInMemory = (storage = memoryStorage()): RecordStore =>
  new RecordStore(storage, { id: 'elsewhere', now: Date.now, newId: () => crypto.randomUUID() });

export function clientOf(url: string, codeAfter: CodeAfter): Client {
  const call: Client['call'] = async (method, path, body, token) => {
    const response = await fetch(url + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        // Each call counts as another client, so that a long run stays under the limit per address.
        'x-forwarded-for': `127.1.${randomInt(256)}.${randomInt(256)}`,
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  };
  return {
    url,
    codeAfter,
    call,
    async signIn(phone) {
      const code = await codeAfter(phone, () => call('POST', '/auth/code', { phone }));
      return call('POST', '/auth/verify', { phone, code });
    },
    async sync({ token }, changes = []) {
      const store = storeInMemory();
      const exchange = (): Promise<void> =>
        exchangeRecords(store, (request) => call<SyncResponse>('POST', '/sync', request, token));
      await exchange();
      await store.save(changes);
      await exchange();
      return store.logbook;
    },
  };
}
