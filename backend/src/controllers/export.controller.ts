import { pipeline } from 'node:stream/promises';
import type { api } from '@school-family/contract';
import type { Request, Response } from 'express';
import type { Caller } from '../services/access/callers.ts';
import * as links from '../services/export/download-link.service.ts';
import { exportOf, type Archive } from '../services/export/export.service.ts';
import { listExportableClasses } from '../services/export/posts.ts';
import type { Controller } from './controller.ts';

async function send(archive: Archive, req: Request, res: Response): Promise<void> {
  const content = req.method === 'HEAD' ? [] : await archive.open();
  res.attachment(archive.name);
  // Otherwise nginx writes a copy of the reply to its own disk.
  res.setHeader('X-Accel-Buffering', 'no');
  await pipeline(content, res).catch((error: NodeJS.ErrnoException) => {
    // The person stopped the download.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}

export const download: Controller<typeof api.exportMyData, Caller> = async ({
  ctx,
  caller,
  query,
  req,
  res,
}) => send(await exportOf(ctx, caller, query), req, res);

export const classes: Controller<typeof api.listExportableClasses, Caller> = ({ ctx, caller }) =>
  listExportableClasses(ctx, caller);

export const createLink: Controller<typeof api.createDownload, Caller> = ({ ctx, caller, body }) =>
  links.createDownloadLink(ctx, caller, body);

export const progress: Controller<typeof api.getDownloadProgress, Caller> = ({ ctx, caller, params }) =>
  links.getDownloadProgress(ctx, caller, params.id);

export const stop: Controller<typeof api.stopDownload, Caller> = ({ ctx, caller, params }) =>
  links.stopDownload(ctx, caller, params.id);

export const followLink: Controller<typeof api.fetchDownload> = async ({ ctx, params, req, res }) =>
  send(await links.exportOfLink(ctx, params.id), req, res);
