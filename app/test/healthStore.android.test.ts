import { readingsBetween } from '@metabolic/core/glucose/readings';
import {
  ExerciseType,
  RelationToMeal,
  SdkAvailabilityStatus,
  SpecimenSource,
} from 'react-native-health-connect';
import { connectHealthStore, healthLink, importFromHealthStore } from '@/lib/health/healthLink';
import { signedInMember } from './support/signedInMember';
import { healthConnect } from './support/simulatedHealthConnect';

const NOW = Date.UTC(2026, 4, 4, 18);

const ride = (endClock) => ({
  metadata: { id: 'ride' },
  exerciseType: ExerciseType.BIKING,
  startTime: '2026-05-04T07:00:00Z',
  endTime: `2026-05-04T${endClock}:00Z`,
});
const glucose = (clock, mgdl, more = {}) => ({
  metadata: { id: clock },
  time: `2026-05-04T${clock}:00Z`,
  level: { inMilligramsPerDeciliter: mgdl, inMillimolesPerLiter: mgdl / 18 },
  specimenSource: SpecimenSource.INTERSTITIAL_FLUID,
  relationToMeal: RelationToMeal.UNKNOWN,
  ...more,
});

let member;
const statusNow = () => healthLink.read(member.store.logbook)?.status;
const workouts = () => member.store.logbook.list('exercise');

async function connectAndImport() {
  await connectHealthStore(member);
  // The process may have been restarted for the background task since.
  healthConnect.initialized = false;
  await importFromHealthStore(member);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  healthConnect.reset().records.ExerciseSession.push(ride('07:30'));
  member = await signedInMember();
});
afterEach(() => jest.useRealTimers());

test('imports a session with its active energy in kcal, and follows an edit', async () => {
  healthConnect.activeKcal = 250;
  await connectAndImport();
  expect(workouts()).toMatchObject([
    { id: 'ride', activity: 'Cycling', minutes: 30, kcal: 250, source: 'health' },
  ]);
  expect(healthConnect.granted.every(({ accessType }) => accessType === 'read')).toBe(true);

  healthConnect.records.ExerciseSession = [ride('07:45')];
  await importFromHealthStore(member);
  expect(workouts()).toMatchObject([{ id: 'ride', minutes: 45 }]);
});

test('reads every page of glucose, and keeps finger pricks apart', async () => {
  healthConnect.records.BloodGlucose = [
    ...['10:00', '10:05', '10:10', '10:15'].map((clock, index) => glucose(clock, 100 + index)),
    glucose('11:00', 92, {
      specimenSource: SpecimenSource.CAPILLARY_BLOOD,
      relationToMeal: RelationToMeal.FASTING,
    }),
  ];
  await connectAndImport();
  const { readings } = readingsBetween(member.store.logbook, { fromMs: NOW - 86_400_000, toMs: NOW });
  expect(readings.map(({ mgdl }) => mgdl)).toEqual([100, 101, 102, 103]);
  expect(member.store.logbook.list('typedReading')).toMatchObject([{ mgdl: 92, tag: 'fasting' }]);
});

test('works with only some types allowed', async () => {
  healthConnect.ticks = ['ExerciseSession'];
  await connectAndImport();
  expect([statusNow(), workouts()[0].kcal]).toEqual(['connected', 280]);
});

test('a refusal is reported, and allowing it in Settings later starts the import', async () => {
  healthConnect.ticks = [];
  await connectAndImport();
  expect([statusNow(), workouts()]).toEqual(['denied', []]);

  healthConnect.granted = [{ accessType: 'read', recordType: 'ExerciseSession' }];
  await importFromHealthStore(member);
  expect([statusNow(), workouts().length]).toEqual(['connected', 1]);
});

test('is unavailable until Health Connect is installed', async () => {
  healthConnect.sdkStatus = SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED;
  expect(await connectHealthStore(member)).toBe('unavailable');
});

test('an import that is under way at Disconnect stores nothing', async () => {
  await connectHealthStore(member);
  await Promise.all([importFromHealthStore(member), member.store.save([healthLink.change(undefined)])]);
  expect([statusNow(), workouts()]).toEqual([undefined, []]);
});
