import { api } from '@school-family/contract';
import { terms } from '../controllers/deletion.controller.ts';
import * as moderation from '../controllers/moderation.controller.ts';
import { classTeacher, open, postViewer, signedIn } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const moderationRoutes: Route[] = [
  route(api.reportPost, postViewer, moderation.reportPost),
  route(api.reportClass, signedIn, moderation.reportClass),
  route(api.listReports, classTeacher, moderation.listReports),
  route(api.closeReport, classTeacher, moderation.closeReport),
  route(api.blockCommenter, postViewer, moderation.block),
  route(api.listBlockedCommenters, signedIn, moderation.listBlocked),
  route(api.unblockCommenter, signedIn, moderation.unblock),
  route(api.termsPage, open, terms),
];
