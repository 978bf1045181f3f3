import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/lib/clock.ts';
import { mediaLinks } from '../../src/services/media/links.ts';
import type { Client } from '../support/client.ts';
import { download, upload } from '../support/media.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();
const statusOf = async (link: string | null) => (await download(world, link)).status;

/** Whether each person's own genuine link would work, had the API ever given them one. */
function whoCanFetch(mediaId: string, people: Client[]) {
  return Promise.all(
    people.map(async ({ id: userId }) => {
      const { id: sessionId } = await world.ctx.prisma.session.findFirstOrThrow({ where: { userId } });
      const link = mediaLinks(world.ctx, { userId, sessionId }).avatar(mediaId)!;
      return (await statusOf(link.replace('/thumb', '/file'))) === 200;
    }),
  );
}

async function postedPhoto() {
  const room = await world.classroom('Minjun', 'Seoa');
  const { id } = await room.post({ mediaIds: [(await upload(room.teacher)).id] });
  const linkFor = async (viewer: Client) => (await viewer.call(api.getPost, { params: { id } })).media[0];
  return { ...room, postId: id, linkFor, item: await linkFor(room.parents[0]) };
}

describe("a post's link", () => {
  it('works with no header, for one viewer, and is kept by no cache', async () => {
    const { item, linkFor, parents } = await postedPhoto();
    const { status, headers } = await download(world, item.url);
    expect([status, await statusOf(item.thumbUrl)]).toEqual([200, 200]);
    expect(headers.get('cache-control')).toContain('no-store');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect((await linkFor(parents[1])).url).not.toBe(item.url);
    expect(item.url).not.toContain(parents[0].accessToken);
  });

  it('fails once any part of it is changed', async () => {
    const { item, teacher, post } = await postedPhoto();
    const [other] = (await post({ mediaIds: [(await upload(teacher)).id] })).media;
    const [path, token] = item.url.split('?t=');
    const [session, day, signature] = token.split('.');
    const forged = [
      path,
      `/${item.storagePath}`,
      `/media/${item.storagePath}`,
      item.url.replace(item.id, other.id),
      `${path}?t=${session}.${Number(day) + 1}.${signature}`,
      `${path}?t=${other.url.split('?t=')[1].split('.')[0]}.${day}.${signature}`,
      `${path}?t=${session}.${day}.${'A'.repeat(22)}`,
    ];
    for (const link of forged) expect([400, 404], link).toContain(await statusOf(link));
  });

  it('expires, and the next one has the same id and storage path to cache by', async () => {
    const { item, linkFor, parents } = await postedPhoto();
    await world.advance(DAY - 60_000);
    expect(await statusOf(item.url)).toBe(200);
    await world.advance(DAY + 60_000);
    expect(await statusOf(item.url)).toBe(404);
    const renewed = await linkFor(parents[0]);
    expect([renewed.storagePath, await statusOf(renewed.url)]).toEqual([item.storagePath, 200]);
  });

  it.each(['deletePost', 'editPost', 'removeMember', 'signOut'])('dies at once on %s', async (ending) => {
    const { item, teacher, parents, postId, classId } = await postedPhoto();
    const { membershipId } = await parents[0].call(api.getClass, { params: { id: classId } });
    await {
      deletePost: () => teacher.call(api.deletePost, { params: { id: postId } }),
      editPost: () => teacher.call(api.editPost, { params: { id: postId }, body: { mediaIds: [] } }),
      removeMember: () => teacher.call(api.removeMembership, { params: { id: classId, membershipId } }),
      signOut: () => parents[0].call(api.signOut),
    }[ending]!();
    expect([await statusOf(item.url), await statusOf(item.thumbUrl)]).toEqual([404, 404]);
  });
});

