import { AxeBuilder } from '@axe-core/playwright';
import type { Language } from '@school-family/contract';
import type { Page } from '@playwright/test';
import { stringsIn } from '../wording.ts';

export async function accessFaults(page: Page) {
  // Loading axe takes longer than running it, so a page gets it once.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]!.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`);
}

/** Text and controls that run past the side of the screen or out of their own box. */
export function overflowFaults(page: Page) {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      !!element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir=auto], button, input, textarea')]
      .filter(
        (element) =>
          element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]'),
      )
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const offScreen = (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
        const spills =
          right > element.parentElement!.getBoundingClientRect().right + 1 ||
          (getComputedStyle(element).overflowX === 'visible' &&
            element.scrollWidth > element.clientWidth + 1);
        return offScreen || (spills && element.matches('[dir=auto]'));
      })
      .map((element) => `overflows: ${(element.ariaLabel ?? element.textContent).slice(0, 60)}`);
  });
}

const RAW_KEY = new RegExp(
  `\\b(?:${Object.keys(stringsIn('en')).join('|')})\\.[a-z]\\w*|{{|\\bundefined\\b|\\bNaN\\b`,
  'g',
);
const OTHER_SCRIPT = { en: /[가-힣]+/g, ko: /[A-Za-z]{3,}/g };
const SAME_IN_BOTH = /^(한국어|English|CSV|ZIP|PDF|pdf|HWPX?|vCard|https)$/;

export async function wordingFaults(page: Page, language: Language) {
  const wording = await page.evaluate(() =>
    [
      document.body.innerText,
      ...[...document.querySelectorAll('[aria-label], [placeholder]')].map(
        (element) => `${element.ariaLabel ?? ''} ${element.getAttribute('placeholder') ?? ''}`,
      ),
    ].join('\n'),
  );
  // Links and receipt numbers are in no language.
  const words = wording.replace(/https?:\S+|[\da-f-]{32,}/g, '');
  return [...(words.match(RAW_KEY) ?? []), ...(words.match(OTHER_SCRIPT[language]) ?? [])]
    .filter((word) => !SAME_IN_BOTH.test(word))
    .map((word) => `untranslated: ${word}`);
}

/** Does what a phone's text size setting does: letters grow, and icons and boxes do not. */
export function enlargeText(page: Page, scale: number) {
  return page.evaluate((by) => {
    const sizes = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')]
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => !/feather/i.test(style.fontFamily))
      .map(({ element, style }) => ({
        element,
        font: parseFloat(style.fontSize),
        line: parseFloat(style.lineHeight),
      }));
    for (const { element, font, line } of sizes) {
      element.style.fontSize = `${font * by}px`;
      if (line) element.style.lineHeight = `${line * by}px`;
    }
  }, scale);
}
