import { ERROR_STATUS } from '@metabolic/core/schemas/apiError';
import { clientEventSchema, type ClientEvent, type ServerEvent } from '@metabolic/core/schemas/coaching';
import { describeInvalid, idSchema } from '@metabolic/core/schemas/values';
import { SECOND_MS } from '@metabolic/core/time/duration';
import { z } from 'zod';
import { asRefusal } from '../middleware/errors';
import type { Backend } from '../services/backend';
import { recordReceipt, sendMessage } from '../services/messages';
import { Refusal } from '../services/refusal';
import { identify, type Caller } from '../services/sessions';
import type { Extension, Switchboard } from './switchboard';

const AUTH_WITHIN_MS = 10 * SECOND_MS;
const MAX_WAITING_FRAMES = 2000;
// Room for the longest message with every character escaped.
const MAX_FRAME_BYTES = 64_000;
/** A close code is this plus the refusal's HTTP status. */
const CLOSE_CODE_BASE = 4000;

interface Wire {
  send(text: string): void;
  close(code: number): void;
}

const withTempId = z.object({ tempId: idSchema });

const signInFirst = (): Refusal => new Refusal('unauthorized', 'Send {"type": "auth", "token": "…"} first.');

function readJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** One socket. Its frames are handled one at a time, and its token is checked again for each. */
export class SocketSession {
  private token?: string;
  private extension?: Extension;
  private isClosed = false;
  private waiting = 0;
  private handling = Promise.resolve();
  private readonly authTimer = setTimeout(() => this.hangUp(signInFirst()), AUTH_WITHIN_MS);

  constructor(
    private readonly backend: Backend,
    private readonly switchboard: Switchboard,
    private readonly wire: Wire,
  ) {}

  receive(frame: unknown): void {
    const text = String(frame);
    if (Buffer.byteLength(text) > MAX_FRAME_BYTES) {
      return this.hangUp(new Refusal('too_large', `A frame may hold at most ${MAX_FRAME_BYTES / 1000} kB.`));
    }
    if (++this.waiting > MAX_WAITING_FRAMES) {
      return this.hangUp(new Refusal('rate_limited', 'Too many events at once. Wait for the answers.'));
    }
    this.handling = this.handling.then(async () => {
      const json = readJson(text);
      if (!this.isClosed) await this.handle(json).catch((error: unknown) => this.fail(error, json));
      this.waiting--;
    });
  }

  closed(): void {
    this.isClosed = true;
    clearTimeout(this.authTimer);
    if (this.extension) this.switchboard.remove(this.extension);
  }

  private async handle(json: unknown): Promise<void> {
    const { data: event, error } = clientEventSchema.safeParse(json);
    if (this.token === undefined) {
      if (event?.type !== 'auth') throw signInFirst();
      return this.authenticate(event.token);
    }
    if (!event) {
      throw new Refusal(
        'invalid_request',
        json === undefined ? 'A frame must be JSON text.' : describeInvalid(error),
      );
    }
    const caller = await this.checkSession(this.token);
    if (caller) await this.act(caller, event);
  }

  private async authenticate(token: string): Promise<void> {
    clearTimeout(this.authTimer);
    const caller = await identify(this.backend, token);
    if (this.isClosed) return;
    let isReady = false;
    this.extension = {
      caller,
      send: (event) => isReady && this.send(event),
      recheck: async () => void (await this.checkSession(token)),
      hangUp: (reason) => this.hangUp(reason),
    };
    this.switchboard.add(this.extension);
    // A sign-out between the first check and joining the switchboard would have gone unheard.
    if (!(await this.checkSession(token))) return;
    this.token = token;
    isReady = true;
    this.send({ type: 'ready' });
  }

  /** Hangs up, and gives nothing, unless the token still stands for the same role. */
  private async checkSession(token: string): Promise<Caller | undefined> {
    try {
      const caller = await identify(this.backend, token);
      if (caller.role === this.extension?.caller.role) return caller;
      this.hangUp(new Refusal('forbidden', 'Your role has changed. Connect again.'));
    } catch (error) {
      this.hangUp(asRefusal(error));
    }
    return undefined;
  }

  private async act(caller: Caller, event: ClientEvent): Promise<void> {
    switch (event.type) {
      case 'auth':
        // A client may send its token in the header and in a frame.
        if (event.token === this.token) return;
        throw new Refusal('invalid_request', 'This socket is signed in already.');
      case 'ping':
        return this.send({ type: 'pong' });
      case 'message.send':
        return this.send({ type: 'message.ack', ...(await sendMessage(this.backend, caller, event)) });
      case 'message.receipt':
        return recordReceipt(this.backend, caller, event);
    }
  }

  /** A fault that may pass closes the socket, so that no later message overtakes the one that it hit. */
  private fail(error: unknown, json: unknown): void {
    const refusal = asRefusal(error);
    const isFault = ERROR_STATUS[refusal.code] >= 500;
    if (isFault && refusal !== error) this.backend.log.error({ error, route: '/ws' }, refusal.message);
    if (isFault || this.token === undefined) this.hangUp(refusal);
    else this.refuse(refusal, withTempId.safeParse(json).data?.tempId);
  }

  private refuse({ code, message, retryAfterSec }: Refusal, tempId?: string): void {
    this.send({ type: 'error', code, message, retryAfterSec, tempId });
  }

  private hangUp(reason: Refusal): void {
    if (this.isClosed) return;
    this.refuse(reason);
    this.closed();
    this.wire.close(CLOSE_CODE_BASE + ERROR_STATUS[reason.code]);
  }

  private send(event: ServerEvent): void {
    if (!this.isClosed) this.wire.send(JSON.stringify(event));
  }
}
