import { api } from '@school-family/contract';
import { card } from '../support/posts.ts';
import { button, expect, field, shown, signIn, tab, test } from '../support/test.ts';

test('Acceptance 2: a teacher with no classes creates one, and it opens empty', async ({
  scenes,
  devices,
}) => {
  const page = await devices.signedIn(await scenes.account('Ms Kim'));
  await expect(shown(page, /^No classes yet/)).toBeVisible();
  await button(page, 'Create class').click();
  await field(page, 'Class name').fill('   ');
  await field(page, 'Class name').press('Enter');
  await expect(shown(page, 'This is required.')).toBeVisible();
  await field(page, 'Class name').fill('Sunflower 5');
  await button(page, 'Create class').dblclick();

  await expect(page.getByRole('heading', { name: 'Sunflower 5' })).toBeVisible();
  await expect(tab(page, 'Timeline')).toHaveAttribute('aria-selected', 'true');
  await expect(shown(page, 'No posts yet')).toBeVisible();
  await expect(shown(page, 'Teacher')).toBeVisible();
  await expect(button(page, 'Invite by phone number')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, 'Sunflower 5, Teacher')).toHaveCount(1);
});

test('Acceptance 3: an invited number signs in elsewhere and joins with no approval', async ({
  scenes,
  devices,
  server,
}) => {
  const { teacher, classId } = await scenes.classroom();
  const desk = await devices.signedIn(teacher, `classes/${classId}`);
  await button(desk, 'Invite parents').click();
  await field(desk, 'Phone number').fill('+821012345678');
  await button(desk, 'Add to list').click();
  await button(desk, /^Send /).click();
  await expect.poll(() => server.sms.textsTo('+821012345678').join()).toContain('Sunflower 5');

  const phone = await devices.signedOut();
  await signIn(phone, server, '+821012345678', 'Minjun mum');
  await button(phone, /^Pending invitations.*Sunflower 5/).click();
  await field(phone, "Child's name").fill('Minjun');
  await button(phone, 'Join class').click();

  await expect(phone.getByRole('heading', { name: 'Sunflower 5' })).toBeVisible();
  await expect(shown(phone, 'No posts yet')).toBeVisible();
  await expect(shown(phone, 'Parent')).toBeVisible();
  await expect(button(phone, 'New post')).toHaveCount(0);
  await expect(button(phone, 'Invite parents')).toHaveCount(0);
});

test('news leaves the unread count once the timeline is seen, and a notice once it is opened', async ({
  scenes,
  devices,
}) => {
  const { parents, post } = await scenes.classroom('Minjun');
  const page = await devices.signedIn(parents[0]!);
  await expect(button(page, 'Sunflower 5, Parent of Minjun')).toBeVisible();
  await post({ kind: 'news', title: 'Garden day' });
  await post({ title: 'Picnic' });

  await button(page, 'Sunflower 5, Parent of Minjun, 2 unread').click();
  await expect(card(page, 'Garden day')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Sunflower 5, Parent of Minjun, 1 unread').click();
  await button(page, 'Picnic').click();
  await expect(shown(page, 'No comments yet.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Sunflower 5, Parent of Minjun')).toBeVisible();
});

test('the header tells a teacher how many requests are waiting', async ({ scenes, devices }) => {
  const { teacher, parents, childIds, classId, params } = await scenes.classroom('Minjun');
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  await expect(shown(page, 'No posts yet')).toBeVisible();
  const body = { type: 'home', childId: childIds[0]!, notes: 'Grandma picks him up.' } as const;
  const { id } = await parents[0]!.call(api.createRequest, { params, body });
  await expect(button(page, 'Meds & notes')).toContainText('1');
  await teacher.call(api.moveRequest, { params: { id }, body: { state: 'acknowledged' } });
  await expect(button(page, 'Meds & notes')).not.toContainText('1');
});

test('each tab has its own address, and Back leaves the class from any of them', async ({
  scenes,
  devices,
}) => {
  const { teacher, classId } = await scenes.classroom();
  const page = await devices.signedIn(teacher);
  await button(page, /^Sunflower 5/).click();
  await tab(page, 'Notices').click();
  await expect(page).toHaveURL(`classes/${classId}/notices`);
  await button(page, 'Back').click();
  await expect(button(page, 'Create class')).toBeVisible();

  await page.goto(`classes/${classId}/notices`);
  await expect(shown(page, 'No notices yet')).toBeVisible();
  await tab(page, 'Timeline').click();
  await expect(page).toHaveURL(`classes/${classId}`);
  await expect(shown(page, 'No posts yet')).toBeVisible();
});

test('an archived class can be read but not added to', async ({ scenes, devices }) => {
  const { teacher, classId, params, post } = await scenes.classroom('Minjun');
  await post();
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  await expect(button(page, 'New post')).toBeVisible();
  await teacher.call(api.archiveClass, { params });

  await expect(shown(page, /^This class is archived/)).toBeVisible();
  await expect(button(page, 'New post')).toHaveCount(0);
  await expect(button(page, 'Invite parents')).toHaveCount(0);
  await button(page, 'Picnic').click();
  await expect(button(page, 'Delete post')).toBeVisible();
  await expect(button(page, 'Edit post')).toHaveCount(0);
  await expect(field(page, 'Comment')).toHaveCount(0);
});

test('a parent who is removed while looking is told so, and the posts go', async ({ scenes, devices }) => {
  const { teacher, parents, childIds, classId, post } = await scenes.classroom('Minjun');
  await post();
  const page = await devices.signedIn(parents[0]!, `classes/${classId}`);
  await expect(card(page, 'Picnic')).toBeVisible();
  await teacher.call(api.removeChild, { params: { id: classId, childId: childIds[0]! } });

  await expect(shown(page, 'You are no longer in this class')).toBeVisible();
  await expect(page.getByText('Picnic')).toHaveCount(0);
  await button(page, 'Go to my classes').click();
  await expect(shown(page, /^No classes yet/)).toBeVisible();
});
