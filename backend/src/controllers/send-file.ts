import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import type { ByteRange } from '../gateways/storage/storage.gateway.ts';
import { AppError } from '../lib/app-error.ts';
import type { LinkedFile } from '../services/media/serve.service.ts';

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

export async function sendFile(
  req: Request,
  res: Response,
  file: LinkedFile,
  asDownload = false,
): Promise<void> {
  const { sizeBytes, fileName } = file;
  const range = sizeBytes === null ? undefined : requestedRange(req, res, sizeBytes);
  const body = req.method === 'HEAD' ? null : await file.open(range);

  // Nothing may outlive a deletion in a proxy, or a sign-out in a shared computer's browser.
  res.setHeader('Cache-Control', 'private, no-store, no-transform');
  if (file.downloadOnly) res.attachment(fileName);
  else
    res.setHeader('Content-Disposition', `${asDownload ? 'attachment' : 'inline'}; filename="${fileName}"`);
  res.setHeader('Content-Type', file.mimeType);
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
}
