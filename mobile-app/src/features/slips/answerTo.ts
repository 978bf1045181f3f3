import type { ChildAnswer, PostSlip } from '@school-family/contract';
import type { Answers } from './queries';

/** A post and its answers load apart. Until both have the same questions, an answer would be shown under the wrong one. */
export function answerTo(slip: PostSlip, answers: Answers, child: ChildAnswer): ChildAnswer {
  const inStep = JSON.stringify(slip.questions) === JSON.stringify(answers.questions);
  return inStep ? child : { ...child, values: null, disputed: false, given: [] };
}
