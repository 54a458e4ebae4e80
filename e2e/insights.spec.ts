import { curveOf, jan, mealOf, typedAt } from '../core/test/support/coaching';
import { readingsFrom } from '../core/test/support/glucose';
import {
  button,
  doubleTextSize,
  expect,
  expectAccessible,
  openTab,
  radio,
  shown,
  shownById,
  test,
} from './support/fixtures';
import { expectNothingCutOff } from './support/layout';
import { everydayFoods, sensorRecords } from './support/seeds';

const [RICE, BARLEY] = ['White rice, cooked', 'Barley, cooked'].map((name) =>
  everydayFoods.find((food) => food.name === name),
);

const step = (page) => shownById(page, 'next-step');
const guidance = (page) => shownById(page, 'alert-guidance');
const feed = (page) => shownById(page, 'insight');

/** A browser whose notifications are written down, across reloads. */
const withNotifications = (permission) => (page) =>
  page.addInitScript((given) => {
    function Recorded(title, { body }) {
      sessionStorage.notified = JSON.stringify([
        ...JSON.parse(sessionStorage.notified ?? '[]'),
        `${title}: ${body}`,
      ]);
      return (window.lastNotification = { close: () => {} });
    }
    window.Notification = Object.assign(Recorded, { permission: given });
  }, permission);

const notified = (page) => page.evaluate(() => JSON.parse(sessionStorage.notified ?? '[]'));

async function saveReading(page, value) {
  await page.getByRole('textbox', { name: 'Glucose' }).fill(value);
  await button(page, 'Save').click();
}

async function typeReading(page, value) {
  await button(page, 'Add a glucose reading').click();
  await saveReading(page, value);
}

test('a typed low shows its guidance with notifications denied, and a correction leaves no trace', async ({
  openMember,
}) => {
  const { page } = await openMember({ now: jan('6 09:00'), prepare: withNotifications('denied') });
  await typeReading(page, '27');
  const sheet = page.getByRole('dialog', { name: 'Very low glucose' });
  await expect(sheet).toContainText(
    /27 mg\/dL at 09:0\d.*care plan.*15 g.*15 minutes.*emergency services.*not a medical alarm/,
  );
  await expect(shownById(page, 'insights-card')).toContainText('Your reading was 27 mg/dL');
  await expectAccessible(page);

  await button(page, 'Edit reading').click();
  await saveReading(page, '127');
  await expect(shownById(page, 'insights-card')).toContainText('Insights grow from your logs');
  await expect(guidance(page)).toHaveCount(0);
  expect(await notified(page)).toEqual([]);
});

test('alerts speak the member’s unit, keep their allowance over a restart, and show once on another device', async ({
  openMember,
  openApp,
  server,
}) => {
  const { page, account } = await openMember({
    now: jan('6 09:00'),
    profile: { glucoseUnit: 'mmol/L' },
    records: sensorRecords([...readingsFrom(jan('6 03:00'), [62]), ...readingsFrom(jan('6 08:55'), [140])]),
    prepare: withNotifications('granted'),
  });
  await expect(shownById(page, 'insights-card')).toContainText('Your reading was 3.4 mmol/L at 03:00');
  await expect(guidance(page)).toHaveCount(0);
  await typeReading(page, '13.9');
  await expect(shown(page, '13.9 mmol/L saved').first()).toBeVisible();
  expect(await notified(page)).toEqual([]);

  await page.clock.fastForward('05:00');
  await typeReading(page, '3.8');
  await button(page, 'Done').click();
  await expect
    .poll(() => notified(page))
    .toEqual([expect.stringMatching(/^Low glucose: 3\.8 mmol\/L at 09:0\d\. .*not a medical alarm\.$/)]);

  await page.clock.fastForward('01:00:00');
  await page.reload();
  await typeReading(page, '3.6');
  await button(page, 'Done').click();
  await expect(guidance(page)).toContainText('3.6 mmol/L');
  await page.clock.fastForward('05:00');
  await typeReading(page, '2.7');
  await button(page, 'Done').click();
  await expect
    .poll(async () => (await notified(page)).map((text) => text.split(':')[0]))
    .toEqual(['Low glucose', 'Very low glucose']);

  await expect.poll(async () => (await server.sync(account)).list('insight')).toHaveLength(3);
  const other = await openApp({ account, now: jan('6 10:20'), prepare: withNotifications('granted') });
  await button(other, 'All insights').click();
  await expect(feed(other)).toHaveText([
    /Very low glucose.*2\.7 mmol\/L/,
    /Low glucose, 2 alerts.*3\.4.*3\.8/,
  ]);
  expect(await notified(other)).toEqual([]);
});

