import { beforeEach, expect, test } from 'bun:test';
import { HOUR_MS, MINUTE_MS } from '@metabolic/core/time/duration';
import { appointments, slots } from '../src/db/schema';
import { withdrawUnattendedSlots } from '../src/services/slots';
import { accountOn, crowdOf, inHours, memberNamed, openSocket, raceFor, slotIn } from './support/coaching';
import { COACH_PHONE, serverForFile, startTestServer } from './support/server';

const SECOND_COACH = '+13125550101';
const server = serverForFile({ COACH_PHONES: `${COACH_PHONE},${SECOND_COACH}` });

let coach;
let member;
beforeEach(async () => {
  await server.db.delete(appointments);
  await server.db.delete(slots);
  coach = await accountOn(server, COACH_PHONE);
  member = await memberNamed(server, 'Test Member');
});

const book = (account, slot) => account.post(`/slots/${slot.id}/book`);
const booked = async (hours, minutes) =>
  (await book(member, await slotIn(server, coach, hours, minutes))).body;
const act = (account, action, { id }) => account.post(`/appointments/${id}/${action}`);
const openIds = async () => (await (await accountOn(server)).get('/slots')).body.map(({ id }) => id);
const listOf = async (account) => (await account.get('/appointments')).body;

test('of 200 members who book one slot at once, exactly one wins', async () => {
  const slot = await slotIn(server, coach, 24);
  expect(await raceFor(slot, [server], await crowdOf(server, 200))).toEqual({ 200: 1, 409: 199 });
  expect(await listOf(coach)).toHaveLength(1);
});

test("the loser is told so, and the winner's retry is no conflict", async () => {
  const slot = await slotIn(server, coach, 24);
  const [first, retry] = await Promise.all([book(member, slot), book(member, slot)]);
  expect(first.body).toMatchObject({ status: 'requested', slotId: slot.id, memberName: 'Test Member' });
  expect(retry.body).toEqual(first.body);
  expect(await book(await accountOn(server), slot)).toMatchObject({
    status: 409,
    body: { code: 'slot_taken', message: 'Slot just taken' },
  });
  expect(await openIds()).toEqual([]);
});

test('an appointment goes from requested to confirmed to done, and the member hears of it', async () => {
  const appointment = await booked(3, 60);
  const socket = await openSocket(server, member);
  expect((await act(coach, 'confirm', appointment)).body.status).toBe('confirmed');
  await socket.next('appointment.changed');
  server.advance(4 * HOUR_MS - 1);
  expect(await listOf(member)).toMatchObject([{ status: 'confirmed' }]);
  server.advance(1);
  expect(await listOf(member)).toMatchObject([{ status: 'done' }]);
  expect((await act(coach, 'cancel', appointment)).status).toBe(422);
});

test("an old appointment leaves the coach's list and stays in the member's", async () => {
  await booked(1);
  server.advance(31 * 24 * HOUR_MS);
  expect([(await listOf(member)).length, (await listOf(coach)).length]).toEqual([1, 0]);
});

test('a request that is never confirmed ends as cancelled by nobody', async () => {
  const appointment = await booked(1);
  server.advance(90 * MINUTE_MS);
  expect(await listOf(member)).toMatchObject([{ status: 'cancelled', cancelledBy: null }]);
  expect((await act(coach, 'confirm', appointment)).status).toBe(422);
});

test('a member can cancel up to exactly 2 hours before, which reopens the slot', async () => {
  const appointment = await booked(2);
  expect((await act(member, 'cancel', appointment)).body).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'member',
  });
  expect(await openIds()).toEqual([appointment.slotId]);
  expect((await act(coach, 'confirm', appointment)).status).toBe(422);

  const again = (await book(member, { id: appointment.slotId })).body;
  server.advance(1);
  expect(await act(member, 'cancel', again)).toMatchObject({ status: 422, body: { code: 'too_late' } });
  // Repeating the first cancellation leaves the new booking alone.
  expect((await act(coach, 'cancel', appointment)).status).toBe(200);
  expect((await listOf(member)).map(({ status }) => status).sort()).toEqual(['cancelled', 'requested']);
});

test("a coach's cancellation withdraws the slot, and frees the time for a new one", async () => {
  const appointment = await booked(1);
  await act(coach, 'cancel', appointment);
  expect(await listOf(member)).toMatchObject([{ status: 'cancelled', cancelledBy: 'coach' }]);
  expect(await openIds()).toEqual([]);
  expect((await book(member, { id: appointment.slotId })).status).toBe(404);
  expect((await slotIn(server, coach, 1)).status).toBe('open');
});

