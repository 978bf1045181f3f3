// Answers from what src/features/offline put in the caches. It stores nothing itself, so a wipe stays a wipe.
const PAGE = new URL('./', self.location).href;

async function networkThenPage(request) {
  const response = await fetch(request).catch(() => Response.error());
  const serverIsDown = response.type === 'error' || response.status >= 500;
  return (serverIsDown && (await caches.match(PAGE, { ignoreVary: true }))) || response;
}

async function cacheThenNetwork(request) {
  return (await caches.match(request, { ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.method !== 'GET' || !request.url.startsWith(PAGE)) return;
  event.respondWith(request.mode === 'navigate' ? networkThenPage(request) : cacheThenNetwork(request));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([tab]) => {
      tab?.postMessage({ tapped: event.notification.data });
      return tab ? tab.focus() : self.clients.openWindow(`${PAGE}inbox`);
    }),
  );
});
