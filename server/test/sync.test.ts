import { beforeEach, describe, expect, test } from 'bun:test';
import { MAX_SYNC_RECORDS } from '@metabolic/core/schemas/sync';
import { eq } from 'drizzle-orm';
import { testMeal } from '../../core/test/support/records';
import { records, users } from '../src/db/schema';
import { identify } from '../src/services/sessions';
import { syncRecords } from '../src/services/sync';
import { Device } from './support/device';
import { exampleRecord, recordOf, sensorDayOf, tombstoneOf } from './support/records';
import { serverForFile } from './support/server';

const server = serverForFile();
let member;
beforeEach(async () => {
  member = await server.signIn();
});

const ACCEPTED = { accepted: true };
const everything = async () => (await member.sync()).changes;
const sensorDay = (seconds, overrides, originId = 'sensor') =>
  recordOf('sensorDay', sensorDayOf(originId, '2027-01-05', seconds), overrides);

describe('sending', () => {
  test('a record reaches a second device unchanged, once, and is not echoed to its sender', async () => {
    const sent = [exampleRecord('meal'), exampleRecord('stress', { stamp: Date.UTC(2099, 0) })];
    const first = await member.sync(sent);
    expect(first).toMatchObject({ verdicts: [ACCEPTED, ACCEPTED], changes: [], more: false });
    expect(await member.sync(sent, first)).toEqual(first);
    expect(await everything()).toEqual(sent);
  });

  test.each([
    [recordOf('meal', testMeal('2027-01-05T08:00:00Z', 2001)), 'items.0'],
    [exampleRecord('meal', { body: undefined }), 'expected object'],
    [exampleRecord('meal', { kind: 'constructor' }), 'Unknown kind'],
    [exampleRecord('profile', { id: 'other' }), 'The id does not match'],
    [exampleRecord('meal', { stamp: Number.MAX_SAFE_INTEGER }), 'stamp: More than'],
    [recordOf('deviceValue', { value: 1 }), 'stay on the device'],
    [recordOf('stress', { ...exampleRecord('stress').body, note: 'a\0b' }), 'cannot be stored'],
  ])('a bad record is refused with its reason and blocks no other (%#)', async (bad, reason) => {
    const good = exampleRecord('meal');
    const { verdicts } = await member.sync([bad, good]);
    expect(verdicts).toEqual([{ accepted: false, reason: expect.stringContaining(reason) }, ACCEPTED]);
    expect(await everything()).toEqual([good]);
  });

  test("a record is filed under the member's own day, and moves with an edit", async () => {
    const days = () => server.db.select({ day: records.day }).from(records).where(eq(records.id, 'snack'));
    await member.sync([recordOf('meal', testMeal('2027-01-06T00:30:00+01:00'), { id: 'snack' })]);
    expect(await days()).toEqual([{ day: '2027-01-06' }]);
    await member.sync([
      recordOf('meal', testMeal('2027-01-04T23:30:00-05:00'), { id: 'snack', stamp: 2000 }),
    ]);
    expect(await days()).toEqual([{ day: '2027-01-04' }]);
  });

  test('requests at the same time lose no record and no reading', async () => {
    const seconds = Array.from({ length: 20 }, (_, index) => index);
    await Promise.all(seconds.map((second) => member.sync([exampleRecord('meal'), sensorDay([second])])));
    const held = await everything();
    expect(held).toHaveLength(21);
    expect(held.find(({ kind }) => kind === 'sensorDay').body.seconds).toEqual(seconds);
  });
});

