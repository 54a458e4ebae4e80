import type { RecordStore } from '@metabolic/core/sync/recordStore';
import type { Zone } from '@metabolic/core/time/zone';
import { createContext, use } from 'react';

/** Whose records the screens below show: the member's own, or those that a member shares with a coach. */
export interface RecordsSource {
  records: Pick<RecordStore, 'logbook' | 'subscribe' | 'version'>;
  zone: Zone;
}

export const RecordsContext = createContext<RecordsSource | undefined>(undefined);

export function useRecordsSource(): RecordsSource {
  const source = use(RecordsContext);
  if (!source) throw new Error('No records are open');
  return source;
}
