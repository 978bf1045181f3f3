import { z } from 'zod';
import { person } from './accounts.ts';
import { endpoint } from './endpoint.ts';
import { id, paragraph, required, timestamp } from './fields.ts';
import { limits } from './limits.ts';

export const comment = z.object({
  id,
  postId: id,
  authorId: id,
  author: person,
  byTeacher: z.boolean(),
  body: z.string(),
  /** Set when only this child's family and the teachers see it. */
  childId: id.nullable(),
  createdAt: timestamp,
});
export type Comment = z.output<typeof comment>;

export const newComment = z.object({
  body: required(paragraph(limits.comment)),
  /**
   * Keeps the comment to this child's family and the teachers. A parent's is always kept so under a post for chosen
   * children or with private comments. A teacher sends null to address everyone, and must say whom they
   * mean once several families have written in private.
   */
  childId: id.nullish(),
});

export const commentApi = {
  listComments: endpoint({
    method: 'get',
    path: '/posts/:id/comments',
    summary: "A post's comments, oldest first",
    reply: z.array(comment),
  }),
  createComment: endpoint({
    method: 'post',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    body: newComment,
    reply: comment,
    creates: true,
  }),
  deleteComment: endpoint({
    method: 'delete',
    path: '/posts/:id/comments/:commentId',
    summary: "Delete one's own comment, or any as a teacher",
  }),
};
