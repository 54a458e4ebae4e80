import { upgradeWebSocket } from '@hono/bun';
import { Hono } from 'hono';
import { bearerToken } from '../middleware/signedIn';
import type { Backend } from '../services/backend';
import { Refusal } from '../services/refusal';
import { SocketSession } from '../socket/socketSession';
import type { Switchboard } from '../socket/switchboard';

/** The token comes in a header or the first frame, so that no address or proxy log holds it. See docs/coaching.md. */
export const socketRoutes = (backend: Backend, switchboard: Switchboard): Hono =>
  new Hono().get(
    '/ws',
    upgradeWebSocket((c) => {
      const token = bearerToken(c);
      let session: SocketSession | undefined;
      return {
        onOpen: (_, wire) => {
          session = new SocketSession(backend, switchboard, wire);
          if (token) session.receive(JSON.stringify({ type: 'auth', token }));
        },
        onMessage: ({ data }) => session?.receive(data),
        onClose: () => session?.closed(),
      };
    }),
    () => {
      throw new Refusal('invalid_request', 'This address takes a WebSocket connection.');
    },
  );
