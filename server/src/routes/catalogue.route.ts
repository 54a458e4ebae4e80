import { createRoute } from '@hono/zod-openapi';
import { foodSchema } from '@metabolic/core/schemas/food';
import { MAX_NAME_LENGTH } from '@metabolic/core/schemas/limits';
import { idSchema, textUpTo } from '@metabolic/core/schemas/values';
import { z } from 'zod';
import { signedIn } from '../middleware/signedIn';
import { findAlternatives, findFoods } from '../services/foods';
import { jsonAnswer, REFUSALS, routeGroup } from './contract';

const tags = ['Foods'];
const foodsSchema = z.array(foodSchema);

const search = createRoute({
  method: 'get',
  path: '/foods',
  tags,
  summary: 'Search foods',
  description:
    "Searches the caller's custom foods, the everyday foods and the rest of USDA SR28. A query without words finds nothing.",
  ...signedIn(),
  request: { query: z.object({ q: textUpTo(MAX_NAME_LENGTH) }) },
  responses: { 200: jsonAnswer(foodsSchema, 'The foods found, best first.'), ...REFUSALS },
});

const alternatives = createRoute({
  method: 'get',
  path: '/foods/{id}/alternatives',
  tags,
  summary: "List a food's lower-GI alternatives",
  description: 'Foods of the same category with a strictly lower GI. Empty for a food that has no GI.',
  ...signedIn(),
  request: { params: z.object({ id: idSchema }) },
  responses: { 200: jsonAnswer(foodsSchema, 'The alternatives, the most useful first.'), ...REFUSALS },
});

export const catalogueRoutes = routeGroup()
  .openapi(search, async (c) =>
    c.json(await findFoods(c.var.backend.db, c.var.caller.userId, c.req.valid('query').q), 200),
  )
  .openapi(alternatives, async (c) =>
    c.json(await findAlternatives(c.var.backend.db, c.var.caller.userId, c.req.valid('param').id), 200),
  );
