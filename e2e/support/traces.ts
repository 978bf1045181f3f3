import { expect, type Page } from '@playwright/test';

export const NO_TRACES = { storage: [], caches: [], databases: [], workers: 0, cookies: '' };

/** Everything that the app can keep in a browser. */
export function deviceTraces(page: Page) {
  return page.evaluate(async () => ({
    storage: [...Object.keys(localStorage), ...Object.keys(sessionStorage)],
    caches: await caches.keys(),
    databases: await indexedDB.databases(),
    workers: (await navigator.serviceWorker.getRegistrations()).length,
    cookies: document.cookie,
  }));
}

/** With the saved posts, also once they have outgrown their row. */
export function storedText(page: Page) {
  return page.evaluate(async () => {
    const file = await caches.match('/kept-file', { cacheName: 'kept-queries' });
    return [...Object.values(localStorage), await file?.text()].join();
  });
}

export function savedThumbnails(page: Page) {
  return page.evaluate(async () => (await (await caches.open('thumbnails')).keys()).length);
}

/** Waits until the app could start without a network, and would then show this text. */
export async function savedCopyHolds(page: Page, text: string) {
  await expect.poll(() => storedText(page)).toContain(text);
  await expect
    .poll(() =>
      page.evaluate(async () => !!navigator.serviceWorker.controller && !!(await caches.match('/app/'))),
    )
    .toBe(true);
}
