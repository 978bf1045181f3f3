// Remakes the README's pictures from the example class: npm run screenshots.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { api } from '@school-family/contract';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { letter } from '../demo/letter.ts';
import { buildExampleClass } from '../demo/seed.ts';
import { checkout } from './support/copy-build.ts';
import { choose } from './support/posts.ts';
import { settle } from './support/settle.ts';
import { button, test } from './support/test.ts';
import { stringsIn } from './support/wording.ts';

const folder = path.join(checkout, 'docs/screenshots');
const words = stringsIn('ko');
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

  await keep('today', await devices.signedIn(parent, '', phone));
  await keep('notice', await devices.signedIn(parent, notice, phone));
  const tally = await devices.signedIn(teacher, `${notice}/answers`, phone);
  await button(tally, words.reads.remind.unanswered).waitFor();
  await keep('tally', tally);

  const slip = await devices.signedIn(parent, notice, phone);
  await choose(slip, words.slips.consent.yes);
  await slip.getByText(words.slips.card.private).scrollIntoViewIfNeeded();
  await keep('answer', slip);

  const compose = await devices.signedIn(teacher, `classes/${classId}/compose`, phone);
  await choose(compose, words.posts.kind.notice);
  const chooser = compose.waitForEvent('filechooser');
  await button(compose, words.media.picker.document).click();
  await (await chooser).setFiles({ name: letter.name, mimeType: 'application/pdf', buffer: letter.bytes });
  await compose.getByText(words.documents.previewHint).waitFor();
  await button(compose, `${words.slips.consent.yes} / ${words.slips.consent.no}`).click();
  await compose
    .getByText(words.slips.deadline.setHint)
    .evaluate((hint) => hint.scrollIntoView({ block: 'end' }));
  await keep('compose', compose);
});
