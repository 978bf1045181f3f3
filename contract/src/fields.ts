import { z } from 'zod';
import { limits } from './limits.ts';
import { parsePhone } from './phone.ts';
import { readableSymbols } from './symbols.ts';

/**
 * The causes that `error.fields` gives for a field, and that the app's forms translate. `too_long` and
 * `too_many` carry their limit, as in `too_long:40`. A refused phone number gives a `PhoneProblem`.
 */
export const fieldProblems = [
  'required',
  'invalid',
  'too_long',
  'too_many',
  'bad_character',
  'https_only',
  'six_digits',
  'choose_a_child',
  'in_the_past',
  'too_far_ahead',
] as const;
export type FieldProblem = (typeof fieldProblems)[number];

// Control characters other than tab and line break, and halves of a surrogate pair. PostgreSQL cannot store some of them.
const UNREADABLE = /(?![\t\n])[\p{Cc}\p{Cs}]/u;
// Spaces, zero-width marks and the Hangul fillers that people use to fake an empty name.
const BLANK = /^[\s\p{Cf}\u115f\u1160\u3164\uffa0]*$/u;

export function countCodePoints(value: string): number {
  return Array.from(value).length;
}

function cleanText(max: number, foldLines: (value: string) => string): z.ZodString {
  return z
    .string()
    .overwrite(readableSymbols)
    .overwrite((value) => (BLANK.test(value) ? '' : foldLines(value.normalize('NFC')).trim()))
    .refine((value) => !UNREADABLE.test(value), 'bad_character')
    .refine((value) => countCodePoints(value) <= max, `too_long:${max}`)
    .meta({ maxLength: max });
}

/** One line, which may be empty. Pasted line breaks and tabs become spaces. */
export function line(max: number): z.ZodString {
  return cleanText(max, (value) => value.replace(/\s+/g, ' '));
}

/** Several lines, which may be empty. Word processors paste their line breaks as VT or FF. */
export function paragraph(max: number): z.ZodString {
  return cleanText(max, (value) => value.replace(/\r\n?|[\v\f\u0085]/g, '\n'));
}

export function required(text: z.ZodString): z.ZodString {
  return text.min(1, 'required');
}

export const id = z.uuid().toLowerCase();
export const timestamp = z.iso.datetime();
export const childName = required(line(limits.childName));
export const opaqueToken = required(line(512));

export const pageQuery = z.object({
  cursor: line(200).optional(),
  limit: z.coerce.number<number>().int().min(1).max(limits.maxPageSize).default(limits.pageSize),
});
export type PageQuery = z.output<typeof pageQuery>;

/** Gives the issues that zod raises by itself the same vocabulary as ours. */
export const fieldProblemOf: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) return 'required';
  if (issue.code === 'too_big' && issue.origin === 'array') return `too_many:${issue.maximum}`;
  if (issue.code === 'too_big' && issue.origin === 'string') return `too_long:${issue.maximum}`;
  return 'invalid';
};

export const phoneNumber = z
  .string()
  .max(100)
  .transform((input, check) => {
    const parsed = parsePhone(input);
    if (parsed.ok) return parsed.phone;
    check.addIssue({ code: 'custom', message: parsed.problem });
    return z.NEVER;
  });
