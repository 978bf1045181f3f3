import type { Page } from '@playwright/test';
import type { Server } from './server.ts';

/** Screens behind the top one stay in the page, hidden, so these look only at what is shown. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string | RegExp) => page.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name });

/** From Welcome, in English, as a person would. Pass a name for a number's first sign-in. */
export async function signIn(page: Page, server: Server, phone: string, name?: string) {
  await button(page, 'Get started').click();
  await enterNumber(page, server, phone, name);
}

/** The same from the number field, where an invitation's link leads. */
export async function enterNumber(page: Page, server: Server, phone: string, name?: string) {
  await field(page, 'Phone number').fill(phone.replace('+82', '0'));
  await button(page, 'Send code').click();
  await field(page, '6-digit code').fill(await server.sms.codeFor(phone));
  if (!name) return;
  await field(page, 'Your name').fill(name);
  await button(page, 'Continue').click();
}
