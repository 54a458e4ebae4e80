import { testFood, testMeal } from '../core/test/support/records';
import { button, expect, expectAccessible, openTab, radio, shown, test } from './support/fixtures';
import { kcalEaten } from './support/quickLogs';

const NOON = '2027-01-06T12:40:00Z';
const ownFood = { kind: 'customFood', id: 'test-food', body: { ...testFood(), servings: [] } };
const meal = (eatenAt, grams, overrides?) => ({ kind: 'meal', body: testMeal(eatenAt, grams, overrides) });
const portion = (name, grams, overrides?) => ({ food: testFood({ id: name, name, ...overrides }), grams });

const dayRing = (page) => page.getByTestId('day-intake').getByTestId('energy-ring');
const result = (page, name) => page.getByTestId('food-result').filter({ hasText: name }).first();
const openResult = (page, name) => result(page, name).getByRole('button').first().click();
const addResult = (page, name) => result(page, name).getByRole('button', { name: /^Add/ }).click();
const searchField = (page) => page.getByRole('textbox', { name: 'Search foods' });
const gramsField = (page) => page.getByRole('textbox', { name: /^Portion/ });

/** Types into `field` without touching it, so it must already have the focus. */
async function typeInto(field, text) {
  await expect(field).toBeFocused();
  await field.page().keyboard.type(text);
}

/** The presses that the page itself saw during `journey`. */
async function tapsDuring(page, journey) {
  await page.evaluate(() => {
    window.taps = 0;
    window.countTap ??= () => window.taps++;
    window.addEventListener('pointerdown', window.countTap, true);
  });
  await journey();
  return page.evaluate(() => window.taps);
}

const mealsOnServer = async (server, account) => (await server.sync(account)).list('meal');

test('acceptance 3: 150 g of a food with 200 kcal per 100 g shows as 300 kcal eaten, in 3 taps, offline', async ({
  openMember,
  server,
}) => {
  const { page, account } = await openMember({ records: [ownFood], now: NOON });
  await expect(shown(page, 'Nothing logged today')).toBeVisible();
  await expectAccessible(page);
  await page.context().setOffline(true);

  const taps = await tapsDuring(page, async () => {
    await button(page, 'Add a meal').click();
    await typeInto(searchField(page), 'test food');
    await openResult(page, 'Test food');
    await typeInto(gramsField(page), '150');
    await button(page, 'Save lunch').click();
    await expect(kcalEaten(page)).toHaveText('300');
  });
  expect(taps).toBe(3);
  await expect(page.getByTestId('energy-ring')).toHaveText('1,417kcal left');
  await expect(shown(page, 'Nothing logged today')).toHaveCount(0);

  await page.context().setOffline(false);
  await expect
    .poll(() => mealsOnServer(server, account))
    .toMatchObject([{ mealType: 'lunch', items: [{ grams: 150 }] }]);
});

test('offline, three foods take 5 taps, a repeat 2, a planned meal 1, and two of yesterday’s foods 4', async ({
  openMember,
}) => {
  const plan = {
    mealType: 'breakfast',
    time: '08:00',
    weekdays: [3],
    goalTag: 'both',
    items: [portion('Porridge', 50)],
  };
  const { page } = await openMember({
    now: NOON,
    records: [
      meal('2027-01-05T12:30:00+00:00', 0, { items: [portion('Stew', 200), portion('Roll', 35)] }),
      { kind: 'mealPlan', body: plan },
    ],
  });
  await page.context().setOffline(true);
  const lines = page.getByTestId('schedule-line');

  const planned = await tapsDuring(page, async () => {
    await button(page, 'Log planned breakfast').click();
    await expect(kcalEaten(page)).toHaveText('100');
  });
  await expect(lines).toHaveText([/Done · 08:00Breakfast · 100 kcal/]);

  const repeated = await tapsDuring(page, async () => {
    await button(page, 'Add a meal').click();
    await expect(page.getByTestId('repeat-meal')).toContainText('Same as yesterday');
    await button(page, 'Log again: Stew · Roll').click();
    await expect(kcalEaten(page)).toHaveText('570');
  });

  const recent = await tapsDuring(page, async () => {
    await button(page, 'Add a meal').click();
    await addResult(page, 'Stew');
    await addResult(page, 'Roll');
    await button(page, 'Save lunch').click();
    await expect(kcalEaten(page)).toHaveText('1,040');
  });

  const searched = await tapsDuring(page, async () => {
    await button(page, 'Add a meal').click();
    for (const name of ['Lentils', 'Broccoli', 'Banana']) {
      await typeInto(searchField(page), name);
      await addResult(page, name);
    }
    await button(page, 'Save lunch').click();
    await expect(lines.last()).toContainText(/Done.*Lentils.*Broccoli.*Banana/);
  });
  expect({ planned, repeated, recent, searched }).toEqual({
    planned: 1,
    repeated: 2,
    recent: 4,
    searched: 5,
  });
});

