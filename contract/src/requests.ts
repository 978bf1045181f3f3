import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { id, line, pageQuery, paragraph, timestamp } from './fields.ts';
import { limits } from './limits.ts';
import { readTimeOfDay } from './time-of-day.ts';

export const requestErrors = {
  wrong_request_state: [409, 'A request moves from sent to acknowledged to completed, and each step once.'],
  request_withdrawn: [409, 'The family has withdrawn this request.'],
  request_completed: [409, 'This request is already completed, so it cannot be withdrawn.'],
} as const satisfies ErrorTable;

export const requestLimits = { medicineName: 100, dose: 100, times: 12, notes: 2000 } as const;

export const requestType = z.enum(['medication', 'home']);
export type RequestType = z.output<typeof requestType>;
export const requestState = z.enum(['sent', 'acknowledged', 'completed']);
export type RequestState = z.output<typeof requestState>;

export const nextRequestState = { sent: 'acknowledged', acknowledged: 'completed', completed: null } as const;

export const familyRequest = z.object({
  id,
  classId: id,
  childId: id,
  childName: z.string(),
  parentId: id,
  parentName: z.string(),
  type: requestType,
  medicineName: z.string().nullable(),
  dose: z.string().nullable(),
  /** `HH:mm` in Seoul, earliest first. */
  times: z.array(z.string()),
  /** The dosing day in Seoul; for a home message, the day that it is about. */
  date: z.iso.date(),
  notes: z.string().nullable(),
  consent: z.boolean(),
  state: requestState,
  acknowledgedAt: timestamp.nullable(),
  /** Null too once that teacher's account is deleted. */
  acknowledgedByName: z.string().nullable(),
  completedAt: timestamp.nullable(),
  completedByName: z.string().nullable(),
  /** A withdrawn request keeps the state that it had, and must not be acted on. */
  withdrawnAt: timestamp.nullable(),
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type FamilyRequest = z.output<typeof familyRequest>;

/** `HH:mm`, or a time as people type it. A blank one stays blank. */
const dosingTime = line(30)
  .overwrite((typed) => {
    const reading = readTimeOfDay(typed);
    return 'time' in reading ? reading.time : typed;
  })
  .superRefine((typed, check) => {
    const reading = readTimeOfDay(typed);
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
    summary: 'The requests that the caller can see: unacknowledged, then acknowledged, then closed',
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
  getRequest: endpoint({
    method: 'get',
    path: '/requests/:id',
    summary: 'One request',
    reply: familyRequest,
  }),
  moveRequest: endpoint({
    method: 'patch',
    path: '/requests/:id',
    summary: 'As a teacher, move a request one step forwards',
    body: z.object({ state: requestState }),
    reply: familyRequest,
  }),
  withdrawRequest: endpoint({
    method: 'delete',
    path: '/requests/:id',
    summary: "Withdraw one's own request, which alerts the teachers",
  }),
  markRequestRead: endpoint({
    method: 'post',
    path: '/requests/:id/read',
    summary: 'Record that a request was opened. It does not acknowledge it',
  }),
};
