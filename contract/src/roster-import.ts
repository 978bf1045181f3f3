import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { childName, line } from './fields.ts';
import { limits } from './limits.ts';
import { phoneNumber, phoneProblems } from './phone.ts';
import { numberStatus } from './roster-changes.ts';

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

/** A valid number that does not seem to be a guardian's. It is listed so that nothing is dropped unseen. */
const leftOutNumber = z.object({
  line: z.number(),
  phone: z.string(),
  reason: z.enum(['staff', 'other_column', 'hidden_row', 'struck_out']),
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
});
export type ClassList = z.output<typeof classList>;

const listPreview = classList.extend({
  /** For each row, what each of its numbers already is in the class. */
  standings: z.array(z.array(numberStatus)),
});
export type ListPreview = z.output<typeof listPreview>;

export const rosterImportApi = {
  previewInvitations: endpoint({
    method: 'post',
    path: '/classes/:id/invitations/preview',
    summary: 'Read a class list from text or a file; stores and sends nothing',
    query: z.object({ sheet: line(100).optional() }),
    body: z.object({ text: z.string() }),
    multipart: true,
    reply: listPreview,
  }),
  checkInvitations: endpoint({
    method: 'post',
    path: '/classes/:id/invitations/check',
    summary: 'For each row, what each of its numbers already is in the class; stores and sends nothing',
    body: z.object({
      rows: z
        .array(z.object({ childName: childName.nullable(), phones: z.array(phoneNumber) }))
        .max(limits.rosterNumbers)
        .refine(
          (rows) => rows.flatMap(({ phones }) => phones).length <= limits.rosterNumbers,
          `too_many:${limits.rosterNumbers}`,
        ),
    }),
    reply: z.array(z.array(numberStatus)),
  }),
  getInvitationLink: endpoint({
    method: 'get',
    path: '/classes/:id/invitations/link',
    summary: 'The link that invitations carry; it holds no secret',
    reply: z.object({ url: z.string() }),
  }),
};
