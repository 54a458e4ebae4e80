import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { ApiEnv } from './environment';

/** Logs the route's pattern, never the address asked for: a search for a food or a drug is health data. */
export const accessLog: MiddlewareHandler<ApiEnv> = async (c, next) => {
  const startedMs = performance.now();
  await next();
  const ms = Math.round(performance.now() - startedMs);
  c.var.backend.log.debug({ method: c.req.method, route: routePath(c), status: c.res.status, ms }, 'Request');
};
