import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from '../src/lib/clock.ts';
import { Client } from './support/client.ts';
import { useWorld } from './support/world.ts';

const world = useWorld();
const send = (phone, on = world) => on.nobody().attempt(api.sendCode, { body: { phone } });
const verify = (phone, code, on = world) => on.nobody().attempt(api.verifyCode, { body: { phone, code } });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function guessWrong(phone, times) {
  const code = await world.codeFor(phone);
  const replies = await Promise.all(Array.from({ length: times }, () => verify(phone, otherThan(code))));
  return { code, statuses: replies.map(({ status }) => status).sort() };
}

describe('codes', () => {
  it('signs a new number up, however it is typed, and asks for a profile once', async () => {
    const code = await world.codeFor('+821020000001');
    const first = await verify(' 010 2000 0001', `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(first.data).toMatchObject({ needsProfile: true, user: { phone: '+821020000001' } });
    await world
      .nobody()
      .adopt(first.data)
      .call(api.updateMe, { body: { displayName: '민준 엄마' } });
    const again = await verify('010-2000-0001', await world.codeFor('+821020000001'));
    expect(again.data).toMatchObject({ needsProfile: false, user: { id: first.data.user.id } });
  });

  it('answers the same with and without an account', async () => {
    const { phone } = await world.signIn();
    await world.advance(MINUTE);
    expect((await send(phone)).text).toBe((await send(world.newPhone())).text);
  });

  it('takes a code once, even in parallel, and only for five minutes', async () => {
    const phone = world.newPhone();
    const code = await world.codeFor(phone);
    const replies = await Promise.all([verify(phone, code), verify(phone, code)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
    const late = await world.codeFor(phone);
    await world.advance(5 * MINUTE);
    expect((await verify(phone, late)).error.code).toBe('wrong_code');
  });

  it('stores neither the code nor the number, and logs neither', async () => {
    const phone = world.newPhone();
    const code = await world.codeFor(phone);
    const { rows } = await world.ctx.pool.query(
      `SELECT c::text FROM "SignInCode" c UNION ALL SELECT key FROM "RateLimit"`,
    );
    const kept = JSON.stringify([rows, world.logLines]);
    expect(kept).not.toContain(phone.slice(3));
    expect(kept).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  it('locks after five wrong tries, also in parallel, and longer the next time', async () => {
    const phone = world.newPhone();
    const { code, statuses } = await guessWrong(phone, 9);
    expect(statuses).toEqual([400, 400, 400, 400, 400, 429, 429, 429, 429]);
    const locked = await verify(phone, code);
    expect(locked.error.retryAfterSec).toBeGreaterThan(13 * 60);
    expect(locked.headers.get('Retry-After')).toBe(`${locked.error.retryAfterSec}`);

    await world.advance(15 * MINUTE);
    await guessWrong(phone, 5);
    expect((await verify(phone, code)).error.retryAfterSec).toBeGreaterThan(55 * 60);
    await world.advance(HOUR);
    expect((await verify(phone, await world.codeFor(phone))).status).toBe(200);
  });

  it('keeps the count of wrong tries across a new code', async () => {
    const phone = world.newPhone();
    await guessWrong(phone, 3);
    expect((await guessWrong(phone, 3)).statuses).toEqual([400, 400, 429]);
  });

  it('keeps codes 30 seconds apart, unless the gateway failed', async () => {
    const phone = world.newPhone();
    world.smsDown = true;
    expect((await send(phone)).error.code).toBe('sms_failed');
    world.smsDown = false;
    expect((await send(phone)).status).toBe(200);
    expect((await send(phone)).status).toBe(429);
    await world.advance(30 * SECOND);
    expect((await send(phone)).status).toBe(200);
  });

  it('lets 300 parents on one address sign in within an hour, each with typos', async () => {
    await world.advance(HOUR);
    async function signInClumsily() {
      await send(world.newPhone());
      const phone = world.newPhone();
      await send(phone);
      const code = /\d{6}/.exec(world.textsTo(phone)[0])![0];
      await verify(phone, otherThan(code));
      return (await verify(phone, code)).status;
    }
    const statuses: number[] = [];
    for (let row = 0; row < 30; row++)
      statuses.push(...(await Promise.all(Array.from({ length: 10 }, signInClumsily))));
    expect(statuses).toEqual(Array(300).fill(200));
    await world.advance(HOUR);
  });
});

describe('when the capacity runs out', () => {
  const tight = useWorld({ env: { CODES_PER_DAY: '3', CODES_PER_ADDRESS_PER_HOUR: '6' } });

  it('texts only known and invited numbers but answers all alike, up to the limit for an address', async () => {
    const { teacher, classId } = await tight.classroom();
    const invited = tight.newPhone();
    const now = tight.ctx.clock.now();
    await tight.ctx.prisma.invitation.create({
      data: { classId, phone: invited, createdAt: now, expiresAt: new Date(+now + DAY) },
    });
    await tight.advance(MINUTE);
    const outcomes: string[] = [];
    for (const phone of [tight.newPhone(), tight.newPhone(), tight.newPhone(), teacher.phone, invited]) {
      const before = tight.textsTo(phone).length;
      const { data } = await send(phone, tight);
      outcomes.push(`${data.knownOnly ? 'reserve' : 'common'}: ${tight.textsTo(phone).length - before}`);
    }
    expect(outcomes).toEqual(['common: 1', 'common: 1', 'reserve: 0', 'reserve: 1', 'reserve: 1']);
    await tight.advance(MINUTE);
    expect((await send(invited, tight)).status).toBe(429);
  });
});

describe('tokens', () => {
  const refresh = (refreshToken) => world.nobody().attempt(api.refreshTokens, { body: { refreshToken } });

  it('expires an access token after 15 minutes', async () => {
    const someone = await world.signIn();
    await world.advance(15 * MINUTE + SECOND);
    expect((await someone.fetch(api.getMe)).status).toBe(401);
    expect((await someone.attempt(api.getMe)).status).toBe(200);
  });

  it('signs nobody out over a lost reply, however late the retry', async () => {
    const { refreshToken } = await world.signIn();
    await refresh(refreshToken);
    await world.advance(10 * DAY);
    const retry = await refresh(refreshToken);
    expect((await refresh(retry.data.refreshToken)).status).toBe(200);
  });

  it('lets two tabs refresh at once, whichever reply is kept', async () => {
    for (const kept of [0, 1]) {
      const { refreshToken } = await world.signIn();
      const replies = await Promise.all([refresh(refreshToken), refresh(refreshToken)]);
      await world.advance(HOUR);
      expect((await refresh(replies[kept].data.refreshToken)).status).toBe(200);
    }
  });

  it('ends the sign-in when a long-spent token comes back', async () => {
    const someone = await world.signIn();
    const stolen = someone.refreshToken;
    await someone.refresh();
    await someone.refresh();
    await world.advance(5 * MINUTE);
    expect((await refresh(stolen)).status).toBe(401);
    expect((await someone.attempt(api.getMe)).status).toBe(401);
  });

  it("kills the tokens, socket and device of a sign-out, and leaves the account's others", async () => {
    const phone = await world.signIn();
    const tablet = await world.signIn('Someone', phone.phone);
    await phone.call(api.registerDevice, { body: { token: 'abc', platform: 'android' } });
    const [live, tabletLive] = [await phone.connect(), await tablet.connect()];
    await phone.call(api.signOut);
    expect(await live.closed).toBe(4401);
    expect((await phone.attempt(api.getMe)).status).toBe(401);
    expect(await world.ctx.prisma.deviceToken.count({ where: { userId: phone.id } })).toBe(0);
    expect(await world.received(tablet, tabletLive)).toEqual([]);
  });

  it('ends one sign-in for its sign-out token, which opens nothing and cannot be made up', async () => {
    const phone = await world.signIn();
    const tablet = await world.signIn('Someone', phone.phone);
    const nobody = new Client(phone.url);
    const finish = (signOutToken: string) => nobody.call(api.finishSignOut, { body: { signOutToken } });
    const { signOutToken } = phone;
    const [sessionId] = signOutToken.split('.');
    for (const madeUp of ['x', `${sessionId}.`, `${sessionId}.${tablet.signOutToken.split('.')[1]}`])
      await finish(madeUp);
    expect((await phone.attempt(api.getMe)).status).toBe(200);
    expect((await nobody.attempt(api.refreshTokens, { body: { refreshToken: signOutToken } })).status).toBe(
      401,
    );

    await phone.refresh();
    const live = await phone.connect();
    await finish(signOutToken);
    await finish(signOutToken);
    expect(await live.closed).toBe(4401);
    expect((await phone.attempt(api.getMe)).status).toBe(401);
    expect((await tablet.attempt(api.getMe)).status).toBe(200);
  });
});
