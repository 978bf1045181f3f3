import { api } from '@school-family/contract';
import type { Page } from '@playwright/test';
import { ask, homeMessage } from '../../backend/test/care/requests.ts';
import { button, expect, field, shown, test } from '../support/test.ts';
import { savedCopyHolds, storedText } from '../support/traces.ts';
import { stringsIn } from '../support/wording.ts';

const consent = (page: Page) => page.getByRole('checkbox', { name: /I consent/ });
const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const confirmWith = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

async function fillMedication(page: Page, time = '23:59') {
  await field(page, 'Medicine').fill('Amoxicillin');
  await field(page, 'Dose').fill('7.5 ml');
  await field(page, 'Time 1').fill(time);
}

test("Acceptance 8: a medication request needs consent, is pushed to the teacher, and acknowledging it updates the parent's view", async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, params } = await scenes.classroom('Minjun');
  const { socket, messages } = await teacher.connect();
  const desk = await devices.signedIn(teacher, 'inbox');
  const home = await devices.signedIn(parents[0]!, `classes/${classId}`);
  await button(home, new RegExp(`^${stringsIn('en').classes.home.requests}`)).click();
  await button(home, 'New request').click();
  await fillMedication(home);
  await button(home, 'Send').click();
  await expect(shown(home, 'The teacher cannot give medicine without your consent.')).toBeInViewport();
  expect((await teacher.call(api.listRequests, { params })).data).toEqual([]);

  await consent(home).click();
  await button(home, 'Send').click();
  await expect(shown(home, /No teacher has acknowledged this yet/)).toBeVisible();
  const [request] = (await teacher.call(api.listRequests, { params })).data;
  await expect
    .poll(() => messages)
    .toContainEqual({ type: 'push', kind: 'medication_request', targetId: request!.id });
  socket.close();

  await button(desk, /medication request/i)
    .last()
    .click();
  await expect(desk.getByRole('article')).toContainText(/Minjun.*Today.*11:59\sPM.*Amoxicillin.*7\.5 ml/);
  await button(desk, 'Acknowledge').click();
  await expect(shown(home, /^Acknowledged by Ms Kim/)).toBeVisible();
  await expect(shown(home, /No teacher has acknowledged this yet/)).toHaveCount(0);

  await button(desk, 'Mark completed').click();
  await confirmWith(desk, 'Mark completed');
  await expect(shown(home, /^Completed by Ms Kim/)).toBeVisible();
  await expect(button(home, 'Withdraw')).toHaveCount(0);
  for (const page of [home, desk]) {
    await savedCopyHolds(page, 'Sunflower 5');
    expect(await storedText(page)).not.toMatch(/Amoxicillin|7\.5 ml/);
  }
});

test('takes times as people type them, a sibling and another day, and survives a lost reply', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, params } = await scenes.classroom('Minjun');
  await scenes.enrol(teacher, classId, parents[0]!, 'Seoa');
  const page = await devices.signedIn(parents[0]!, `classes/${classId}/request-new`, {
    serviceWorkers: 'block',
  });
  await fillMedication(page, '1:00');
  await consent(page).click();
  await button(page, 'Send').click();
  await expect(shown(page, /^Morning or afternoon\?/)).toBeVisible();
  await expect(shown(page, 'Choose a child.')).toBeVisible();

  await field(page, 'Time 1').fill('오후 1시 반');
  await expect(shown(page, '1:30 PM')).toBeVisible();
  await button(page, 'Add another time').click();
  await field(page, 'Time 2').fill('0900');
  await button(page, 'Add another time').click();
  await choice(page, 'Seoa').click();
  await choice(page, 'Tomorrow').click();
  await page.route(
    '**/classes/*/requests',
    async (route) => void (await route.fetch(), await route.abort()),
    { times: 1 },
  );
  await button(page, 'Send').click();
  await button(page, 'Retry').click();

  await expect(page.getByRole('article')).toContainText(/Seoa.*Tomorrow.*9:00\sAM, 1:30\sPM/);
  expect((await teacher.call(api.listRequests, { params })).data).toMatchObject([
    { times: ['09:00', '13:30'] },
  ]);
});

