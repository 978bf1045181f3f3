// Remakes the README's pictures from the example class: npm run screenshots.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { api } from '@school-family/contract';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { buildExampleClass } from '../demo/seed.ts';
import { checkout } from './support/copy-build.ts';
import { settle } from './support/settle.ts';
import { test } from './support/test.ts';

const folder = path.join(checkout, 'docs/screenshots');
const phone = { language: 'ko', deviceScaleFactor: 1.5, viewport: { width: 390, height: 800 } } as const;

async function keep(name: string, page: Page) {
  await settle(page, 'ko');
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(path.join(folder, `${name}.png`));
  await page.close();
}

test('screenshots', async ({ devices, server }) => {
  await mkdir(folder, { recursive: true });
  const { classId, teacher, families } = await buildExampleClass(server);
  const { parent } = families[0]!;
  const { data: notices } = await teacher.call(api.listPosts, {
    params: { id: classId },
    query: { kind: 'notice' },
  });
  const notice = `posts/${notices[0]!.id}`;

  await keep('welcome', await devices.signedOut('', phone));
  await keep('timeline', await devices.signedIn(teacher, `classes/${classId}`, phone));
  await keep('reads', await devices.signedIn(teacher, `${notice}/reads`, phone));
  await keep('roster', await devices.signedIn(teacher, `classes/${classId}/roster`, phone));
  await keep('notice', await devices.signedIn(parent, notice, phone));
  await keep('deletion', await devices.signedIn(parent, 'delete-account', phone));
});
