import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { Readable } from 'node:stream';
import { api } from '@school-family/contract';
import fc from 'fast-check';
import { expect, it, onTestFinished, vi } from 'vitest';
import { classFolder } from '../../src/services/export/file-names.ts';
import { exportRules } from '../../src/services/export/rules.ts';
import { answer } from '../slips/support.ts';
import { upload } from '../support/media.ts';
import { useWorld } from '../support/world.ts';
import { bystanders, markedAccount } from './marked-account.ts';
import { admit, askForMedicine, comment, leave, lesson, newClass, publish, record } from './steps.ts';
import { exportOf } from './zip.ts';

const world = useWorld();

it("holds all of the person's own and what they see as a parent, and nothing of other families", async () => {
  const others = await bystanders(world);
  const { person, texts, files: stored, kept } = await markedAccount(world, others);
  const { files, pages, json, data } = await exportOf(person);

  // A secret, what others typed about them, what is inside a file, what they took back, and another family's words.
  const leftOut = [
    'deviceToken',
    'listedName',
    'childName',
    'reportAboutThem',
    'documentText',
    'wrongName',
    'inviteeName',
    'textBeforeEdit',
    'deletedPost',
    'commentUnderPost',
  ];
  // Reports are in data.json alone.
  for (const text of [pages + texts.report, json])
    expect(
      Object.keys(texts)
        .filter((name) => !text.replace('9753-1864', '97531864').includes(texts[name]!))
        .sort(),
    ).toEqual(leftOut.toSorted());
  const originals = Object.keys(stored).filter((name) => name.endsWith('.file'));
  expect(
    originals.filter((name) => ![...files.values()].some((bytes) => bytes.equals(stored[name]!))),
  ).toEqual(['deletedPhoto.file']);
  for (const [name, list] of Object.entries(data)) expect(list, name).not.toEqual([]);
  const lists = Object.values(exportRules).filter((rule) => typeof rule === 'string');
  expect(Object.keys(data)).toEqual(expect.arrayContaining(lists));
  expect([...files.keys()]).toContainEqual(expect.stringMatching(`/현장학습 ${texts.documentName}\\.pdf$`));

  expect(json).toContain(others.notice.media[0]!.id);
  expect(json).toContain(others.sharedRecording.id);
  const { teacher, neighbour, partner, secret, neighbourChild, neighbourRecording } = others;
  const foreign = [
    teacher.phone,
    neighbour.phone,
    partner.phone,
    kept.phone,
    'Neighbour',
    'Seoa',
    'Doyun',
    'Partner in private',
  ];
  for (const text of [
    ...foreign,
    secret.id,
    secret.media[0]!.id,
    neighbourChild,
    neighbourRecording.id,
    kept.recording.id,
  ])
    expect(pages + json).not.toContain(text);

  const linked = [...files].flatMap(([name, bytes]) =>
    name.endsWith('.html')
      ? [...bytes.toString().matchAll(/(?:href|src)="(?!https:)([^"]+)"/g)].map(([, link]) =>
          path.posix.join(name, '..', decodeURIComponent(link!)),
        )
      : [],
  );
  expect(new Set([...linked, 'data.json'])).toEqual(new Set(files.keys()));
});

it('files posts by the month in Seoul, and misses none across pages', async () => {
  const { teacher, parents, classId } = await world.classroom('Minjun');
  await world.ctx.pool.query(
    `INSERT INTO "Post" (id, "classId", "authorId", kind, body, "wholeClass", "createdAt")
     SELECT gen_random_uuid(), $1, $2, 'news', 'Post ' || n || '.', true,
       (CASE WHEN n <= 200 THEN '2026-03-31T14:59:59.999Z' ELSE '2026-03-31T15:00Z' END)::timestamptz
     FROM generate_series(1, 301) n`,
    [classId, teacher.id],
  );
  const { files, data } = await exportOf(parents[0]);
  const postsIn = (month) =>
    files
      .get(`classes/1 Sunflower 5/${month}/index.html`)!
      .toString()
      .match(/Post \d+\./g);
  expect([postsIn('2026-03')!.length, postsIn('2026-04')!.length]).toEqual([200, 101]);
  expect(new Set(data.posts.map(({ body }) => body)).size).toBe(301);
});

it('keeps typed text as text, in pages and in file names', async () => {
  const typed = `<b>"x'&</b>../CON:*?.`;
  const [teacher, parent] = [await world.signIn(typed), await world.signIn(typed)];
  const classId = await newClass(teacher, typed, typed);
  const childId = await admit(teacher, classId, typed, parent);
  const learningContentUrl = 'https://notebook.example/"><b>';
  const post = await publish(teacher, classId, {
    kind: 'learning',
    title: typed,
    body: typed,
    learningContentUrl,
  });
  await comment(parent, post.id, typed);
  await record(parent, post.id, childId);
  await askForMedicine(parent, classId, childId, { medicineName: typed, dose: typed, notes: typed });

  const { files, pages, data } = await exportOf(parent, { lang: 'ko' });
  expect(pages).not.toContain('<b>');
  expect(pages).toContain('&lt;b&gt;&quot;x&#39;&amp;&lt;/b&gt;');
  expect(pages).toContain('투약 의뢰');
  expect(data.posts[0].body).toBe(typed);
  expect([...files.keys()]).toContainEqual(
    expect.stringMatching(/^classes\/1 _b__x'&__b_\.\._CON___\/\d{4}-\d\d\/index\.html$/),
  );
});

it('makes a folder name that Windows takes from any class name', () => {
  const awkward = fc.constantFrom('.', ' ', '/', '\\', ':', 'CON', '\u202e', '\u3000', '해', '👩‍🏫');
  const name = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 40 }),
    fc.string({ unit: awkward, maxLength: 40 }),
  );
  fc.assert(
    fc.property(fc.nat(500), name, (place, className) => {
      const folder = classFolder(place, className).slice('classes/'.length);
      expect(folder).toMatch(
        new RegExp(`^${place + 1}( [^<>:"/\\\\|?*\\p{C}]*[^<>:"/\\\\|?*\\p{C}. ])?$`, 'u'),
      );
      expect(Buffer.byteLength(folder)).toBeLessThan(130);
    }),
    { seed: 5, numRuns: 500 },
  );
});