test('a bad portion is blocked beside its field, the rest is kept, a swap applies, and a double tap saves once', async ({
  openMember,
  server,
}) => {
  const { page, account } = await openMember({ records: [ownFood], now: NOON });
  await button(page, 'Add a meal').click();
  await typeInto(searchField(page), 'test food');
  await addResult(page, 'Test food');
  await typeInto(searchField(page), 'white rice');
  await expectAccessible(page);
  await openResult(page, 'White rice, cooked');

  for (const [typed, problem] of [
    ['0', 'Enter 1 to 2,000 g.'],
    ['2001', 'Enter 1 to 2,000 g.'],
    ['2,001', 'could be read in two ways'],
    ['abc', 'Use digits only'],
    ['', 'Enter a number.'],
  ]) {
    await gramsField(page).fill(typed);
    await expect(page.getByRole('alert')).toContainText(problem);
    await expect(button(page, 'Save lunch')).toBeDisabled();
    await expect(page.getByTestId('running-totals')).toContainText(/1 item200 kcal/);
  }
  await gramsField(page).fill('120');
  await button(page, 'Back').click();
  await expect(searchField(page)).toHaveValue('white rice');
  await expect(page.getByTestId('plate-tray')).toContainText('200 kcal');

  await openResult(page, 'White rice, cooked');
  await typeInto(gramsField(page), '120');
  await button(page, /^Swap.*Barley/).click();
  await expect(gramsField(page)).toHaveValue('120');
  await button(page, 'Save lunch').evaluate((save) => [save.click(), save.click()]);
  await expect(page.getByTestId('schedule-line')).toHaveText([/Done.*Test food · Barley/]);
  await expect
    .poll(() => mealsOnServer(server, account))
    .toMatchObject([{ items: [{ grams: 100 }, { food: { name: 'Barley, cooked' }, grams: 120 }] }]);
});

test('a double tap opens an empty editor, adds one food and removes one', async ({ openMember }) => {
  const eaten = ['Stew', 'Roll', 'Cake', 'Soup'].map((name) => portion(name, 100));
  const { page } = await openMember({
    now: NOON,
    records: [ownFood, meal('2027-01-05T12:30:00+00:00', 0, { items: eaten })],
  });
  const doubleTap = (target) => target.dblclick({ delay: 60 });
  const rows = page.getByTestId('plate-row');

  await doubleTap(button(page, 'Add a meal'));
  await expect(searchField(page)).toBeVisible();
  await expect(button(page, 'Save lunch')).toBeDisabled();

  await searchField(page).fill('test food');
  await doubleTap(result(page, 'Test food').getByRole('button', { name: /^Add/ }));
  await addResult(page, 'Stew');
  await addResult(page, 'Roll');
  await page.getByTestId('plate-tray').click();
  await expect(rows).toHaveText([/^Test food/, /^Stew/, /^Roll/]);

  await doubleTap(button(page, 'Remove Test food'));
  await expect(rows).toHaveText([/^Stew/, /^Roll/]);
});

test('a meal saved under another day names it, and the toast leaves when a sheet opens', async ({
  openMember,
}) => {
  const { page } = await openMember({ now: NOON, records: [meal('2027-01-04T08:00:00+00:00', 150)] });
  await openTab(page, 'Meals');
  await button(page, 'Previous day').click();
  await button(page, 'Add a meal').click();
  await addResult(page, 'Test food');
  await button(page, 'Save breakfast').click();
  await expect(page.getByTestId('notice')).toContainText('Breakfast logged · Yesterday');

  await button(page, /^Options for breakfast/).click();
  await expect(button(page, 'Plan this again')).toBeVisible();
  await expect(page.getByTestId('notice')).toHaveCount(0, { timeout: 1000 });
});

