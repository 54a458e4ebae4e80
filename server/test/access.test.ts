// Every route and socket event against every role. One that is missing from its table fails the test.
import { expect, test } from 'bun:test';
import { clientEventSchema, serverEventSchema } from '@metabolic/core/schemas/coaching';
import { createApi } from '../src/api';
import { sendMessage } from '../src/services/messages';
import { newPhone } from './support/client';
import { accountOn, inHours, memberNamed, openSocket, sharing, slotIn } from './support/coaching';
import { exampleRecord } from './support/records';
import { COACH_PHONE, serverForFile, startTestServer } from './support/server';

const server = serverForFile();
const ROLES = ['signedOut', 'member', 'other', 'coach'];

let hoursAhead = 24;

/** A member who shares, has written, has a custom food and holds a booking. `other` is another member. */
async function newScene() {
  const food = exampleRecord('customFood');
  const member = await memberNamed(server, 'Test Member', [sharing(true), food]);
  const coach = await accountOn(server, COACH_PHONE);
  const [open, taken] = [
    await slotIn(server, coach, hoursAhead++),
    await slotIn(server, coach, hoursAhead++),
  ];
  const booking = (await member.post(`/slots/${taken.id}/book`)).body;
  await sendMessage(server.backend, member, { tempId: 'first', text: 'Private' });
  const ids = { members: member.userId, slots: open.id, appointments: booking.id, foods: food.id };
  return { member, coach, other: await accountOn(server), ids };
}

const BODIES = {
  'POST /auth/code': () => ({ phone: newPhone() }),
  'POST /auth/verify': () => ({ phone: newPhone(), code: '000000' }),
  'POST /sync': () => ({ epoch: null, cursor: 0, records: [] }),
  'POST /slots': () => ({ startAt: inHours(server, hoursAhead++), minutes: 30 }),
};

const ANYONE = [200, 200, 200, 200];
const SIGNED_IN = [401, 200, 200, 200];
const COACHES = [401, 403, 403, 200];

/** The status for each of ROLES. An `:id` is that of something of the member's. */
const ROUTES = {
  'GET /health': ANYONE,
  'GET /openapi.json': ANYONE,
  'GET /docs': ANYONE,
  'GET /docs/start.js': ANYONE,
  'GET /docs/swagger-ui.css': ANYONE,
  'GET /docs/swagger-ui-bundle.js': ANYONE,
  'GET /ws': [400, 400, 400, 400],
  'POST /auth/code': ANYONE,
  'POST /auth/verify': [400, 400, 400, 400],
  'POST /auth/sign-out': [401, 204, 204, 204],
  'GET /me': SIGNED_IN,
  'DELETE /me': [401, 204, 204, 204],
  'POST /sync': SIGNED_IN,
  'GET /foods': SIGNED_IN,
  'GET /foods/:id/alternatives': [401, 200, 404, 404],
  'GET /drugs': SIGNED_IN,
  'GET /inbox': COACHES,
  'GET /members/:id': COACHES,
  'GET /members/:id/logs': COACHES,
  'GET /members/:id/messages': [401, 200, 403, 200],
  'GET /slots': SIGNED_IN,
  'POST /slots': COACHES,
  'DELETE /slots/:id': [401, 403, 403, 204],
  'POST /slots/:id/book': [401, 200, 200, 403],
  'GET /appointments': SIGNED_IN,
  'POST /appointments/:id/confirm': COACHES,
  'POST /appointments/:id/cancel': [401, 200, 404, 200],
};

function call(route, { ids }, account, on = server) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(':id', ids[pattern.split('/')[1]]);
  return on.request(method, `${path}?q=test`, { token: account?.token, body: BODIES[route]?.() });
}

