import { api } from '@school-family/contract';
import type { Page } from '@playwright/test';
import { chromiumWith } from '../support/chromium.ts';
import { button, expect, shown, tab, test } from '../support/test.ts';
import { deviceTraces } from '../support/traces.ts';

test.use({ launchOptions: chromiumWith('--use-fake-device-for-media-stream') });

const LINK = 'https://notebook.example/item/7';
const lesson = { kind: 'learning', title: 'Say hello', learningContentUrl: LINK } as const;

function serveMaterial(page: Page, headers = {}) {
  const body = '<!doctype html><title>Hello</title><h1>Hello song</h1>';
  return page
    .context()
    .route('https://notebook.example/**', (route) =>
      route.fulfill({ body, headers, contentType: 'text/html' }),
    );
}

async function record(page: Page) {
  await expect(shown(page, /^Recording 0:(?!0[01])/)).toBeVisible();
  await button(page, 'Stop').click();
}

async function expectToPlay(page: Page, name: string) {
  await button(page, `Play ${name}`).click();
  await expect(shown(page, /^0:(?!00)\d\d \/ /)).toBeVisible();
}

test('Acceptance 10: a refused microphone is explained, and once it is allowed the teacher gets the recording', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId, post } = await scenes.classroom('Minjun', 'Seoa');
  const { id } = await post({ ...lesson, learningContentUrl: undefined });
  const desk = await devices.signedIn(teacher, `learning/${id}`);
  await expect(shown(desk, 'No family has sent a recording yet.')).toBeVisible();
  const home = await devices.signedIn(parents[0]!, `classes/${classId}`, { permissions: [] });
  await tab(home, 'Learning').click();
  await button(home, 'Say hello').click();

  await button(home, 'Record').click();
  await expect(home.getByRole('dialog')).toContainText(/microphone/i);
  await button(home, 'Cancel').click();
  await expect(button(home, 'Stop')).toHaveCount(0);

  await home.context().grantPermissions(['microphone']);
  await button(home, 'Record').click();
  await record(home);
  await expectToPlay(home, 'Your recording');
  await button(home, 'Send recording').click();
  await expect(button(home, 'Play Minjun')).toBeVisible();
  await expectToPlay(desk, 'Minjun');

  const neighbour = await devices.signedIn(parents[1]!, `learning/${id}`);
  await expect(shown(neighbour, /^Record together with your child/)).toBeVisible();

  await expect(button(desk, 'Delete the recording of Minjun')).toHaveCount(0);
  await button(home, 'Delete the recording of Minjun').click();
  await button(home, 'Delete').click();
  await expect(shown(desk, 'No family has sent a recording yet.')).toBeVisible();
});

test('a failed upload keeps the recording, also through a restart', async ({ scenes, devices }) => {
  const { teacher, parents, post } = await scenes.classroom('Minjun');
  const { id } = await post({ ...lesson, learningContentUrl: undefined });
  const page = await devices.signedIn(parents[0]!, `learning/${id}`, { permissions: ['microphone'] });
  await button(page, 'Record').click();
  await record(page);
  await page.context().setOffline(true);
  await button(page, 'Send recording').click();
  await expect(shown(page, /^Could not reach the server/)).toBeVisible();

  await page.context().setOffline(false);
  await page.reload();
  await expect(shown(page, 'This recording has not been sent yet.')).toBeVisible();
  await expectToPlay(page, 'Your recording');
  await button(page, 'Send recording').click();
  await expect(button(page, 'Play Minjun')).toBeVisible();
  expect(await teacher.call(api.listSubmissions, { params: { id } })).toHaveLength(1);
  expect((await deviceTraces(page)).caches.join()).not.toContain('recording');
});

test('leaving in the middle of a recording asks, then closes the microphone', async ({ scenes, devices }) => {
  const { parents, classId, post } = await scenes.classroom('Minjun');
  await post({ ...lesson, learningContentUrl: undefined });
  const page = await devices.signedIn(parents[0]!, `classes/${classId}/learning`, {
    permissions: ['microphone'],
  });
  const tracks = await page.evaluateHandle(() => {
    const opened: MediaStreamTrack[] = [];
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (wanted) =>
      open(wanted).then((stream) => (opened.push(...stream.getTracks()), stream));
    return opened;
  });
  const listening = () => tracks.evaluate((opened) => opened.some(({ readyState }) => readyState === 'live'));
  await button(page, 'Say hello').click();
  await button(page, 'Record').click();
  await expect(button(page, 'Stop')).toBeVisible();
  expect(await listening()).toBe(true);
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect.poll(listening).toBe(false);
});

test('the material runs in a frame that gets neither the tokens nor the microphone', async ({
  scenes,
  devices,
}) => {
  const { parents, classId, post } = await scenes.classroom('Minjun');
  await post(lesson);
  const page = await devices.signedIn(parents[0]!, `classes/${classId}/learning`, {
    permissions: ['microphone'],
  });
  await serveMaterial(page);
  const requested = page.waitForRequest(LINK);
  await button(page, 'Say hello').click();
  const material = page.frameLocator('iframe').getByRole('heading', { name: 'Hello song' });
  await expect(material).toBeVisible();

  const headers = Object.keys(await (await requested).allHeaders());
  expect(headers.filter((name) => /authorization|cookie|referer/.test(name))).toEqual([]);
  const attempts = await material.evaluate(() =>
    Promise.all(
      [
        async () => parent.localStorage.length,
        () => navigator.mediaDevices.getUserMedia({ audio: true }),
      ].map((attempt) =>
        attempt().then(
          () => 'allowed',
          (error) => error.name,
        ),
      ),
    ),
  );
  expect(attempts).toEqual(['SecurityError', 'NotAllowedError']);
  expect(await material.evaluate(() => window.origin)).toBe(new URL(LINK).origin);
});

test('a page that refuses to be framed opens in the browser', async ({ scenes, devices }) => {
  const { parents, classId, post } = await scenes.classroom('Minjun');
  await post(lesson);
  const page = await devices.signedIn(parents[0]!, `classes/${classId}/learning`);
  await serveMaterial(page, { 'X-Frame-Options': 'DENY' });
  await button(page, 'Say hello').click();
  const opening = page.context().waitForEvent('page');
  await button(page, 'Open in browser').click();
  const opened = await opening;
  await expect(opened.getByRole('heading', { name: 'Hello song' })).toBeVisible();
  expect(await opened.evaluate(() => window.opener)).toBeNull();
});

test("a YouTube link is framed as its player, which is told the app's origin and no more", async ({
  scenes,
  devices,
  server,
}) => {
  const { parents, classId, post } = await scenes.classroom('Minjun');
  await post({ ...lesson, learningContentUrl: 'https://www.youtube.com/watch?v=abcDEF12_-3' });
  const page = await devices.signedIn(parents[0]!, `classes/${classId}/learning`);
  await page.context().route(/youtube/, (route) => route.fulfill({ body: '', contentType: 'text/html' }));
  const requested = page.waitForRequest(/youtube-nocookie\.com\/embed\/abcDEF12_-3/);
  await button(page, 'Say hello').click();
  expect(await (await requested).headerValue('referer')).toBe(`${server.url}/`);
});
