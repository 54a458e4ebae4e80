import { expect, test } from 'bun:test';
import { currentDoses, doseHistory, dosesCalledFor, dosesOn, markDose } from '../src/medications/doses';
import { revisedMedication } from '../src/medications/regimen';
import { momentAt } from '../src/time/moment';
import { namedZone } from '../src/time/zone';
import { testMedication } from './support/medications';
import { newStore } from './support/records';

const LONDON = namedZone('Europe/London');
const NEW_YORK = namedZone('America/New_York');
const ms = (utc) => Date.parse(`2027-${utc}:00Z`);

/** Times are UTC, as `01-04T08:00`. 4 January 2027 is a Monday. */
async function member(overrides) {
  const store = newStore();
  await store.save([{ kind: 'medication', id: 'pill', body: testMedication(overrides) }]);
  const doses = (day, now, zone = LONDON) => dosesOn(store.logbook, `2027-${day}`, ms(now), zone);
  return {
    store,
    doses,
    shown: (...at) => doses(...at).map(({ time, dose, status }) => `${time} ${dose} ${status}`),
    mark: (day, now, status, { index = 0, actedAt } = {}) =>
      store.save(markDose(doses(day, now)[index], status, momentAt(ms(now), LONDON), actedAt)),
    edit(now, input) {
      const held = store.logbook.get('medication', 'pill');
      const body = revisedMedication(held, { ...held, ...input }, momentAt(ms(now), LONDON));
      return store.save([{ kind: 'medication', id: 'pill', body }]);
    },
  };
}

test('a dose is pending until two hours after its time, and then missed', async () => {
  const { shown } = await member();
  expect(shown('01-04', '01-04T09:59')).toEqual(['08:00 500 pending']);
  expect(shown('01-04', '01-04T10:01')).toEqual(['08:00 500 missed']);
});

test('a missed dose can be marked as taken earlier, but not after 24 hours', async () => {
  const { doses, shown, mark } = await member();
  await mark('01-04', '01-04T17:00', 'taken', { actedAt: '2027-01-04T08:05:00+00:00' });
  expect(doses('01-04', '01-04T17:00')).toMatchObject([
    { status: 'taken', marking: { actedAt: '2027-01-04T08:05:00+00:00' } },
  ]);
  await mark('01-03', '01-04T08:01', 'taken');
  expect(shown('01-03', '01-04T08:01')).toEqual(['08:00 500 missed']);
});

test('a correction does not start the 24 hours again', async () => {
  const { shown, mark } = await member();
  await mark('01-04', '01-04T09:00', 'taken');
  await mark('01-04', '01-05T08:59', 'skipped');
  await mark('01-04', '01-05T09:01', 'taken');
  expect(shown('01-04', '01-05T09:01')).toEqual(['08:00 500 skipped']);
});

test('a weekly injection has one dose a week', async () => {
  const { store } = await member({ times: ['09:00'], weekdays: [0] });
  const days = [...doseHistory(store.logbook, ms('01-16T12:00'), LONDON)].map(({ day }) => day);
  expect(days).toEqual(['2027-01-10', '2027-01-03']);
});

test('a new amount leaves earlier doses as they were, taken or missed', async () => {
  const { shown, mark, edit } = await member({ times: ['08:00', '20:00'] });
  await mark('01-04', '01-04T08:00', 'taken');
  await edit('01-05T12:00', { dose: 1000 });
  expect(shown('01-04', '01-05T12:00')).toEqual(['08:00 500 taken', '20:00 500 missed']);
  expect(shown('01-05', '01-05T12:00')).toEqual(['08:00 500 missed', '20:00 1000 pending']);
});

test('nothing is missed before a medication was added, or while it was inactive', async () => {
  const { store, edit } = await member({ since: '2027-01-02T09:00:00+00:00' });
  await edit('01-04T07:00', { active: false });
  await edit('01-06T12:00', { active: true });
  const days = [...doseHistory(store.logbook, ms('01-07T12:00'), LONDON)].map(({ day }) => day);
  expect(days).toEqual(['2027-01-07', '2027-01-03']);
});

