// After a change here, run `npm run migration -w server -- --name <what changed>`.
import type { Role } from '@metabolic/core/schemas/account';
import type { MessageStatus } from '@metabolic/core/schemas/coaching';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

const instant = (name: string) => timestamp(name, { withTimezone: true });

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  phone: text('phone').notNull().unique(),
  createdAt: instant('created_at').notNull(),
  /** Names the history that `lastChange` counts in. A new one makes devices send and fetch everything. */
  epoch: uuid('epoch').notNull().defaultRandom(),
  lastChange: bigint('last_change', { mode: 'number' }).notNull().default(0),
  // Sync keeps these two in step with the records, so that the inbox reads none.
  name: text('name'),
  /** A `LogDigest` as JSON. Null unless the member shares their logs. */
  digest: text('digest'),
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

/**
 * All that is left of a deleted account: the hashes of its tokens, which tell its other devices to wipe
 * themselves, and one of its id, which keeps a backup or a device from bringing it back.
 */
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

/** What a coach wrote or offered stays with the member when the coach's account goes. */
const authorColumn = (name: string) => uuid(name).references(() => users.id, { onDelete: 'set null' });

export const threads = pgTable('threads', {
  memberId: userColumn('member_id').primaryKey(),
  lastNumber: integer('last_number').notNull(),
  lastSentAt: instant('last_sent_at').notNull(),
  /** When the oldest unanswered message was sent. */
  waitingSince: instant('waiting_since'),
});

export const messages = pgTable(
  'messages',
  {
    threadId: uuid('thread_id')
      .notNull()
      .references(() => threads.memberId, { onDelete: 'cascade' }),
    number: integer('number').notNull(),
    id: uuid('id').notNull().defaultRandom(),
    senderId: authorColumn('sender_id'),
    from: text('sender_role').$type<Role>().notNull(),
    tempId: text('temp_id').notNull(),
    text: text('text').notNull(),
    sentAt: instant('sent_at').notNull(),
    status: text('status').$type<MessageStatus>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.threadId, table.number] }),
    uniqueIndex('messages_sent_once').on(table.senderId, table.threadId, table.tempId),
    index('messages_unread')
      .on(table.threadId)
      .where(sql`status <> 'read'`),
  ],
);

/** A slot is booked while it has an appointment that is not cancelled, so deleting a member reopens theirs. */
export const slots = pgTable(
  'slots',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    coachId: authorColumn('coach_id'),
    startAt: instant('start_at').notNull(),
    minutes: integer('minutes').notNull(),
    cancelled: boolean('cancelled').notNull().default(false),
  },
  (table) => [
    index('slots_by_start').on(table.startAt),
    index('slots_by_coach').on(table.coachId, table.startAt),
  ],
);

export const appointments = pgTable(
  'appointments',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    slotId: uuid('slot_id')
      .notNull()
      .references(() => slots.id),
    memberId: userColumn('member_id'),
    status: text('status').$type<'requested' | 'confirmed' | 'cancelled'>().notNull(),
    cancelledBy: text('cancelled_by').$type<Role>(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    uniqueIndex('appointments_one_a_slot')
      .on(table.slotId)
      .where(sql`status <> 'cancelled'`),
    index('appointments_by_member').on(table.memberId),
  ],
);
