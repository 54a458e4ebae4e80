import { compareTimes } from '../lookup/order';
import type { Role } from '../schemas/account';
import {
  MESSAGES_A_PAGE,
  messageSchema,
  type ClientEvent,
  type HeldThread,
  type Message,
  type ServerEvent,
} from '../schemas/coaching';
import type { Kind } from '../sync/kinds';
import type { Change, Logbook } from '../sync/logbook';
import type { RecordStore } from '../sync/recordStore';
import { furthestStatus, queuedMessages, receiptsDue, unreadMessages, withMessages } from './thread';

/** A coach's device keeps this many threads from one run to the next. */
const THREADS_KEPT = 20;

export interface CourierLine {
  /** Does nothing while the socket is down. */
  send: (event: ClientEvent) => void;
  /** The newest messages below `before`, oldest first. Undefined if the member is gone. */
  fetchPage: (threadId: string, before?: number) => Promise<Message[] | undefined>;
}

const threadIn = (logbook: Logbook<'thread'>, threadId: string): HeldThread =>
  logbook.get('thread', threadId) ?? { threadId, messages: [] };

/**
 * Keeps a device's threads in step with the server. A queued message leaves only when the one before it has been
 * answered, and leaves the queue only once the thread holds it: a cut can cost a resend, never a message.
 */
export class Courier {
  private isReady = false;
  private awaitedTempId?: string;

  constructor(
    private readonly store: RecordStore,
    private readonly account: { userId: string; role: Role },
    private readonly line: CourierLine,
  ) {}

  /** Drops all but recent history. */
  async trim(): Promise<void> {
    const lastSent = ({ messages }: HeldThread): string => messages.at(-1)?.sentAt ?? '';
    await this.store.save((logbook) =>
      logbook
        .list('thread')
        .sort((first, second) => compareTimes(lastSent(second), lastSent(first)))
        .map((thread, index): Change => {
          const isKept =
            this.account.role === 'coach' ? index < THREADS_KEPT : thread.id === this.account.userId;
          return isKept
            ? { kind: 'thread', body: { ...thread, messages: thread.messages.slice(-MESSAGES_A_PAGE) } }
            : { kind: 'thread', id: thread.id, body: null };
        }),
    );
  }

  /** With the id of a refused message, puts that one back in the queue. */
  async queue(threadId: string, text: string, id?: string): Promise<void> {
    await this.store.save((logbook) => {
      const turn = (queuedMessages(logbook).at(-1)?.turn ?? 0) + 1;
      return [{ kind: 'queuedMessage', id, body: { threadId, text, turn } }];
    });
    this.sendNext();
  }

  markSeen(threadId: string): Promise<void> {
    return this.update(threadId, (thread) => ({
      seenId: unreadMessages(thread, this.account.role).at(-1)?.id ?? thread.seenId,
    }));
  }

  /** For a message that reached this device outside a held thread, such as in the inbox. */
  confirmDelivery(message: Message): void {
    receiptsDue({ threadId: message.threadId, messages: [message] }, this.account.role).forEach(
      this.line.send,
    );
  }

  disconnected(): void {
    this.isReady = false;
    this.awaitedTempId = undefined;
  }

  /** After a rejection, reconnect: that repeats whatever was missed. */
  async receive(event: ServerEvent): Promise<void> {
    switch (event.type) {
      case 'ready': {
        this.isReady = true;
        this.sendNext();
        const held = this.store.logbook.list('thread').map(({ id }) => id);
        const threadIds = this.account.role === 'coach' ? held : [this.account.userId];
        await Promise.all(threadIds.map((threadId) => this.catchUp(threadId)));
        return;
      }
      case 'message.ack':
        await this.take(event.threadId, [messageSchema.parse(event)]);
        return this.answered(event.tempId);
      case 'message.new':
        if (this.follows(event.threadId)) return this.take(event.threadId, [messageSchema.parse(event)]);
        return this.confirmDelivery(event);
      case 'message.status':
        if (!this.follows(event.threadId)) return;
        await this.store.save((logbook) => {
          const thread = threadIn(logbook, event.threadId);
          const messages = thread.messages.map((each) =>
            each.id === event.id ? { ...each, status: furthestStatus(each.status, event.status) } : each,
          );
          return [{ kind: 'thread', body: { ...thread, messages } }];
        });
        return;
      case 'member.changed':
        if (this.follows(event.memberId)) await this.catchUp(event.memberId);
        return;
      case 'error':
        if (event.tempId === undefined) return;
        await this.store.save((logbook) =>
          queuedMessages(logbook)
            .filter(({ id }) => id === event.tempId)
            .map((queued) => ({
              kind: 'queuedMessage',
              id: queued.id,
              body: { ...queued, refusal: event.code },
            })),
        );
        return this.answered(event.tempId);
    }
  }

