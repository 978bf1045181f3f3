import { api } from '@school-family/contract';
import type { Page } from '@playwright/test';
import { card, cards, titlesInOrder } from '../support/posts.ts';
import { button, expect, shown, test } from '../support/test.ts';

async function scrollBy(page: Page, pixels: number) {
  await page.mouse.move(200, 500);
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
