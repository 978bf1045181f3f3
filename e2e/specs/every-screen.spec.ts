import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { stringsIn } from '../support/wording.ts';
import { chromiumWith } from '../support/chromium.ts';
import { checkout } from '../support/copy-build.ts';
import { settle } from '../support/settle.ts';
import { expect, test, viewports } from '../support/test.ts';
import { crowdedClass, type CrowdedClass } from '../support/sweep/crowded-class.ts';
import { accessFaults, enlargeText, overflowFaults, wordingFaults } from '../support/sweep/faults.ts';
import { stops } from '../support/sweep/stops.ts';

test.use({ launchOptions: chromiumWith('--use-fake-device-for-media-stream') });

/** The largest of iOS's ordinary text sizes. */
const LARGE_TEXT = 1.35;
/** Set this to a folder to keep a picture of every screen. */
const pictures = process.env.SWEEP_PICTURES;
/** Shows in a picture what would have to be scrolled to. */
const TALL = { ...viewports.small, height: 2000 };

const sizes: Record<string, (page: Page) => Promise<unknown>> = {
  desktop: (page) => page.setViewportSize(viewports.desktop),
  phone: (page) => page.setViewportSize(viewports.phone),
  small: (page) => page.setViewportSize(viewports.small),
  'small-large-text': (page) => enlargeText(page, LARGE_TEXT),
};

test('the sweep stops at every screen of the app', () => {
  const routes = readdirSync(path.join(checkout, 'mobile-app/app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace(/\(\w+\)\//g, '').replace(/(\/index)?\.tsx$/, ''));
  expect(new Set(stops.map(({ route }) => route))).toEqual(new Set(routes));
});

test('the sweep notices what it looks for', async ({ devices }) => {
  const page = await devices.signedOut('', { viewport: viewports.small });
  await page.setContent(`
    <html lang="en"><title>Faults</title>
    <div dir="auto" style="white-space: nowrap">${'Wide '.repeat(30)}</div>
    <p>posts.compose.send 보내기</p><button></button>`);
  expect(await overflowFaults(page)).toEqual([expect.stringContaining('Wide')]);
  expect(await wordingFaults(page, 'en')).toEqual(['untranslated: posts.compose', 'untranslated: 보내기']);
  expect(await accessFaults(page)).toEqual([expect.stringContaining('button-name')]);
});

for (const language of ['ko', 'en'] as const) {
  test.describe(`every screen in ${language}`, () => {
    const words = stringsIn(language);
    let scene: CrowdedClass;
    test.beforeAll(async ({ scenes }) => void (scene = await crowdedClass(scenes, language)));

    for (const stop of stops) {
      const title = [stop.as, stop.route, stop.state].filter(Boolean).join(' ');
      test(title, async ({ devices, scenes, server }) => {
        const address = stop.path?.(scene) ?? stop.route.replace('[id]', scene.classId);
        const page = await (stop.as === 'nobody'
          ? devices.signedOut(address, { language })
          : devices.signedIn(scene.people[stop.as], address, { language }));
        await settle(page, language);
        await stop.act?.({ page, words, scene, server, newPhone: () => scenes.newPhone() });
        await settle(page, language);
        if (stop.route !== '+not-found')
          for (const deadEnd of [
            words.common.gone.title,
            words.common.unexpected,
            words.posts.gone,
            words.classes.lost,
          ])
            await expect(page.getByText(deadEnd, { exact: true })).toHaveCount(0);

        async function picture(size: string) {
          await settle(page, language);
          await page.screenshot({
            path: path.join(pictures!, language, size, `${title.replace(/\W+/g, '-')}.png`),
          });
        }

        expect.soft(await wordingFaults(page, language)).toEqual([]);
        for (const [size, change] of Object.entries(sizes)) {
          await change(page);
          // Lists lay themselves out again a moment after the window.
          await expect
            .configure({ soft: true })
            .poll(() => overflowFaults(page), size)
            .toEqual([]);
          expect.soft(await accessFaults(page), size).toEqual([]);
          if (pictures) await picture(size);
        }
        if (!pictures) return;
        await page.setViewportSize(TALL);
        await picture('small-large-text-tall');
      });
    }
  });
}
