import { api } from '@school-family/contract';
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

async function onLesson({ post, parent, childId }: Scene) {
  const { id } = await post({ kind: 'learning', audienceChildIds: [childId] });
  return { params: { id }, body: { childId, mediaId: await recording(parent) } };
}

export const rules: Rules = {
  previewReminder: { expect: postTeachers, request: onPost },
  remindUnread: { expect: postTeachers, request: onPost },
  listRequests: { expect: classMembers, request: inClass },
  createRequest: {
    // The other parent belongs to the class, but the child is not theirs.
    expect: [403, 201, 400, 404, 401],
    request: (scene) => ({ ...inClass(scene), body: { ...medication, childId: scene.childId } }),
  },
  checkRequest: {
    expect: [403, 200, 200, 404, 401],
    request: (scene) => ({ ...inClass(scene), body: { ...medication, childId: scene.childId } }),
  },
  confirmWithdrawal: {
    expect: [200, 403, 404, 404, 401],
    async request(scene) {
      const request = await onRequest(scene);
      await scene.parent.call(api.withdrawRequest, request);
      return request;
    },
  },
  getRequest: { expect: [200, 200, 404, 404, 401], request: onRequest },
  markRequestRead: { expect: [200, 200, 404, 404, 401], request: onRequest },
  moveRequest: {
    expect: [200, 403, 404, 404, 401],
    request: async (scene) => ({ ...(await onRequest(scene)), body: { state: 'acknowledged' } }),
  },
  withdrawRequest: { expect: [403, 200, 404, 404, 401], request: onRequest },
  listSubmissions: { expect: postViewers, request: onPost },
  createSubmission: { expect: [403, 201, 404, 404, 401], request: onLesson },
  deleteSubmission: {
    expect: [404, 200, 404, 404, 401],
    async request(scene) {
      const { id } = await scene.parent.call(api.createSubmission, await onLesson(scene));
      return { params: { id } };
    },
  },
};
