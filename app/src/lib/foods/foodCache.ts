import { cacheWith } from '@metabolic/core/foods/cache';
import { foodSchema, type Food } from '@metabolic/core/schemas/food';
import type { RecordStore } from '@metabolic/core/sync/recordStore';
import { deviceValue } from '../store/deviceValue';
import { bundledFood } from './bundled';

const stored = deviceValue('foodCache', foodSchema.array());
const inMemory = new WeakMap<RecordStore, Food[]>();

/** The foods that the server has found for this member, kept for use offline. */
export function cachedFoods(store: RecordStore): Food[] {
  const foods = inMemory.get(store) ?? stored.read(store.logbook) ?? [];
  inMemory.set(store, foods);
  return foods;
}

export function cacheFoods(store: RecordStore, found: Food[]): void {
  const latest = found.filter(({ id }) => !bundledFood(id));
  if (latest.length === 0) return;
  const foods = cacheWith(cachedFoods(store), latest);
  inMemory.set(store, foods);
  // The server still has them, so a failed write loses nothing.
  store.save([stored.change(foods)]).catch(() => undefined);
}