  /** Fetches the thread from its end back to the oldest message held, and from then on follows it. */
  async catchUp(threadId: string): Promise<void> {
    await this.update(threadId, () => ({}));
    const held = threadIn(this.store.logbook, threadId).messages;
    let fetched: Message[] = [];
    do {
      const page = await this.line.fetchPage(threadId, fetched[0]?.number);
      if (!page) return this.forget(threadId);
      fetched = [...page, ...fetched];
    } while ((fetched[0]?.number ?? 0) > (held[0]?.number ?? Infinity));

    // A server that was restored from a backup lacks some messages, and uses their numbers again.
    const lost = new Set(
      held.filter(({ number }) => number >= (fetched[0]?.number ?? 0)).map(({ id }) => id),
    );
    for (const { id } of fetched) lost.delete(id);
    await this.take(threadId, fetched, lost);
  }

  async loadEarlier(threadId: string): Promise<void> {
    const [oldest] = threadIn(this.store.logbook, threadId).messages;
    const page = await this.line.fetchPage(threadId, oldest?.number);
    if (page) await this.take(threadId, page);
  }

  /** Nothing about a member who has left stays on a coach's device, not even a reply that was never sent. */
  private async forget(threadId: string): Promise<void> {
    await this.store.save((logbook) => [
      ...queuedMessages(logbook)
        .filter((queued) => queued.threadId === threadId)
        .map(({ id }): Change => ({ kind: 'queuedMessage', id, body: null })),
      { kind: 'thread', id: threadId, body: null },
    ]);
  }

  private follows(threadId: string): boolean {
    return threadId === this.account.userId || this.store.logbook.get('thread', threadId) !== undefined;
  }

  private take(threadId: string, arrived: Message[], lost = new Set<string>()): Promise<void> {
    const ours = new Set(
      arrived.filter(({ from }) => from === this.account.role).map(({ tempId }) => tempId),
    );
    return this.update(
      threadId,
      ({ messages }) => ({ messages: withMessages(messages, arrived).filter(({ id }) => !lost.has(id)) }),
      (logbook) =>
        queuedMessages(logbook)
          .filter(({ id }) => ours.has(id))
          .map(({ id }) => ({ kind: 'queuedMessage', id, body: null })),
    );
  }

  private async update(
    threadId: string,
    edit: (thread: HeldThread) => Partial<HeldThread>,
    then: (logbook: Logbook<Kind>) => Change[] = () => [],
  ): Promise<void> {
    await this.store.save((logbook) => {
      const thread = threadIn(logbook, threadId);
      return [{ kind: 'thread', body: { ...thread, ...edit(thread) } }, ...then(logbook)];
    });
    receiptsDue(threadIn(this.store.logbook, threadId), this.account.role).forEach(this.line.send);
  }

  private answered(tempId: string): void {
    if (tempId === this.awaitedTempId) this.awaitedTempId = undefined;
    this.sendNext();
  }

  private sendNext(): void {
    if (!this.isReady || this.awaitedTempId !== undefined) return;
    const next = queuedMessages(this.store.logbook).find(({ refusal }) => !refusal);
    if (!next) return;
    this.awaitedTempId = next.id;
    this.line.send({ type: 'message.send', threadId: next.threadId, tempId: next.id, text: next.text });
  }
}
