import { api } from '@school-family/contract';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { DAY, MINUTE } from '../../src/lib/clock.ts';
import { invite } from '../support/everyday.ts';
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
});
