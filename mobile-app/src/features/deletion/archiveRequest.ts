export interface ArchiveRequest {
  url: string;
  fileName: string;
  signal: AbortSignal;
  onProgress: (bytes: number) => void;
}
