import { createRoute } from '@hono/zod-openapi';
import { MESSAGES_A_PAGE, messageSchema } from '@metabolic/core/schemas/coaching';
import { z } from 'zod';
import { signedIn } from '../middleware/signedIn';
import { readPage } from '../services/messages';
import { ID_PARAM, jsonAnswer, REFUSALS, routeGroup } from './contract';

const history = createRoute({
  method: 'get',
  path: '/members/{id}/messages',
  tags: ['Coaching'],
  summary: "Read a page of a member's thread",
  description: `For that member and for coaches. Gives the newest ${MESSAGES_A_PAGE} messages whose \`number\` is below \`before\`. Messages are sent over the WebSocket at /ws.`,
  ...signedIn(),
  request: {
    params: ID_PARAM,
    query: z.object({ before: z.coerce.number().pipe(z.int32().min(1)).optional() }),
  },
  responses: { 200: jsonAnswer(z.array(messageSchema), 'Oldest first.'), ...REFUSALS },
});

export const messageRoutes = routeGroup().openapi(history, async (c) =>
  c.json(
    await readPage(c.var.backend, c.var.caller, c.req.valid('param').id, c.req.valid('query').before),
    200,
  ),
);
