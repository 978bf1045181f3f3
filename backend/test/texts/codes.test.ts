import { api } from '@school-family/contract';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { DAY, MINUTE } from '../../src/lib/clock.ts';
import { sendCode } from '../../src/services/auth/code.service.ts';
import type { Client } from '../support/client.ts';
import { createClass, invite } from '../support/everyday.ts';
import { useWorld, type World } from '../support/world.ts';
import { newPhones } from './crowd.ts';

const world = useWorld({ env: { TRUST_PROXY: 'loopback' } });
afterEach(() => void vi.restoreAllMocks());

/** Someone at an IP address, as the proxy in front of the server would report it. */
function visitor(host: number, phone: string, on: World = world) {
  const headers = { 'Content-Type': 'application/json', 'X-Forwarded-For': `192.0.2.${host}` };
  const post = async (path: string, body: object) =>
    (await fetch(on.url + path, { method: 'POST', headers, body: JSON.stringify({ phone, ...body }) }))
      .status;
  return { ask: () => post('/auth/otp', {}), enter: (code: string) => post('/auth/verify', { code }) };
}
const lastCode = (phone: string) => /\d{6}/.exec(world.textsTo(phone).at(-1)!)![0];
const wrongCode = (phone: string) => (lastCode(phone) === '000000' ? '000001' : '000000');

it('lets the owner in though a stranger keeps asking for codes and entering wrong ones', async () => {
  const phone = world.newPhone();
  const [stranger, owner] = [visitor(1, phone), visitor(2, phone)];
  expect(await owner.ask()).toBe(200);
  const code = lastCode(phone);
  expect(await stranger.ask()).toBe(200);
  for (let tries = 0; tries < 5; tries++) await stranger.enter(wrongCode(phone));
  expect([await stranger.enter(lastCode(phone)), await visitor(3, phone).enter(lastCode(phone))]).toEqual([
    429, 429,
  ]);
  expect(await owner.enter(code)).toBe(200);
});

it('gives each new code one try during a lock, also where the stranger shares the address', async () => {
  const phone = world.newPhone();
  const anyone = visitor(1, phone);
  const askAgain = () => world.advance(MINUTE).then(anyone.ask);
  await anyone.ask();
  for (let tries = 0; tries < 5; tries++) await anyone.enter(wrongCode(phone));
  await askAgain();
  expect([await anyone.enter(wrongCode(phone)), await anyone.enter(lastCode(phone))]).toEqual([429, 429]);
  await askAgain();
  expect(await anyone.enter(lastCode(phone))).toBe(200);
});

it("sends the owner a code after a stranger used up the number's ten, and 30 a day from all addresses", async () => {
  const phone = world.newPhone();
  for (let asked = 0; asked < 12; asked++) await world.advance(MINUTE).then(visitor(1, phone).ask);
  expect(world.textsTo(phone)).toHaveLength(10);
  const owner = visitor(2, phone);
  expect([await owner.ask(), await owner.enter(lastCode(phone))]).toEqual([200, 200]);
  for (let host = 3; host < 30; host++) await visitor(host, phone).ask();
  expect(world.textsTo(phone)).toHaveLength(30);
});

it('counts a code that the gateway did not confirm as spent, and takes it if it arrives', async () => {
  vi.spyOn(world.ctx.sms, 'send').mockImplementation(async (to, text) => {
    world.texts.push({ to, text });
    throw new DOMException('No answer', 'TimeoutError');
  });
  const phone = world.newPhone();
  const errors: string[] = [];
  for (let asked = 0; asked < 11; asked++)
    errors.push((await world.nobody().attempt(api.sendCode, { body: { phone } })).error.code);
  expect(errors).toEqual([...Array(10).fill('sms_unconfirmed'), 'rate_limited']);
  expect(await visitor(1, phone).enter(lastCode(phone))).toBe(200);
});

