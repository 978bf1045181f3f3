import { api } from '@school-family/contract';
import type { Locator, Page } from '@playwright/test';
import ExcelJS from 'exceljs';
import { enrol } from '../../demo/actors.ts';
import { letter } from '../../demo/letter.ts';
import { card, choose } from '../support/posts.ts';
import { button, expect, field, shown, test } from '../support/test.ts';

const consent = { prompt: 'Do you agree?', type: 'one' as const, options: ['Agree', 'Do not agree'] };
const note = { prompt: 'Who picks up?', type: 'text' as const };
const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const within = (place: Locator, name: string) => place.getByRole('button', { name, exact: true });

test('the main job: a two-page PDF with a consent slip is answered, reminded, recorded and downloaded', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, params } = await scenes.classroom('김민준', '이서연');
  await teacher.call(api.createInvitations, {
    params,
    body: { rows: [{ childName: '박하준', phones: [scenes.newPhone()] }] },
  });
  const desk = await devices.signedIn(teacher, `classes/${classId}`);
  await button(desk, 'New post').click();
  await choose(desk, 'Notice');
  const [chooser] = await Promise.all([desk.waitForEvent('filechooser'), button(desk, 'Document').click()]);
  await chooser.setFiles({ name: letter.name, mimeType: 'application/pdf', buffer: letter.bytes });
  await button(desk, 'Agree / Do not agree').click();
  await desk.getByRole('checkbox', { name: 'Set a deadline' }).click();
  await button(desk, 'Send').click();
  const title = '과학관 현장체험학습 안내';
  await expect(card(desk, title)).toContainText('0/3 answered', { timeout: 30_000 });
  await button(desk, title).click();
  await button(desk, 'See who answered').click();
  await expect(group(desk, 'No answer, not joined')).toContainText('박하준');

  const reader = await devices.signedIn(parents[0]!);
  await button(reader, new RegExp(`^Slip, ${title}, Answer needed · Due`)).click();
  await expect(reader.getByLabel('Page 2 of 2')).toBeVisible();
  await choose(reader, 'Agree');
  await button(reader, 'Send answer').click();
  await expect(group(reader, 'Reply for 김민준')).toContainText('Answer received');
  await expect(within(group(desk, 'Agree'), '김민준')).toBeVisible();

  await button(desk, 'Remind unanswered').click();
  await button(desk, 'Remind').click();
  await expect(shown(desk, 'Reminded 1 family')).toBeVisible();
  const inboxes = await Promise.all(parents.map((parent) => parent.call(api.listNotifications)));
  expect(inboxes.map(({ data }) => data.some(({ kind }) => kind === 'reminder'))).toEqual([false, true]);

  await button(desk, '박하준').click();
  await choose(desk, 'Do not agree');
  await button(desk, 'Record answer').click();
  await expect(shown(desk, '2/3 answered')).toBeVisible();
  const [download] = await Promise.all([
    desk.waitForEvent('download'),
    button(desk, 'Download for Excel').click(),
  ]);
  const [sheet] = (await new ExcelJS.Workbook().xlsx.readFile(await download.path())).worksheets;
  expect([2, 3, 4].map((row) => [1, 3].map((column) => sheet!.getCell(row, column).text))).toEqual([
    ['김민준', 'Agree'],
    ['박하준', 'Do not agree'],
    ['이서연', ''],
  ]);
});

test('from launch to an answered slip takes three taps', async ({ scenes, devices }) => {
  const { teacher, parents, post } = await scenes.classroom('Minjun');
  const { id } = await post({ slip: { questions: [consent] } });
  const page = await devices.signedIn(parents[0]!);
  const taps = [
    button(page, /^Slip, Picnic/),
    page.getByRole('radio', { name: 'Do not agree' }),
    button(page, 'Send answer'),
  ];
  for (const target of taps) await target.click();

  await expect(group(page, 'Reply for Minjun')).toContainText('Answer received');
  expect((await teacher.call(api.listAnswers, { params: { id } })).children[0]!.values).toEqual([[1]]);
  await button(page, 'Back').click();
  await expect(shown(page, 'Nothing needs you right now')).toBeVisible();
});

