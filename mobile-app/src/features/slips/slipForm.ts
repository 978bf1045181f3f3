import { fieldProblemOf, slipDraft, type Post, type PostSlip, type Question } from '@school-family/contract';
import { confirm } from '@/components';
import { t } from '@/i18n';

/** A slip as it is being typed. It is plain JSON, so that a draft can keep it. */
export interface SlipForm {
  questions: Question[];
  dueAt: string | null;
}

export function slipFormOf(slip: PostSlip | null | undefined): SlipForm | null {
  return slip ? slipDraftOf(slip) : null;
}

/** What is sent. Options left blank are dropped, as are those of a question that became a text. */
export function slipDraftOf(form: SlipForm | null): SlipForm | null {
  if (!form) return null;
  const questions = form.questions.map(({ prompt, type, options, required }) => ({
    prompt: prompt.trim(),
    type,
    options: type === 'text' ? [] : options.map((option) => option.trim()).filter(Boolean),
    required,
  }));
  return { questions, dueAt: form.dueAt };
}

export type QuestionProblems = Partial<Record<'prompt' | 'options', string>>;

/** The causes for each question, by its place. */
export function slipProblems(form: SlipForm): QuestionProblems[] {
  const problems: QuestionProblems[] = [];
  const { error } = slipDraft.safeParse(slipDraftOf(form), { error: fieldProblemOf });
  for (const { path, message } of error?.issues ?? []) {
    const [, place, field] = path as [string, number, keyof QuestionProblems];
    problems[place] = { [field]: message, ...problems[place] };
  }
  return problems;
}

/** Asks before an edit that would throw away the answers given so far. */
export async function confirmSlipEdit({ slip }: Post, form: SlipForm | null): Promise<boolean> {
  const count = (slip?.answeredCount ?? 0) + (slip?.disputedCount ?? 0);
  const questionsOf = (of: SlipForm | null): string => JSON.stringify(slipDraftOf(of)?.questions);
  if (count === 0 || questionsOf(slip) === questionsOf(form)) return true;
  const act = form ? 'askAgain' : 'takeOff';
  return confirm({
    title: t(`slips.${act}.title`),
    message: t(`slips.${act}.message`, { count }),
    confirmLabel: t(`slips.${act}.confirm`),
    destructive: true,
  });
}