describe('a code whose text is refused', () => {
  /** The gateway holds the next text until the test has it answer. */
  function slowGateway() {
    return new Promise<{ code: string; take: () => void; refuse: () => void }>((onText) => {
      vi.spyOn(world.ctx.sms, 'send').mockImplementationOnce(
        (_to, text) =>
          new Promise<void>((take, reject) =>
            onText({ code: /\d{6}/.exec(text)![0], take, refuse: () => reject(new Error('Refused')) }),
          ),
      );
    });
  }

  it('opens nothing, and leaves the code that did arrive good', async () => {
    for (const host of [1, 2]) {
      const phone = world.newPhone();
      const owner = visitor(1, phone);
      await owner.ask();
      await world.advance(MINUTE);
      const [text, asked] = [slowGateway(), owner.ask()];
      const { code, refuse } = await text;
      refuse();
      expect([await asked, await owner.enter(code)]).toEqual([503, 400]);
      expect(await visitor(host, phone).enter(lastCode(phone))).toBe(200);
    }
  });

  it('counts against the limits if it was guessed at before the gateway answered', async () => {
    const stranger = visitor(1, world.newPhone());
    for (let guesses = 0; guesses < 10; guesses++) {
      const [text, asked] = [slowGateway(), stranger.ask()];
      const { code, refuse } = await text;
      await stranger.enter(code === '000000' ? '000001' : '000000');
      refuse();
      await asked;
    }
    expect(await stranger.ask()).toBe(429);
  });

  it('is not confused with one that is typed before a slow gateway takes it, which works once', async () => {
    const owner = visitor(1, world.newPhone());
    const [text, asked] = [slowGateway(), owner.ask()];
    const { code, take } = await text;
    expect(await owner.enter(code)).toBe(200);
    take();
    expect([await asked, await owner.enter(code)]).toEqual([200, 400]);
  });
});

describe('with a small allowance', () => {
  const tight = useWorld({ env: { CODES_PER_DAY: '3', RESERVED_CODES_PER_DAY: '6' } });
  const isTexted = async (phone: string) => {
    const before = tight.texts.length;
    await visitor(1, phone, tight).ask();
    return tight.texts.length > before;
  };

  it('loses none of it to codes that the gateway refused', async () => {
    tight.smsDown = true;
    for (const phone of newPhones(tight, 10)) expect(await visitor(1, phone, tight).ask()).toBe(503);
    tight.smsDown = false;
    for (const phone of newPhones(tight, 3)) expect(await isTexted(phone)).toBe(true);
  });

  it("keeps codes for families and a teacher's invitees after a stranger has used up all they can", async () => {
    await tight.advance(DAY);
    const [real, stranger] = [await tight.classroom('Minjun'), await tight.classroom()];
    const [invited, ...phones] = newPhones(tight, 21);
    await invite(real.teacher, real.classId, invited);
    await stranger.teacher.call(api.createInvitations, { params: stranger.params, body: { phones } });
    for (const phone of phones) await isTexted(phone);
    await tight.advance(MINUTE);
    expect(await isTexted(phones[0])).toBe(false);
    for (const phone of [invited, real.parents[0].phone, real.teacher.phone])
      expect(await isTexted(phone)).toBe(true);
  });

  /** Invites new numbers to a new class, and says how many of them then get a code. */
  async function codesForInviteesOf(teacher: Client) {
    const [params, phones] = [{ id: await createClass(teacher) }, newPhones(tight, 8)];
    await teacher.call(api.createInvitations, { params, body: { phones } });
    let count = 0;
    for (const phone of phones) count += Number(await isTexted(phone));
    return count;
  }
  async function useUpOpenCodes() {
    while (await isTexted(tight.newPhone()));
  }

  it('gives no new part of the reserve for signing up again', async () => {
    await tight.advance(DAY);
    const stranger = await tight.signIn();
    const body = { phone: stranger.phone, code: await tight.codeFor(stranger.phone) };
    await useUpOpenCodes();
    expect(await codesForInviteesOf(stranger)).toBeGreaterThan(0);
    await stranger.call(api.deleteMe);
    const again = tight.nobody().adopt((await tight.nobody().attempt(api.verifyCode, { body })).data);
    await again.call(api.updateMe, { body: { displayName: 'Again' } });
    expect(await codesForInviteesOf(again)).toBe(0);
  });

  it('keeps codes for the invitees of a teacher with families after the whole reserve is gone', async () => {
    const strangers: Client[] = [];
    for (let count = 0; count < 4; count++)
      strangers.push(await tight.advance(DAY).then(() => tight.signIn()));
    const { teacher, params } = await tight.classroom('Minjun');
    const [pestered, invited] = newPhones(tight, 2);
    await teacher.call(api.createInvitations, { params, body: { phones: [pestered, invited] } });
    await useUpOpenCodes();
    for (const stranger of strangers) await codesForInviteesOf(stranger);
    for (let host = 0; host < 25; host++)
      await sendCode(tight.ctx, { phone: pestered, language: 'ko', address: `192.0.2.${host}` });
    expect(await isTexted(invited)).toBe(true);
  });
});
