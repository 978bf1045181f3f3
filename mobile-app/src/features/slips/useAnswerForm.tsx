import {
  answerText,
  blankValue,
  valueProblem,
  type AnswerValue,
  type Question,
} from '@school-family/contract';
import { useState, type ReactElement } from 'react';
import { QuestionField } from './QuestionField';

export interface AnswerForm {
  fields: ReactElement[];
  /** Whether it differs from the answer that the server has. */
  isChanged: boolean;
  /** Whether there is typed text that leaving would lose. */
  hasUnsentText: boolean;
  /** The values if they can be sent. Otherwise it shows what is wrong. */
  check: () => AnswerValue[] | undefined;
  reset: () => void;
}

function problemOf(question: Question, value: AnswerValue): string | undefined {
  if (typeof value !== 'string') return valueProblem(question, value);
  const { data, error } = answerText.safeParse(value);
  return error ? error.issues[0]?.message : valueProblem(question, data);
}

export function useAnswerForm(
  questions: Question[],
  earlier: AnswerValue[] | null,
  disabled: boolean,
): AnswerForm {
  // By the question's content: if the teacher rewrites one meanwhile, its choice must not pass to the new options.
  const [entered, setEntered] = useState<Record<string, AnswerValue>>({});
  const [showProblems, setShowProblems] = useState(false);
  const rows = questions.map((question, place) => {
    const key = JSON.stringify([place, question]);
    const saved = earlier?.[place] ?? blankValue(question);
    const value = entered[key] ?? saved;
    return { key, question, value, saved, problem: problemOf(question, value) };
  });
  const changed = rows.filter(({ value, saved }) => String(value).trim().normalize() !== String(saved));

  return {
    fields: rows.map(({ key, question, value, problem }) => (
      <QuestionField
        key={key}
        question={question}
        value={value}
        problem={showProblems ? problem : undefined}
        disabled={disabled}
        onChange={(next) => setEntered((old) => ({ ...old, [key]: next }))}
      />
    )),
    isChanged: changed.length > 0,
    hasUnsentText: changed.some(({ question }) => question.type === 'text'),
    check() {
      setShowProblems(true);
      return rows.some(({ problem }) => problem) ? undefined : rows.map(({ value }) => value);
    },
    reset() {
      setEntered({});
      setShowProblems(false);
    },
  };
}
