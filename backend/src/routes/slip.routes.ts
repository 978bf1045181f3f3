import { api } from '@school-family/contract';
import * as slips from '../controllers/slip.controller.ts';
import { postTeacher, postViewer } from '../middleware/guards.ts';
import { route, type Route } from './route.ts';

export const slipRoutes: Route[] = [
  route(api.listAnswers, postViewer, slips.list),
  route(api.answerSlip, postViewer, slips.answer),
  route(api.removeRecordedAnswer, postTeacher, slips.removeRecorded),
  route(api.exportAnswers, postTeacher, slips.download),
  route(api.updateSlip, postTeacher, slips.update),
];
