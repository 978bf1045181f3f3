import { File, Paths, UploadType } from 'expo-file-system';
import type { FileReply, FileRequest } from './types';

export function localFileSize(uri: string): Promise<number> {
  return Promise.resolve(new File(uri).size);
}

/** Pickers and recorders hand over copies in the app's cache. Anything elsewhere is the user's own file. */
export function deleteLocalFile(uri: string): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

/** Streams from disk, and resolves whatever the status. */
export function putLocalFile({ url, uri, headers, signal, onProgress }: FileRequest): Promise<FileReply> {
  return new File(uri).upload(url, {
    httpMethod: 'PUT',
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
}
