import { beforeEach, describe, expect, test } from 'bun:test';
import { DAY_MS, MINUTE_MS } from '@metabolic/core/time/duration';
import { eq } from 'drizzle-orm';
import { rateLimits, sessions, signIns } from '../src/db/schema';
import { removeExpired } from '../src/services/upkeep';
import { newPhone } from './support/client';
import { exampleRecord } from './support/records';
import { COACH_PHONE, serverForFile, startTestServer } from './support/server';

const server = serverForFile();
let phone;

const askForCode = () => server.post('/auth/code', { phone });
const enter = (code) => server.post('/auth/verify', { phone, code });
const rightCode = () => server.codes.get(phone);
const wrongCode = (offset = 1) => String((Number(rightCode()) + offset) % 1e6).padStart(6, '0');
const times = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

beforeEach(() => {
  phone = newPhone();
  server.advance(10 * MINUTE_MS);
});

describe('codes', () => {
  test('acceptance 1: the right code signs a new member in', async () => {
    expect((await askForCode()).body).toEqual({ expiresInSec: 600 });
    expect((await enter(rightCode())).body).toEqual({
      token: expect.any(String),
      userId: expect.any(String),
      phone,
      role: 'member',
      isNew: true,
    });
  });

  test('a code works once, even when sent many times at once', async () => {
    await askForCode();
    const answers = await times(10, () => enter(rightCode()));
    expect([countOf(answers, 200), countOf(answers, 400)]).toEqual([1, 9]);
  });

  test.each([
    [10 * MINUTE_MS - 1, undefined],
    [10 * MINUTE_MS, 'code_expired'],
  ])('a code entered after %d ms is refused with %p', async (ms, refusal) => {
    await askForCode();
    server.advance(ms);
    expect((await enter(rightCode())).body.code).toBe(refusal);
  });

  test("another number's code does not work", async () => {
    await askForCode();
    const code = rightCode();
    phone = newPhone();
    expect((await enter(code)).status).toBe(400);
  });

  test('no response holds a code, and the database holds neither codes nor tokens', async () => {
    const answers = [await askForCode(), await enter(wrongCode())];
    const storedSignIns = JSON.stringify(await server.db.select().from(signIns));
    answers.push(await enter(rightCode()));
    const asWord = new RegExp(`\\b${rightCode()}\\b`);
    for (const { body, headers } of answers) expect(JSON.stringify([body, [...headers]])).not.toMatch(asWord);
    expect(storedSignIns).not.toMatch(asWord);
    expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(answers[2].body.token);
  });
});

describe('the lock', () => {
  test('acceptance 2: the fifth wrong code locks the number for 10 minutes', async () => {
    await askForCode();
    for (let tries = 0; tries < 4; tries++) expect((await enter(wrongCode())).body.code).toBe('wrong_code');
    const fifth = await enter(wrongCode());
    expect(fifth).toMatchObject({ status: 429, body: { code: 'locked', retryAfterSec: 600 } });
    expect(fifth.headers.get('retry-after')).toBe('600');

    server.advance(9 * MINUTE_MS);
    expect((await enter(rightCode())).body).toMatchObject({ code: 'locked', retryAfterSec: 60 });
    expect((await askForCode()).body).toMatchObject({ code: 'locked', retryAfterSec: 60 });

    server.advance(MINUTE_MS);
    await askForCode();
    expect((await enter(wrongCode())).body.code).toBe('wrong_code');
    expect((await enter(rightCode())).status).toBe(200);
  });

  test('a fresh code does not clear the count of wrong ones', async () => {
    await askForCode();
    await times(4, () => enter(wrongCode()));
    await askForCode();
    expect((await enter(wrongCode())).body.code).toBe('locked');
  });

  test('50 wrong codes at once make 5 comparisons', async () => {
    await askForCode();
    const answers = await times(50, (index) => enter(wrongCode(index + 1)));
    expect([countOf(answers, 400), countOf(answers, 429)]).toEqual([4, 46]);
    const [{ wrongCodes }] = await server.db.select().from(signIns).where(eq(signIns.phone, phone));
    expect(wrongCodes).toBe(5);
  });
});

describe('limits on sending', () => {
  test('a number gets 5 codes in 10 minutes', async () => {
    const answers = await times(8, askForCode);
    expect([countOf(answers, 200), countOf(answers, 429)]).toEqual([5, 3]);
    server.advance(4 * MINUTE_MS);
    expect((await askForCode()).body).toMatchObject({ code: 'rate_limited', retryAfterSec: 360 });
    server.advance(6 * MINUTE_MS);
    expect((await askForCode()).status).toBe(200);
  });

  test('a refused request leaves the last code working', async () => {
    for (let sent = 0; sent < 5; sent++) await askForCode();
    expect((await askForCode()).status).toBe(429);
    expect((await enter(rightCode())).status).toBe(200);
  });

  const askFrom = (target, forwardedFor) =>
    target.request('POST', '/auth/code', {
      body: { phone: newPhone() },
      headers: { 'x-forwarded-for': forwardedFor },
    });

  test('an address gets 100 codes in 10 minutes, whatever address it claims', async () => {
    const answers = await times(101, (index) => askFrom(server, `192.0.2.${index}`));
    expect([countOf(answers, 200), countOf(answers, 429)]).toEqual([100, 1]);
  });

  test.each([
    ['192.0.2.7', '198.51.100.1, 192.0.2.7:50123', '192.0.2.8'],
    ['2001:db8:0:1::5', '[2001:0db8::1:a:b:c:d]:443', '2001:db8:0:2::5'],
  ])('behind a proxy, %s shares its limit with "%s" and not with %s', async (address, same, other) => {
    const proxied = await startTestServer(server.connection, { TRUST_PROXY: '1' });
    await server.db.delete(rateLimits);
    await askFrom(proxied, address);
    await server.db.update(rateLimits).set({ uses: 100 });
    expect([(await askFrom(proxied, same)).status, (await askFrom(proxied, other)).status]).toEqual([
      429, 200,
    ]);
    await proxied.stop();
  });

  test('upkeep keeps a lock in force, and later forgets a number that never signed in', async () => {
    await askForCode();
    await times(5, () => enter(wrongCode()));
    await removeExpired(server.backend);
    expect((await askForCode()).body.code).toBe('locked');
    server.advance(2 * DAY_MS);
    await removeExpired(server.backend);
    expect([await server.db.$count(signIns), await server.db.$count(rateLimits)]).toEqual([0, 0]);
  });
});

describe('sessions', () => {
  test('a member is new until a profile arrives', async () => {
    const first = await server.signIn(phone);
    expect((await server.signIn(phone)).isNew).toBe(true);
    await first.sync([exampleRecord('profile')]);
    expect((await first.get('/me')).body).toEqual({
      userId: first.userId,
      phone,
      role: 'member',
      isNew: false,
    });
    expect(await server.signIn(phone)).toMatchObject({ userId: first.userId, isNew: false });
  });

  test('signing out ends that session only', async () => {
    const [leaving, staying] = [await server.signIn(phone), await server.signIn(phone)];
    expect((await leaving.post('/auth/sign-out')).status).toBe(204);
    expect(await leaving.get('/me')).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
    expect((await staying.get('/me')).status).toBe(200);
  });

  test('a coach taken off the list is a member at the next request', async () => {
    const coach = await server.signIn(COACH_PHONE);
    expect(coach.role).toBe('coach');
    const without = await startTestServer(server.connection, { COACH_PHONES: '' });
    expect((await without.withToken(coach.token).get('/me')).body.role).toBe('member');
    await without.stop();
  });
});
