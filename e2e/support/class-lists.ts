import type { Page } from '@playwright/test';
import { button } from './screens.ts';

/** A row of the unsent list, or a family of the roster. */
export const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

export async function openFile(page: Page, name: string, buffer: Buffer, label = 'Open a file') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}
