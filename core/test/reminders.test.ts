import { expect, test } from 'bun:test';
import { dosesOn, markDose } from '../src/medications/doses';
import { revisedMedication } from '../src/medications/regimen';
import { MAX_REMINDERS, planReminders } from '../src/schedule/reminders';
import { nextFiringMs } from '../src/schedule/trigger';
import { clockTime, momentAt } from '../src/time/moment';
import { namedZone } from '../src/time/zone';
import { testMedication } from './support/medications';
import { newStore, testMeal } from './support/records';

const LONDON = namedZone('Europe/London');
const NEW_YORK = namedZone('America/New_York');
const ms = (utc) => Date.parse(`2027-${utc}:00Z`);
const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const medication = (id, overrides) => ({
  kind: 'medication',
  id,
  body: testMedication({ name: id, ...overrides }),
});
const mealPlan = (id, time, weekdays = EVERY_DAY) => ({
  kind: 'mealPlan',
  id,
  body: { mealType: 'lunch', items: [{ kcal: 300, carbsG: 40 }], goalTag: 'both', time, weekdays },
});
const sleepReminder = (time, enabled = true) => ({
  kind: 'reminder',
  body: { kind: 'sleep', time, enabled },
});
const hourly = (count) => Array.from({ length: count }, (_, hour) => clockTime((8 + hour) * 60));

async function storeWith(changes) {
  const store = newStore();
  await store.save(changes);
  return store;
}

const take = (store, day, now, isWanted = () => true) =>
  store.save(
    dosesOn(store.logbook, `2027-${day}`, ms(now), LONDON)
      .filter(isWanted)
      .flatMap((dose) => markDose(dose, 'taken', momentAt(ms(now), LONDON))),
  );

/** What a phone left alone from `now` shows before `until`, as `01-04T08:00 names`, in UTC. */
function firings(store, now, until, zone = LONDON) {
  const shown = [];
  for (const { topic, trigger } of planReminders(store.logbook, ms(now), zone).reminders) {
    const about = topic.doses?.map(({ name }) => name).join('+') ?? topic.kind;
    for (
      let at = nextFiringMs(trigger, ms(now), zone);
      at < ms(until);
      at = nextFiringMs(trigger, at, zone)
    ) {
      shown.push(`${new Date(at).toISOString().slice(5, 16)} ${about}`);
    }
  }
  return shown.sort();
}

test('a dose is asked for at the same local time when the clocks change', async () => {
  const store = await storeWith([medication('a')]);
  expect(firings(store, '03-13T00:00', '03-15T00:00', NEW_YORK)).toEqual(['03-13T13:00 a', '03-14T12:00 a']);
});

test("after today's reminder, tomorrow's exists once", async () => {
  const store = await storeWith([medication('a')]);
  expect(firings(store, '01-04T08:30', '01-06T00:00')).toEqual(['01-05T08:00 a']);
});

test('a weekly injection is asked for on its day alone', async () => {
  const store = await storeWith([medication('a', { times: ['09:00'], weekdays: [0] })]);
  expect(firings(store, '01-04T00:00', '01-18T00:00')).toEqual(['01-10T09:00 a', '01-17T09:00 a']);
});

test('a dose taken before flying west is not asked for again, and every later day is', async () => {
  const store = await storeWith([medication('a')]);
  await take(store, '01-04', '01-04T08:00');
  const shown = firings(store, '01-04T12:30', '02-09T00:00', NEW_YORK);
  expect(shown[0]).toBe('01-05T13:00 a');
  expect(new Set(shown).size).toBe(35);
  expect(shown).toHaveLength(35);
});

test('a dose taken in what is now tomorrow is not asked for again', async () => {
  const store = await storeWith([medication('a')]);
  await take(store, '01-05', '01-05T08:00');
  const honolulu = namedZone('Pacific/Honolulu');
  expect(firings(store, '01-05T09:00', '01-07T00:00', honolulu)).toEqual(['01-06T18:00 a']);
});

