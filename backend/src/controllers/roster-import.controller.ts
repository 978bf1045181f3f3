import { seoulDate, type api } from '@school-family/contract';
import { incomingFile } from '../middleware/incoming-file.ts';
import type { Member } from '../services/access/callers.ts';
import { invitationLink } from '../services/invitations/text.service.ts';
import { previewFile, previewText } from '../services/roster-import/preview.service.ts';
import { changeRoster } from '../services/roster/changes.service.ts';
import { compareRoster, statusesIn } from '../services/roster/compare.service.ts';
import { rosterWorkbook } from '../services/roster/workbook.service.ts';
import type { Controller } from './controller.ts';

export const preview: Controller<typeof api.previewInvitations, Member> = ({
  ctx,
  caller,
  query,
  body,
  req,
  res,
}) =>
  req.is('multipart')
    ? previewFile(ctx, caller, incomingFile(req, res), query)
    : previewText(ctx, caller, body.text, query);

export const check: Controller<typeof api.checkInvitations, Member> = async ({ ctx, caller, body }) =>
  statusesIn((await compareRoster(ctx, caller, body.rows)).rows);

export const compare: Controller<typeof api.compareRoster, Member> = ({ ctx, caller, body }) =>
  compareRoster(ctx, caller, body.rows);

export const change: Controller<typeof api.changeRoster, Member> = ({ ctx, caller, body }) =>
  changeRoster(ctx, caller, body);

export const download: Controller<typeof api.exportRoster, Member> = async ({ ctx, caller, query, res }) => {
  const workbook = await rosterWorkbook(ctx, caller, query.lang);
  res.attachment(`roster-${seoulDate(ctx.clock.now())}.xlsx`).send(workbook);
};

export const link: Controller<typeof api.getInvitationLink, Member> = async ({ ctx }) => ({
  url: invitationLink(ctx),
});