test('each twin has a slip, and a lost reply or new questions lose no typed text', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, post } = await scenes.classroom('Minjun');
  await scenes.enrol(teacher, classId, parents[0]!, 'Seoyeon');
  const params = { id: (await post({ slip: { questions: [consent, note] } })).id };
  const page = await devices.signedIn(parents[0]!, `posts/${params.id}`, { serviceWorkers: 'block' });
  const slip = group(page, 'Reply for Seoyeon');
  await slip.getByRole('radio', { name: 'Agree', exact: true }).click();
  await slip.getByRole('textbox').fill('할머니');

  await teacher.call(api.editPost, {
    params,
    body: { slip: { questions: [{ ...consent, options: ['No', 'Yes'] }, note] } },
  });
  await expect(slip.getByRole('radio', { name: 'No', exact: true })).not.toBeChecked();
  await within(slip, 'Send answer').click();
  await expect(slip.getByText('Choose an answer.')).toBeInViewport();
  await slip.getByRole('radio', { name: 'Yes' }).click();
  await page.route('**/answers/*', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await within(slip, 'Send answer').click();

  await expect(slip).toContainText('Answer received');
  const { children } = await teacher.call(api.listAnswers, { params });
  expect(children.map(({ values }) => values)).toEqual([null, [[1], '할머니']]);
});

test('a dispute shows to both guardians and the teacher, who settles it and closes the slip', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, post } = await scenes.classroom('Minjun');
  const father = await scenes.account('Dad');
  await enrol(teacher, classId, 'Seoyeon', [parents[0]!, father]);
  const { id } = await post({ slip: { questions: [consent] } });
  const desk = await devices.signedIn(teacher, `posts/${id}/answers`);
  const phones = [
    await devices.signedIn(parents[0]!, `posts/${id}`),
    await devices.signedIn(father, `posts/${id}`),
  ];
  const slips = phones.map((phone) => group(phone, 'Reply for Seoyeon'));
  for (const [place, slip] of slips.entries()) await slip.getByRole('radio').nth(place).click();
  for (const slip of slips) await within(slip, 'Send answer').dblclick();
  for (const slip of slips) await expect(slip).toContainText('Guardians disagree');

  await within(group(desk, 'Guardians disagree'), 'Seoyeon').click();
  await choose(desk, 'Agree');
  await button(desk, 'Record answer').click();
  for (const slip of slips) await expect(slip).toContainText('Recorded by Ms Kim');
  await button(desk, 'Close now').click();
  await button(desk, 'Close slip').click();
  await expect(group(phones[0]!, 'Reply for Minjun')).toContainText('This slip closed with no answer');
  await button(desk, 'Take answers again').click();
  await button(desk, 'Save').click();
  await expect(button(phones[0]!, 'Send answer')).toBeVisible();
});

test('a teacher writes a question, and is asked before answers are thrown away', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, childIds, post } = await scenes.classroom('Minjun');
  const { id } = await post({ slip: { questions: [consent] } });
  await parents[0]!.call(api.answerSlip, { params: { id, childId: childIds[0]! }, body: { values: [[0]] } });
  const page = await devices.signedIn(teacher, `posts/${id}`);
  await button(page, 'Edit post').click();
  await button(page, 'Another question').click();
  await field(page, 'What to ask').fill('Which days?');
  await choose(page, 'Several choices');
  await button(page, 'Save').click();
  await expect(shown(page, 'Write the options to choose from.')).toBeInViewport();
  await field(page, 'Option 2').fill('Monday');
  await button(page, 'Save').click();
  await button(page, 'Ask again').click();

  await expect(group(page, 'Reply slip')).toContainText('0/1 answered');
  const { slip } = await parents[0]!.call(api.getPost, { params: { id } });
  expect(slip).toMatchObject({
    state: 'unanswered',
    questions: [consent, { type: 'many', options: ['Monday'] }],
  });
});
