import { describe, expect, test } from 'bun:test';
import { meterReadingChanges, sensorReadingsIn, withMetersTold } from '../src/health/healthGlucose';
import { workoutChanges } from '../src/health/healthWorkouts';
import { fixedZone } from '../src/time/zone';
import { newStore } from './support/records';

const zone = fixedZone(60);
const AT = Date.UTC(2026, 4, 4, 6);
const run = { externalId: 'run', activity: 'Running', startMs: AT, minutes: 30.2, kcal: 300 };
const walk = { externalId: 'walk', activity: 'Walking', startMs: AT + 7_200_000, minutes: 60 };

describe('workouts', () => {
  function phone() {
    const store = newStore();
    let seen = [];
    const look = async (found, sinceMs = 0) => {
      await store.save((logbook) => workoutChanges(logbook, { found, sinceMs, seen, weightKg: 80, zone }));
      seen = found;
      return store.logbook.list('exercise');
    };
    return { store, look };
  }

  test('appear once however often they are read, with the energy that was measured', async () => {
    const { look } = phone();
    await look([run]);
    expect(await look([run])).toEqual([
      {
        id: 'run',
        externalId: 'run',
        source: 'health',
        activity: 'Running',
        startedAt: '2026-05-04T07:00:00+01:00',
        minutes: 30,
        kcal: 300,
        met: 7.5,
      },
    ]);
  });

  test('without a believable energy take the MET of their kind, or of rest', async () => {
    const entries = await phone().look([
      { ...run, kcal: 300_000 },
      walk,
      { ...walk, externalId: 'odd', activity: 'Workout', startMs: AT + 14_400_000 },
    ]);
    expect(entries.map(({ kcal }) => Math.round(kcal))).toEqual([300, 304, 80]);
  });

  test('that cannot be stored are left out, and block no other', async () => {
    const entries = await phone().look([
      { ...run, minutes: 0.2 },
      { ...run, externalId: 'x', startMs: NaN },
      walk,
    ]);
    expect(entries.map(({ id }) => id)).toEqual(['walk']);
  });

  test('follow a change in the store', async () => {
    const { look } = phone();
    await look([run]);
    expect(await look([{ ...run, minutes: 45, kcal: 420 }])).toMatchObject([{ minutes: 45, kcal: 420 }]);
  });

  test("keep the member's edit and deletion", async () => {
    const { store, look } = phone();
    const [{ id, ...body }] = await look([run, walk]);
    await store.save([
      { kind: 'exercise', id, body: { ...body, minutes: 25 } },
      { kind: 'exercise', id: 'walk', body: null },
    ]);
    expect(await look([run, { ...walk, minutes: 61 }])).toMatchObject([{ id: 'run', minutes: 25 }]);
  });

  test('replaced in the store under a new id are not counted twice', async () => {
    const { look } = phone();
    await look([run]);
    expect((await look([{ ...run, externalId: 'edited' }])).map(({ id }) => id)).toEqual(['edited']);
  });

  test('stay when they leave the period that is read, or the store goes silent', async () => {
    const { look } = phone();
    await look([run, walk]);
    expect(await look([walk], AT + 1)).toHaveLength(2);
    expect(await look([])).toHaveLength(2);
  });
});

test('glucose is split into sensor and meter readings, without values that cannot be mg/dL', async () => {
  const values = [
    { externalId: 'a', atMs: AT, mgdl: 110, fromMeter: false },
    { externalId: 'b', atMs: AT + 300_000, mgdl: 6.1, fromMeter: false },
    { externalId: 'c', atMs: AT, mgdl: 118, fromMeter: true, tag: 'fasting' },
    { externalId: 'd', atMs: AT, mgdl: 6.1, fromMeter: true },
  ];
  expect(sensorReadingsIn(values)).toEqual([{ atMs: AT, mgdl: 110 }]);

  const store = newStore();
  await store.save((logbook) => meterReadingChanges(logbook, values, zone));
  expect(store.logbook.list('typedReading')).toEqual([
    { id: 'c', at: '2026-05-04T07:00:00+01:00', mgdl: 118, tag: 'fasting' },
  ]);
  await store.save([{ kind: 'typedReading', id: 'c', body: null }]);
  expect(meterReadingChanges(store.logbook, values, zone)).toEqual([]);
});

test('unmarked finger pricks are a meter’s, also beside another app’s sensor readings', () => {
  const written = (writer, minutes) =>
    minutes.map((minute) => ({
      externalId: `${writer}${minute}`,
      atMs: AT + minute * 60_000,
      mgdl: 110,
      writer,
    }));
  const told = withMetersTold([
    ...written('meter', [7, 22, 130, 400]),
    ...written('cgm', [0, 15, 30, 45, 60, 600]),
  ]);
  expect(told.filter(({ fromMeter }) => fromMeter).map(({ writer }) => writer)).toEqual(
    Array(4).fill('meter'),
  );
});

test('a meter’s lowest reading, 1.1 mmol/L, is kept', () => {
  const lowest = { externalId: 'a', atMs: AT, mgdl: 1.1 * 18.016, fromMeter: true };
  expect(meterReadingChanges(newStore().logbook, [lowest], zone)).toMatchObject([{ body: { mgdl: 20 } }]);
});
