import { api } from '@school-family/contract';
import type { Page } from '@playwright/test';
import { card, cards, titlesInOrder, writeNotice } from '../support/posts.ts';
import { button, expect, shown, tab, test } from '../support/test.ts';

async function scrollBy(page: Page, pixels: number) {
  // In the margin, since the spot of the last tap is covered for a moment.
  await page.mouse.move(10, 500);
  await page.mouse.wheel(0, pixels);
}

test('Acceptance 11, without photos: a deleted post disappears for all members', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, post } = await scenes.classroom('Minjun', 'Seoa');
  await post({ title: 'Stays' });
  const { id } = await post({ title: 'Mistake' });
  const desk = await devices.signedIn(teacher, `classes/${classId}`);
  const browsing = await devices.signedIn(parents[0]!, `classes/${classId}`);
  const reading = await devices.signedIn(parents[1]!, `posts/${id}`);
  await expect(card(browsing, 'Mistake')).toBeVisible();
  await expect(shown(reading, 'Mistake')).toBeVisible();
  await expect(button(reading, 'Delete post')).toHaveCount(0);

  await button(desk, 'Mistake').click();
  await button(desk, 'Delete post').click();
  await button(desk, 'Delete').click();

  for (const page of [desk, browsing]) await expect.poll(() => titlesInOrder(page)).toEqual(['Stays']);
  await expect(shown(reading, 'This post was deleted, or you can no longer see it')).toBeVisible();
  await expect(reading.getByText('Mistake')).toHaveCount(0);
});

test('scrolling shows every post once and in order, while posts come and go', async ({ scenes, devices }) => {
  const { teacher, parents, classId, post } = await scenes.classroom('Minjun');
  const posts = [];
  for (let n = 1; n <= 65; n++) posts.unshift(await post({ kind: 'news', title: `Day ${n}` }));
  const page = await devices.signedIn(parents[0]!, `classes/${classId}`);
  await expect(card(page, 'Day 65')).toBeVisible();
  const cursors: string[] = [];
  page.on('request', (request) => cursors.push(...new URL(request.url()).searchParams.getAll('cursor')));

  const seen = new Set<string>();
  const scrollTo = (title: string) =>
    expect
      .poll(
        async () => {
          const titles = await titlesInOrder(page);
          expect(new Set(titles).size).toBe(titles.length);
          titles.forEach((each) => seen.add(each));
          if (!seen.has(title)) await scrollBy(page, 400);
          return seen.has(title);
        },
        { intervals: [150], timeout: 90_000 },
      )
      .toBe(true);
  await scrollTo('Day 40');
  await post({ kind: 'news', title: 'Late news' });
  await teacher.call(api.deletePost, { params: { id: posts.find(({ title }) => title === 'Day 10')!.id } });
  await scrollTo('Day 1');

  expect([...seen]).toEqual(posts.map(({ title }) => title).filter((title) => title !== 'Day 10'));
  expect(new Set(cursors).size, 'no page is fetched twice').toBe(cursors.length);

  await button(page, 'Day 2').click();
  await expect(shown(page, 'No comments yet.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Day 2'), 'the list keeps its place').toBeInViewport();

  await scrollBy(page, -100_000);
  await expect(card(page, 'Late news')).toBeInViewport();
});

test('what happened while the server was away shows when it is back', async ({ scenes, devices, server }) => {
  const { teacher, parents, classId, post } = await scenes.classroom('Minjun');
  const { id } = await post({ title: 'Withdrawn' });
  const page = await devices.signedIn(parents[0]!, `classes/${classId}`);
  await expect(card(page, 'Withdrawn')).toBeVisible();

  // The phone stays cut off until the changes are made, so no event can tell it of them.
  await page.context().setOffline(true);
  await server.stop();
  await server.start();
  await post({ title: 'Missed' });
  await teacher.call(api.deletePost, { params: { id } });
  await page.context().setOffline(false);
  await expect.poll(() => titlesInOrder(page)).toEqual(['Missed']);

  await server.stop();
  await server.start();
  await post({ title: 'After a restart' });
  await expect.poll(() => titlesInOrder(page), { timeout: 60_000 }).toEqual(['After a restart', 'Missed']);
});

test('text stays text, and its links open apart from the app', async ({ scenes, devices, server }) => {
  const { parents, classId, post } = await scenes.classroom('Minjun');
  const link = `${server.url}/health`;
  await post({ title: '<b>{{name}}</b>', body: `<img src=x onerror=alert(1)> ${link}에서 확인` });
  const page = await devices.signedIn(parents[0]!, `classes/${classId}`);
  await expect(cards(page)).toContainText('<img src=x onerror=alert(1)>');
  await button(page, '<b>{{name}}</b>').click();

  const [opened] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: link }).click(),
  ]);
  await expect(opened).toHaveURL(link);
  expect(await opened.evaluate(() => window.opener)).toBeNull();
});

