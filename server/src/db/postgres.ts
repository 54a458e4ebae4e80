import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool, type ClientConfig } from 'pg';
import { OperatorError } from '../config/operatorError';
import type { Connection, Db } from './connection';
import { keepListening } from './postgresListener';

const CONNECT_TIMEOUT_MS = 5000;
const KEEP_ALIVE_MS = 10_000;

// Connection faults, lack of resources, timeouts and shutdowns, as PostgreSQL and the network name them.
const OUTAGE_CODES =
  /^(08...|53...|57P0.|57014|25P03|25006|55000|ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|E\w+UNREACH|EAI_AGAIN)$/;
// The driver's own errors carry no code.
const OUTAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded when|Query read timeout|Client has encountered a connection)/;

/** Whether the database could not be reached, so that the same request may work later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return OUTAGE_CODES.test(code) || OUTAGE_MESSAGES.test(error.message) || isOutage(error.cause);
}

/** Without `timeoutMs`, a query may take any time. */
export async function openPostgres(connectionString: string, timeoutMs?: number): Promise<Connection> {
  const config: ClientConfig = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    // The first is kept by the driver, so it also works when the database says nothing at all. The others end
    // the work and free the locks of a request that has given up.
    query_timeout: timeoutMs,
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
  };
  const pool = new Pool(config);
  // An unheard 'error' would end the process. The query at hand fails too, and the pool drops the client.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  await pool.query('select 1').catch(async (error: Error) => {
    await pool.end();
    throw new OperatorError(`Cannot reach the database at DATABASE_URL: ${error.message}`);
  });

  const db: Db = drizzle(pool);
  // Drizzle keeps its client when `begin` fails, so each outage would shrink the pool for good.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      const onClient: Db = drizzle(client);
      const result = await onClient.transaction(work, config);
      client.release();
      return result;
    } catch (error) {
      client.release(isOutage(error));
      throw error;
    }
  };
  return {
    db,
    listen: (channel, listener) => keepListening(config, channel, listener),
    upkeep: async () => {},
    close: () => pool.end(),
  };
}
