import { api } from '@school-family/contract';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import type { Client } from '../support/client.ts';
import { posterIn, type World } from '../support/world.ts';

const CLASSES = [
  '해바라기반',
  '장미반',
  '햇살반',
  '하늘반',
  '새싹반',
  '1학년 1반',
  '1학년 2반',
  '2학년 1반',
  '2학년 2반',
  '3학년 1반',
];
const CHILDREN = 12;
const SCHOOL_DAYS = 20;

/**
 * Plays a school's first month, and gives the units that a carrier bills for it. Each of 10 classes invites 12
 * families, every second one with two guardians, who all sign in. On each of 20 days it gets a notice at 15:00,
 * which 3 in 10 guardians open within 15 minutes, and 7 in 10 by the evening. The teacher reminds every fourth
 * day, and one notice is urgent. On 3 mornings in 10 a dose is asked for, and acknowledged after 10 minutes.
 */
export async function billedUnitsOfMonth(world: World, runSchedule: () => Promise<void>) {
  const dice = fc.sample(fc.noBias(fc.nat(9)), { seed: 16, numRuns: 10_000 });
  const happens = (inTen: number) => dice.pop()! < inTen;
  async function at(time: string) {
    await world.advanceToSeoulTime(time);
    await runSchedule();
  }

  async function openClass(name: string) {
    const teacher = await world.signIn('박지은');
    const { id } = await teacher.call(api.createClass, { body: { name, institutionName: '한빛학교' } });
    const families = Array.from({ length: CHILDREN }, (_, index) =>
      Array.from({ length: 1 + (index % 2) }, () => world.newPhone()),
    );
    await teacher.call(api.createInvitations, { params: { id }, body: { phones: families.flat() } });
    await runSchedule();
    const guardians: { parent: Client; childId: string }[] = [];
    for (const phones of families) {
      let childId = '';
      for (const phone of phones) {
        const parent = await world.signIn('보호자', phone);
        childId = await world.enrol(id, parent, childId ? { id: childId } : `아이 ${guardians.length}`);
        guardians.push({ parent, childId });
      }
    }
    return { teacher, id, guardians };
  }
  type Room = Awaited<ReturnType<typeof openClass>>;

  function read({ guardians }: Room, postId: string, inTen: number) {
    const readAt = world.ctx.clock.now();
    const data = guardians
      .filter(() => happens(inTen))
      .map(({ parent }) => ({ postId, userId: parent.id, readAt }));
    return world.ctx.prisma.readReceipt.createMany({ data, skipDuplicates: true });
  }

  async function askForDose({ teacher, id, guardians }: Room, day: number) {
    const { parent, childId } = guardians[day % guardians.length];
    const body = {
      type: 'medication' as const,
      childId,
      medicineName: '해열제',
      dose: '5ml',
      times: ['13:00'],
      consent: true,
    };
    const params = { id: (await parent.call(api.createRequest, { params: { id }, body })).id };
    return () => teacher.call(api.moveRequest, { params, body: { state: 'acknowledged' } });
  }

  await at('10:00');
  const rooms: Room[] = [];
  for (const name of CLASSES) rooms.push(await openClass(name));
  for (let day = 1; day <= SCHOOL_DAYS; day++) {
    await at('08:00');
    const doses = await Promise.all(rooms.filter(() => happens(3)).map((room) => askForDose(room, day)));
    await at('08:10');
    await Promise.all(doses.map((acknowledge) => acknowledge()));

    await at('15:00');
    const notices: [Room, string][] = [];
    for (const room of rooms)
      notices.push([room, (await posterIn(room.teacher, room.id)({ urgent: day === 10 })).id]);
    if (day === 10) await runSchedule();
    for (const [room, id] of notices) await read(room, id, 3);
    await at('15:20');
    await at('19:00');
    for (const [room, id] of notices) {
      await read(room, id, 7);
      if (day % 4 === 0) await room.teacher.call(api.remindUnread, { params: { id } });
    }
    await runSchedule();
  }
  return world.texts.reduce(
    (units, { text }) => units + (iconv.encode(text, 'euc-kr').length > 90 ? 3 : 1),
    0,
  );
}