test.each([
  ['in the past', -1, 30, 'too_late'],
  ['starting now', 0, 30, 'too_late'],
  ['of 45 minutes', 5, 45, 'invalid_request'],
  ['over a year ahead', 366 * 24, 30, 'invalid_request'],
  ['running into another', 9.5, 60, 'overlap'],
  ['inside another', 10.25, 30, 'overlap'],
  ['ending as another starts', 9.5, 30, undefined],
  ['starting as another ends', 11, 60, undefined],
])('a slot %s', async (_, hours, minutes, code) => {
  await slotIn(server, coach, 10, 60);
  expect((await slotIn(server, coach, hours, minutes)).code).toBe(code);
});

test('of overlapping slots made at once, in any offset, one is kept', async () => {
  const day = inHours(server, 48).slice(0, 10);
  const starts = ['10:00:00Z', '11:15:00+01:00', '05:10:00-05:00'].map((time) => `${day}T${time}`);
  const answers = await Promise.all(starts.map((startAt) => coach.post('/slots', { startAt, minutes: 30 })));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('a slot that has started is neither listed nor booked', async () => {
  const slot = await slotIn(server, coach, 1);
  server.advance(HOUR_MS);
  expect(await openIds()).toEqual([]);
  expect((await book(member, slot)).status).toBe(422);
});

test('two coaches can offer the same time, but a member cannot book both, and each manages their own', async () => {
  const colleague = await accountOn(server, SECOND_COACH);
  const appointment = await booked(24);
  const sameTime = await slotIn(server, colleague, 24);
  expect((await book(member, sameTime)).body.code).toBe('overlap');
  expect((await act(colleague, 'cancel', appointment)).status).toBe(404);
  expect((await coach.delete(`/slots/${sameTime.id}`)).status).toBe(404);
  expect([await listOf(colleague), (await coach.get('/slots')).body]).toEqual([[], []]);
});

test('an open slot can be withdrawn, and a booked one cannot', async () => {
  const [open, { slotId }] = [await slotIn(server, coach, 5), await booked(6)];
  expect((await coach.delete(`/slots/${open.id}`)).status).toBe(204);
  expect((await coach.delete(`/slots/${slotId}`)).body.code).toBe('slot_taken');
  expect(await openIds()).toEqual([]);
});

test("a deleted member's slot reopens", async () => {
  const appointment = await booked(1);
  await act(coach, 'confirm', appointment);
  await member.delete('/me');
  expect(await listOf(coach)).toEqual([]);
  expect(await openIds()).toEqual([appointment.slotId]);
  expect((await book(await accountOn(server), { id: appointment.slotId })).status).toBe(200);
});

test("a deleted coach's bookings show as cancelled, and their replies stay", async () => {
  await booked(24);
  await slotIn(server, coach, 25);
  await (await openSocket(server, coach)).say('See you then', { threadId: member.userId });
  await coach.delete('/me');
  expect(await listOf(member)).toMatchObject([{ status: 'cancelled', cancelledBy: 'coach' }]);
  expect(await openIds()).toEqual([]);
  expect((await member.get(`/members/${member.userId}/messages`)).body).toHaveLength(1);
});

test("a removed coach's bookings show as cancelled, and stand again if the coach is back in time", async () => {
  for (const hours of [24, 48]) await act(coach, 'confirm', await booked(hours));
  const without = await startTestServer(
    server.connection,
    { COACH_PHONES: SECOND_COACH },
    { now: server.now },
  );
  const cancelled = { status: 'cancelled', cancelledBy: 'coach' };
  expect(await listOf(without.withToken(member.token))).toMatchObject([cancelled, cancelled]);
  const instead = await slotIn(server, await accountOn(server, SECOND_COACH), 24);
  expect((await book(without.withToken(member.token), instead)).status).toBe(200);

  server.advance(24 * HOUR_MS + MINUTE_MS);
  await withdrawUnattendedSlots(without.backend);
  await without.stop();
  expect(await listOf(coach)).toMatchObject([cancelled, { status: 'confirmed' }]);
  expect(await listOf(member)).toContainEqual(
    expect.objectContaining({ slotId: instead.id, status: 'requested' }),
  );
});
