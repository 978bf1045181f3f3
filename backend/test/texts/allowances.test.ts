import { rm } from 'node:fs/promises';
import { api } from '@school-family/contract';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../src/lib/clock.ts';
import { sendCode } from '../../src/services/auth/code.service.ts';
import { sharesOf } from '../../src/services/texts/shares.ts';
import { ask, followUps, freshMorning, later, laterAt, medication } from '../care/support.ts';
import { posterIn, World } from '../support/world.ts';
import { addFamilies, crowdedClass, newPhones } from './crowd.ts';

// Each test has a new server on default settings, since the allowances depend on everyone who has joined.
let world: World;
beforeEach(async () => freshMorning((world = await new World().start())));
afterEach(async () => {
  await world.stop();
  await rm(world.dataDir, { recursive: true, force: true });
});

async function inviteMany(count: number, room?: Awaited<ReturnType<World['classroom']>>) {
  const { teacher, params } = room ?? (await world.classroom());
  const phones = newPhones(world, count);
  await teacher.call(api.createInvitations, { params, body: { phones } });
  const invited = new Set(phones);
  const texted = () => world.texts.map(({ to }) => to).filter((phone) => invited.has(phone));
  return { teacher, params, texted };
}

it('lets one account cause 30 texts a day to one number, whatever its classes, and shows that the rest wait', async () => {
  const real = await world.classroom('Minjun');
  const [victim] = real.parents;
  const stranger = await world.signIn();
  let last = { id: '' };
  for (let count = 0; count < 12; count++) {
    const { id } = await stranger.call(api.createClass, { body: { name: `Class ${count}` } });
    await world.enrol(id, victim, 'Minjun');
    for (let sent = 0; sent < 3; sent++) last = await posterIn(stranger, id)({ urgent: true });
  }
  await later(world);
  expect(followUps(world, victim)).toHaveLength(30);
  const { children } = await stranger.call(api.listReads, { params: { id: last.id } });
  expect(children[0].guardians).toMatchObject([{ textProblem: 'capped' }]);

  await real.post({ urgent: true });
  await later(world, 23 * HOUR);
  expect(followUps(world, victim).slice(30)).toEqual([expect.stringContaining('Sunflower 5')]);
  await later(world, 2 * HOUR);
  expect(followUps(world, victim)).toHaveLength(37);
});

it("holds a parent's requests to the same 30, without holding up another family's", async () => {
  const { teacher, parents, classId, childIds } = await world.classroom('Pest', 'Minjun');
  for (let sent = 0; sent < 32; sent++) {
    await ask(parents[0], classId, childIds[0], { ...medication, medicineName: `Medicine ${sent}` });
    await later(world, 5 * MINUTE);
  }
  expect(followUps(world, teacher)).toHaveLength(30);
  await ask(parents[1], classId, childIds[1]);
  await later(world, 5 * MINUTE);
  expect(followUps(world, teacher)).toHaveLength(31);
}, 120_000);

it('divides what a guardian brings among their teachers, however many classes they share', async () => {
  const [first, second] = [await world.classroom('A', 'B'), await world.classroom()];
  const { id } = await first.teacher.call(api.createClass, { body: { name: 'Another' } });
  for (const classId of [id, second.classId]) await world.enrol(classId, first.parents[0], 'A');
  const shareOf = async ({ id }) => (await sharesOf(world.ctx.pool, { userIds: [id] }))[0].share;
  const shares = () => Promise.all([first.teacher, second.teacher, first.parents[0]].map(shareOf));
  expect(await shares()).toEqual([30, 10, 10]);
  await second.teacher.call(api.archiveClass, { params: second.params });
  expect(await shares()).toEqual([40, 0, 10]);
});

it('sends at most 2,000 a day, codes included, while no family has joined', async () => {
  const lists: string[][] = [];
  for (let account = 0; account < 17; account++) {
    const { texted } = await inviteMany(account < 2 ? 500 : 100);
    await later(world);
    lists.push(texted());
  }
  expect(lists.slice(0, 15).map(({ length }) => length)).toEqual([500, 100, ...Array(13).fill(30)]);
  const phones = [...newPhones(world, 750), ...lists.flatMap((list) => list.slice(0, 30))];
  while (phones.length > 0)
    await Promise.all(
      phones.splice(0, 20).map((phone) => sendCode(world.ctx, { phone, language: 'ko', address: phone })),
    );
  expect(world.texts).toHaveLength(2000);
}, 240_000);

it("sends a class's urgent notice after strangers and its own teacher's invitations have used up all they can", async () => {
  const real = await crowdedClass(world, 20);
  for (let account = 0; account < 17; account++) {
    await inviteMany(account < 2 ? 500 : 31);
    await later(world);
  }
  const { texted } = await inviteMany(300, real);
  await later(world);
  expect(texted()).toHaveLength(266);
  await real.post({ urgent: true });
  await later(world);
  expect(real.textCounts()).toEqual(new Set([1]));
}, 240_000);

it('gets the invitations of 1,000 families with two guardians out within the day, as a few join each hour', async () => {
  const classes: (Awaited<ReturnType<typeof inviteMany>> & { joined: number })[] = [];
  for (let count = 0; count < 40; count++) classes.push({ ...(await inviteMany(50)), joined: 0 });
  await later(world);
  const waiting = classes.find(({ texted }) => texted().length === 0)!;
  const states = async () =>
    new Set(
      (await waiting.teacher.call(api.listInvitations, { params: waiting.params })).map(
        ({ textState }) => textState,
      ),
    );
  expect(await states()).toEqual(new Set(['capped']));

  for (let hour = 1; hour <= 4; hour++) {
    for (const room of classes) {
      const joiners = room.texted().slice(room.joined, Math.floor((room.texted().length * hour) / 12));
      room.joined += (await addFamilies(world, room.params.id, joiners)).length;
    }
    await later(world, HOUR);
  }
  expect(classes.flatMap(({ texted }) => texted())).toHaveLength(2000);
  expect(await states()).toEqual(new Set(['sent']));
}, 240_000);

it('gives no new allowance for signing up again, and lets no waiting invitation out at night', async () => {
  await world.advanceToSeoulTime('23:00');
  const { teacher } = await inviteMany(500);
  await later(world);
  await teacher.call(api.deleteMe);
  const again = await world.signIn('Again', teacher.phone);
  const { id } = await again.call(api.createClass, { body: { name: 'Again' } });
  const phone = world.newPhone();
  await again.call(api.createInvitations, { params: { id }, body: { phones: [phone] } });
  await later(world);
  await later(world, DAY + HOUR);
  expect(world.textsTo(phone)).toEqual([]);
  await laterAt(world, '07:00');
  expect(world.textsTo(phone)).toHaveLength(1);
}, 120_000);
