import type { MessageStatus } from '@metabolic/core/schemas/coaching';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/connection';

export const CHANNEL = 'announcements';

/** News for the sockets of every instance. It names things and holds no text: NOTIFY carries only 8,000 bytes. */
export type Announcement =
  | { type: 'message'; threadId: string; number: number }
  | { type: 'status'; threadId: string; id: string; status: MessageStatus }
  | { type: 'appointment'; memberId: string }
  | { type: 'memberChanged'; memberId: string }
  | { type: 'signedOut'; userId: string };

/** They go out when the transaction commits, and only then. */
export async function announce(tx: Db, ...announcements: Announcement[]): Promise<void> {
  if (announcements.length === 0) return;
  await tx.execute(
    sql`select pg_notify(${CHANNEL}, value::text)
        from json_array_elements(${JSON.stringify(announcements)}::text::json)`,
  );
}
