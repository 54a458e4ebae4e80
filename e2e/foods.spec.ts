import { testFood, testMeal } from '../core/test/support/records';
import {
  button,
  doubleTextSize,
  expect,
  expectAccessible,
  openTab,
  shown,
  shownById,
  test,
} from './support/fixtures';
import { everydayFoods } from './support/seeds';

const results = (page) => shownById(page, 'food-result');
const namesOn = async (list) => (await list.allInnerTexts()).map((text) => text.split('\n')[0]);
const field = (page, name) => page.getByRole('textbox', { name });
const search = (page, query) => field(page, 'Search foods').fill(query);

async function openLookup(openMember, options = {}) {
  const { page } = await openMember(options);
  await openTab(page, 'Meals');
  await button(page, /^Look up a food/).click();
  return page;
}

async function openFirst(page, query, name) {
  await search(page, query);
  await expect(results(page).first()).toContainText(name);
  await results(page).first().getByRole('button').click();
}

async function fillIn(page, values) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

test('acceptance 4: a high-GI food lists only lower-GI foods of its category', async ({ openMember }) => {
  const page = await openLookup(openMember);
  await search(page, 'rice');
  await expect(results(page).first()).toContainText(/130\skcal · C\s28 · P\s2\.7 · F\s0\.3 · Fibre\s0\.4/);
  await expect(results(page).first()).toContainText('GI 73 · High');
  await expectAccessible(page);

  await openFirst(page, 'rice', 'White rice, cooked');
  await expect(shown(page, 'Atkinson 2008: White rice, boiled')).toBeVisible();
  await field(page, 'Portion in grams').fill('150');
  await expect(page.getByTestId('portion-energy')).toHaveText('195kcal · load 30, high');
  const alternatives = shownById(page, 'food-alternative');
  await expect(alternatives.first()).toContainText(/Barley, cooked.*GI 28 · Low.*load 30 → 10/);

  await button(page, /^Show \d+ more$/).click();
  const names = await namesOn(alternatives);
  expect(names).toEqual(expect.arrayContaining(['Barley, cooked', 'Bulgur, cooked', 'Quinoa, cooked']));
  for (const name of names) {
    const food = everydayFoods.find((each) => each.name === name);
    expect(food.category).toBe('grains');
    expect(food.gi).toBeLessThan(73);
  }
  await expectAccessible(page);

  await field(page, 'Portion in grams').fill('2001');
  await expect(shown(page, 'Enter 1 to 2,000 g.')).toBeVisible();
  await expect(button(page, 'Add to a meal')).toBeDisabled();

  await alternatives.first().getByRole('button').click();
  await expect(shown(page, 'Nothing in “Rice and grains” has a lower measured GI.')).toBeVisible();
});

test("the server's foods join below, a late reply never shows, and they stay for use offline", async ({
  openMember,
}) => {
  const page = await openLookup(openMember);
  const held = new Map();
  await page.route('**/foods?*', (route) =>
    held.set(new URL(route.request().url()).searchParams.get('q'), route),
  );

  for (const query of ['kiwi', 'quail']) {
    await search(page, query);
    await expect.poll(() => held.has(query)).toBe(true);
  }
  const onPhone = await namesOn(results(page));
  const place = await results(page).last().boundingBox();
  await held.get('quail').continue();
  await expect(shown(page, 'More foods')).toBeVisible();
  await held.get('kiwi').continue();
  const joined = await namesOn(results(page));
  expect(joined.slice(0, onPhone.length)).toEqual(onPhone);
  expect(joined.filter((name) => !/quail/i.test(name))).toEqual([]);
  expect(
    await results(page)
      .nth(onPhone.length - 1)
      .boundingBox(),
  ).toEqual(place);

  await search(page, 'jalapeno');
  await expect.poll(() => held.has('jalapeno')).toBe(true);
  await held.get('jalapeno').abort();
  await expect(shown(page, /The server did not answer/)).toBeVisible();

  await page.context().setOffline(true);
  await search(page, 'JALAPENOS');
  await expect(shown(page, 'Offline. Searching the foods on this device.')).toBeVisible();
  await expect(results(page).first()).toContainText('Jalapeño');
  await search(page, 'quails');
  await expect(results(page).filter({ hasText: joined.at(-1) })).toBeVisible();
});

