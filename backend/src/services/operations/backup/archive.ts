// A backup is a folder of plain files, listed in a SHA256SUMS that `sha256sum -c` can check too.
import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { link, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { OperatorError } from '../../../config/operator-error.ts';
import { isStorageKey } from '../../../gateways/storage/storage.gateway.ts';
import { forEachFile, progressOf } from '../maintenance.ts';
import type { Report } from '../maintenance.ts';

export const SECRET_FILE = 'secret';
export const MEDIA_PREFIX = 'media/';
export const tableFile = (table: string): string => `tables/${table}.gz`;

const SUMS_FILE = 'SHA256SUMS';
const MANIFEST_FILE = 'manifest.json';

const manifestSchema = z.object({
  format: z.literal(1),
  /** Every change that was journalled before this moment is in the backup. */
  takenAt: z.iso.datetime(),
  schemaVersion: z.number().int(),
  journalDir: z.string(),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()) })),
  /** Media whose files were gone by the time the backup came to them. */
  absentMediaIds: z.array(z.uuid()),
  jobs: z.array(z.object({ name: z.string(), data: z.record(z.string(), z.unknown()).nullable() })),
  fileCount: z.number().int(),
});
export type Manifest = z.infer<typeof manifestSchema>;

export interface Archive {
  folder: string;
  /** The checksum of each file, by its name within the folder. */
  sums: Map<string, string>;
}

async function checksum(file: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

async function placeFor(archive: Archive, name: string): Promise<string> {
  const file = path.join(archive.folder, name);
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
  return file;
}

export async function addFile(archive: Archive, name: string, source: Readable): Promise<void> {
  const hash = createHash('sha256');
  async function* hashed(): AsyncGenerator<Buffer> {
    for await (const chunk of source as AsyncIterable<Buffer>) {
      hash.update(chunk);
      yield chunk;
    }
  }
  // Iterating reports an error that came earlier, but only if it did not end the process first.
  source.on('error', () => undefined);
  await pipeline(hashed, createWriteStream(await placeFor(archive, name), { mode: 0o600, flush: true }));
  archive.sums.set(name, hash.digest('hex'));
}

/** Shares an earlier backup's copy instead of storing another. False if that is damaged or cannot be linked. */
export async function shareFile(archive: Archive, name: string, earlier: Archive): Promise<boolean> {
  const sum = earlier.sums.get(name);
  const source = path.join(earlier.folder, name);
  if (!sum || sum !== (await checksum(source).catch(() => undefined))) return false;
  const linked = await link(source, await placeFor(archive, name)).then(
    () => true,
    () => false,
  );
  if (linked) archive.sums.set(name, sum);
  return linked;
}

export async function sealArchive(
  archive: Archive,
  contents: Omit<Manifest, 'format' | 'fileCount'>,
): Promise<void> {
  const manifest: Manifest = { format: 1, ...contents, fileCount: archive.sums.size + 1 };
  await addFile(archive, MANIFEST_FILE, Readable.from(Buffer.from(JSON.stringify(manifest, null, 2))));
  const lines = [...archive.sums].map(([name, sum]) => `${sum}  ${name}\n`);
  await writeFile(path.join(archive.folder, SUMS_FILE), lines.join(''), { mode: 0o600, flush: true });
}

export async function openArchive(folder: string): Promise<Archive> {
  const listing = await readFile(path.join(folder, SUMS_FILE), 'utf8').catch(() => {
    throw new OperatorError(`${folder} is not a backup: it has no readable ${SUMS_FILE}.`);
  });
  const lines = listing.split('\n').filter(Boolean);
  return { folder, sums: new Map(lines.map((line) => [line.slice(66), line.slice(0, 64)])) };
}

/** Reads every byte back. */
export async function verifyArchive(archive: Archive, report: Report): Promise<Manifest> {
  const { folder, sums } = archive;
  const damaged = (name: string): Error =>
    new OperatorError(`The backup is damaged: ${path.join(folder, name)}`);
  if (!sums.has(MANIFEST_FILE) || ![...sums.keys()].every(isStorageKey)) throw damaged(SUMS_FILE);

  const fileDone = progressOf('Files verified', sums.size, report);
  await forEachFile(sums, async ([name, sum]) => {
    if (sum !== (await checksum(path.join(folder, name)).catch(() => undefined))) throw damaged(name);
    fileDone();
  });
  const manifest = manifestSchema.safeParse(
    JSON.parse(await readFile(path.join(folder, MANIFEST_FILE), 'utf8')),
  );
  if (!manifest.success)
    throw new OperatorError(`${folder} was written by a release that this one cannot read.`);
  if (manifest.data.fileCount !== sums.size) throw damaged(SUMS_FILE);
  return manifest.data;
}
