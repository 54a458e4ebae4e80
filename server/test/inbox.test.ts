import { beforeEach, describe, expect, test } from 'bun:test';
import { shiftDay, utcDay } from '@metabolic/core/time/day';
import { DAY_MS, MINUTE_MS } from '@metabolic/core/time/duration';
import { testMeal } from '../../core/test/support/records';
import { users } from '../src/db/schema';
import { recordReceipt, sendMessage } from '../src/services/messages';
import { accountOn, inHours, memberNamed, openSocket, sharing } from './support/coaching';
import { exampleOfEveryKind, recordOf, sensorDayOf, tombstoneOf } from './support/records';
import { COACH_PHONE, serverForFile } from './support/server';

const server = serverForFile();
let coach;
beforeEach(async () => {
  await server.db.delete(users);
  coach = await accountOn(server, COACH_PHONE);
});

const inbox = async (query = '') => (await coach.get(`/inbox${query}`)).body;
const names = ({ entries }) => entries.map(({ name }) => name);
const logsOf = (member) => coach.get(`/members/${member.userId}/logs`);
const daysAgo = (days) => inHours(server, -24 * days);
const reading = (days, mgdl) => recordOf('typedReading', { at: daysAgo(days), mgdl });
const meal = (days) => recordOf('meal', testMeal(daysAgo(days)));

function write(sender, text, member = sender) {
  server.advance(MINUTE_MS);
  return sendMessage(server.backend, sender, { threadId: member.userId, tempId: crypto.randomUUID(), text });
}

function lowSensorDay(type) {
  const day = shiftDay(utcDay(server.now()), -1);
  return [
    recordOf('glucoseOrigin', { type, label: 'Private file name.csv', addedAt: daysAgo(1) }, { id: type }),
    recordOf('sensorDay', { ...sensorDayOf(type, day, [0, 300, 600]), mgdl: [65, 60, 66] }),
  ];
}

describe('shared logs', () => {
  test('hold the goal, weights, meals and glucose, and nothing else', async () => {
    const member = await memberNamed(server, 'Test Member', [
      ...exampleOfEveryKind().filter(({ kind }) => kind !== 'profile'),
      ...lowSensorDay('sample'),
    ]);
    const { body } = await logsOf(member);
    expect(body.zoneName).toBe('Europe/Berlin');
    expect(body.records.map(({ kind }) => kind).sort()).toEqual([
      'glucoseOrigin',
      'meal',
      'profile',
      'sensorDay',
      'typedReading',
      'weight',
    ]);
    expect(Object.keys(body.records.find(({ kind }) => kind === 'profile').body).sort()).toEqual([
      'glucoseUnit',
      'goal',
      'name',
      'units',
    ]);
    expect(JSON.stringify([body, await inbox()])).not.toMatch(/sample|Test file|example\.com|\+1202/);
  });

  test('reach back 28 days, and 90 for weights', async () => {
    const weight = (days) => recordOf('weight', { at: daysAgo(days), weightKg: 80 });
    const [inside, outside] = [
      [meal(27), reading(27, 99), weight(89)],
      [meal(28), reading(28, 99), weight(90)],
    ];
    const member = await memberNamed(server, 'Test Member', [sharing(true), ...inside, ...outside]);
    const ids = (await logsOf(member)).body.records.map(({ id }) => id);
    expect(ids.sort()).toEqual(['me', ...inside.map(({ id }) => id)].sort());
  });

  test('are off by default, and turning them off ends access at once', async () => {
    const member = await memberNamed(server, 'Test Member', [reading(1, 60)]);
    const expectHidden = async () => {
      expect(await logsOf(member)).toMatchObject({ status: 403, body: { code: 'not_shared' } });
      expect((await coach.get(`/members/${member.userId}`)).body).toMatchObject({
        sharesLogs: false,
        concerns: [],
      });
      expect((await inbox()).attention.total).toBe(0);
    };
    await expectHidden();
    await member.sync([sharing(true, 2000)]);
    expect([(await logsOf(member)).status, (await inbox()).attention.total]).toEqual([200, 1]);

    const socket = await openSocket(server, coach);
    await member.sync([sharing(false, 3000)]);
    await expectHidden();
    expect((await socket.next('member.changed')).memberId).toBe(member.userId);
    // A device that was offline cannot turn it back on with its older record.
    await member.sync([sharing(true, 2000), reading(0, 55)]);
    await expectHidden();
  });
});

test('threads are sorted by their oldest unanswered message', async () => {
  const [first, second, answered] = await Promise.all(
    ['First', 'Second', 'Answered'].map((name) => memberNamed(server, name)),
  );
  await memberNamed(server, 'Sharing', [sharing(true)]);
  await memberNamed(server, 'Private');
  await write(answered, 'Early');
  const oldest = await write(first, 'One');
  await write(second, 'Two');
  await write(first, '🍚'.repeat(2000));
  await write(coach, 'Reply', answered);
  await recordReceipt(server.backend, coach, { threadId: second.userId, upTo: 1, status: 'read' });

  const { threads, unread } = await inbox();
  expect(threads.entries).toMatchObject([
    { name: 'First', waitingSince: oldest.sentAt, unread: 2, lastMessage: { text: '🍚'.repeat(70) } },
    { name: 'Second', waitingSince: expect.any(String), unread: 0 },
    { name: 'Answered', waitingSince: null, lastMessage: { from: 'coach' } },
    { name: 'Sharing', lastMessage: null },
  ]);
  expect(unread).toBe(3);

  await write(coach, 'Reply', first);
  await write(first, 'Three');
  expect((await inbox('?limit=2')).threads).toMatchObject({
    total: 4,
    entries: [{ name: 'Second' }, { name: 'First' }],
  });
});

test.each([
  ['zoe', ['Zoë O’Test']],
  [" o'test ZOË ", ['Zoë O’Test']],
  ['test', ['Test Member', 'Zoë O’Test']],
  ['%', []],
])('searching for "%s"', async (search, expected) => {
  for (const name of ['Test Member', 'Zoë O’Test']) await memberNamed(server, name, [sharing(true)]);
  expect(names((await inbox(`?q=${encodeURIComponent(search)}`)).threads)).toEqual(expected);
});

test('sharing members who need attention are listed with the reason, though they have not written', async () => {
  const share = (name, records) => memberNamed(server, name, [sharing(true), ...records]);
  await share('Quiet', [meal(4)]);
  await share('High', [reading(1, 251)]);
  const typo = reading(0, 50);
  const low = await share('Low', [...lowSensorDay('sensor'), typo, reading(8, 50)]);
  await share('Fine', [meal(2), reading(1, 70), reading(2, 250)]);
  await share('Sample', [meal(0), ...lowSensorDay('sample')]);
  const reasons = async () =>
    (await inbox()).attention.entries.map(({ name, concerns }) => [name, ...concerns]);
  expect(await reasons()).toEqual([
    ['Low', { type: 'lows', count: 2 }],
    ['High', { type: 'highs', count: 1 }],
    ['Quiet', { type: 'quiet', count: 4 }],
  ]);

  await low.sync([tombstoneOf(typo, 2000), meal(0)]);
  expect((await reasons())[0]).toEqual(['Low', { type: 'lows', count: 1 }]);
  server.advance(7 * DAY_MS);
  expect((await reasons())[0]).toEqual(['Low', { type: 'quiet', count: 7 }]);
});
