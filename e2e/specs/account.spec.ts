import { api, formatPhone } from '@school-family/contract';
import { signUp } from '../../demo/actors.ts';
import { leaveUnused } from '../support/dormancy.ts';
import { button, expect, field, shown, signIn, tab, test } from '../support/test.ts';
import { deviceTraces, NO_TRACES } from '../support/traces.ts';

test('the inbox counts, opens its targets and marks all read', async ({ devices, scenes }) => {
  const { parents, post } = await scenes.classroom('Minjun');
  await parents[0]!.call(api.markNotificationsRead, { body: {} });
  const page = await devices.signedIn(parents[0]!, 'inbox');
  const notice = await post({ title: 'Picnic' });
  await post({ kind: 'news', title: 'Snow' });
  await post({ kind: 'news', title: 'Lunch' });
  await expect(tab(page, 'Inbox, 3 unread')).toBeVisible();

  await button(page, /^New notice, Picnic, Sunflower 5 · Ms Kim/).click();
  await expect(page).toHaveURL(new RegExp(`posts/${notice.id}$`));
  await button(page, 'Back').click();
  await expect(tab(page, 'Inbox, 2 unread')).toBeVisible();
  await button(page, 'Mark all read').click();
  await expect(shown(page, 'All caught up')).toBeVisible();
  expect(await parents[0]!.call(api.countUnreadNotifications)).toEqual({ count: 0 });
});

test('a switch silences its pushes, and the name and language are saved', async ({ devices, scenes }) => {
  const { parents, post } = await scenes.classroom('Minjun');
  const account = () => parents[0]!.call(api.getMe);
  const page = await devices.signedIn(parents[0]!, 'settings');
  await page.getByRole('switch', { name: 'Class news' }).click();
  await page.getByRole('switch', { name: 'Comments' }).click();
  await expect.poll(async () => (await account()).mutedPushes.toSorted()).toEqual(['comment', 'news']);
  await expect.poll(() => page.evaluate(() => localStorage['device-token'])).toBeTruthy();

  // Toasts come in order, so the news would be shown first.
  const firstToast = page.getByRole('status').getByRole('button').textContent();
  await post({ kind: 'news', title: 'Snow' });
  await post({ title: 'Picnic' });
  expect(await firstToast).toContain('A new notice has arrived.');

  await button(page, /Edit name and photo/).click();
  await field(page, 'Your name').fill('Kim Seoyeon');
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Kim Seoyeon')).toBeVisible();

  await page.getByRole('radio', { name: '한국어' }).click();
  await expect.poll(account).toMatchObject({ displayName: 'Kim Seoyeon', language: 'ko' });
  await page.reload();
  await expect(tab(page, '설정')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
});

test('changing the number keeps the classes, and a number with an account is refused', async ({
  devices,
  scenes,
  server,
}) => {
  const { teacher, parents } = await scenes.classroom('Minjun');
  await leaveUnused(server, parents[0]!, 0);
  const page = await devices.signedIn(teacher, 'settings');
  const moveTo = async (phone: string) => {
    await field(page, 'New phone number').fill(formatPhone(phone));
    await button(page, 'Send code').click();
    await field(page, '6-digit code').fill(await server.sms.codeFor(phone));
  };
  await button(page, /Change my number/).click();
  await moveTo(parents[0]!.phone);
  await expect(page.getByRole('alert')).toContainText('That number already has an account');

  const phone = scenes.newPhone();
  await button(page, 'Use another number').click();
  await moveTo(phone);
  await expect(button(page, /Change my number/)).toContainText(formatPhone(phone));
  await tab(page, 'Classes').click();
  await expect(button(page, /^Sunflower 5/)).toBeVisible();
});

test('a long-unused account opens with the name of its child', async ({ devices, scenes, server }) => {
  const { parents } = await scenes.classroom('김민준');
  await leaveUnused(server, parents[0]!, 91);
  const page = await devices.signedOut();
  await signIn(page, server, parents[0]!.phone);

  await field(page, 'Your child’s name').fill('이서연');
  await button(page, 'Open my account').click();
  await expect(shown(page, 'That name does not match.')).toBeVisible();
  expect(await deviceTraces(page)).toEqual(NO_TRACES);
  await field(page, 'Your child’s name').fill('민준');
  await button(page, 'Open my account').click();
  await expect(button(page, /^Sunflower 5/)).toBeVisible();
});

test("a number's next owner starts afresh and sees nothing of the old account", async ({
  devices,
  scenes,
  server,
}) => {
  const { parents } = await scenes.classroom('김민준');
  await leaveUnused(server, parents[0]!, 91);
  const page = await devices.signedOut();
  await signIn(page, server, parents[0]!.phone);

  await button(page, 'Start a new account').click();
  await button(page, 'Start new').click();
  await field(page, 'Your name').fill('New owner');
  await button(page, 'Continue').click();
  await expect(page.locator('body')).toContainText('No classes yet');
  expect(await page.content()).not.toMatch(/민준|Sunflower/);
});

test('a new sign-in is announced, and can be ended from the inbox', async ({ devices, scenes, server }) => {
  const owner = await scenes.account('Kim Seoyeon');
  await leaveUnused(server, owner, 0);
  const page = await devices.signedIn(owner, 'inbox');
  const elsewhere = await devices.signedIn(await signUp(server, owner.phone, 'Kim Seoyeon', 'en'));
  await expect(tab(elsewhere, 'Classes')).toBeVisible();

  await button(page, /^Sign-in on another device/).click();
  await button(page, 'Sign them out').click();
  await expect(button(elsewhere, 'Get started')).toBeVisible();
  await expect.poll(() => deviceTraces(elsewhere)).toEqual(NO_TRACES);
  await page.reload();
  await expect(tab(page, 'Inbox')).toBeVisible();
});