test('the tables name every route and every event', () => {
  const served = createApi(server.backend).routes.filter(({ path }) => path !== '/*');
  expect(new Set(Object.keys(ROUTES))).toEqual(
    new Set(served.map(({ method, path }) => `${method} ${path}`)),
  );
  const typesOf = ({ options }) => new Set(options.map(({ shape }) => shape.type.value));
  expect(new Set(Object.keys(EVENTS))).toEqual(typesOf(clientEventSchema));
  expect(new Set([...Object.keys(HEARD_BY), ...ANSWERS])).toEqual(typesOf(serverEventSchema));
});

test.each(Object.keys(ROUTES))('%s', async (route) => {
  const statuses = [];
  let scene = await newScene();
  for (const role of ROLES) {
    const { status } = await call(route, scene, scene[role]);
    statuses.push(status);
    if (status < 400 && !route.startsWith('GET')) scene = await newScene();
  }
  expect(statuses).toEqual(ROUTES[route]);
});

/** What each of ROLES gets for an event about the member's thread, besides the answer to a ping after it. */
const EVENTS = {
  auth: [{ token: 'made-up' }, ['unauthorized', 'invalid_request', 'invalid_request', 'invalid_request']],
  ping: [{}, ['unauthorized', 'pong', 'pong', 'pong']],
  'message.send': [
    { tempId: 'next', text: 'Hello' },
    ['unauthorized', 'message.ack', 'forbidden', 'message.ack'],
  ],
  'message.receipt': [{ upTo: 1, status: 'read' }, ['unauthorized', 'pong', 'forbidden', 'pong']],
};
const ANSWERS = ['ready', 'pong', 'message.ack', 'error'];

test.each(Object.keys(EVENTS))('the event %s', async (type) => {
  const [fields, expected] = EVENTS[type];
  const scene = await newScene();
  const answers = [];
  for (const role of ROLES) {
    const socket = await openSocket(server, scene[role]);
    socket.send({ type, threadId: scene.member.userId, ...fields });
    socket.send({ type: 'ping' });
    const answer = await socket.next(...ANSWERS);
    answers.push(answer.code ?? answer.type);
  }
  expect(answers).toEqual(expected);
});

const HEARD_BY = {
  'message.new': ['member', 'coach'],
  'message.status': ['member', 'coach'],
  'appointment.changed': ['member', 'coach'],
  'member.changed': ['coach'],
};

test('news of a member reaches only that member and coaches', async () => {
  const scene = await newScene();
  const sockets = await Promise.all(ROLES.map((role) => openSocket(server, scene[role])));
  const coachSocket = sockets.at(-1);
  coachSocket.send({ type: 'message.receipt', threadId: scene.member.userId, upTo: 1, status: 'read' });
  await coachSocket.say('Reply', { threadId: scene.member.userId });
  await call('POST /appointments/:id/confirm', scene, scene.coach);
  await scene.member.sync([sharing(false, 2000)]);
  coachSocket.events.push(await coachSocket.next('member.changed'));
  for (const socket of sockets) {
    socket.send({ type: 'ping' });
    await socket.next('pong', 'error');
  }
  for (const [type, roles] of Object.entries(HEARD_BY)) {
    expect(
      ROLES.filter((_, index) => sockets[index].events.some((event) => event.type === type)),
      type,
    ).toEqual(roles);
  }
});

test('a number taken out of COACH_PHONES is at once like any other member, and its slots are off offer', async () => {
  const scene = await newScene();
  const restarted = await startTestServer(server.connection, { COACH_PHONES: '' });
  const coachOnly = Object.entries(ROUTES).filter(([, [, , other, coach]]) => other !== coach && coach < 400);
  expect(coachOnly.length).toBeGreaterThan(5);
  for (const [route, [, , other]] of coachOnly) {
    expect((await call(route, scene, scene.coach, restarted)).status, route).toBe(other);
  }
  const socket = await openSocket(restarted, scene.coach);
  expect((await socket.say('Hello', { threadId: scene.member.userId })).code).toBe('forbidden');
  expect((await call('GET /slots', scene, scene.other, restarted)).body).toEqual([]);
  expect((await call('POST /slots/:id/book', scene, scene.other, restarted)).status).toBe(404);
  await restarted.stop();
});
