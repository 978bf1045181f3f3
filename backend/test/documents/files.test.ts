import { api, limits, titleFromFileName } from '@school-family/contract';
import CFB from 'cfb';
import fc from 'fast-check';
import JSZip from 'jszip';
import { beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { AppError } from '../../src/lib/app-error.ts';
import { MINUTE } from '../../src/lib/clock.ts';
import { awaitOrLeaveRunning } from '../../src/services/media/long-work.ts';
import { listed } from '../storage/storage-suite.ts';
import type { Client } from '../support/client.ts';
import { announceDocument, attemptDocument, uploadDocument } from '../support/documents.ts';
import { hwp } from '../support/hwp.ts';
import { download, fileForm, photo } from '../support/media.ts';
import { pdfOf, textAt } from '../support/pdf.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();
let teacher: Client;
beforeAll(async () => void ({ teacher } = await world.classroom()));

const page = { size: [72, 72] as [number, number], content: textAt(5, 30, '안내') };
const notice = pdfOf([page]);

function zipOf(...names: string[]) {
  return names
    .reduce((zip, name) => zip.file(name, '<a/>'), new JSZip())
    .generateAsync({ type: 'nodebuffer' });
}

function compoundOf(name: string): Buffer {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, name, Buffer.alloc(100));
  return Buffer.from(CFB.write(container, { type: 'buffer' }));
}

const password = `<${'ab'.repeat(32)}>`;
const lockedPdf = pdfOf([page], {
  trailer: `/ID[<01><01>]/Encrypt<</Filter/Standard/V 1/R 2/P -44/O${password}/U${password}>>`,
});

it.each([
  ['locked.pdf', 'document_locked', lockedPdf],
  ['locked.hwp', 'document_locked', hwp([['안내']], { password: 'secret' })],
  ['locked.hwpx', 'document_locked', hwp([['안내']], { password: 'secret', format: 'hwpx' })],
  ['locked.xlsx', 'document_locked', compoundOf('EncryptedPackage')],
  ['cut.pdf', 'document_damaged', notice.subarray(0, 300)],
  ['cut in its last page.pdf', 'document_damaged', notice.subarray(0, notice.lastIndexOf('Tj'))],
  ['cut.hwp', 'document_damaged', hwp([['안내']]).subarray(0, 1500)],
  ['cut.hwpx', 'document_damaged', hwp([['안내']], { format: 'hwpx' }).subarray(0, 3000)],
  ['empty.pdf', 'document_damaged', pdfOf([])],
  ['long.pdf', 'document_too_many_pages', pdfOf(Array(limits.documentPages + 1).fill(page))],
  ['photo.pdf', 'document_mislabelled', await photo()],
  ['page.hwp', 'document_mislabelled', Buffer.from('<html><script>alert(1)</script></html>')],
  ['pdf.docx', 'document_mislabelled', notice],
  ['archive.zip', 'document_unsupported', await zipOf('a.txt')],
  ['macros.docm', 'document_unsupported', await zipOf('word/document.xml', 'word/vbaProject.bin')],
])('%s is refused as %s, and nothing of it is stored', async (name, code, bytes) => {
  const { error, uploadId } = await attemptDocument(teacher, bytes, name);
  expect(error?.code).toBe(code);
  expect((await listed(world.ctx.storage)).filter(({ key }) => key.includes(uploadId))).toEqual([]);
});

it.each([
  ['신청서.docx', await zipOf('word/document.xml')],
  ['식단표.xlsx', await zipOf('xl/workbook.xml')],
  ['설명회.pptx', await zipOf('ppt/presentation.xml')],
  ['신청서.doc', compoundOf('WordDocument')],
  ['식단표.xls', compoundOf('Workbook')],
  ['설명회.ppt', compoundOf('PowerPoint Document')],
])('%s has no pages, and is downloaded as it was sent', async (name, bytes) => {
  const { id, url } = await uploadDocument(teacher, bytes, name);
  expect(await teacher.call(api.getDocument, { params: { id } })).toMatchObject({
    name,
    pageCount: 0,
    pages: [],
    thumbUrl: null,
  });
  expect((await download(world, url)).bytes).toEqual(bytes);
});

