import { pipeline } from 'node:stream/promises';
import type { api, MediaVariant } from '@school-family/contract';
import type { Request, Response } from 'express';
import type { ByteRange } from '../gateways/storage/storage.gateway.ts';
import { AppError } from '../lib/app-error.ts';
import { incomingFile } from '../middleware/incoming-file.ts';
import type { Caller, Member } from '../services/access/callers.ts';
import { listAlbum } from '../services/media/album.service.ts';
import { findLinkedFile } from '../services/media/serve.service.ts';
import * as uploads from '../services/media/upload.service.ts';
import type { Controller } from './controller.ts';

export const init: Controller<typeof api.initUpload, Caller> = ({ ctx, caller, body }) =>
  uploads.initUpload(ctx, caller, body);

export const put: Controller<typeof api.putUpload, Caller> = ({ ctx, caller, params, req, res }) =>
  uploads.receiveUpload(ctx, caller, params.uploadId, incomingFile(req, res));

export const putPoster: Controller<typeof api.putPoster, Caller> = ({ ctx, caller, params, req, res }) =>
  uploads.receivePoster(ctx, caller, params.uploadId, incomingFile(req, res));

export const complete: Controller<typeof api.completeUpload, Caller> = ({ ctx, caller, body }) =>
  uploads.completeUpload(ctx, caller, body.uploadId);

export const discard: Controller<typeof api.discardUpload, Caller> = ({ ctx, caller, params }) =>
  uploads.discardUpload(ctx, caller, params.uploadId);

export const album: Controller<typeof api.listAlbum, Member> = ({ ctx, caller, query }) =>
  listAlbum(ctx, caller, query);

const UNSATISFIABLE = -1;

/** HTTP lets a server answer a malformed range, or several, with the whole file. */
function requestedRange(req: Request, res: Response, sizeBytes: number): ByteRange | undefined {
  const ranges = req.range(sizeBytes, { combine: true });
  if (ranges === UNSATISFIABLE) {
    res.setHeader('Content-Range', `bytes */${sizeBytes}`);
    throw new AppError('bad_range');
  }
  return typeof ranges === 'object' && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

export const serve: Controller<typeof api.getMediaFile> = async ({ ctx, params, query, req, res }) => {
  const file = await findLinkedFile(ctx, {
    id: params.id,
    variant: params.variant as MediaVariant,
    token: query.t,
  });
  const { sizeBytes } = file;
  const range = sizeBytes === null ? undefined : requestedRange(req, res, sizeBytes);
  const body = req.method === 'HEAD' ? null : await file.open(range);

  // Nothing may outlive a deletion in a proxy, or a sign-out in a shared computer's browser.
  res.setHeader('Cache-Control', 'private, no-store, no-transform');
  res.setHeader('Content-Type', file.mimeType);
  res.setHeader(
    'Content-Disposition',
    `${query.download ? 'attachment' : 'inline'}; filename="${file.fileName}"`,
  );
  if (sizeBytes !== null) {
    res.setHeader('Accept-Ranges', 'bytes');
    res.setHeader('Content-Length', range ? range.end - range.start + 1 : sizeBytes);
  }
  if (range) res.status(206).setHeader('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  if (!body) return void res.end();

  await pipeline(body, res).catch((error: NodeJS.ErrnoException) => {
    // Players hang up whenever the viewer seeks.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
};
