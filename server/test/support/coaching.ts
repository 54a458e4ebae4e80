import { HOUR_MS } from '@metabolic/core/time/duration';
import { openSession } from '../../src/services/sessions';
import { newPhone } from './client';
import { exampleRecord, recordOf } from './records';

/** Resolves to the first result of `check` that is truthy. */
export async function until(check) {
  for (const deadline = Date.now() + 60_000; Date.now() < deadline; await Bun.sleep(5)) {
    const result = await check();
    if (result) return result;
  }
  throw new Error(`Still not true: ${check}`);
}

/** A bare socket. With an account, it resolves once the server is ready, and rejects if that is refused. */
export async function openSocket(server, account, headers) {
  const wire = new WebSocket(`${server.url.replace('http', 'ws')}/ws`, { headers });
  const events = [];
  wire.onmessage = ({ data }) => events.push(JSON.parse(data));
  const closed = new Promise((resolve) => (wire.onclose = ({ code }) => resolve(code)));
  await new Promise((resolve) => (wire.onopen = resolve));

  const send = (event) => wire.send(typeof event === 'string' ? event : JSON.stringify(event));
  /** Takes the first event of one of these types out of `events`. */
  const next = (...types) =>
    until(() => {
      const index = events.findIndex(({ type }) => types.includes(type));
      return index >= 0 && events.splice(index, 1)[0];
    });
  if (account) {
    send({ type: 'auth', token: account.token });
    const answer = await next('ready', 'error');
    if (answer.type === 'error') throw new Error(answer.code);
  }
  function say(text, rest = {}) {
    send({ type: 'message.send', tempId: crypto.randomUUID(), text, ...rest });
    return next('message.ack', 'error');
  }
  return { events, closed, send, next, say, close: () => wire.close() };
}

/** Signs in without a code, so that no limit on codes is met. */
export async function accountOn(server, phone = newPhone()) {
  const token = await openSession(server.db, phone, server.now());
  return { token, ...server.withToken(token), ...(await server.withToken(token).get('/me')).body };
}

export async function memberNamed(server, name, records = []) {
  const member = await accountOn(server);
  const profile = recordOf('profile', {
    ...exampleRecord('profile').body,
    name,
    email: 'member@example.com',
  });
  const { verdicts } = await member.sync([profile, ...records]);
  const refused = verdicts.find(({ accepted }) => !accepted);
  if (refused) throw new Error(refused.reason);
  return member;
}

export const sharing = (enabled, stamp = 1000) => recordOf('sharing', { enabled }, { stamp });

export async function crowdOf(server, count) {
  const tokens = [];
  while (tokens.length < count) tokens.push(await openSession(server.db, newPhone(), server.now()));
  return tokens;
}

export const inHours = (server, hours) => new Date(server.now() + hours * HOUR_MS).toISOString();

export const slotIn = async (server, coach, hours, minutes = 30) =>
  (await coach.post('/slots', { startAt: inHours(server, hours), minutes })).body;

/** All book at once, spread over the instances. Resolves to the count of each status. */
export async function raceFor(slot, instances, tokens) {
  const counts = {};
  await Promise.all(
    tokens.map(async (token, index) => {
      const { status } = await instances[index % instances.length]
        .withToken(token)
        .post(`/slots/${slot.id}/book`);
      counts[status] = (counts[status] ?? 0) + 1;
    }),
  );
  return counts;
}
