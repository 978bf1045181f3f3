import { api } from '@school-family/contract';
import { breakNextSend, card, comment, tick } from '../support/posts.ts';
import type { Scenes } from '../support/scenes.ts';
import { button, expect, field, shown, test } from '../support/test.ts';

async function meeting(scenes: Scenes) {
  const room = await scenes.classroom('Minjun');
  const params = { id: (await room.post({ body: 'Meet at 9.' })).id };
  return {
    ...room,
    params,
    parent: room.parents[0]!,
    correct: (body: string) => room.teacher.call(api.editPost, { params, body: { body, askToReread: true } }),
    readCount: async () => (await room.teacher.call(api.getPost, { params })).readCount,
  };
}

test('a short notice is confirmed from its card, with its lines apart, and a long one must be opened', async ({
  scenes,
  devices,
}) => {
  const { parent, classId, post, readCount } = await meeting(scenes);
  await post({ title: 'Long', body: `\uf06c Hat\n\n\uf06c Water\n${'More. '.repeat(60)}` });
  const page = await devices.signedIn(parent, `classes/${classId}`);
  await expect.poll(() => card(page, 'Long').innerText()).toContain('● Hat\n● Water');
  await expect(card(page, 'Long')).not.toContainText('Got it');
  expect(await readCount()).toBe(0);
  await button(page, 'Got it').dblclick();
  await expect.poll(readCount).toBe(1);
  await expect(card(page, 'Picnic').getByText('Read', { exact: true })).toBeVisible();
});

test('a notice opened offline does not count for a correction made meanwhile', async ({
  scenes,
  devices,
}) => {
  const { parent, classId, correct, readCount } = await meeting(scenes);
  const page = await devices.signedIn(parent, `classes/${classId}`);
  await button(page, 'Picnic').click();
  await expect.poll(readCount).toBe(1);
  await button(page, 'Back').click();

  await page.context().setOffline(true);
  await button(page, 'Picnic').click();
  await expect(field(page, 'Comment')).toBeVisible();
  await correct('Meet at 8.');
  await Promise.all([page.waitForResponse(/\/read$/), page.context().setOffline(false)]);
  await expect(shown(page, /^The teacher has changed this notice/)).toBeInViewport();
  expect(await readCount()).toBe(0);
  await button(page, 'Got it').click();
  await expect.poll(readCount).toBe(1);
});

test('a correction counts as read for a parent who comments, or who opens it from an older saved copy', async ({
  scenes,
  devices,
}) => {
  const { parent, params, correct, readCount } = await meeting(scenes);
  const page = await devices.signedIn(parent, `posts/${params.id}`);
  await expect.poll(readCount).toBe(1);
  await correct('Meet at 8.');
  await expect(shown(page, 'Meet at 8.')).toBeVisible();
  await comment(page, 'We will be there.');
  await expect.poll(readCount).toBe(1);

  await expect.poll(() => page.evaluate(() => localStorage.queries)).toContain('Meet at 8.');
  await page.goto('about:blank');
  await correct('Meet at 7.');
  await page.goto(`posts/${params.id}`);
  await expect.poll(readCount).toBe(1);
  await expect(button(page, 'Got it')).toHaveCount(0);
});

test('an edit whose answer was lost keeps its tick through a restart, and restarts the count once', async ({
  scenes,
  devices,
}) => {
  const { teacher, parent, params, readCount } = await meeting(scenes);
  await parent.call(api.markPostRead, { params });
  const page = await devices.signedIn(teacher, `posts/${params.id}/edit`);
  await field(page, 'Message').fill('Meet at 8.');
  await tick(page, 'Ask families to read it again');
  await breakNextSend(page, 'answer');
  await button(page, 'Save').click();
  await expect(button(page, 'Retry')).toBeVisible();
  expect(await readCount()).toBe(0);
  await parent.call(api.markPostRead, { params });

  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Ask families to read it again' })).toBeChecked();
  await button(page, 'Save').click();
  await expect(shown(page, 'Saved')).toBeVisible();
  expect(await readCount()).toBe(1);
});
