import { expect, test } from 'bun:test';
import { burnedKcalOn, countedExercise } from '../src/exercise/burned';
import { exerciseFrom, plannedSession } from '../src/exercise/session';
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
