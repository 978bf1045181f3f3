import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { DAY } from '../../src/lib/clock.ts';
import { forgetExpiredJob } from '../../src/services/expiry.service.ts';
import { useWorld } from '../support/world.ts';

const world = useWorld();

async function notice(...childNames: string[]) {
  const { teacher, parents, post } = await world.classroom(...childNames);
  const { id, version } = await post({ body: '9시에 만나요' });
  const params = { id };
  return {
    teacher,
    parents,
    params,
    version,
    edit: (body) => teacher.call(api.editPost, { params, body }),
    read: (body?, parent = parents[0]) => parent.call(api.markPostRead, { params, body }),
    readCount: async () => (await teacher.call(api.getPost, { params })).readCount,
  };
}

it('does not count a receipt for the version before a correction, nor clear its inbox row', async () => {
  const { parents, version, edit, read, readCount } = await notice('가');
  const corrected = await edit({ body: '8시에 만나요', askToReread: true });
  await read({ version });
  expect(await readCount()).toBe(0);
  expect(await parents[0].call(api.countUnreadNotifications)).toEqual({ count: 1 });
  await read({ version: corrected.version });
  expect(await readCount()).toBe(1);
});

it('counts a receipt from before a plain edit, and one that names no version', async () => {
  const { parents, edit, read, readCount } = await notice('가', '나');
  const { version } = await edit({ askToReread: true });
  await edit({ body: '9시에 만나요.' });
  await read({ version });
  await read(undefined, parents[1]);
  expect(await readCount()).toBe(2);
});

it('keeps no old receipt that races with the correction', async () => {
  const { parents, version, edit, read, readCount } = await notice('가', '나', '다', '라');
  for (let seen = version; seen < version + 8; seen++) {
    let isEditing = true;
    const reading = parents.map(async (parent) => {
      while (isEditing) await read({ version: seen }, parent);
    });
    await edit({ body: `${seen}시`, askToReread: true }).finally(() => (isEditing = false));
    await Promise.all(reading);
    expect(await readCount()).toBe(0);
  }
});

it.each([
  ['with its version', { body: '8시', askToReread: true, version: 1 }],
  ['with no version', { body: '8시', askToReread: true }],
  ['that only asks', { askToReread: true, version: 1 }],
])('restarts the count once for a repeated edit %s', async (_name, body) => {
  const { parents, edit, read } = await notice('가');
  const first = await edit(body);
  await read();
  expect(await edit(body)).toEqual({ ...first, readCount: 1 });
  expect(await parents[0].call(api.countUnreadNotifications)).toEqual({ count: 0 });
  expect((await edit({ askToReread: true, version: first.version })).readCount).toBe(0);
});

it("remembers a post's and a comment's key for as long as the post is there", async () => {
  const { teacher, params } = await world.classroom();
  const headers = { 'Idempotency-Key': 'draft' };
  const send = async () => {
    const { id } = await teacher.call(api.createPost, {
      params,
      headers,
      body: { kind: 'news', body: '눈' },
    });
    return [
      id,
      (await teacher.call(api.createComment, { params: { id }, headers, body: { body: '펑펑' } })).id,
    ];
  };
  const first = await send();
  await world.advance(40 * DAY);
  await world.runJob(forgetExpiredJob);
  expect(await send()).toEqual(first);
});
