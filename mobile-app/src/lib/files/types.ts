/** A file that the server offers for download. */
export interface ServerFile {
  url: string;
  /** What the saved copy is called. */
  name: string;
  mimeType?: string;
  /** Sends the access token. A signed link needs none, and a browser streams that straight to disk. */
  needsSignIn?: boolean;
}

export interface DownloadWatch {
  signal?: AbortSignal;
  onProgress?: (bytes: number) => void;
}

/**
 * Only `saved` may be reported as a save. With `handedOver` a browser was given the file, and with `shared` a share
 * sheet. Neither says whether it was kept.
 */
export type SaveOutcome = 'saved' | 'handedOver' | 'shared' | 'cancelled';
