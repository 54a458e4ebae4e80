import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Client, type ClientConfig } from 'pg';
import type { Listener } from './connection';

const RETRY_MS = 500;
const CHECK_EVERY_MS = 5000;

/** Listens on a connection of its own, and opens another whenever that one is lost. */
export async function keepListening(
  config: ClientConfig,
  channel: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const firstTry = Promise.withResolvers<undefined>();

  /** Settles when the connection fails or `signal` aborts. */
  async function listenOn(client: Client): Promise<void> {
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    signal.throwIfAborted();
    listener.setListening(true);
    firstTry.resolve(undefined);
    // A connection that only listens cannot tell a dead line from a quiet one.
    const check = setInterval(() => client.query('select 1').catch(() => client.emit('end')), CHECK_EVERY_MS);
    await once(client, 'end', { signal }).finally(() => clearInterval(check));
  }

  async function run(): Promise<void> {
    while (!signal.aborted) {
      const client = new Client(config).on('error', () => {});
      client.on('notification', ({ payload = '' }) => listener.hear(payload));
      await listenOn(client).catch(() => {});
      listener.setListening(false);
      firstTry.resolve(undefined);
      void client.end();
      await sleep(RETRY_MS, undefined, { signal }).catch(() => {});
    }
  }

  const running = run();
  await firstTry.promise;
  return () => {
    stopping.abort();
    return running;
  };
}
