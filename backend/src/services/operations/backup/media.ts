import { Readable } from 'node:stream';
import type pg from 'pg';
import { OperatorError } from '../../../config/operator-error.ts';
import { bool, int, listOf, orNull, uuid } from '../../../db/columns.ts';
import { sql } from '../../../db/sql.ts';
import { MissingFileError, type StorageGateway } from '../../../gateways/storage/storage.gateway.ts';
import { fileKey, filesIdOf, mediaIdOfKey, storedFileKeys } from '../../media/files.ts';
import { forEachFile, progressOf, type PrintLine } from '../maintenance.ts';
import { addFile, MEDIA_PREFIX, openFile, shareFile, type Archive, type NewArchive } from './archive.ts';

export interface MediaFile {
  key: string;
  /** The rows that use this file. */
  mediaIds: string[];
  /** False for a thumbnail or pages, without which the item is still worth restoring. */
  isItem: boolean;
  /** None is recorded for a thumbnail. */
  sizeBytes: number | null;
}

interface Saving {
  storage: StorageGateway;
  archive: NewArchive;
  previous: Archive | undefined;
  print: PrintLine;
}

const MOST_FILES_NAMED = 20;

const readyMedia = sql({
  gives: {
    id: uuid,
    sourceId: orNull(uuid),
    sizeBytes: int,
    hasThumb: bool,
    pageCount: int,
    pageBytes: orNull(int),
  },
  text: () => `
    SELECT id, "sourceId", "sizeBytes", "hasThumb", "pageCount", (pages -> -1 ->> 'end')::int + 1 AS "pageBytes"
    FROM "Media" LEFT JOIN "DocumentContent" ON "mediaId" = id WHERE state = 'ready'`,
});

const mediaAmong = sql({
  takes: { ids: listOf(uuid) },
  gives: { id: uuid },
  text: ($) => `SELECT id FROM "Media" WHERE id = ANY(${$.ids})`,
});

export async function listMediaFiles(client: pg.Client): Promise<MediaFile[]> {
  const files = new Map<string, MediaFile>();
  for (const row of await readyMedia(client, {})) {
    for (const [index, key] of storedFileKeys(row).entries()) {
      const mediaIds = [...(files.get(key)?.mediaIds ?? []), row.id];
      const isItem = index === 0;
      const partBytes = key === fileKey(filesIdOf(row), 'pages') ? row.pageBytes : null;
      files.set(key, { key, mediaIds, isItem, sizeBytes: isItem ? row.sizeBytes : partBytes });
    }
  }
  return [...files.values()];
}

/** A WebP states its length near its start, and a JPEG ends in a marker. */
function isWholePicture(bytes: Buffer): boolean {
  if (bytes.toString('latin1', 8, 12) === 'WEBP') return bytes.length === bytes.readUInt32LE(4) + 8;
  return bytes.subarray(-2).toString('hex') === 'ffd9';
}

/** A file that has been cut short counts as missing. */
async function* readWhole(storage: StorageGateway, { key, sizeBytes }: MediaFile): AsyncGenerator<Buffer> {
  const thumbnail: Buffer[] = [];
  let length = 0;
  for await (const chunk of (await storage.read(key)) as AsyncIterable<Buffer>) {
    if (sizeBytes === null) thumbnail.push(chunk);
    length += chunk.length;
    yield chunk;
  }
  const isWhole = sizeBytes === null ? isWholePicture(Buffer.concat(thumbnail)) : length === sizeBytes;
  if (!isWhole) throw new MissingFileError(key);
}

/** Returns the files that neither storage nor the previous backup has. */
export async function saveMedia(saving: Saving, files: MediaFile[]): Promise<MediaFile[]> {
  const { storage, archive, previous, print } = saving;
  const absent: MediaFile[] = [];
  const fileDone = progressOf('Media files saved', files.length, print);
  await forEachFile(files, async (file) => {
    const name = MEDIA_PREFIX + file.key;
    try {
      // A finished file never changes, so the previous backup's copy is as good.
      const isShared = previous && (await shareFile(archive, name, previous));
      if (!isShared) await addFile(archive, name, readWhole(storage, file));
    } catch (error) {
      if (!(error instanceof MissingFileError)) throw error;
      absent.push(file);
    }
    fileDone();
  });
  return absent;
}

/** A file that was deleted during the backup has no row left. One that still has a row is lost. */
export async function requireNothingLost(
  client: pg.Client,
  absent: MediaFile[],
  folder: string,
): Promise<void> {
  const rows = await mediaAmong(client, { ids: absent.flatMap(({ mediaIds }) => mediaIds) });
  const inUse = new Set(rows.map(({ id }) => id));
  const lost = absent.filter(({ mediaIds }) => mediaIds.some((id) => inUse.has(id)));
  if (lost.length === 0) return;
  throw new OperatorError(
    [
      `Storage lacks the files of ${inUse.size} media item(s), or has them cut short. ${folder} holds ` +
        'everything else. Check DATA_DIR and the S3 settings. Among the files are:',
      ...lost.slice(0, MOST_FILES_NAMED).map(({ key }) => key),
    ].join('\n  '),
  );
}

/** Files from after the backup are removed, since no row is left through which anyone could delete them. */
export async function restoreMedia(
  storage: StorageGateway,
  archive: Archive,
  print: PrintLine,
): Promise<void> {
  const names = [...archive.sums.keys()].filter((name) => name.startsWith(MEDIA_PREFIX));
  const fileDone = progressOf('Media files restored', names.length, print);
  await forEachFile(names, async (name) => {
    const { stream, sizeBytes } = await openFile(archive, name);
    let tries = 0;
    async function* content(): AsyncGenerator<Buffer> {
      yield* tries++ === 0 ? stream : (await openFile(archive, name)).stream;
    }
    await storage.put(name.slice(MEDIA_PREFIX.length), () => Readable.from(content()), sizeBytes);
    fileDone();
  });
  const later: string[] = [];
  for await (const { key } of storage.list()) {
    if (mediaIdOfKey(key) && !archive.sums.has(MEDIA_PREFIX + key)) later.push(key);
  }
  await storage.remove(later);
}