test('medicines due together share a reminder, which drops the one taken early', async () => {
  const store = await storeWith([medication('a'), medication('b')]);
  await take(store, '01-04', '01-04T07:30', ({ name }) => name === 'a');
  expect(firings(store, '01-04T07:30', '01-06T00:00')).toEqual(['01-04T08:00 b', '01-05T08:00 a+b']);
});

test.each([
  ['taken, then moved later', '08:00', true, '21:00', ['01-05T21:00 a']],
  ['moved to a time that has passed', '20:00', false, '08:00', ['01-04T20:00 a', '01-05T08:00 a']],
])('the day of a change of time has one reminder at most: %s', async (_, from, taken, to, expected) => {
  const store = await storeWith([medication('a', { times: [from] })]);
  if (taken) await take(store, '01-04', '01-04T08:00');
  const held = store.logbook.get('medication', 'a');
  const body = revisedMedication(held, { ...held, times: [to] }, '2027-01-04T12:00:00+00:00');
  await store.save([{ kind: 'medication', id: 'a', body }]);
  expect(firings(store, '01-04T12:00', '01-06T00:00')).toEqual(expected);
});

test.each([0, 1, 4])(
  '98 reminders a week fit in the limit with %i doses taken early, and all fire on day 30',
  async (early) => {
    const meals = ['07:30', '12:30', '18:30'].map((time) => mealPlan(time, time));
    const store = await storeWith([medication('a', { times: hourly(10) }), ...meals, sleepReminder('22:00')]);
    await take(store, '01-04', '01-04T07:00', ({ time }) => hourly(early).includes(time));
    const { reminders, leftOut } = planReminders(store.logbook, ms('01-04T07:00'), LONDON);
    expect(new Set(reminders.map(({ id }) => id)).size).toBe(reminders.length);
    expect(reminders.length).toBeLessThanOrEqual(MAX_REMINDERS);
    expect(leftOut).toBe(0);
    expect(firings(store, '01-04T07:00', '02-04T00:00')).toHaveLength(31 * 14 - early);
  },
);

test('past the limit, doses keep their places and the rest are counted', async () => {
  const weekdays = [1, 2, 3, 4, 5];
  const meals = hourly(3).map((time) => mealPlan(time, time, weekdays));
  const store = await storeWith([medication('a', { times: hourly(10), weekdays }), ...meals]);
  const { reminders, leftOut } = planReminders(store.logbook, ms('01-04T07:00'), LONDON);
  expect(reminders).toHaveLength(MAX_REMINDERS);
  expect(reminders.filter(({ topic }) => topic.kind === 'medication')).toHaveLength(50);
  expect(leftOut).toBe(65 - MAX_REMINDERS);
});

test('each reminder can be turned off, and an inactive medication has none', async () => {
  const session = {
    activity: 'Test walk',
    met: 4,
    minutes: 30,
    time: '18:00',
    repeat: 'daily',
    weekdays: [0],
  };
  const store = await storeWith([
    medication('a'),
    medication('stopped', { active: false }),
    mealPlan('lunch', '12:30'),
    { kind: 'exercisePlan', id: 'walk', body: session },
    sleepReminder('22:00'),
  ]);
  const today = () => firings(store, '01-04T00:00', '01-05T00:00').map((line) => line.slice(6));
  expect(today()).toEqual(['08:00 a', '12:30 meal', '18:00 exercise', '22:00 sleep']);
  const off = (kind, refId) => ({ kind: 'reminder', body: { kind, refId, enabled: false } });
  await store.save([
    off('medication', 'a'),
    off('meal', 'lunch'),
    off('exercise', 'walk'),
    sleepReminder('22:00', false),
  ]);
  expect(today()).toEqual([]);
});

test('a planned meal that is logged, and a night that is rated, are not asked for', async () => {
  const store = await storeWith([
    mealPlan('lunch', '12:30'),
    sleepReminder('09:00'),
    { kind: 'meal', body: testMeal('2027-01-04T08:00:00+00:00', 100, { planId: 'lunch' }) },
    { kind: 'sleep', body: { date: '2027-01-04', quality: 'good' } },
  ]);
  expect(firings(store, '01-04T08:30', '01-06T00:00')).toEqual(['01-05T09:00 sleep', '01-05T12:30 meal']);
});
