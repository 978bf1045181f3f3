import { api } from '@school-family/contract';
import { Directory, Paths } from 'expo-file-system';
import fc from 'fast-check';
import { typeOfFile } from '@/features/media/device/typeOfFile';
import { safeFileName, unusedFileName } from '@/lib/files/fileNames';
import { saveFile } from '@/lib/files/saveFile';
import { phone } from '../support/device';
import { signIn } from '../support/render';
import { fakeServer } from '../support/server';

const notice = { url: '/answers', name: '[안내] 소풍 100%.xlsx', needsSignIn: true };
const folder = new Directory(Paths.document, 'picked');
const savedNames = () =>
  folder
    .list()
    .map(({ name }) => name)
    .sort();

beforeEach(async () => {
  await signIn();
  folder.create();
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);
});
afterEach(() => folder.delete());

it('saves under a Korean name with brackets, replaces no file, and keeps no copy', async () => {
  expect([await saveFile(notice), await saveFile(notice)]).toEqual(['saved', 'saved']);
  expect(savedNames()).toEqual(['[안내] 소풍 100% (2).xlsx', '[안내] 소풍 100%.xlsx']);
  expect(Paths.cache.list()).toEqual([]);
});

it('renews an expired token, and saves nothing of a refusal', async () => {
  fakeServer.on(api.refreshTokens, () => ({ accessToken: 'access-2', refreshToken: 'refresh-2' }));
  phone.answerDownload = async () => ({ status: phone.downloads.length === 1 ? 401 : 404, body: '' });
  await expect(saveFile(notice)).rejects.toMatchObject({ code: 'not_found' });
  expect(phone.downloads.map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer access-1',
    'Bearer access-2',
  ]);
  expect([savedNames(), Paths.cache.list()]).toEqual([[], []]);
});

it('ends when it is cancelled, although Android never says that it has', async () => {
  const request = new AbortController();
  phone.answerDownload = () => new Promise(() => request.abort());
  await expect(saveFile(notice, { signal: request.signal })).rejects.toThrow();
  expect(savedNames()).toEqual([]);
});

it('makes of any name one that stays in its folder, fits, and is not taken', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300, size: 'max' }), (stem) => {
      const name = safeFileName(`../${stem}.hwp`);
      const next = unusedFileName(name, [name.normalize('NFD')]);
      expect(name).toMatch(/^[^./\\][^/\\]*\.hwp$/);
      expect(next).not.toBe(name);
      expect(Buffer.byteLength(next)).toBeLessThanOrEqual(255);
    }),
    { seed: 12 },
  );
});

it.each([
  ['안내.HWP', '', 'document', 'document'],
  ['안내.pdf', 'application/pdf', 'gallery', 'document'],
  ['IMG_1.HEIC', '', 'document', 'photo'],
  ['clip', 'video/mp4', 'document', 'video'],
  ['setup.exe', '', 'document', 'document'],
] as const)('takes %s (%s) from the %s picker as a %s', (name, mimeType, source, type) => {
  expect(typeOfFile(name, mimeType, source)).toBe(type);
});
