import type { Language } from '@school-family/contract';
import { expect, type Page } from '@playwright/test';
import { stringsIn } from './wording.ts';

/** Waits until a screen has its data, fonts and pictures, and has stopped moving. */
export async function settle(page: Page, language: Language) {
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  await expect(page.getByRole('progressbar', { name: stringsIn(language).common.loading })).toHaveCount(0);
  await page.evaluate(async () => {
    const fadeIns = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    const pictures = [...document.images].filter((image) => image.loading !== 'lazy' || image.complete);
    await Promise.allSettled([
      document.fonts.ready,
      ...pictures.map((image) => image.decode()),
      ...fadeIns.map(({ finished }) => finished),
    ]);
    let before;
    while (before !== document.body.innerHTML) {
      before = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(resolve, 120));
    }
  });
}
