import { beforeEach, expect, test } from 'bun:test';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { users } from '../src/db/schema';
import { restoreBackup, writeBackup } from '../src/services/backup';
import { accountOn, sharing } from './support/coaching';
import { Device } from './support/device';
import { memberInEveryTable, readEveryTable } from './support/everyTable';
import { scratchPaths } from './support/folders';
import { exampleRecord } from './support/records';
import { COACH_PHONE, serverForFile } from './support/server';

const server = serverForFile();
const newPath = scratchPaths();
const textOf = (file) => Buffer.from(Bun.gunzipSync(readFileSync(file))).toString();
const restore = (file) => restoreBackup(server.db, file, { replace: true });

let member;
let backup;
beforeEach(async () => {
  await server.db.delete(users);
  member = await memberInEveryTable(server);
  await writeBackup(server.db, (backup = newPath()));
});

test('a restore brings back what was backed up, under a new epoch', async () => {
  const before = await member.sync();
  const later = await member.sync([exampleRecord('meal')], before);
  expect(await restore(backup)).toBe(1);
  const after = await member.sync([], later);
  expect(after.changes).toEqual(before.changes);
  expect(after.epoch).not.toBe(before.epoch);
});

test('a restore brings back threads, slots and appointments', async () => {
  const coaching = async () => {
    const { threads, messages, slots, appointments } = await readEveryTable(server.db);
    return [threads, messages, slots, appointments];
  };
  const before = await coaching();
  await server.db.delete(users);
  await restore(backup);
  expect(await coaching()).toEqual(before);
  before.forEach((rows) => expect(rows).not.toBeEmpty());
});

test('text with any line separator survives', async () => {
  const record = exampleRecord('meal', { id: 'a\u2028b\u2029c\r\nd\u0085' });
  await member.sync([record]);
  await writeBackup(server.db, (backup = newPath()));
  await restore(backup);
  expect((await member.sync()).changes).toContainEqual(record);
});

test('an account deleted since the backup stays deleted', async () => {
  await member.delete('/me');
  expect(await restore(backup)).toBe(0);
  expect((await member.get('/me')).status).toBe(410);
});

test('so does one that was deleted from a session that the backup lacks', async () => {
  await member.post('/auth/sign-out');
  await (await server.signIn(member.phone)).delete('/me');
  expect(await restore(backup)).toBe(0);
});

test('sharing that was turned off since the backup stays off', async () => {
  await member.sync([sharing(false, 2000)]);
  await restore(backup);
  const coach = await accountOn(server, COACH_PHONE);
  expect((await coach.get(`/members/${member.userId}/logs`)).body.code).toBe('not_shared');
  expect((await coach.get(`/members/${member.userId}`)).body.sharesLogs).toBe(false);
});

test('an account made since the backup takes its id again, and its device brings back its logs', async () => {
  const later = await server.signIn();
  const device = new Device(server, later.phone, 'phone');
  device.session = later;
  await device.store.save([{ kind: 'meal', body: exampleRecord('meal').body }]);
  await device.sync();
  await restore(backup);
  expect((await later.get('/me')).status).toBe(401);

  device.session = await server.signIn(later.phone, later.userId);
  await device.sync();
  expect(device.session.userId).toBe(later.userId);
  expect((await device.session.sync()).changes).toMatchObject([{ kind: 'meal' }]);
});

test("neither a deleted account's id nor another member's can be taken", async () => {
  const deleted = await server.signIn();
  await deleted.delete('/me');
  await restore(backup);
  for (const [phone, userId] of [
    [deleted.phone, deleted.userId],
    [undefined, member.userId],
  ]) {
    const account = await server.signIn(phone, userId);
    expect(account.userId).not.toBe(userId);
    expect((await account.sync()).changes).toEqual([]);
  }
});

test("a backup is its owner's alone, holds no key, and never replaces a file", async () => {
  expect(statSync(backup).mode & 0o077).toBe(0);
  expect(textOf(backup)).not.toMatch(/"table":"(secrets|sign_ins)"/);
  await expect(writeBackup(server.db, backup)).rejects.toThrow('already exists');
});

test('a restore overwrites accounts only when asked to', async () => {
  await expect(restoreBackup(server.db, backup)).rejects.toThrow('--replace');
});

test.each([
  ['cut short', () => readFileSync(backup).subarray(0, -20), 'not a whole backup'],
  ['not compressed', () => textOf(backup), 'not a whole backup'],
  ['of something else', () => Bun.gzipSync('-- A database dump'), 'not a backup'],
  ['empty', () => '', /not a (whole )?backup/],
  ['missing', undefined, 'no such file'],
  [
    'of a later release',
    () => Bun.gzipSync(textOf(backup).replace(/"version":\d+/, '"version":9999')),
    'later',
  ],
])('a file that is %s is refused, and changes nothing', async (_, contents, reason) => {
  const file = newPath();
  if (contents) writeFileSync(file, contents());
  const before = await readEveryTable(server.db);
  await expect(restore(file)).rejects.toThrow(reason);
  expect(await readEveryTable(server.db)).toEqual(before);
});

const FIXTURES = join(import.meta.dir, 'fixtures');

test.each(readdirSync(FIXTURES))('%s, as its release wrote it, opens whole', async (name) => {
  const [, ...batches] = Bun.JSONL.parse(textOf(join(FIXTURES, name)));
  const rowsIn = (table) => batches.filter((batch) => batch.table === table).flatMap(({ rows }) => rows);
  await restore(join(FIXTURES, name));

  const restored = await readEveryTable(server.db);
  for (const { table } of batches)
    expect(restored[table].length, table).toBeGreaterThanOrEqual(rowsIn(table).length);
  expect(rowsIn('records')).not.toBeEmpty();
  for (const user of rowsIn('users')) {
    const returning = await server.signIn(user.phone);
    const { changes } = await returning.sync();
    const written = rowsIn('records').filter((row) => row.user_id === user.id);
    expect(changes).toMatchObject(
      written
        .sort((a, b) => a.change - b.change)
        .map(({ kind, id, stamp, body }) => ({ kind, id, stamp, ...(body && { body: JSON.parse(body) }) })),
    );
    // Today's schemas still accept every record.
    expect((await returning.sync(changes)).verdicts).toEqual(changes.map(() => ({ accepted: true })));
  }
});
