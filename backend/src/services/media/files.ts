import type { Media } from '../../db/generated/client.ts';

/** The item itself, its thumbnail, and a document's pictures of pages laid end to end. */
const PARTS = ['file', 'thumb', 'pages'] as const;
export type FilePart = (typeof PARTS)[number];

const FILE_KEY = new RegExp(
  `^[\\da-f]{2}/([\\da-f]{8}(?:-[\\da-f]{4}){3}-[\\da-f]{12})\\.(?:${PARTS.join('|')})$`,
);

/** The id under which a row's files are stored. A copy shares those of the upload that it was made from. */
export function filesIdOf({ id, sourceId }: Pick<Media, 'id' | 'sourceId'>): string {
  return sourceId ?? id;
}

/** From the id alone, so a key says nothing about anyone. The prefix keeps folders small. */
export function fileKey(filesId: string, part: FilePart): string {
  return `${filesId.slice(0, 2)}/${filesId}.${part}`;
}

/** Every key that an upload may have used, however far it got. */
export function allFileKeys(filesId: string): string[] {
  return PARTS.map((part) => fileKey(filesId, part));
}

/** The files that a finished row must have. The first is the item itself, of the row's `sizeBytes`. */
export function storedFileKeys(row: Pick<Media, 'id' | 'sourceId' | 'hasThumb' | 'pageCount'>): string[] {
  const has = { file: true, thumb: row.hasThumb, pages: row.pageCount > 0 };
  return PARTS.filter((part) => has[part]).map((part) => fileKey(filesIdOf(row), part));
}

/** Undefined for a key that this module did not make. */
export function mediaIdOfKey(key: string): string | undefined {
  return FILE_KEY.exec(key)?.[1];
}
