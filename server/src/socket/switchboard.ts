import type { ServerEvent } from '@metabolic/core/schemas/coaching';
import type { Listener } from '../db/connection';
import type { Announcement } from '../services/announcements';
import type { Backend } from '../services/backend';
import { readMessage } from '../services/messages';
import { Refusal } from '../services/refusal';
import type { Caller } from '../services/sessions';

/** A socket whose token has been checked. */
export interface Extension {
  caller: Caller;
  send(event: ServerEvent): void;
  /** Hangs up if the session has ended. */
  recheck(): Promise<void>;
  hangUp(reason: Refusal): void;
}

const interrupted = (): Refusal =>
  new Refusal('unavailable', 'Live updates were interrupted. Connect again.');

/**
 * Passes announcements on to this instance's sockets. A socket that stays open misses nothing: whenever an
 * announcement may have been lost, all are closed, and their apps reconnect and catch up.
 */
export class Switchboard implements Listener {
  private readonly byUser = new Map<string, Set<Extension>>();
  private readonly coaches = new Set<Extension>();
  private isListening = false;
  private relaying = Promise.resolve();

  constructor(private readonly backend: Backend) {}

  add(extension: Extension): void {
    if (!this.isListening) throw interrupted();
    const { userId, role } = extension.caller;
    this.byUser.getOrInsert(userId, new Set()).add(extension);
    if (role === 'coach') this.coaches.add(extension);
  }

  remove(extension: Extension): void {
    const own = this.byUser.get(extension.caller.userId);
    own?.delete(extension);
    if (own?.size === 0) this.byUser.delete(extension.caller.userId);
    this.coaches.delete(extension);
  }

  setListening(isListening: boolean): void {
    this.isListening = isListening;
    if (!isListening) this.hangUpAll();
  }

  hear(payload: string): void {
    this.relaying = this.relaying
      .then(() => this.relay(JSON.parse(payload) as Announcement))
      .catch((error: unknown) => {
        this.backend.log.error({ error }, 'An announcement was lost');
        this.hangUpAll();
      });
  }

  /** Resolves once all that has been heard is passed on. */
  settled(): Promise<void> {
    return this.relaying;
  }

  private hangUpAll(): void {
    for (const own of this.byUser.values()) own.forEach((extension) => extension.hangUp(interrupted()));
  }

  private audienceOf(memberId: string): Set<Extension> {
    return this.coaches.union(this.byUser.get(memberId) ?? new Set<Extension>());
  }

  private async relay(news: Announcement): Promise<void> {
    const tell = (audience: Set<Extension>, event: ServerEvent): void =>
      audience.forEach((each) => each.send(event));
    switch (news.type) {
      case 'message': {
        if (this.audienceOf(news.threadId).size === 0) return;
        const message = await readMessage(this.backend.db, news.threadId, news.number);
        return message && tell(this.audienceOf(news.threadId), { type: 'message.new', ...message });
      }
      case 'status':
        return tell(this.audienceOf(news.threadId), { ...news, type: 'message.status' });
      case 'appointment':
        return tell(this.audienceOf(news.memberId), { type: 'appointment.changed' });
      case 'memberChanged':
        return tell(this.coaches, { type: 'member.changed', memberId: news.memberId });
      case 'signedOut':
        await Promise.all([...(this.byUser.get(news.userId) ?? [])].map((each) => each.recheck()));
    }
  }
}
