import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { DAY, HOUR } from '../../src/lib/clock.ts';
import {
  endSampleJob,
  issueSample,
  type SampleSignIn,
} from '../../src/services/moderation/sample.service.ts';
import { posterIn, useWorld } from '../support/world.ts';

const world = useWorld();

async function signIn({ phone, code }: SampleSignIn) {
  const client = world.nobody();
  await world.advance(HOUR);
  await client.call(api.sendCode, { body: { phone } });
  const { data } = await client.attempt(api.verifyCode, { body: { phone, code } });
  return data && client.adopt(data);
}

it('exists only once it is issued, takes its code alone, and is erased when it expires', async () => {
  const { prisma } = world.ctx;
  const rows = () => Promise.all([prisma.user.count(), prisma.class.count(), prisma.post.count()]);
  expect(await rows()).toEqual([0, 0, 0]);
  const sample = await issueSample(world.ctx, 2);
  expect(await signIn({ ...sample, code: sample.code === '000000' ? '000001' : '000000' })).toBeUndefined();
  await signIn(sample);
  const reviewer = await signIn(sample);
  await world.runJob(endSampleJob);
  expect(await reviewer.call(api.listClasses)).toMatchObject([{ name: 'Sample class', role: 'teacher' }]);
  expect(world.texts).toEqual([]);

  await world.advance(2 * DAY);
  expect(await signIn(sample)).toBeUndefined();
  await world.runJob(endSampleJob);
  await world.drainJobs();
  expect((await reviewer.attempt(api.getMe)).status).toBe(401);
  expect(await rows()).toEqual([0, 0, 0]);
});

it('ends when another is issued', async () => {
  const first = await issueSample(world.ctx, 2);
  await issueSample(world.ctx, 2);
  expect(await signIn(first)).toBeUndefined();
});

it('causes no text to anyone', async () => {
  await world.advanceToSeoulTime('09:00');
  const reviewer = await signIn(await issueSample(world.ctx, 2));
  const parent = await world.signIn();
  const before = world.texts.length;
  const params = { id: (await reviewer.call(api.createClass, { body: { name: 'Second class' } })).id };
  const [sent] = await reviewer.call(api.createInvitations, {
    params,
    body: { phones: [parent.phone, world.newPhone()] },
  });
  await world.drainJobs();
  await parent.call(api.joinInvitation, {
    params: { id: sent.invitation.id },
    body: { childName: '김민준' },
  });
  const notice = await posterIn(reviewer, params.id)({ urgent: true });
  await reviewer.call(api.remindUnread, { params: { id: notice.id } });
  await world.drainJobs();
  expect(world.texts.slice(before)).toEqual([]);
});
