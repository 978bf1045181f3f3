import { api } from '@school-family/contract';
import { anyAccount, anyone, classTeachers, inClass, onPost, type Rules, type Scene } from '../scene.ts';

const body = { reason: 'abuse' } as const;

/** A comment by `parent`, under the notice that only their family and the teacher see. */
async function onComment({ parent, postId: id }: Scene) {
  const comment = await parent.call(api.createComment, { params: { id }, body: { body: 'Rude words' } });
  return { params: { id, commentId: comment.id } };
}

export const rules: Rules = {
  reportPost: { expect: [201, 201, 404, 404, 401], request: (scene) => ({ ...onPost(scene), body }) },
  reportClass: { expect: [201, 201, 201, 404, 401], request: (scene) => ({ ...inClass(scene), body }) },
  listReports: { expect: classTeachers, request: inClass },
  closeReport: {
    expect: classTeachers,
    async request(scene) {
      const { params } = await onComment(scene);
      await scene.parent.call(api.reportPost, { params, body: { ...body, commentId: params.commentId } });
      const [report] = await scene.teacher.call(api.listReports, inClass(scene));
      return { params: { id: scene.classId, reportId: report!.id }, body: { deleteComment: true } };
    },
  },
  // Nobody can block themselves.
  blockCommenter: { expect: [200, 400, 404, 404, 401], request: onComment },
  listBlockedCommenters: { expect: anyAccount },
  unblockCommenter: {
    expect: [200, 404, 404, 404, 401],
    async request(scene) {
      await scene.teacher.call(api.blockCommenter, await onComment(scene));
      return { params: { userId: scene.parent.id } };
    },
  },
  termsPage: { expect: anyone },
};
