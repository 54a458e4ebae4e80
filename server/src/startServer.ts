import { websocket } from '@hono/bun';
import { MAX_REQUEST_BYTES } from '@metabolic/core/schemas/limits';
import { MINUTE_MS, SECOND_MS } from '@metabolic/core/time/duration';
import type { Server } from 'bun';
import type { DestinationStream } from 'pino';
import { createApi } from './api';
import { createLog } from './config/log';
import { OperatorError } from './config/operatorError';
import type { Settings } from './config/settings';
import type { Connection } from './db/connection';
import { openDatabase } from './db/open';
import { CHANNEL } from './services/announcements';
import type { Backend } from './services/backend';
import { withdrawUnattendedSlots } from './services/slots';
import { smsSenderFor, type SmsSender } from './services/sms';
import { removeExpired } from './services/upkeep';
import { Switchboard } from './socket/switchboard';

const UPKEEP_EVERY_MS = 10 * MINUTE_MS;
const SHUTDOWN_GRACE_MS = 5 * SECOND_MS;
// Longer than the minute for which proxies commonly keep a connection, so that none reuses a closed one.
const IDLE_TIMEOUT_SEC = 75;

export interface ServerOverrides {
  sms?: SmsSender;
  now?: () => number;
  /** The app's web build, to serve at the same address. */
  webDir?: string;
  logOutput?: DestinationStream;
  /** An open database in place of the one that the settings name. The caller closes it. */
  connection?: Connection;
}

export interface RunningServer {
  /** Such as `http://127.0.0.1:3000`. */
  url: string;
  backend: Backend;
  /** Lets the requests under way finish, then closes the database. */
  stop(): Promise<void>;
}

function listen(backend: Backend, switchboard: Switchboard, webDir?: string): Server<unknown> {
  const { HOST: hostname, PORT: port } = backend.settings;
  const { fetch } = createApi(backend, switchboard, webDir);
  try {
    return Bun.serve({
      hostname,
      port,
      fetch,
      websocket: {
        ...websocket,
        idleTimeout: IDLE_TIMEOUT_SEC,
        maxPayloadLength: MAX_REQUEST_BYTES,
        // A client that has fallen behind would otherwise miss events without knowing.
        closeOnBackpressureLimit: true,
      },
      idleTimeout: IDLE_TIMEOUT_SEC,
      development: false,
      reusePort: false,
    });
  } catch (error) {
    throw new OperatorError(
      `Cannot listen on ${hostname}:${port}. Set another PORT or HOST. (${String(error)})`,
    );
  }
}

export async function startServer(
  settings: Settings,
  overrides: ServerOverrides = {},
): Promise<RunningServer> {
  const { sms = smsSenderFor(settings), now = Date.now } = overrides;
  const log = createLog(settings, overrides.logOutput);
  const connection = overrides.connection ?? (await openDatabase(settings));
  const backend: Backend = { db: connection.db, settings, log, sms, now };
  const switchboard = new Switchboard(backend);
  const stopListening = await connection.listen(CHANNEL, switchboard);
  async function closeDatabase(): Promise<void> {
    await stopListening();
    await switchboard.settled();
    if (!overrides.connection) await connection.close();
  }

  let server: Server<unknown>;
  try {
    server = listen(backend, switchboard, overrides.webDir);
  } catch (error) {
    await closeDatabase();
    throw error;
  }

  let upkeep = Promise.resolve();
  const upkeepTimer = setInterval(() => {
    upkeep = removeExpired(backend)
      .then(() => withdrawUnattendedSlots(backend))
      .then(connection.upkeep)
      .catch((error: unknown) => log.error({ error }, 'Upkeep failed'));
  }, UPKEEP_EVERY_MS);

  return {
    url: server.url.origin,
    backend,
    async stop() {
      clearInterval(upkeepTimer);
      switchboard.setListening(false);
      const cutOff = setTimeout(() => void server.stop(true), SHUTDOWN_GRACE_MS);
      await Promise.all([server.stop(), upkeep]);
      clearTimeout(cutOff);
      await server.stop(true);
      await closeDatabase();
    },
  };
}
