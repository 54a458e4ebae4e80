import { readFile } from 'node:fs/promises';
import { MESSAGES_A_PAGE } from '@metabolic/core/schemas/coaching';
import Papa from 'papaparse';
import { testFood, testMeal } from '../core/test/support/records';
import { askForCode, choice, expectTitle, field, fillIn } from './support/firstRun';
import { button, doubleTextSize, expect, expectAccessible, shown, test } from './support/fixtures';
import { expectNothingCutOff } from './support/layout';

const AT = '2021-03-04T12:00:00+00:00';
const LB_233 = 233 * 0.45359237;

async function openProfile(page) {
  await button(page, 'Your account').click();
  await button(page, 'Profile').click();
  await expect(field(page, 'Name')).toBeVisible();
}

async function saveProfile(page) {
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toBeHidden();
}

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFile(await file.path(), 'utf8');
}

/** Over a socket of its own, as another device would. */
const sendMessages = (page, { token }, texts) =>
  page.evaluate(
    ([bearer, all]) =>
      new Promise((done) => {
        const socket = new WebSocket(`ws://${location.host}/ws`);
        const send = (event) => socket.send(JSON.stringify(event));
        socket.onopen = () => send({ type: 'auth', token: bearer });
        socket.onmessage = ({ data }) => {
          if (!['ready', 'message.ack'].includes(JSON.parse(data).type)) return;
          const text = all.shift();
          if (text) send({ type: 'message.send', tempId: text, text });
          else done(socket.close());
        };
      }),
    [token, texts],
  );

const storedDatabases = (page) =>
  page.evaluate(async () => (await indexedDB.databases()).map(({ name }) => name));

test('Profile edits by the rules of onboarding, and saving it untouched changes nothing', async ({
  openMember,
  server,
}) => {
  const { page, account } = await openMember({
    profile: { units: 'imperial' },
    records: [{ kind: 'weight', body: { at: AT, weightKg: LB_233 } }],
  });
  for (let round = 0; round < 10; round++) {
    await openProfile(page);
    await expect(field(page, 'Weight')).toHaveValue('233');
    await saveProfile(page);
  }

  await openProfile(page);
  await choice(page, 'cm and kg').click();
  await choice(page, 'mmol/L').click();
  await fillIn(page, { Name: 'Ngũgĩ', Height: '210' });
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose 81.6 kg or more.')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await fillIn(page, { Height: '181' });
  await saveProfile(page);
  await expect
    .poll(async () => (await server.sync(account)).get('profile', 'me'))
    .toMatchObject({
      name: 'Ngũgĩ',
      heightCm: 181,
      targetWeightKg: 74,
      units: 'metric',
      glucoseUnit: 'mmol/L',
    });
  expect((await server.sync(account)).list('weight').map(({ weightKg }) => weightKg)).toEqual([80, LB_233]);

  await openProfile(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await doubleTextSize(page);
  await expectNothingCutOff(page);
  await button(page, 'About').click();
  await expect(shown(page, 'You accepted this on 1 January 2020.')).toBeVisible();
  await expect(shown(page, 'model-labelled')).toBeVisible();
  await expect(shown(page, 'USDA National Nutrient Database')).toBeVisible();
  await expectNothingCutOff(page);
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, /^Sign out/).click();
  await expectTitle(page, 'What’s your number?');
});

test('exports hold every log, also one just made on another device, with text kept as text', async ({
  openMember,
  server,
}) => {
  const note = 'Back\\slash, "quoted"\nsecond line';
  const items = [note, '=1+1'].map((name) => ({ food: testFood({ name }), grams: 150 }));
  const { page, account } = await openMember({
    records: [
      { kind: 'meal', body: testMeal(AT, 0, { items }) },
      { kind: 'stress', body: { at: AT, level: 'stressed', note } },
    ],
  });
  await openProfile(page);
  await server.sync(account, [{ kind: 'typedReading', body: { at: AT, mgdl: 126 } }]);
  const rows = async (name) => Papa.parse(await download(page, name), { header: true }).data;

  expect(await rows(/^Export glucose/)).toMatchObject([{ measured_at: AT, mg_dl: '126', mmol_l: '7' }]);
  expect(await rows(/^Export meals/)).toMatchObject([{ food: note, kcal: '300' }, { food: "'=1+1" }]);
  const texts = Array.from({ length: MESSAGES_A_PAGE + 1 }, (_, index) => `Question ${index}`);
  await sendMessages(page, account, texts);
  const { messages, ...rest } = JSON.parse(await download(page, /^Export everything/));
  expect(messages.map(({ text }) => text)).toEqual(texts);
  expect(rest).toMatchObject({ fromDeviceOnly: false, appointments: [] });

  await page.context().setOffline(true);
  const everything = await download(page, /^Export everything/);
  await expect(shown(page, 'this holds what is on this device').first()).toBeVisible();
  expect(JSON.parse(everything)).toMatchObject({
    phone: account.phone,
    fromDeviceOnly: true,
    records: { stress: [{ note }], meal: [{ items }], typedReading: [{ mgdl: 126 }] },
  });
  expect(everything).not.toContain(account.token);
});

test('deleting needs a connection, erases both devices, and the second uploads nothing', async ({
  openMember,
  openApp,
  server,
}) => {
  const { page, account } = await openMember({ records: [{ kind: 'meal', body: testMeal(AT) }] });
  const second = await openApp({ account: await server.signIn(account.phone) });
  await expectTitle(second, 'Today');
  await second.context().setOffline(true);
  await openProfile(second);
  await fillIn(second, { Weight: '79' });
  await saveProfile(second);
  await expect(shown(second, /waiting to send/)).toBeVisible();

  await openProfile(page);
  await button(page, 'Delete account').click();
  await button(page, 'Cancel').click();
  await page.context().setOffline(true);
  await button(page, 'Delete account').click();
  await button(page, 'Delete everything').click();
  await expect(shown(page, 'needs a connection').first()).toBeVisible();
  await page.context().setOffline(false);
  expect(await storedDatabases(page)).toHaveLength(1);
  expect((await server.sync(account)).list('meal')).toHaveLength(1);

  await button(page, 'Delete account').click();
  await button(page, 'Delete everything').click();
  await expect(shown(page, 'Your account was deleted')).toBeVisible();
  await expect.poll(() => storedDatabases(page)).toEqual([]);

  // The number starts a new account before the second device hears of the deletion.
  await field(page, 'Sign-in code').fill(await askForCode(page, server, account.phone));
  await expect(field(page, 'Name')).toHaveValue('');
  await second.context().setOffline(false);
  await expect(shown(second, 'Your account was deleted')).toBeVisible();
  await expect.poll(() => storedDatabases(second)).toEqual([]);
  await expect.poll(() => second.evaluate(() => localStorage.getItem('session'))).toBeNull();
  const fresh = await server.sync(await server.signIn(account.phone));
  expect([...fresh.list('weight'), ...fresh.list('meal'), ...fresh.list('profile')]).toEqual([]);
});
