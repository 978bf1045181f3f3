import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { DAY } from '../../src/lib/clock.ts';
import { sweepMediaJob, sweepStrayFilesJob } from '../../src/services/media/sweep.service.ts';
import { listed } from '../storage/storage-suite.ts';
import type { Client } from '../support/client.ts';
import { pdf, uploadDocument } from '../support/documents.ts';
import { download, upload } from '../support/media.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();
const notice = pdf([['안내']]);

const statusesOf = (links: (string | null)[]) =>
  Promise.all(links.map(async (link) => (await download(world, link)).status));
const filesOf = async (id: string) =>
  (await listed(world.ctx.storage)).filter(({ key }) => key.includes(id)).length;

async function linksOf(viewer: Client, id: string) {
  const { url, thumbUrl, pages } = await viewer.call(api.getDocument, { params: { id } });
  return [url, thumbUrl, pages[0].url];
}

async function deleteAndSweep(teacher: Client, id: string) {
  await teacher.call(api.deletePost, { params: { id } });
  await world.advance(DAY);
  for (const job of [sweepMediaJob, sweepStrayFilesJob]) await world.runJob(job);
}

it("is its uploader's alone until it is posted, and then its audience's, and never the album's", async () => {
  const { teacher, parents, childIds, params, post } = await world.classroom('민준', '서아');
  const [{ id }, picture] = [await uploadDocument(teacher, notice), await upload(teacher)];
  const whoSees = () =>
    Promise.all(
      [teacher, ...parents].map(
        async (person) => (await person.attempt(api.getDocument, { params: { id } })).status,
      ),
    );
  expect(await whoSees()).toEqual([200, 404, 404]);

  const posted = await post({ mediaIds: [id, picture.id], audienceChildIds: [childIds[0]] });
  expect(posted).toMatchObject({
    media: [{ id: picture.id }],
    documents: [{ id, name: '가정통신문.pdf', pageCount: 1 }],
  });
  expect(await whoSees()).toEqual([200, 200, 404]);
  expect((await parents[0].call(api.listAlbum, { params })).data).toMatchObject([{ id: picture.id }]);
  expect((await teacher.attempt(api.getDocument, { params: { id: picture.id } })).status).toBe(404);

  const links = await linksOf(parents[0], id);
  expect(await statusesOf([...links, links[2]!.replace('/1?', '/2?'), links[2]!.split('?')[0]])).toEqual([
    200, 200, 200, 404, 404,
  ]);
  await parents[0].call(api.signOut);
  expect(await statusesOf(links)).toEqual([404, 404, 404]);
});

it.each(['an edit', 'its post', "its uploader's account"])(
  'goes with %s: links, files and text',
  async (ending) => {
    const { teacher, parents, post } = await world.classroom('민준');
    const { id } = await uploadDocument(teacher, notice);
    const params = { id: (await post({ mediaIds: [id] })).id };
    const links = await linksOf(parents[0], id);
    expect(await filesOf(id)).toBe(3);

    if (ending === 'an edit') await teacher.call(api.editPost, { params, body: { mediaIds: [] } });
    else if (ending === 'its post') await deleteAndSweep(teacher, params.id);
    else await teacher.call(api.deleteMe);
    expect(await statusesOf(links)).toEqual([404, 404, 404]);
    await world.drainJobs();
    expect([
      await filesOf(id),
      await world.ctx.prisma.documentContent.count({ where: { mediaId: id } }),
    ]).toEqual([0, 0]);
  },
);

it('is stored once for several classes and later posts, until the last of them is deleted', async () => {
  const { teacher, post } = await world.classroom();
  const other = await teacher.call(api.createClass, { body: { name: '달님반' } });
  const { id } = await uploadDocument(teacher, notice);
  const first = await post({ mediaIds: [id], otherClassIds: [other.id] });
  const [second] = (await teacher.call(api.listPosts, { params: { id: other.id } })).data;
  const reused = await teacher.call(api.copyUpload, { params: { id: second.documents[0].id } });
  const third = await post({ mediaIds: [reused.id] });

  await deleteAndSweep(teacher, first.id);
  expect(await statusesOf(await linksOf(teacher, second.documents[0].id))).toEqual([200, 200, 200]);
  await deleteAndSweep(teacher, second.id);
  expect(await statusesOf(await linksOf(teacher, reused.id))).toEqual([200, 200, 200]);
  expect([await filesOf(id), await filesOf(reused.id)]).toEqual([3, 0]);
  await deleteAndSweep(teacher, third.id);
  expect(await filesOf(id)).toBe(0);
});
