import { randomUUID } from 'node:crypto';
import { utimes } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { api, DRAFT_UPLOAD_DAYS } from '@school-family/contract';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { DAY, HOUR } from '../../src/lib/clock.ts';
import { transact } from '../../src/services/change.ts';
import { eraseMedia, removeErasedFiles, removeErasedFilesJob } from '../../src/services/media/erase.ts';
import { fileKey } from '../../src/services/media/files.ts';
import { sweepMediaJob, sweepStrayFilesJob } from '../../src/services/media/sweep.service.ts';
import { listed } from '../storage/storage-suite.ts';
import { announce, download, fileForm, photo, upload } from '../support/media.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();
afterEach(() => vi.restoreAllMocks());

const erase = (...ids: string[]) => transact(world.ctx, (change) => eraseMedia(change, ids));
const storageDown = () =>
  vi.spyOn(world.ctx.storage, 'remove').mockRejectedValue(new Error('Storage is down'));

async function remainsOf(id: string) {
  const files = (await listed(world.ctx.storage)).filter(({ key }) => key.includes(id)).length;
  return { rows: await world.ctx.prisma.media.count({ where: { id } }), files };
}
const NOTHING = { rows: 0, files: 0 };
const WHOLE_PHOTO = { rows: 1, files: 2 };

describe('erasing', () => {
  it('takes the row at once and the files by a job, and can be repeated', async () => {
    const teacher = await world.signIn();
    const [gone, kept] = [await upload(teacher), await upload(teacher)];
    await erase(gone.id, randomUUID());
    await erase(gone.id);
    expect((await download(world, gone.url)).status).toBe(404);
    await world.drainJobs();
    expect([await remainsOf(gone.id), await remainsOf(kept.id)]).toEqual([NOTHING, WHOLE_PHOTO]);
    expect(await world.ctx.prisma.mediaErasure.count()).toBe(0);
  });

  it('touches no file when its transaction fails', async () => {
    const { id } = await upload(await world.signIn());
    await expect(
      transact(world.ctx, (change) =>
        eraseMedia(change, [id]).then(() => Promise.reject(new Error('Late failure'))),
      ),
    ).rejects.toThrow('Late');
    await removeErasedFiles(world.ctx);
    expect(await remainsOf(id)).toEqual(WHOLE_PHOTO);
  });

  it('outlasts a storage outage, even once its job has run out of retries', async () => {
    const { id } = await upload(await world.signIn());
    const outage = storageDown();
    await erase(id);
    await expect(removeErasedFiles(world.ctx)).rejects.toThrow('down');
    await world.ctx.pool.query('DELETE FROM pgboss.job');
    outage.mockRestore();
    await world.runJob(removeErasedFilesJob);
    expect(await remainsOf(id)).toEqual(NOTHING);
  });

  it.each([false, true])(
    'leaves nothing of an upload that it overtakes (storage then down: %s)',
    async (outage) => {
      const teacher = await world.signIn();
      const params = await announce(teacher, 'photo', 1);
      const { storage } = world.ctx;
      const put = storage.put.bind(storage);
      vi.spyOn(storage, 'put').mockImplementationOnce(async (...file) => {
        await erase(params.uploadId);
        await removeErasedFiles(world.ctx);
        if (outage) storageDown();
        await put(...file);
      });
      const { status } = await teacher.attempt(api.putUpload, { params, body: fileForm(await photo()) });
      expect(status).toBe(outage ? 503 : 404);
      vi.restoreAllMocks();
      if (outage) await world.runJob(removeErasedFilesJob);
      expect(await remainsOf(params.uploadId)).toEqual(NOTHING);
    },
  );

  it('follows a discard, an edit and a new avatar, and the last two are journalled', async () => {
    const { teacher, post } = await world.classroom();
    const [discarded, dropped, kept, added, oldFace, newFace] = (
      await Promise.all([1, 2, 3, 4, 5, 6].map(() => upload(teacher)))
    ).map(({ id }) => id);
    const journalled = vi.spyOn(world.ctx.journal, 'append');
    const { id } = await post({ mediaIds: [dropped, kept] });
    await teacher.call(api.discardUpload, { params: { uploadId: discarded } });
    expect((await teacher.attempt(api.discardUpload, { params: { uploadId: kept } })).status).toBe(409);
    const edited = await teacher.call(api.editPost, { params: { id }, body: { mediaIds: [added, kept] } });
    expect(edited.media.map((item) => item.id)).toEqual([added, kept]);
    for (const avatarMediaId of [oldFace, newFace, newFace])
      await teacher.call(api.updateMe, { body: { avatarMediaId } });

    await world.drainJobs();
    for (const mediaId of [discarded, dropped, oldFace]) expect(await remainsOf(mediaId)).toEqual(NOTHING);
    for (const mediaId of [kept, added, newFace]) expect(await remainsOf(mediaId)).toEqual(WHOLE_PHOTO);
    const journal = JSON.stringify(journalled.mock.calls);
    expect([dropped, oldFace, kept, newFace].map((mediaId) => journal.includes(mediaId))).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });
});

