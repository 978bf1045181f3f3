import { z } from 'zod';
import { readDosingTime } from './dosing.ts';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { id, line, pageQuery, paragraph, required, timestamp } from './fields.ts';
import { limits } from './limits.ts';

export const requestErrors = {
  wrong_request_state: [409, 'A request moves from sent to acknowledged to completed, and each step once.'],
  request_withdrawn: [409, 'This request has been withdrawn or cancelled.'],
  request_completed: [409, 'This request is already completed, so it cannot be withdrawn.'],
  dose_not_due: [409, 'This dose is for a later day, so it cannot be completed yet.'],
} as const satisfies ErrorTable;

export const requestLimits = { medicineName: 100, dose: 100, times: 12, notes: 2000, reply: 200 } as const;

export const requestType = z.enum(['medication', 'home']);
export type RequestType = z.output<typeof requestType>;
export const requestState = z.enum(['sent', 'acknowledged', 'completed']);
export type RequestState = z.output<typeof requestState>;
export const cancelReason = z.enum(['sender_left', 'data_deleted', 'no_teacher']);
export type CancelReason = z.output<typeof cancelReason>;

/**
 * The parts of a list of requests, from the top: withdrawals to confirm, today's open doses, unacknowledged
 * messages, open doses for later and for earlier days, and the rest.
 */
export const requestGroups = ['unconfirmed', 'today', 'messages', 'later', 'earlier', 'closed'] as const;
export type RequestGroup = (typeof requestGroups)[number];

export const nextRequestState = { sent: 'acknowledged', acknowledged: 'completed', completed: null } as const;

export const familyRequest = z.object({
  id,
  classId: id,
  /** Child and sender are null only in a dose that was cancelled because their data was deleted. */
  childId: id.nullable(),
  childName: z.string().nullable(),
  parentId: id.nullable(),
  parentName: z.string().nullable(),
  type: requestType,
  medicineName: z.string().nullable(),
  dose: z.string().nullable(),
  /** Each is `HH:mm` in Seoul, or words as typed; earliest first. */
  times: z.array(z.string()),
  /** The dosing day in Seoul; for a home message, the day that it is about. */
  date: z.iso.date(),
  notes: z.string().nullable(),
  consent: z.boolean(),
  state: requestState,
  acknowledgedAt: timestamp.nullable(),
  /** Null too once that teacher's account is deleted. */
  acknowledgedByName: z.string().nullable(),
  /** The acknowledging teacher's answer to a home message. */
  reply: z.string().nullable(),
  completedAt: timestamp.nullable(),
  completedByName: z.string().nullable(),
  /** A withdrawn request keeps the state that it had, and must not be acted on. */
  withdrawnAt: timestamp.nullable(),
  /** Set with `withdrawnAt` when the server closed the request, and not its sender. */
  cancelReason: cancelReason.nullable(),
  /** A withdrawn dose might still be given, and no teacher has confirmed that it will not be. */
  awaitsConfirmation: z.boolean(),
  confirmedAt: timestamp.nullable(),
  confirmedByName: z.string().nullable(),
  /** For an open dose: the child's other requests, open or given, that may be for the same dose. */
  sameDoses: z.array(z.object({ id, state: requestState })),
  group: z.enum(requestGroups),
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type FamilyRequest = z.output<typeof familyRequest>;

/** A clock time as people type it, which becomes `HH:mm`, or words. A blank one stays blank. */
const dosingTime = line(30)
  .overwrite((typed) => {
    const reading = readDosingTime(typed);
    return 'time' in reading ? reading.time : typed;
  })
  .superRefine((typed, check) => {
    const reading = readDosingTime(typed);
    if (typed && 'problem' in reading) check.addIssue({ code: 'custom', message: reading.problem });
  });

export const newRequest = z
  .object({
    type: requestType,
    childId: id,
    medicineName: line(requestLimits.medicineName).nullish(),
    dose: line(requestLimits.dose).nullish(),
    times: z.array(dosingTime).max(requestLimits.times).nullish(),
    /** Today in Seoul by default, and never earlier. */
    date: z.iso.date().nullish(),
    notes: paragraph(requestLimits.notes).nullish(),
    consent: z.boolean().nullish(),
    /**
     * For a form that may be changed and sent again after a lost reply. A higher revision withdraws whatever
     * arrived under the same id.
     */
    draft: z.object({ id: required(line(100)), revision: z.int().min(0).max(1000) }).nullish(),
  })
  .superRefine(({ type, medicineName, dose, times, notes, consent }, check) => {
    const refuse = (field: string, message: string): void =>
      check.addIssue({ code: 'custom', path: [field], message });
    const isMedication = type === 'medication';
    for (const [field, given] of Object.entries({ medicineName, dose, times: times?.some(Boolean) })) {
      if (isMedication && !given) refuse(field, 'required');
      // Dropping it would lose what was typed, and keeping it would pass on a dose without consent.
      if (!isMedication && given) refuse(field, 'invalid');
    }
    if (isMedication && !consent) refuse('consent', 'consent_needed');
    if (!isMedication && !notes) refuse('notes', 'required');
  });

export const requestApi = {
  listRequests: endpoint({
    method: 'get',
    path: '/classes/:id/requests',
    summary:
      "The requests that the caller can see: unconfirmed withdrawals, today's doses by time, other open ones, then the rest",
    query: pageQuery.extend({
      limit: pageQuery.shape.limit.unwrap().default(limits.maxPageSize),
      /** Left out by default, so that a program that looks only at `state` cannot act on one. */
      withdrawn: z.enum(['include', 'omit']).default('omit'),
    }),
    reply: familyRequest,
    paged: true,
  }),
  createRequest: endpoint({
    method: 'post',
    path: '/classes/:id/requests',
    summary: "Send a medication request or a home message about one's own child",
    body: newRequest,
    reply: familyRequest,
    creates: true,
  }),
  checkRequest: endpoint({
    method: 'post',
    path: '/classes/:id/requests/check',
    summary: 'What to ask the sender before a request is sent. It stores nothing',
    body: newRequest,
    reply: z.object({ pastTimes: z.array(z.string()), sameDoses: z.array(familyRequest) }),
  }),
  getRequest: endpoint({
    method: 'get',
    path: '/requests/:id',
    summary: 'One request',
    reply: familyRequest,
  }),
  moveRequest: endpoint({
    method: 'patch',
    path: '/requests/:id',
    summary:
      'As a teacher, move a request one step forwards. A home message can be acknowledged with a reply',
    body: z.object({ state: requestState, reply: line(requestLimits.reply).nullish() }),
    reply: familyRequest,
  }),
  withdrawRequest: endpoint({
    method: 'delete',
    path: '/requests/:id',
    summary: "Withdraw one's own request, which alerts the teachers",
  }),
  confirmWithdrawal: endpoint({
    method: 'post',
    path: '/requests/:id/confirm-withdrawal',
    summary: 'As a teacher, confirm that a withdrawn or cancelled dose will not be given',
    reply: familyRequest,
  }),
  markRequestRead: endpoint({
    method: 'post',
    path: '/requests/:id/read',
    summary: 'Record that a request was opened. It does not acknowledge it',
  }),
};
