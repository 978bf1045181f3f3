import { pipeline } from 'node:stream/promises';
import { firstSpoken, languages, type api, type Language } from '@school-family/contract';
import type { Config } from '../config/config.ts';
import { seoulDate } from '../lib/seoul.ts';
import type { Caller } from '../services/access/callers.ts';
import { deleteOwnAccount } from '../services/deletion/account.service.ts';
import { deleteChildData } from '../services/deletion/child.service.ts';
import { previewDeletion } from '../services/deletion/preview.service.ts';
import { getReceipt } from '../services/deletion/receipt.service.ts';
import { exportAccount } from '../services/export/export.service.ts';
import { deleteAccountPage, privacyPage, termsPage } from '../services/pages/public-pages.ts';
import type { Controller } from './controller.ts';

export const preview: Controller<typeof api.previewDeletion, Caller> = ({ ctx, caller }) =>
  previewDeletion(ctx, caller.userId);

export const deleteMe: Controller<typeof api.deleteMe, Caller> = ({ ctx, caller }) =>
  deleteOwnAccount(ctx, caller);

export const deleteChild: Controller<typeof api.deleteChildData, Caller> = ({ ctx, caller, params }) =>
  deleteChildData(ctx, caller, params.childId);

export const receipt: Controller<typeof api.getDeletionReceipt> = ({ ctx, params }) =>
  getReceipt(ctx, params.receiptId);

export const download: Controller<typeof api.exportMyData, Caller> = async ({
  ctx,
  caller,
  query,
  req,
  res,
}) => {
  const archive = req.method === 'HEAD' ? [] : await exportAccount(ctx, caller, query.lang);
  res.attachment(`school-family-${seoulDate(ctx.clock.now())}.zip`);
  // Or nginx would write a copy to its own disk.
  res.setHeader('X-Accel-Buffering', 'no');
  await pipeline(archive, res).catch((error: NodeJS.ErrnoException) => {
    // The person stopped the download.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
};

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
