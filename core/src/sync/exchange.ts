import type { SyncRequest, SyncResponse } from '../schemas/sync';
import type { RecordStore } from './recordStore';

/** Sends all that waits and fetches all that is new. Rejects when `post` does; calling again carries on. */
export async function exchangeRecords(
  store: RecordStore,
  post: (request: SyncRequest) => Promise<SyncResponse>,
): Promise<void> {
  let request = store.nextRequest();
  for (;;) {
    const response = await post(request);
    await store.receive(request, response);
    request = store.nextRequest();
    if (!response.more && request.records.length === 0 && request.cursor === response.cursor) return;
  }
}
