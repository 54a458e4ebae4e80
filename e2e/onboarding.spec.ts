import { choice, expectTitle, field, fillIn } from './support/firstRun';
import { button, doubleTextSize, expect, expectAccessible, shown, test } from './support/fixtures';
import { injectHealthStore } from './support/healthStandIn';
import { expectNothingCutOff } from './support/layout';

const NOW = '2027-01-06T09:00:00Z';
const TITLES = ['What’s your name?', 'Height and weight', 'What matters most?', 'Nearly there'];

const next = (page) => button(page, 'Next').click();
const accept = (page) => page.getByRole('checkbox', { name: /I accept/ }).click();

/** Runs `atEachStep` once the step is filled in, and stops on the last. */
async function walkToLastStep(page, atEachStep = async () => {}) {
  const steps = [
    () => fillIn(page, { Name: '美咲' }),
    () =>
      fillIn(page, { Height: '150', Weight: '55', 'Birth year (optional)': '1957' }).then(() =>
        choice(page, 'Female').click(),
      ),
    () =>
      choice(page, 'Both')
        .click()
        .then(() => fillIn(page, { 'Target weight': '52' })),
    async () => {},
  ];
  for (const [place, fill] of steps.entries()) {
    await expectTitle(page, TITLES[place]);
    await fill();
    await atEachStep(place);
    if (place < 3) await next(page);
  }
}

async function savedOnServer(server, account) {
  await expect.poll(async () => (await server.sync(account)).list('profile')).toHaveLength(1);
  const logbook = await server.sync(account);
  return {
    profile: logbook.get('profile', 'me'),
    weights: logbook.list('weight').map(({ weightKg }) => weightKg),
  };
}

/** A browser's notification prompt, answered with `answer`; without one, a browser that has no notifications. */
const injectNotifications = (page, answer) =>
  page.addInitScript((given) => {
    if (!given) return void Reflect.deleteProperty(window, 'Notification');
    let permission = 'default';
    Object.defineProperty(Notification, 'permission', { get: () => permission });
    Notification.requestPermission = async () => (permission = given);
  }, answer);

test('in metric, each answer is checked, the target shows live, and the disclaimer blocks Finish', async ({
  openApp,
  server,
}) => {
  const account = await server.signIn(server.newPhone());
  const page = await openApp({ account, now: NOW, locale: 'de-DE' });
  await next(page);
  await expect(shown(page, 'Enter your name.')).toBeVisible();
  await page.keyboard.type(' Siobhán O’Neill ');
  await page.keyboard.press('Enter');
  await expect(field(page, 'E-mail (optional)')).toBeFocused();
  await page.keyboard.type('member@example');
  await expect(shown(page, 'Enter an address')).toBeHidden();
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Enter an address')).toBeVisible();
  await fillIn(page, { 'E-mail (optional)': 'member@example.com' });
  await page.keyboard.press('Enter');

  await fillIn(page, { Height: '251', Weight: '24,9', 'Birth year (optional)': '2010' });
  await field(page, 'Birth year (optional)').blur();
  await choice(page, 'Male').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter 100 to 250 cm.',
    'Enter 25 to 350 kg.',
    'This app is for people aged 18 or older.',
  ]);
  await expectAccessible(page);
  await fillIn(page, { Height: '180', Weight: '90', 'Birth year (optional)': '1987' });
  await next(page);

  await next(page);
  await expect(shown(page, 'Choose a goal.')).toBeVisible();
  await choice(page, 'Glucose').click();
  await expect(shown(page, '2.379 kcal a day')).toBeVisible();
  await expect(choice(page, 'mg/dL')).toBeChecked();
  await choice(page, 'mmol/L').click();
  await choice(page, 'Meter').click();
  await choice(page, 'Weight').click();
  await expect(page.getByTestId('calorie-target')).toContainText(
    '1.879 kcal a day2.379 to hold your weight, less 500',
  );
  await expect(choice(page, 'Meter')).toBeHidden();
  await fillIn(page, { 'Target weight': '59' });
  await next(page);
  await expect(shown(page, 'Choose 60,0 kg or more.')).toBeVisible();
  await fillIn(page, { 'Target weight': '78' });
  await choice(page, 'Both').click();
  await button(page, 'Back').click();
  await fillIn(page, { Weight: '82,5' });
  await next(page);
  await expect(field(page, 'Target weight')).toHaveValue('78');
  await next(page);

  await button(page, 'Finish').click();
  await expect(shown(page, 'Please accept this to finish.')).toBeInViewport();
  expect((await server.sync(account)).list('profile')).toEqual([]);
  await accept(page);
  await button(page, 'Finish').click();
  await expectTitle(page, 'Today');
  await expect(shown(page, 'Take your first reading')).toBeVisible();
  expect(await savedOnServer(server, account)).toEqual({
    weights: [82.5],
    profile: {
      id: 'me',
      name: 'Siobhán O’Neill',
      email: 'member@example.com',
      heightCm: 180,
      birthYear: 1987,
      sex: 'male',
      goal: 'both',
      targetWeightKg: 78,
      units: 'metric',
      glucoseUnit: 'mmol/L',
      measuresWith: 'meter',
      disclaimerAcceptedAt: expect.stringMatching(/^2027-01-06T09:0\d:\d\d\+00:00$/),
    },
  });
});

