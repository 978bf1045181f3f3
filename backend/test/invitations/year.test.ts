// A teacher keeps a list on paper for a year, and answers the app's questions truthfully.
import { api, foldName } from '@school-family/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY } from '../../src/lib/clock.ts';
import { sweepInvitationsJob } from '../../src/services/invitations/sweep.service.ts';
import type { Client } from '../support/client.ts';
import { useWorld } from '../support/world.ts';
import { manyAccounts, people, row, school } from './school.ts';

const world = useWorld(manyAccounts);

interface Pupil {
  name: string;
  parents: Client[];
  /** The paper list. */
  spelling: string;
  numbers: Client[];
  id?: string;
}

const ACTIONS = [
  'enrol',
  'enrol',
  'join',
  'join',
  'join',
  'type',
  'respell',
  'renumber',
  'correct',
  'bar',
  'transfer',
  'leave',
] as const;
const step = fc.record({ action: fc.constantFrom(...ACTIONS), pupil: fc.nat(5), pick: fc.nat(5) });

async function playYear(
  accounts: Client[],
  steps: (typeof step extends fc.Arbitrary<infer Step> ? Step : never)[],
) {
  const room = await school(world);
  const { teacher, params } = room;
  // Three namesakes, a pair of twins and one other. Each child has a stranger whose number is a digit off.
  const strangers = accounts.slice(10);
  const pupils = ['김민준', '김민준', '김민준', '이서연', '강하율', '강하람'].map((name, i): Pupil => {
    const family = Math.min(i, 4);
    return { name, spelling: name, parents: accounts.slice(2 * family, 2 * family + 2), numbers: [] };
  });
  const listed = () => pupils.filter(({ numbers }) => numbers.length > 0);

  async function send(sent: Pupil[], numbersOf = (pupil: Pupil) => pupil.numbers) {
    const rows = sent.map((pupil) => row(pupil.spelling, ...numbersOf(pupil)));
    const compared = (await teacher.call(api.compareRoster, { params, body: { rows } })).rows;
    const meant = compared.map(({ child, candidates }, i) => {
      if (child) expect(child.id, 'a row is never taken for another child').toBe(sent[i].id);
      return child ?? candidates.find(({ id }) => id === sent[i].id);
    });
    const body = {
      rows: meant.map((child, i) => ({ ...rows[i], familyId: child?.id, newChild: !child })),
      overrideRemoved: rows.flatMap(({ phones }) => phones),
      renames: meant.flatMap((child, i) =>
        child?.renames ? { childId: child.id, name: sent[i].spelling } : [],
      ),
      dropped: meant.flatMap((child, i) =>
        (child?.dropped ?? [])
          .filter(({ phone }) => !sent[i].numbers.some((person) => person.phone === phone))
          .map(({ phone }) => ({ childId: child!.id, phone })),
      ),
    };
    const results = await teacher.call(api.changeRoster, { params, body });
    for (const [i, pupil] of sent.entries())
      pupil.id =
        results.splice(0, rows[i].phones.length).find(({ invitation }) => invitation)?.invitation?.familyId ??
        pupil.id;
  }

  for (const { action, pick, ...chosen } of steps) {
    const [pupil, stranger] = [pupils[chosen.pupil], strangers[chosen.pupil]];
    const parent = pupil.parents[pick % 2];
    const pendingFor = async (person: Client) =>
      (await room.invitations()).find(
        (one) => one.state === 'pending' && one.familyId === pupil.id && one.phone === person.phone,
      );
    const isGuardian = (await parent.call(api.listOwnChildren)).some(({ id }) => id === pupil.id);
    const onChild = { ...params, childId: pupil.id ?? '', userId: parent.id };
    const rightNumbers = [...new Set([...pupil.numbers, parent])].filter((person) => person !== stranger);

    if (pupil.numbers.length === 0) {
      pupil.numbers = [[parent], pupil.parents, [stranger], [parent, stranger], pupil.parents, [parent]][
        pick
      ];
      if (!pupil.id && pick >= 4) pupil.spelling = `${pupil.name.slice(0, 2)}${'쥰균듄엽욜랑'[chosen.pupil]}`;
      await send(listed());
    } else if (action === 'enrol' || action === 'respell' || action === 'renumber') {
      if (action === 'respell') pupil.spelling = pupil.name;
      if (action === 'renumber') pupil.numbers = rightNumbers;
      await send(listed());
    } else if (action === 'type' && !pupil.numbers.includes(parent)) {
      pupil.numbers = [...pupil.numbers, parent];
      await send([pupil], () => [parent]);
    } else if (action === 'join') {
      const invitation = await pendingFor(parent);
      if (invitation)
        await parent.call(api.joinInvitation, { params: invitation, body: { childName: pupil.spelling } });
    } else if (action === 'correct' && !pupil.numbers.includes(parent)) {
      const invitation = await pendingFor(stranger);
      if (invitation) {
        await teacher.call(api.correctInvitationNumber, {
          ...room.on(invitation.id),
          body: { phone: parent.phone, overrideRemoved: true },
        });
        pupil.numbers = rightNumbers;
      }
    } else if (action === 'bar' && isGuardian && pupil.numbers.length > 1) {
      await teacher.call(api.removeGuardian, { params: onChild });
      pupil.numbers = pupil.numbers.filter((person) => person !== parent);
    } else if (action === 'transfer') {
      await teacher.attempt(api.removeChild, { params: onChild });
      pupil.numbers = [];
    } else if (action === 'leave' && isGuardian) {
      await parent.call(api.removeMembership, await room.leaving(parent));
    }

    const children = await teacher.call(api.listChildren, { params });
    const ids = listed().map(({ id }) => id);
    expect(new Set(ids).size, 'no two children share an entry').toBe(ids.length);
    expect(ids, 'no child has a second entry').toEqual(expect.arrayContaining(children.map(({ id }) => id)));
    expect(new Set(children.map(({ name }) => foldName(name))).size, 'names are distinct').toBe(
      children.length,
    );
    for (const { id, members, invitations } of (await room.roster()).families) {
      const reaching = [...members, ...invitations.filter(({ state }) => state === 'pending')].map(
        ({ phone }) => phone,
      );
      const allowed = pupils.find((one) => one.id === id)?.numbers.map(({ phone }) => phone) ?? [];
      expect(allowed, 'only listed numbers reach a child').toEqual(expect.arrayContaining(reaching));
    }
    await world.advance((365 / steps.length) * DAY);
    await world.runJob(sweepInvitationsJob);
  }
  await teacher.call(api.archiveClass, { params });
}

it('keeps one entry and one name for each child, and lets no number reach a child that it was taken off', async () => {
  const accounts = await people(world, 16);
  const year = fc.array(fc.noBias(step), { minLength: 50, maxLength: 50 });
  await fc.assert(
    fc.asyncProperty(year, (steps) => playYear(accounts, steps)),
    { seed: 14, numRuns: 4, endOnFailure: true },
  );
}, 240_000);