test.each([
  ['taken, moved later', ['08:00'], true, ['21:00'], ['08:00 500 taken']],
  ['not taken, moved later', ['08:00'], false, ['21:00'], ['21:00 500 pending']],
  ['moved to a time that has passed', ['20:00'], false, ['08:00'], ['20:00 500 pending']],
  ['a second dose added', ['08:00'], true, ['07:00', '19:00'], ['08:00 500 taken', '19:00 500 pending']],
  ['moved, with an earlier one added', ['20:00'], false, ['08:00', '21:00'], ['21:00 500 pending']],
])(
  'changing the times at noon neither doubles nor loses a dose: %s',
  async (_, times, taken, next, expected) => {
    const { shown, mark, edit } = await member({ times });
    if (taken) await mark('01-04', '01-04T08:00', 'taken');
    await edit('01-04T12:00', { times: next });
    await edit('01-04T12:05', { unit: 'mcg' });
    expect(shown('01-04', '01-04T12:05')).toEqual(expected);
    expect(shown('01-05', '01-04T12:05')).toEqual(next.map((time) => `${time} 500 pending`));
  },
);

test.each([
  ['a new amount', '09:59', { dose: 250 }, ['08:00 250 missed']],
  ['a new amount', '10:00', { dose: 250 }, ['08:00 500 missed']],
  ['a pause', '09:59', { active: false }, []],
  ['a pause', '10:00', { active: false }, ['08:00 500 missed']],
])('only a dose that is still pending follows %s: at %s', async (_, time, input, expected) => {
  const { shown, edit } = await member();
  await edit(`01-04T${time}`, input);
  expect(shown('01-04', '01-04T12:00')).toEqual(expected);
});

test('a late dose stays current past midnight, apart from the next night’s', async () => {
  const { store } = await member({ times: ['08:00', '23:00'] });
  const current = (now) =>
    currentDoses(store.logbook, ms(now), LONDON).map(({ day, time }) => `${day.slice(8)} ${time}`);
  expect(current('01-05T00:59')).toEqual(['04 23:00', '05 08:00', '05 23:00']);
  expect(current('01-05T01:00')).toEqual(['05 08:00', '05 23:00']);
});

test('saving an untouched medication changes nothing', async () => {
  const { store, edit } = await member();
  const version = store.version('medication');
  await edit('01-04T12:00', {});
  expect(store.version('medication')).toBe(version);
});

test('a dose taken in London is not due again in New York on the same date', async () => {
  const { shown, mark } = await member();
  await mark('01-04', '01-04T08:00', 'taken');
  expect(shown('01-04', '01-04T12:30', NEW_YORK)).toEqual(['08:00 500 taken']);
});

test('a dose in the hour that the clocks skip is one dose', async () => {
  const { shown, mark } = await member({ times: ['01:30'] });
  await mark('03-28', '03-28T01:35', 'taken');
  expect(shown('03-28', '03-28T12:00')).toEqual(['01:30 500 taken']);
});

test('marked doses outlive their medication', async () => {
  const { store, shown, mark } = await member();
  await mark('01-04', '01-04T08:00', 'taken');
  await store.save([{ kind: 'medication', id: 'pill', body: null }]);
  expect(shown('01-04', '01-05T12:00')).toEqual(['08:00 500 taken']);
  expect([...doseHistory(store.logbook, ms('01-05T12:00'), LONDON)]).toHaveLength(1);
});

test.each([
  ['answered after midnight', '01-04T23:50', LONDON],
  ['shown after midnight', '01-05T00:10', LONDON],
  ['answered in another time zone', '01-04T23:50', NEW_YORK],
])("a reminder stands for its own day's dose: %s", async (_, shownAt, zone) => {
  const { store } = await member({ times: ['08:00', '23:50'] });
  const when = { shownAtMs: ms(shownAt), nowMs: ms('01-05T07:00'), zone };
  expect(dosesCalledFor(store.logbook, { time: '23:50', medicationIds: ['pill'] }, when)).toMatchObject([
    { day: '2027-01-04', time: '23:50' },
  ]);
});
