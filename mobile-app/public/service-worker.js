// Answers from what src/features/offline put in the caches. It stores nothing itself, so a wipe stays a wipe.
const PAGE = new URL('./', self.location).href;

const PATIENCE_MS = 2000;

/** The saved page stands in when the server is down, or takes too long to answer. */
async function networkThenPage(request) {
  const answer = fetch(request);
  const saved = await caches.match(PAGE, { ignoreVary: true });
  if (!saved) return answer;
  return Promise.race([
    answer.then(
      (response) => (response.status >= 500 ? saved : response),
      () => saved,
    ),
    new Promise((resolve) => setTimeout(resolve, PATIENCE_MS, saved)),
  ]);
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
