import { afterEach, beforeEach, describe, expect, setDefaultTimeout, test } from 'bun:test';
import { sql } from 'drizzle-orm';
import { newPhone } from './support/client';
import { crowdOf, openSocket, raceFor, slotIn, until } from './support/coaching';
import { createPostgresDatabase, POSTGRES_URL } from './support/database';
import { lineTo } from './support/line';
import { exampleRecord } from './support/records';
import { COACH_PHONE, SLOW_MS, startTestServer } from './support/server';

setDefaultTimeout(SLOW_MS);

describe.skipIf(!POSTGRES_URL)('on PostgreSQL', () => {
  let database;
  const servers = [];
  async function start(DATABASE_URL = database.url, settings = {}) {
    const server = await startTestServer(undefined, { DATABASE_URL, ...settings });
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

  test('a database that stops answering gives 503 in good time, and heals', async () => {
    const line = await lineTo(database.url);
    const server = await start(line.url, { DATABASE_TIMEOUT_SEC: '1' });
    // On a busy machine an honest query can outlast this limit too, so no step counts on one try.
    const member = server.withToken((await (await start()).signIn()).token);
    const answers = async () => (await member.get('/me')).status === 200;
    await until(answers);
    line.isSilent = true;
    expect(await member.get('/me')).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    line.isSilent = false;
    await until(answers);
    line.close();
  });

  test('of 200 members who book one slot through two instances, exactly one wins', async () => {
    const instances = await Promise.all([start(), start()]);
    const slot = await slotIn(instances[0], await instances[0].signIn(COACH_PHONE), 24);
    expect(await raceFor(slot, instances, await crowdOf(instances[0], 200))).toEqual({ 200: 1, 409: 199 });
  });

  test('a message reaches a coach on another instance, also after the database drops and returns', async () => {
    const line = await lineTo(database.url);
    const [first, second] = await Promise.all([start(line.url), start(line.url)]);
    const [member, coach] = [await first.signIn(), await second.signIn(COACH_PHONE)];
    const connectBoth = () => Promise.all([openSocket(first, member), openSocket(second, coach)]);
    // More bytes than a NOTIFY can carry.
    const text = '語'.repeat(4000);

    const before = await connectBoth();
    await before[0].say(text);
    expect((await before[1].next('message.new')).text).toBe(text);

    line.isDown = true;
    line.cut();
    expect(await Promise.all(before.map(({ closed }) => closed))).toEqual([4503, 4503]);
    line.isDown = false;

    const after = await until(() => connectBoth().catch(() => undefined));
    await after[0].say('Still there?');
    expect(await after[1].next('message.new')).toMatchObject({ text: 'Still there?', number: 2 });

    await first.withToken(coach.token).post('/auth/sign-out');
    expect(await after[1].closed).toBe(4401);
    line.close();
  });

  test('a database that does not exist stops the start with the reason', async () => {
    const url = Object.assign(new URL(database.url), { pathname: 'test_not_there' });
    await expect(start(url.href)).rejects.toThrow(/Cannot reach the database.*test_not_there/);
  });
});