it("gives a family its recording after the teacher's account has gone, and after leaving", async () => {
  const { teacher, parents, classId, childIds } = await world.classroom('Minjun', 'Seoa');
  const recording = await record(
    parents[0],
    (await lesson(teacher, classId, 'Gone with the teacher')).id,
    childIds[0],
  );
  const steps = [() => teacher.call(api.deleteMe), () => world.drainJobs(), () => leave(parents[0], classId)];
  for (const step of steps) {
    await step();
    const { files, json, data } = await exportOf(parents[0]);
    expect(files.get(data.recordings[0].file)).toHaveLength(recording.sizeBytes);
    expect(json).not.toContain('Gone with the teacher');
  }
});

it.each(['left', 'was removed'])(
  'shows no title or question that was written after the guardian %s',
  async (how) => {
    const { teacher, parents, classId, childIds, params, post } = await world.classroom('Minjun', 'Seoa');
    const slip = (prompt: string) => ({ questions: [{ prompt, type: 'text' as const }] });
    const notices = [
      await post({ slip: slip('Old') }),
      await post({ slip: slip('Old') }),
      await post({ slip: slip('Old') }),
    ];
    const song = await lesson(teacher, classId, 'Song');
    for (const [place, parent] of parents.entries()) {
      for (const { id } of notices) await answer(parent, id, childIds[place], 'Yes');
      await record(parent, song.id, childIds[place]);
    }
    const edit = ({ id }, body) => teacher.call(api.editPost, { params: { id }, body });
    await edit(notices[0], { title: 'Seen' });
    const { membershipId } = await parents[0].call(api.getClass, { params });
    await (how === 'left' ? parents[0] : teacher).call(api.removeMembership, {
      params: { ...params, membershipId },
    });
    for (const retitled of [notices[1], song]) await edit(retitled, { title: 'Zqlater' });
    await edit(notices[2], { slip: slip('Zqquestion') });

    const [former, current] = [await exportOf(parents[0]), await exportOf(parents[1])];
    const titles = ({ data }) => [...data.answers.map(({ title }) => title), data.recordings[0].postTitle];
    expect(former.pages + former.json).not.toContain('Zqquestion');
    expect(titles(former)).toEqual([how === 'left' ? 'Seen' : null, null, null]);
    expect(titles(current)).toEqual(['Seen', 'Zqlater', 'Zqlater']);
  },
);

it('names a file that storage has lost, and is cut off when storage is down', async () => {
  const { teacher, post } = await world.classroom();
  const [lost, intact] = [await upload(teacher), await upload(teacher)];
  await post({ mediaIds: [lost.id, intact.id] });
  await world.ctx.storage.remove([lost.storagePath]);
  const { files, data } = await exportOf(teacher);
  const [lostFile, intactFile] = data.posts[0].media.map(({ file }) => file);
  expect(files.get('missing.txt')!.toString()).toContain(lostFile);
  expect(files.get(intactFile)).toHaveLength(intact.sizeBytes);

  const read = vi.spyOn(world.ctx.storage, 'read').mockRejectedValue(new Error('Storage is down'));
  onTestFinished(() => read.mockRestore());
  await expect(teacher.fetch(api.exportMyData).then((response) => response.arrayBuffer())).rejects.toThrow();
  await expect.poll(() => world.logLines.join()).toContain('request failed');
});

async function largeExport() {
  const { teacher, post } = await world.classroom();
  const mediaIds: string[] = [];
  for (let count = 0; count < 4; count++) {
    const { id, storagePath } = await upload(teacher);
    await world.ctx.storage.put(storagePath, Readable.from([randomBytes(24e6)]), 24e6);
    mediaIds.push(id);
  }
  await post({ mediaIds });
  const read = vi.spyOn(world.ctx.storage, 'read');
  onTestFinished(() => read.mockRestore());
  const response = await teacher.fetch(api.exportMyData);
  await expect.poll(() => read.mock.settledResults.length).toBeGreaterThan(0);
  return { teacher, response, opened: () => read.mock.settledResults.map(({ value }) => value as Readable) };
}

it('reads no further than the download has come, and closes its file when that stops', async () => {
  const { response, opened } = await largeExport();
  await response.body!.cancel();
  await expect.poll(() => opened().every(({ destroyed }) => destroyed)).toBe(true);
  expect(opened().length).toBeLessThan(4);
});

it('ends a download that is under way when the account is deleted', async () => {
  const { teacher, response } = await largeExport();
  await teacher.call(api.deleteMe);
  await expect(response.arrayBuffer()).rejects.toThrow();
});

it('refuses the eleventh in an hour', async () => {
  const person = await world.signIn();
  for (let count = 0; count < 10; count++) await exportOf(person);
  expect(await person.attempt(api.exportMyData)).toMatchObject({
    status: 429,
    error: { code: 'too_many_exports' },
  });
});
