import { api } from '@school-family/contract';
import type { Page } from '@playwright/test';
import { drawPicture } from '../../demo/pictures.ts';
import { card, choose, titlesInOrder, writeNotice } from '../support/posts.ts';
import { button, expect, field, shown, test } from '../support/test.ts';

/** Breaks the next send: before it reaches the server, or after, so that only the answer is lost. */
function breakNextSend(page: Page, lose: 'request' | 'answer') {
  return page.route(
    (url) => url.pathname.endsWith('/posts') && !url.search,
    async (route) => {
      if (route.request().method() !== 'POST') return route.fallback();
      if (lose === 'answer') await route.fetch();
      await route.abort();
      await page.unrouteAll();
    },
  );
}

const unreachable = /^Could not reach the server/;

test('a draft, its photo too, outlives a failed send and a restart', async ({ scenes, devices }) => {
  const { teacher, classId, params } = await scenes.classroom('Minjun');
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  await writeNotice(page, 'Forest trip', '첫째 줄\n둘째 줄');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Gallery').click()]);
  await chooser.setFiles({ name: 'bus.jpg', mimeType: 'image/jpeg', buffer: await drawPicture('bus') });
  await breakNextSend(page, 'request');
  await button(page, 'Send').click();
  await expect(shown(page, unreachable)).toBeVisible();

  await page.goto(`classes/${classId}`);
  await button(page, 'New post').click();
  await expect(field(page, 'Message')).toHaveValue('첫째 줄\n둘째 줄');
  await button(page, 'Send').click();
  await expect(card(page, 'Forest trip')).toBeVisible();
  const { data } = await teacher.call(api.listPosts, { params });
  expect(data).toMatchObject([{ kind: 'notice', body: '첫째 줄\n둘째 줄', media: [{ type: 'photo' }] }]);

  await button(page, 'New post').click();
  await expect(field(page, 'Message')).toHaveValue('');
});

test('leaving keeps the draft until the teacher starts over', async ({ scenes, devices }) => {
  const { teacher, classId } = await scenes.classroom();
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  await writeNotice(page, 'Half done', '');
  await button(page, 'Back').click();
  await button(page, 'New post').click();
  await expect(field(page, 'Title')).toHaveValue('Half done');
  await button(page, 'Start over').click();
  await button(page, 'Discard').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('');
});

test('a double tap, and a retry after a lost answer, each post once', async ({ scenes, devices }) => {
  const { teacher, classId, params } = await scenes.classroom('Minjun');
  const page = await devices.signedIn(teacher);
  await button(page, /^Sunflower 5/).click();
  await writeNotice(page, 'Tapped twice', '');
  // Both taps land before the screen can disable the button.
  await button(page, 'Send').evaluate((send: HTMLElement) => [send.click(), send.click()]);
  await expect(card(page, 'Tapped twice')).toBeVisible();
  await expect(page).toHaveURL(`classes/${classId}`);

  await writeNotice(page, 'Retried', '');
  await breakNextSend(page, 'answer');
  await button(page, 'Send').click();
  await button(page, 'Retry').click();
  await expect.poll(() => titlesInOrder(page)).toEqual(['Retried', 'Tapped twice']);
  expect((await teacher.call(api.listPosts, { params })).data).toHaveLength(2);
});

test('a draft that changed after a lost answer is explained, kept, and can go as a new post', async ({
  scenes,
  devices,
}) => {
  const { teacher, classId } = await scenes.classroom('Minjun');
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  await writeNotice(page, 'First wording', '');
  await breakNextSend(page, 'answer');
  await button(page, 'Send').click();
  await expect(shown(page, unreachable)).toBeVisible();

  await field(page, 'Title').fill('Second wording');
  await button(page, 'Send').click();
  await expect(shown(page, 'An earlier version was already sent')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Second wording');
  await button(page, 'Send as a new post').click();
  await expect.poll(() => titlesInOrder(page)).toEqual(['Second wording', 'First wording']);
});

test('choosing no child is refused, and a chosen family alone gets the post', async ({ scenes, devices }) => {
  const { teacher, parents, classId, post } = await scenes.classroom('Minjun', 'Seoa');
  const desk = await devices.signedIn(teacher, `classes/${classId}`);
  const chosen = await devices.signedIn(parents[0]!, `classes/${classId}`);
  const other = await devices.signedIn(parents[1]!, `classes/${classId}`);
  await writeNotice(desk, 'A mild fever', '37.8 after lunch.');
  await choose(desk, 'Chosen children');
  await button(desk, 'Send').click();
  await expect(shown(desk, 'Choose at least one child.')).toBeVisible();

  await desk.getByRole('checkbox', { name: 'Minjun' }).click();
  await button(desk, 'Send').click();
  await expect(card(desk, 'A mild fever')).toContainText(/For Minjun.*0\/1 read/);
  await post({ title: 'For all' });
  await expect.poll(() => titlesInOrder(chosen)).toEqual(['For all', 'A mild fever']);
  await expect.poll(() => titlesInOrder(other)).toEqual(['For all']);
});

test('a learning post needs a title and a secure link, and opens in the player', async ({
  scenes,
  devices,
}) => {
  const { teacher, classId, params } = await scenes.classroom();
  const page = await devices.signedIn(teacher, `classes/${classId}/learning`);
  await page.route('https://notebook.test/**', (route) => route.fulfill({ body: 'A story' }));
  await button(page, 'New post').click();
  await field(page, 'Content link').fill('http://notebook.test/story');
  await field(page, 'Message').fill('가'.repeat(5001));
  await button(page, 'Send').click();
  for (const problem of [
    'This is required.',
    'Use 5000 characters or fewer.',
    'Enter a link that starts with https://.',
  ])
    await expect(shown(page, problem)).toBeVisible();

  await field(page, 'Title').fill('Read together');
  await field(page, 'Message').fill('');
  await field(page, 'Content link').fill('notebook.test/story');
  await button(page, 'Send').click();
  await button(page, /^Read together/).click();
  const [sent] = (await teacher.call(api.listPosts, { params })).data;
  expect(sent).toMatchObject({ kind: 'learning', learningContentUrl: 'https://notebook.test/story' });
  await expect(page).toHaveURL(`learning/${sent!.id}`);
});
