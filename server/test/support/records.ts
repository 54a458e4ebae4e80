import { rulesOf } from '@metabolic/core/sync/kinds';
import { testMeal } from '../../../core/test/support/records';

const at = '2027-01-05T08:00:00+01:00';

/** Made-up values. */
const EXAMPLE_BODIES = {
  profile: {
    name: 'Test Member',
    heightCm: 170,
    goal: 'glucose',
    units: 'metric',
    glucoseUnit: 'mg/dL',
    disclaimerAcceptedAt: at,
  },
  meal: testMeal(at),
  glucoseOrigin: { type: 'file', label: 'Test file', addedAt: at },
  stress: { at, level: 'slightly', note: 'Crème "brûlée" \\ 🍮\nsecond line' },
};

export function recordOf(kind, body, overrides = {}) {
  const id = rulesOf(kind).idOf?.(body) ?? crypto.randomUUID();
  return { kind, id, stamp: 1000, device: 'phone', deleted: false, body, ...overrides };
}

export const exampleRecord = (kind, overrides) => recordOf(kind, EXAMPLE_BODIES[kind], overrides);

export const tombstoneOf = ({ kind, id, device }, stamp) => ({ kind, id, stamp, device, deleted: true });

export const sensorDayOf = (originId, day, seconds) => ({
  originId,
  day,
  seconds,
  mgdl: seconds.map((second) => 100 + (second % 97)),
  marks: seconds.map(() => 0),
});
