import type { Role } from '@metabolic/core/schemas/account';
import type { Context, MiddlewareHandler } from 'hono';
import { Refusal } from '../services/refusal';
import { identify } from '../services/sessions';
import type { ApiEnv } from './environment';

export const TOKEN_SCHEME = 'token';

interface Access {
  middleware: MiddlewareHandler<ApiEnv>;
  security: Record<string, string[]>[];
}

export const bearerToken = (c: Context): string | undefined =>
  c.req.header('authorization')?.match(/^Bearer +(\S+)$/i)?.[1];

/** Spread into a route's contract: it then needs a token, of `role` if one is given, and says so in the docs. */
export const signedIn = (role?: Role): Access => ({
  security: [{ [TOKEN_SCHEME]: [] }],
  middleware: async (c, next) => {
    const caller = await identify(c.var.backend, bearerToken(c) ?? '');
    if (role && caller.role !== role) throw new Refusal('forbidden', `Only a ${role} can do this.`);
    c.set('caller', caller);
    await next();
  },
});
