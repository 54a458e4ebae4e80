// A thread as a device holds it.
import type { Role } from '../schemas/account';
import {
  MESSAGE_STATUSES,
  type ClientEvent,
  type HeldThread,
  type Message,
  type MessageStatus,
} from '../schemas/coaching';
import type { Entry } from '../sync/kinds';
import type { Logbook } from '../sync/logbook';

export type QueuedMessage = Entry<'queuedMessage'>;

/** Of every thread, in the order of sending. */
export const queuedMessages = (logbook: Logbook<'queuedMessage'>): QueuedMessage[] =>
  logbook.list('queuedMessage').sort((first, second) => first.turn - second.turn);

export const furthestStatus = (first: MessageStatus, second: MessageStatus = 'sent'): MessageStatus =>
  MESSAGE_STATUSES.indexOf(first) > MESSAGE_STATUSES.indexOf(second) ? first : second;

/** A page and a live event can arrive in either order, so a status never goes back. */
export function withMessages(held: Message[], arrived: Message[]): Message[] {
  const byId = new Map(held.map((message) => [message.id, message]));
  for (const message of arrived) {
    byId.set(message.id, {
      ...message,
      status: furthestStatus(message.status, byId.get(message.id)?.status),
    });
  }
  return [...byId.values()].sort((first, second) => first.number - second.number);
}

const seenNumber = ({ messages, seenId }: HeldThread): number =>
  messages.find(({ id }) => id === seenId)?.number ?? 0;

const notReadYet = ({ messages }: HeldThread, reader: Role): Message[] =>
  messages.filter(({ from, status }) => from !== reader && status !== 'read');

export function unreadMessages(thread: HeldThread, reader: Role): Message[] {
  const seen = seenNumber(thread);
  return notReadYet(thread, reader).filter(({ number }) => number > seen);
}

/** What the server has yet to be told. */
export function receiptsDue(thread: HeldThread, reader: Role): ClientEvent[] {
  const seen = seenNumber(thread);
  const open = notReadYet(thread, reader);
  const receipt = (status: 'delivered' | 'read', messages: Message[]): ClientEvent[] =>
    messages
      .slice(-1)
      .map(({ threadId, number }) => ({ type: 'message.receipt', threadId, upTo: number, status }));
  const read = open.filter(({ number }) => number <= seen);
  const delivered = open.filter(({ number, status }) => number > seen && status === 'sent');
  return [...receipt('read', read), ...receipt('delivered', delivered)];
}
