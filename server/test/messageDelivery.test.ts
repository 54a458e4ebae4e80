// The app's own socket and courier, against the real server, over a line that fails.
import { afterEach, beforeAll, expect, test } from 'bun:test';
import { Courier } from '@metabolic/core/coaching/courier';
import { queuedMessages, unreadMessages } from '@metabolic/core/coaching/thread';
import { memoryStorage } from '@metabolic/core/sync/storage';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { createSocket } from '../../app/src/services/socket';
import { newStore } from '../../core/test/support/records';
import { threads } from '../src/db/schema';
import { sendMessage } from '../src/services/messages';
import { accountOn, until } from './support/coaching';
import { lineTo } from './support/line';
import { COACH_PHONE, serverForFile } from './support/server';

const server = serverForFile();
const QUICK = { pingAfterMs: 100, answerWithinMs: 5000, firstRetryMs: 1, longestRetryMs: 5 };
const numbered = (count) => Array.from({ length: count }, (_, index) => `Message ${index + 1}`);

let coach;
beforeAll(async () => {
  coach = await accountOn(server, COACH_PHONE);
});
const endings = [];
afterEach(() => endings.splice(0).forEach((end) => end()));

function deviceOf(account, { url = server.url, storage = memoryStorage(), onDown, timing = QUICK } = {}) {
  const store = newStore({ storage });
  const courier = new Courier(store, account, {
    send: (event) => socket.send(event),
    async fetchPage(threadId, before) {
      const { status, body } = await account.get(
        `/members/${threadId}/messages${before ? `?before=${before}` : ''}`,
      );
      return status === 404 ? undefined : body;
    },
  });
  const handlers = {
    onEvent: (event) => courier.receive(event),
    onDown() {
      courier.disconnected();
      onDown?.();
    },
  };
  const socket = createSocket(url, account.token, handlers, timing);
  endings.push(socket.sleep);
  const thread = (threadId = account.userId) => store.logbook.get('thread', threadId);
  const texts = (threadId) => thread(threadId)?.messages.map(({ text }) => text) ?? [];
  return { courier, ...socket, storage, thread, texts, queued: () => queuedMessages(store.logbook) };
}

async function failingLine() {
  const line = await lineTo(server.url);
  endings.push(line.close);
  return line;
}

async function reply(member, texts) {
  for (const text of texts) {
    await sendMessage(server.backend, coach, { threadId: member.userId, tempId: crypto.randomUUID(), text });
  }
}

test('with both sockets cut at random points, 100 messages arrive once each and in order', async () => {
  const seed = Number(process.env.PROPERTY_SEED ?? 1);
  const budgets = fc.sample(fc.noBias(fc.integer({ min: 0, max: 4000 })), { seed, numRuns: 500 });
  const cuts = { member: 0, coach: 0 };
  async function cutDevice(account) {
    const line = await failingLine();
    const onDown = () => (line.bytesLeft = budgets[cuts[account.role]++ % budgets.length]);
    onDown();
    return deviceOf(account, { url: line.url, onDown });
  }
  const member = await accountOn(server);
  const [phone, desk] = [await cutDevice(member), await cutDevice(coach)];
  await desk.courier.catchUp(member.userId);
  [phone, desk].forEach(({ wake }) => wake());

  for (const text of numbered(100)) await phone.courier.queue(member.userId, text);
  await until(() => phone.queued().length === 0 && desk.texts(member.userId).length >= 100);
  await desk.courier.markSeen(member.userId);
  await until(() => phone.thread().messages.every(({ status }) => status === 'read'));

  expect(desk.texts(member.userId)).toEqual(numbered(100));
  expect(phone.texts()).toEqual(numbered(100));
  expect(Math.min(cuts.member, cuts.coach)).toBeGreaterThan(10);
});

test('messages written offline survive a restart, and one that is refused blocks no other', async () => {
  const [member, other] = [await accountOn(server), await accountOn(server)];
  const offline = deviceOf(member);
  await offline.courier.queue(member.userId, 'First');
  await offline.courier.queue(other.userId, 'Refused');
  await offline.courier.queue(member.userId, 'Second');

  const restarted = deviceOf(member, { storage: offline.storage });
  restarted.wake();
  await until(() => restarted.queued().length === 1);
  expect(restarted.texts()).toEqual(['First', 'Second']);
  expect(restarted.queued()).toMatchObject([{ text: 'Refused', refusal: 'forbidden' }]);

  await restarted.courier.queue(member.userId, 'Third', restarted.queued()[0].id);
  await until(() => restarted.queued().length === 0);
  expect(restarted.texts()).toEqual(['First', 'Second', 'Third']);
});

test('more than a page of missed messages is caught up, and what was read offline is reported', async () => {
  const member = await accountOn(server);
  const phone = deviceOf(member);
  await reply(member, numbered(1));
  await phone.courier.catchUp(member.userId);
  await phone.courier.markSeen(member.userId);
  await reply(member, numbered(70).slice(1));

  phone.wake();
  await until(() => phone.thread().messages.at(-1).status === 'delivered');
  expect(phone.texts()).toEqual(numbered(70));
  expect(phone.thread().messages[0].status).toBe('read');
  expect(unreadMessages(phone.thread(), 'member')).toHaveLength(69);

  await phone.courier.trim();
  expect(phone.texts()).toEqual(numbered(70).slice(20));
  await phone.courier.loadEarlier(member.userId);
  expect(phone.texts()).toEqual(numbered(70));
});

test('the heartbeat finds a line that has gone silent', async () => {
  const member = await accountOn(server);
  const line = await failingLine();
  const timing = { ...QUICK, answerWithinMs: 1000 };
  const phone = deviceOf(member, { url: line.url, timing, onDown: () => (line.isSilent = false) });
  phone.wake();
  await phone.courier.queue(member.userId, 'Hello');
  await until(() => phone.queued().length === 0);
  line.isSilent = true;
  await reply(member, ['Missed']);
  await until(() => phone.texts().length === 2);
  expect(phone.texts()).toEqual(['Hello', 'Missed']);
});

test("a device drops what the server no longer has: messages lost in a restore, and a deleted member's thread", async () => {
  const member = await accountOn(server);
  const desk = deviceOf(coach);
  await reply(member, numbered(3));
  await desk.courier.catchUp(member.userId);
  await server.db.delete(threads).where(eq(threads.memberId, member.userId));
  await reply(member, ['After the restore']);
  await desk.courier.catchUp(member.userId);
  expect(desk.texts(member.userId)).toEqual(['After the restore']);

  await desk.courier.queue(member.userId, 'Too late');
  await member.delete('/me');
  desk.wake();
  await until(() => !desk.thread(member.userId));
  expect([...desk.storage.keys()].filter((key) => key.startsWith('record|'))).toEqual([]);
});