test('an unfinished meal survives closing the app, and a day later keeps its own time', async ({
  openMember,
}) => {
  const { page } = await openMember({ records: [ownFood], now: NOON });
  await button(page, 'Add a meal').click();
  await typeInto(searchField(page), 'test food');
  await addResult(page, 'Test food');
  await button(page, 'Close').click();
  await expect(page.getByTestId('schedule-line')).toContainText('Not saved');
  await page.reload();
  await button(page, 'Add a meal').click();
  await expect(page.getByTestId('plate-tray')).toContainText('Test food 100 g');
  await button(page, 'Discard').click();
  await expect(button(page, 'Save lunch')).toBeDisabled();
  await button(page, 'Undo').first().click();
  await expect(page.getByTestId('unfinished-meal')).toContainText('Unfinished lunch');
  await button(page, 'Close').click();

  await page.clock.fastForward('20:00:00');
  await button(page, 'Add a meal').click();
  await expect(page.getByTestId('unfinished-meal')).toContainText('Yesterday, 12:40');
  await button(page, 'Quick entry').click();
  await typeInto(page.getByRole('textbox', { name: 'Calories' }), '45');
  await page.getByRole('textbox', { name: 'Carbs' }).fill('350');
  await button(page, 'Add to meal').click();
  await expect(shown(page, 'Check both figures')).toBeVisible();
  await page.getByRole('textbox', { name: 'Calories' }).fill('350');
  await page.getByRole('textbox', { name: 'Carbs' }).fill('45');
  await button(page, 'Add to meal').click();
  await button(page, 'Save breakfast').click();
  await expect(kcalEaten(page)).toHaveText('350');

  await button(page, 'Add a meal').click();
  await button(page, 'Finish it').click();
  await expectAccessible(page);
  await button(page, 'Save lunch').click();
  await openTab(page, 'Meals');
  await expect(page.getByTestId('logged-meal')).toHaveText([/Quick entry.*Load not known/]);
  await button(page, 'Previous day').click();
  await expect(page.getByTestId('logged-meal')).toHaveText([/Lunch12:40 · 200 kcal/]);
});

