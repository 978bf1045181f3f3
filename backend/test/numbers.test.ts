import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { DAY } from '../src/lib/clock.ts';
import { useWorld } from './support/world.ts';

const world = useWorld();
const verify = async (phone) =>
  world.nobody().call(api.verifyCode, { body: { phone, code: await world.codeFor(phone) } });
const answer = (challenge, body) =>
  world.nobody().attempt(api.answerChallenge, { body: { ...challenge, ...body } });
const moveTo = async (person, phone) =>
  person.attempt(api.changeNumber, { body: { phone, code: await world.codeFor(phone) } });

describe('changing a number', () => {
  it('keeps everything, and the old number then opens nothing', async () => {
    const {
      parents: [parent],
      classId,
    } = await world.classroom('김민준');
    const phone = world.newPhone();
    expect((await moveTo(parent, phone)).data).toMatchObject({ id: parent.id, phone });
    expect(await (await world.signIn('', phone)).call(api.listClasses)).toMatchObject([{ id: classId }]);
    const newcomer = await world.signIn('Newcomer', parent.phone);
    expect(newcomer.id).not.toBe(parent.id);
    expect(await newcomer.call(api.listClasses)).toEqual([]);
  });

  it('ends the other sign-ins', async () => {
    const oldPhone = await world.signIn();
    const newPhone = await world.signIn('', oldPhone.phone);
    await moveTo(newPhone, world.newPhone());
    expect((await oldPhone.attempt(api.getMe)).status).toBe(401);
    expect((await newPhone.attempt(api.getMe)).status).toBe(200);
  });

  it("takes the place of an empty account, and keeps that number's invitations", async () => {
    const { teacher, params } = await world.classroom();
    const [mover, firstTry] = [await world.signIn(), await world.signIn()];
    await teacher.call(api.createInvitations, { params, body: { phones: [firstTry.phone] } });
    expect((await moveTo(mover, firstTry.phone)).data).toMatchObject({ id: mover.id, phone: firstTry.phone });
    await world.drainJobs();
    expect(await mover.call(api.listPendingInvitations)).toHaveLength(1);
    expect(await world.ctx.prisma.user.count({ where: { id: firstTry.id } })).toBe(0);
  });

  it('says that a number has an account only to someone who holds it, and merges nothing', async () => {
    const [mover, { teacher: holder }] = [await world.signIn(), await world.classroom()];
    const guess = await mover.attempt(api.changeNumber, { body: { phone: holder.phone, code: '123456' } });
    expect(guess.error.code).toBe('wrong_code');
    expect((await moveTo(mover, holder.phone)).error.code).toBe('number_taken');
    expect((await mover.call(api.getMe)).phone).toBe(mover.phone);
  });
});

it("announces a new sign-in on the account's other devices", async () => {
  const first = await world.signIn();
  const live = await first.connect();
  const second = await world.signIn('', first.phone);
  expect(await world.received(first, live)).toEqual([
    { type: 'push', kind: 'new_sign_in', targetId: first.id },
  ]);
  await first.call(api.signOutOthers);
  expect((await second.attempt(api.getMe)).status).toBe(401);
});

describe('an account unused for 90 days', () => {
  async function dormantParent(childName = '김민준') {
    const room = await world.classroom(childName);
    await world.advance(90 * DAY);
    return { ...room, parent: room.parents[0] };
  }

  it("gives only a challenge, which one of its children's names opens once", async () => {
    const { parent } = await dormantParent();
    const challenge = await verify(parent.phone);
    expect(Object.keys(challenge)).toEqual(['challengeToken']);
    const asBearer = Object.assign(world.nobody(), { accessToken: Object.values(challenge)[0] });
    expect((await asBearer.attempt(api.getMe)).status).toBe(401);
    expect((await answer(challenge, { answer: 'Parent 1' })).error.code).toBe('wrong_answer');
    expect((await answer(challenge, { answer: '민준' })).data.user.id).toBe(parent.id);
    expect((await answer(challenge, { answer: '민준' })).status).toBe(401);
  });

  it('takes an answer as Join does, and counts no try for text that cannot be a name', async () => {
    const { parent } = await dormantParent();
    const challenge = await verify(parent.phone);
    for (let time = 0; time < 6; time++)
      expect((await answer(challenge, { answer: '123456' })).error.code).toBe('not_a_name');
    expect((await answer(challenge, { answer: '민준이 엄마예요.' })).data.user.id).toBe(parent.id);
  });

  it('is not one that an open app has kept refreshing', async () => {
    const someone = await world.signIn();
    await world.advance(60 * DAY);
    await someone.refresh();
    await world.advance(60 * DAY);
    expect(await verify(someone.phone)).toHaveProperty('accessToken');
  });

  it('asks for the display name when it has no children', async () => {
    const { teacher } = await dormantParent();
    expect((await answer(await verify(teacher.phone), { answer: 'teacher' })).data.user.id).toBe(teacher.id);
  });

  it('takes no answer that a text to the number may have held', async () => {
    const { parent, classId } = await dormantParent('김하늘');
    await world.ctx.prisma.class.update({ where: { id: classId }, data: { name: '하늘반' } });
    const challenge = await verify(parent.phone);
    for (const texted of ['하늘', '하늘이', 'Haneul'])
      expect((await answer(challenge, { answer: texted })).status).toBe(400);
    expect((await answer(challenge, { answer: '김하늘' })).status).toBe(200);
  });

  it('allows five tries, however many codes are asked for, and a fresh start after them', async () => {
    const { parent } = await dormantParent();
    const first = await verify(parent.phone);
    const replies = await Promise.all([1, 2, 3, 4, 5, 6].map((n) => answer(first, { answer: `Guess ${n}` })));
    expect(replies.map(({ status }) => status).sort()).toEqual([400, 400, 400, 400, 400, 429]);
    const second = await verify(parent.phone);
    expect((await answer(second, { answer: '김민준' })).error.code).toBe('challenge_locked');

    const fresh = await answer(second, { startFresh: true });
    expect(fresh.data.needsProfile).toBe(true);
    expect(await world.nobody().adopt(fresh.data).call(api.listClasses)).toEqual([]);
    expect((await parent.attempt(api.getMe)).status).toBe(401);
    expect(await world.ctx.prisma.user.findUnique({ where: { id: parent.id } })).toMatchObject({
      phone: null,
      phoneLostAt: expect.any(Date),
    });
  });
});