describe('the sweep', () => {
  it("takes unused uploads after a day, at any stage, and a teacher's finished ones after two weeks", async () => {
    const { teacher, post } = await world.classroom();
    const unused = await upload(await world.signIn());
    const [inDraft, posted, avatar] = [await upload(teacher), await upload(teacher), await upload(teacher)];
    const [announced, stored] = [await announce(teacher, 'photo', 1), await announce(teacher, 'photo', 1)];
    await teacher.call(api.putUpload, { params: stored, body: fileForm(await photo()) });
    await post({ mediaIds: [posted.id] });
    await teacher.call(api.updateMe, { body: { avatarMediaId: avatar.id } });
    await world.advance(23 * HOUR);
    await world.runJob(sweepMediaJob);
    expect(await remainsOf(unused.id)).toEqual(WHOLE_PHOTO);

    await world.advance(HOUR);
    await world.runJob(sweepMediaJob);
    for (const id of [unused.id, announced.uploadId, stored.uploadId])
      expect(await remainsOf(id)).toEqual(NOTHING);
    expect(await remainsOf(inDraft.id)).toEqual(WHOLE_PHOTO);

    await world.advance((DRAFT_UPLOAD_DAYS - 1) * DAY);
    await world.runJob(sweepMediaJob);
    expect(await remainsOf(inDraft.id)).toEqual(NOTHING);
    for (const { id } of [posted, avatar]) expect(await remainsOf(id)).toEqual(WHOLE_PHOTO);
  });

  it("takes a deleted post's rows and files after a day, and leaves a family its recording", async () => {
    const { teacher, parents, childIds, post } = await world.classroom('Minjun');
    const { id, media } = await post({ kind: 'learning', mediaIds: [(await upload(teacher)).id] });
    const recording = await upload(parents[0], 'audio');
    await parents[0].call(api.createSubmission, {
      params: { id },
      body: { childId: childIds[0], mediaId: recording.id },
    });
    await parents[0].call(api.createComment, { params: { id }, body: { body: 'Done' } });
    await teacher.call(api.deletePost, { params: { id } });
    await world.advance(DAY);
    await world.runJob(sweepMediaJob);

    const { prisma } = world.ctx;
    expect(await remainsOf(media[0].id)).toEqual(NOTHING);
    expect([
      await prisma.post.count({ where: { id } }),
      await prisma.comment.count({ where: { postId: id } }),
    ]).toEqual([0, 0]);
    expect(await remainsOf(recording.id)).toEqual({ rows: 1, files: 1 });
    expect(await prisma.submission.findUnique({ where: { mediaId: recording.id } })).toMatchObject({
      postId: null,
    });
  });

  it('takes files with no row, but not those from before this database or of another program', async () => {
    const kept = await upload(await world.signIn());
    const [stray, older] = [randomUUID(), randomUUID()];
    for (const key of [fileKey(stray, 'file'), fileKey(older, 'file'), 'notes.txt'])
      await world.ctx.storage.put(key, Readable.from([Buffer.from('a')]), 1);
    await utimes(path.join(world.dataDir, 'media', fileKey(older, 'file')), 0, 0);
    await world.runJob(sweepStrayFilesJob);
    expect([await remainsOf(stray), await remainsOf(older), await remainsOf(kept.id)]).toEqual([
      NOTHING,
      { rows: 0, files: 1 },
      WHOLE_PHOTO,
    ]);
    expect(await listed(world.ctx.storage, 'notes.txt')).toHaveLength(1);
  });
});