test('a member with a meter is led from a first reading to a tested meal', async ({ openMember, server }) => {
  const { page, account } = await openMember({
    now: jan('6 12:40'),
    profile: { goal: 'glucose', measuresWith: 'meter' },
    prepare: withNotifications('granted'),
  });
  await expect(step(page)).toContainText('Take your first reading');
  await step(page).getByRole('button', { name: 'Add reading' }).click();
  await saveReading(page, '118');
  await expect(step(page)).toContainText('What did you last eat?');

  await server.sync(account, [mealOf(jan('6 12:45'), [RICE])]);
  await page.clock.fastForward('10:00');
  await page.reload();
  await expect(step(page)).toContainText('Check at 14:45You were at 118 mg/dL before your lunch.');
  await button(page, 'Remind me').click();
  await expect(button(page, /^Reminder set/)).toBeVisible();
  await page.clock.fastForward('01:56:00');
  await expect.poll(() => notified(page)).toEqual([expect.stringContaining('Time for your two-hour check')]);

  await page.evaluate(() => window.lastNotification.onclick());
  await expect(page.getByRole('radio', { name: /^After/ })).toBeChecked();
  await saveReading(page, '180');
  await expect(feed(page)).toContainText(
    /Up 62 mg\/dL after lunch.*Your meter read 180.*in place of White rice/,
  );
  await expect(step(page)).toHaveCount(0);
});

test('a rise with no meal opens a meal at that time, and a dismissed step stays away', async ({
  openMember,
}) => {
  const { page } = await openMember({
    now: jan('6 15:30'),
    records: [mealOf(jan('5 12:00'), [BARLEY]), ...sensorRecords(curveOf(jan('6 13:10'), 60))],
  });
  await expect(step(page)).toContainText('Glucose rose at 13:10. Did you eat?');
  await button(page, 'Add a meal at 13:10').click();
  await expect(button(page, /13:10\. Change the time/)).toBeVisible();
  await page.reload();

  await button(page, 'Dismiss this step').click();
  await expect(step(page)).toHaveCount(0);
  await button(page, 'Undo').first().click();
  await button(page, 'Dismiss this step').click();
  await expect(step(page)).toHaveCount(0);
  await page.reload();
  await expect(shownById(page, 'insights-card')).toBeVisible();
  await expect(step(page)).toHaveCount(0);
});

test('a week of meals gives a feed, your foods and evidence in search, on a small phone with large text', async ({
  openMember,
}) => {
  const lunches = [70, 31, 55, 20, 25, 30].map((rise, at) => ({
    at: jan(`${4 + at} 12:00`),
    rise,
    food: at < 3 ? RICE : BARLEY,
  }));
  const { page } = await openMember({
    now: jan('11 09:00'),
    viewport: { width: 320, height: 640 },
    colorScheme: 'dark',
    records: [
      ...lunches.map(({ at, food }) => mealOf(at, [food])),
      ...sensorRecords(lunches.flatMap(({ at, rise }) => curveOf(at, rise))),
      typedAt(jan('8 07:00'), 101, 'fasting'),
      ...[
        ['4', 80],
        ['11', 79.2],
      ].map(([day, weightKg]) => ({ kind: 'weight', body: { at: jan(`${day} 07:00`), weightKg } })),
    ],
  });
  await expect(shownById(page, 'insights-card')).toContainText('For information only');
  await button(page, 'All insights').click();
  await expect(feed(page)).toHaveText([
    /Weight · Today.*Down 0\.8 kg.*5\.2 kg from your target of 74\.0 kg/,
    /Habit · Today.*6Days logged/,
    /Glucose · Sat 9 Jan.*swap looks gentler.*White rice.*\+52.*Barley.*\+25/,
    /Mon 4 Jan.*Up 70 mg\/dL after lunch.*Try next time/,
  ]);
  await expectAccessible(page);
  await doubleTextSize(page);
  await expectNothingCutOff(page);

  await feed(page).last().click();
  await expect(shown(page, 'How the score came about')).toBeVisible();
  await button(page, 'Back').click();
  await feed(page).nth(2).click();
  await expect(shownById(page, 'evidence-group').nth(1)).toHaveText(
    'Sharp riseWhite rice, cooked3 meals, +31 to +70+52',
  );
  await expectNothingCutOff(page);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(radio(page, 'Your foods')).not.toBeChecked();
  await button(page, 'Back').click();
  await openTab(page, 'Meals');
  await button(page, /^Look up a food/).click();
  await page.getByRole('textbox', { name: 'Search foods' }).fill('white rice');
  const result = shownById(page, 'food-result').first();
  await expect(result).toContainText('Your meals with it: +52 mg/dL 3 meals, +31 to +70');
  await result.getByRole('button').click();
  await expect(shownById(page, 'food-alternative').filter({ hasText: BARLEY.name })).toContainText(
    '+25 mg/dL',
  );
});
