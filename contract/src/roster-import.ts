import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { line } from './fields.ts';
import { limits } from './limits.ts';
import { phoneProblems } from './phone.ts';
import {
  needConfirming,
  numberStatus,
  rosterChangesApi,
  rosterComparison,
  rowsToCompare,
} from './roster-changes.ts';

export const rosterImportErrors = {
  list_old_workbook: [400, 'This is an .xls workbook. Save it as .xlsx, or copy its table and paste it.'],
  list_hwp: [400, 'This is a Hangul (.hwp) document. Copy its table and paste it.'],
  list_locked: [400, 'This workbook is locked. Save it without a password, or copy its table and paste it.'],
  list_unsupported: [400, 'This file is not an .xlsx, CSV, text or vCard file. Copy its table and paste it.'],
  list_damaged: [400, 'This file is damaged. Save it again, or copy its table and paste it.'],
  list_over_size: [
    413,
    'A list can be at most 2 MB. Remove its pictures and other sheets, or paste its table.',
  ],
  list_too_large: [413, 'This list is too large to read. Keep only the rows and sheet of this class.'],
  list_too_many_numbers: [
    413,
    `A list can hold at most ${limits.rosterNumbers} numbers. Split it, or keep only this class.`,
  ],
} as const satisfies ErrorTable;

export const listProblemReasons = [...phoneProblems, 'unreadable_number', 'unreadable_contact'] as const;
export type ListProblemReason = (typeof listProblemReasons)[number];

const listRow = z.object({ childName: z.string().nullable(), phones: z.array(z.string()) });
export type ListRow = z.output<typeof listRow>;

const rowSource = z.object({
  line: z.number(),
  /** The line as it was written, or a contact's name. */
  text: z.string(),
  /** The line could be read in more than one way, so the teacher should check the child's name. */
  unsure: z.boolean(),
  /** For a namesake: what tells them apart in the list. Send it with the row. */
  listTag: z.string().optional(),
});
export type RowSource = z.output<typeof rowSource>;

const listProblem = z.object({
  line: z.number(),
  input: z.string(),
  reason: z.enum(listProblemReasons),
  childName: z.string().optional(),
  /** The index in `rows` of the same child, who has another number that is valid. */
  row: z.number().optional(),
});
export type ListProblem = z.output<typeof listProblem>;

const leftOutReason = z.enum([
  'staff',
  'other_column',
  'other_class',
  'hidden_row',
  'struck_out',
  'left',
  'do_not_contact',
  'example',
  ...needConfirming,
  /** Its row may be a child who is already on the roster, with a corrected name or number. */
  'which_child',
]);

/** A valid number that is not invited unless the teacher says so. It is listed so that nothing is dropped unseen. */
const leftOutNumber = z.object({
  line: z.number(),
  phone: z.string(),
  reason: leftOutReason,
  childName: z.string().optional(),
  row: z.number().optional(),
});
export type LeftOutNumber = z.output<typeof leftOutNumber>;

const classList = z.object({
  rows: z.array(listRow),
  problems: z.array(listProblem),
  /** One for each row. */
  sources: z.array(rowSource),
  leftOut: z.array(leftOutNumber),
  /** For a workbook: every sheet that holds a list, and the one that was read. */
  sheets: z.array(z.string()).optional(),
  sheet: z.string().optional(),
  /** The sheet was asked for, or has the class's name. Otherwise it is just the first with a table. */
  sheetMatches: z.boolean().optional(),
  /** For a list of several classes: their names, and the one that was taken, if one matched or was asked for. */
  classes: z.array(z.string()).optional(),
  class: z.string().optional(),
});
export type ClassList = z.output<typeof classList>;

const listPreview = classList.extend({
  /** For each row, what each of its numbers already is in the class. */
  standings: z.array(z.array(numberStatus)),
  /** How the whole list, with what `rows` holds back, differs from the roster. */
  changes: rosterComparison,
});
export type ListPreview = z.output<typeof listPreview>;

/** As `class`, takes a list whole: a club has children of several classes. */
export const EVERY_CLASS = '*';

export const rosterImportApi = {
  ...rosterChangesApi,
  previewInvitations: endpoint({
    method: 'post',
    path: '/classes/:id/invitations/preview',
    summary: 'Read a class list from text or a file; stores and sends nothing',
    query: z.object({
      sheet: line(100).optional(),
      class: line(100).optional(),
      /** `include` keeps in `rows` what the teacher has to confirm first, for a client that asks them. */
      unconfirmed: z.literal('include').optional(),
    }),
    body: z.object({ text: z.string() }),
    multipart: true,
    reply: listPreview,
  }),
  checkInvitations: endpoint({
    method: 'post',
    path: '/classes/:id/invitations/check',
    summary: 'For each row, what each of its numbers already is in the class; stores and sends nothing',
    body: rowsToCompare,
    reply: z.array(z.array(numberStatus)),
  }),
  getInvitationLink: endpoint({
    method: 'get',
    path: '/classes/:id/invitations/link',
    summary: 'The link that invitations carry; it holds no secret',
    reply: z.object({ url: z.string() }),
  }),
};
