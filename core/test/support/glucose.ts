import { newReadingChanges } from '../../src/glucose/readings';

/** Readings from `start`, one for each value, `step` minutes apart. A null value is a missed reading. */
export const readingsFrom = (start, values, step = 5) =>
  values.flatMap((mgdl, index) =>
    mgdl === null ? [] : { atMs: Date.parse(start) + index * step * 60_000, mgdl },
  );

export const level = (mgdl, count) => Array(count).fill(mgdl);

/** Stores readings under an origin, making it if need be, and returns how many were new. */
export async function addReadings(store, readings, originId = 'sensor', type = 'sensor') {
  if (!store.logbook.get('glucoseOrigin', originId)) {
    const addedAt = new Date(store.logbook.list('glucoseOrigin').length * 1000).toISOString();
    await store.save([{ kind: 'glucoseOrigin', id: originId, body: { type, label: originId, addedAt } }]);
  }
  const { changes, added } = newReadingChanges(store.logbook, originId, readings);
  await store.save(changes);
  return added;
}
