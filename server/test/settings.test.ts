import { expect, test } from 'bun:test';
import { readSettings } from '../src/config/settings';

test('with nothing set, the server is private and keeps its data', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toEqual({
    PORT: 3000,
    DATABASE_TIMEOUT_SEC: 15,
    HOST: '127.0.0.1',
    DATA_DIR: 'data',
    COACH_PHONES: [],
    TRUST_PROXY: 0,
    LOG_LEVEL: 'info',
  });
});

test("coaches' numbers are read as people write them", () => {
  const { COACH_PHONES } = readSettings({ COACH_PHONES: '+1 (202) 555-0123, +442079460000,' });
  expect(COACH_PHONES).toEqual(['+12025550123', '+442079460000']);
});

test.each([
  ['PORT', 'http'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://localhost/app'],
  ['COACH_PHONES', '2025550123'],
  ['SMS_GATEWAY_URL', 'gateway'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(`Invalid setting ${name}`);
});
