import type { SyncRequest, SyncResponse } from '../schemas/sync';
import type { RecordStore } from './recordStore';

/**
 * Sends all that waits and fetches all that is new. Rejects when `post` does; calling again carries on.
 * `refusalIn` gives the reason of an error that blames what a request holds. Such a request is halved until it
 * passes or one record is left to take the blame, so that no record blocks the rest.
 */
export async function exchangeRecords(
  store: RecordStore,
  post: (request: SyncRequest) => Promise<SyncResponse>,
  refusalIn: (error: unknown) => string | undefined = () => undefined,
): Promise<void> {
  async function send(request: SyncRequest): Promise<[sent: SyncRequest, SyncResponse]> {
    try {
      return [request, await post(request)];
    } catch (error) {
      const reason = refusalIn(error);
      const { records } = request;
      if (reason === undefined || records.length === 0) throw error;
      if (records.length > 1) return send({ ...request, records: records.slice(0, records.length >> 1) });
      // The record is at fault only if the request passes without it.
      const response = await post({ ...request, records: [] });
      return [request, { ...response, verdicts: [{ accepted: false, reason }] }];
    }
  }

  let request = store.nextRequest();
  for (;;) {
    const [sent, response] = await send(request);
    await store.receive(sent, response);
    request = store.nextRequest();
    if (!response.more && request.records.length === 0 && request.cursor === response.cursor) return;
  }
}
