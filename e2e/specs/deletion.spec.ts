import { readFile } from 'node:fs/promises';
import { api } from '@school-family/contract';
import type { Page } from '@playwright/test';
import JSZip from 'jszip';
import { upload } from '../../backend/test/support/media.ts';
import { enrol } from '../../demo/actors.ts';
import { leaveUnused } from '../support/dormancy.ts';
import type { Server } from '../support/server.ts';
import { button, expect, field, shown, signIn, tab, test } from '../support/test.ts';
import { deviceTraces, NO_TRACES, savedCopyHolds } from '../support/traces.ts';

const NO_CLASSES = /^No classes yet/;
const count = (page: Page, name: string) => page.getByRole('listitem', { name, exact: true });

async function confirmDeletion(page: Page) {
  await field(page, 'Type DELETE to confirm').fill(' delete ');
  await button(page, 'Delete for good').click();
}

async function expectReceiptAndNoTraces(page: Page) {
  await expect(shown(page, 'The data is erased')).toBeVisible({ timeout: 60_000 });
  await expect.poll(() => deviceTraces(page)).toEqual(NO_TRACES);
}

async function enterNumberAndCode(page: Page, server: Server, phone: string) {
  await page.getByRole('link', { name: 'Continue with my phone number' }).click();
  await field(page, 'Phone number').fill(phone.replace('+82', '0'));
  await button(page, 'Send code').click();
  await field(page, '6-digit code').fill(await server.sms.codeFor(phone));
}

test('Acceptance 12: a parent deletes, is signed out, and their number lists no class', async ({
  devices,
  scenes,
  server,
}) => {
  const { teacher, parents, childIds, classId, params, post } = await scenes.classroom('Minjun', 'Seoa');
  const parent = parents[0]!;
  const notice = await post({ mediaIds: [(await upload(teacher)).id] });
  await parent.call(api.createComment, { params: { id: notice.id }, body: { body: 'Thank you' } });
  const medicine = { medicineName: 'Syrup', dose: '5 ml', times: ['12:30'], consent: true };
  await parent.call(api.createRequest, {
    params,
    body: { type: 'medication', childId: childIds[0]!, ...medicine },
  });
  await leaveUnused(server, parent, 0);
  const desk = await devices.signedIn(teacher, `posts/${notice.id}`);
  await expect(shown(desk, 'Thank you')).toBeVisible();
  const page = await devices.signedIn(parent, `classes/${classId}`);
  await savedCopyHolds(page, 'Picnic');

  await button(page, 'Back').click();
  await tab(page, 'Settings').click();
  await button(page, 'Delete my account and data').click();
  await expect(count(page, 'Children: 1')).toBeVisible();
  await expect(count(page, 'Comments: 1')).toBeVisible();
  await expect(button(page, 'Keep my account and sign out')).toBeHidden();
  await expect(shown(page, '1 medication request is still open')).toBeVisible();
  await expect(shown(page, 'This cannot be undone')).toBeVisible();
  await field(page, 'Type DELETE to confirm').fill('delet');
  await expect(button(page, 'Delete for good')).toBeDisabled();

  const addresses: string[] = [];
  page.on('request', (request) => addresses.push(request.url()));
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download my data').click(),
  ]);
  const zip = await JSZip.loadAsync(await readFile(await download.path()), { checkCRC32: true });
  expect(zip.file(/^classes\/1 Sunflower 5\/.*\.jpg$/)).toHaveLength(1);
  expect(await zip.file('index.html')!.async('text')).toContain('Syrup');
  expect(addresses.filter((url) => url.includes('export'))).toEqual([`${server.url}/me/export?lang=en`]);

  await confirmDeletion(page);
  await expectReceiptAndNoTraces(page);
  await expect(shown(desk, 'Thank you')).toBeHidden();
  const anyone = await devices.signedOut('receipt');
  await field(anyone, 'Receipt number').fill(page.url());
  await button(anyone, 'Check').click();
  await expect(shown(anyone, 'The data is erased')).toBeVisible();

  await button(page, 'Done').click();
  await signIn(page, server, parent.phone, 'Back again');
  await expect(shown(page, NO_CLASSES)).toBeVisible();
});

