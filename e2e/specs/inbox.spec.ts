import { api, type NotificationKind } from '@school-family/contract';
import type { Page } from '@playwright/test';
import { upload } from '../../backend/test/support/media.ts';
import { button, expect, field, shown, test } from '../support/test.ts';
import { stringsIn } from '../support/wording.ts';

const words = stringsIn('en');

async function expectToOpen(page: Page, kind: NotificationKind, address: string, text: string) {
  await button(page, new RegExp(`^${words.inbox.kinds[kind]},`))
    .first()
    .click();
  await expect(page).toHaveURL(new RegExp(`/app/${address}$`));
  await expect(shown(page, text).first()).toBeVisible();
  // A single invitation opens its Join sheet by itself.
  if (kind === 'invitation') await button(page, 'Close').click();
  await button(page, 'Back').click();
}

test('each kind of event in a class opens its screen from the inbox', async ({ devices, scenes }) => {
  const { teacher, parents, params, childIds, post } = await scenes.classroom('Minjun');
  const [parent, childId] = [parents[0]!, childIds[0]!];
  const news = await post({ kind: 'news', title: 'Snow' });
  const notice = await post({ title: 'Picnic' });
  const lesson = await post({ kind: 'learning', title: 'Say hello' });
  await teacher.call(api.remindUnread, { params: { id: notice.id } });
  await parent.call(api.createComment, { params: { id: news.id }, body: { body: 'Lovely' } });
  const mediaId = (await upload(parent, 'audio')).id;
  await parent.call(api.createSubmission, { params: { id: lesson.id }, body: { childId, mediaId } });
  const dose = await parent.call(api.createRequest, {
    params,
    body: {
      type: 'medication',
      childId,
      medicineName: 'Syrup',
      dose: '5 ml',
      times: ['13:00'],
      consent: true,
    },
  });
  const note = await parent.call(api.createRequest, {
    params,
    body: { type: 'home', childId, notes: 'Late' },
  });
  await teacher.call(api.moveRequest, { params: { id: dose.id }, body: { state: 'acknowledged' } });
  await parent.call(api.withdrawRequest, { params: { id: note.id } });
  await teacher.call(api.archiveClass, { params });
  const other = await teacher.call(api.createClass, { body: { name: 'Tulip' } });
  await teacher.call(api.createInvitations, { params: { id: other.id }, body: { phones: [parent.phone] } });
  const viewport = { width: 390, height: 1600 };

  const home = await devices.signedIn(parent, 'inbox', { viewport });
  await expectToOpen(home, 'news', `posts/${news.id}`, 'Lovely');
  await expectToOpen(home, 'reminder', `posts/${notice.id}`, 'Bring a hat.');
  await expectToOpen(home, 'notice', `posts/${notice.id}`, 'Bring a hat.');
  await expectToOpen(home, 'learning', `learning/${lesson.id}`, 'Recordings');
  await expectToOpen(home, 'request_updated', `requests/${dose.id}`, 'Acknowledged');
  await expectToOpen(home, 'invitation', 'invitations', 'Decline');
  await expectToOpen(home, 'class_archived', `classes/${params.id}`, words.classes.readOnly);

  const desk = await devices.signedIn(teacher, 'inbox', { viewport });
  await expectToOpen(desk, 'comment', `posts/${news.id}`, 'Lovely');
  await expectToOpen(desk, 'submission', `learning/${lesson.id}`, 'Minjun');
  await expectToOpen(desk, 'medication_request', `requests/${dose.id}`, 'Syrup');
  await expectToOpen(desk, 'home_message', `requests/${note.id}`, 'Late');
  await expectToOpen(desk, 'request_withdrawn', `requests/${note.id}`, 'Withdrawn');
});

test('a target that is gone says so', async ({ devices, scenes }) => {
  const { teacher, parents, params, childIds, post } = await scenes.classroom('Minjun');
  const parent = parents[0]!;
  const lesson = await post({ kind: 'learning' });
  const body = { type: 'home', childId: childIds[0]!, notes: 'Late' } as const;
  const note = await parent.call(api.createRequest, { params, body });
  await teacher.call(api.deletePost, { params: { id: lesson.id } });
  await parent.call(api.deleteMe);

  const page = await devices.signedIn(teacher);
  for (const [address, text] of [
    [`posts/${lesson.id}`, words.posts.gone],
    [`learning/${lesson.id}`, words.posts.gone],
    [`requests/${note.id}`, words.requests.gone],
  ] as const) {
    await page.goto(address);
    await expect(shown(page, text)).toBeVisible();
  }
});

test("a server's failure shows the retry banner, and keeps what was typed", async ({ devices, scenes }) => {
  const { parents, classId } = await scenes.classroom('Minjun');
  const page = await devices.signedIn(parents[0]!, `classes/${classId}/request-new`);
  await page.getByRole('radio', { name: 'Home message' }).click();
  await field(page, 'Message').fill('Grandmother fetches him today.');
  await page.route('**/requests', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }), {
    times: 1,
  });
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText(words.common.errors.unavailable);
  await expect(field(page, 'Message')).toHaveValue('Grandmother fetches him today.');
  await button(page, 'Retry').click();
  await expect(page.getByRole('article')).toContainText('Grandmother fetches him today.');
});
