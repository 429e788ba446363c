// Caches the web build's files, so that it starts offline. It never handles API responses. The export adds
// `self.buildFiles` above this line.
const cacheName = 'app-shell';
const page = self.registration.scope;
const shell = [page, ...self.buildFiles.map((file) => new URL(file, page).href)];
const timeoutMs = 800;

async function dropOldFiles() {
  const cache = await caches.open(cacheName);
  const old = (await cache.keys()).filter((request) => !shell.includes(request.url));
  await Promise.all(old.map((request) => cache.delete(request)));
}

const fromCache = async (url) => (await caches.match(url, { cacheName, ignoreVary: true })) ?? fetch(url);

async function fetchPage() {
  const reply = await fetch(page);
  return reply.ok ? new Response(await reply.blob(), reply) : undefined;
}

/** The newest page if the server is quick, and otherwise the cached one. */
async function openPage() {
  const timeout = new Promise((resolve) => setTimeout(resolve, timeoutMs));
  return (await Promise.race([fetchPage().catch(() => undefined), timeout])) ?? fromCache(page);
}

self.addEventListener('install', (event) => {
  self.skipWaiting();
  event.waitUntil(caches.open(cacheName).then((cache) => cache.addAll(shell)));
});

self.addEventListener('activate', (event) => event.waitUntil(dropOldFiles().then(() => self.clients.claim())));

self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.respondWith(openPage());
  else if (shell.includes(event.request.url)) event.respondWith(fromCache(event.request.url));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(self.clients.matchAll().then(([open]) => open?.focus() ?? self.clients.openWindow(page)));
});
