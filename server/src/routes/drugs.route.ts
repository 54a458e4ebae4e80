import { createRoute } from '@hono/zod-openapi';
import { findDrugs } from '@metabolic/catalog/drugs';
import { MAX_NAME_LENGTH } from '@metabolic/core/schemas/limits';
import { drugSchema } from '@metabolic/core/schemas/medication';
import { textUpTo } from '@metabolic/core/schemas/values';
import { z } from 'zod';
import { signedIn } from '../middleware/signedIn';
import { jsonAnswer, REFUSALS, routeGroup } from './contract';

const search = createRoute({
  method: 'get',
  path: '/drugs',
  tags: ['Drugs'],
  summary: 'Search the drug dictionary',
  description: 'Matches the start of words in generic and brand names. A query without words finds nothing.',
  ...signedIn(),
  request: { query: z.object({ q: textUpTo(MAX_NAME_LENGTH) }) },
  responses: { 200: jsonAnswer(z.array(drugSchema), 'Up to 20 drugs, best first.'), ...REFUSALS },
});

export const drugRoutes = routeGroup().openapi(search, (c) => c.json(findDrugs(c.req.valid('query').q), 200));
