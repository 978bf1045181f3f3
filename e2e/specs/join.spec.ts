import { api } from '@school-family/contract';
import { button, enterNumber, expect, field, shown, tab, test, viewports } from '../support/test.ts';

const WRONG_NAME = /^That name does not match/;

async function answer(page, name: string, label = "Child's name") {
  await field(page, label).fill(name);
  await button(page, 'Join class').click();
}

// A server of its own, since another file's acceptance check invites the same number.
test.use({ settings: {} });

test('Acceptance 3: an invited number signs in on another device, and Join opens the class with no approval', async ({
  scenes,
  devices,
  server,
}) => {
  const { teacher, classId } = await scenes.classroom();
  const desk = await devices.signedIn(teacher, `classes/${classId}`);
  await button(desk, 'Invite parents').first().click();
  await field(desk, 'Phone number').fill('+821012345678');
  await button(desk, 'Send 1 invitation').click();
  await expect(shown(desk, '1 invitation sent')).toBeVisible();
  await desk.goto(`classes/${classId}/roster`);
  await expect(shown(desk, '0 of 1 family joined')).toBeVisible();

  await expect.poll(() => server.sms.textsTo('+821012345678')).toHaveLength(1);
  const link = new URL(/http\S+/.exec(server.sms.textsTo('+821012345678')[0]!)![0]);
  const phone = await devices.signedOut(link.pathname);
  await enterNumber(phone, server, '+821012345678', 'Ms Lee');
  await expect(shown(phone, /^By joining, you consent/)).toBeVisible();
  await expect(phone.getByRole('dialog').getByRole('link', { name: /privacy/i })).toBeVisible();
  await answer(phone, 'Minjun');

  await expect(tab(phone, 'Timeline')).toBeVisible();
  await expect(shown(desk, '1 of 1 family joined')).toBeVisible();
});

test('siblings arrive live and are named in one flow, one from another class', async ({
  scenes,
  devices,
}) => {
  const { parents } = await scenes.classroom('김서준');
  const { teacher, params } = await scenes.classroom();
  const page = await devices.signedIn(parents[0]!, 'invitations');
  await expect(shown(page, 'No invitations')).toBeVisible();
  const rows = ['김민준', '김서준'].map((childName) => ({ childName, phones: [parents[0]!.phone] }));
  await teacher.call(api.createInvitations, { params, body: { rows } });

  await expect(shown(page, '2 children')).toBeVisible();
  await button(page, 'Join Sunflower 5').click();
  await page.getByRole('radio', { name: '김서준' }).click();
  await button(page, 'Join class').click();
  await expect(shown(page, '김서준 joined. Now the next child.')).toBeVisible();
  await answer(page, '민준');
  await expect(tab(page, 'Timeline')).toBeVisible();
  expect(await parents[0]!.call(api.listChildren, { params })).toHaveLength(2);
});

test('wrong names lock the invitation, the teacher sees the first, and a correction opens it', async ({
  scenes,
  devices,
}) => {
  const { teacher, params, classId } = await scenes.classroom();
  const parent = await scenes.account('Ms Lee');
  await teacher.call(api.createInvitations, {
    params,
    body: { rows: [{ childName: 'Minjoon', phones: [parent.phone] }] },
  });
  const desk = await devices.signedIn(teacher, `classes/${classId}/roster`);
  const page = await devices.signedIn(parent, 'invitations');
  for (const name of ['Minjun', 'Min', 'Jun', 'MJ']) {
    await answer(page, name);
    await expect(button(page, 'Join class')).toBeEnabled();
    await expect(shown(page, WRONG_NAME)).toBeVisible();
  }
  await answer(page, 'Minjun');
  const lock = page.getByRole('dialog').getByText(/^Too many wrong names/);
  await expect(lock).toBeVisible();
  await expect(page.getByText('Minjoon')).toHaveCount(0);

  await expect(shown(desk, 'First wrong name: “Minjun”')).toBeVisible();
  await button(desk, /Pending$/).click();
  await button(desk, 'Correct the name').click();
  await field(desk, "Child's name").fill('Minjun');
  await button(desk, 'Save').click();
  await expect(lock).toBeHidden();
  await expect(field(page, "Child's name")).toHaveValue('Minjun');
  await button(page, 'Join class').click();
  await expect(tab(page, 'Timeline')).toBeVisible();
});

