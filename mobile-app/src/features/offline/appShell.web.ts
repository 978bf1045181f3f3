import { onWipe } from '@/lib/wipe';

const BASE = '/app/';
const BUILD_FILE = /^\/app\/(?:_expo|assets)\//;
const PREFIX = 'shell:';

let installing: Promise<unknown> = Promise.resolve();
let observer: PerformanceObserver | undefined;

// The wipe removes the worker and the caches once this has settled.
onWipe(async () => {
  await Promise.allSettled([installing]);
  observer?.disconnect();
});

function buildFiles(entries: PerformanceEntry[]): string[] {
  return [...new Set(entries.map((entry) => entry.name))].filter((url) =>
    BUILD_FILE.test(new URL(url).pathname),
  );
}

async function addMissing(cache: Cache, urls: string[]): Promise<void> {
  for (const url of urls) if (!(await cache.match(url))) await cache.add(url);
}

async function install(): Promise<{ cache: Cache; name: string }> {
  await navigator.serviceWorker.register(`${BASE}service-worker.js`, { scope: BASE });
  const name = PREFIX + Array.from(document.scripts, (script) => script.src).join();
  return { name, cache: await caches.open(name) };
}

/** Keeps this build's page, script and fonts for the service worker, and drops older builds. */
export async function keepAppShell(): Promise<void> {
  // Browsers allow a service worker only on https and localhost, and a messenger's own browser has none.
  if (__DEV__ || !navigator.serviceWorker) return;
  const installed = install();
  installing = installed;
  const { cache, name } = await installed;

  // Fonts load when their first letter is shown, which may be later.
  observer?.disconnect();
  observer = new PerformanceObserver(
    (list) => void addMissing(cache, buildFiles(list.getEntries())).catch(() => {}),
  );
  observer.observe({ type: 'resource' });
  // The HTML page is cached last, so that an offline launch never finds it without its scripts.
  await addMissing(cache, [...buildFiles(performance.getEntriesByType('resource')), BASE]);

  const older = (await caches.keys()).filter((other) => other.startsWith(PREFIX) && other !== name);
  await Promise.all(older.map((other) => caches.delete(other)));
}
