import { randomUUID } from 'node:crypto';
import { newReadingChanges } from '@metabolic/core/glucose/readings';
import { shiftDay } from '@metabolic/core/time/day';
import { dayAt, instantOn, momentOn } from '@metabolic/core/time/moment';
import { namedZone } from '@metabolic/core/time/zone';
import { newStore, testMeal } from '../core/test/support/records';
import { button, doubleTextSize, expect, expectAccessible, openTab, shown, test } from './support/fixtures';

const LONDON = namedZone('Europe/London');
const TOKYO = namedZone('Asia/Tokyo');
const dayIn = (days, zone = LONDON) => shiftDay(dayAt(Date.now(), zone), days);

/** The server outlives a test, so each member has a name that no other has. */
const newName = () => `Member ${randomUUID().slice(0, 6)}`;

async function openCoach({ server, openApp }, options = {}) {
  const account = await server.signIn(server.newCoachPhone());
  const page = await openApp({ account, ...options });
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  return { page, account };
}

async function write(page, text) {
  await page.getByRole('textbox', { name: /^Write a/ }).fill(text);
  await button(page, 'Send').click();
  await expect(bubble(page, text)).toBeVisible();
}

const bubble = (page, text) => page.getByTestId('message').filter({ hasText: text });
const entry = (page, name) => page.getByTestId('inbox-entry').filter({ hasText: name });
const goBack = (page) => button(page, 'Back').filter({ visible: true }).last().click();

async function openMessages(page) {
  await openTab(page, 'Coach');
  await button(page, /^Messages/).click();
}

async function openBooking(page) {
  await openTab(page, 'Coach');
  await button(page, 'Book an appointment').click();
}

test('acceptance 12: a message written offline shows as sending, then is sent, and the coach sees it', async ({
  server,
  openApp,
  openMember,
}) => {
  const name = newName();
  const { page } = await openMember({ profile: { name } });
  const question = '<b>Is rice</b> all right?';
  await openMessages(page);
  await expect(shown(page, /not for emergencies/)).toBeVisible();
  await page.context().setOffline(true);
  await write(page, question);
  await write(page, 'And bread?');
  await expect(bubble(page, question)).toContainText('Sending');
  await expect(shown(page, 'Offline – will send')).toBeVisible();

  await page.context().setOffline(false);
  await expect(bubble(page, question)).toContainText('Sent');
  await expect(bubble(page, 'And bread?')).toContainText('Sent');
  const { page: coach } = await openCoach({ server, openApp });
  await expect(entry(coach, name)).toContainText('2 new');
  await expect(bubble(page, question)).toContainText('Delivered');
  await expectAccessible(coach);

  await coach.getByLabel('Search by name').fill(name.slice(-6).toUpperCase());
  await expect(coach.getByTestId('inbox-entry')).toHaveCount(1);
  await entry(coach, name).click();
  // The list is drawn from the bottom up.
  await expect(coach.getByTestId('message')).toContainText(['And bread?', question]);
  await expect(bubble(page, question)).toContainText('Read');
  await expectAccessible(page);

  await goBack(page);
  await coach.context().setOffline(true);
  await write(coach, 'Try basmati');
  await coach.context().setOffline(false);
  await expect(page.getByRole('tab', { name: 'Coach, 1 unread' })).toBeVisible();
  await expect(bubble(coach, 'Try basmati')).toContainText('Delivered');
  await button(page, /^Messages/).click();
  await expect(bubble(coach, 'Try basmati')).toContainText('Read');
  await goBack(page);
  await expect(page.getByRole('tab', { name: 'Coach', exact: true })).toBeVisible();
});

test('an unsent message survives a restart, and signing out warns of it', async ({ server, openMember }) => {
  let isCut = false;
  const prepare = (page) =>
    page.routeWebSocket('**/ws', (socket) => (isCut ? socket.close() : socket.connectToServer()));
  const { page, account } = await openMember({ prepare });
  await openMessages(page);
  await write(page, 'First');
  await expect(bubble(page, 'First')).toContainText('Sent');

  isCut = true;
  await page.reload();
  await openMessages(page);
  await write(page, 'Second');
  await page.reload();
  await button(page, 'Your account').click();
  await button(page, /^Sign out/).click();
  await expect(shown(page, '1 change or message has not been sent yet')).toBeVisible();
  await page.reload();
  await openMessages(page);
  await expect(page.getByTestId('message')).toContainText([/Second.*Sending/, /First.*Sent/]);

  isCut = false;
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(bubble(page, 'Second')).toContainText('Sent');
  const stored = await server.call('GET', `/members/${account.userId}/messages`, undefined, account.token);
  expect(stored.map(({ text }) => text)).toEqual(['First', 'Second']);

  await server.call('POST', '/auth/sign-out', undefined, account.token);
  await expect(page.getByTestId('message')).toHaveCount(0);
});

