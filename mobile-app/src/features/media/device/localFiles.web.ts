import axios from 'axios';
import type { FileReply, FileRequest } from './types';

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

/** Resolves whatever the status. */
export async function putLocalFile({
  url,
  uri,
  headers,
  signal,
  onProgress,
}: FileRequest): Promise<FileReply> {
  const form = new FormData();
  form.append('file', await blobAt(uri), 'upload');
  const { status, data } = await axios.put<string>(url, form, {
    headers,
    signal,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
  return { status, body: data };
}
