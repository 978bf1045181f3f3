import { z } from 'zod';
import { child, role, schoolClass } from './classes.ts';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { childName, id, line, phoneNumber, timestamp } from './fields.ts';
import { limits } from './limits.ts';
import { phoneProblems } from './phone.ts';

export const invitationErrors = {
  wrong_name: [400, 'That name does not match the invitation.'],
  not_a_name: [400, 'That cannot be a name. It did not count as a try.'],
  invitation_ended: [409, 'This invitation is no longer pending.'],
  removed_from_class: [409, 'You were removed from this class. Its teachers can invite you back.'],
  other_role: [409, 'You already have another role in this class.'],
  invitation_blocked: [409, 'This number has blocked your invitations.'],
  number_in_class: [409, 'This number is already invited to the class, or has joined it.'],
  number_removed: [409, 'This number was removed from the class. Confirm to invite it again.'],
  answer_gone: [409, 'This invitation no longer has that answer waiting.'],
  invitation_locked: [429, 'Too many wrong names. Wait and try again.'],
  invitation_needs_resend: [429, 'Too many wrong names. Ask the teacher to send the invitation again.'],
  invitation_limit: [429, 'This would pass your daily limit of invitation texts.'],
} as const satisfies ErrorTable;

export const invitationRules = {
  lifetimeDays: 30,
  /** Each run of this many misses locks an invitation for an hour. */
  missesPerLock: 5,
  missesUntilResend: 15,
  childrenPerGuardian: 10,
  listTagLength: 12,
} as const;

export const invitationState = z.enum(['pending', 'joined', 'declined', 'expired', 'revoked']);
export type InvitationState = z.output<typeof invitationState>;

const sharedFields = z.object({
  id,
  classId: id,
  /** Null when the member's account has lost its number. */
  phone: z.string().nullable(),
  role,
  invitedBy: id.nullable(),
  state: invitationState,
  createdAt: timestamp,
  expiresAt: timestamp,
  /** Stays set after the member leaves (`declined`) or is removed (`revoked`). */
  joinedAt: timestamp.nullable(),
  lockedUntil: timestamp.nullable(),
  /** Locked until a teacher resends it. */
  needsResend: z.boolean(),
});

/** An invitation as the class's teachers see it. */
export const invitation = sharedFields.extend({
  /** The child's id on the roster. For a co-teacher, the invitation's own id. */
  familyId: id,
  /** The name that Join must be given: the child's, or a co-teacher's own. */
  childName: z.string().nullable(),
  /** `failed` is being retried, `capped` waits for an allowance, and for `unconfirmed` the gateway never answered. */
  textState: z.enum(['queued', 'sent', 'failed', 'capped', 'unconfirmed']),
  /** A teacher cleared the name, so any answer joins the child. */
  checkWaived: z.boolean(),
  misses: z.number(),
  firstMiss: z.string().nullable(),
  /** Revoked at Join, because the number now belongs to someone who was removed from the class. */
  turnedAway: z.boolean(),
});
export type Invitation = z.output<typeof invitation>;

/** An invitation as its invitee sees it, which is never with the name. */
export const pendingInvitation = sharedFields.extend({
  className: z.string(),
  institutionName: z.string().nullable(),
  teacherName: z.string().nullable(),
  checksName: z.boolean(),
});
export type PendingInvitation = z.output<typeof pendingInvitation>;

const typedNumbers = z.array(z.string().max(200)).max(limits.rosterNumbers);

export const invitationRow = z.object({
  childName: line(limits.childName).nullish(),
  phones: typedNumbers,
  /** Adds the numbers to this child of the roster, whose name then need not be given. */
  familyId: id.optional(),
  /** The teacher has said that this is none of the children on the roster, so it will not ask. */
  newChild: z.boolean().optional(),
  /** What tells the child from a namesake in the list, such as their number. */
  listTag: line(invitationRules.listTagLength).optional(),
});
export type InvitationRow = z.output<typeof invitationRow>;

/** Numbers to invite although a teacher removed them earlier. */
export const overriddenNumbers = z.array(phoneNumber).max(limits.rosterNumbers);

const newInvitations = z
  .object({
    phones: typedNumbers.optional(),
    rows: z.array(invitationRow).max(limits.rosterNumbers).optional(),
    role: role.default('parent'),
    overrideRemoved: overriddenNumbers.optional(),
  })
  .superRefine(({ phones, rows, role }, check) => {
    const refuse = (message: string, ...path: PropertyKey[]): void =>
      check.addIssue({ code: 'custom', message, path });
    const count = (phones ?? rows?.flatMap((row) => row.phones) ?? []).length;
    if (phones && rows) refuse('invalid', 'rows');
    if (count === 0) refuse('required', rows ? 'rows' : 'phones');
    if (count > limits.rosterNumbers) refuse(`too_many:${limits.rosterNumbers}`, 'rows');
    if (role === 'parent') return;
    if (!rows) refuse('required', 'rows');
    rows?.forEach((row, index) => {
      if (!row.childName) refuse('required', 'rows', index, 'childName');
      if (row.familyId) refuse('invalid', 'rows', index, 'familyId');
    });
  });

