import { foodSchema, type Food } from '@metabolic/core/schemas/food';
import type { Api } from './api';

// The phone's own results are already showing, so a slow server is soon treated as an absent one.
const SEARCH_TIMEOUT_MS = 5000;

export async function fetchFoods(api: Api, query: string, signal: AbortSignal): Promise<Food[]> {
  const { data } = await api.get('/foods', { params: { q: query }, signal, timeout: SEARCH_TIMEOUT_MS });
  return foodSchema.array().parse(data);
}
