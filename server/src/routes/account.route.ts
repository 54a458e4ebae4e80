import { createRoute } from '@hono/zod-openapi';
import { accountSchema } from '@metabolic/core/schemas/account';
import { signedIn } from '../middleware/signedIn';
import { deleteAccount } from '../services/accountDeletion';
import { jsonAnswer, REFUSALS, routeGroup } from './contract';

const tags = ['Account'];

const showAccount = createRoute({
  method: 'get',
  path: '/me',
  tags,
  summary: 'Read the account of this token',
  ...signedIn(),
  responses: { 200: jsonAnswer(accountSchema, 'The account.'), ...REFUSALS },
});

const eraseAccount = createRoute({
  method: 'delete',
  path: '/me',
  tags,
  summary: 'Erase the account and all its data',
  ...signedIn(),
  responses: { 204: { description: 'Erased. Its tokens now answer 410.' }, ...REFUSALS },
});

export const accountRoutes = routeGroup()
  .openapi(showAccount, (c) => c.json(accountSchema.parse(c.var.caller), 200))
  .openapi(eraseAccount, async (c) => {
    await deleteAccount(c.var.backend.db, c.var.caller, c.var.backend.now());
    return c.body(null, 204);
  });
