import type { Context, MiddlewareHandler } from 'hono';
import { matchedRoutes } from 'hono/route';
import type { ApiEnv } from './environment';

/** What is logged in place of the address asked for: a search for a food or a drug is health data. */
export const routePattern = (c: Context): string | undefined =>
  matchedRoutes(c).find(({ method }) => method !== 'ALL')?.path;

export const accessLog: MiddlewareHandler<ApiEnv> = async (c, next) => {
  const startedMs = performance.now();
  await next();
  const ms = Math.round(performance.now() - startedMs);
  c.var.backend.log.debug(
    { method: c.req.method, route: routePattern(c), status: c.res.status, ms },
    'Request',
  );
};
