import { beforeAll, expect, spyOn, test } from 'bun:test';
import { MINUTE_MS } from '@metabolic/core/time/duration';
import { sendMessage } from '../src/services/messages';
import { accountOn, openSocket } from './support/coaching';
import { COACH_PHONE, serverForFile } from './support/server';

const server = serverForFile({ LOG_LEVEL: 'debug' });
let coach;
beforeAll(async () => {
  coach = await accountOn(server, COACH_PHONE);
});

const historyOf = async (member, query = '') =>
  (await member.get(`/members/${member.userId}/messages${query}`)).body;

async function connectedMember() {
  const member = await accountOn(server);
  return { member, socket: await openSocket(server, member) };
}

test('a message is acknowledged, reaches the coach, and goes from sent to delivered to read', async () => {
  const { member, socket } = await connectedMember();
  const coachSocket = await openSocket(server, coach);
  const text = `<b>Rice</b> "or" bread?'; drop table messages; -- 🍚\nsecond line`;
  const ack = await socket.say(text, { tempId: 'one' });
  expect(ack).toMatchObject({ type: 'message.ack', tempId: 'one', status: 'sent' });
  expect(await coachSocket.next('message.new')).toMatchObject({ id: ack.id, text, from: 'member' });

  const receipt = (status) => ({ type: 'message.receipt', threadId: member.userId, upTo: 1, status });
  for (const status of ['delivered', 'read']) {
    coachSocket.send(receipt(status));
    expect(await socket.next('message.status')).toMatchObject({ id: ack.id, status });
  }
  coachSocket.send(receipt('delivered'));
  await coachSocket.say('Bread', { threadId: member.userId });
  expect(await historyOf(member)).toMatchObject([
    { text, status: 'read' },
    { text: 'Bread', from: 'coach', status: 'sent' },
  ]);
});

test("a receipt moves only the other side's messages, and only up to its number", async () => {
  const { member, socket } = await connectedMember();
  await socket.say('Mine');
  for (const tempId of ['a', 'b'])
    await sendMessage(server.backend, coach, { threadId: member.userId, tempId, text: tempId });
  socket.send({ type: 'message.receipt', upTo: 2, status: 'read' });
  await socket.next('message.status');
  expect((await historyOf(member)).map(({ status }) => status)).toEqual(['sent', 'read', 'sent']);
});

test('a repeated tempId is stored once, also from two sockets at the same moment', async () => {
  const { member, socket } = await connectedMember();
  const second = await openSocket(server, member);
  const acks = await Promise.all([socket, second].map((each) => each.say('Hello', { tempId: 'same' })));
  expect(acks[0].id).toBe(acks[1].id);
  expect(await historyOf(member)).toHaveLength(1);

  const other = await connectedMember();
  expect((await other.socket.say('Hello', { tempId: 'same' })).id).not.toBe(acks[0].id);
});

test('messages sent without waiting keep their order, and history comes in pages', async () => {
  const { member, socket } = await connectedMember();
  const texts = Array.from({ length: 60 }, (_, index) => `Message ${index + 1}`);
  await Promise.all(texts.map((text) => socket.say(text)));
  const newest = await historyOf(member);
  const earlier = await historyOf(member, `?before=${newest[0].number}`);
  expect(newest).toHaveLength(50);
  expect([...earlier, ...newest].map(({ text }) => text)).toEqual(texts);
});

test.each([
  ['blank', ' \n '],
  ['too long', 'x'.repeat(4001)],
  ['not storable', 'a\0b'],
  ['not text', 7],
])('a message that is %s is refused by its tempId, and the socket goes on', async (_, text) => {
  const { socket } = await connectedMember();
  expect(await socket.say(text, { tempId: 'bad' })).toMatchObject({ code: 'invalid_request', tempId: 'bad' });
  expect(await socket.say('\u0001'.repeat(4000))).toMatchObject({ type: 'message.ack', number: 1 });
});

test.each(['{', 'null', '{"type":"nonsense"}'])(
  'the frame %s gets an error, and the socket goes on',
  async (frame) => {
    const { socket } = await connectedMember();
    socket.send(frame);
    expect((await socket.next('error')).code).toBe('invalid_request');
    expect((await socket.say('Hello')).type).toBe('message.ack');
  },
);

test('a flood is refused until its window has passed', async () => {
  const member = await accountOn(server);
  const send = (tempId) => sendMessage(server.backend, member, { tempId, text: 'Again' });
  for (let count = 0; count < 300; count++) await send(String(count));
  await expect(send('more')).rejects.toMatchObject({ code: 'rate_limited', retryAfterSec: 600 });
  expect((await send('299')).number).toBe(300);
  server.advance(10 * MINUTE_MS);
  expect((await send('more')).number).toBe(301);
});

test('when storing fails the socket closes, so that no later message overtakes, and the log holds no secret', async () => {
  const { member, socket } = await connectedMember();
  const failure = spyOn(server.db, 'transaction').mockRejectedValueOnce(new Error('insulin'));
  for (const tempId of ['first', 'second']) socket.send({ type: 'message.send', tempId, text: 'insulin' });
  expect(await socket.closed).toBe(4500);
  failure.mockRestore();
  expect(await historyOf(member)).toEqual([]);

  const log = server.logLines.join('');
  expect(log).toContain('"route":"/ws"');
  expect(log).not.toContain('insulin');
  expect(log).not.toContain(member.token);
});

test('signing out closes that socket alone, and deleting the account closes the rest', async () => {
  const { member, socket } = await connectedMember();
  const tablet = await accountOn(server, member.phone);
  const [tabletSocket, coachSocket] = await Promise.all(
    [tablet, coach].map((each) => openSocket(server, each)),
  );
  await member.post('/auth/sign-out');
  expect(await socket.closed).toBe(4401);
  expect((await tabletSocket.say('Still here')).type).toBe('message.ack');

  await tablet.delete('/me');
  expect(await tabletSocket.closed).toBe(4410);
  expect((await coachSocket.next('member.changed')).memberId).toBe(member.userId);
  expect((await coachSocket.say('Hello?', { threadId: member.userId })).code).toBe('not_found');
});

test('a token in the address is not accepted, and a plain request is told what /ws is', async () => {
  const { token } = await accountOn(server);
  const socket = await openSocket({ url: `${server.url}/ws?token=${token}&path=` });
  expect((await socket.say('Hello')).code).toBe('unauthorized');
  expect((await server.get('/ws')).body.message).toContain('WebSocket');
});

test('the token may come in the Authorization header, with or without a first frame', async () => {
  const member = await accountOn(server);
  const headers = { authorization: `Bearer ${member.token}` };
  for (const account of [undefined, member]) {
    const socket = await openSocket(server, account, headers);
    expect((await socket.say('Hello')).type).toBe('message.ack');
  }
  expect(await (await openSocket(server, undefined, { authorization: 'Bearer made-up' })).closed).toBe(4401);
});

test('an oversize frame is refused with its cause', async () => {
  const { socket } = await connectedMember();
  expect((await socket.say('x'.repeat(64_000))).message).toContain('at most 64 kB');
  expect(await socket.closed).toBe(4413);
});
