import { expect, type Page } from '@playwright/test';

export const NO_TRACES = { storage: [], caches: [], databases: [], workers: 0, cookies: '' };

/** Everything that the app can keep in a browser. */
export function deviceTraces(page: Page) {
  return page.evaluate(async () => ({
    storage: [...Object.keys(localStorage), ...Object.keys(sessionStorage)],
    caches: (await window.caches?.keys()) ?? [],
    databases: await indexedDB.databases(),
    workers: (await navigator.serviceWorker?.getRegistrations())?.length ?? 0,
    cookies: document.cookie,
  }));
}

/** All text in the browser's storage and caches, apart from the app's own build. */
export function allStoredText(page: Page) {
  return page.evaluate(async () => {
    const texts = [...Object.values(localStorage), ...Object.values(sessionStorage)];
    for (const name of (await caches.keys()).filter((name) => !name.startsWith('shell:')))
      for (const response of await (await caches.open(name)).matchAll()) texts.push(await response.text());
    return texts.join('\n');
  });
}

/** Local storage, and the file that the saved posts move to once they are too large for it. */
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
