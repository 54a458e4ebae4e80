import { expect, test } from 'bun:test';
import { burnedKcalOn, countedExercise } from '../src/exercise/burned';
import { exerciseFrom, plannedSession } from '../src/exercise/session';
import { idOfPlanDone, openExercisePlansOn } from '../src/schedule/plans';
import { singleDay } from '../src/time/day';
import { fixedZone } from '../src/time/zone';
import { logbookWith } from './support/records';

const DAY = '2027-01-04';
const at = (time, day = DAY) => `${day}T${time}:00+00:00`;
const entry = (source, startedAt, minutes, kcal) => ({
  kind: 'exercise',
  body: { activity: 'Test run', met: 8, minutes, kcal, startedAt, source },
});
const run = { activity: 'Test run', met: 8, minutes: 30, startedAt: at('07:00') };

test('energy is MET × the latest weight × hours', async () => {
  const weights = [
    ['2027-01-01', 90],
    ['2027-01-03', 80],
    ['2027-01-09', 70],
  ];
  const logbook = await logbookWith(
    weights.map(([day, weightKg]) => ({ kind: 'weight', body: { at: at('09:00', day), weightKg } })),
  );
  expect(exerciseFrom(logbook, run)).toMatchObject({ kcal: 320, source: 'manual' });
  expect(exerciseFrom(await logbookWith([]), run)).toBeUndefined();
});

test('correcting the time of an imported workout keeps its measured energy and its source', async () => {
  const { body } = entry('health', at('06:00'), 30, 287);
  expect(exerciseFrom(await logbookWith([]), run, body)).toMatchObject({
    ...run,
    kcal: 287,
    source: 'health',
  });
});

test('a run that is both typed and imported counts once, as measured', async () => {
  const logbook = await logbookWith([
    entry('manual', at('07:00'), 30, 320),
    entry('health', at('07:01'), 30, 300),
  ]);
  expect(burnedKcalOn(logbook, DAY)).toBe(300);
  expect(countedExercise(logbook, singleDay(DAY))).toMatchObject([
    { source: 'manual', countedKcal: 0, overlaps: { source: 'health' } },
    { source: 'health', countedKcal: 300, overlaps: undefined },
  ]);
});

test.each([
  ['back to back', [entry('manual', at('07:00'), 30, 320), entry('health', at('07:30'), 30, 300)], 620],
  [
    'a short import in a long entry',
    [entry('manual', at('07:00'), 120, 600), entry('health', at('07:30'), 30, 200)],
    650,
  ],
  [
    'one run from two apps',
    [entry('health', at('07:00'), 30, 310), entry('health', at('07:01'), 30, 300)],
    310,
  ],
  [
    'over midnight',
    [entry('health', at('23:55', '2027-01-03'), 40, 300), entry('manual', at('00:00'), 30, 320)],
    0,
  ],
])('shared minutes count once: %s', async (_, entries, kcal) => {
  expect(burnedKcalOn(await logbookWith(entries), DAY)).toBe(kcal);
});

test.each([
  ['20:00', '18:00'],
  ['18:10', '17:40'],
  ['00:10', '00:00'],
])('a session planned for 18:00 and ticked off at %s started at %s', (now, start) => {
  const plan = { ...run, id: 'plan', time: '18:00' };
  expect(plannedSession(plan, Date.parse(at(now)), fixedZone(0))).toMatchObject({
    startedAt: at(start),
    planId: 'plan',
  });
});

const planAt = (time) => ({
  kind: 'exercisePlan',
  id: time,
  body: { activity: 'Test run', met: 8, minutes: 30, time, repeat: 'daily', weekdays: [0, 1, 2, 3, 4, 5, 6] },
});
const done = (source, time, overrides) => {
  const { kind, body } = entry(source, at(time), 30, 300);
  return { kind, body: { ...body, ...overrides } };
};

test.each([
  ['the same activity by hand settles the nearer', [done('manual', '17:00')], ['07:00']],
  ['an import at its time settles one', [done('health', '07:10', { activity: 'Other' })], ['18:00']],
  [
    'an import at another time settles none',
    [done('health', '07:30', { activity: 'Other' })],
    ['07:00', '18:00'],
  ],
  [
    'another activity by hand settles none',
    [done('manual', '07:00', { activity: 'Other' })],
    ['07:00', '18:00'],
  ],
  ['a run typed and imported settles one', [done('manual', '07:00'), done('health', '07:01')], ['18:00']],
  [
    'a run ticked off and imported settles one',
    [done('manual', '07:00', { planId: '07:00' }), done('health', '07:01')],
    ['18:00'],
  ],
])('of two planned sessions, %s', async (_, entries, open) => {
  const logbook = await logbookWith([planAt('07:00'), planAt('18:00'), ...entries]);
  expect(openExercisePlansOn(logbook, DAY).map(({ time }) => time)).toEqual(open);
});

test('a session ticked off on two devices burns its energy once', async () => {
  const tickedOff = async () => ({
    ...done('manual', '07:00', { planId: 'plan' }),
    id: idOfPlanDone(await logbookWith([]), 'exercise', 'plan', DAY),
  });
  expect(burnedKcalOn(await logbookWith([await tickedOff(), await tickedOff()]), DAY)).toBe(300);
});
