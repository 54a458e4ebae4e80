import { syncResponseSchema, type SyncRequest, type SyncResponse } from '@metabolic/core/schemas/sync';
import { ApiFailure, type Api } from './api';

export async function postSync(api: Api, request: SyncRequest): Promise<SyncResponse> {
  const response = syncResponseSchema.safeParse((await api.post('/sync', request)).data);
  // A Wi-Fi sign-in page answers 200 too.
  if (!response.success) throw new ApiFailure();
  return response.data;
}
