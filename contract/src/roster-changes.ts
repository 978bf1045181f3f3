import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import { childName, id, phoneNumber } from './fields.ts';
import { invitationRow, inviteResult, overriddenNumbers } from './invitations.ts';
import { languages } from './languages.ts';
import { limits } from './limits.ts';
import { XLSX_TYPE } from './slips.ts';

/** What a number already is to the child of its row. The last four are the ways in which an invitation ends. */
export const numberStatus = z.enum([
  'new',
  'already_invited',
  'already_member',
  /** The number is another child's, and the list puts it beside this one, as a slipped sort does. */
  'other_family',
  'expired',
  'declined',
  'revoked',
  'removed',
]);
export type NumberStatus = z.output<typeof numberStatus>;

/** A list does not invite these numbers unless the teacher confirms it. */
export const needConfirming = [
  'other_family',
  'declined',
  'revoked',
  'removed',
] as const satisfies NumberStatus[];

const listedChild = z.object({
  id,
  name: z.string(),
  onRoster: z.boolean(),
  /** Those of guardians, and of invitations that were not revoked. */
  numbers: z.array(z.object({ phone: z.string(), joined: z.boolean() })),
});
export type ListedChild = z.output<typeof listedChild>;

/** A child of the roster, with what a row would change if it means them. */
const comparedChild = listedChild.extend({
  /** The row spells the name anew. */
  renames: z.boolean(),
  /** The numbers that the list no longer has. */
  dropped: listedChild.shape.numbers,
});
export type ComparedChild = z.output<typeof comparedChild>;

const comparedRow = z.object({
  childName: z.string().nullable(),
  kind: z.enum(['new', 'changed', 'unchanged']),
  numbers: z.array(z.object({ phone: z.string(), status: numberStatus })),
  /** The child whom the row means. */
  child: comparedChild.nullable(),
  /** Without `child`: those whom it may mean. The teacher answers with the row's `familyId` or `newChild`. */
  candidates: z.array(comparedChild),
});
export type ComparedRow = z.output<typeof comparedRow>;

export const rosterComparison = z.object({
  rows: z.array(comparedRow),
  /** Children whom a list of the whole class lacks. Empty for a list that only adds a few. */
  missing: z.array(listedChild),
});
export type RosterComparison = z.output<typeof rosterComparison>;

function upToLimit<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return z.array(item).max(limits.rosterNumbers);
}

export const rowsToCompare = z.object({
  rows: upToLimit(invitationRow.extend({ phones: z.array(phoneNumber) })).refine(
    (rows) => rows.flatMap(({ phones }) => phones).length <= limits.rosterNumbers,
    `too_many:${limits.rosterNumbers}`,
  ),
});

export const rosterChangesApi = {
  compareRoster: endpoint({
    method: 'post',
    path: '/classes/:id/roster/compare',
    summary: 'Who is new, changed, unchanged and missing in a list; stores and sends nothing',
    body: rowsToCompare,
    reply: rosterComparison,
  }),
  changeRoster: endpoint({
    method: 'post',
    path: '/classes/:id/roster/changes',
    summary: 'Invite rows, and make the chosen corrections and removals, all at once or not at all',
    body: rowsToCompare.extend({
      overrideRemoved: overriddenNumbers.default([]),
      renames: upToLimit(z.object({ childId: id, name: childName })).default([]),
      /** Revokes the number's invitation for the child, or removes its holder as the child's guardian. */
      dropped: upToLimit(z.object({ childId: id, phone: phoneNumber })).default([]),
      removedChildIds: upToLimit(id).default([]),
    }),
    reply: z.array(inviteResult),
    creates: true,
  }),
  exportRoster: endpoint({
    method: 'get',
    path: '/classes/:id/roster/export',
    summary: 'A workbook with a row for each child, which can be read as a class list again',
    query: z.object({ lang: z.enum(languages).optional() }),
    produces: XLSX_TYPE,
  }),
};
