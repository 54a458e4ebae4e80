import { z } from 'zod';
import { roleSchema } from './account';
import { apiErrorSchema } from './apiError';
import { syncRecordSchema } from './sync';
import { daySchema, idSchema, momentSchema, noteSchema } from './values';

/** In the order that a message goes through them. */
export const MESSAGE_STATUSES = ['sent', 'delivered', 'read'] as const;
export type MessageStatus = (typeof MESSAGE_STATUSES)[number];

export const MESSAGES_A_PAGE = 50;

/** An id that the server made. */
export const serverIdSchema = z.uuid().toLowerCase();

const messageTextSchema = noteSchema.trim().min(1);

export const messageSchema = z.object({
  id: z.string(),
  /** The sender's own name for it. */
  tempId: z.string(),
  /** The member's user id. */
  threadId: z.string(),
  /** Its place in the thread: 1, 2, 3… with no gaps. */
  number: z.int(),
  from: roleSchema,
  text: z.string(),
  sentAt: momentSchema,
  status: z.enum(MESSAGE_STATUSES),
});
export type Message = z.infer<typeof messageSchema>;

/** The part of a thread that a device keeps, oldest first. */
export const heldThreadSchema = z.object({
  threadId: idSchema,
  messages: z.array(messageSchema),
  /** The newest message seen on this device, which the server may not know yet. */
  seenId: z.string().optional(),
});
export type HeldThread = z.infer<typeof heldThreadSchema>;

/** Its id is the message's `tempId`. */
export const queuedMessageSchema = z.object({
  threadId: idSchema,
  text: messageTextSchema,
  /** Its turn in the queue. A clock can be set back, so this is a count. */
  turn: z.int(),
  refusal: apiErrorSchema.shape.code.optional(),
});

const event = <Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) =>
  z.object({ type: z.literal(type), ...shape });

/** A member may leave it out. */
const threadId = serverIdSchema.optional();

export const clientEventSchema = z.discriminatedUnion('type', [
  event('auth', { token: idSchema }),
  event('ping', {}),
  event('message.send', { threadId, tempId: idSchema, text: messageTextSchema }),
  event('message.receipt', { threadId, upTo: z.int32().min(1), status: z.enum(['delivered', 'read']) }),
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;

export const serverEventSchema = z.discriminatedUnion('type', [
  event('ready', {}),
  event('pong', {}),
  event('message.ack', messageSchema.shape),
  event('message.new', messageSchema.shape),
  event('message.status', messageSchema.pick({ id: true, threadId: true, status: true }).shape),
  event('appointment.changed', {}),
  event('member.changed', { memberId: z.string() }),
  event('error', { ...apiErrorSchema.shape, tempId: z.string().optional() }),
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;

export const SLOT_MINUTES = [30, 60] as const;

export const newSlotSchema = z.object({ startAt: momentSchema, minutes: z.literal(SLOT_MINUTES) });
export type NewSlot = z.infer<typeof newSlotSchema>;

const slotTimeSchema = z.object({ startAt: momentSchema, minutes: z.int() });
export type SlotTime = z.infer<typeof slotTimeSchema>;

export const slotSchema = slotTimeSchema.extend({
  id: z.string(),
  status: z.enum(['open', 'booked', 'cancelled']),
});
export type Slot = z.infer<typeof slotSchema>;

export const appointmentSchema = slotTimeSchema.extend({
  id: z.string(),
  slotId: z.string(),
  memberId: z.string(),
  memberName: z.string().nullable(),
  status: z.enum(['requested', 'confirmed', 'cancelled', 'done']),
  /** Null too for a request that was cancelled by never being confirmed. */
  cancelledBy: roleSchema.nullable(),
  createdAt: momentSchema,
});
export type Appointment = z.infer<typeof appointmentSchema>;

const concernSchema = z.object({
  /** Lows and highs count those of the last 7 days; `quiet` counts days since the last log. */
  type: z.enum(['lows', 'highs', 'quiet']),
  count: z.int(),
});
export type Concern = z.infer<typeof concernSchema>;

export const coachedMemberSchema = z.object({
  id: z.string(),
  /** Null until onboarding is finished. */
  name: z.string().nullable(),
  sharesLogs: z.boolean(),
  concerns: z.array(concernSchema),
});
export type CoachedMember = z.infer<typeof coachedMemberSchema>;

const inboxEntrySchema = coachedMemberSchema.extend({
  /** When the oldest unanswered message was sent. */
  waitingSince: momentSchema.nullable(),
  unread: z.int(),
  /** Its text is cut short. */
  lastMessage: messageSchema.nullable(),
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;

const inboxListSchema = z.object({ entries: z.array(inboxEntrySchema), total: z.int() });

export const INBOX_PAGE = 50;
export const MAX_INBOX_ENTRIES = 1000;

export const inboxSchema = z.object({
  threads: inboxListSchema,
  attention: inboxListSchema,
  /** Members' unread messages, whatever the search. */
  unread: z.int(),
});
export type Inbox = z.infer<typeof inboxSchema>;

export const sharedLogsSchema = z.object({
  /** The member's IANA zone, where their app has reported one. */
  zoneName: z.string().nullable(),
  /** The first day whose meals and glucose are included. */
  from: daySchema,
  records: z.array(syncRecordSchema),
});
export type SharedLogs = z.infer<typeof sharedLogsSchema>;
