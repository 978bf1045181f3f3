import type { api } from '@school-family/contract';
import { seoulDate } from '../lib/seoul.ts';
import type { PostViewer } from '../services/access/callers.ts';
import { answerSlip, removeRecordedAnswer } from '../services/slips/answer.service.ts';
import { updateSlip } from '../services/slips/slip.service.ts';
import { listAnswers } from '../services/slips/tally.service.ts';
import { answersWorkbook } from '../services/slips/workbook.service.ts';
import type { Controller } from './controller.ts';

export const answer: Controller<typeof api.answerSlip, PostViewer> = ({ ctx, caller, params, body }) =>
  answerSlip(ctx, caller, params.childId, body);

export const removeRecorded: Controller<typeof api.removeRecordedAnswer, PostViewer> = ({
  ctx,
  caller,
  params,
}) => removeRecordedAnswer(ctx, caller, params.childId);

export const list: Controller<typeof api.listAnswers, PostViewer> = ({ ctx, caller }) =>
  listAnswers(ctx, caller);

export const download: Controller<typeof api.exportAnswers, PostViewer> = async ({
  ctx,
  caller,
  query,
  res,
}) => {
  const workbook = await answersWorkbook(ctx, caller, query.lang);
  res.attachment(`answers-${seoulDate(ctx.clock.now())}.xlsx`).send(workbook);
};

export const update: Controller<typeof api.updateSlip, PostViewer> = ({ ctx, caller, body }) =>
  updateSlip(ctx, caller, body);