test('a Join whose reply is lost is retried, and opens the class', async ({ scenes, devices }) => {
  const { teacher, params } = await scenes.classroom();
  const colleague = await scenes.account('Jieun');
  const rows = [{ childName: 'Park Jieun', phones: [colleague.phone] }];
  await teacher.call(api.createInvitations, { params, body: { role: 'teacher', rows } });
  const page = await devices.signedIn(colleague, 'invitations');
  await page.route('**/join', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await answer(page, 'park jieun', 'Your name');
  await button(page, 'Retry').click();
  await expect(button(page, 'New post')).toBeVisible();
});

test('an invitee declines, blocks the teacher, and can lift the block', async ({ scenes, devices }) => {
  const { teacher, params } = await scenes.classroom();
  const stranger = await scenes.account('Someone');
  const invite = () => teacher.call(api.createInvitations, { params, body: { phones: [stranger.phone] } });
  await invite();
  const page = await devices.signedIn(stranger, 'invitations');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await button(page, 'Decline Sunflower 5').click();
  await page.getByRole('checkbox', { name: 'Block invitations from Ms Kim' }).click();
  await button(page, 'Decline').click();
  await expect(shown(page, 'No invitations')).toBeVisible();
  expect(await invite()).toMatchObject([{ outcome: 'blocked' }]);

  await button(page, 'Unblock Ms Kim').click();
  await expect(shown(page, 'Blocked teachers')).toBeHidden();
  const [again] = await invite();
  await button(page, 'Join Sunflower 5').click();
  await teacher.call(api.revokeInvitation, { params: { ...params, invitationId: again!.invitation!.id } });
  await expect(shown(page, 'This invitation is no longer pending.')).toBeVisible();
});

test("four taps lead from the invitation's link to a notice, with a reload while the code is read", async ({
  scenes,
  devices,
  server,
}) => {
  const { teacher, params, post } = await scenes.classroom();
  const notice = await post({ title: '봄 소풍 안내' });
  const phone = scenes.newPhone();
  await teacher.call(api.createInvitations, {
    params,
    body: { rows: [{ childName: '김민준', phones: [phone] }] },
  });
  const page = await devices.signedOut('invitations', { language: 'ko', viewport: viewports.small });
  const typeInto = async (label: string, text: string) => {
    await expect(field(page, label)).toBeFocused();
    await page.keyboard.insertText(text);
  };

  await typeInto('휴대폰 번호', phone.replace('+82', '0'));
  await button(page, '인증번호 받기').click();
  await expect(field(page, '인증번호 6자리')).toBeVisible();
  await page.reload();
  await expect(button(page, /후 다시 받기$/)).toBeDisabled();
  await typeInto('인증번호 6자리', await server.sms.codeFor(phone));
  await typeInto('이름', '민준 엄마');
  await button(page, '계속').click();
  await typeInto('아이 이름', '민준이요');
  await button(page, '참여하기').click();
  await shown(page, '봄 소풍 안내').first().click();
  await expect(page).toHaveURL(new RegExp(`posts/${notice.id}$`));
  expect(await page.evaluate(() => sessionStorage.getItem('sent-code'))).toBeNull();
});

test("a teacher accepts a refused answer with one tap, which opens the class on the parent's phone", async ({
  scenes,
  devices,
}) => {
  const { teacher, params, classId } = await scenes.classroom();
  const parent = await scenes.account('Ms Lee');
  await teacher.call(api.createInvitations, {
    params,
    body: { rows: [{ childName: '이서연', phones: [parent.phone] }] },
  });
  const page = await devices.signedIn(parent, 'invitations');
  await answer(page, 'Sophie');
  await expect(shown(page, WRONG_NAME)).toBeVisible();

  const desk = await devices.signedIn(teacher, `classes/${classId}/roster`, {
    language: 'ko',
    viewport: viewports.small,
  });
  const accept = button(desk, '“Sophie” 인정하고 참여시키기');
  await accept.click();
  await expect(tab(page, 'Timeline')).toBeVisible();
});
