import { api, type AlbumItem } from '@school-family/contract';
import { expect, it } from 'vitest';
import type { Client } from '../support/client.ts';
import { download, upload } from '../support/media.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();

async function wholeAlbum(viewer: Client, params: Record<string, string>, limit = 100) {
  const items: AlbumItem[] = [];
  let cursor: string | null | undefined;
  do {
    const page = await viewer.call(api.listAlbum, { params, query: { limit, cursor } });
    items.push(...page.data);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);

it('lists photos and videos, newest post first and in the order chosen, at any page size', async () => {
  const { teacher, parents, params, post } = await world.classroom('Minjun');
  const publish = async (...types) =>
    post({ mediaIds: idsOf(await Promise.all(types.map((type) => upload(teacher, type)))) });
  const posts = [
    await publish('photo', 'audio', 'video', 'photo'),
    await publish(),
    await publish('audio'),
    await publish('photo'),
    await publish('photo', 'photo'),
  ];
  const pictures = (ordered: typeof posts) =>
    idsOf(ordered.flatMap(({ media }) => media.filter(({ type }) => type !== 'audio')));
  for (const limit of [1, 2, 3, 6, 100])
    expect(idsOf(await wholeAlbum(parents[0], params, limit))).toEqual(pictures(posts.toReversed()));

  const [newest] = await wholeAlbum(parents[0], params);
  expect(newest).toMatchObject({ postId: posts[4].id, postedAt: posts[4].createdAt });
  expect((await download(world, newest.thumbUrl)).status).toBe(200);

  await world.ctx.prisma.post.updateMany({
    where: { classId: params.id },
    data: { createdAt: posts[0].createdAt },
  });
  const byId = posts.toSorted((a, b) => (a.id < b.id ? 1 : -1));
  expect(idsOf(await wholeAlbum(parents[0], params, 2))).toEqual(pictures(byId));
});

it('holds only what the viewer can see, and loses a deleted post for everyone', async () => {
  const { teacher, parents, childIds, params, post } = await world.classroom('Minjun', 'Seoa');
  const [shared, chosen] = idsOf([await upload(teacher), await upload(teacher)]);
  const { id } = await post({ mediaIds: [shared] });
  await post({ mediaIds: [chosen], audienceChildIds: [childIds[0]] });
  const albums = () =>
    Promise.all([teacher, ...parents].map(async (viewer) => idsOf(await wholeAlbum(viewer, params))));
  expect(await albums()).toEqual([[chosen, shared], [chosen, shared], [shared]]);
  await teacher.call(api.deletePost, { params: { id } });
  expect(await albums()).toEqual([[chosen], [chosen], []]);
});

it('carries on from a cursor whose post has been deleted', async () => {
  const { teacher, params, post } = await world.classroom();
  const older = await post({ mediaIds: [(await upload(teacher)).id] });
  const { id } = await post({ mediaIds: idsOf([await upload(teacher), await upload(teacher)]) });
  const { nextCursor: cursor } = await teacher.call(api.listAlbum, { params, query: { limit: 1 } });
  await teacher.call(api.deletePost, { params: { id } });
  expect(idsOf((await teacher.call(api.listAlbum, { params, query: { cursor } })).data)).toEqual(
    idsOf(older.media),
  );
});
