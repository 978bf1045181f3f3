import type { Page } from '@playwright/test';
import { button, field } from './screens.ts';

export const cards = (page: Page) => page.getByRole('article');
export const card = (page: Page, text: string) =>
  cards(page).filter({ has: page.getByText(text, { exact: true }) });
export const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
export const tick = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true }).click();

/** The titles on screen from top to bottom. The list recycles its cards, so their order in the page says nothing. */
export function titlesInOrder(page: Page) {
  return cards(page).evaluateAll((articles) =>
    articles
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((article) => article.querySelector('button')!.textContent),
  );
}

export async function writeNotice(page: Page, title: string, message: string) {
  await button(page, 'New post').click();
  await choose(page, 'Notice');
  await field(page, 'Title').fill(title);
  await field(page, 'Message').fill(message);
}

export async function comment(page: Page, text: string) {
  await field(page, 'Comment').fill(text);
  await button(page, 'Send comment').click();
}

/** Breaks the next post or edit: before it reaches the server, or after, so that only the answer is lost. */
export function breakNextSend(page: Page, lose: 'request' | 'answer') {
  return page.route(/\/posts(?:\/[\da-f-]{36})?$/, async (route) => {
    if (route.request().method() === 'GET') return route.fallback();
    if (lose === 'answer') await route.fetch();
    await route.abort();
    await page.unrouteAll();
  });
}

export async function attachDocument(page: Page, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, /^Document/).click()]);
  await chooser.setFiles({ name, mimeType: 'application/pdf', buffer });
}
