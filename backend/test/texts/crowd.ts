import { randomUUID } from 'node:crypto';
import { followUps } from '../care/support.ts';
import type { World } from '../support/world.ts';

/** Puts a family for each number straight into a class, which is quicker than signing hundreds in. */
export async function addFamilies(world: World, classId: string, phones: string[]) {
  const { prisma, clock } = world.ctx;
  const createdAt = clock.now();
  const people = phones.map((phone) => ({ id: randomUUID(), phone }));
  await prisma.user.createMany({
    data: people.map((person) => ({ ...person, createdAt, lastSeenAt: createdAt })),
  });
  await prisma.child.createMany({
    data: people.map(({ id, phone }) => ({ id, classId, name: phone, createdAt })),
  });
  await prisma.guardian.createMany({
    data: people.map(({ id }) => ({ childId: id, userId: id, classId, createdAt })),
  });
  await prisma.membership.createMany({
    data: people.map(({ id }) => ({ userId: id, classId, role: 'parent' as const, joinedAt: createdAt })),
  });
  return people;
}

export const newPhones = (world: World, count: number) =>
  Array.from({ length: count }, () => world.newPhone());

export async function crowdedClass(world: World, size: number) {
  const room = await world.classroom();
  const people = await addFamilies(world, room.classId, newPhones(world, size));
  return {
    ...room,
    people,
    textCounts: () => new Set(people.map((person) => followUps(world, person).length)),
  };
}
