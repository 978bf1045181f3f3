import axios from 'axios';
import type { FileReply, FileRequest } from './types';

/** Long enough for the server to work through a queue of large files after the last byte. */
const SILENCE_LIMIT_MS = 180_000;

// Fetching a chosen file's own blob: address would copy all of it.
const kept = new Map<string, Blob>();

export function keepBlob(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  kept.set(uri, blob);
  return uri;
}

async function blobAt(uri: string): Promise<Blob> {
  return kept.get(uri) ?? (await fetch(uri)).blob();
}

export async function localFileSize(uri: string): Promise<number> {
  return (await blobAt(uri)).size;
}

export function deleteLocalFile(uri: string): void {
  kept.delete(uri);
  URL.revokeObjectURL(uri);
}

/** Resolves whatever the status. A slow upload may take as long as it needs; a silent one is given up. */
export async function putLocalFile({
  url,
  uri,
  headers,
  signal,
  onProgress,
}: FileRequest): Promise<FileReply> {
  const form = new FormData();
  form.append('file', await blobAt(uri), 'upload');
  signal.throwIfAborted();

  const request = new AbortController();
  const abort = (): void => request.abort();
  signal.addEventListener('abort', abort);
  let watchdog = setTimeout(abort, SILENCE_LIMIT_MS);
  try {
    const { status, data } = await axios.put<string>(url, form, {
      headers,
      signal: request.signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress }) => {
        clearTimeout(watchdog);
        watchdog = setTimeout(abort, SILENCE_LIMIT_MS);
        onProgress(progress ?? 0);
      },
    });
    return { status, body: data };
  } finally {
    clearTimeout(watchdog);
    signal.removeEventListener('abort', abort);
  }
}
