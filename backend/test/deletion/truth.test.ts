import { api, type ChildConsequences, type DeletionPreview } from '@school-family/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Client } from '../support/client.ts';
import { useWorld } from '../support/world.ts';
import { randomSchool, viewOf } from './random-school.ts';

const world = useWorld();

async function rows() {
  const { prisma } = world.ctx;
  return {
    classes: await prisma.class.findMany({ include: { memberships: true } }),
    children: await prisma.child.findMany({ include: { guardians: true } }),
    posts: await prisma.post.findMany({ include: { audience: true, media: true } }),
    comments: await prisma.comment.findMany(),
    answers: await prisma.slipAnswer.findMany(),
    requests: await prisma.request.findMany({ where: { parentId: { not: null } } }),
    openDoses: await prisma.request.findMany({
      where: { type: 'medication', state: { not: 'completed' }, withdrawnAt: null },
    }),
    recordings: await prisma.submission.findMany(),
  };
}
type Rows = Awaited<ReturnType<typeof rows>>;

function missingFrom(after: Rows, before: Rows) {
  const missing = Object.entries(before).map(([name, list]) => [
    name,
    list.filter(({ id }) => !after[name].some((row) => row.id === id)),
  ]);
  return Object.fromEntries(missing) as Rows;
}

const idsOf = (list: { id: string }[]) => list.map(({ id }) => id).sort();
const photosIn = (posts: Rows['posts']) => posts.flatMap(({ media }) => media).length;

function expectOfAccount(preview: DeletionPreview, userId: string, before: Rows, after: Rows) {
  const gone = missingFrom(after, before);
  const ownPosts = gone.posts.filter(({ authorId }) => authorId === userId);
  expect(preview).toMatchObject({
    posts: ownPosts.length,
    scheduledPosts: ownPosts.filter(({ publishAt }) => publishAt).length,
    photos: photosIn(ownPosts),
    childPosts: gone.posts.length - ownPosts.length,
    comments: gone.comments.filter(({ authorId }) => authorId === userId).length,
    answers: gone.answers.filter(({ guardianId }) => guardianId === userId).length,
    requests: gone.requests.filter(({ parentId }) => parentId === userId).length,
    recordings: gone.recordings.filter(({ parentId }) => parentId === userId).length,
  });
  expect(preview.openMedicationRequests + preview.unattendedMedicationRequests).toBe(gone.openDoses.length);
  expect(idsOf(gone.children)).toEqual(idsOf(preview.children.filter(({ stays }) => !stays)));
  expect(idsOf(gone.classes)).toEqual(idsOf(preview.classes.filter(({ outcome }) => outcome === 'erased')));

  // Nothing else goes: each of these was the person's own, or hung on a child or a post that the preview named.
  const named = [userId, ...idsOf(gone.children)];
  for (const row of [...gone.requests, ...gone.recordings])
    expect(named.some((id) => [row.parentId, row.childId].includes(id))).toBe(true);
  for (const row of [...gone.comments, ...gone.answers])
    expect([...named, ...idsOf(gone.posts)].some((id) => Object.values(row).includes(id))).toBe(true);

  for (const schoolClass of preview.classes) {
    const isOut = ({ classId, publishAt }) => classId === schoolClass.id && !publishAt;
    const lost = ownPosts.filter(isOut);
    const families = before.children
      .filter(({ id }) =>
        lost.some(({ wholeClass, audience }) => wholeClass || audience.some(({ childId }) => childId === id)),
      )
      .filter(({ classId, guardians }) => classId === schoolClass.id && guardians.length > 0)
      .map(({ guardians }) => guardians.map((guardian) => guardian.userId).sort()[0]);
    expect(schoolClass).toMatchObject({
      posts: lost.length,
      photos: photosIn(lost),
      families: new Set(families).size,
    });
    if (lost.length > 0) expect(schoolClass.postsLeft).toBe(after.posts.filter(isOut).length);
    const isTaught = ({ classes }: Rows) =>
      classes.some(
        ({ id, memberships }) => id === schoolClass.id && memberships.some(({ role }) => role === 'teacher'),
      );
    if (schoolClass.outcome !== 'erased')
      expect(schoolClass.outcome === 'archived').toBe(isTaught(before) && !isTaught(after));
  }
}

function expectOfChild(child: ChildConsequences, userId: string, gone: Rows) {
  const erased = {
    posts: gone.posts.length,
    photos: photosIn(gone.posts),
    comments: gone.comments.length,
    answers: gone.answers.length,
    requests: gone.requests.filter(({ type, parentId }) => type === 'medication' || parentId === userId)
      .length,
    recordings: gone.recordings.length,
  };
  expect(idsOf(gone.children)).toEqual(child.stays ? [] : [child.id]);
  expect(child.openMedicationRequests).toBe(gone.openDoses.length);
  if (child.stays) expect(Object.values(erased).filter(Boolean)).toEqual([]);
  else expect(child).toMatchObject(erased);
}

async function expectToBeTold(person: Client, before: Awaited<ReturnType<typeof viewOf>>, gone: Rows) {
  const after = await viewOf(person);
  const inbox = (await person.call(api.listNotifications, { query: { limit: 100 } })).data;
  const isTeacher = before.children.length > 0;
  for (const [kind, ids] of Object.entries(before)) {
    const lost = ids.filter((id) => !after[kind].includes(id));
    // A family's recording stays in its download when the lesson goes.
    const expected =
      kind === 'recordings' && !isTeacher ? lost.filter((id) => idsOf(gone.recordings).includes(id)) : lost;
    const told = inbox.reduce((sum, row) => sum + ((row.classId && row.lost?.[kind]) || 0), 0);
    expect(told, kind).toBe(expected.length);
  }
  for (const dose of gone.openDoses.filter(({ id }) => before.requests.includes(id)))
    expect(inbox).toContainEqual(expect.objectContaining({ kind: 'request_cancelled', targetId: dose.id }));
}

it(
  'does what its preview said and nothing else, and tells each person what they lost',
  { timeout: 600_000 },
  async () => {
    const played = new Set<string>();
    const property = fc.asyncProperty(fc.gen(), async (draw) => {
      const { people, pick } = await randomSchool(world, draw);
      // One after another, so that later deletions meet what earlier ones left.
      for (let turn = 0; turn < 4; turn++) {
        const person = pick(people);
        const others = people.filter((other) => other !== person);
        await world.ctx.prisma.notification.deleteMany();
        const [before, views] = [await rows(), await Promise.all(others.map(viewOf))];
        const preview = await person.call(api.previewDeletion);
        const child = pick([undefined, ...preview.children.slice(0, 1)]);

        if (child)
          await person.call(api.deleteChildData, {
            params: { childId: child.id },
            query: { previewed: child.fingerprint },
          });
        else await person.call(api.deleteMe, { query: { previewed: preview.fingerprint } });
        await world.drainJobs();

        const after = await rows();
        const gone = missingFrom(after, before);
        if (child) expectOfChild(child, person.id, gone);
        else expectOfAccount(preview, person.id, before, after);
        await Promise.all(others.map((other, index) => expectToBeTold(other, views[index]!, gone)));
        played.add(child ? `child ${child.stays}` : `account ${preview.posts > 0}`);
        if (!child) people.splice(people.indexOf(person), 1);
      }
    });
    await fc.assert(property, { seed: 15, numRuns: 8, endOnFailure: true });
    expect(played.size, 'kinds of deletion played').toBe(4);
  },
);
