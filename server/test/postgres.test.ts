import { afterEach, beforeEach, describe, expect, setDefaultTimeout, test } from 'bun:test';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { sql } from 'drizzle-orm';
import { newPhone } from './support/client';
import { createPostgresDatabase, POSTGRES_URL } from './support/database';
import { exampleRecord } from './support/records';
import { SLOW_MS, startTestServer } from './support/server';

setDefaultTimeout(SLOW_MS);

/** A line to the database at `url` that can be cut: at once, or when the server next sends `cutAt`. */
async function lineTo(url) {
  const target = new URL(url);
  const sockets = new Set();
  const line = { isDown: false, cutAt: undefined, cut: () => sockets.forEach((socket) => socket.destroy()) };
  const listener = createServer((near) => {
    if (line.isDown) return near.destroy();
    const far = connect(Number(target.port || 5432), target.hostname);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}));
    near.on('data', (data) => (line.cutAt && data.includes(line.cutAt) ? line.cut() : far.write(data)));
    near.on('close', () => far.destroy());
    far.pipe(near);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const relayed = Object.assign(new URL(url), { host: `127.0.0.1:${listener.address().port}` });
  return Object.assign(line, { url: relayed.href, close: () => listener.close() });
}

describe.skipIf(!POSTGRES_URL)('on PostgreSQL', () => {
  let database;
  const servers = [];
  async function start(DATABASE_URL = database.url) {
    const server = await startTestServer(undefined, { DATABASE_URL });
    servers.push(server);
    return server;
  }
  beforeEach(async () => {
    database = await createPostgresDatabase();
  });
  afterEach(async () => {
    await Promise.all(servers.splice(0).map((server) => server.stop()));
    await database.drop();
  });

  test('instances start together on an empty database, and share sessions and locks', async () => {
    const instances = await Promise.all(Array.from({ length: 5 }, () => start()));
    const { token } = await instances[0].signIn();
    expect((await instances[1].withToken(token).get('/me')).status).toBe(200);

    const phone = newPhone();
    await instances[0].post('/auth/code', { phone });
    const code = instances[0].codes.get(phone) === '000000' ? '111111' : '000000';
    const answers = await Promise.all(
      Array.from({ length: 50 }, (_, index) => instances[index % 5].post('/auth/verify', { phone, code })),
    );
    expect(answers.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(4);
  });

  test('a dropped connection gives 503, and heals', async () => {
    const line = await lineTo(database.url);
    const server = await start(line.url);
    const member = await server.signIn();
    const meal = exampleRecord('meal');

    line.isDown = true;
    line.cut();
    expect(await server.get('/health')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    expect((await member.sync([meal])).code).toBe('unavailable');
    line.isDown = false;

    // More cuts at `begin` than the pool has connections.
    for (const cutAt of [...Array(12).fill('begin'), 'json_populate_recordset', 'commit']) {
      line.cutAt = cutAt;
      expect((await member.sync([meal])).code).toBe('unavailable');
    }
    line.cutAt = undefined;
    expect((await member.sync()).changes).toEqual([]);
    await member.sync([meal]);
    expect((await member.sync()).changes).toEqual([meal]);
    line.close();
  });

  test('a connection that the database ends in a transaction counts as an outage', async () => {
    const server = await start();
    const member = await server.signIn();
    await server.db.execute(sql`
      create function hang_up() returns trigger language plpgsql
        as 'begin perform pg_terminate_backend(pg_backend_pid()); return new; end';
      create trigger hang_up before insert on records for each row execute function hang_up()`);
    expect((await member.sync([exampleRecord('meal')])).code).toBe('unavailable');
    expect((await server.get('/health')).status).toBe(200);
  });

  test('a database that does not exist stops the start with the reason', async () => {
    const url = Object.assign(new URL(database.url), { pathname: 'test_not_there' });
    await expect(start(url.href)).rejects.toThrow(/Cannot reach the database.*test_not_there/);
  });
});
