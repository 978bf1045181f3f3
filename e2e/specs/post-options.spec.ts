import { api } from '@school-family/contract';
import { pdf, uploadDocument } from '../../backend/test/support/documents.ts';
import { card, choose, tick, titlesInOrder, writeNotice } from '../support/posts.ts';
import { button, expect, field, shown, tab, test } from '../support/test.ts';

test('one notice goes to ten classes in 8 taps, and is followed, edited and deleted in all', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents } = await scenes.classroom('Minjun');
  for (let n = 1; n <= 9; n++) await teacher.call(api.createClass, { body: { name: `Class ${n}` } });
  const classes = await teacher.call(api.listClasses);
  const sent = async () =>
    (await Promise.all(classes.map(({ id }) => teacher.call(api.listPosts, { params: { id } })))).flatMap(
      ({ data }) => data,
    );
  const page = await devices.signedIn(teacher);
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });

  await button(page, /^Class 9/).click();
  await button(page, 'New post').click();
  await choose(page, 'Notice');
  await field(page, 'Title').click();
  await page.keyboard.type('Closed on Friday');
  await field(page, 'Message').click();
  await page.keyboard.type('For repairs.');
  await button(page, 'More options').click();
  await tick(page, 'All my classes');
  await button(page, 'Send to 10 classes').click();
  await expect(card(page, 'Closed on Friday')).toBeVisible();
  expect((await taps.jsonValue()).count).toBe(8);
  expect(await sent()).toMatchObject(Array(10).fill({ kind: 'notice', body: 'For repairs.' }));

  await button(page, 'Closed on Friday').click();
  const counts = page.getByRole('group', { name: 'In 10 classes' });
  await expect(counts).toContainText(/Sunflower 5.*0\/1 read/);
  const { id } = (await sent()).find(({ audienceCount }) => audienceCount === 1)!;
  await parents[0]!.call(api.markPostRead, { params: { id } });
  await expect(counts).toContainText(/Sunflower 5.*1\/1 read/);

  await button(page, 'Edit post').click();
  await field(page, 'Message').fill('For painting.');
  await button(page, 'Save').click();
  await button(page, 'Save in all 10 classes').click();
  await expect.poll(sent).toMatchObject(Array(10).fill({ body: 'For painting.' }));
  await button(page, 'Delete post').click();
  await button(page, 'Delete in all 10 classes').click();
  await expect.poll(sent).toEqual([]);
});

test('a scheduled post waits, and goes out at its time after a restart, or when it is sent early', async ({
  scenes,
  devices,
  server,
}) => {
  const { teacher, parents, classId, params, post } = await scenes.classroom('Minjun');
  const desk = await devices.signedIn(teacher, `classes/${classId}`);
  const phone = await devices.signedIn(parents[0]!, `classes/${classId}`);
  await writeNotice(desk, 'Next week', '');
  await button(desk, 'More options').click();
  await choose(desk, 'Later');
  await desk.getByLabel('Day and time').fill('2020-03-02T08:30');
  await button(desk, 'Schedule').click();
  await expect(shown(desk, /^That time has passed/)).toBeInViewport();
  const day = new Date(Date.now() + 7 * 86_400_000).toISOString().slice(0, 10);
  await desk.getByLabel('Day and time').fill(`${day}T09:30`);
  await button(desk, 'Schedule').click();
  await expect(card(desk, 'Next week')).toContainText(/Goes out .*9:30 AM/);
  expect((await teacher.call(api.listPosts, { params })).data).toMatchObject([
    { publishAt: `${day}T00:30:00.000Z` },
  ]);

  await post({ title: 'Soon', publishAt: new Date(Date.now() + 5000).toISOString() });
  await server.stop();
  await server.start();
  await expect.poll(() => titlesInOrder(phone), { timeout: 60_000 }).toEqual(['Soon']);

  await button(desk, '1 scheduled').click({ timeout: 60_000 });
  await button(desk, 'Next week').click();
  await button(desk, 'Send now').click();
  await button(desk, 'Send').click();
  await expect.poll(() => titlesInOrder(phone)).toEqual(['Next week', 'Soon']);
  expect(
    (await parents[0]!.call(api.listNotifications)).data.filter(({ kind }) => kind === 'notice'),
  ).toHaveLength(2);
});

test('a pinned notice stays above the Notices tab, and search finds one by its document', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, post } = await scenes.classroom('Minjun');
  const calendar = await uploadDocument(teacher, await pdf([['여름 방학은 7월 24일부터입니다']]));
  const { id } = await post({ title: 'Calendar', mediaIds: [calendar.id] });
  await post({ title: 'Newer' });
  const desk = await devices.signedIn(teacher, `posts/${id}`);
  const phone = await devices.signedIn(parents[0]!, `classes/${classId}`);
  await tab(phone, 'Notices').click();
  await button(desk, 'Pin').click();
  await expect(button(phone, 'Pinned: Calendar')).toBeInViewport();
  await button(desk, 'Unpin').click();
  await expect(button(phone, 'Pinned: Calendar')).toHaveCount(0);

  await button(phone, 'Search posts').click();
  await field(phone, 'Search for').fill('여름방학');
  await expect.poll(() => titlesInOrder(phone)).toEqual(['Calendar']);
  await field(phone, 'Search for').fill('겨울');
  await expect(shown(phone, /^Nothing found/)).toBeVisible();
});
