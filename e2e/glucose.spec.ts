import { level, readingsFrom } from '../core/test/support/glucose';
import { testFood, testMeal } from '../core/test/support/records';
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
import { sensorRecords } from './support/seeds';

const at = (time, day = '2027-01-06') => `${day}T${time}:00+00:00`;

const meal = (mealType, eatenAt, overrides = {}) => ({
  kind: 'meal',
  body: testMeal(eatenAt, 150, { mealType, ...overrides }),
});

const typed = (moment, mgdl, tag) => ({ kind: 'typedReading', body: { at: moment, mgdl, tag } });

/** Every 5 minutes from 30 before a meal to 240 after: up to `peak` at minute 45, and back at `backAt`. */
function hill(eatenAt, baseline, peak, backAt) {
  const values = Array.from({ length: 55 }, (_, index) => {
    const minutes = index * 5 - 30;
    const share = minutes <= 45 ? minutes / 45 : (backAt - minutes) / (backAt - 45);
    return baseline + Math.max(0, share) * (peak - baseline);
  });
  return readingsFrom(new Date(Date.parse(eatenAt) - 30 * 60_000).toISOString(), values);
}

const choose = (page, name) => radio(page, name).click();

async function openCompare(page) {
  await openTab(page, 'Glucose');
  await choose(page, 'Compare meals');
}

/** A card's lines, in order. */
const expectCard = (page, mealType, lines) =>
  expect(shownById(page, `compare-${mealType}`)).toHaveText(lines.join(''));

test('acceptance 7: three cards show the rise and score of the formula, and open the meal', async ({
  openMember,
}) => {
  const rice = testFood({ name: 'White rice, cooked', kcalPer100g: 130, carbsG: 28, fiberG: 0.4, gi: 73 });
  const { page } = await openMember({
    now: at('23:30'),
    records: [
      meal('breakfast', at('08:00', '2027-01-05')),
      meal('breakfast', at('08:00')),
      meal('lunch', at('13:00'), {
        items: [
          { food: testFood(), grams: 50 },
          { food: rice, grams: 200 },
        ],
      }),
      meal('dinner', at('19:00')),
      ...sensorRecords([
        ...hill(at('08:00', '2027-01-05'), 100, 130, 80),
        ...hill(at('08:00'), 100, 150, 100),
        ...hill(at('13:00'), 110, 190, 150),
        ...hill(at('19:00'), 95, 117, 600),
      ]),
    ],
  });
  await openCompare(page);
  // 100 − 0.8 × rise, less 10 for a curve that is not back within two hours.
  await expectCard(page, 'breakfast', ['Breakfast', 60, 'score', 'Rise+50', 'Peak150', 'Back in1 h 40']);
  await expectCard(page, 'lunch', ['Lunch', 26, 'score', 'Rise+80', 'Peak190', 'Back in2 h 30']);
  await expectCard(page, 'dinner', ['Dinner', 72, 'score', 'Rise+22', 'Peak117', 'Back inOver 4 h']);
  await expect(shownById(page, 'compare-chart').getByTestId('curve')).toHaveCount(3);
  await expectAccessible(page);

  await shownById(page, 'compare-lunch').click();
  await expect(shownById(page, 'score-working')).toHaveText(
    /100.*A rise of 80 mg\/dL−64.*Not back within 2 hours−10.*Score26/,
  );
  await expect(shownById(page, 'meal-foods')).toContainText('360 kcal');
  await expect(shown(page, 'Highest known load: White rice, cooked.')).toBeVisible();
  await expect(shownById(page, 'food-alternative').first()).toContainText('load 40 →');
  await expectAccessible(page);
  await button(page, 'Back').click();

  await choose(page, '7-day average');
  await expectCard(page, 'breakfast', [
    'Breakfast',
    68,
    'score',
    'Rise+40',
    'Peak140',
    'Back in1 h 30',
    '2 of 7 days',
  ]);
  await button(page, 'Breakfast, Tuesday 5 January: score 76').click();
  await expect(shownById(page, 'meal-result')).toContainText('Yesterday, 08:00');
});

