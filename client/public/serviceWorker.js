// Keeps the web build's own files, so that it starts with no signal. It never sees the API's replies.
// The export puts `self.buildFiles` above this line.
const cacheName = 'app-shell';
const page = self.registration.scope;
const shell = [page, ...self.buildFiles.map((file) => new URL(file, page).href)];
const patienceMs = 800;

async function dropOldFiles() {
  const cache = await caches.open(cacheName);
  const old = (await cache.keys()).filter((request) => !shell.includes(request.url));
  await Promise.all(old.map((request) => cache.delete(request)));
}

const kept = async (url) => (await caches.match(url, { cacheName, ignoreVary: true })) ?? fetch(url);

/** The newest page if the server is quick, and otherwise the kept one. */
async function openPage() {
  const reply = await fetch(page, { signal: AbortSignal.timeout(patienceMs) }).catch(() => undefined);
  return reply?.ok ? new Response(await reply.blob(), reply) : kept(page);
}

self.addEventListener('install', (event) => {
  self.skipWaiting();
  event.waitUntil(caches.open(cacheName).then((cache) => cache.addAll(shell)));
});

self.addEventListener('activate', (event) => event.waitUntil(dropOldFiles().then(() => self.clients.claim())));

self.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.respondWith(openPage());
  else if (shell.includes(event.request.url)) event.respondWith(kept(event.request.url));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(self.clients.matchAll().then(([open]) => open?.focus() ?? self.clients.openWindow(page)));
});
