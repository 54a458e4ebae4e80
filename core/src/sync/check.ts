import type { SyncRecord } from '../schemas/sync';
import { describeInvalid } from '../schemas/values';
import { isKind, rulesOf } from './kinds';

/** A record with its body as its kind's schema reads it, or why it cannot be stored. */
export function checkRecord(record: SyncRecord): { record: SyncRecord } | { reason: string } {
  const { body, ...envelope } = record;
  if (!isKind(record.kind)) return { reason: `Unknown kind "${record.kind}"` };
  if (record.deleted) return { record: envelope };

  const rules = rulesOf(record.kind);
  const parsed = rules.schema.safeParse(body);
  if (!parsed.success) return { reason: describeInvalid(parsed.error) };
  if ((rules.idOf?.(parsed.data) ?? record.id) !== record.id)
    return { reason: 'The id does not match the body' };
  return { record: { ...envelope, body: parsed.data } };
}
