import { api } from '@school-family/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/lib/clock.ts';
import { nameForSms } from '../../src/lib/sms-name.ts';
import { useWorld } from '../support/world.ts';
import { manyAccounts, refusal, row, school } from './school.ts';

const caps = {
  INVITATION_TEXTS_PER_TEACHER_PER_DAY: '4',
  INVITATION_TEXTS_PER_RECIPIENT_PER_DAY: '2',
  INVITATION_TEXTS_PER_DAY: '6',
};
const world = useWorld({ env: { ...manyAccounts.env, ...caps } });
const numbers = (count: number) => Array.from({ length: count }, () => world.newPhone());

async function textFor(displayName: string, body, language: 'ko' | 'en' = 'ko') {
  await world.advance(DAY);
  const teacher = await world.signIn(displayName);
  await teacher.call(api.updateMe, { body: { language } });
  const { id } = await teacher.call(api.createClass, { body });
  const phone = world.newPhone();
  await teacher.call(api.createInvitations, { params: { id }, body: { rows: [row('김민준', phone)] } });
  await world.drainJobs();
  return world.textsTo(phone);
}

describe('the text', () => {
  it('names the teacher, the institution and the class, with a link that is the same for everyone', async () => {
    expect(await textFor('박지은 선생님', { name: '해바라기반', institutionName: '한빛유치원' })).toEqual([
      '박지은 선생님이 한빛유치원, 해바라기반에 초대했습니다. 이 번호로 로그인해 참여해 주세요. http://school.test/app/invitations',
    ]);
    expect(await textFor('Ms Kim', { name: 'Sunflower 5' }, 'en')).toEqual([
      'Ms Kim invited you to Sunflower 5. Sign in with this number to join: http://school.test/app/invitations',
    ]);
  });

  it('carries no link, line or number that was typed into a name', async () => {
    const [text] = await textFor('evil。example/x', {
      name: 'A\u2028https://evil.example',
      institutionName: 'ｅｖｉｌ．ｋｒ 010 1234 5678 code 123456',
    });
    expect(text.match(/\S+[.:/。．]\S+/g)).toEqual(['http://school.test/app/invitations']);
    expect(text).not.toMatch(/[\n\u2028]|\d{3}/);
  });

  it('keeps ordinary names, and makes any name harmless', () => {
    for (const name of ['2027학년도 1-3반', "Ms O'Brien", '햇살반 (만 5세)', 'Zoë'])
      expect(nameForSms(name)).toBe(name);
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom(...'.。．․:/@\n\u200b1１ -'),
    );
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 40 }), (name) => {
        expect(nameForSms(name)).not.toMatch(/[.。．․:/@\p{Cc}\p{Cf}\p{Zl}\p{Zp}]|\d{5}/u);
      }),
      { seed: 4, numRuns: 1000 },
    );
  });
});

describe('sending', () => {
  it('marks a failure on the roster at once, and clears it when a retry gets through', async () => {
    await world.advance(DAY);
    const { teacher, inviteOne, invitations } = await school(world);
    const { phone } = await inviteOne('김민준', world.newPhone());
    const connection = await teacher.connect();
    world.smsDown = true;
    for (let attempt = 0; attempt < 3; attempt++) await world.drainJobs();
    world.smsDown = false;
    expect(await invitations()).toMatchObject([{ state: 'pending', textState: 'failed' }]);
    expect(await world.received(teacher, connection)).toContainEqual(
      expect.objectContaining({ type: 'roster_updated' }),
    );

    await world.drainJobs();
    expect(await invitations()).toMatchObject([{ textState: 'sent' }]);
    expect(world.textsTo(phone!)).toHaveLength(1);
  });

  it('drops the text of a revoked invitation, and sends one for a resend that overtakes the first', async () => {
    await world.advance(DAY);
    const { teacher, inviteOne, on } = await school(world);
    const [revoked, resent] = [
      await inviteOne(null, world.newPhone()),
      await inviteOne(null, world.newPhone()),
    ];
    await teacher.call(api.revokeInvitation, on(revoked.id));
    await teacher.call(api.resendInvitation, on(resent.id));
    await world.drainJobs();
    expect([revoked, resent].map(({ phone }) => world.textsTo(phone!).length)).toEqual([0, 1]);
  });

  it("names a teacher who is still in the class, in the language of the number's account", async () => {
    await world.advance(DAY);
    const { teacher, params, inviteOne, on } = await school(world);
    const [colleague, parent] = [await world.addTeacher(params.id, 'Ms Lee'), await world.signIn()];
    await parent.call(api.updateMe, { body: { language: 'en' } });
    const { id } = await inviteOne(null, parent.phone);
    await world.ctx.prisma.membership.deleteMany({ where: { userId: teacher.id } });
    await world.drainJobs();
    await colleague.call(api.resendInvitation, on(id));
    await world.drainJobs();
    expect(world.textsTo(parent.phone).slice(1)).toEqual(
      Array(2).fill(expect.stringMatching(/^Ms Lee invited/)),
    );
  });

  it('resends to all pending numbers, once each', async () => {
    await world.advance(DAY);
    const { teacher, params, invite, enrol } = await school(world);
    const phone = world.newPhone();
    await enrol('이서연', await world.signIn());
    await invite(row('김민준', phone), row('김서준', phone));
    await world.drainJobs();
    const before = world.texts.length;
    expect(await teacher.call(api.resendPendingInvitations, { params })).toEqual({ resent: 1 });
    await world.drainJobs();
    expect(world.texts.slice(before)).toMatchObject([{ to: phone }]);
  });
});

describe('the daily caps', () => {
  it('refuse a teacher a whole list that does not fit, in any of their classes', async () => {
    await world.advance(DAY);
    const first = await school(world);
    const { teacher, params, send, invitations } = await school(world, first.teacher);
    await first.send({ phones: numbers(3) });
    const refused = await teacher.attempt(api.createInvitations, { params, body: { phones: numbers(2) } });
    expect(refusal(refused)).toBe('429 invitation_limit');
    expect(await invitations()).toEqual([]);
    expect(await send({ phones: numbers(1) })).toMatchObject([{ outcome: 'invited' }]);
    await world.drainJobs();
  });

  it("hold back one teacher's texts to one number, whose invitations still work, and not another's", async () => {
    await world.advance(DAY);
    const phone = world.newPhone();
    const first = await school(world);
    const classes = [first, await school(world, first.teacher), await school(world, first.teacher)];
    for (const { inviteOne } of classes) {
      await inviteOne(null, phone);
      await world.drainJobs();
    }
    expect(world.textsTo(phone)).toHaveLength(2);
    expect(await classes[2].invitations()).toMatchObject([{ textState: 'capped' }]);
    await (await school(world)).inviteOne(null, phone);
    await world.drainJobs();
    expect(world.textsTo(phone)).toHaveLength(3);
    expect((await classes[2].join(await world.signIn('Parent', phone), '민준')).children).toHaveLength(1);
  });

  it('hold back texts overall, and leave sign-in codes alone', async () => {
    await world.advance(DAY);
    const classes = [await school(world), await school(world)];
    for (const { send } of classes) await send({ phones: numbers(4) });
    const before = world.texts.length;
    await world.drainJobs();
    expect(world.texts.length - before).toBe(6);
    expect(await world.codeFor(world.newPhone())).toMatch(/^\d{6}$/);
  });
});
