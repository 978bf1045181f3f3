import { card } from '../support/posts.ts';
import { button, expect, field, tab, test } from '../support/test.ts';

test('the number field has the focus as soon as it opens', async ({ devices }) => {
  const page = await devices.signedOut();
  await button(page, 'Get started').click();
  await expect(field(page, 'Phone number')).toBeFocused();
});

test('a covered screen is out of the reach of the keyboard, and a closed one leaves the page', async ({
  devices,
  scenes,
}) => {
  const { classId, teacher, post } = await scenes.classroom('Minjun');
  await post({ title: 'Picnic' });
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  await button(page, 'Members').click();
  await expect(page.getByText('Minjun').first()).toBeVisible();
  const tabThrough = async () => {
    for (let press = 0; press < 25; press++) {
      await page.keyboard.press('Tab');
      await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
    }
  };
  await tabThrough();

  await button(page, 'Back').click();
  await expect(card(page, 'Picnic')).toBeVisible();
  await expect(page.getByText('Minjun')).toHaveCount(0);

  await button(page, 'Back').click();
  await tab(page, 'Inbox').click();
  await tabThrough();
});

test("a tapped screen has its address, for the browser's back, forward and reload", async ({
  devices,
  scenes,
}) => {
  const { classId, teacher, post } = await scenes.classroom('Minjun');
  const { id } = await post({ title: 'Picnic' });
  const page = await devices.signedIn(teacher);
  await button(page, /, Teacher/).click();
  await button(page, 'Picnic').click();
  await expect(page).toHaveURL(`posts/${id}`);

  await page.goBack();
  await expect(page).toHaveURL(`classes/${classId}`);
  await expect(card(page, 'Picnic')).toBeVisible();
  await page.goForward();
  await expect(button(page, 'Edit post')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Edit post')).toBeVisible();
});

test('the new post button starts with the kind of the tab in view', async ({ devices, scenes }) => {
  const { classId, teacher } = await scenes.classroom('Minjun');
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  for (const [name, kind] of [
    ['Notices', 'notice'],
    ['Learning', 'learning'],
    ['Timeline', 'news'],
  ] as const) {
    await tab(page, name).click();
    await button(page, 'New post').click();
    await expect(page).toHaveURL(new RegExp(`compose\\?kind=${kind}$`));
    await page.goBack();
  }
});
