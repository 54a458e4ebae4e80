import { sql } from 'drizzle-orm';
import { rowsOf } from '../../src/db/connection';
import { appointments, slots } from '../../src/db/schema';
import { sendMessage } from '../../src/services/messages';
import { exampleOfEveryKind } from './records';

/** Each table's rows as JSON text. It asks the database for its tables, so that none can be forgotten. */
export async function readEveryTable(db) {
  const tables = await rowsOf(db, sql`select tablename from pg_tables where schemaname = current_schema()`);
  const contents = {};
  for (const { tablename } of tables) {
    const rows = await rowsOf(
      db,
      sql`select row_to_json(t)::text as json from ${sql.identifier(tablename)} t`,
    );
    contents[tablename] = rows.map(({ json }) => json).sort();
  }
  return contents;
}

/** Signs a member in and uses every feature that stores something. A new table gets its rows here. */
export async function memberInEveryTable(server, phone) {
  const member = await server.signIn(phone);
  const refused = (await member.sync(exampleOfEveryKind())).verdicts.find(({ accepted }) => !accepted);
  if (refused) throw new Error(`An example record was refused. ${refused.reason}`);
  await sendMessage(server.backend, member, { tempId: 'first', text: 'A question about my lunch' });
  // Written directly, so that no coach's account is needed.
  const createdAt = new Date(server.now());
  const [slot] = await server.db.insert(slots).values({ startAt: createdAt, minutes: 30 }).returning();
  await server.db
    .insert(appointments)
    .values({ slotId: slot.id, memberId: member.userId, status: 'confirmed', createdAt });
  await server.post('/auth/code', { phone: member.phone });
  return member;
}
