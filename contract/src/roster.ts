import { z } from 'zod';
import { child, role, schoolClass } from './classes.ts';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { childName, id, timestamp } from './fields.ts';
import { invitation, invitationRules } from './invitations.ts';

export const rosterErrors = {
  last_teacher: [409, 'The last teacher must archive the class, or have a co-teacher, before leaving.'],
  merge_restores_guardian: [409, 'One entry has a guardian who was removed from the other.'],
  name_taken: [409, 'Another child of the class has this name. Add something that tells them apart.'],
  child_exists: [409, 'You already have a child of this name in the class.'],
  too_many_children: [
    409,
    `A guardian can have at most ${invitationRules.childrenPerGuardian} children in one class.`,
  ],
} as const satisfies ErrorTable;

export const membership = z.object({
  id,
  classId: id,
  userId: id,
  role,
  joinedAt: timestamp,
  /** When a guardian consented, by joining. */
  consentAt: timestamp.nullable(),
  displayName: z.string(),
  phone: z.string().nullable(),
});
export type Membership = z.output<typeof membership>;

const people = z.object({
  members: z.array(membership),
  /** Those not joined, the latest for each number. */
  invitations: z.array(invitation),
});

/** One child with their guardians, joined or not. */
const family = people.extend({
  /** The child's id. */
  id,
  classId: id,
  /** Unique in the class. Null for a number alone, until someone joins. */
  name: z.string().nullable(),
  /** The name as a teacher gave it, if `name` has a tag added to tell the child from a namesake. */
  listedName: z.string().nullable(),
  /** False for a child who has left, or whose every invitation was revoked. */
  onRoster: z.boolean(),
  /** Another entry that could be the same child, until a teacher merges the two or keeps them apart. */
  maybeSameAs: z.object({ id, name: z.string() }).nullable(),
});
export type Family = z.output<typeof family>;

/** A family's numbers, joined or not, without those that a teacher took off the child. */
export function numbersOf({ members, invitations }: Family): string[] {
  return [...members, ...invitations.filter(({ state }) => state !== 'revoked')].flatMap(
    ({ phone }) => phone ?? [],
  );
}

const roster = z.object({
  families: z.array(family),
  teachers: people,
  joinedFamilies: z.number(),
  /** Leaves out the families whose every number was revoked. */
  expectedFamilies: z.number(),
});
export type Roster = z.output<typeof roster>;

const ownChild = child.extend({ className: z.string(), archived: z.boolean() });
export type OwnChild = z.output<typeof ownChild>;

export const rosterApi = {
  getRoster: endpoint({
    method: 'get',
    path: '/classes/:id/roster',
    summary: 'Every child and number of the class, joined or not',
    reply: roster,
  }),
  listMemberships: endpoint({
    method: 'get',
    path: '/classes/:id/memberships',
    summary: "The class's members",
    reply: z.array(membership),
  }),
  removeMembership: endpoint({
    method: 'delete',
    path: '/classes/:id/memberships/:membershipId',
    summary: 'Leave the class or, as a teacher, remove a member',
  }),
  renameListedChild: endpoint({
    method: 'patch',
    path: '/classes/:id/children/:childId',
    summary: 'Set the name that teachers see, which no other child of the class may have',
    body: z.object({ name: childName }),
    reply: child,
  }),
  keepChildApart: endpoint({
    method: 'post',
    path: '/classes/:id/children/:childId/keep-apart',
    summary: 'Answer that this entry is not the child in its `maybeSameAs`',
  }),
  removeChild: endpoint({
    method: 'delete',
    path: '/classes/:id/children/:childId',
    summary: 'Remove a child from the class, with their invitations and the guardians who have no other',
  }),
  removeGuardian: endpoint({
    method: 'delete',
    path: '/classes/:id/children/:childId/guardians/:userId',
    summary: 'Remove a guardian from one child, and from the class if they have no other',
  }),
  mergeChildren: endpoint({
    method: 'post',
    path: '/classes/:id/children/:childId/merge',
    summary: 'Fold a second entry for the same child into this one',
    body: z.object({ duplicateId: id }),
  }),
  archiveClass: endpoint({
    method: 'post',
    path: '/classes/:id/archive',
    summary: 'Make the class read-only and revoke its pending invitations',
    reply: schoolClass,
  }),
  listOwnChildren: endpoint({
    method: 'get',
    path: '/children',
    summary: "The caller's children, in all classes",
    reply: z.array(ownChild),
  }),
  renameChild: endpoint({
    method: 'patch',
    path: '/children/:id',
    summary: "Change the family's own name for one of the caller's children",
    body: z.object({ name: childName }),
    reply: ownChild,
  }),
  addSibling: endpoint({
    method: 'post',
    path: '/classes/:id/children',
    summary: 'Add another child of the caller to the class',
    body: z.object({ name: childName }),
    reply: ownChild,
    creates: true,
  }),
};
