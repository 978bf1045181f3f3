import { api } from '@school-family/contract';
import * as submissions from '../controllers/submission.controller.ts';
import { postParent, postViewer, signedIn } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const submissionRoutes: Route[] = [
  route(api.listSubmissions, postViewer, submissions.list),
  route(api.createSubmission, postParent, submissions.create),
  route(api.deleteSubmission, signedIn, submissions.remove),
];