export const inviteResult = z.object({
  input: z.string(),
  outcome: z.enum(['invited', 'already_invited', 'already_member', 'invalid', 'blocked']),
  reason: z
    .enum([...phoneProblems, 'too_many_children', 'other_role', 'removed', 'blocked_by_invitee'])
    .optional(),
  invitation: invitation.optional(),
});
export type InviteResult = z.output<typeof inviteResult>;

const blockedTeacher = z.object({ teacherId: id, teacherName: z.string() });
export type BlockedTeacher = z.output<typeof blockedTeacher>;

export const invitationApi = {
  createInvitations: endpoint({
    method: 'post',
    path: '/classes/:id/invitations',
    summary: 'Invite numbers, or rows of one child each; answers for every number, in order',
    body: newInvitations,
    reply: z.array(inviteResult),
    creates: true,
  }),
  listInvitations: endpoint({
    method: 'get',
    path: '/classes/:id/invitations',
    summary: "A class's invitations, oldest first",
    reply: z.array(invitation),
  }),
  revokeInvitation: endpoint({
    method: 'delete',
    path: '/classes/:id/invitations/:invitationId',
    summary: 'Revoke an invitation that has not been joined',
  }),
  resendInvitation: endpoint({
    method: 'post',
    path: '/classes/:id/invitations/:invitationId/resend',
    summary: 'Text a pending invitation again, renewed and unlocked, or replace one that has ended',
    reply: invitation,
    creates: true,
  }),
  resendPendingInvitations: endpoint({
    method: 'post',
    path: '/classes/:id/invitations/resend',
    summary: 'Text and renew all pending invitations, but for those locked until they are resent singly',
    reply: z.object({ resent: z.number() }),
    creates: true,
  }),
  correctInvitationName: endpoint({
    method: 'put',
    path: '/classes/:id/invitations/:invitationId/name',
    summary: 'Correct the name that Join checks, or clear it with null; either unlocks the invitation',
    body: z.object({ childName: childName.nullable() }),
    reply: invitation,
  }),
  correctInvitationNumber: endpoint({
    method: 'put',
    path: '/classes/:id/invitations/:invitationId/phone',
    summary: "Revoke an invitation, with its number's others in the class, and send them to another number",
    body: z.object({
      phone: phoneNumber,
      /** The old number is right for its other children. */
      onlyThisChild: z.boolean().optional(),
      /** Invite the new number although a teacher removed it earlier. */
      overrideRemoved: z.boolean().optional(),
    }),
    reply: invitation,
  }),
  acceptMissedAnswer: endpoint({
    method: 'post',
    path: '/classes/:id/invitations/:invitationId/accept',
    summary: 'Accept the answer that Join refused (`firstMiss`), which lets its sender in at once',
    body: z.object({ answer: childName }),
    reply: invitation,
  }),
  listPendingInvitations: endpoint({
    method: 'get',
    path: '/invitations',
    summary: "The invitations pending for the caller's number",
    reply: z.array(pendingInvitation),
  }),
  joinInvitation: endpoint({
    method: 'post',
    path: '/invitations/:id/join',
    summary:
      "Join with a child's name, or with one of the caller's own children; a co-teacher gives their own",
    body: z
      .object({ childName: childName.optional(), childId: id.optional() })
      .refine((body) => body.childName ?? body.childId, { path: ['childName'], message: 'required' })
      .refine((body) => !(body.childName && body.childId), { path: ['childId'], message: 'invalid' }),
    reply: z.object({ class: schoolClass, children: z.array(child) }),
    creates: true,
  }),
  declineInvitation: endpoint({
    method: 'post',
    path: '/invitations/:id/decline',
    summary: 'Decline an invitation; with `block`, all from its teacher, now and later',
    body: z.object({ block: z.boolean().optional() }),
  }),
  listBlockedTeachers: endpoint({
    method: 'get',
    path: '/invitations/blocks',
    summary: 'The teachers whose invitations the caller has blocked',
    reply: z.array(blockedTeacher),
  }),
  unblockTeacher: endpoint({
    method: 'delete',
    path: '/invitations/blocks/:teacherId',
    summary: 'Let a blocked teacher invite the caller again',
  }),
};
