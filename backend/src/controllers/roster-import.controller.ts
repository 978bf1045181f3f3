import type { api } from '@school-family/contract';
import { incomingFile } from '../middleware/incoming-file.ts';
import type { Member } from '../services/access/callers.ts';
import { statusesOf } from '../services/invitations/invite.service.ts';
import { invitationLink } from '../services/invitations/text.service.ts';
import { previewFile, previewText } from '../services/roster-import/preview.service.ts';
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
    ? previewFile(ctx, caller, incomingFile(req, res), query.sheet)
    : previewText(ctx, caller, body.text);

export const check: Controller<typeof api.checkInvitations, Member> = ({ ctx, caller, body }) =>
  statusesOf(ctx, caller, body.rows);

export const link: Controller<typeof api.getInvitationLink, Member> = async ({ ctx }) => ({
  url: invitationLink(ctx),
});
