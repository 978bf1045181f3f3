import { api, errors, fillPath, mediaLimitProblem, type MediaItem } from '@school-family/contract';
import { call, withAccessToken } from '@/lib/api';
import { ApiError, apiErrorFrom, isGone } from '@/lib/apiError';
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

/** The rest of the bar stands for the server's checks. */
const SENDING_SHARE = 0.95;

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
    const { status, body } = await putLocalFile({ ...watch, url, uri, headers }).catch(() => {
      throw new ApiError('network');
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

async function sendSteps(transfer: Transfer, { signal, onProgress }: Watch): Promise<MediaItem> {
  const { type, uri, sizeBytes, mimeType, durationSec } = transfer.file;
  const body = { type, sizeBytes, durationSec, mimeType: mimeType || 'application/octet-stream' };
  const uploadId = (transfer.uploadId ??= (await call(api.initUpload, { body, signal })).uploadId);
  if (!transfer.sent) {
    await put(api.putUpload.path, uploadId, uri, {
      signal,
      onProgress: (sent) => onProgress(sent * SENDING_SHARE),
    });
    transfer.sent = true;
  }
  if (type === 'video' && !transfer.posterSent) {
    await sendPoster(uploadId, uri, signal);
    transfer.posterSent = true;
  }
  return call(api.completeUpload, { body: { uploadId }, signal });
}

export function startOver(transfer: Transfer): void {
  Object.assign(transfer, { uploadId: undefined, sent: false, posterSent: false });
}

export async function sendFile(transfer: Transfer, watch: Watch): Promise<MediaItem> {
  const problem = mediaLimitProblem(transfer.file);
  if (problem) throw new ApiError(problem, errors[problem][0]);
  try {
    return await sendSteps(transfer, watch);
  } catch (error) {
    if (isGone(error)) startOver(transfer);
    throw error;
  }
}

/** If this request fails, the server's sweep erases the upload within a day. */
export function discardUpload({ uploadId }: Transfer): void {
  if (uploadId) call(api.discardUpload, { params: { uploadId } }).catch(() => undefined);
}
