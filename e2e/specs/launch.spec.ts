import { api } from '@school-family/contract';
import { uploadPhoto } from '../../demo/actors.ts';
import { drawPicture } from '../../demo/pictures.ts';
import { card } from '../support/posts.ts';
import { button, expect, field, test } from '../support/test.ts';
import { savedCopyHolds, savedThumbnails, storedText } from '../support/traces.ts';

test('a launch downloads the saved posts once', async ({ devices, scenes }) => {
  const { parents, post } = await scenes.classroom('Minjun');
  await post({ title: 'Picnic' });
  const page = await devices.signedIn(parents[0]!);
  await savedCopyHolds(page, 'Picnic');
  await page.goto('about:blank');
  await post({ title: 'Concert' });

  const downloads: string[] = [];
  page.on('request', (request) => request.url().includes('/posts?') && downloads.push(request.url()));
  await page.goto('');
  await savedCopyHolds(page, 'Concert');
  await page.waitForLoadState('networkidle');
  expect(downloads).toHaveLength(1);
});

test('on a network that lets no socket through, posts still show and are saved', async ({
  devices,
  scenes,
}) => {
  const { parents, post } = await scenes.classroom('Minjun');
  const page = await devices.signedIn(parents[0]!, 'about:blank');
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await post({ title: 'Picnic' });
  await page.goto('');
  await savedCopyHolds(page, 'Picnic');
  await button(page, /^Sunflower 5/).click();
  await expect(card(page, 'Picnic')).toBeVisible();
});

test('the saved copy follows a new, an edited and a deleted post, and lists again only for the last', async ({
  devices,
  scenes,
}) => {
  const { teacher, parents, post } = await scenes.classroom('Minjun');
  await post({ title: 'Picnic' });
  const page = await devices.signedIn(parents[0]!);
  await savedCopyHolds(page, 'Picnic');
  await page.waitForLoadState('networkidle');
  const lists: string[] = [];
  page.on('request', (request) => request.url().includes('/posts?') && lists.push(request.url()));

  const { id } = await post({
    title: 'Concert',
    mediaIds: [await uploadPhoto(teacher, await drawPicture('bus'))],
  });
  await savedCopyHolds(page, 'Concert');
  await expect.poll(() => savedThumbnails(page)).toBe(1);
  await teacher.call(api.editPost, { params: { id }, body: { title: 'Recital' } });
  await savedCopyHolds(page, 'Recital');
  expect(await storedText(page)).not.toContain('Concert');
  expect(lists).toEqual([]);

  await teacher.call(api.deletePost, { params: { id } });
  await expect.poll(() => storedText(page)).not.toContain('Recital');
  await expect.poll(() => savedThumbnails(page)).toBe(0);
  await savedCopyHolds(page, 'Picnic');
});

test("with no socket, a slip's count still takes in a child who has just been invited", async ({
  devices,
  scenes,
}) => {
  const { teacher, classId, post } = await scenes.classroom('Minjun');
  await post({
    title: 'Picnic',
    slip: { questions: [{ prompt: 'Coming?', type: 'one', options: ['Yes', 'No'] }] },
  });
  const page = await devices.signedIn(teacher, 'about:blank');
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await page.goto(`classes/${classId}`);
  await expect(card(page, 'Picnic')).toContainText('0/1 answered');
  await button(page, 'Invite parents').click();
  await button(page, 'Paste a list').click();
  await field(page, 'Names and numbers').fill(`이서연 ${scenes.newPhone()}`);
  await button(page, 'Read the list').click();
  await button(page, 'Send 1 invitation').click();
  await expect(button(page, 'Manage 이서연')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Picnic')).toContainText('0/2 answered');
});
