import { createRoute } from '@hono/zod-openapi';
import {
  accountSchema,
  codeRequestSchema,
  codeSentSchema,
  signedInSchema,
  verifyRequestSchema,
} from '@metabolic/core/schemas/account';
import { clientAddress } from '../middleware/clientAddress';
import { signedIn } from '../middleware/signedIn';
import { closeSession, identify } from '../services/sessions';
import { sendCode, verifyCode } from '../services/signIn';
import { jsonAnswer, jsonBody, REFUSALS, routeGroup } from './contract';

const tags = ['Sign-in'];

const askForCode = createRoute({
  method: 'post',
  path: '/auth/code',
  tags,
  summary: 'Send a sign-in code by SMS',
  request: { body: jsonBody(codeRequestSchema) },
  responses: { 200: jsonAnswer(codeSentSchema, 'The code is on its way.'), ...REFUSALS },
});

const enterCode = createRoute({
  method: 'post',
  path: '/auth/verify',
  tags,
  summary: 'Exchange a code for a token',
  description: 'The fifth wrong code locks the number for 10 minutes, and answers 429 with `retryAfterSec`.',
  request: { body: jsonBody(verifyRequestSchema) },
  responses: { 200: jsonAnswer(signedInSchema, 'The token and its account.'), ...REFUSALS },
});

const endSession = createRoute({
  method: 'post',
  path: '/auth/sign-out',
  tags,
  summary: 'End the session of this token',
  ...signedIn(),
  responses: { 204: { description: 'The token no longer works.' }, ...REFUSALS },
});

export const signInRoutes = routeGroup()
  .openapi(askForCode, async (c) => {
    return c.json(await sendCode(c.var.backend, c.req.valid('json').phone, clientAddress(c)), 200);
  })
  .openapi(enterCode, async (c) => {
    const token = await verifyCode(c.var.backend, c.req.valid('json'));
    return c.json({ token, ...accountSchema.parse(await identify(c.var.backend, token)) }, 200);
  })
  .openapi(endSession, async (c) => {
    await closeSession(c.var.backend, c.var.caller);
    return c.body(null, 204);
  });