test('a long thread opens at its end, and earlier messages come a page at a time', async ({
  server,
  openMember,
}) => {
  const { page, account } = await openMember();
  // As from another device of the member's.
  await page.evaluate(async (token) => {
    const socket = new WebSocket(`ws://${location.host}/ws`);
    await new Promise((resolve) => (socket.onopen = resolve));
    socket.send(JSON.stringify({ type: 'auth', token }));
    for (let number = 1; number <= 55; number++) {
      socket.send(JSON.stringify({ type: 'message.send', tempId: `${number}`, text: `Question ${number}?` }));
    }
  }, account.token);
  await openMessages(page);
  await expect(bubble(page, 'Question 55?')).toBeInViewport();

  await page.reload();
  await openMessages(page);
  await expect(bubble(page, 'Question 55?')).toBeInViewport();
  async function scrollUpTo(locator) {
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, -5000);
      await expect(locator).toBeInViewport({ timeout: 500 });
    }).toPass();
  }
  await scrollUpTo(bubble(page, 'Question 6?'));
  await expect(bubble(page, 'Question 5?')).toHaveCount(0);
  await button(page, 'Earlier messages').click();
  await scrollUpTo(bubble(page, 'Question 1?'));
  await expect(button(page, 'Earlier messages')).toHaveCount(0);
});

test('acceptance 11: two members tap the same slot; one succeeds and the other sees "Slot just taken"', async ({
  server,
  openApp,
  openMember,
}) => {
  const { page: coach } = await openCoach({ server, openApp });
  await openTab(coach, 'Slots');
  await button(coach, 'Add a slot').click();
  await coach.getByLabel('Date').fill(dayIn(-1));
  await button(coach, 'Save').click();
  await expect(shown(coach, 'Choose a time that has not passed.')).toBeVisible();
  await coach.getByLabel('Date').fill(dayIn(2));
  await button(coach, 'Save and next').click();
  await expect(coach.getByLabel('Time')).toHaveValue('09:30');
  await coach.getByLabel('Time').fill('09:15');
  await button(coach, 'Save').click();
  await expect(shown(coach, 'This overlaps another of your slots.')).toBeVisible();
  await button(coach, 'Close').click();
  await expect(coach.getByTestId('open-slot')).toContainText('09:00–09:30');

  const members = [
    { ...(await openMember()), hours: '09:00–09:30' },
    { ...(await openMember({ timezoneId: 'Europe/Berlin' })), hours: '10:00–10:30' },
  ];
  for (const { page, hours } of members) {
    await openBooking(page);
    await expect(button(page, `Book ${hours}`)).toBeVisible();
  }
  await expectAccessible(members[0].page);
  const statuses = await Promise.all(
    members.map(async ({ page, hours }) => {
      const answer = page.waitForResponse(/\/book$/);
      await button(page, `Book ${hours}`).click();
      return (await answer).status();
    }),
  );
  expect(statuses.toSorted()).toEqual([200, 409]);
  const [winner, loser] = [200, 409].map((status) => members[statuses.indexOf(status)]);
  await expect(shown(loser.page, 'Slot just taken')).toBeVisible();
  await expect(winner.page.getByTestId('appointment')).toContainText('Requested');

  await expectAccessible(coach);
  await button(coach, /^Confirm: Test Member/).click();
  await expect(winner.page.getByTestId('appointment')).toContainText('Confirmed');
  await button(winner.page, /^Cancel:/).click();
  await button(winner.page, 'Cancel appointment').click();
  await expect(coach.getByTestId('booking')).toContainText('Cancelled by the member');

  await goBack(loser.page);
  await button(loser.page, 'Book an appointment').click();
  await button(loser.page, `Book ${loser.hours}`).click();
  await button(coach, /^Cancel: Test Member/).click();
  await button(coach, 'Cancel appointment').click();
  await expect(loser.page.getByTestId('appointment')).toContainText('Cancelled by your coach');
});

