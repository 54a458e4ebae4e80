import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { serveStatic } from '@hono/bun';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { OperatorError } from '../config/operatorError';

/** Expo writes a hash of the content into the name of each script, style sheet, font and image. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

export function webAppRoutes(folder: string): Hono {
  const root = resolve(folder);
  if (!existsSync(join(root, 'index.html'))) {
    throw new OperatorError(`There is no web build in ${root}. Run "npm run build" first.`);
  }
  return new Hono().get(
    '/*',
    compress(),
    async (c, next) => {
      await next();
      if (!c.res.ok) return;
      c.header('Cache-Control', HASHED_NAME.test(c.req.path) ? 'max-age=31536000, immutable' : 'no-cache');
    },
    serveStatic({ root }),
  );
}
