import { MAX_REQUEST_BYTES } from '@metabolic/core/schemas/limits';
import type { Context, Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { version } from '../package.json';
import { accessLog } from './middleware/accessLog';
import type { ApiEnv } from './middleware/environment';
import { answerError } from './middleware/errors';
import { securityHeaders } from './middleware/securityHeaders';
import { TOKEN_SCHEME } from './middleware/signedIn';
import { routeGroup } from './routes/contract';
import { docsRoutes } from './routes/docs.route';
import { ROUTE_GROUPS } from './routes/groups';
import { socketRoutes } from './routes/socket.route';
import { webAppRoutes } from './routes/webApp.route';
import type { Backend } from './services/backend';
import { Refusal } from './services/refusal';
import type { Switchboard } from './socket/switchboard';

function noRoute({ router }: Hono<ApiEnv>, c: Context<ApiEnv>): Refusal {
  const allowed = ['GET', 'POST', 'DELETE']
    .filter((method) => router.match(method, c.req.path)[0].some(([[, route]]) => route.path !== '/*'))
    .join(', ');
  if (!allowed) return new Refusal('not_found', 'There is no such route. See /docs.');
  c.header('Allow', allowed);
  return new Refusal('wrong_method', `This route takes ${allowed}.`);
}

export function createApi(backend: Backend, switchboard: Switchboard, webDir?: string): Hono<ApiEnv> {
  const api = routeGroup();
  api.use(
    (c, next) => {
      c.set('backend', backend);
      c.header('Cache-Control', 'no-store');
      return next();
    },
    accessLog,
    securityHeaders,
    bodyLimit({
      maxSize: MAX_REQUEST_BYTES,
      onError: () => {
        throw new Refusal('too_large', `A request may hold at most ${MAX_REQUEST_BYTES / 1e6} MB.`);
      },
    }),
  );

  for (const group of ROUTE_GROUPS) api.route('/', group);
  api.openAPIRegistry.registerComponent('securitySchemes', TOKEN_SCHEME, { type: 'http', scheme: 'bearer' });
  api.doc31('/openapi.json', { openapi: '3.1.0', info: { title: 'Metabolic Wellness API', version } });
  api.route('/', docsRoutes);
  api.route('/', socketRoutes(backend, switchboard));
  if (webDir) api.route('/', webAppRoutes(webDir));

  api.notFound((c) => answerError(noRoute(api, c), c));
  return api.onError(answerError);
}
