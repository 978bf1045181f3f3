import type { Page } from '@playwright/test';
import { api, formatPhone } from '@school-family/contract';
import ExcelJS from 'exceljs';
import { group, openFile } from '../support/class-lists.ts';
import { button, expect, field, shown, signIn, test } from '../support/test.ts';

async function paste(page: Page, text: string) {
  await button(page, 'Paste a list').click();
  await field(page, 'Names and numbers').fill(text);
  await button(page, 'Read the list').click();
}

async function answerJoin(page: Page, childName: string) {
  await field(page, "Child's name").fill(childName);
  await button(page, 'Join class').click();
}

test('a workbook of 30 children ends with two guardians joined and a wrong number kept out', async ({
  scenes,
  devices,
  server,
}) => {
  const { teacher, classId, params, post } = await scenes.classroom();
  const names = [...'김이박최정강'].flatMap((surname) =>
    ['민준', '서연', '하준', '지우', '도윤'].map((given) => surname + given),
  );
  const children = names.map((name) => ({ name, mother: scenes.newPhone(), father: scenes.newPhone() }));
  const [minjun, seoyeon, hajun] = [children[0]!, children[1]!, children[2]!];
  // The list has this stranger's number by a slip of one digit.
  const stranger = seoyeon.father;

  const workbook = new ExcelJS.Workbook();
  workbook.addWorksheet('표지').addRows([['비상연락망'], ['담임', '김은지', '010-2000-9999']]);
  const sheet = workbook.addWorksheet('명렬표');
  sheet.addRows([['2027학년도 해바라기반'], [], ['번호', '이름', '생년월일', '어머니', '아버지', '집전화']]);
  for (const [i, { name, mother, father }] of children.entries()) {
    const written = name === hajun.name ? formatPhone(father).slice(0, -1) : formatPhone(father);
    sheet.addRow([i + 1, name, new Date('2021-03-04'), Number(mother.slice(3)), written, '02-123-4567']);
  }

  const desk = await devices.signedIn(teacher, `classes/${classId}`);
  await button(desk, 'Invite parents').first().click();
  await openFile(desk, '명렬표.xlsx', Buffer.from(await workbook.xlsx.writeBuffer()));
  await expect(shown(desk, '30 children · 59 numbers')).toBeVisible();
  await expect(group(desk, hajun.name)).toContainText('A digit is missing');
  expect(await teacher.call(api.listInvitations, { params })).toEqual([]);

  await group(desk, hajun.name)
    .getByRole('textbox', { name: 'Phone number 2' })
    .fill(hajun.father.replace('+82', '0'));
  await button(desk, 'Send 60 invitations').click();
  await expect(shown(desk, '60 invitations sent')).toBeVisible();
  const sent = await teacher.call(api.listInvitations, { params });
  expect(sent.map(({ childName, phone }) => `${childName} ${phone}`).sort()).toEqual(
    children.flatMap(({ name, mother, father }) => [`${name} ${mother}`, `${name} ${father}`]).sort(),
  );
  await button(desk, 'See who has joined').click();

  const arrive = async (phone: string, name: string) => {
    await expect.poll(() => server.sms.textsTo(phone).join()).toContain('/app/invitations');
    const page = await devices.signedOut();
    await signIn(page, server, phone, name);
    await expect(button(page, 'Create class')).toBeVisible();
    await page.goto('invitations');
    return page;
  };
  const guardians = [await arrive(minjun.mother, 'Mother'), await arrive(minjun.father, 'Father')];
  for (const [i, page] of guardians.entries()) {
    await answerJoin(page, i === 0 ? '김민준' : '민준');
    await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible();
  }
  await expect(shown(desk, '1 of 30 families joined')).toBeVisible();
  const joined = (await teacher.call(api.listChildren, { params })).filter(
    ({ parentUserId }) => parentUserId,
  );
  expect(joined.map(({ name }) => name)).toEqual([minjun.name]);
  await post({ title: 'About Minjun', audienceChildIds: [joined[0]!.id] });
  for (const page of guardians) await expect(shown(page, 'About Minjun')).toBeVisible();

  const outside = await arrive(stranger, 'Stranger');
  await answerJoin(outside, '홍길동');
  await expect(outside.getByRole('alert')).toBeVisible();
  expect(await outside.content()).not.toContain('서연');
  expect(server.sms.textsTo(stranger).join()).not.toContain('서연');
  await outside.goto(`classes/${classId}`);
  await expect(button(outside, 'Go to my classes')).toBeVisible();
  expect(await teacher.call(api.listMemberships, { params })).toHaveLength(3);
});

test('a pasted list shows siblings, namesakes and earlier invitations, and outlives a reload', async ({
  scenes,
  devices,
}) => {
  const { teacher, classId, params, parents } = await scenes.classroom('최지우');
  const [a, b, c, d] = [1, 2, 3, 4].map(() => formatPhone(scenes.newPhone()));
  const page = await devices.signedIn(teacher, `classes/${classId}/invite`, {
    viewport: { width: 390, height: 1600 },
  });
  await paste(
    page,
    `김민준 ${a}\n김민서 ${a}\n이서연 ${b}\n이서연 ${c}\n최지우 ${parents[0]!.phone}\n정도윤 02-123-4567`,
  );
  await expect(group(page, '김민준')).toContainText('Sibling: 김민서');
  await expect(group(page, '최지우').filter({ has: button(page, 'Edit 최지우') })).toContainText('Joined');
  await button(page, 'Merge: same child').first().click();
  await field(page, 'Phone number').first().pressSequentially(d!.replaceAll('-', ''));

  await page.reload();
  await expect(field(page, 'Phone number').first()).toHaveValue(d!);
  await button(page, 'Send 5 invitations').click();
  await expect(shown(page, '5 invitations sent')).toBeVisible();
  await expect(group(page, '정도윤')).toContainText('This is not a mobile number');
  await expect(group(page, '김민준')).toContainText('Pending');
  const pending = (await teacher.call(api.listInvitations, { params })).filter(
    ({ state }) => state === 'pending',
  );
  expect(new Set(pending.map(({ familyId }) => familyId)).size).toBe(4);
});

test('the invite screen follows each number, and revokes one', async ({ scenes, devices }) => {
  const { teacher, classId } = await scenes.classroom();
  const [mother, father] = [await scenes.account('Mother'), await scenes.account('Father')];
  const page = await devices.signedIn(teacher, `classes/${classId}/invite`);
  await paste(page, `김민준 ${mother.phone} ${father.phone}`);
  await button(page, 'Send 2 invitations').click();
  const family = group(page, '김민준');
  await expect(family.getByText('Pending')).toHaveCount(2);

  const [invitation] = await mother.call(api.listPendingInvitations);
  await mother.call(api.joinInvitation, { params: { id: invitation!.id }, body: { childName: '민준' } });
  await expect(family).toContainText('Joined');

  await family.getByText(formatPhone(father.phone)).click();
  await button(page, 'Revoke').click();
  await page
    .getByRole('dialog', { name: 'Revoke this invitation?' })
    .getByRole('button', { name: 'Revoke' })
    .click();
  await expect(family).toContainText('Revoked');
  expect(await father.call(api.listPendingInvitations)).toEqual([]);
});

test('a Hangul document is answered with what to do instead', async ({ scenes, devices }) => {
  const { teacher, classId } = await scenes.classroom();
  const page = await devices.signedIn(teacher, `classes/${classId}/invite`);
  await openFile(
    page,
    '명단.hwp',
    Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.from('HWP Document File')]),
  );
  await expect(page.getByRole('alert')).toContainText('Copy the table in it and paste it here');
});