describe('conflicts', () => {
  test('the sender of a losing edit gets the winner back', async () => {
    const winner = exampleRecord('meal');
    const position = await member.sync([winner]);
    const answer = await member.sync([tombstoneOf(winner, winner.stamp - 1)], position);
    expect(answer).toMatchObject({ verdicts: [ACCEPTED], changes: [winner] });
  });

  test('of two versions in one batch the later stays, in either order', async () => {
    const [first, second] = [exampleRecord('meal'), exampleRecord('meal')];
    const tombstones = [tombstoneOf(first, 2000), tombstoneOf(second, 2000)];
    const { verdicts } = await member.sync([first, first, ...tombstones, second]);
    expect(verdicts).toEqual(Array(5).fill(ACCEPTED));
    expect(await everything()).toEqual(tombstones);
  });

  test('two versions of a sensor day are joined, and the sender gets the whole', async () => {
    const position = await member.sync([sensorDay([0, 600])]);
    const { changes } = await member.sync([sensorDay([300], { stamp: 2000 })], position);
    expect(changes).toEqual([sensorDay([0, 300, 600], { stamp: 2000 })]);
  });

  test('a joined sensor day is one that the server would accept again', async () => {
    const everyHalfMinute = (first) => Array.from({ length: 2880 }, (_, index) => first + index * 30);
    for (const first of [0, 15]) await member.sync([sensorDay(everyHalfMinute(first))]);
    expect((await member.sync(await everything())).verdicts).toEqual([ACCEPTED]);
  });

  test('a record from a device whose clock is years ahead can be changed on another', async () => {
    const ahead = new Device(server, member.phone, 'ahead', () => Date.UTC(2099, 0));
    const right = new Device(server, member.phone, 'right', server.now);
    for (const device of [ahead, right]) {
      await device.signIn().then(() => device.sync());
      await device.store.save([{ kind: 'sharing', body: { enabled: device === ahead } }]);
      await device.sync();
    }
    expect(await everything()).toMatchObject([{ body: { enabled: false } }]);
  });

  test("an origin's deletion takes its days, and nothing brings them back", async () => {
    const origin = exampleRecord('glucoseOrigin', { id: 'sensor' });
    const othersDay = sensorDay([0], {}, 'sensor/2');
    const tombstone = tombstoneOf(origin, 2000);
    await member.sync([origin, sensorDay([0]), othersDay]);
    await member.sync([recordOf('sensorDay', sensorDayOf('sensor', '2027-01-06', [0])), tombstone]);
    const late = await member.sync([sensorDay([300], { stamp: 3000 }), { ...origin, stamp: 3000 }]);
    expect(late.verdicts).toEqual([ACCEPTED, ACCEPTED]);
    expect(await everything()).toEqual([othersDay, tombstone]);
  });
});

describe('fetching', () => {
  test('changes come in pages of at most 500 records, with none missed or repeated', async () => {
    const sent = Array.from({ length: MAX_SYNC_RECORDS + 1 }, () => exampleRecord('stress'));
    await member.sync(sent.slice(0, -1));
    expect((await member.sync()).more).toBe(false);
    await member.sync(sent.slice(-1));
    const first = await member.sync();
    const second = await member.sync([], first);
    expect([first.changes.length, first.more, second.more]).toEqual([MAX_SYNC_RECORDS, true, false]);
    expect([...first.changes, ...second.changes]).toEqual(sent);
  });

  test('large records make a page of about 1 MB, and a new device still gets them all', async () => {
    const [sender, receiver] = ['a', 'b'].map((id) => new Device(server, member.phone, id));
    const body = { ...exampleRecord('stress').body, note: '語'.repeat(4000) };
    await sender.store.save(Array(200).fill({ kind: 'stress', body }));
    await receiver.store.save([{ kind: 'stress', body }]);
    for (const device of [sender, receiver]) await device.signIn().then(() => device.sync());
    expect(receiver.store.logbook.list('stress')).toHaveLength(201);
    expect(Buffer.byteLength(JSON.stringify(await everything()))).toBeWithin(1_000_000, 1_050_000);
  });

  test('a sync with nothing new makes no query after the one for its token', async () => {
    const { epoch, cursor } = await member.sync([exampleRecord('meal')]);
    const caller = await identify(server.backend, member.token);
    const answer = await syncRecords({ db: undefined }, caller, { epoch, cursor, records: [] });
    expect(answer).toEqual({ epoch, cursor, verdicts: [], changes: [], more: false });
  });

  test('a cursor of another epoch is answered from the start', async () => {
    const meal = exampleRecord('meal');
    const { epoch } = await member.sync([meal]);
    expect(await member.sync([], { epoch: 'other', cursor: 1 })).toMatchObject({ epoch, changes: [meal] });
  });

  test('a device that is ahead of the database sends everything again', async () => {
    const device = new Device(server, member.phone, 'phone');
    await device.signIn();
    await device.store.save([{ kind: 'meal', body: exampleRecord('meal').body }]);
    await device.sync();
    await server.db.delete(records).where(eq(records.userId, member.userId));
    await server.db.update(users).set({ lastChange: 0 }).where(eq(users.id, member.userId));
    await device.sync();
    expect(await everything()).toMatchObject([{ kind: 'meal' }]);
  });
});

test("one member can neither read, change nor delete another's records", async () => {
  const origin = exampleRecord('glucoseOrigin', { id: 'sensor' });
  const meal = exampleRecord('meal');
  const own = [origin, sensorDay([0]), meal];
  const { epoch } = await member.sync(own);

  const other = await server.signIn();
  expect((await other.sync([], { epoch, cursor: 0 })).changes).toEqual([]);
  const sameIds = [sensorDay([300], { stamp: 1 }), tombstoneOf(meal, 1)];
  expect((await other.sync(sameIds.map((record) => ({ ...record, userId: member.userId })))).changes).toEqual(
    [],
  );
  await other.sync([tombstoneOf(origin, 2000), tombstoneOf(meal, 2000)]);
  expect(await everything()).toEqual(own);
});
