import { afterAll, beforeAll, setDefaultTimeout } from 'bun:test';
import { readSettings } from '../../src/config/settings';
import { startServer } from '../../src/startServer';
import { clientOf } from './client';
import { emptyDatabase } from './database';

export const COACH_PHONE = '+13125550100';
export const SLOW_MS = 120_000;

/** A server on a free port, with a clock that moves only by `advance`, and its codes and log kept in hand. */
export async function startTestServer(connection, settings = {}, overrides = {}) {
  const codes = new Map();
  const logLines = [];
  let nowMs = Date.parse('2027-01-06T12:00:00Z');
  const running = await startServer(readSettings({ PORT: '0', COACH_PHONES: COACH_PHONE, ...settings }), {
    connection,
    now: () => nowMs,
    sms: { sendCode: async (phone, code) => void codes.set(phone, code) },
    logOutput: { write: (line) => logLines.push(line) },
    ...overrides,
  });
  return {
    ...running,
    ...clientOf(running.url, (phone) => codes.get(phone)),
    connection,
    db: running.backend.db,
    codes,
    logLines,
    now: () => nowMs,
    advance: (ms) => (nowMs += ms),
  };
}

/** Call at the top of a test file. The result is filled in before the first test, on an empty database. */
export function serverForFile(settings = {}, overrides = {}) {
  const server = {};
  setDefaultTimeout(SLOW_MS);
  beforeAll(async () => {
    Object.assign(server, await startTestServer(await emptyDatabase(), settings, overrides));
  });
  afterAll(async () => {
    await server.stop();
    await server.connection.close();
  });
  return server;
}
