import { EventEmitter, once } from 'node:events';
import type { ClientEvent, ServerEvent } from '@metabolic/core/schemas/coaching';

export interface Socket {
  send(event: ClientEvent): void;
  /** Rejects if the server sends an error first. */
  next(type: ServerEvent['type']): Promise<unknown>;
  /** Resolves once the server has stored the message. A coach names the member's thread. */
  say(text: string, threadId?: string): Promise<unknown>;
  isOpen(): boolean;
  close(): void;
}

export async function openSocket(url: string, token: string): Promise<Socket> {
  const wire = new WebSocket(`${url.replace('http', 'ws')}/ws`);
  const events = new EventEmitter();
  const socket: Socket = {
    send: (event) => wire.send(JSON.stringify(event)),
    next: (type) => once(events, type),
    say(text, threadId) {
      socket.send({ type: 'message.send', tempId: crypto.randomUUID(), text, threadId });
      return socket.next('message.ack');
    },
    isOpen: () => wire.readyState === WebSocket.OPEN,
    close: () => wire.close(),
  };
  wire.onopen = () => socket.send({ type: 'auth', token });
  wire.onerror = () => events.emit('error', new Error('The socket failed.'));
  wire.onmessage = ({ data }) => {
    const event = JSON.parse(data) as ServerEvent;
    events.emit(event.type, event);
  };
  await socket.next('ready');
  return socket;
}
