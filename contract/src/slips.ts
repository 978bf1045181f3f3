import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { id, line, paragraph, required, timestamp } from './fields.ts';
import { languages } from './languages.ts';
import { limits } from './limits.ts';

export const slipErrors = {
  slip_closed: [409, 'This slip takes no more answers. A teacher can still record one.'],
  slip_changed: [409, 'The notice or its questions have changed. Read it again, then answer.'],
} as const satisfies ErrorTable;

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const questionType = z.enum(['one', 'many', 'text']);
export type QuestionType = z.output<typeof questionType>;

const questionDraft = z
  .object({
    prompt: required(line(limits.slip.prompt)),
    type: questionType,
    options: z
      .array(required(line(limits.slip.option)))
      .max(limits.slip.options)
      .default([]),
    required: z.boolean().default(true),
  })
  .superRefine(({ type, options }, check) => {
    const refuse = (message: string, ...path: number[]): void =>
      check.addIssue({ code: 'custom', path: ['options', ...path], message });
    if (type === 'text' && options.length > 0) refuse('invalid');
    if (type !== 'text' && options.length === 0) refuse('required');
    for (const [place, option] of options.entries())
      if (option && options.indexOf(option) < place) refuse('repeated', place);
  });

const deadline = z.iso.datetime({ offset: true }).nullish();

export const slipDraft = z.object({
  questions: z.array(questionDraft).min(1, 'required').max(limits.slip.questions),
  /** In an edit, null takes the deadline away and leaving it out keeps it. */
  dueAt: deadline,
});
export type SlipDraft = z.output<typeof slipDraft>;

const question = z.object({
  prompt: z.string(),
  type: questionType,
  options: z.array(z.string()),
  required: z.boolean(),
});
export type Question = z.output<typeof question>;

export const postSlip = z.object({
  questions: z.array(question),
  dueAt: timestamp.nullable(),
  /** True once a teacher has closed it or archived the class. Passing `dueAt` ends it too, and does not set this. */
  closed: z.boolean(),
  /** For a parent: the first of these that is true of any of their children. */
  state: z.enum(['unanswered', 'disputed', 'answered']).optional(),
  /** For a teacher: every child that the notice is for, joined or not. A disputed child is not among the answered. */
  childCount: z.number().optional(),
  answeredCount: z.number().optional(),
  disputedCount: z.number().optional(),
});
export type PostSlip = z.output<typeof postSlip>;

export const answerText = paragraph(limits.slip.text);

/** The indexes of the chosen options, or a text. A question that was skipped has an empty one. */
const answerValue = z.union([z.array(z.number()), z.string()]);
export type AnswerValue = z.output<typeof answerValue>;

const givenAnswer = z.object({
  /** A parent gets an empty text in place of each one that someone else wrote. */
  values: z.array(answerValue),
  /** Null once the teacher who recorded it has deleted their account. */
  answeredBy: z.string().nullable(),
  answeredAt: timestamp,
  byTeacher: z.boolean(),
  /** Whether the caller gave it. */
  own: z.boolean(),
});
export type GivenAnswer = z.output<typeof givenAnswer>;

export const childAnswer = z.object({
  childId: id,
  name: z.string(),
  /** Null while nobody has answered, or the guardians disagree. */
  values: z.array(answerValue).nullable(),
  disputed: z.boolean(),
  /** False while no guardian of the child is in the class. */
  joined: z.boolean(),
  /** The answers behind `values` or the dispute, oldest first. */
  given: z.array(givenAnswer),
});
export type ChildAnswer = z.output<typeof childAnswer>;

export const slipApi = {
  answerSlip: endpoint({
    method: 'put',
    path: '/posts/:id/answers/:childId',
    summary: "Answer a slip for one's own child, or as a teacher record the answer for any child",
    body: z.object({
      values: z
        .array(z.union([z.array(z.int().min(0)).max(limits.slip.options), answerText]).nullable())
        .max(limits.slip.questions),
      /** The version of the post that was seen. The current one if left out. */
      version: z.int().min(0).optional(),
    }),
    reply: childAnswer,
  }),
  removeRecordedAnswer: endpoint({
    method: 'delete',
    path: '/posts/:id/answers/:childId',
    summary: "Take back the answer that a teacher recorded; the guardians' own count again",
    reply: childAnswer,
  }),
  listAnswers: endpoint({
    method: 'get',
    path: '/posts/:id/answers',
    summary: "Each child's answer: all for a teacher, one's own for a parent",
    reply: z.object({ questions: z.array(question), children: z.array(childAnswer) }),
  }),
  exportAnswers: endpoint({
    method: 'get',
    path: '/posts/:id/answers/export',
    summary: 'A workbook with a row for each child',
    query: z.object({ lang: z.enum(languages).optional() }),
    produces: XLSX_TYPE,
  }),
  updateSlip: endpoint({
    method: 'patch',
    path: '/posts/:id/slip',
    summary: "Move a slip's deadline, close it or open it again. Any teacher of the class may",
    body: z.object({ dueAt: deadline, closed: z.boolean().optional() }),
  }),
};