test('a new notice is in view at the top of a long list, also after a reconnect and a relaunch', async ({
  scenes,
  devices,
}) => {
  const { parents, classId, post } = await scenes.classroom('Minjun');
  for (let n = 1; n <= 12; n++) await post({ title: `Old ${n}` });
  const page = await devices.signedIn(parents[0]!, `classes/${classId}`);
  const isInView = (title: string) => expect(card(page, title)).toBeInViewport({ ratio: 1 });
  await isInView('Old 12');
  await post({ title: 'In the timeline' });
  await isInView('In the timeline');
  await tab(page, 'Notices').click();
  await isInView('In the timeline');
  await post({ title: 'In both' });
  await isInView('In both');
  await tab(page, 'Timeline').click();
  await isInView('In both');

  await page.context().setOffline(true);
  for (let n = 1; n <= 5; n++) await post({ title: `Missed ${n}` });
  await page.context().setOffline(false);
  await isInView('Missed 5');

  await expect.poll(() => page.evaluate(() => localStorage.queries)).toContain('Missed 5');
  await page.goto('about:blank');
  await post({ title: 'While closed' });
  await page.goto(`classes/${classId}`);
  await isInView('While closed');
  await expect(button(page, 'Show new posts')).toHaveCount(0);
});

test('a reader further down keeps their place, and a marker leads to the new post', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, post } = await scenes.classroom('Minjun');
  for (let n = 1; n <= 12; n++) await post({ title: `Old ${n}` });
  const desk = await devices.signedIn(teacher, `classes/${classId}`);
  const phone = await devices.signedIn(parents[0]!, `classes/${classId}`);
  for (const page of [desk, phone]) {
    await expect(card(page, 'Old 12')).toBeVisible();
    await expect(async () => {
      await scrollBy(page, 5000);
      await expect(card(page, 'Old 1')).toBeInViewport({ timeout: 500 });
    }).toPass();
  }
  await writeNotice(desk, 'Fresh', '');
  await button(desk, 'Send').click();
  await expect(card(desk, 'Fresh')).toBeInViewport();

  await expect(button(phone, 'Show new posts')).toBeInViewport();
  await expect(card(phone, 'Old 1')).toBeInViewport();
  await button(phone, 'Show new posts').click();
  await expect(card(phone, 'Fresh')).toBeInViewport({ ratio: 1 });
  await expect(button(phone, 'Show new posts')).toHaveCount(0);
});

test('a connected parent downloads at most 10 kB when a text post is sent, edited or deleted', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, post } = await scenes.classroom('Minjun');
  for (let n = 1; n <= 105; n++) await post({ title: `Old ${n}` });
  const page = await devices.signedIn(parents[0]!, 'inbox');
  await tab(page, 'Classes').click();
  await button(page, /^Sunflower 5/).click();
  for (const name of ['Notices', 'Album', 'Timeline']) await tab(page, name).click();
  await expect.poll(() => page.evaluate(() => localStorage.queries)).toContain('Old 6');

  let replies: Promise<[string, number]>[] = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'xhr')
      replies.push(
        response.body().then(
          ({ length }) => [response.url(), length],
          () => [response.url(), 0],
        ),
      );
  });
  /** What the page fetches from now until it has been quiet for a second. */
  async function downloads() {
    for (let count = -1; count < replies.length; await page.waitForTimeout(1000)) count = replies.length;
    return Promise.all(replies).finally(() => (replies = []));
  }
  async function expectLittle() {
    const sizes = await downloads();
    expect(
      sizes.reduce((sum, [, bytes]) => sum + bytes, 0),
      sizes.join('\n'),
    ).toBeLessThan(10_000);
    return sizes.map(([url]) => url);
  }
  await downloads();

  const params = { id: (await post({ title: 'Fresh' })).id };
  await expect(card(page, 'Fresh')).toBeVisible();
  expect((await expectLittle()).join()).not.toContain('/album');
  await teacher.call(api.editPost, { params, body: { title: 'Edited' } });
  await expect(card(page, 'Edited')).toBeVisible();
  await expectLittle();
  await teacher.call(api.deletePost, { params });
  await expect(card(page, 'Edited')).toHaveCount(0);
  await expectLittle();
});
