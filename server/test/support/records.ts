import { rulesOf } from '@metabolic/core/sync/kinds';
import { testMedication } from '../../../core/test/support/medications';
import { testFood, testMeal } from '../../../core/test/support/records';

export const sensorDayOf = (originId, day, seconds) => ({
  originId,
  day,
  seconds,
  mgdl: seconds.map((second) => 100 + (second % 97)),
  marks: seconds.map(() => 0),
});

const at = '2027-01-05T08:00:00+01:00';
const day = '2027-01-05';
const target = { heightCm: 170, goal: 'glucose' };
const walk = { activity: 'Test walk', met: 4, minutes: 30 };
const weekly = { time: '08:00', weekdays: [1, 3] };
const { id: _id, ...ownFood } = testFood({ servings: [{ label: 'bowl', grams: 150 }] });

/** A body for each kind that syncs, with made-up values. */
const EXAMPLE_BODIES = {
  profile: {
    ...target,
    name: 'Test Member',
    units: 'metric',
    glucoseUnit: 'mg/dL',
    disclaimerAcceptedAt: at,
  },
  targetBasis: { ...target, day },
  sharing: { enabled: true },
  homeZone: { name: 'Europe/Berlin' },
  customFood: ownFood,
  meal: testMeal(at),
  mealPlan: { ...weekly, mealType: 'breakfast', items: [{ kcal: 300, carbsG: 40 }], goalTag: 'both' },
  typedReading: { at, mgdl: 104.5, tag: 'fasting' },
  glucoseOrigin: { type: 'file', label: 'Test file', addedAt: at },
  sensorDay: sensorDayOf('glucoseOrigin', day, [0, 300, 600]),
  exercise: { ...walk, kcal: 160, startedAt: at, source: 'manual' },
  exercisePlan: { ...walk, ...weekly, repeat: 'weekly' },
  sleep: { date: day, quality: 'good' },
  stress: { at, level: 'slightly', note: 'Crème "brûlée" \\ 🍮\nsecond line' },
  weight: { at, weightKg: 80.5 },
  bloodPressure: { at, systolic: 120, diastolic: 80 },
  pulse: { at, bpm: 64 },
  insight: { rule: 'low', readingAt: at, createdAt: at, notified: true },
  dismissedStep: { rule: 'example', subject: day, at },
  medication: testMedication({ weekdays: [1, 3] }),
  dose: {
    medicationId: 'medication',
    name: 'Test medicine',
    dose: 500,
    unit: 'mg',
    time: '08:00',
    scheduledAt: at,
    status: 'taken',
    actedAt: at,
    markedAt: at,
  },
  reminder: { kind: 'sleep', time: '22:00', enabled: true },
};

export function recordOf(kind, body, overrides = {}) {
  const id = rulesOf(kind).idOf?.(body) ?? crypto.randomUUID();
  return { kind, id, stamp: 1000, device: 'phone', deleted: false, body, ...overrides };
}

export const exampleRecord = (kind, overrides) => recordOf(kind, EXAMPLE_BODIES[kind], overrides);

export const tombstoneOf = ({ kind, id, device }, stamp) => ({ kind, id, stamp, device, deleted: true });

/** And one tombstone. A kind without a natural id has its own name as its id. */
export const exampleOfEveryKind = () => [
  ...Object.entries(EXAMPLE_BODIES).map(([kind, body]) =>
    recordOf(kind, body, { id: rulesOf(kind).idOf?.(body) ?? kind }),
  ),
  tombstoneOf(exampleRecord('meal'), 2000),
];
