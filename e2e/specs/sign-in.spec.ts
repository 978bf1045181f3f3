import type { Page } from '@playwright/test';
import { api, formatPhone } from '@school-family/contract';
import { deviceTraces, NO_TRACES, savedCopyHolds } from '../support/traces.ts';
import { button, expect, field, shown, signIn, tab, test } from '../support/test.ts';

async function askForCode(page: Page, phone: string) {
  await button(page, 'Get started').click();
  await field(page, 'Phone number').fill(formatPhone(phone));
  await button(page, 'Send code').click();
}

/** The next request is refused, as it is when the access token has expired. */
function spoilAccessToken(page: Page) {
  return page.evaluate(() => {
    localStorage.tokens = JSON.stringify({ ...JSON.parse(localStorage.tokens), accessToken: 'expired' });
  });
}

test('Acceptance 1: a new number signs in, sets up a profile and has no classes yet', async ({
  devices,
  scenes,
  server,
}) => {
  const phone = scenes.newPhone();
  const page = await devices.signedOut();
  await button(page, 'Get started').click();
  await expect(page.getByRole('link', { name: /privacy/i })).toBeVisible();
  await field(page, 'Phone number').pressSequentially(phone.replace('+82', '0'));
  await expect(field(page, 'Phone number')).toHaveValue(formatPhone(phone));
  await button(page, 'Send code').click();
  await field(page, '6-digit code').pressSequentially(await server.sms.codeFor(phone));

  await expect(shown(page, 'Set up your profile')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(shown(page, 'This is required.')).toBeVisible();
  await field(page, 'Your name').fill('Kim Seoyeon');
  await button(page, 'Continue').click();

  const emptyState = /No classes yet\.?\s*Create one or ask your teacher to invite your number\./;
  await expect(page.locator('body')).toContainText(emptyState);
  await page.reload();
  await expect(page.locator('body')).toContainText(emptyState);
});

test('"Get started" focuses the number within the tap, which Safari needs to open the keyboard', async ({
  devices,
}) => {
  const page = await devices.signedOut();
  await button(page, 'Get started').waitFor();
  // This listener runs straight after React's own.
  await page.locator('#root').evaluate((root) =>
    root.addEventListener('click', () => {
      root.dataset.keypad = document.activeElement?.getAttribute('inputmode') ?? 'none';
    }),
  );
  await button(page, 'Get started').click();
  await expect(page.locator('#root')).toHaveAttribute('data-keypad', 'tel');
});

test('the number field works before the second script has come, and a send waits for it', async ({
  devices,
  scenes,
  server,
}) => {
  const phone = scenes.newPhone();
  const page = await devices.signedOut('about:blank');
  const secondScript = /laterScreens/;
  await page.route(secondScript, (route) => route.abort());
  await page.goto('invitations');
  await field(page, 'Phone number').fill('02-123-4567');
  await button(page, 'Send code').click();
  await expect(shown(page, /not a mobile number/)).toBeVisible();
  await field(page, 'Phone number').fill(phone);
  await button(page, 'Send code').click();
  await expect(button(page, 'Retry')).toBeVisible();

  await page.unroute(secondScript);
  await button(page, 'Retry').click();
  await expect(field(page, '6-digit code')).toBeFocused();
  expect(server.sms.textsTo(phone)).toHaveLength(1);
});

test('an unreachable server keeps the number, and a pasted text message signs in', async ({
  devices,
  scenes,
  server,
}) => {
  const phone = scenes.newPhone();
  const page = await devices.signedOut();
  await page.route('**/auth/otp', (route) => route.abort(), { times: 1 });
  await askForCode(page, phone);
  await expect(page.getByRole('alert')).toContainText('Could not reach the server');
  await expect(field(page, 'Phone number')).toHaveValue(formatPhone(phone));

  await button(page, 'Retry').click();
  await expect(button(page, /^Send a new code in \d+ seconds$/)).toBeDisabled();
  await server.sms.codeFor(phone);
  await field(page, '6-digit code').fill(`[Web발신] ${server.sms.textsTo(phone)[0]}`);
  await expect(field(page, 'Your name')).toBeVisible();
});

test('a wrong code says so, and too many show the wait', async ({ devices, scenes, server }) => {
  const phone = scenes.newPhone();
  const page = await devices.signedOut();
  await askForCode(page, phone);
  const code = Number(await server.sms.codeFor(phone));
  const tryWrong = async (offset: number) => {
    const answered = page.waitForResponse('**/auth/verify');
    await field(page, '6-digit code').fill(String((code + offset) % 1e6).padStart(6, '0'));
    const status = (await answered).status();
    await expect(page.getByRole('alert')).toBeVisible();
    return status;
  };

  expect(await tryWrong(1)).toBe(400);
  await expect(shown(page, 'The code is wrong or has expired.')).toBeVisible();
  for (const offset of [2, 3, 4, 5]) await tryWrong(offset);
  const locked = shown(page, /^Too many wrong codes\. Try again in 1[45] minutes, or ask for a new code\.$/);
  await expect(locked).toBeVisible();
  await expect(button(page, 'Verify')).toBeDisabled();

  // The screen forgets the lock, and the server does not.
  await button(page, 'Back').click();
  await button(page, 'Send code').click();
  expect(await tryWrong(0)).toBe(429);
  await expect(locked).toBeVisible();
});

test('a link outlasts sign-in, a reload on the way and Profile setup', async ({
  devices,
  scenes,
  server,
}) => {
  const page = await devices.signedOut('inbox');
  await expect(button(page, 'Get started')).toBeVisible();
  await page.reload();
  await signIn(page, server, scenes.newPhone(), 'Kim Seoyeon');
  await expect(shown(page, 'Nothing here yet')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/inbox$/);
});

test('a link to a post opens it after sign-in, with the classes behind it', async ({
  devices,
  scenes,
  server,
}) => {
  const page = await devices.signedOut('posts/7b1e0a52-3c1d-4c55-9a39-0d1f5a6c2e11');
  await signIn(page, server, scenes.newPhone(), 'Kim Seoyeon');
  await expect(page).toHaveURL(/\/app\/posts\/7b1e0a52-3c1d-4c55-9a39-0d1f5a6c2e11$/);
  await button(page, 'Back').click();
  await expect(tab(page, 'Classes')).toBeVisible();
});

test('a lost refresh reply and a second tab sign nobody out', async ({ devices, scenes }) => {
  const { teacher } = await scenes.classroom();
  const first = await devices.signedIn(teacher, '', { serviceWorkers: 'block' });
  await expect(button(first, /^Sunflower 5/)).toBeVisible();

  let lost = 0;
  const loseReply = async (route) => {
    await route.fetch();
    await route.abort();
    lost += 1;
  };
  await first.route('**/auth/refresh', loseReply, { times: 2 });
  await spoilAccessToken(first);
  await first.reload();
  await expect.poll(() => lost).toBe(2);

  await spoilAccessToken(first);
  const second = await first.context().newPage();
  await Promise.all([first.reload(), second.goto('')]);
  await teacher.call(api.createClass, { body: { name: 'Tulip 6' } });
  for (const page of [first, second]) {
    await page.reload();
    await expect(button(page, /^Tulip 6/)).toBeVisible();
  }
});

test('signing out empties the browser, in every tab, and ends the sign-in on the server', async ({
  devices,
  scenes,
}) => {
  const { parents, post } = await scenes.classroom('Minjun');
  await post({ title: 'Picnic' });
  const page = await devices.signedIn(parents[0]!, 'settings');
  await savedCopyHolds(page, 'Picnic');
  const otherTab = await page.context().newPage();
  await otherTab.goto('');
  await expect(button(otherTab, /^Sunflower 5/)).toBeVisible();

  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  for (const each of [page, otherTab]) await expect(button(each, 'Get started')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/welcome$/);
  await expect.poll(() => deviceTraces(page)).toEqual(NO_TRACES);
  expect((await parents[0]!.attempt(api.getMe)).status).toBe(401);
});

test('a device whose sign-in ended while it was away wipes itself on its next contact', async ({
  devices,
  scenes,
}) => {
  const { parents, post } = await scenes.classroom('Minjun');
  await post({ title: 'Picnic' });
  const page = await devices.signedIn(parents[0]!);
  await savedCopyHolds(page, 'Picnic');

  await page.context().setOffline(true);
  await expect(shown(page, 'You are offline')).toBeVisible();
  await parents[0]!.call(api.signOut);
  await page.context().setOffline(false);
  await expect(button(page, 'Get started')).toBeVisible();
  await expect.poll(() => deviceTraces(page)).toEqual(NO_TRACES);
});
