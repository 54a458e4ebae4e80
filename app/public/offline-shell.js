// Lets the web build open with no network, as the phone app does. It keeps the app's own files, never an API reply.
const CACHE = 'shell';

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

// The page lists the files that it was built from; those of an older build go.
self.addEventListener('message', (event) => {
  const keep = async (urls) => {
    const cache = await caches.open(CACHE);
    const held = (await cache.keys()).map(({ url }) => url);
    await cache.addAll(urls.filter((url) => !held.includes(url) || url.endsWith('/')));
    await Promise.all(held.filter((url) => !urls.includes(url)).map((url) => cache.delete(url)));
  };
  event.waitUntil(keep(event.data));
});

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const held = () => caches.match(request, { ignoreVary: true });
  if (request.mode === 'navigate') {
    event.respondWith(fetch(request).catch(async () => (await held()) ?? Response.error()));
  } else if (['script', 'style', 'font'].includes(request.destination)) {
    event.respondWith(held().then((response) => response ?? fetch(request)));
  }
});
