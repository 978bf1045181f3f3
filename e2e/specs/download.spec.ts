import { readFile } from 'node:fs/promises';
import { api } from '@school-family/contract';
import JSZip from 'jszip';
import { pdf, uploadDocument } from '../../backend/test/support/documents.ts';
import { upload } from '../../backend/test/support/media.ts';
import { confirmDeletion, expectReceiptAndNoTraces } from '../support/deletion.ts';
import { button, expect, field, shown, test, viewports } from '../support/test.ts';
import { allStoredText } from '../support/traces.ts';
import { stringsIn } from '../support/wording.ts';

test('a family that transfers is told, and downloads a month with its photo and document', async ({
  devices,
  scenes,
}) => {
  const { teacher, parents, childIds, params, post } = await scenes.classroom('김민준');
  await post({ mediaIds: [(await upload(teacher)).id, (await uploadDocument(teacher)).id] });
  await teacher.call(api.removeChild, { params: { ...params, childId: childIds[0]! } });
  const page = await devices.signedIn(parents[0]!, 'inbox', { language: 'ko', viewport: viewports.small });
  await button(page, /30일 안에 내려받으세요/).click();
  await expect(page.getByRole('group', { name: 'Sunflower 5' })).toContainText(
    /까지 받을 수 있어요.*사진 1장/,
  );
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, /^Sunflower 5 .*월 내려받기/).click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^school-family-Sunflower 5-\d{4}-\d\d\.zip$/);
  const zip = await JSZip.loadAsync(await readFile(await download.path()), { checkCRC32: true });
  expect(zip.file(/\.jpg$|\/가정통신문\.pdf$/)).toHaveLength(2);
  await expect(shown(page, /^파일이 저장되었는지는 여기서 알 수 없어요/)).toBeInViewport();
});

test("a messenger's browser, with no downloads and no service worker, claims no save and is still wiped", async ({
  devices,
  scenes,
}) => {
  const { parents } = await scenes.classroom('김민준');
  const page = await devices.signedIn(parents[0]!, '/privacy', { language: 'ko' });
  const warnings: string[] = [];
  page.on('console', (message) => message.text().includes('wipe') && warnings.push(message.text()));
  await page.addInitScript(() => {
    Reflect.deleteProperty(Navigator.prototype, 'serviceWorker');
    Reflect.deleteProperty(window, 'caches');
    HTMLAnchorElement.prototype.click = () => {};
  });
  await page.goto('settings');
  await button(page, '계정과 데이터 삭제').click();
  await button(page, '내 데이터 내려받기').click();
  await expect(shown(page, /^이 브라우저가 파일을 받지 않아/)).toBeVisible({ timeout: 60_000 });
  await expect(shown(page, /^사본이 저장되었는지 확인되지 않았어요/)).toBeVisible();
  await confirmDeletion(page);
  await expectReceiptAndNoTraces(page);
  expect(warnings).toEqual([]);
});

test('nothing that the browser kept of a person is in its storage once they have deleted', async ({
  devices,
  scenes,
}) => {
  const { teacher, parents, classId, post } = await scenes.classroom('zqChild');
  const document = await uploadDocument(teacher, pdf([['zqDocumentText']]), 'zqDocumentName.pdf');
  const { id } = await post({
    body: 'zqPost',
    mediaIds: [document.id],
    slip: { questions: [{ prompt: 'zqQuestion', type: 'text' }] },
  });
  const page = await devices.signedIn(parents[0]!, `classes/${classId}`);
  const marks = async () => [...new Set((await allStoredText(page)).match(/zq[A-Z][A-Za-z]+/g))];
  await expect.poll(marks).toContain('zqPost');
  await page.goto(`posts/${id}`);
  await field(page, /zqQuestion/).fill('zqAnswer');
  await field(page, stringsIn('en').posts.comments.field).fill('zqComment');
  const typedAndRead = ['zqChild', 'zqPost', 'zqDocumentName', 'zqDocumentText', 'zqQuestion', 'zqComment'];
  await expect.poll(marks).toEqual(expect.arrayContaining(typedAndRead));

  const deleting = await page.context().newPage();
  await deleting.goto('delete-account');
  await confirmDeletion(deleting);
  await expectReceiptAndNoTraces(deleting);
  await expect(button(page, 'Get started')).toBeVisible();
  expect(await allStoredText(page)).toBe('');
});
