import { describe, expect, spyOn, test } from 'bun:test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { answerError } from '../src/middleware/errors';
import { signedIn } from '../src/middleware/signedIn';
import { routeGroup } from '../src/routes/contract';
import { scratchPaths } from './support/folders';
import { exampleRecord } from './support/records';
import { COACH_PHONE, serverForFile, startTestServer } from './support/server';

const newPath = scratchPaths();
const webDir = newPath('web');
const SCRIPT = 'index-0123456789abcdef0123456789abcdef.js';
mkdirSync(webDir);
writeFileSync(join(webDir, 'index.html'), '<p>The app</p>');
writeFileSync(join(webDir, SCRIPT), 'run();'.repeat(1000));
writeFileSync(newPath('private.txt'), 'Not for the web');

const server = serverForFile({ LOG_LEVEL: 'debug' }, { webDir });
const empty = { epoch: null, cursor: 0, records: [] };

describe('bad requests', () => {
  test.each([
    ['broken JSON', '{"epoch":', 400, 'Malformed JSON'],
    ['an empty body', '', 400, 'Malformed JSON'],
    ['null', 'null', 400, 'expected object'],
    ['a wrong type', { ...empty, cursor: '1' }, 400, 'cursor: Invalid input: expected number'],
    ['a NUL in an id', { ...empty, records: [exampleRecord('meal', { id: '\0' })] }, 400, 'records.0.id'],
    ['too many records', { ...empty, records: Array(501).fill(exampleRecord('meal')) }, 400, '500'],
    ['an oversize body', { ...empty, padding: 'x'.repeat(1_000_000) }, 413, 'at most 1 MB'],
  ])('%s is refused with its cause', async (_, body, status, cause) => {
    const answer = await (await server.signIn()).post('/sync', body);
    expect(answer).toMatchObject({ status, body: { message: expect.stringContaining(cause) } });
  });

  test('an oversize body of undeclared length is refused', async () => {
    const body = new Blob(['x'.repeat(1_000_001)]).stream().pipeThrough(new TransformStream());
    const response = await fetch(`${server.url}/auth/code`, { method: 'POST', body });
    expect(await response.json()).toMatchObject({ code: 'too_large' });
  });

  test('a body that is not JSON is refused', async () => {
    const headers = { 'content-type': 'text/plain' };
    const { status, body } = await server.request('POST', '/auth/code', { body: 'phone', headers });
    expect([status, body.message]).toEqual([415, expect.stringContaining('application/json')]);
  });

  test('a number that is not in E.164 form is refused', async () => {
    const { body } = await server.post('/auth/code', { phone: '202 555 0123' });
    expect(body).toEqual({
      code: 'invalid_request',
      message: expect.stringContaining('phone: Must be in E.164'),
    });
  });

  test('an unknown route answers in the same form as any refusal', async () => {
    for (const answer of [await server.get('/nowhere'), await server.post('/nowhere')]) {
      expect(answer).toMatchObject({ status: 404, body: { code: 'not_found' } });
    }
  });

  test.each([
    ['PUT', '/me', 'GET, DELETE'],
    ['GET', '/slots/1/book', 'POST'],
  ])('%s %s is told which methods the route takes', async (method, path, allowed) => {
    const { status, headers, body } = await server.request(method, path);
    expect([status, body.code, headers.get('allow')]).toEqual([405, 'wrong_method', allowed]);
  });
});

describe('access', () => {
  test('every route that the docs mark as needing a token refuses a request without a valid one', async () => {
    const { paths } = (await server.get('/openapi.json')).body;
    const guarded = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).flatMap((method) =>
        methods[method].security ? [[method.toUpperCase(), path]] : [],
      ),
    );
    expect(guarded).toEqual(expect.arrayContaining([['POST', '/sync']]));
    for (const [method, path] of guarded) {
      for (const token of [undefined, 'made-up']) {
        expect([path, (await server.request(method, path, { token })).status]).toEqual([path, 401]);
      }
    }
  });

  test("a coach's route refuses a member", async () => {
    const api = routeGroup()
      .use((c, next) => {
        c.set('backend', server.backend);
        return next();
      })
      .get('/', signedIn('coach').middleware, (c) => c.text('ok'))
      .onError(answerError);
    const statusFor = async ({ token }) =>
      (await api.request('/', { headers: { authorization: `Bearer ${token}` } })).status;
    expect(await statusFor(await server.signIn())).toBe(403);
    expect(await statusFor(await server.signIn(COACH_PHONE))).toBe(200);
  });
});

