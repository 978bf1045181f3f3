import type { api } from '@school-family/contract';
import type { Member, PostViewer } from '../services/access/callers.ts';
import * as comments from '../services/posts/comment.service.ts';
import { listCopies } from '../services/posts/copies.service.ts';
import { editPost } from '../services/posts/edit.service.ts';
import { pinPost } from '../services/posts/pin.service.ts';
import { deletePost, publishPost } from '../services/posts/publish.service.ts';
import * as reads from '../services/posts/reads.service.ts';
import { getPost, listPosts } from '../services/posts/timeline.service.ts';
import type { Controller } from './controller.ts';

export const list: Controller<typeof api.listPosts, Member> = ({ ctx, caller, query }) =>
  listPosts(ctx, caller, query);

export const create: Controller<typeof api.createPost, Member> = ({ ctx, caller, body }) =>
  publishPost(ctx, caller, body);

export const get: Controller<typeof api.getPost, PostViewer> = ({ ctx, caller }) =>
  getPost(ctx, caller, caller.postId);

export const edit: Controller<typeof api.editPost, PostViewer> = ({ ctx, caller, body }) =>
  editPost(ctx, caller, body);

export const remove: Controller<typeof api.deletePost, PostViewer> = ({ ctx, caller, query }) =>
  deletePost(ctx, caller, query);

export const pin: Controller<typeof api.pinPost, PostViewer> = ({ ctx, caller, body }) =>
  pinPost(ctx, caller, body.pinned);

export const copies: Controller<typeof api.listPostCopies, PostViewer> = ({ ctx, caller }) =>
  listCopies(ctx, caller);

export const markRead: Controller<typeof api.markPostRead, PostViewer> = ({ ctx, caller, body }) =>
  reads.markPostRead(ctx, caller, body.version);

export const listComments: Controller<typeof api.listComments, PostViewer> = ({ ctx, caller }) =>
  comments.listComments(ctx, caller);

export const addComment: Controller<typeof api.createComment, PostViewer> = ({ ctx, caller, body }) =>
  comments.addComment(ctx, caller, body);

export const removeComment: Controller<typeof api.deleteComment, PostViewer> = ({ ctx, caller, params }) =>
  comments.deleteComment(ctx, caller, params.commentId);
