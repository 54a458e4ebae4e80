import { serverEventSchema, type ClientEvent, type ServerEvent } from '@metabolic/core/schemas/coaching';
import { SECOND_MS } from '@metabolic/core/time/duration';

const SOCKET_TIMING = {
  pingAfterMs: 25 * SECOND_MS,
  answerWithinMs: 10 * SECOND_MS,
  firstRetryMs: SECOND_MS,
  longestRetryMs: 30 * SECOND_MS,
};

export interface SocketHandlers {
  /** Called in order of arrival. A rejection starts the connection again. */
  onEvent: (event: ServerEvent) => Promise<void>;
  onDown: () => void;
}

export interface LiveSocket {
  /** Does nothing until the server has said `ready`. */
  send: (event: ClientEvent) => void;
  /** Connects without waiting out a back-off, or checks a connection that looks open. */
  wake: () => void;
  /** Stays closed until the next `wake`. */
  sleep: () => void;
}

/** An event of a later release is passed over. */
function readEvent(data: unknown): ServerEvent | undefined {
  try {
    return serverEventSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** The connection to `/ws`, kept up by a heartbeat and by retries that back off. */
export function createSocket(
  serverUrl: string,
  token: string,
  { onEvent, onDown }: SocketHandlers,
  timing = SOCKET_TIMING,
): LiveSocket {
  let socket: WebSocket | undefined;
  let isReady = false;
  let failures = 0;
  // One thing is awaited at a time: the next ping, an answer, or the next try.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function after(ms: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function sleep(): void {
    clearTimeout(timer);
    const closing = socket;
    socket = undefined;
    isReady = false;
    closing?.close();
    onDown();
  }

  function retry(): void {
    sleep();
    // The random part keeps every phone from returning at once after a restart.
    const ceilingMs = Math.min(timing.longestRetryMs, timing.firstRetryMs * 2 ** failures++);
    after(ceilingMs * (0.5 + Math.random() / 2), connect);
  }

  function send(event: ClientEvent): void {
    if (!isReady) return;
    socket?.send(JSON.stringify(event));
    if (event.type !== 'message.receipt') after(timing.answerWithinMs, retry);
  }

  const ping = (): void => send({ type: 'ping' });

  function connect(): void {
    const opened = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`);
    socket = opened;
    after(timing.answerWithinMs, retry);
    const retryIfCurrent = (): void => void (socket === opened && retry());
    opened.onopen = () => socket === opened && opened.send(JSON.stringify({ type: 'auth', token }));
    opened.onclose = retryIfCurrent;
    opened.onmessage = ({ data }) => {
      const event = socket === opened && readEvent(data);
      if (!event) return;
      isReady ||= event.type === 'ready';
      after(timing.pingAfterMs, ping);
      onEvent(event).then(() => {
        // `ready` alone proves too little: the first message sent may be what fails each time.
        if (event.type === 'pong' || event.type === 'message.ack') failures = 0;
      }, retryIfCurrent);
    };
  }

  return { send, sleep, wake: () => (socket ? ping() : connect()) };
}
