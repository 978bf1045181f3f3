import { firstSpoken, languages, type api, type Language } from '@school-family/contract';
import type { Config } from '../config/config.ts';
import { clientAddress } from '../middleware/client-address.ts';
import type { Caller, Member } from '../services/access/callers.ts';
import { deleteOwnAccount } from '../services/deletion/account.service.ts';
import { deleteChildData } from '../services/deletion/child.service.ts';
import { sendDownloadNotice } from '../services/deletion/download-notice.service.ts';
import { eraseInvitationsToNumber, verifyForDeletion } from '../services/deletion/number.service.ts';
import { previewDeletion } from '../services/deletion/preview.service.ts';
import { getReceipt } from '../services/deletion/receipt.service.ts';
import { deleteAccountPage, privacyPage, termsPage } from '../services/pages/public-pages.ts';
import type { Controller } from './controller.ts';

export const preview: Controller<typeof api.previewDeletion, Caller> = ({ ctx, caller }) =>
  previewDeletion(ctx, caller.userId);

export const deleteMe: Controller<typeof api.deleteMe, Caller> = ({ ctx, caller, query }) =>
  deleteOwnAccount(ctx, caller, query.previewed);

export const deleteChild: Controller<typeof api.deleteChildData, Caller> = ({ ctx, caller, params, query }) =>
  deleteChildData(ctx, caller, params.childId, query.previewed);

export const receipt: Controller<typeof api.getDeletionReceipt> = ({ ctx, params }) =>
  getReceipt(ctx, params.receiptId);

export const downloadNotice: Controller<typeof api.sendDownloadNotice, Member> = ({ ctx, caller, body }) =>
  sendDownloadNotice(ctx, caller, body.language);

export const verify: Controller<typeof api.verifyForDeletion> = ({ ctx, body, req }) =>
  verifyForDeletion(ctx, { ...body, address: clientAddress(req) });

export const eraseInvitations: Controller<typeof api.eraseInvitations> = ({ ctx, body }) =>
  eraseInvitationsToNumber(ctx, body);

function page(
  render: (config: Config, first: Language) => string,
): Controller<typeof api.privacyPage | typeof api.termsPage | typeof api.deleteAccountPage> {
  return async ({ ctx, query, req, res }) => {
    const first = query.lang ?? firstSpoken([req.acceptsLanguages(languages)]);
    res.setHeader(
      'Content-Security-Policy',
      "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    );
    res.type('html').send(render(ctx.config, first));
  };
}

export const terms = page(termsPage);
export const privacy = page(privacyPage);
export const deleteAccount = page(deleteAccountPage);