test("a guess gives way to the server's very food, unless it is already shown", async ({ openMember }) => {
  const page = await openLookup(openMember);
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 1000);
  const replied = page.waitForResponse('**/foods?*');
  await search(page, 'lamb liver');
  await page.clock.runFor(250);
  await (await replied).finished();
  await page.clock.resume();
  await expect(results(page).first()).toContainText('Lamb, liver');

  let held;
  await page.route('**/foods?*', (route) => (held = route));
  await search(page, 'beef heart');
  await expect(shown(page, /^Closest/)).toBeVisible();
  const guesses = await namesOn(results(page));
  await expect.poll(() => held).toBeDefined();
  await held.continue();
  await expect(results(page).nth(guesses.length)).toContainText('Beef, heart');
  expect((await namesOn(results(page))).slice(0, guesses.length)).toEqual(guesses);
});

test('a custom food is made offline from its label, then found, edited and deleted', async ({
  openMember,
}) => {
  const page = await openLookup(openMember);
  await page.context().setOffline(true);
  await search(page, 'Zwetschgenröster');
  await expect(shown(page, 'No foods found')).toBeVisible();
  await button(page, 'Add a custom food').click();
  await expect(field(page, 'Name')).toHaveValue('Zwetschgenröster');

  await fillIn(page, { Energy: '1500', Carbs: '8', Fibre: '12' });
  await button(page, 'Save food').click();
  await expect(shown(page, /If the label says kJ, that is 359 kcal/)).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Per serving' }).click();
  await page.getByRole('radio', { name: 'Listed apart' }).click();
  await fillIn(page, { 'Serving size': '30', Energy: '120', 'GI (optional)': '50' });
  await button(page, 'Save food').click();

  await openFirst(page, 'ZWETSCHGENROSTER', /Zwetschgenröster400\skcal/);
  await expect(shown(page, 'Your own figure')).toBeVisible();
  await field(page, 'Portion in grams').fill('45');
  // 12 g of available carbohydrate at GI 50.
  await expect(page.getByTestId('portion-energy')).toHaveText('180kcal · load 6, low');

  await button(page, 'Edit').click();
  await expect(shown(page, /already logged keep their figures/)).toBeVisible();
  await expect(field(page, 'Carbs')).toHaveValue('8');
  await fillIn(page, { Energy: '150' });
  await button(page, 'Save food').click();
  await expect(page.getByTestId('portion-energy')).toContainText('225');

  await button(page, 'Edit').click();
  await button(page, 'Delete this food').click();
  await expect(shown(page, 'No foods found')).toBeVisible();
});

test('before typing there are recent foods and categories, which the low-GI filter narrows', async ({
  openMember,
}) => {
  const items = [{ food: testFood({ name: 'Test stew' }), grams: 180 }];
  const records = [{ kind: 'meal', body: testMeal('2020-01-02T12:00:00+00:00', 0, { items }) }];
  const page = await openLookup(openMember, { records });
  await expect(results(page)).toHaveText([/Test stew.*180 g/]);

  await button(page, 'Breads').click();
  await expect(results(page).first()).toContainText('White bread');
  await page.getByRole('checkbox', { name: 'Low GI' }).click();
  await expect(results(page).first()).toContainText('· Low');
  await expect(results(page).filter({ hasNotText: '· Low' })).toHaveCount(0);
  await search(page, 'baguette');
  await button(page, 'Show all foods').click();
  await expect(results(page).first()).toContainText('Baguette');

  for (const query of ['🍕', '?!']) {
    await search(page, query);
    await expect(shown(page, /Search goes by words/)).toBeVisible();
  }
  await search(page, 'rice '.repeat(2000));
  await expect(shown(page, 'A search can be at most 200 characters long.')).toBeVisible();
});

test('a portion is set in servings or ounces, on a small phone with large text', async ({ openMember }) => {
  const page = await openLookup(openMember, {
    profile: { units: 'imperial' },
    viewport: { width: 320, height: 568 },
    colorScheme: 'dark',
  });
  await doubleTextSize(page);
  await openFirst(page, 'white rice', 'White rice, cooked');
  await button(page, 'More: 1 cup').click();
  await expect(field(page, 'Portion in grams')).toHaveValue('316');
  await button(page, 'Use ounces').click();
  await expect(field(page, 'Portion in ounces')).toHaveValue('11.15');
  await button(page, 'Use grams').click();
  await expect(field(page, 'Portion in grams')).toHaveValue('316');
  await button(page, 'Use ounces').click();
  await field(page, 'Portion in ounces').fill('4');
  await expect(page.getByTestId('portion-energy')).toContainText('147');
  await expectAccessible(page);
});
