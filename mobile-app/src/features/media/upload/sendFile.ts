import { api, errors, fillPath, mediaLimitProblem, type Upload } from '@school-family/contract';
import { call, withAccessToken } from '@/lib/api';
import { ApiError, hasCode, isGone } from '@/lib/apiError';
import { untilSilent } from '@/lib/files/silence';
import { apiErrorFrom } from '@/lib/http';
import { absoluteUrl } from '@/lib/server';
import { deleteLocalFile, putLocalFile } from '../device/localFiles';
import { makePoster } from '../device/poster';
import type { FileRequest, LocalFile } from '../device/types';

/** How far a file has got, so that a retry does not send what has already arrived. */
export interface Transfer {
  file: LocalFile;
  uploadId?: string;
  sent?: boolean;
  posterSent?: boolean;
}

type Watch = Pick<FileRequest, 'signal' | 'onProgress'>;

/** The share of the progress bar that sending fills. The rest is for the server's work on the file. */
export const SENDING_SHARE = 0.95;
/** How long, and how often, to ask a server that is working through a queue of large files. */
const PATIENCE_MS = 5 * 60_000;
const ASK_AGAIN_SEC = 2;

function parsed(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

function put(path: string, uploadId: string, uri: string, watch: Watch): Promise<void> {
  const url = absoluteUrl(fillPath(path, { uploadId }));
  return withAccessToken(async (token) => {
    const headers = { Authorization: `Bearer ${token}` };
    const { status, body } = await untilSilent(watch.signal, (signal, heard) => {
      const onProgress = (fraction: number): void => {
        heard();
        watch.onProgress(fraction);
      };
      return putLocalFile({ url, uri, headers, signal, onProgress }).catch(() => {
        throw new ApiError('network');
      });
    });
    if (status < 200 || status > 299) throw apiErrorFrom(status, parsed(body));
  });
}

async function sendPoster(uploadId: string, videoUri: string, signal: AbortSignal): Promise<void> {
  // A video that this device cannot decode may still play on others, so it goes without a poster.
  const poster = await makePoster(videoUri).catch(() => null);
  if (!poster) return;
  try {
    await put(api.putPoster.path, uploadId, poster, { signal, onProgress: () => undefined });
  } finally {
    deleteLocalFile(poster);
  }
}

/** Resolves to false when every byte went out, but the server was too busy to answer in time. */
async function sendBytes(uploadId: string, uri: string, { signal, onProgress }: Watch): Promise<boolean> {
  let sent = 0;
  const follow = (fraction: number): void => onProgress((sent = fraction) * SENDING_SHARE);
  try {
    await put(api.putUpload.path, uploadId, uri, { signal, onProgress: follow });
    follow(1);
    return true;
  } catch (error) {
    if (sent === 1 && hasCode(error, 'timeout') && !signal.aborted) return false;
    throw error;
  }
}

/** Asks until the server has finished with the file. */
async function complete(uploadId: string, answered: boolean, signal: AbortSignal): Promise<Upload> {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    try {
      return await call(api.completeUpload, { body: { uploadId }, signal });
    } catch (error) {
      if (!hasCode(error, 'document_processing', 'media_not_ready')) throw error;
      if (answered && error.code === 'media_not_ready') throw error;
      await new Promise((resume) => setTimeout(resume, (error.retryAfterSec ?? ASK_AGAIN_SEC) * 1000));
    }
  }
  throw new ApiError('timeout');
}

async function sendSteps(transfer: Transfer, watch: Watch): Promise<Upload> {
  const { signal } = watch;
  const { type, uri, sizeBytes, mimeType, durationSec } = transfer.file;
  const name = (type === 'document' && transfer.file.name) || undefined;
  const body = { type, sizeBytes, durationSec, name, mimeType: mimeType || 'application/octet-stream' };
  const uploadId = (transfer.uploadId ??= (await call(api.initUpload, { body, signal })).uploadId);
  transfer.sent ||= await sendBytes(uploadId, uri, watch);
  if (type === 'video' && !transfer.posterSent) {
    await sendPoster(uploadId, uri, signal);
    transfer.posterSent = true;
  }
  return complete(uploadId, transfer.sent, signal);
}

export function startOver(transfer: Transfer): void {
  Object.assign(transfer, { uploadId: undefined, sent: false, posterSent: false });
}

export async function sendFile(transfer: Transfer, watch: Watch): Promise<Upload> {
  const problem = mediaLimitProblem(transfer.file);
  if (problem) throw new ApiError(problem, errors[problem][0]);
  try {
    return await sendSteps(transfer, watch);
  } catch (error) {
    if (isGone(error)) startOver(transfer);
    if (hasCode(error, 'media_not_ready')) transfer.sent = false;
    throw error;
  }
}

/** If this request fails, the server's sweep erases the upload within a day. */
export function discardUpload({ uploadId }: Transfer): void {
  if (uploadId) call(api.discardUpload, { params: { uploadId } }).catch(() => undefined);
}
