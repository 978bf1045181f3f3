import type { AnswerValue, Question } from './slips.ts';

/** Whether guardians can answer. */
export function isSlipOpen(slip: { closed: boolean; dueAt: Date | string | null }, now: Date): boolean {
  return !slip.closed && (slip.dueAt === null || now < new Date(slip.dueAt));
}

export function blankValue({ type }: Question): AnswerValue {
  return type === 'text' ? '' : [];
}

/** Why a value does not answer its question, if it does not. */
export function valueProblem(question: Question, value: AnswerValue): 'required' | 'invalid' | undefined {
  if (value.length === 0) return question.required ? 'required' : undefined;
  const fits =
    typeof value === 'string'
      ? question.type === 'text'
      : value.every((index) => index < question.options.length) &&
        (question.type === 'many' || value.length === 1);
  return fits ? undefined : 'invalid';
}

/** A value in words: the text itself, or the chosen options. */
export function valueText({ options }: Question, value: AnswerValue = ''): string {
  return typeof value === 'string' ? value : value.map((index) => options[index]).join(', ');
}
