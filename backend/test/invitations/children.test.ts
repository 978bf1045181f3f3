import { api } from '@school-family/contract';
import { describe, expect, it } from 'vitest';
import { upload } from '../support/media.ts';
import { useWorld } from '../support/world.ts';
import { manyAccounts, outcomes, people, refusal, row, school } from './school.ts';

const world = useWorld(manyAccounts);

describe('merging two entries', () => {
  it('gives both guardians all that was for either, but no home message, and others nothing', async () => {
    const { teacher, params, enrol, invite, post, join, roster } = await school(world);
    const [mother, father, grandmother, other] = await people(world, 4);
    const [childId, duplicateId] = [await enrol('김민준', mother), await enrol('민준', father)];
    const otherId = await enrol('이서연', other);
    await invite(row('민준', father, grandmother));
    await post({ audienceChildIds: [duplicateId] });
    const lesson = { kind: 'learning', learningContentUrl: 'https://notebook.example/1' };
    const { id } = await post({ ...lesson, audienceChildIds: [childId, duplicateId, otherId] });
    const onPost = { params: { id } };
    await father.call(api.createComment, { ...onPost, body: { body: 'Private' } });
    const mediaId = (await upload(father, 'audio')).id;
    await father.call(api.createSubmission, { ...onPost, body: { childId: duplicateId, mediaId } });
    for (const request of [
      { type: 'home', notes: 'For the teacher alone' },
      { type: 'medication', medicineName: 'Syrup', dose: '5 ml', times: ['12:00'], consent: true },
    ])
      await father.call(api.createRequest, { params, body: { ...request, childId: duplicateId } as never });

    await teacher.call(api.mergeChildren, { params: { ...params, childId }, body: { duplicateId } });
    await join(grandmother, '민준');
    const count = async (person, endpoint, request) => (await person.attempt(endpoint, request)).data.length;
    const seenBy = async (person) => ({
      posts: await count(person, api.listPosts, { params }),
      comments: await count(person, api.listComments, onPost),
      recordings: await count(person, api.listSubmissions, onPost),
      requests: await count(person, api.listRequests, { params }),
    });
    expect(await seenBy(father)).toEqual({ posts: 2, comments: 1, recordings: 1, requests: 2 });
    for (const guardian of [mother, grandmother])
      expect(await seenBy(guardian)).toEqual({ posts: 2, comments: 1, recordings: 1, requests: 1 });
    expect(await seenBy(other)).toEqual({ posts: 1, comments: 0, recordings: 0, requests: 0 });
    expect((await teacher.call(api.getPost, onPost)).audienceCount).toBe(2);

    const again = await invite(row('김민준', mother), row('민준', father, grandmother));
    expect(outcomes(again)).toEqual(Array(3).fill('already_member'));
    expect(await roster()).toMatchObject({ joinedFamilies: 2, expectedFamilies: 2 });
  });

  it('has a line for every table that points at a child', async () => {
    const { rows } = await world.ctx.pool.query(
      `SELECT conrelid::regclass::text AS name FROM pg_constraint WHERE confrelid = '"Child"'::regclass ORDER BY 1`,
    );
    expect(
      rows.map(({ name }) => name.replaceAll('"', '')),
      'add the new table to moveEverything',
    ).toEqual([
      'Child',
      'Comment',
      'FormerGuardian',
      'Guardian',
      'Invitation',
      'PostAudience',
      'Request',
      'SlipAnswer',
      'Submission',
    ]);
  });

  it('refuses to bring a removed guardian back to a child, and to merge an entry with itself', async () => {
    const { teacher, params, enrol } = await school(world);
    const [mother, father] = await people(world, 2);
    const childId = await enrol('김민준', mother, father);
    await enrol('김서준', father);
    await teacher.call(api.removeGuardian, { params: { ...params, childId, userId: father.id } });
    const { id } = await father.call(api.addSibling, { params, body: { name: '김민준' } });
    const merge = (duplicateId) =>
      teacher.attempt(api.mergeChildren, { params: { ...params, childId }, body: { duplicateId } });
    expect(refusal(await merge(id))).toBe('409 merge_restores_guardian');
    expect(refusal(await merge(childId))).toBe('400 invalid_input');
  });
});

describe("one's own children", () => {
  it('are listed across classes, and a rename leaves the teacher the name on their list', async () => {
    const [first, second] = [await school(world), await school(world)];
    const [mother, father, other] = await people(world, 3);
    const id = await first.enrol('김민준', mother, father);
    await first.enrol('이서연', other);
    await second.enrol('김서준', mother);
    await father.call(api.renameChild, { params: { id }, body: { name: ' Minjun ' } });

    expect(await mother.call(api.listOwnChildren)).toMatchObject([
      { name: '김서준', classId: second.classId },
      { name: 'Minjun', className: 'Sunflower 5', parentUserId: mother.id },
    ]);
    expect(await first.namesSeenBy(first.teacher)).toEqual(['김민준', '이서연']);
  });

  it("gain a sibling who is the adder's alone, and never another family's child of that name", async () => {
    const { params, enrol, childIdsOf } = await school(world);
    const [mother, father, other] = await people(world, 3);
    const childId = await enrol('김민준', mother, father);
    const otherId = await enrol('이서연', other);
    const add = (name) => mother.attempt(api.addSibling, { params, body: { name } });
    expect((await add('이서연')).data.id).not.toBe(otherId);
    expect(await childIdsOf(father)).toEqual([childId]);

    expect(refusal(await add('김 민준'))).toBe('409 child_exists');
    for (let count = 2; count < 10; count++) await add(`Child ${count}`);
    expect(refusal(await add('Eleventh'))).toBe('409 too_many_children');
  });
});