test('Acceptance 12: a last teacher deletes, the class is archived, and their other device wipes itself', async ({
  devices,
  scenes,
  server,
}) => {
  const { teacher, parents, classId, post } = await scenes.classroom('Minjun');
  await post({ mediaIds: [(await upload(teacher)).id, (await upload(teacher)).id] });
  await leaveUnused(server, teacher, 0);
  const tablet = await devices.signedIn(await scenes.account('Ms Kim', teacher.phone), `classes/${classId}`);
  await savedCopyHolds(tablet, 'Picnic');
  await tablet.context().setOffline(true);
  await leaveUnused(server, teacher, 0);
  const home = await devices.signedIn(parents[0]!, `classes/${classId}`);
  await expect(button(home, 'Picnic')).toBeVisible();

  const page = await devices.signedIn(teacher, 'settings');
  await button(page, 'Delete my account and data').click();
  await expect(count(page, 'Posts: 1')).toBeVisible();
  await expect(count(page, 'Photos: 2')).toBeVisible();
  await expect(shown(page, /^Will be archived/)).toBeVisible();
  await confirmDeletion(page);
  await expectReceiptAndNoTraces(page);

  await expect(shown(home, /^This class is archived/)).toBeVisible();
  await expect(button(home, 'Picnic')).toBeHidden();
  await tablet.context().setOffline(false);
  await expect(button(tablet, 'Get started')).toBeVisible();
  await expect.poll(() => deviceTraces(tablet)).toEqual(NO_TRACES);
  await signIn(tablet, server, teacher.phone, 'Back again');
  await expect(shown(tablet, NO_CLASSES)).toBeVisible();
});

test('the receipt still comes when the reply is lost, and nothing is claimed when the request is', async ({
  devices,
  scenes,
  server,
}) => {
  const person = await scenes.account('Unlucky');
  const page = await devices.signedIn(person, 'delete-account');
  await page.route(`${server.url}/me`, (route) => route.abort());
  await confirmDeletion(page);
  await expect(shown(page, /^We could not confirm the deletion/)).toBeVisible();
  await person.call(api.getMe);

  await page.route(`${server.url}/me`, (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Delete for good').click();
  await expectReceiptAndNoTraces(page);
});

test('/delete-account works with number and code, after the challenge of a dormant account', async ({
  devices,
  scenes,
  server,
}) => {
  const { teacher, parents, params } = await scenes.classroom('Minjun');
  await leaveUnused(server, parents[0]!, 91);
  const page = await devices.signedOut('/delete-account');
  await enterNumberAndCode(page, server, parents[0]!.phone);
  await field(page, 'Your child’s name').fill('Minjun');
  await button(page, 'Open my account').click();
  await expect(count(page, 'Children: 1')).toBeVisible();
  await confirmDeletion(page);
  await expectReceiptAndNoTraces(page);
  expect(await teacher.call(api.listChildren, { params })).toEqual([]);
});

test('/delete-account asks for no profile from a number that was only ever invited, and removes the invitation', async ({
  devices,
  scenes,
  server,
}) => {
  const { teacher, params } = await scenes.classroom();
  const phone = scenes.newPhone();
  await teacher.call(api.createInvitations, { params, body: { phones: [phone] } });
  const page = await devices.signedOut('/delete-account');
  await enterNumberAndCode(page, server, phone);
  await expect(button(page, 'Keep my account and sign out')).toBeVisible();
  await confirmDeletion(page);
  await expectReceiptAndNoTraces(page);
  expect(await teacher.call(api.listInvitations, { params })).toEqual([]);
});

test("a parent deletes one child's data, and only unlinks from a child who has another guardian", async ({
  devices,
  scenes,
}) => {
  const { teacher, parents, classId, params } = await scenes.classroom('Minjun');
  await enrol(teacher, classId, 'Jiho', [parents[0]!, await scenes.account('Partner')]);
  const page = await devices.signedIn(parents[0]!, 'children');

  await button(page, "Delete Minjun's data").click();
  await confirmDeletion(page);
  await expect(shown(page, 'The data is erased')).toBeVisible({ timeout: 60_000 });
  await button(page, 'Done').click();
  await button(page, "Delete Jiho's data").click();
  await expect(shown(page, /^You also leave Sunflower 5/)).toBeVisible();
  await button(page, 'Unlink me').click();
  await expect(shown(page, 'You are no longer linked to Jiho.')).toBeVisible();
  await expect(button(page, /^Delete .* data$/)).toHaveCount(0);
  expect(await teacher.call(api.listChildren, { params })).toMatchObject([{ name: 'Jiho' }]);
});

test('sign-up links to the privacy notice, and keeps the typed number', async ({ devices }) => {
  const page = await devices.signedOut('sign-in');
  await field(page, 'Phone number').fill('01012345678');
  const [notice] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: 'Privacy notice' }).click(),
  ]);
  await expect(notice.getByRole('heading', { level: 1 })).toHaveText(['Privacy notice', '개인정보 처리방침']);
  await expect(field(page, 'Phone number')).toHaveValue('010-1234-5678');
});