test('the log holds no health data, number, code or token, even when a query fails', async () => {
  const member = await server.signIn();
  const failure = spyOn(server.db, 'transaction').mockImplementationOnce(() =>
    server.db.execute(sql`select ${'insulin\n    at night (home)'}::int`),
  );
  const failed = await member.post('/sync', { ...empty, records: [exampleRecord('stress')] });
  failure.mockRestore();
  await member.sync([exampleRecord('stress')]);
  await member.get('/me?q=insulin');
  await member.get('/insulin');

  expect(failed).toMatchObject({ status: 500, body: { code: 'internal' } });
  const log = server.logLines.join('');
  expect(log).toContain('"route":"/me"');
  expect(log).toContain('"code":"22P02"');
  for (const secret of ['insulin', 'night', 'brûlée', member.token, member.phone]) {
    expect(log + failed.body.message).not.toContain(secret);
  }
  expect(log).not.toMatch(new RegExp(`\\b${server.codes.get(member.phone)}\\b`));
});

describe('pages', () => {
  test('the page is fetched afresh, a hashed file is kept for a year, and data is never kept', async () => {
    const [page, script, data] = await Promise.all(['/', `/${SCRIPT}`, '/health'].map(server.get));
    expect([page.body, script.body, data.body]).toEqual([
      '<p>The app</p>',
      'run();'.repeat(1000),
      { status: 'ok' },
    ]);
    expect([page, script, data].map(({ headers }) => headers.get('cache-control'))).toEqual([
      'no-cache',
      'max-age=31536000, immutable',
      'no-store',
    ]);
    expect(script.headers.get('content-encoding')).toBe('gzip');
  });

  test.each([
    '/..%2fprivate.txt',
    '/%2e%2e/private.txt',
    '/..%5cprivate.txt',
    '/%00',
    '/%zz',
    `/${'a'.repeat(300)}`,
  ])('nothing outside the web build is served (%#)', async (path) =>
    expect((await server.get(path)).status).toBe(404),
  );

  test('pages and refusals carry the security headers', async () => {
    for (const path of ['/', '/docs', '/me']) {
      const { headers } = await server.get(path);
      expect(headers.get('content-security-policy')).toStartWith("default-src 'self';");
      expect(headers.get('x-content-type-options')).toBe('nosniff');
    }
  });

  test('the docs page loads only files of this server', async () => {
    const files = [...(await server.get('/docs')).body.matchAll(/(?:src|stylesheet" href)="(.+?)"/g)];
    expect(files).toHaveLength(3);
    for (const [, path] of files) {
      expect((await server.get(path)).headers.get('content-type')).toMatch(/^text\/(css|javascript)/);
    }
  });

  test('a missing web build or a port in use stops the start with advice', async () => {
    await expect(startTestServer(server.connection, {}, { webDir: newPath() })).rejects.toThrow(
      'npm run build',
    );
    const PORT = new URL(server.url).port;
    await expect(startTestServer(server.connection, { PORT })).rejects.toThrow('Set another PORT');
  });
});

test('stopping lets a request under way finish', async () => {
  const [sending, sent] = [Promise.withResolvers(), Promise.withResolvers()];
  const sendCode = () => {
    sending.resolve();
    return sent.promise;
  };
  const stopping = await startTestServer(server.connection, {}, { sms: { sendCode } });
  const answer = stopping.post('/auth/code', { phone: '+14155550123' });
  await sending.promise;
  const stopped = stopping.stop();
  sent.resolve();
  expect((await answer).status).toBe(200);
  await stopped;
  await expect(stopping.get('/health')).rejects.toThrow();
});
