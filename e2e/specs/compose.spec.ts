import { api } from '@school-family/contract';
import type { Route } from '@playwright/test';
import { pdf } from '../../backend/test/support/documents.ts';
import { drawPicture } from '../../demo/pictures.ts';
import { attachDocument, breakNextSend, card, choose, titlesInOrder, writeNotice } from '../support/posts.ts';
import { button, expect, field, shown, test } from '../support/test.ts';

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
  const { teacher, classId, params } = await scenes.classroom('Minjun');
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  await writeNotice(page, 'First wording', '');
  await breakNextSend(page, 'answer');
  await button(page, 'Send').click();
  await expect(shown(page, unreachable)).toBeVisible();

  await field(page, 'Title').fill('Second wording');
  await button(page, 'Send').click();
  await expect(shown(page, 'An earlier version was already sent')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Second wording');
  await button(page, 'Send as a new post').evaluate((send: HTMLElement) => [send.click(), send.click()]);
  await expect.poll(() => titlesInOrder(page)).toEqual(['Second wording', 'First wording']);
  expect((await teacher.call(api.listPosts, { params })).data).toHaveLength(2);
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

test('what is typed while an earlier post is still on its way stays', async ({ scenes, devices }) => {
  const { teacher, classId } = await scenes.classroom();
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  await writeNotice(page, 'Slow', '');
  const held = new Promise<Route>((resolve) => void page.route(/\/posts$/, resolve));
  await button(page, 'Send').click();
  const route = await held;
  await button(page, 'Back').click();
  await writeNotice(page, 'Typed meanwhile', '');
  await expect(shown(page, /^Your previous post is still being sent/)).toBeVisible();

  await route.continue();
  await expect(shown(page, 'Sent')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Typed meanwhile');
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue('Typed meanwhile');
  await expect(button(page, /^Drafts/)).toHaveCount(0);
});

test('several drafts are kept, with their documents and slips, and a sent post starts another', async ({
  scenes,
  devices,
}) => {
  const { teacher, classId, params } = await scenes.classroom('Minjun');
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  await button(page, 'New post').click();
  await attachDocument(page, '현장체험학습_안내.pdf', Buffer.from(await pdf([['현장체험학습 안내']])));
  await expect(field(page, 'Title')).toHaveValue('현장체험학습 안내');
  await button(page, /Agree \/ Do not agree/).click();
  await expect(shown(page, /^Families see it like this/)).toBeVisible();

  await page.reload();
  await button(page, 'Keep it and start another').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await choose(page, 'News');
  await attachDocument(page, '식단표.pdf', Buffer.from(await pdf([['식단표']])));
  await expect(shown(page, /^Families see it like this/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'News' })).toBeChecked();
  await button(page, 'Drafts (1)').click();
  await button(page, /^현장체험학습 안내/).click();
  await button(page, 'Send').click();
  await expect(shown(page, 'Sent')).toBeVisible();

  await page.goto(`classes/${classId}`);
  await button(page, '현장체험학습 안내').click();
  await button(page, 'Use for a new post').click();
  await expect(button(page, 'Drafts (1)')).toBeVisible();
  await field(page, 'Title').fill('Again');
  await button(page, 'Send').click();
  await expect(shown(page, 'Sent')).toBeVisible();
  const whole = {
    kind: 'notice',
    documents: [{ name: '현장체험학습_안내.pdf' }],
    slip: { questions: [{ type: 'one' }] },
  };
  const { data } = await teacher.call(api.listPosts, { params });
  expect(data).toMatchObject([{ ...whole, title: 'Again' }, whole]);
});

test('a class list is not sent, or edited in, until the teacher has been asked', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, params } = await scenes.classroom('Minjun', 'Seoa', 'Jiho');
  const sent = async () => (await teacher.call(api.listPosts, { params })).data;
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  await writeNotice(page, 'Trip', '');
  await attachDocument(
    page,
    '명렬표.pdf',
    Buffer.from(await pdf([parents.map(({ phone }) => phone.replace('+82', '0'))])),
  );
  await button(page, 'Send').click();
  await expect(shown(page, /명렬표.pdf: 3 guardians' phone numbers/)).toBeVisible();
  await button(page, 'Go back').click();
  await expect(button(page, 'Send')).toBeEnabled();
  expect(await sent()).toEqual([]);
  await button(page, 'Send').click();
  await button(page, 'Send anyway').click();

  await button(page, 'Trip').click();
  await button(page, 'Edit post').click();
  await field(page, 'Message').fill('김민준 200304-3123456');
  await button(page, 'Save').click();
  await expect(shown(page, /Your text: a resident registration number/)).toBeVisible();
  await button(page, 'Go back').click();
  await expect(button(page, 'Save')).toBeEnabled();
  expect(await sent()).toMatchObject([{ body: '' }]);
});

test('with the server down, nothing can be sent until it is back', async ({ scenes, devices, server }) => {
  const { teacher, classId } = await scenes.classroom();
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  await writeNotice(page, 'Kept', '');
  await server.stop();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(shown(page, /^The server cannot be reached. Your draft is kept/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'New post')).toBeDisabled();

  await server.start();
  await button(page, 'New post').click({ timeout: 60_000 });
  await button(page, 'Send').click();
  await expect(card(page, 'Kept')).toBeVisible();
});
