import { expect, test } from 'bun:test';
import { identify } from '../src/services/sessions';
import { syncRecords } from '../src/services/sync';
import { memberInEveryTable, readEveryTable } from './support/everyTable';
import { exampleRecord } from './support/records';
import { serverForFile } from './support/server';

const server = serverForFile();

/** Tables that hold nothing about any one member. */
const IMPERSONAL = ['migrations', 'secrets', 'deleted_tokens', 'slots'];

test('nothing of a deleted member stays in any table, and nothing of another member goes', async () => {
  const other = await memberInEveryTable(server);
  const before = await readEveryTable(server.db);
  const member = await memberInEveryTable(server);
  const during = await readEveryTable(server.db);
  expect((await member.delete('/me')).status).toBe(204);
  const after = await readEveryTable(server.db);

  for (const table of Object.keys(after).filter((name) => !IMPERSONAL.includes(name))) {
    const advice = `Give the member rows of ${table} in memberInEveryTable`;
    expect(during[table].length, advice).toBeGreaterThan(before[table].length);
    expect(after[table].length, table).toBe(before[table].length);
  }
  expect(after.records).toEqual(before.records);
  expect(JSON.stringify(after)).toContain(other.userId);
  expect(JSON.stringify(after)).not.toContain(member.userId);
  expect(JSON.stringify(after)).not.toContain(member.phone);
  expect(after.deleted_tokens).toEqual(Array(2).fill(expect.stringMatching(/^{"token_hash":"\w{64}"}$/)));
});

test('every device of a deleted account is told so, also after its number signs up again', async () => {
  const first = await server.signIn();
  const second = await server.signIn(first.phone);
  await first.sync([exampleRecord('profile')]);
  await first.delete('/me');

  const again = await server.signIn(first.phone);
  expect(await first.get('/me')).toMatchObject({ status: 410, body: { code: 'account_deleted' } });
  expect(await second.sync([exampleRecord('meal')])).toMatchObject({ code: 'account_deleted' });
  expect(again.userId).not.toBe(first.userId);
  expect([again.isNew, (await again.sync()).changes]).toEqual([true, []]);
});

test('a sync that was under way when the account was deleted stores nothing', async () => {
  const member = await server.signIn();
  const caller = await identify(server.backend, member.token);
  await member.delete('/me');
  const request = { epoch: null, cursor: 0, records: [exampleRecord('meal')] };
  await expect(syncRecords(server.backend, caller, request)).rejects.toMatchObject({
    code: 'account_deleted',
  });
});
