// The parts that every route's OpenAPI contract is made of.
import { OpenAPIHono } from '@hono/zod-openapi';
import { apiErrorSchema } from '@metabolic/core/schemas/apiError';
import { serverIdSchema } from '@metabolic/core/schemas/coaching';
import { describeInvalid } from '@metabolic/core/schemas/values';
import { z } from 'zod';
import type { ApiEnv } from '../middleware/environment';
import { Refusal } from '../services/refusal';

interface Json<Schema> {
  content: { 'application/json': { schema: Schema } };
}

export const routeGroup = (): OpenAPIHono<ApiEnv> =>
  new OpenAPIHono<ApiEnv>({
    defaultHook: (result) => {
      if (!result.success) throw new Refusal('invalid_request', describeInvalid(result.error));
    },
  });

export const jsonBody = <Schema extends z.ZodType>(schema: Schema): Json<Schema> & { required: true } => ({
  content: { 'application/json': { schema } },
  required: true,
});

export const jsonAnswer = <Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): Json<Schema> & { description: string } => ({ content: { 'application/json': { schema } }, description });

/** The `params` of a path with `{id}`. */
export const ID_PARAM = z.object({ id: serverIdSchema });

/** Spread into a route's `responses`. */
export const REFUSALS = { default: jsonAnswer(apiErrorSchema, 'A refusal. Act on its `code`.') };