it('serves the original only as a download, under its Korean name', async () => {
  const { headers, bytes } = await download(
    world,
    (await uploadDocument(teacher, notice, '봄 소풍.pdf'.normalize('NFD'))).url,
  );
  expect(headers.get('content-disposition')).toMatch(/^attachment;/);
  expect(headers.get('content-disposition')).toContain(
    `filename*=UTF-8''${encodeURIComponent('봄 소풍.pdf')}`,
  );
  expect([headers.get('content-type'), bytes]).toEqual(['application/pdf', notice]);
});

it.each([
  ['안내문', '안내문.pdf'],
  ['안내문.PDF', '안내문.pdf'],
  ['2027.4.9 안내', '2027.4.9 안내.pdf'],
  ['../3/4 "안내"\n.pdf', '_3_4 _안내_.pdf'],
  ['안내\u202efdp.exe', '안내fdp.exe.pdf'],
  [`${'가'.repeat(200)}.pdf`, `${'가'.repeat(73)}.pdf`],
])('keeps the name %j as %j', async (given, kept) => {
  expect((await uploadDocument(teacher, notice, given)).name).toBe(kept);
});

it('takes an HWPX file that was named .hwp, as Hangul does', async () => {
  expect(await uploadDocument(teacher, hwp([['안내']], { format: 'hwpx' }), '안내.hwp')).toMatchObject({
    name: '안내.hwpx',
    pageCount: 1,
  });
});

it.each([
  ['현장체험학습_안내 (1).hwp', '현장체험학습 안내'],
  ['4월+급식+안내.hwp.pdf', '4월 급식 안내'],
  ['1+1 행사 안내.pdf'.normalize('NFD'), '1+1 행사 안내'],
])('makes a title of %j', (name, title) => {
  expect(titleFromFileName(name)).toBe(title);
});

it('answers the upload of a slow document, and completes it once its pages are made', async () => {
  let goOn = () => {};
  const { storage } = world.ctx;
  const put = storage.put.bind(storage);
  const slow = vi
    .spyOn(storage, 'put')
    .mockImplementationOnce((...file) =>
      new Promise<void>((resolve) => (goOn = resolve)).then(() => put(...file)),
    );
  onTestFinished(() => slow.mockRestore());
  const params = await announceDocument(teacher, notice, '안내.pdf');
  const complete = () => teacher.attempt(api.completeUpload, { body: params });

  await teacher.call(api.putUpload, { params, body: fileForm(notice) });
  expect(await complete()).toMatchObject({
    status: 409,
    error: { code: 'document_processing', retryAfterSec: 1 },
  });
  await expect.poll(() => slow.mock.calls.length).toBe(1);
  goOn();
  await expect.poll(complete).toMatchObject({ data: { pageCount: 1 } });
  expect((await download(world, (await complete()).data.url)).bytes).toEqual(notice);
});

it('reports a refusal that comes after the upload was answered', async () => {
  const body = await announceDocument(teacher, notice, '안내.pdf');
  let refuse = (_: Error) => {};
  await awaitOrLeaveRunning(world.ctx, body.uploadId, new Promise((_, reject) => (refuse = reject)));
  refuse(new AppError('media_too_complex'));
  await expect
    .poll(async () => (await teacher.attempt(api.completeUpload, { body })).error.code)
    .toBe('media_too_complex');
});

it('asks for the file again once the server that was working on it has died', async () => {
  const body = await announceDocument(teacher, notice, '안내.pdf');
  await world.ctx.prisma.media.update({
    where: { id: body.uploadId },
    data: { busyUntil: world.ctx.clock.now() },
  });
  await world.advance(MINUTE);
  expect((await teacher.attempt(api.completeUpload, { body })).error.code).toBe('media_not_ready');
  await teacher.call(api.putUpload, { params: body, body: fileForm(notice) });
  await expect
    .poll(() => teacher.attempt(api.completeUpload, { body }))
    .toMatchObject({ data: { pageCount: 1 } });
});

it('takes or refuses documents with bytes changed at random, and goes on working', async () => {
  const changes = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 12 });
  const property = fc.asyncProperty(
    fc.constantFrom(notice, notice, hwp([['안내']])),
    changes,
    async (original, edits) => {
      const bytes = Buffer.from(original);
      for (const [at, value] of edits) bytes[at % bytes.length] = value;
      expect([200, 400, 413]).toContain((await attemptDocument(teacher, bytes, '안내')).status);
    },
  );
  await fc.assert(property, { seed: 12, numRuns: 24 });
  expect((await uploadDocument(teacher, notice)).pageCount).toBe(1);
});
