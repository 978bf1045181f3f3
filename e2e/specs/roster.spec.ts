import { api, formatPhone } from '@school-family/contract';
import type { Page } from '@playwright/test';
import { group } from '../support/class-lists.ts';
import { button, expect, field, shown, tab, test } from '../support/test.ts';

const line = (page: Page, phone: string) => button(page, new RegExp(`^${formatPhone(phone)}`));

test('the roster shows who is missing, and its invitations are mended in place', async ({
  scenes,
  devices,
  server,
}) => {
  const { teacher, classId, params } = await scenes.classroom('Minjun');
  const [wrong, right, revoked, second] = Array.from({ length: 4 }, () => scenes.newPhone()) as [
    string,
    string,
    string,
    string,
  ];
  const rows = [
    { childName: 'Seoa', phones: [wrong] },
    { childName: 'Jiho', phones: [revoked] },
  ];
  await teacher.call(api.createInvitations, { params, body: { rows } });
  const page = await devices.signedIn(teacher, `classes/${classId}`);
  await button(page, 'Members').click();
  await expect(shown(page, '1 of 3 families joined')).toBeVisible();

  await page.getByRole('radio', { name: 'Not joined (2)' }).click();
  await expect(group(page, 'Minjun')).toBeHidden();
  await field(page, 'Search by name or number').pressSequentially(formatPhone(wrong).slice(-6));
  await expect(group(page, 'Jiho')).toBeHidden();
  await line(page, wrong).click();
  await button(page, 'Correct the number').click();
  await field(page, 'Phone number').fill('010-123');
  await button(page, 'Send invitation').click();
  await expect(shown(page, /^A digit is missing/)).toBeVisible();
  await field(page, 'Phone number').fill(right);
  await button(page, 'Send invitation').click();
  await expect(line(page, right)).toContainText('Pending');
  await expect(line(page, wrong)).toContainText('Revoked');

  await field(page, 'Search by name or number').clear();
  await line(page, revoked).click();
  await button(page, 'Revoke').click();
  await page
    .getByRole('dialog', { name: 'Revoke this invitation?' })
    .getByRole('button', { name: 'Revoke' })
    .click();
  await expect(shown(page, '1 of 2 families joined')).toBeVisible();

  await page.getByRole('radio', { name: /^All/ }).click();
  await button(page, 'Manage Minjun').click();
  await button(page, 'Add a guardian').click();
  await field(page, 'Phone number').fill(second);
  await button(page, 'Send invitation').click();
  await expect(group(page, 'Minjun')).toContainText(formatPhone(second));
  await expect.poll(() => server.sms.textsTo(second)).toHaveLength(1);

  await button(page, 'Resend to all pending').click();
  await button(page, 'Resend').click();
  await expect(shown(page, 'Texting 2 numbers again')).toBeVisible();
  await expect.poll(() => server.sms.textsTo(second)).toHaveLength(2);

  await button(page, 'Manage Seoa').click();
  await button(page, 'Add a sibling').click();
  await field(page, "Child's name").fill('Seojun');
  await button(page, 'Send invitation').click();
  await expect(group(page, 'Seojun')).toContainText(formatPhone(right));
});

test('two entries are merged, and a removed guardian loses the open class at once', async ({
  scenes,
  devices,
}) => {
  const { teacher, classId, parents, post } = await scenes.classroom('Kim Minjun', 'Minjun', 'Seoa');
  await post();
  const removed = await devices.signedIn(parents[1]!, `classes/${classId}`);
  await expect(shown(removed, 'Picnic').first()).toBeVisible();
  const page = await devices.signedIn(teacher, `classes/${classId}/roster`);

  await button(page, 'Manage Kim Minjun').click();
  await button(page, /^Merge with another entry/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Minjun/ })
    .click();
  await button(page, 'Merge').click();
  await expect(shown(page, '2 of 2 families joined')).toBeVisible();

  await line(page, parents[1]!.phone).click();
  await button(page, 'Remove from the class').click();
  await button(page, 'Remove').click();
  await expect(line(page, parents[1]!.phone)).toContainText('Removed');
  await expect(removed.getByText('Picnic')).toHaveCount(0);

  await button(page, 'Manage Seoa').click();
  await button(page, /^Remove the child/).click();
  await button(page, 'Remove').click();
  await expect(shown(page, '1 of 1 family joined')).toBeVisible();
});

test('the last teacher archives the class before leaving it', async ({ scenes, devices }) => {
  const { teacher, classId } = await scenes.classroom('Minjun');
  const page = await devices.signedIn(teacher, `classes/${classId}/roster`);
  await expect(shown(page, /^You are the only teacher/)).toBeVisible();
  await expect(button(page, /^Leave class/)).toHaveCount(0);
  await button(page, /^Archive class/).click();
  await button(page, 'Archive').click();
  await expect(shown(page, /^This class is archived/)).toBeVisible();
  await button(page, 'Leave class').click();
  await button(page, 'Leave').click();
  await expect(shown(page, /^No classes yet/)).toBeVisible();
});

test('a parent renames a child, adds a sibling, sees no other family, and leaves', async ({
  scenes,
  devices,
}) => {
  const { classId, parents } = await scenes.classroom('Minjun', 'Seoa');
  const page = await devices.signedIn(parents[0]!);
  await tab(page, 'Settings').click();
  await button(page, /^Children/).click();
  await button(page, 'Rename Minjun').click();
  await field(page, "Child's name").fill('Kim Minjun');
  await button(page, 'Save').click();
  await button(page, 'Add a sibling to Sunflower 5').click();
  await field(page, "Child's name").fill('kim minjun');
  await button(page, 'Add').click();
  await expect(shown(page, 'You already have a child of this name in the class.')).toBeVisible();
  await field(page, "Child's name").fill('Kim Seojun');
  await button(page, 'Add').click();
  await expect(button(page, 'Rename Kim Seojun')).toBeVisible();

  await page.goto(`classes/${classId}/roster`);
  await expect(button(page, /^Rename /)).toHaveCount(2);
  await expect(page.getByText('Seoa')).toHaveCount(0);
  await button(page, 'Leave class').click();
  await button(page, 'Leave').click();
  await expect(shown(page, /^No classes yet/)).toBeVisible();
});

test('Retry invites the number that is in the field now, not the one that failed', async ({
  scenes,
  devices,
}) => {
  const { teacher, classId, params } = await scenes.classroom('Minjun');
  const [mistyped, meant] = [scenes.newPhone(), scenes.newPhone()];
  const page = await devices.signedIn(teacher, `classes/${classId}/roster`);
  await button(page, 'Manage Minjun').click();
  await button(page, 'Add a guardian').click();
  await field(page, 'Phone number').fill(mistyped);
  await page.route('**/classes/**', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await button(page, 'Send invitation').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unrouteAll();
  await field(page, 'Phone number').fill(meant);
  await button(page, 'Retry').click();
  await expect(group(page, 'Minjun')).toContainText(formatPhone(meant));
  const invitations = await teacher.call(api.listInvitations, { params });
  expect(invitations.map(({ phone }) => phone)).not.toContain(mistyped);
});
