import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import { id, line, required, timestamp } from './fields.ts';
import { limits } from './limits.ts';

export const role = z.enum(['teacher', 'parent']);
export type Role = z.output<typeof role>;

export const schoolClass = z.object({
  id,
  name: z.string(),
  institutionName: z.string().nullable(),
  createdBy: id.nullable(),
  createdAt: timestamp,
  archived: z.boolean(),
  role,
  /** The caller's own membership, to leave with. */
  membershipId: id,
  /** Posts since the caller last looked, plus a parent's unread notices or a teacher's unanswered requests. */
  unreadCount: z.number(),
});
export type SchoolClass = z.output<typeof schoolClass>;

/** `name` is the roster's for a teacher, and the family's own for a guardian. */
export const child = z.object({ id, classId: id, parentUserId: id.nullable(), name: z.string() });
export type Child = z.output<typeof child>;

const classNames = z.object({
  name: required(line(limits.className)),
  institutionName: line(limits.institutionName).nullish(),
});

export const classApi = {
  listClasses: endpoint({
    method: 'get',
    path: '/classes',
    summary: "The caller's classes, archived ones last",
    reply: z.array(schoolClass),
  }),
  getClass: endpoint({ method: 'get', path: '/classes/:id', summary: 'One class', reply: schoolClass }),
  createClass: endpoint({
    method: 'post',
    path: '/classes',
    summary: 'Create a class, with the caller as its teacher',
    body: classNames,
    reply: schoolClass,
    creates: true,
  }),
  renameClass: endpoint({
    method: 'patch',
    path: '/classes/:id',
    summary: 'Change the name of a class, or of its institution',
    body: classNames.partial(),
    reply: schoolClass,
  }),
  markClassSeen: endpoint({
    method: 'post',
    path: '/classes/:id/seen',
    summary: 'Take news and learning posts off the unread count; notices stay until opened',
  }),
  listChildren: endpoint({
    method: 'get',
    path: '/classes/:id/children',
    summary: "Every named child on the roster for a teacher, joined or not; one's own for a parent",
    reply: z.array(child),
  }),
};
