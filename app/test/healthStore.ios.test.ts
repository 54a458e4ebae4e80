import { readingsBetween } from '@metabolic/core/glucose/readings';
import { NativeModules } from 'react-native';
import { connectHealthStore, healthLink, importFromHealthStore } from '@/lib/health/healthLink';
import { signedInMember } from './support/signedInMember';

const NOW = Date.UTC(2026, 4, 4, 18);
let kit;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  kit = { available: true, locked: false, workouts: [], glucose: [], asked: [] };
  const answer = (done, result) =>
    kit.locked ? done({ message: 'Protected health data is inaccessible' }) : done(null, result);
  // As under the New Architecture, the methods are inherited: a copy of the module has none.
  NativeModules.AppleHealthKit = Object.create({
    isAvailable: (done) => done(null, kit.available),
    initHealthKit: ({ permissions }, done) => done(null, kit.asked.push(permissions) > 0),
    getAnchoredWorkouts: (_, done) => answer(done, { anchor: 'a', data: kit.workouts }),
    getBloodGlucoseSamples: ({ unit, startDate }, done) =>
      answer(
        done,
        kit.glucose
          .filter((sample) => Date.parse(sample.startDate) >= Date.parse(startDate))
          .map((sample) => ({ ...sample, value: unit === 'mgPerdL' ? sample.value : sample.value / 18 })),
      ),
  });
});
afterEach(() => jest.useRealTimers());

async function connected(records) {
  const member = await signedInMember(records);
  await connectHealthStore(member);
  return member;
}
const sample = (id, clock, value, metadata) => ({
  id,
  startDate: `2026-05-04T${clock}:00.000-0400`,
  value,
  metadata,
});
const sensorRun = () =>
  ['45', '50', '55']
    .map((minute) => `12:${minute}`)
    .concat('13:00', '13:05')
    .map((clock) => sample(clock, clock, 112));
const readingsOf = ({ store }) =>
  readingsBetween(store.logbook, { fromMs: NOW - 86_400_000, toMs: NOW }).readings;

test('asks to read two types and write none, and does not claim to know the answer', async () => {
  expect(await connectHealthStore(await signedInMember())).toBe('undisclosed');
  expect(kit.asked).toEqual([{ read: ['Workout', 'BloodGlucose'], write: [] }]);
});

test('stays off on a device without HealthKit', async () => {
  kit.available = false;
  expect(healthLink.read((await connected()).store.logbook)).toBeUndefined();
});

test('imports a workout once, by its time without pauses, as soon as there is a weight', async () => {
  const start = '2026-05-04T07:00:00.000-0400';
  kit.workouts = [
    {
      id: 'W1',
      activityName: 'TableTennis',
      start,
      end: '2026-05-04T08:00:00.000-0400',
      duration: 1800,
      calories: 0,
    },
  ];
  const member = await connected([]);
  await importFromHealthStore(member);
  await member.store.save([{ kind: 'weight', body: { at: '2026-05-04T09:00:00+00:00', weightKg: 80 } }]);
  await importFromHealthStore(member);
  await importFromHealthStore(member);

  const workouts = member.store.logbook.list('exercise');
  expect(workouts).toMatchObject([
    { id: 'W1', source: 'health', activity: 'Table tennis', minutes: 30, kcal: 160 },
  ]);
  expect(Date.parse(workouts[0].startedAt)).toBe(Date.UTC(2026, 4, 4, 11));
});

test('imports glucose in mg/dL, also what another app writes late, and keeps meter values apart', async () => {
  const member = await connected();
  kit.glucose = [
    ...sensorRun(),
    { ...sample('u', '12:52', 150), sourceId: 'a.meter.app' },
    sample('m', '12:00', 95, { HKWasUserEntered: true, HKBloodGlucoseMealTime: 1 }),
  ];
  await importFromHealthStore(member);
  kit.glucose.push(sample('b', '03:00', 88));
  await importFromHealthStore(member);

  expect(readingsOf(member)).toEqual([
    { atMs: Date.UTC(2026, 4, 4, 7), mgdl: 88 },
    ...[45, 50, 55, 60, 65].map((minute) => ({ atMs: Date.UTC(2026, 4, 4, 16, minute), mgdl: 112 })),
  ]);
  expect(member.store.logbook.list('typedReading')).toMatchObject([
    { mgdl: 95, tag: 'beforeMeal' },
    { mgdl: 150 },
  ]);
});

test('a locked phone fails the sync, and the next one catches up', async () => {
  const member = await connected();
  Object.assign(kit, { locked: true, glucose: sensorRun() });
  await importFromHealthStore(member);
  expect(healthLink.read(member.store.logbook)).toEqual({ status: 'error' });

  kit.locked = false;
  await importFromHealthStore(member);
  expect(healthLink.read(member.store.logbook)).toMatchObject({ status: 'connected', lastSyncMs: NOW });
  expect(readingsOf(member)).toHaveLength(5);
});