test('acceptance 8: a meal with 4 readings has not enough glucose data, until the rest arrive', async ({
  openMember,
  server,
}) => {
  const readings = hill(at('08:00'), 100, 150, 100);
  const { page, account } = await openMember({
    now: at('15:00'),
    records: [meal('breakfast', at('08:00')), ...sensorRecords(readings.slice(5, 9))],
  });
  await openCompare(page);
  await expectCard(page, 'breakfast', ['Breakfast', 'Not enough glucose data']);
  await expectCard(page, 'lunch', ['Lunch', 'Not logged', 'Add it']);

  await server.sync(account, sensorRecords(readings));
  await page.reload();
  await openCompare(page);
  await expect(shownById(page, 'compare-breakfast')).toContainText('60score');
});

test('a reading is typed in two taps from Home, then corrected, deleted and brought back', async ({
  openMember,
  server,
}) => {
  const { page, account } = await openMember({ now: at('09:00'), profile: { glucoseUnit: 'mmol/L' } });
  const field = page.getByRole('textbox', { name: 'Glucose' });
  await button(page, 'Add a glucose reading').click();
  await expect(field).toBeFocused();
  await page.keyboard.type('126');
  await button(page, 'Save').click();
  await expect(shown(page, /That looks like mg\/dL, and would be 7\.0 mmol\/L/)).toBeVisible();
  await expectAccessible(page);
  await field.fill('13,9');
  await button(page, 'Save').click();
  await expect(shownById(page, 'latest-glucose')).toHaveText('Glucose13.9Highmmol/L · just now');

  await shownById(page, 'latest-glucose').click();
  const log = shownById(page, 'day-log');
  await log.getByRole('button', { name: /13\.9 mmol\/L/ }).click();
  await field.fill('10.0');
  await choose(page, 'Fasting');
  await page.getByLabel('Time').fill('23:00');
  await button(page, 'Save').click();
  await expect(shown(page, 'That time has not come yet.')).toBeVisible();
  await page.getByLabel('Time').fill('07:15');
  await button(page, 'Save').click();
  await expect(log.getByRole('button')).toHaveText('10.0 mmol/LIn range07:15 · Fasting');

  await log.getByRole('button').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Connect sensor')).toBeVisible();
  await expect(shown(page, 'Reading deleted').first()).toBeVisible();
  await button(page, 'Undo').click();
  await expect(log).toContainText('10.0 mmol/L');
  await expect
    .poll(async () => (await server.sync(account)).list('typedReading'))
    .toMatchObject([{ at: at('07:15'), mgdl: expect.closeTo(180.16), tag: 'fasting' }]);
});

test('with a meter alone, a meal shows its change and nothing that needs a sensor', async ({
  openMember,
}) => {
  const { page } = await openMember({
    now: at('15:00'),
    viewport: { width: 320, height: 640 },
    records: [
      typed(at('07:00', '2027-01-04'), 110, 'fasting'),
      typed(at('07:00', '2027-01-05'), 130, 'fasting'),
      typed(at('12:25'), 118, 'beforeMeal'),
      meal('lunch', at('12:30')),
      typed(at('14:30'), 164, 'afterMeal'),
    ],
  });
  await openTab(page, 'Glucose');
  await expect(shownById(page, 'day-chart').getByTestId('dot')).toHaveCount(2);
  await expect(shownById(page, 'meter-fasting')).toHaveText('Fasting2 readings, 110–130120 mg/dL');
  await expect(shownById(page, 'day-figures').or(shownById(page, 'fortnight'))).toHaveCount(0);
  await expect(button(page, /^Connect sensor/)).toBeVisible();

  await choose(page, 'Compare meals');
  await expectCard(page, 'lunch', ['Lunch', 'Not enough glucose data', '+46 at 2 h (meter)']);
  await doubleTextSize(page);
  const { width } = await shownById(page, 'compare-lunch').boundingBox();
  expect(width).toBe(288);
});

