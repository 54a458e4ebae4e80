import { afterAll, expect, test } from 'bun:test';
import { readSettings } from '../src/config/settings';
import { smsSenderFor } from '../src/services/sms';
import { newPhone } from './support/client';
import { serverForFile, startTestServer } from './support/server';

const received = [];
let answer = () => new Response(null, { status: 202 });
const gateway = Bun.serve({
  hostname: '127.0.0.1',
  port: 0,
  async fetch(request) {
    received.push({ authorization: request.headers.get('authorization'), ...(await request.json()) });
    return answer();
  },
});
afterAll(() => gateway.stop(true));

const settings = { SMS_GATEWAY_URL: gateway.url.href, SMS_GATEWAY_TOKEN: 'gateway-key' };
const server = serverForFile(settings, { sms: undefined });

test('the code that the gateway is given signs the member in', async () => {
  const phone = newPhone();
  await server.post('/auth/code', { phone });
  expect(received).toEqual([{ authorization: 'Bearer gateway-key', to: phone, text: expect.any(String) }]);
  const [code] = received[0].text.match(/\d{6}/);
  expect((await server.post('/auth/verify', { phone, code })).status).toBe(200);
});

test.each([500, 307])('a gateway that answers %d is reported, and its status logged', async (status) => {
  answer = () => new Response(null, { status, headers: { location: gateway.url.href } });
  const phone = newPhone();
  expect(await server.post('/auth/code', { phone })).toMatchObject({
    status: 502,
    body: { code: 'sms_failed' },
  });
  expect(received.filter(({ to }) => to === phone)).toHaveLength(1);
  expect(JSON.parse(server.logLines.at(-1)).error.code).toBe(status);
});

test('a gateway that is down is reported', async () => {
  await gateway.stop(true);
  expect((await server.post('/auth/code', { phone: newPhone() })).body.code).toBe('sms_failed');
});

test('in production the server starts only with a gateway', async () => {
  const starting = startTestServer(server.connection, { NODE_ENV: 'production' }, { sms: undefined });
  await expect(starting).rejects.toThrow('Set SMS_GATEWAY_URL');
  expect(() => smsSenderFor(readSettings({ NODE_ENV: 'production', ...settings }))).not.toThrow();
});
