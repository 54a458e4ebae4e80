import { join } from 'node:path';
import { Hono } from 'hono';
import { swaggerUiFolder } from '../config/paths';

// No inline script and nothing from another host, so the page runs under the app's content security policy.
const PAGE = `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Metabolic Wellness API</title>
  <link rel="icon" href="data:," />
  <link rel="stylesheet" href="/docs/swagger-ui.css" />
  <main id="docs"></main>
  <script src="/docs/swagger-ui-bundle.js"></script>
  <script src="/docs/start.js"></script>
</html>`;

const START = `SwaggerUIBundle({ url: '/openapi.json', dom_id: '#docs' });`;

const asset = (name: string): Response => new Response(Bun.file(join(swaggerUiFolder(), name)));

export const docsRoutes = new Hono()
  .get('/docs', (c) => c.html(PAGE))
  .get('/docs/start.js', (c) => c.body(START, 200, { 'Content-Type': 'text/javascript' }))
  .get('/docs/swagger-ui.css', () => asset('swagger-ui.css'))
  .get('/docs/swagger-ui-bundle.js', () => asset('swagger-ui-bundle.js'));