test('in imperial, limits are named in feet and pounds, and switching units changes no figure', async ({
  openApp,
  server,
}) => {
  const account = await server.signIn(server.newPhone());
  const page = await openApp({ account, locale: 'en-US' });
  await fillIn(page, { Name: 'Member' });
  await next(page);
  await fillIn(page, { 'Height, feet': '5', 'Height, inches': '12', Weight: '772' });
  await field(page, 'Weight').blur();
  await expect(page.getByRole('alert')).toHaveText([/^Enter 0 to 11 inches/, 'Enter 55.2 to 771.6 lb.']);
  await fillIn(page, { 'Height, inches': '11', Weight: '233' });
  await expect(page.getByRole('alert')).toHaveCount(0);
  for (let round = 0; round < 3; round++) {
    await choice(page, 'cm and kg').click();
    await expect(field(page, 'Height')).toHaveValue('180.3');
    await expect(field(page, 'Weight')).toHaveValue('105.7');
    await choice(page, 'ft/in and lb').click();
    await expect(field(page, 'Height, inches')).toHaveValue('11');
    await expect(field(page, 'Weight')).toHaveValue('233');
  }
  await field(page, 'Weight').press('Enter');
  await expect(field(page, 'Birth year (optional)')).toBeFocused();
  await next(page);
  await choice(page, 'Weight').click();
  await expect(shown(page, 'A rough figure')).toBeVisible();
  await fillIn(page, { 'Target weight': '200' });
  await next(page);
  await accept(page);
  await button(page, 'Finish').click();
  const { profile, weights } = await savedOnServer(server, account);
  expect(profile).toMatchObject({
    units: 'imperial',
    heightCm: 180.34,
    targetWeightKg: expect.closeTo(90.718, 3),
  });
  expect(weights).toEqual([expect.closeTo(105.687, 3)]);
});

test('the shortest path takes 8 taps and works offline, and a second device follows to Home', async ({
  openApp,
  server,
}) => {
  const account = await server.signIn(server.newPhone());
  const other = await openApp({ account });
  await expectTitle(other, TITLES[0]);
  const page = await openApp({ account });
  await expect(field(page, 'Name')).toBeFocused();
  await page.context().setOffline(true);
  await page.evaluate(() =>
    addEventListener('pointerdown', () => (window.taps = (window.taps ?? 0) + 1), true),
  );

  await page.keyboard.type('Member');
  await next(page);
  await field(page, 'Height').click();
  await page.keyboard.insertText('170');
  await field(page, 'Weight').click();
  await page.keyboard.insertText('70');
  await next(page);
  await choice(page, 'Glucose').click();
  await next(page);
  await accept(page);
  await button(page, 'Finish').click();
  await expectTitle(page, 'Today');
  expect(await page.evaluate(() => window.taps)).toBe(8);
  await expect(shown(page, 'Nothing logged today')).toBeVisible();

  await page.context().setOffline(false);
  expect((await savedOnServer(server, account)).weights).toEqual([70]);
  await other.reload();
  await expectTitle(other, 'Today');
});

test('closing the app at any step returns to it with its answers', async ({ openApp, server }) => {
  const page = await openApp({ account: await server.signIn(server.newPhone()), now: NOW });
  const kept = [
    () => expect(field(page, 'Name')).toHaveValue('美咲'),
    () => expect(choice(page, 'Female')).toBeChecked(),
    () => expect(field(page, 'Target weight')).toHaveValue('52'),
    () => expect(button(page, 'Finish')).toBeVisible(),
  ];
  await walkToLastStep(page, async (place) => {
    await expectAccessible(page);
    await page.reload();
    await expectTitle(page, TITLES[place]);
    await kept[place]();
  });
  await button(page, 'Back').click();
  await choice(page, 'Weight').click();
  await expect(page.getByTestId('calorie-target')).toContainText(/^1,200 kcal a day.*never goes under 1,200/);
});

test('each permission shows what came of it', async ({ openApp, server }) => {
  const outcomes = [
    { health: 'granted', notifications: 'denied', shows: [/Allowed/, /Not allowed.*Enable in Settings/] },
    { health: 'denied', notifications: 'granted', shows: [/Not allowed.*by hand/, /Allowed/] },
    { health: 'undisclosed', shows: [/Asked.*keeps your answer private/, /Not available/] },
    { notifications: 'default', shows: [/Not available/, /Allow(?!ed)/] },
  ];
  for (const { health, notifications, shows } of outcomes) {
    const page = await openApp({
      account: await server.signIn(server.newPhone()),
      prepare: (opening) =>
        Promise.all([
          health && injectHealthStore(opening, { answer: health }),
          injectNotifications(opening, notifications),
        ]),
    });
    await walkToLastStep(page);
    expect(await page.evaluate(() => sessionStorage.getItem('healthAsked'))).toBeNull();
    if (health) await button(page, 'Allow health data').click();
    if (notifications) await button(page, 'Allow notifications').click();
    await expect(page.getByTestId(/^access-/)).toHaveText(shows);
    if (health === 'denied') {
      await button(page, 'Enable in Settings').click();
      expect(await page.evaluate(() => sessionStorage.getItem('healthSettings'))).toBe('1');
    }
    await accept(page);
    await button(page, 'Finish').click();
    await expectTitle(page, 'Today');
    await page.close();
  }
});

test('no step is cut off on a small dark screen with double text', async ({ openApp, server }) => {
  const account = await server.signIn(server.newPhone());
  const page = await openApp({
    account,
    viewport: { width: 320, height: 568 },
    colorScheme: 'dark',
    prepare: injectHealthStore,
  });
  await doubleTextSize(page);
  await walkToLastStep(page, async () => {
    await expectNothingCutOff(page);
    await expectAccessible(page);
  });
  await button(page, 'Finish').click();
  await expect(shown(page, 'Please accept this to finish.')).toBeInViewport();
});
