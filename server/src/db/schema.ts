// After a change here, run `npm run migration -w server -- --name <what changed>`.
import { bigint, index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

const instant = (name: string) => timestamp(name, { withTimezone: true });

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  phone: text('phone').notNull().unique(),
  createdAt: instant('created_at').notNull(),
  /** Names the history that `lastChange` counts in. A new one makes devices send and fetch everything. */
  epoch: uuid('epoch').notNull().defaultRandom(),
  lastChange: bigint('last_change', { mode: 'number' }).notNull().default(0),
});

/** Whatever belongs to a user goes when the user does. */
const userColumn = (name: string) =>
  uuid(name)
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    userId: userColumn('user_id'),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [index('sessions_by_user').on(table.userId)],
);

/** All that is left of a deleted account. It tells the account's other devices to wipe themselves. */
export const deletedTokens = pgTable('deleted_tokens', { tokenHash: text('token_hash').primaryKey() });

export const signIns = pgTable('sign_ins', {
  phone: text('phone').primaryKey(),
  codeHash: text('code_hash'),
  codeExpiresAt: instant('code_expires_at').notNull(),
  wrongCodes: integer('wrong_codes').notNull().default(0),
  lockedUntil: instant('locked_until'),
});

export const rateLimits = pgTable('rate_limits', {
  keyHash: text('key_hash').primaryKey(),
  uses: integer('uses').notNull(),
  resetsAt: instant('resets_at').notNull(),
});

/** Keys that every instance shares. */
export const secrets = pgTable('secrets', {
  name: text('name').primaryKey(),
  value: text('value').notNull(),
});

export const records = pgTable(
  'records',
  {
    userId: userColumn('user_id'),
    kind: text('kind').notNull(),
    id: text('id').notNull(),
    /** The value of the user's `lastChange` when this row was written. */
    change: bigint('change', { mode: 'number' }).notNull(),
    stamp: bigint('stamp', { mode: 'number' }).notNull(),
    device: text('device').notNull(),
    day: text('day'),
    ownerId: text('owner_id'),
    /** JSON, or null for a tombstone. Text keeps the order of keys, which merging compares. */
    body: text('body'),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.id] }),
    index('records_by_change').on(table.userId, table.change),
    index('records_by_day').on(table.userId, table.day),
  ],
);
