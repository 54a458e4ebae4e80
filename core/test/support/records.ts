import { profileChanges } from '../../src/profile/calorieTarget';
import { RecordStore } from '../../src/sync/recordStore';
import { memoryStorage } from '../../src/sync/storage';

export function newStore({ storage = memoryStorage(), id = 'phone', now = () => 1000 } = {}) {
  return new RecordStore(storage, { id, now, newId: () => crypto.randomUUID() });
}

/** A logbook that holds the given changes. */
export async function logbookWith(changes) {
  const store = newStore();
  await store.save(changes);
  return store.logbook;
}

/** Round figures for arithmetic; not a real food. */
export const testFood = (overrides = {}) => ({
  id: 'test-food',
  name: 'Test food',
  category: 'grains',
  kcalPer100g: 200,
  carbsG: 40,
  proteinG: 5,
  fatG: 2,
  fiberG: 4,
  gi: 60,
  ...overrides,
});

export const testMeal = (eatenAt, grams = 150, overrides = {}) => ({
  mealType: 'lunch',
  eatenAt,
  items: [{ food: testFood(), grams }],
  ...overrides,
});

/** A member who has finished onboarding: 80 kg, with a daily target of 1,716.5 kcal. */
export function onboardedChanges(overrides = {}, weightKg = 80) {
  const at = '2020-01-01T09:00:00+00:00';
  const profile = {
    name: 'Test Member',
    heightCm: 180,
    goal: 'both',
    targetWeightKg: 74,
    sex: 'male',
    units: 'metric',
    glucoseUnit: 'mg/dL',
    disclaimerAcceptedAt: at,
    ...overrides,
  };
  return [...profileChanges(profile, '2020-01-01'), { kind: 'weight', body: { at, weightKg } }];
}

/** All that a store shows of these kinds, and what it would send next. */
export const contentsOf = (store, kinds) => ({
  entries: Object.fromEntries(kinds.map((kind) => [kind, store.logbook.list(kind)])),
  nextRequest: store.nextRequest(),
});
