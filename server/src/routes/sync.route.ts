import { createRoute } from '@hono/zod-openapi';
import { syncRequestSchema, syncResponseSchema } from '@metabolic/core/schemas/sync';
import { signedIn } from '../middleware/signedIn';
import { syncRecords } from '../services/sync';
import { jsonAnswer, jsonBody, REFUSALS, routeGroup } from './contract';

const exchange = createRoute({
  method: 'post',
  path: '/sync',
  tags: ['Records'],
  summary: 'Send records and fetch changes',
  description:
    'Start with a null `epoch` and `cursor` 0, then send back the pair last received. Call again while `more` is true. A request is safe to repeat.',
  ...signedIn(),
  request: { body: jsonBody(syncRequestSchema) },
  responses: {
    200: jsonAnswer(syncResponseSchema, 'A verdict for each record sent, and a page of changes.'),
    ...REFUSALS,
  },
});

export const syncRoutes = routeGroup().openapi(exchange, async (c) =>
  c.json(await syncRecords(c.var.backend, c.var.caller, c.req.valid('json')), 200),
);
