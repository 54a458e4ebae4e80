import type { Food } from '../schemas/food';

export const MAX_CACHED_FOODS = 200;

/** The server's foods that a phone keeps for use offline: the latest first, the oldest dropped. */
export function cacheWith(cached: readonly Food[], latest: readonly Food[]): Food[] {
  const ids = new Set(latest.map(({ id }) => id));
  return [...latest, ...cached.filter(({ id }) => !ids.has(id))].slice(0, MAX_CACHED_FOODS);
}
