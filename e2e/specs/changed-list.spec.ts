import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { api, formatPhone } from '@school-family/contract';
import { textWorkbook } from '../../backend/src/lib/text-workbook.ts';
import { group, openFile } from '../support/class-lists.ts';
import { titlesInOrder, writeNotice } from '../support/posts.ts';
import { button, expect, field, shown, test } from '../support/test.ts';

const KOREAN = { language: 'ko', viewport: { width: 320, height: 1700 } } as const;
const radio = (within: Page | Locator, name: string) => within.getByRole('radio', { name, exact: true });
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name });

test('a changed workbook ends with two namesakes who each get their own private post and dose', async ({
  scenes,
  devices,
  server,
}) => {
  const { teacher, classId, params, parents } = await scenes.classroom('김민준', '최지우');
  const [first, gone, second] = [parents[0]!, parents[1]!, await scenes.account('Second parent')];
  const [misspelt, wrong, right, same] = [1, 2, 3, 4].map(() => scenes.newPhone());
  const before = Object.entries({ 이서현: misspelt, 박하준: wrong, 정도윤: same });
  await teacher.call(api.createInvitations, {
    params,
    body: { rows: before.map(([childName, phone]) => ({ childName, phones: [phone!] })) },
  });
  const now = [
    ['김민준', first.phone],
    ['김민준', second.phone],
    ['이서연', misspelt],
    ['박하준', right],
    ['정도윤', same],
  ];
  const cells = now.map(([name, phone]) => [name!, formatPhone(phone!)]);

  const desk = await devices.signedIn(teacher, `classes/${classId}/invite`, KOREAN);
  await openFile(
    desk,
    '명단.xlsx',
    await textWorkbook('명단', [['이름', '보호자 연락처'], ...cells]),
    '파일 열기',
  );
  for (const count of ['새 아이 1', '바뀜 2', '빠짐 1', '그대로 2'])
    await expect(shown(desk, count)).toBeVisible();
  await radio(group(desk, '이서연'), '같은 아이').click();
  await radio(group(desk, '박하준'), '같은 아이, 번호 바뀜').click();
  await tick(desk, '최지우 내보내기').click();
  await button(desk, '변경 5건 반영하기').click();
  await button(desk, '내보내기').click();
  await expect(shown(desk, '초대 2건을 보냈어요')).toBeVisible();

  const namesakes = [first, second].map((parent) => ({ parent, name: `김민준 (${parent.phone.slice(-4)})` }));
  const names = (await teacher.call(api.listChildren, { params })).map(({ name }) => name);
  expect(names).toEqual([...namesakes.map(({ name }) => name), '박하준', '이서연', '정도윤']);
  expect(await teacher.call(api.listInvitations, { params })).toContainEqual(
    expect.objectContaining({ phone: wrong, state: 'revoked' }),
  );
  expect([await gone.call(api.listClasses), server.sms.textsTo(misspelt!).length]).toEqual([[], 1]);

  const office = await devices.signedIn(teacher, `classes/${classId}`);
  for (const [i, { name }] of namesakes.entries()) {
    await writeNotice(office, `Private ${i}`, 'For one family.');
    await radio(office, 'Chosen children').click();
    await tick(office, name).click();
    await button(office, 'Send').click();
    await expect(shown(office, `Private ${i}`).first()).toBeVisible();
  }
  const [invitation] = await second.call(api.listPendingInvitations);
  await second.call(api.joinInvitation, { params: invitation!, body: { childName: '민준이' } });
  for (const [i, { parent, name }] of namesakes.entries()) {
    const home = await devices.signedIn(parent, `classes/${classId}`);
    await expect.poll(() => titlesInOrder(home)).toEqual([`Private ${i}`]);
    await home.goto(`classes/${classId}/request-new`);
    await field(home, 'Medicine').fill(`Syrup ${i}`);
    await field(home, 'Dose').fill('5 ml');
    await field(home, 'Time 1').fill('23:59');
    await tick(home, 'I consent').click();
    await button(home, 'Send').click();
    await expect(home.getByRole('article')).toContainText('김민준');
    expect(await home.content()).not.toContain(name);
  }
  await office.goto(`classes/${classId}/requests`);
  for (const [i, { name }] of namesakes.entries())
    await expect(office.getByRole('article').filter({ hasText: name })).toContainText(`Syrup ${i}`);
});

test('a second guardian who is typed later, or sent by a program, is asked about and becomes one child', async ({
  scenes,
  devices,
}) => {
  const { teacher, classId, params } = await scenes.classroom('김민준');
  const [father, grandmother] = [scenes.newPhone(), scenes.newPhone()];
  const desk = await devices.signedIn(teacher, `classes/${classId}/invite`, KOREAN);
  await field(desk, '아이 이름').fill('김민준');
  await field(desk, '보호자 번호').fill(father);
  await button(desk, '초대 1건 보내기').click();
  await radio(desk, '같은 아이').click();
  await button(desk, '초대 1건 보내기').click();
  await expect(group(desk, '김민준')).toContainText(formatPhone(father));

  await teacher.call(api.createInvitations, {
    params,
    body: { rows: [{ childName: '김민준', phones: [grandmother] }] },
  });
  await button(desk, '같은 아이').click();
  await button(desk, '합치기').click();
  await expect(group(desk, '김민준')).toContainText(formatPhone(grandmother));
  expect(await teacher.call(api.listChildren, { params })).toHaveLength(1);
});

test("a class is renamed, its roster downloaded and read again, and next year's class started from it", async ({
  scenes,
  devices,
}) => {
  const { teacher, classId, parents } = await scenes.classroom('김민준', '김민준', '이서연');
  const desk = await devices.signedIn(teacher, `classes/${classId}/roster`, KOREAN);
  const fromMenu = async (name: RegExp) => {
    await button(desk, '반 관리').click();
    await button(desk, name).click();
  };
  await fromMenu(/^반 이름 바꾸기/);
  await field(desk, '반 이름').fill('햇살반');
  await button(desk, '저장').click();
  await expect(shown(desk, '햇살반')).toBeVisible();

  const saving = desk.waitForEvent('download');
  await fromMenu(/^명단 내려받기/);
  const saved = await saving;
  expect(saved.suggestedFilename()).toBe('햇살반 명단.xlsx');
  await button(desk, '보호자 초대').click();
  await openFile(desk, '명단.xlsx', await readFile(await saved.path()), '파일 열기');
  await expect(shown(desk, '그대로 3')).toBeVisible();

  await desk.goto(`classes/${classId}/roster`);
  await fromMenu(/^새 학년 반 만들기/);
  await field(desk, '반 이름').fill('달님반');
  await tick(desk, '이서연').click();
  await button(desk, '2명으로 반 만들기').click();
  await button(desk, '초대 2건 보내기').click();
  await expect(shown(desk, '초대 2건을 보냈어요')).toBeVisible();
  const invited = await Promise.all(parents.map((parent) => parent.call(api.listPendingInvitations)));
  expect(invited).toMatchObject([[{ className: '달님반' }], [{ className: '달님반' }], []]);
});
