import { fixedZone } from '../../src/time/zone';
import { addReadings, readingsFrom } from './glucose';
import { namedFood } from './foods';
import { snapshotOf } from '../../src/foods/snapshot';
import { newStore, onboardedChanges } from './records';

// Round figures for arithmetic; not real foods.
export const RICE = namedFood('Rice', { gi: 75 });
export const BARLEY = namedFood('Barley', { gi: 30 });
export const BULGUR = namedFood('Bulgur', { gi: 48 });
export const LEAVES = namedFood('Leaves', { category: 'vegetables', kcalPer100g: 20, carbsG: 5, gi: null });

export const UTC = fixedZone(0);

/** A moment in January 2027, from `4 12:30`. The 4th is a Monday. */
export const jan = (dayAndTime) => {
  const [day, time] = dayAndTime.split(' ');
  return `2027-01-${day.padStart(2, '0')}T${time}:00+00:00`;
};

export const settingAt = (at) => ({
  nowMs: Date.parse(at),
  zone: UTC,
  catalogue: [RICE, BARLEY, BULGUR, LEAVES],
});

export const mealOf = (eatenAt, foods, mealType = 'lunch') => ({
  kind: 'meal',
  id: `meal ${eatenAt}`,
  body: { mealType, eatenAt, items: foods.map((food) => ({ food: snapshotOf(food), grams: 150 })) },
});

export const typedAt = (at, mgdl, tag) => ({
  kind: 'typedReading',
  id: `typed ${at}`,
  body: { at, mgdl, tag },
});

/** Every 5 minutes from half an hour before a meal: level, up by `rise` at one hour, and back at two. */
export const curveOf = (eatenAt, rise, baseline = 100) =>
  readingsFrom(
    new Date(Date.parse(eatenAt) - 30 * 60_000).toISOString(),
    Array.from({ length: 33 }, (_, at) => baseline + rise * Math.max(0, 1 - Math.abs(at - 18) / 12)),
  );

export async function member(profile = {}, weightKg = 80) {
  const store = newStore();
  await store.save(onboardedChanges(profile, weightKg));
  return store;
}

export async function eat(
  store,
  eatenAt,
  foods,
  rise,
  { baseline = 100, mealType = 'lunch', type = 'sensor' } = {},
) {
  await store.save([mealOf(eatenAt, foods, mealType)]);
  await addReadings(store, curveOf(eatenAt, rise, baseline), type, type);
}
