import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { api } from '@school-family/contract';
import ExcelJS from 'exceljs';
import { pdf, uploadDocument } from '../../backend/test/support/documents.ts';
import { attachDocument, choose } from '../support/posts.ts';
import { button, expect, field, shown, tab, test } from '../support/test.ts';
import { deviceTraces, savedCopyHolds } from '../support/traces.ts';

const NAME = '[가정통신문] 현장체험학습_안내.pdf';
const notice = Buffer.from(pdf([['현장체험학습 안내', '장소: 시립 식물원'], ['참가 동의서']]));
const A4_AT_200_DPI = 1650;

const widestPictureIn = (place: Locator) =>
  place
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) => Math.max(...images.map((image) => image.naturalWidth)));
const expectWholePage = (place: Locator) =>
  expect.poll(() => widestPictureIn(place)).toBeGreaterThan(A4_AT_200_DPI);
const keptDocuments = async (page: Page) =>
  (await deviceTraces(page)).caches.filter((name) => name.startsWith('document-'));

async function drop(page: Page, name: string, bytes: Buffer) {
  const dataTransfer = await page.evaluateHandle(
    (file) => {
      const dragged = new DataTransfer();
      dragged.items.add(new File([new Uint8Array(file.bytes)], file.name));
      return dragged;
    },
    { name, bytes: [...bytes] },
  );
  await field(page, 'Message').dispatchEvent('dragenter', { dataTransfer });
  await expect(shown(page, 'Drop to attach')).toBeInViewport();
  await field(page, 'Message').dispatchEvent('drop', { dataTransfer });
}

test('a dropped PDF names the notice and is previewed, and a parent reads, zooms and saves it', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, classId } = await scenes.classroom('Minjun');
  const desk = await devices.signedIn(teacher, `classes/${classId}`);
  await button(desk, 'New post').click();
  await choose(desk, 'Notice');
  // As a Mac spells it.
  await drop(desk, NAME.normalize('NFD'), notice);
  await expect(field(desk, 'Title')).toHaveValue('[가정통신문] 현장체험학습 안내');
  await button(desk, 'Page 2 of 2').click();
  await expectWholePage(desk.getByRole('img', { name: 'Page 2 of 2' }));
  await button(desk, 'Close').click();
  await button(desk, 'Send').click();

  const home = await devices.signedIn(parents[0]!, `classes/${classId}`);
  const cover = home.getByRole('img', { name: `First page of ${NAME}` });
  await expect.poll(() => widestPictureIn(cover)).toBeGreaterThan(0);
  await cover.click();
  for (const page of [1, 2]) await expectWholePage(button(home, `Page ${page} of 2`));
  await tab(home, 'Read as text').click();
  await expect(shown(home, /시립 식물원/)).toBeVisible();
  await tab(home, 'Pages').click();

  await button(home, 'Page 1 of 2').click();
  const slide = home.getByTestId('viewer-slide');
  await slide.dblclick();
  await expect.poll(async () => (await slide.boundingBox())!.width).toBeGreaterThan(900);
  await home.keyboard.press('ArrowRight');
  await expect(shown(home, '2 / 2')).toBeVisible();
  const [saved] = await Promise.all([home.waitForEvent('download'), button(home, 'Save file').click()]);
  expect(saved.suggestedFilename()).toBe(NAME);
  expect(notice.equals(await readFile(await saved.path()))).toBe(true);
  await expect(shown(home, /^Look in your browser's downloads/)).toBeVisible();
});

test('each refusal names its cause in view, and the draft stays', async ({ scenes, devices }) => {
  const { teacher, classId } = await scenes.classroom();
  const page = await devices.signedIn(teacher, `classes/${classId}/compose`, {
    viewport: { width: 320, height: 568 },
  });
  await field(page, 'Title').fill('My own title');
  await attachDocument(page, 'cut.pdf', notice.subarray(0, 60));
  await expect(shown(page, /^This document is damaged/)).toBeInViewport();
  await button(page, 'Remove cut.pdf').click();

  const workbook = new ExcelJS.Workbook();
  workbook.addWorksheet('Menu').addRow(['Rice']);
  await attachDocument(page, 'menu.xlsx', Buffer.from(await workbook.xlsx.writeBuffer()));
  await expect(shown(page, /Send it as a PDF/)).toBeVisible();

  await attachDocument(page, 'forms.zip', notice);
  await expect(shown(page, /^forms.zip: This kind of file cannot be attached/)).toBeInViewport();
  await expect(field(page, 'Title')).toHaveValue('My own title');
  await button(page, 'Send').click();
  await expect(page.getByRole('dialog')).toContainText('forms.zip');
  await button(page, 'Send without').click();
  await expect
    .poll(async () => (await teacher.call(api.listPosts, { params: { id: classId } })).data)
    .toMatchObject([{ title: 'My own title', documents: [{ name: 'menu.xlsx' }] }]);
});

test('an opened document reads after a restart with no network, and leaves with its post or class', async ({
  scenes,
  devices,
}) => {
  const { teacher, parents, params, post } = await scenes.classroom('Minjun');
  const send = async (title: string) =>
    post({ title, mediaIds: [(await uploadDocument(teacher, notice, NAME)).id] });
  const [trip, other] = [await send('Trip'), await send('Other')];
  const page = await devices.signedIn(parents[0]!, `posts/${other.id}`);
  await expectWholePage(button(page, 'Page 2 of 2'));
  await page.goto(`posts/${trip.id}`);
  for (const number of [1, 2]) await expectWholePage(button(page, `Page ${number} of 2`));
  await savedCopyHolds(page, 'Trip');

  await page.context().setOffline(true);
  await page.reload();
  for (const number of [1, 2]) await expectWholePage(button(page, `Page ${number} of 2`));
  await tab(page, 'Read as text').click();
  await expect(shown(page, '참가 동의서')).toBeVisible();

  await teacher.call(api.deletePost, { params: { id: other.id } });
  expect(await keptDocuments(page)).toHaveLength(2);
  await page.context().setOffline(false);
  await expect.poll(() => keptDocuments(page)).toEqual([`document-${trip.documents[0]!.id}`]);
  const { membershipId } = await parents[0]!.call(api.getClass, { params });
  await teacher.call(api.removeMembership, { params: { ...params, membershipId } });
  await expect.poll(() => keptDocuments(page)).toEqual([]);
});