test('the day shows gaps as gaps, a value under the finger and a marker for each meal', async ({
  openMember,
}) => {
  const { page } = await openMember({
    now: at('12:04'),
    colorScheme: 'dark',
    profile: { glucoseUnit: 'mmol/L' },
    records: [
      meal('breakfast', at('08:00')),
      ...sensorRecords([...readingsFrom(at('00:00'), level(126, 12)), ...hill(at('08:00'), 126, 198, 100)]),
    ],
  });
  const latest = shownById(page, 'latest-glucose');
  await expect(latest).toHaveText('Glucose7.0mmol/L · 4 min ago');
  await expect(latest.getByRole('img', { name: 'steady' })).toBeVisible();

  await latest.click();
  const chart = shownById(page, 'day-chart');
  await expect(chart).toContainText('Target 3.9–10.0');
  await expect(chart.getByTestId('curve')).toHaveAttribute('d', /^M[^M]+M[^M]+$/);
  await expect(chart.getByRole('img').first()).toHaveAccessibleName(/highest 11\.0 mmol\/L at 08:45.*1 gap/);
  // 5 of the 67 readings are over 180 mg/dL.
  await expect(shownById(page, 'day-figures')).toHaveText('93%In range7.6Average11.0Highest');
  await expect(shownById(page, 'band-high')).toHaveText('High10.1–13.97%');
  await expectAccessible(page);

  await chart.getByTestId('chart-touch').tap({ position: { x: 5, y: 100 } });
  await expect(chart.getByTestId('chart-read-out')).toHaveText('7.0 mmol/L00:00');
  await button(page, 'Open Breakfast at 08:00').click();
  await expect(shownById(page, 'meal-result')).toContainText('+4.0Rise11.0Peak');
  await button(page, 'Back').click();

  await button(page, 'Previous day').click();
  await button(page, 'Latest reading: Today').click();
  await expect(chart).toContainText('Target');

  await openTab(page, 'Today');
  await page.clock.fastForward('03:00:00');
  await expect(latest).toHaveText('Glucose7.0mmol/L · 3 h ago');
  await expect(latest.getByRole('img', { name: 'steady' })).toHaveCount(0);
});

test('a High makes figures a lower limit, and a meal is edited and deleted from its page', async ({
  openMember,
}) => {
  const readings = hill(at('13:00'), 100, 400, 100).map((reading) =>
    reading.mgdl === 400 ? { ...reading, beyondRange: 'high' } : reading,
  );
  const { page } = await openMember({
    now: at('23:30'),
    records: [meal('lunch', at('13:00')), ...sensorRecords(readings)],
  });
  await openCompare(page);
  await choose(page, '7-day average');
  await expect(shownById(page, 'compare-lunch')).toContainText('Rise+300 or morePeak400 or more');
  await choose(page, 'This day');
  await shownById(page, 'compare-lunch').click();
  await expect(shownById(page, 'score-working')).toContainText('A rise of 300 mg/dL or more');

  await button(page, 'Edit').click();
  await choose(page, 'Dinner');
  await button(page, /^Save/).click();
  await expect(page.getByRole('heading', { name: 'Dinner' })).toBeVisible();

  await button(page, 'Edit').click();
  await button(page, /^Delete/).click();
  await expect(shownById(page, 'compare-dinner')).toContainText('Not logged');
  await button(page, 'Undo').last().click();
  await expect(shownById(page, 'compare-dinner')).toContainText('PeakHigh');
});

test('sample readings are labelled wherever they show', async ({ openMember }) => {
  const { page } = await openMember({
    now: at('12:00'),
    records: [meal('breakfast', at('08:00')), ...sensorRecords(hill(at('08:00'), 100, 150, 100), 'sample')],
  });
  await expect(shownById(page, 'latest-glucose')).toContainText('Sample data');
  await openTab(page, 'Glucose');
  await expect(shownById(page, 'day-chart')).toContainText('Sample data');
  await expect(shownById(page, 'day-log')).toContainText('sample score');
  await expect(shownById(page, 'fortnight')).toContainText('Sample data');
  await button(page, 'Open Breakfast at 08:00').click();
  await expect(shownById(page, 'meal-result')).toContainText('Sample data');
});