test('a session within 2 hours is booked after a warning and cannot be cancelled; offline, booking is off', async ({
  server,
  openMember,
}) => {
  const coach = await server.signIn(server.newCoachPhone());
  await server.call(
    'POST',
    '/slots',
    { startAt: new Date(Date.now() + 3_600_000), minutes: 60 },
    coach.token,
  );
  const { page } = await openMember({ viewport: { width: 320, height: 568 }, colorScheme: 'dark' });
  await doubleTextSize(page);
  await openBooking(page);
  await expect(button(page, /^Book \d/)).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button(page, /^Book \d/)).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, /^Book \d/).click();
  await button(page, 'Book').click();
  await expect(page.getByTestId('appointment')).toContainText('Cancelling closes 2 hours before the start');
  await expect(button(page, /^Cancel/)).toHaveCount(0);
  await expectAccessible(page);
  await page.context().setOffline(true);
  await expect(button(page, 'Book an appointment')).toBeDisabled();
});

test("a coach sees a sharing member's logs as the member does, until the switch is turned off", async ({
  server,
  openApp,
  openMember,
}) => {
  const name = newName();
  const day = dayIn(-1, TOKYO);
  const lunchMs = instantOn(day, '12:00', TOKYO);
  // A rise of 50 that is over within 2 hours scores 100 − 50 × 0.8.
  const readings = Array.from({ length: 49 }, (_, index) => {
    const minutes = index * 5 - 60;
    return { atMs: lunchMs + minutes * 60_000, mgdl: 100 + Math.max(0, 50 - Math.abs(minutes - 50)) };
  });
  const at = (time) => momentOn(day, time, TOKYO);
  const records = [
    { kind: 'glucoseOrigin', id: 'file', body: { type: 'file', label: 'Test file', addedAt: at('20:00') } },
    ...newReadingChanges(newStore().logbook, 'file', readings).changes,
    { kind: 'meal', body: testMeal(at('12:00')) },
    { kind: 'typedReading', body: { at: at('06:00'), mgdl: 62 } },
    { kind: 'typedReading', body: { at: at('22:00'), mgdl: 66 } },
    { kind: 'weight', body: { at: momentOn(dayIn(-20, TOKYO), '07:00', TOKYO), weightKg: 80 } },
    { kind: 'weight', body: { at: at('07:00'), weightKg: 78.5 } },
  ];
  const { page } = await openMember({ profile: { name }, records, timezoneId: 'Asia/Tokyo' });
  const { page: coach } = await openCoach({ server, openApp }, { colorScheme: 'dark' });
  await coach.getByRole('radio', { name: /^Needs attention/ }).click();
  await expect(entry(coach, name)).toHaveCount(0);

  await openTab(page, 'Coach');
  await page.getByRole('switch', { name: /^Share my logs/ }).click();
  await expect(shown(page, 'Your coaches can see them')).toBeVisible();
  await expect(entry(coach, name)).toContainText('2 lows this week');
  await entry(coach, name).click();
  await expect(shown(coach, /Asia\/Tokyo/)).toBeVisible();
  await expect(coach.getByTestId('goal')).toContainText(/Weight and glucose.*78\.5 kg.*−1\.5 kg.*74\.0 kg/);
  await expect(coach.getByTestId('days-logged')).toContainText('1 of the last 14');
  await expect(coach.getByTestId('recent-meals')).toContainText(/Lunch.*60.*Yesterday, 12:00 · 300 kcal/);
  await expectAccessible(coach);

  await openTab(page, 'Glucose');
  await button(page, 'Previous day').click();
  await button(coach, /^Low.*Yesterday, 06:00/).click();
  await expect(coach.getByTestId('day-chart')).toHaveText(await page.getByTestId('day-chart').textContent());
  await expect(coach.getByTestId('day-figures')).toHaveText(
    await page.getByTestId('day-figures').textContent(),
  );
  await coach.getByRole('radio', { name: 'Compare' }).click();
  await button(coach, /Lunch.*60/).click();
  await expect(coach.getByTestId('meal-result')).toContainText('+50');

  await button(page, 'Your account').click();
  await button(page, 'Profile').click();
  await page.context().setOffline(true);
  await page.getByRole('switch', { name: /^Share my logs/ }).click();
  await expect(shown(page, 'Your coaches can still see your logs until you are back online.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(coach, 'This member does not share their logs')).toBeVisible();
  await expect(coach.getByText('300 kcal')).toHaveCount(0);
});
