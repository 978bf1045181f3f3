import { api } from '@school-family/contract';
import * as posts from '../controllers/post.controller.ts';
import { classMember, classTeacher, postTeacher, postViewer } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const postRoutes: Route[] = [
  route(api.listPosts, classMember, posts.list),
  route(api.markPostRead, postViewer, posts.markRead),
  route(api.createPost, classTeacher, posts.create),
  route(api.getPost, postViewer, posts.get),
  route(api.editPost, postTeacher, posts.edit),
  route(api.deletePost, postTeacher, posts.remove),
  route(api.pinPost, postTeacher, posts.pin),
  route(api.listPostCopies, postTeacher, posts.copies),
  route(api.listComments, postViewer, posts.listComments),
  route(api.createComment, postViewer, posts.addComment),
  route(api.deleteComment, postViewer, posts.removeComment),
];
