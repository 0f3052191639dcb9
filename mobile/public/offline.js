// The service worker that starts the web app offline. The build puts `BUILD = { id, files }` above this line.
/* global BUILD */

const PREFIX = 'app-';
const CACHE = PREFIX + BUILD.id;
const PAGE = new URL('index.html', self.location).href;
/** On a connection that neither answers nor fails, the kept page is shown after this long. */
const PATIENCE_MS = 3000;

/** A build is kept whole or not at all. Until it is, the worker of the build before stays in charge. */
async function keepBuild() {
  try {
    await (await caches.open(CACHE)).addAll(BUILD.files);
  } catch (error) {
    await caches.delete(CACHE);
    throw error;
  }
  await self.skipWaiting();
}

/** The build before this one stays too: a tab that is still running it may yet ask for one of its screens. */
async function takeOver() {
  const earlier = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(earlier.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

async function kept(request) {
  const options = { ignoreVary: true, ignoreSearch: true };
  return (await caches.match(request, { ...options, cacheName: CACHE })) ?? caches.match(request, options);
}

/** The server's page if it can be had, so that a new build shows at the next visit. */
async function page(request) {
  const fresh = fetch(request);
  const patience = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const answer = await Promise.race([fresh.catch(() => undefined), patience]);
  return answer && answer.status < 500 ? answer : ((await kept(PAGE)) ?? fresh);
}

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));
self.addEventListener('activate', (event) => event.waitUntil(takeOver()));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  // The API and the books are never kept here.
  if (request.method !== 'GET' || !request.url.startsWith(self.registration.scope)) return;
  const isPage = request.mode === 'navigate' && request.destination === 'document';
  event.respondWith(isPage ? page(request) : kept(request).then((answer) => answer ?? fetch(request)));
});
