import { expect, type Page } from '@playwright/test';
import { button, field, shown } from './screens.ts';
import { deviceTraces, NO_TRACES } from './traces.ts';

export const erased = (page: Page) => shown(page, /^(The data is erased|데이터를 모두 지웠어요)$/);

export async function confirmDeletion(page: Page) {
  await field(page, /^Type DELETE|‘삭제’라고/).fill(' delete ');
  await button(page, /^(Delete for good|영구 삭제)$/).click();
}

export async function expectReceiptAndNoTraces(page: Page) {
  await expect(erased(page)).toBeVisible({ timeout: 60_000 });
  await expect.poll(() => deviceTraces(page)).toEqual(NO_TRACES);
}
