import { createRoute } from '@hono/zod-openapi';
import { z } from 'zod';
import { checkDatabase } from '../services/upkeep';
import { jsonAnswer, REFUSALS, routeGroup } from './contract';

const health = createRoute({
  method: 'get',
  path: '/health',
  tags: ['Operations'],
  summary: 'Check the server and its database',
  responses: { 200: jsonAnswer(z.object({ status: z.literal('ok') }), 'Both answer.'), ...REFUSALS },
});

export const healthRoutes = routeGroup().openapi(health, async (c) => {
  await checkDatabase(c.var.backend);
  return c.json({ status: 'ok' as const }, 200);
});
