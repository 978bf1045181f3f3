import { readFile } from 'node:fs/promises';
import { api } from '@school-family/contract';
import type { Page } from '@playwright/test';
import JSZip from 'jszip';
import { upload } from '../../backend/test/support/media.ts';
import { confirmDeletion, expectReceiptAndNoTraces } from '../support/deletion.ts';
import { leaveUnused } from '../support/dormancy.ts';
import type { Server } from '../support/server.ts';
import { button, expect, field, shown, signIn, tab, test, viewports } from '../support/test.ts';
import { deviceTraces, NO_TRACES, savedCopyHolds } from '../support/traces.ts';
import { stringsIn } from '../support/wording.ts';

const korean = stringsIn('ko');
const NO_CLASSES = /^No classes yet/;
const count = (page: Page, name: string) => page.getByRole('listitem', { name, exact: true });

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

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download my data').click(),
  ]);
  const zip = await JSZip.loadAsync(await readFile(await download.path()), { checkCRC32: true });
  expect(zip.file(/^classes\/1 Sunflower 5\/.*\.jpg$/)).toHaveLength(1);
  expect(await zip.file('index.html')!.async('text')).toContain('Syrup');
  expect(download.url()).toMatch(new RegExp(`^${server.url}/downloads/[\\da-f-]{36}$`));
  await expect(shown(page, /^We cannot tell whether your browser kept the file/)).toBeVisible();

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
  await expect(page.getByRole('group', { name: 'Sunflower 5' })).toContainText(
    /1 family loses.*1 post · 2 photos.*No post or photo will be left.*archived/,
  );
  await button(page, 'Tell families to download first').click();
  await button(page, 'Send').click();
  await expect(shown(page, /^Notice sent on .* 0\/1 read/)).toBeVisible();
  await expect(button(home, /Please download what you want to keep/).first()).toBeVisible();
  await confirmDeletion(page);
  await expectReceiptAndNoTraces(page);

  await expect(shown(home, /^This class is archived/)).toBeVisible();
  await expect(button(home, 'Picnic')).toBeHidden();
  await home.goto('inbox');
  await expect(button(home, /^Erased with a teacher’s account, 2 posts · 2 photos/)).toBeVisible();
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
  await page.route(`${server.url}/me?*`, (route) => route.abort());
  await confirmDeletion(page);
  await expect(shown(page, /^We could not confirm the deletion/)).toBeVisible();
  await person.call(api.getMe);

  await page.route(`${server.url}/me?*`, (route) => route.fetch().then(() => route.abort()));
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

test('/delete-account says that a number has no account, makes none, and erases its invitation', async ({
  devices,
  scenes,
  server,
}) => {
  const { teacher, params } = await scenes.classroom();
  const phone = scenes.newPhone();
  await teacher.call(api.createInvitations, { params, body: { phones: [phone] } });
  const page = await devices.signedOut('/delete-account', { viewport: viewports.small });
  await page.getByRole('link', { name: /번호로 계속/ }).click();
  await page.getByRole('textbox').fill(phone.replace('+82', '0'));
  await page.keyboard.press('Enter');
  await field(page, korean.auth.code.label).fill(await server.sms.codeFor(phone));
  await expect(shown(page, '이 번호로 가입한 계정이 없어요')).toBeVisible();
  await expect(shown(page, '번호가 바뀌었나요?')).toBeVisible();
  await button(page, '초대 삭제').click();
  await page.getByRole('dialog').getByRole('button', { name: '초대 삭제' }).click();
  await expect(shown(page, /^이 번호로 보낸 초대를 삭제했어요/)).toBeVisible();
  expect(await teacher.call(api.listInvitations, { params })).toEqual([]);
  await expect.poll(() => deviceTraces(page)).toEqual(NO_TRACES);
  await button(page, '다른 번호로 찾기').click();
  await expect(field(page, korean.auth.number.label)).toHaveValue('');
});

test('/delete-account keeps its language through a reload, and Back retraces each step', async ({
  devices,
  scenes,
}) => {
  const page = await devices.signedOut('/delete-account');
  await page.getByRole('link', { name: /번호로 계속/ }).click();
  const number = field(page, korean.auth.number.label);
  await number.fill(scenes.newPhone().replace('+82', '0'));
  for (const goBack of [() => page.goBack(), () => button(page, korean.common.back).click()]) {
    await button(page, korean.auth.number.send).click();
    await expect(field(page, korean.auth.code.label)).toBeVisible();
    await goBack();
    await expect(number).toHaveValue(/^010-5/);
  }
  await page.reload();
  await button(page, korean.common.back).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['계정 삭제', 'Delete your account']);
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
