import { api } from '@school-family/contract';
import type { Client } from '../support/client.ts';
import type { World } from '../support/world.ts';

export const manyAccounts = { env: { CODES_PER_ADDRESS_PER_HOUR: '100000' } };

type Invitee = Client | string;
const phoneOf = (invitee: Invitee) => (typeof invitee === 'string' ? invitee : invitee.phone);

export const row = (childName: string | null, ...invitees: Invitee[]) => ({
  childName,
  phones: invitees.map(phoneOf),
});

export const outcomes = (results: { outcome: string; reason?: string }[]) =>
  results.map(({ outcome, reason }) => (reason ? `${outcome}: ${reason}` : outcome));

export const refusal = ({ status, error }) => `${status} ${error?.code}`;

export async function people(world: World, count: number) {
  const accounts: Client[] = [];
  while (accounts.length < count) accounts.push(await world.signIn(`Guardian ${accounts.length + 1}`));
  return accounts;
}

export async function moveToNewNumber(world: World, person: Client) {
  const phone = world.newPhone();
  await person.call(api.changeNumber, { body: { phone, code: await world.codeFor(phone) } });
  return phone;
}

/** An empty class, with short ways to do what its teacher and its invitees do. */
export async function school(world: World, teacher?: Client) {
  teacher ??= await world.signIn('Teacher');
  const { id: classId } = await teacher.call(api.createClass, { body: { name: 'Sunflower 5' } });
  const params = { id: classId };
  const send = (body) => teacher.call(api.createInvitations, { params, body });
  const pendingOf = async (person: Client) =>
    (await person.call(api.listPendingInvitations)).filter((pending) => pending.classId === classId);
  const answer = (person: Client, id: string, childName: string) =>
    person.attempt(api.joinInvitation, { params: { id }, body: { childName } });
  const join = async (person: Client, childName: string) => {
    const [{ id }] = await pendingOf(person);
    return person.call(api.joinInvitation, { params: { id }, body: { childName } });
  };
  const roster = () => teacher.call(api.getRoster, { params });

  return {
    teacher,
    classId,
    params,
    send,
    pendingOf,
    answer,
    join,
    roster,
    invite: (...rows) => send({ rows }),
    async inviteOne(childName: string | null, invitee: Invitee) {
      const [{ invitation }] = await send({ rows: [row(childName, invitee)] });
      return invitation!;
    },
    /** Invites the guardians on one row, has them join, and gives the child's id. */
    async enrol(childName: string, ...guardians: Client[]) {
      const [{ invitation }] = await send({ rows: [row(childName, ...guardians)] });
      for (const guardian of guardians) await join(guardian, childName);
      return invitation!.familyId;
    },
    on: (invitationId: string) => ({ params: { ...params, invitationId } }),
    invitations: () => teacher.call(api.listInvitations, { params }),
    childIdsOf: async (person: Client) =>
      (await person.call(api.listChildren, { params })).map(({ id }) => id),
    namesSeenBy: async (person: Client) =>
      (await person.call(api.listChildren, { params })).map(({ name }) => name),
    post: (body = {}) =>
      teacher.call(api.createPost, {
        params,
        body: { kind: 'notice', title: 'Picnic', body: 'Hats', ...body },
      }),
    async leaving(member: Client) {
      const { membershipId } = await member.call(api.getClass, { params });
      return { params: { ...params, membershipId } };
    },
    /** Each entry of the roster as its name, without a namesake's tag, and its numbers. */
    async families() {
      const { families } = await roster();
      return families
        .map(({ name, listedName, members, invitations }) => [
          listedName ?? name,
          ...[...members, ...invitations].map((p) => p.phone).sort(),
        ])
        .sort();
    },
  };
}