test('a home message carries nothing of a half-written medication request, and is not lost by going back', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, params } = await scenes.classroom('Minjun');
  const page = await devices.signedIn(parents[0]!, `classes/${classId}/requests`);
  await button(page, 'New request').click();
  await fillMedication(page, 'later');
  await choice(page, 'Home message').click();
  await field(page, 'Message').fill('Grandmother collects today.');
  await button(page, 'Back').click();
  await confirmWith(page, 'Cancel');
  await button(page, 'Send').click();
  await expect(page.getByRole('article')).toContainText('Grandmother collects today.');
  const { data } = await teacher.call(api.listRequests, { params });
  expect(data).toMatchObject([{ type: 'home', medicineName: null, times: [] }]);
});

test('a withdrawn request warns the teacher at once, and is below the open ones when the list is next opened', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, childIds } = await scenes.classroom('Minjun', 'Seoa');
  await ask(parents[1]!, classId, childIds[1]!, homeMessage);
  const { id } = await ask(parents[0]!, classId, childIds[0]!);
  const desk = await devices.signedIn(teacher, `classes/${classId}/requests`);
  await expect(button(desk, 'Acknowledge')).toHaveCount(2);

  const home = await devices.signedIn(parents[0]!, `requests/${id}`);
  await button(home, 'Withdraw').click();
  await confirmWith(home, 'Withdraw');
  await expect(shown(home, 'Withdrawn')).toBeVisible();
  await expect(shown(desk, /Do not give this medicine/)).toBeVisible();
  await expect(button(desk, 'Acknowledge')).toHaveCount(1);
  await desk.reload();
  const top = async (name: RegExp) => (await desk.getByRole('article', { name }).boundingBox())!.y;
  await expect.poll(async () => (await top(/Seoa/)) < (await top(/Minjun/))).toBe(true);

  const stranger = await devices.signedIn(parents[1]!, `requests/${id}`);
  await expect(shown(stranger, 'This request is no longer here')).toBeVisible();
});

test("an urgent notice's text leads a closed app to the notice", async ({ scenes, devices, server }) => {
  const { teacher, parents, post } = await scenes.classroom('Minjun');
  const { id } = await post({ urgent: true, title: 'Closed for snow' });
  const text = () => server.sms.textsTo(parents[0]!.phone).find((sent) => sent.includes('Urgent'));
  await expect.poll(text).toMatch(/^\[Sunflower 5\] /);
  const page = await devices.signedIn(parents[0]!, new URL(text()!.split('\n')[1]!).pathname);
  await expect(shown(page, 'Closed for snow')).toBeVisible();
  await expect.poll(async () => (await teacher.call(api.listReads, { params: { id } })).readCount).toBe(1);
});

test('a repeated dose keeps its changes through midnight, and closing the tab asks first', async ({
  scenes,
  devices,
}) => {
  const { parents, childIds, classId, params } = await scenes.classroom('Minjun');
  const dose = { medicineName: 'Amoxicillin', dose: '5 ml', times: ['after lunch'], consent: true } as const;
  const { id } = await parents[0]!.call(api.createRequest, {
    params,
    body: { type: 'medication', childId: childIds[0]!, ...dose },
  });
  const page = await devices.signedIn(parents[0]!, 'about:blank');
  await page.clock.install();
  await page.goto(`classes/${classId}/request-new?repeat=${id}`);
  await field(page, 'Dose').click();
  await field(page, 'Dose').fill('2.5 ml');
  const reloaded = page.waitForResponse(/\/requests\?/);
  await page.clock.fastForward('24:00:00');
  await (await reloaded).finished();
  await expect(field(page, 'Dose')).toHaveValue('2.5 ml');

  const question = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  expect((await question).type()).toBe('beforeunload');
  await (await question).accept();
});