describe('who can fetch', () => {
  it("an unused upload: its owner; a post's photo: its audience", async () => {
    const { teacher, parents, childIds, post } = await world.classroom('Minjun', 'Seoa');
    const people = [teacher, ...parents, (await world.classroom()).teacher];
    const { id } = await upload(teacher);
    expect(await whoCanFetch(id, people)).toEqual([true, false, false, false]);
    await post({ mediaIds: [id], audienceChildIds: [childIds[0]] });
    expect(await whoCanFetch(id, people)).toEqual([true, true, false, false]);
  });

  it("a recording: the child's guardians, and the teachers while its post stands", async () => {
    const { teacher, parents, childIds, classId, post } = await world.classroom('Minjun', 'Seoa');
    const partner = await world.signIn();
    await world.enrol(classId, partner, { id: childIds[0] });
    const params = { id: (await post({ kind: 'learning' })).id };
    const { id: mediaId } = await upload(parents[0], 'audio');
    await parents[0].call(api.createSubmission, { params, body: { childId: childIds[0], mediaId } });
    const people = [parents[0], partner, teacher, parents[1], (await world.classroom()).teacher];
    expect(await whoCanFetch(mediaId, people)).toEqual([true, true, true, false, false]);
    await teacher.call(api.deletePost, { params });
    expect(await whoCanFetch(mediaId, people)).toEqual([true, true, false, false, false]);
  });

  it('an avatar: teachers, and another family only through a comment that it can read', async () => {
    const { teacher, parents, childIds, post } = await world.classroom('Minjun', 'Seoa');
    const people = [parents[0], teacher, parents[1], (await world.classroom()).teacher];
    const avatars = await Promise.all([upload(parents[0]), upload(teacher)]);
    await parents[0].call(api.updateMe, { body: { avatarMediaId: avatars[0].id } });
    await teacher.call(api.updateMe, { body: { avatarMediaId: avatars[1].id } });
    expect(await whoCanFetch(avatars[1].id, people)).toEqual([true, true, true, false]);

    const comment = async (under: object) =>
      parents[0].call(api.createComment, {
        params: { id: (await post(under)).id },
        body: { body: 'Thanks' },
      });
    await comment({ audienceChildIds: childIds });
    expect(await whoCanFetch(avatars[0].id, people)).toEqual([true, true, false, false]);
    await comment({});
    expect(await whoCanFetch(avatars[0].id, people)).toEqual([true, true, true, false]);
    await parents[0].call(api.updateMe, { body: { avatarMediaId: null } });
    expect(await whoCanFetch(avatars[0].id, people)).toEqual([false, false, false, false]);
  });
});

describe('a video', () => {
  it('is served in ranges', async () => {
    const { url, sizeBytes: size } = await upload((await world.classroom()).teacher, 'video');
    const whole = await download(world, url);
    expect(whole.headers.get('accept-ranges')).toBe('bytes');
    const ranges = {
      '0-1': [0, 1],
      '100-': [100, size - 1],
      '-10': [size - 10, size - 1],
      '5-99999999': [5, size - 1],
    };
    for (const [range, [start, end]] of Object.entries(ranges)) {
      const { status, headers, bytes } = await download(world, url, { headers: { Range: `bytes=${range}` } });
      expect([status, headers.get('content-range')]).toEqual([206, `bytes ${start}-${end}/${size}`]);
      expect(bytes.equals(whole.bytes.subarray(start, end + 1))).toBe(true);
    }
    const beyond = await download(world, url, { headers: { Range: `bytes=${size}-` } });
    expect([beyond.status, beyond.headers.get('content-range')]).toEqual([416, `bytes */${size}`]);
    for (const Range of ['nonsense', 'bytes=0-1,10-11'])
      expect((await download(world, url, { headers: { Range } })).bytes).toHaveLength(size);
  });

  it('downloads under a name made from its id', async () => {
    const { id, url, sizeBytes } = await upload((await world.classroom()).teacher, 'video');
    const { headers } = await download(world, `${url}&download=1`, { method: 'HEAD' });
    expect(headers.get('content-disposition')).toBe(`attachment; filename="${id}.mp4"`);
    expect(headers.get('content-length')).toBe(String(sizeBytes));
  });
});
