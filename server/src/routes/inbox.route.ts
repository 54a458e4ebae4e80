import { createRoute } from '@hono/zod-openapi';
import {
  coachedMemberSchema,
  INBOX_PAGE,
  inboxSchema,
  MAX_INBOX_ENTRIES,
  sharedLogsSchema,
} from '@metabolic/core/schemas/coaching';
import { MAX_NAME_LENGTH } from '@metabolic/core/schemas/limits';
import { textUpTo } from '@metabolic/core/schemas/values';
import { z } from 'zod';
import { signedIn } from '../middleware/signedIn';
import { readCoachedMember, readInbox } from '../services/inbox';
import { readSharedLogs } from '../services/sharedLogs';
import { ID_PARAM, jsonAnswer, REFUSALS, routeGroup } from './contract';

const tags = ['Coaching'];

const inbox = createRoute({
  method: 'get',
  path: '/inbox',
  tags,
  summary: 'List threads, and members who need attention',
  description: 'For coaches. `q` searches names, and `limit` cuts each list.',
  ...signedIn('coach'),
  request: {
    query: z.object({
      q: textUpTo(MAX_NAME_LENGTH).default(''),
      limit: z.coerce.number().int().min(1).max(MAX_INBOX_ENTRIES).default(INBOX_PAGE),
    }),
  },
  responses: {
    200: jsonAnswer(inboxSchema, 'The longest wait and the most pressing concern first.'),
    ...REFUSALS,
  },
});

const member = createRoute({
  method: 'get',
  path: '/members/{id}',
  tags,
  summary: "Read a member's name, and whether they share their logs",
  description: 'For coaches.',
  ...signedIn('coach'),
  request: { params: ID_PARAM },
  responses: { 200: jsonAnswer(coachedMemberSchema, 'The member.'), ...REFUSALS },
});

const logs = createRoute({
  method: 'get',
  path: '/members/{id}/logs',
  tags,
  summary: "Read a member's shared logs",
  description: 'For coaches. Answers 403 `not_shared` unless the member shares them.',
  ...signedIn('coach'),
  request: { params: ID_PARAM },
  responses: { 200: jsonAnswer(sharedLogsSchema, 'Goal, weights, meals and glucose.'), ...REFUSALS },
});

export const inboxRoutes = routeGroup()
  .openapi(inbox, async (c) => {
    const { q, limit } = c.req.valid('query');
    return c.json(await readInbox(c.var.backend, q, limit), 200);
  })
  .openapi(member, async (c) => c.json(await readCoachedMember(c.var.backend, c.req.valid('param').id), 200))
  .openapi(logs, async (c) => c.json(await readSharedLogs(c.var.backend, c.req.valid('param').id), 200));
