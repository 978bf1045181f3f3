import { z } from 'zod';
import { schoolClass } from './classes.ts';
import { endpoint } from './endpoint.ts';
import { id, timestamp } from './fields.ts';
import { familyRequest } from './requests.ts';

const notice = z.object({ id, title: z.string() });
const slip = notice.extend({ dueAt: timestamp.nullable() });

/** It names no medicine and holds no note: anyone nearby can see a phone's first screen. */
const requestOutline = familyRequest.pick({
  id: true,
  type: true,
  childName: true,
  date: true,
  times: true,
  state: true,
  awaitsConfirmation: true,
  cancelReason: true,
  createdAt: true,
});
export type RequestOutline = z.output<typeof requestOutline>;

const childToday = z.object({
  id,
  name: z.string(),
  /** Open slips that are unanswered or disputed, the earliest deadline first. */
  slips: z.array(slip.extend({ disputed: z.boolean() })),
  /** The latest few, urgent ones first. A notice that is among `slips` is not repeated here. */
  unreadNotices: z.array(notice.extend({ urgent: z.boolean(), createdAt: timestamp })),
  /** Today's, except those that the family withdrew. */
  doses: z.array(requestOutline),
});
export type ChildToday = z.output<typeof childToday>;

const classToday = schoolClass.extend({
  /** A parent's own children. */
  children: z.array(childToday),
  /** For a teacher: withdrawals to confirm, then today's open doses by time, then unanswered messages. */
  requests: z.array(requestOutline),
  /** For a teacher: slips that close within two days and still lack answers. */
  closingSlips: z.array(slip.extend({ answeredCount: z.number(), childCount: z.number() })),
});
export type ClassToday = z.output<typeof classToday>;

export const todayApi = {
  getToday: endpoint({
    method: 'get',
    path: '/me/today',
    summary: "The first screen: the caller's classes, each with what needs them now",
    reply: z.object({
      classes: z.array(classToday),
      /** The class's name for each pending invitation. */
      invitedTo: z.array(z.string()),
    }),
  }),
};
