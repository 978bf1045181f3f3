import type { DocumentDetail } from '@school-family/contract';

/** Where the documents that were opened stay on the device. Pages go by their index, since links expire. */
export interface DeviceCopy {
  documentIds(): Promise<string[]>;
  readDetail(id: string): Promise<DocumentDetail | null>;
  writeDetail(detail: DocumentDetail): Promise<void>;
  /** The address of a page's picture on the device, after downloading it if it is not there yet. */
  page(id: string, index: number, url: string): Promise<string>;
  remove(id: string): Promise<void>;
}
