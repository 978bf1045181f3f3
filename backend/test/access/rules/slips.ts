import { consent } from '../../slips/support.ts';
import { postTeachers, postViewers, type Rules, type Scene } from '../scene.ts';

async function onSlip({ post, childId }: Scene) {
  const { id } = await post({ audienceChildIds: [childId], slip: { questions: [consent] } });
  return { params: { id, childId } };
}

export const rules: Rules = {
  listAnswers: { expect: postViewers, request: onSlip },
  answerSlip: {
    expect: postViewers,
    request: async (scene) => ({ ...(await onSlip(scene)), body: { values: [[0]] } }),
  },
  removeRecordedAnswer: { expect: postTeachers, request: onSlip },
  exportAnswers: { expect: postTeachers, request: onSlip },
  updateSlip: {
    expect: postTeachers,
    request: async (scene) => ({ ...(await onSlip(scene)), body: { closed: true } }),
  },
};
