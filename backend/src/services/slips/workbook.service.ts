import {
  firstSpoken,
  valueText,
  type ChildAnswer,
  type Language,
  type Question,
} from '@school-family/contract';
import type { Context } from '../../context.ts';
import { catalogues, type Catalogue } from '../../i18n/index.ts';
import { textWorkbook } from '../../lib/text-workbook.ts';
import type { PostViewer } from '../access/callers.ts';
import { seoulDateTime } from '../export/seoul-time.ts';
import { listAnswers } from './tally.service.ts';

type Words = Catalogue['slips'];

function stateOf({ disputed, values, joined }: ChildAnswer): keyof Words['states'] {
  if (disputed) return 'disputed';
  if (values) return 'answered';
  return joined ? 'unanswered' : 'notJoined';
}

/** A disputed choice, and texts that differ, are each given with their author, so that no count takes them in. */
function cellOf({ given, disputed }: ChildAnswer, question: Question, place: number, words: Words): string {
  const said = given
    .map(({ answeredBy, values }) => ({
      by: answeredBy ?? words.teacher,
      text: valueText(question, values[place]),
    }))
    .filter(({ text }) => text !== '');
  if (!disputed && new Set(said.map(({ text }) => text)).size <= 1) return said[0]?.text ?? '';
  return said.map(({ by, text }) => `${by}: ${text}`).join('\n');
}

function rowOf(child: ChildAnswer, questions: Question[], words: Words): string[] {
  const authors = child.given.map(({ answeredBy, byTeacher }) =>
    byTeacher ? words.recordedBy(answeredBy ?? words.teacher) : answeredBy,
  );
  return [
    child.name,
    words.states[stateOf(child)],
    ...questions.map((question, place) => cellOf(child, question, place, words)),
    authors.join('\n'),
    child.given.map(({ answeredAt }) => seoulDateTime(answeredAt)).join('\n'),
  ];
}

/** In the language asked for, or else the teacher's own. */
export async function answersWorkbook(
  ctx: Context,
  teacher: PostViewer,
  language?: Language,
): Promise<Buffer> {
  const { questions, children } = await listAnswers(ctx, teacher);
  const user = await ctx.prisma.user.findUniqueOrThrow({ where: { id: teacher.userId } });
  const words = catalogues[firstSpoken([language, user.language])].slips;
  return textWorkbook(words.sheet, [
    [words.child, words.state, ...questions.map(({ prompt }) => prompt), words.answeredBy, words.answeredAt],
    ...children.map((child) => rowOf(child, questions, words)),
  ]);
}
