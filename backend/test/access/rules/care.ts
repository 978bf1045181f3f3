import { ask, medication, recording } from '../../care/support.ts';
import {
  classMembers,
  inClass,
  onPost,
  postTeachers,
  postViewers,
  type Rules,
  type Scene,
} from '../scene.ts';

async function onRequest({ parent, classId, childId }: Scene) {
  return { params: { id: (await ask(parent, classId, childId)).id } };
}

export const rules: Rules = {
  remindUnread: { expect: postTeachers, request: onPost },
  listRequests: { expect: classMembers, request: inClass },
  createRequest: {
    // The other parent belongs to the class, but the child is not theirs.
    expect: [403, 201, 400, 404, 401],
    request: (scene) => ({ ...inClass(scene), body: { ...medication, childId: scene.childId } }),
  },
  getRequest: { expect: [200, 200, 404, 404, 401], request: onRequest },
  markRequestRead: { expect: [200, 200, 404, 404, 401], request: onRequest },
  moveRequest: {
    expect: [200, 403, 404, 404, 401],
    request: async (scene) => ({ ...(await onRequest(scene)), body: { state: 'acknowledged' } }),
  },
  withdrawRequest: { expect: [403, 200, 404, 404, 401], request: onRequest },
  listSubmissions: { expect: postViewers, request: onPost },
  createSubmission: {
    expect: [403, 201, 404, 404, 401],
    async request({ post, parent, childId }) {
      const { id } = await post({ kind: 'learning', audienceChildIds: [childId] });
      return { params: { id }, body: { childId, mediaId: await recording(parent) } };
    },
  },
};
