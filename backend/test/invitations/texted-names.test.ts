import { api } from '@school-family/contract';
import { expect, it } from 'vitest';
import { DAY } from '../../src/lib/clock.ts';
import { sweepInvitationsJob } from '../../src/services/invitations/sweep.service.ts';
import type { Client } from '../support/client.ts';
import { useWorld } from '../support/world.ts';
import { manyAccounts, moveToNewNumber, people, school } from './school.ts';

const world = useWorld(manyAccounts);
const kept = (phone: string) => world.ctx.prisma.textedNames.findMany({ where: { phone } });

async function sweepAfter(days: number) {
  await world.advance(days * DAY);
  await world.runJob(sweepInvitationsJob);
}

/** Which of the answers open the account, tried in turn. */
async function opens({ phone }: Client, ...answers: string[]) {
  const challenge = await world
    .nobody()
    .call(api.verifyCode, { body: { phone, code: await world.codeFor(phone) } });
  const opened: string[] = [];
  for (const answer of answers) {
    const { status } = await world
      .nobody()
      .attempt(api.answerChallenge, { body: { ...challenge, answer } as never });
    if (status === 200) opened.push(answer);
  }
  return opened;
}

async function textedBy(teacherName: string, phone: string) {
  const room = await school(world, await world.signIn(teacherName));
  await room.inviteOne(null, phone);
  await world.drainJobs();
  return room;
}

it('refuses a texted name after its invitation is erased and its sender is gone', async () => {
  const [parent] = await people(world, 1);
  await (await school(world)).enrol('김하늘', parent);
  const { teacher } = await textedBy('박 하늘', parent.phone);
  await teacher.call(api.deleteMe);
  await sweepAfter(61);
  await sweepAfter(30);
  expect(await opens(parent, '하늘', '김하늘')).toEqual(['김하늘']);
  expect((await kept(parent.phone)).map(({ hashes }) => hashes.length)).toEqual([1]);
});

it('refuses a name that was texted before the sign-up, by a teacher who was renamed before the Join', async () => {
  const phone = world.newPhone();
  const { teacher, join } = await textedBy('이하늘', phone);
  await teacher.call(api.updateMe, { body: { displayName: '이바다' } });
  const parent = await world.signIn('Parent', phone);
  await join(parent, '김하늘');
  await sweepAfter(91);
  expect(await opens(parent, '하늘', '김하늘')).toEqual(['김하늘']);
});

it('refuses a display name that was texted only days ago', async () => {
  const person = await world.signIn('Ji-eun');
  await world.advance(90 * DAY);
  const { teacher } = await textedBy('Park JI-EUN', person.phone);
  await teacher.call(api.updateMe, { body: { displayName: 'Ms Park' } });
  expect(await opens(person, 'Ji-eun')).toEqual([]);
});

it('keeps nothing of an ordinary text after 30 days, nor of a number that its account has left', async () => {
  const [stays, moves] = await people(world, 2);
  const phones = [stays.phone, world.newPhone(), moves.phone];
  for (const phone of phones) await textedBy('박지은', phone);
  const counts = async () => Promise.all(phones.map(async (phone) => (await kept(phone)).length));
  await moveToNewNumber(world, moves);
  await sweepAfter(29);
  expect(await counts()).toEqual([1, 1, 0]);
  await sweepAfter(1);
  expect(await counts()).toEqual([0, 0, 0]);
});

it('keeps one row for a text however often it is refused, and another if its names change', async () => {
  const phone = world.newPhone();
  const { teacher, inviteOne } = await school(world);
  await inviteOne(null, phone);
  world.smsDown = true;
  for (let tries = 0; tries < 3; tries++) await world.drainJobs();
  world.smsDown = false;
  expect(await kept(phone)).toHaveLength(1);
  await teacher.call(api.updateMe, { body: { displayName: '이바다' } });
  await world.drainJobs();
  expect(await kept(phone)).toHaveLength(2);
});
