import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { exchangeRecords } from '@metabolic/core/sync/exchange';
import { newStore } from '../../core/test/support/records';

/** In the range that the UK keeps for fiction. */
export const COACH_PHONES = Array.from(
  { length: 100 },
  (_, index) => `+4477009009${String(index).padStart(2, '0')}`,
);

const FROM_SOURCE = {
  cwd: `${__dirname}/../..`,
  command: ['node_modules/.bin/bun', 'server/src/main.ts', '--web', 'app/dist'],
};

/** The real server in a process of its own, in memory unless `settings` say otherwise, serving the web build. */
export async function launchServer(settings = {}, { cwd, command } = FROM_SOURCE) {
  const child = spawn(command[0], command.slice(1), {
    cwd,
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      DATA_DIR: 'memory',
      TRUST_PROXY: '1',
      COACH_PHONES: COACH_PHONES.join(),
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  const exited = once(child, 'exit');

  async function printed(pattern, from = 0) {
    for (;;) {
      const match = output.slice(from).match(pattern);
      if (match) return match[1];
      await Promise.race([once(child.stdout, 'data'), exited.then(() => Promise.reject(new Error(output)))]);
    }
  }
  const url = await printed(/(http:\/\/[\w.]+:\d+)/);

  async function call(method, path, body, token) {
    const response = await fetch(url + path, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        'content-type': 'application/json',
        // Each set-up call counts as another client, so that a long run stays under the limit per address.
        'x-forwarded-for': `127.1.${randomInt(256)}.${randomInt(256)}`,
        ...(token && { authorization: `Bearer ${token}` }),
      },
    });
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  /** The code that the server prints for `phone` once `send` has asked for one. */
  async function codeAfter(phone, send) {
    const from = output.length;
    await send();
    return printed(new RegExp(`\\${phone}: (\\d{6})`), from);
  }

  let members = 0;
  let coaches = 0;
  return {
    url,
    call,
    codeAfter,
    /** Numbers that North America keeps for fiction. */
    newPhone: () =>
      `+1${[202, 212, 213, 312, 415, 617][Math.floor(members / 100)]}55501${String(members++ % 100).padStart(2, '0')}`,
    newCoachPhone: () => COACH_PHONES[coaches++],
    async signIn(phone) {
      const code = await codeAfter(phone, () => call('POST', '/auth/code', { phone }));
      return call('POST', '/auth/verify', { phone, code });
    },
    /** Another device of the account: saves `changes`, syncs, and returns all that the server holds. */
    async sync({ token }, changes = []) {
      const store = newStore({ id: 'elsewhere', now: Date.now });
      const exchange = () => exchangeRecords(store, (request) => call('POST', '/sync', request, token));
      await exchange();
      await store.save(changes);
      await exchange();
      return store.logbook;
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}