test('a past meal is corrected, copied, deleted and brought back, and every total agrees', async ({
  openMember,
}) => {
  const rice = { id: 'white-rice-cooked', gi: 73 };
  const { page } = await openMember({
    now: NOON,
    records: [
      meal('2027-01-05T12:30:00+00:00', 0, { items: [portion('Test rice', 1500, rice)] }),
      meal('2027-01-05T19:00:00+00:00', 225, { mealType: 'dinner' }),
    ],
  });
  await openTab(page, 'Meals');
  await button(page, 'Previous day').click();
  await expect(dayRing(page)).toHaveText('3,450of 1,717 kcal');
  await expectAccessible(page);

  await button(page, /^Options for lunch/).click();
  await button(page, 'Edit').click();
  await button(page, /^Test rice/).click();
  await typeInto(gramsField(page), '150');
  await expect(page.getByTestId('food-alternative').first()).toBeVisible();
  await expect(button(page, /^Swap/)).toHaveCount(0);
  await button(page, 'Done').click();
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save changes').click();
  await expect(dayRing(page)).toContainText('750');
  await expect(page.getByTestId('logged-meal')).toHaveCount(2);

  await button(page, /^Options for dinner/).click();
  await button(page, 'Copy to another day').click();
  await radio(page, 'Saturday 2 January 2027').click();
  await expect(shown(page, 'Dinner copied: Sat 2 Jan, 19:00').first()).toBeVisible();

  await button(page, /^Options for lunch/).click();
  await button(page, 'Delete').click();
  await expect(dayRing(page)).toContainText('450');
  await expect(shown(page, 'Dinner copied')).toHaveCount(0);
  await button(page, 'Undo').first().click();
  await expect(dayRing(page)).toContainText('750');

  await button(page, /^Lunch 12:30/).click();
  await button(page, 'Edit').click();
  await button(page, 'Delete this meal').click();
  await expect(dayRing(page)).toBeVisible();
  await expect(dayRing(page)).toContainText('450');

  await radio(page, 'Week').click();
  await expect(page.getByTestId('week-kcal')).toContainText('450kcal a day on average');
  await expect(shown(page, 'From the 2 days with a meal logged.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Saturday 2 January: 450 kcal').click();
  await expect(page.getByTestId('logged-meal')).toHaveText([/Dinner19:00 · 450 kcal/]);
});

test('a breakfast logged in the evening takes its own time, and Home rolls over at local midnight', async ({
  openMember,
  server,
}) => {
  const { page, account } = await openMember({
    records: [ownFood],
    now: '2027-01-05T21:00:00+01:00',
    timezoneId: 'Europe/Berlin',
  });
  async function startMeal(type) {
    await button(page, 'Add a meal').click();
    await typeInto(searchField(page), 'test food');
    await addResult(page, 'Test food');
    await radio(page, type).click();
  }
  await startMeal('Breakfast');
  await expect(button(page, 'Eaten earlier? Use 08:00')).toBeVisible();
  await button(page, /Change the time/).click();
  await page.getByLabel('Time', { exact: true }).fill('22:30');
  await button(page, 'Done').click();
  await expect(shown(page, 'That time has not come yet.')).toBeVisible();
  await page.getByLabel('Time', { exact: true }).fill('07:30');
  await button(page, 'Done').click();
  await button(page, 'Save breakfast').click();
  await expect(kcalEaten(page)).toHaveText('200');

  await page.clock.fastForward('03:30:00');
  await expect(kcalEaten(page)).toHaveText('0');
  await expect(shown(page, 'Nothing logged today')).toBeVisible();
  await startMeal('Snack');
  await button(page, 'Save snack').click();
  await expect(kcalEaten(page)).toHaveText('200');
  await openTab(page, 'Meals');
  await expect(shown(page, 'Today, 6 Jan')).toBeVisible();
  await expect(page.getByTestId('logged-meal')).toHaveText([/Snack00:3\d/]);
  await expect
    .poll(async () => (await mealsOnServer(server, account)).map(({ eatenAt }) => eatenAt))
    .toEqual(['2027-01-05T07:30:00+01:00', expect.stringMatching(/^2027-01-06T00:3.*\+01:00$/)]);
});

test('after a flight west, a meal logged under tomorrow’s date can be reached, and no day beyond it', async ({
  openMember,
}) => {
  const { page } = await openMember({
    records: [meal('2027-01-07T07:30:00+09:00', 150)],
    now: '2027-01-07T01:00:00Z',
    timezoneId: 'America/Los_Angeles',
  });
  await expect(kcalEaten(page)).toHaveText('0');
  await openTab(page, 'Meals');
  await button(page, 'Next day').click();
  await expect(shown(page, 'Tomorrow, 7 Jan')).toBeVisible();
  await expect(page.getByTestId('logged-meal')).toContainText('300 kcal');
  await expect(button(page, 'Next day')).toBeDisabled();
});

test('a plan is made in the grid or from a meal, advised by its goal, swapped and deleted', async ({
  openMember,
}) => {
  const { page } = await openMember({
    now: NOON,
    records: [meal('2027-01-06T07:15:00+00:00', 150, { mealType: 'breakfast' })],
  });
  await openTab(page, 'Meals');
  await button(page, /^Options for breakfast/).click();
  await button(page, 'Plan this again').click();
  await radio(page, 'Weight').click();
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await button(page, 'Save plan').click();
  await expect(shown(page, 'Choose at least one day.').first()).toBeVisible();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await expectAccessible(page);
  await button(page, 'Save plan').click();

  await button(page, 'Week plan').click();
  const plans = page.getByTestId('planned-meal');
  await expect(plans).toHaveText([/Breakfast07:15.*Fri · For weight17% of your day’s kcal$/]);
  await button(page, 'Plan dinner on Wednesday').click();
  await typeInto(searchField(page), 'white rice');
  await addResult(page, 'White rice, cooked');
  await button(page, 'Next').click();
  await page.getByLabel('Time', { exact: true }).fill('18:30');
  await button(page, 'Save plan').click();
  await expect(plans.last()).toContainText(/18:30.*% of your day’s kcalLoad \d+ · High/);
  await expectAccessible(page);
  await plans.last().getByRole('button', { name: /^Swap/ }).click();
  await expect(plans.last()).not.toContainText('White rice');

  await button(page, /^Friday breakfast/).click();
  await button(page, 'Delete this plan').click();
  await expect(plans).toHaveCount(1);
  await button(page, 'Back').click();
  await openTab(page, 'Today');
  await expect(page.getByTestId('schedule-line')).toHaveText([/Next · 18:30Dinner.*Log/, /Done · 07:15/]);
});
