import type { api, MediaVariant } from '@school-family/contract';
import { incomingFile } from '../middleware/incoming-file.ts';
import type { Caller, Member } from '../services/access/callers.ts';
import { listAlbum } from '../services/media/album.service.ts';
import { findLinkedFile } from '../services/media/serve.service.ts';
import * as uploads from '../services/media/upload.service.ts';
import type { Controller } from './controller.ts';
import { sendFile } from './send-file.ts';

export const init: Controller<typeof api.initUpload, Caller> = ({ ctx, caller, body }) =>
  uploads.initUpload(ctx, caller, body);

export const put: Controller<typeof api.putUpload, Caller> = ({ ctx, caller, params, req, res }) =>
  uploads.receiveUpload(ctx, caller, params.uploadId, incomingFile(req, res));

export const putPoster: Controller<typeof api.putPoster, Caller> = ({ ctx, caller, params, req, res }) =>
  uploads.receivePoster(ctx, caller, params.uploadId, incomingFile(req, res));

export const complete: Controller<typeof api.completeUpload, Caller> = ({ ctx, caller, body }) =>
  uploads.completeUpload(ctx, caller, body.uploadId);

export const copy: Controller<typeof api.copyUpload, Caller> = ({ ctx, caller, params }) =>
  uploads.copyUpload(ctx, caller, params.id);

export const discard: Controller<typeof api.discardUpload, Caller> = ({ ctx, caller, params }) =>
  uploads.discardUpload(ctx, caller, params.uploadId);

export const album: Controller<typeof api.listAlbum, Member> = ({ ctx, caller, query }) =>
  listAlbum(ctx, caller, query);

export const serve: Controller<typeof api.getMediaFile> = async ({ ctx, params, query, req, res }) => {
  const file = await findLinkedFile(ctx, { id: params.id, token: query.t }, params.variant as MediaVariant);
  await sendFile(req, res, file, query.download === '1');
};
