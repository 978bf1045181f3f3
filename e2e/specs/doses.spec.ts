import { api, seoulDate } from '@school-family/contract';
import type { Locator, Page } from '@playwright/test';
import { ask, homeMessage, medication } from '../../backend/test/care/requests.ts';
import { button, expect, field, shown, test, viewports } from '../support/test.ts';

const korean = { language: 'ko', hasTouch: true, serviceWorkers: 'block' } as const;
const afterLunch = { ...medication, times: ['점심 식후'] };
const card = (page: Page, name: RegExp) => page.getByRole('article', { name });
const top = async (locator: Locator) => (await locator.boundingBox())!.y;
const answer = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name }).click();

async function doubleTap(page: Page, target: Locator, pauseMs: number) {
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.waitForTimeout(pauseMs);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
}

async function fillDose(page: Page, medicine: string) {
  await field(page, '약 이름').fill(medicine);
  await field(page, '1회 용량').fill('5ml');
  await page.getByRole('checkbox', { name: '점심 식후' }).click();
  await page.getByRole('checkbox', { name: /동의합니다/ }).click();
}

test('a double tap, quick or slow, acknowledges one request, and no card changes places', async ({
  scenes,
  devices,
}) => {
  const names = ['김민준', '이서아', '박도윤', '최하린'];
  const { teacher, parents, classId, childIds, params } = await scenes.classroom(...names);
  for (const [seat, body] of [afterLunch, afterLunch, homeMessage, homeMessage].entries())
    await ask(parents[seat]!, classId, childIds[seat]!, body);
  const viewport = { width: 390, height: 1600 };
  const desk = await devices.signedIn(teacher, `classes/${classId}/requests`, { ...korean, viewport });
  const order = async () => {
    const tops = await Promise.all(names.map((name) => top(card(desk, new RegExp(name)))));
    return names.toSorted((a, b) => tops[names.indexOf(a)]! - tops[names.indexOf(b)]!);
  };
  await expect.poll(order).toEqual(['이서아', '김민준', '최하린', '박도윤']);

  for (const [name, pauseMs] of [
    [/이서아/, 120],
    [/최하린/, 900],
  ] as const) {
    await doubleTap(desk, card(desk, name).getByRole('button', { name: '확인했어요' }), pauseMs);
    await expect(card(desk, name)).toContainText('확인함');
    await desk.keyboard.press('Escape');
  }
  const { data } = await teacher.call(api.listRequests, { params });
  expect(data.filter(({ state }) => state !== 'sent')).toMatchObject([
    { childName: '이서아', state: 'acknowledged' },
    { childName: '최하린', state: 'acknowledged' },
  ]);
  expect(await order()).toEqual(['이서아', '김민준', '최하린', '박도윤']);

  const home = await devices.signedIn(parents[2]!, `classes/${classId}/requests`, korean);
  await field(desk, '한 줄 답장 (선택)').fill('네, 4시에 뵐게요');
  await button(desk, '답장하고 확인').click();
  await expect(card(home, /박도윤/)).toContainText(/선생님 답장.*네, 4시에 뵐게요/);
});

test("today's doses come first, and a withdrawal stays above them until the teacher confirms it", async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, childIds } = await scenes.classroom('김민준', '이서아', '박도윤');
  const tomorrow = seoulDate(new Date(Date.now() + 86_400_000));
  const doses = [];
  for (const [seat, body] of [{ times: ['00:00'] }, {}, { date: tomorrow }].entries()) {
    const { id } = await ask(parents[seat]!, classId, childIds[seat]!, { ...afterLunch, ...body });
    doses.push(await teacher.call(api.moveRequest, { params: { id }, body: { state: 'acknowledged' } }));
  }
  const desk = await devices.signedIn(teacher, `classes/${classId}/requests`, korean);
  await expect(card(desk, /김민준/)).toContainText('시간 지남');
  await expect(card(desk, /이서아/)).not.toContainText('시간 지남');
  await expect(card(desk, /박도윤/).getByRole('button', { name: /완료할 수 있어요/ })).toBeDisabled();

  const home = await devices.signedIn(parents[1]!, `requests/${doses[1]!.id}`, korean);
  await button(home, '철회하기').click();
  await answer(home, '철회하기');
  await expect(shown(home, /선생님이 아직 철회를 확인하지 않았어요/)).toBeVisible();
  await expect(shown(desk, '이 약은 투약하지 마세요')).toBeInViewport();
  await desk.reload();
  await expect
    .poll(async () => (await top(card(desk, /이서아/))) < (await top(card(desk, /김민준/))))
    .toBe(true);
  await button(desk, '확인, 투약하지 않을게요').click();
  await expect(shown(home, /^중단 확인: Ms Kim/)).toBeVisible();
});

