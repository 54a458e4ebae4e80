// A tour of every screen. SCREENSHOT_DIR saves a picture of each. LOOKS chooses other looks, separated
// by commas: `LOOKS="full light 1280, empty dark 320 double"`.
import { everydayFoods } from '@metabolic/catalog/everydayFoods';
import { shiftDay } from '@metabolic/core/time/day';
import { dayAt, instantOn, momentOn } from '@metabolic/core/time/moment';
import { namedZone } from '@metabolic/core/time/zone';
import { sampleHistory } from '../demo/history';
import { askForCode, choice, expectTitle, field, fillIn } from './support/firstRun';
import { button, expect, test as base } from './support/fixtures';
import { declaredRoutes, inspector, openRoute } from './support/tour';

// Redefined, so that the tour gets a server of its own, with no other test's slots or members.
const test = base.extend({ server: [({ server }, use) => use(server), { scope: 'worker' }] });

const LOOKS = process.env.LOOKS ?? 'full dark 390, empty light 320 double';
const ZONE_NAME = 'Europe/London';
const ZONE = namedZone(ZONE_NAME);
const DAY = shiftDay(dayAt(Date.now(), ZONE), -1);
const NOW = instantOn(DAY, '18:20', ZONE);
const RICE = everydayFoods().find(({ name }) => name.startsWith('White rice'));

const pick = (name) => (page) => choice(page, name).click();
const search = (query) => (page) => field(page, 'Search foods').fill(query);
const write = (text) => async (page) => {
  await page.getByRole('textbox', { name: /^Write a/ }).fill(text);
  await button(page, 'Send').click();
};
async function typeLow(page) {
  await openRoute(page, 'TypedReading');
  await page.getByRole('dialog').getByRole('textbox').first().fill('60');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog', { name: 'Low glucose' })).toBeVisible();
}
const openFirstResult = (page) => page.getByTestId('food-result').getByRole('button').first().click();

/** Each is a route, its params, and further views of it by name. An empty account has no such meal or dose. */
const mainStops = ({ mealId = 'none' }) => [
  ['Today'],
  ['Meals', {}, { week: pick('Week') }],
  ['Glucose', {}, { compare: pick('Compare meals') }],
  ['Health'],
  ['Coach'],
  ['MealEditor', {}, { results: search('rice'), portion: openFirstResult }],
  ['MealOptions', { mealId }],
  ['MealPage', { mealId }],
  ['WeekPlan'],
  ['PlanEditor'],
  ['FoodLookup'],
  ['FoodPage', { foodId: RICE.id }],
  ['CustomFood'],
  ['TypedReading'],
  ['Devices'],
  ['GlucoseImport'],
  ['Insights', {}, { foods: pick('Your foods') }],
  // It closes itself unless there is a low.
  ['LowGuidance', undefined, { low: typeLow }],
];

const otherStops = () => [
  ['MoreLogs'],
  ['Exercise'],
  ['ExerciseEntry'],
  ['ExercisePlan'],
  ['Sleep'],
  ['Stress'],
  ['Vitals'],
  ['WellbeingEntry', { kind: 'bloodPressure' }],
  ['Medications'],
  ['MedicationEditor'],
  ['Dose', { medicationId: 'sample-medication', day: DAY, time: '19:00' }],
  ['Reminders'],
  ['Messages', {}, { sent: write('Sample message: my glucose climbs most after breakfast. Any ideas?') }],
  ['Booking'],
  ['AccountMenu'],
  ['Profile'],
  ['About'],
  ['RefusedLogs'],
];

const coachStops = ({ memberId, mealId = 'none' }) => [
  ['Inbox'],
  ['Slots'],
  ['NewSlot'],
  ['MemberThread', { memberId }, { sent: write('Sample message: how did this week’s breakfasts go?') }],
  ['MemberLogs', { memberId }, { meals: pick('Meals'), glucose: pick('Glucose'), compare: pick('Compare') }],
  ['SharedMeal', { memberId, mealId }],
];

async function seed(server, isFull) {
  const member = { ...(await server.signIn(server.newPhone())), isNew: false };
  const coach = await server.signIn(server.newCoachPhone());
  const history = sampleHistory({ days: isFull ? 14 : 0, nowMs: NOW, zoneName: ZONE_NAME });
  const logbook = await server.sync(member, history);
  if (isFull) {
    const offer = (time) =>
      server.call(
        'POST',
        '/slots',
        { startAt: momentOn(shiftDay(DAY, 4), time, ZONE), minutes: 30 },
        coach.token,
      );
    await offer('10:00');
    await server.call('POST', `/slots/${(await offer('12:30')).id}/book`, {}, member.token);
  }
  const [meal] = logbook.list('meal', { from: DAY, to: DAY });
  return { member, coach, memberId: member.userId, mealId: meal?.id };
}

test('the tour stops at every tab and route', () => {
  const stops = [...mainStops({}), ...otherStops(), ...coachStops({})].map(([route]) => route);
  expect(stops.sort()).toEqual(declaredRoutes().sort());
});

for (const look of LOOKS.split(/, */)) {
  const [fill, colorScheme, width, doubleText] = look.split(' ');
  const height = Number(process.env.SCREEN_HEIGHT ?? (width === '320' ? 568 : 844));
  const options = { colorScheme, viewport: { width: Number(width), height } };
  const inspectorFor = (page, who) =>
    inspector(page, { folder: `${look} ${who}`.replaceAll(' ', '-'), doubleText });

  for (const [part, role, stopsFor] of [
    ['meals and glucose', 'member', mainStops],
    ['health and account', 'member', otherStops],
    ['coach', 'coach', coachStops],
  ]) {
    test(`the ${part} screens are whole and accessible: ${look}`, async ({ server, openApp }) => {
      test.slow();
      const seeded = await seed(server, fill === 'full');
      const page = await openApp({ account: seeded[role], now: NOW, ...options });
      await expectTitle(page, role === 'coach' ? 'Inbox' : 'Today');
      const inspect = await inspectorFor(page, part);
      for (const [route, params, views = {}] of stopsFor(seeded)) {
        await openRoute(page, route, params);
        await inspect(route);
        for (const [name, open] of Object.entries(views)) {
          await open(page);
          await inspect(`${route} ${name}`);
        }
      }
    });
  }

  test(`the first run is whole and accessible: ${look}`, async ({ server, openApp }) => {
    const page = await openApp(options);
    await expect(button(page, 'Skip')).toBeVisible();
    const inspect = await inspectorFor(page, 'first run');
    await inspect('Welcome');
    await button(page, 'Skip').click();
    await inspect('Phone');
    const code = await askForCode(page, server, server.newPhone());
    await inspect('Code');
    await field(page, 'Sign-in code').fill(code);
    await fillIn(page, { Name: 'Sample member' });
    await inspect('Name');
    await button(page, 'Next').click();
    await fillIn(page, { Height: '174', Weight: '84' });
    await inspect('Body');
    await button(page, 'Next').click();
    await choice(page, 'Both').click();
    await fillIn(page, { 'Target weight': '78' });
    await inspect('Goal');
    await button(page, 'Next').click();
    await expectTitle(page, 'Nearly there');
    await inspect('Access');
    if (height >= 844 && !doubleText) await expect(page.getByRole('checkbox')).toBeInViewport({ ratio: 1 });
  });
}