test('a sender is asked about a time that has passed, and about a dose that the other guardian asked for', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, childIds, params } = await scenes.classroom('김민준');
  const father = await scenes.account('민준 아빠');
  const rows = [{ familyId: childIds[0]!, phones: [father.phone] }];
  const [invited] = await teacher.call(api.createInvitations, { params, body: { rows } });
  await father.call(api.joinInvitation, {
    params: { id: invited!.invitation!.id },
    body: { childName: '김민준' },
  });
  await ask(parents[0]!, classId, childIds[0]!, { ...afterLunch, medicineName: '감기 시럽' });

  const home = await devices.signedIn(father, `classes/${classId}/request-new`, {
    ...korean,
    viewport: viewports.small,
  });
  await fillDose(home, '감기약');
  await button(home, '시간 추가').click();
  await field(home, '투약 시간 2').fill('00:00');
  await button(home, '보내기').click();
  await expect(home.getByRole('dialog')).toContainText('오늘 이미 지난 시간이에요');
  await answer(home, '보내지 않기');
  await button(home, '투약 시간 2 빼기').click();
  await button(home, '보내기').click();
  await expect(home.getByRole('dialog')).toContainText(/비슷한 의뢰가 이미 있어요.*감기 시럽/);
  expect((await teacher.call(api.listRequests, { params })).data).toHaveLength(1);
  await answer(home, '그래도 보내기');

  const desk = await devices.signedIn(teacher, `classes/${classId}/requests`, korean);
  await expect(shown(desk, '중복 의뢰일 수 있어요')).toHaveCount(2);
});

test('after a lost reply, choosing another child leaves no dose on the first', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, params } = await scenes.classroom('김민준');
  await scenes.enrol(teacher, classId, parents[0]!, '김민서');
  const home = await devices.signedIn(parents[0]!, `classes/${classId}/request-new`, korean);
  await home.getByRole('radio', { name: '김민준' }).click();
  await fillDose(home, '해열제');
  await home.route(
    '**/classes/*/requests',
    async (route) => void (await route.fetch(), await route.abort()),
    { times: 1 },
  );
  await button(home, '보내기').click();
  await expect(button(home, '다시 시도')).toBeVisible();
  await home.getByRole('radio', { name: '김민서' }).click();
  await button(home, '보내기').click();
  await expect(card(home, /김민준/)).toContainText('철회됨');
  expect((await teacher.call(api.listRequests, { params })).data).toMatchObject([
    { childName: '김민서', times: ['점심 식후'] },
  ]);
});

test('the last dose is asked for again in one tap, with a new consent', async ({ scenes, devices }) => {
  const { teacher, parents, classId, childIds, params } = await scenes.classroom('김민준');
  const { id } = await ask(parents[0]!, classId, childIds[0]!, afterLunch);
  for (const state of ['acknowledged', 'completed'] as const)
    await teacher.call(api.moveRequest, { params: { id }, body: { state } });
  const home = await devices.signedIn(parents[0]!, `classes/${classId}/request-new`, korean);
  await button(home, /Amoxicillin/).click();
  await button(home, '보내기').click();
  await expect(shown(home, '동의해 주셔야 선생님이 투약할 수 있어요.')).toBeInViewport();
  await home.getByRole('checkbox', { name: /동의합니다/ }).click();
  await button(home, '보내기').click();
  await expect(shown(home, '예정된 투약')).toBeVisible();
  const { data } = await teacher.call(api.listRequests, { params });
  expect(data).toMatchObject([{ ...afterLunch, group: 'later' }, { id }]);

  await button(home, '같은 내용으로 다시 의뢰').click();
  await expect(field(home, '약 이름')).toHaveValue('Amoxicillin');
});
