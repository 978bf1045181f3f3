import type { Readable } from 'node:stream';
import { firstSpoken, type Language } from '@school-family/contract';
import { makeZip } from 'client-zip';
import type { Context } from '../../context.ts';
import { catalogues } from '../../i18n/index.ts';
import { MissingFileError } from '../../gateways/storage/storage.gateway.ts';
import { HOUR } from '../../lib/clock.ts';
import { confirmCaller, type Caller } from '../access/callers.ts';
import { fileKey } from '../media/files.ts';
import { spendOrRefuse, type Limit } from '../rate-limit.ts';
import { indexPage, monthPage } from './pages.ts';
import { recordsOf, type ExportedMedia, type ExportedPost, type Records } from './records.ts';

const EXPORTS: Limit = { name: 'export', points: 10, windowMs: HOUR };

interface Entry {
  name: string;
  input: AsyncIterable<string> | Readable | string;
}

async function* allPosts(records: Records): AsyncGenerator<ExportedPost> {
  for await (const schoolClass of records.classes())
    for (const month of schoolClass.months) yield* records.posts(schoolClass, month);
}

async function* allMedia(records: Records): AsyncGenerator<ExportedMedia> {
  yield* records.uploads();
  yield* records.recordings();
  for await (const post of allPosts(records)) yield* post.media;
}

async function* dataJson(records: Records, exportedAt: Date): AsyncGenerator<string> {
  const { classes, children, comments, requests, recordings, uploads, details } = records;
  const posts = (): AsyncIterable<ExportedPost> => allPosts(records);
  const lists = { classes, children, posts, comments, requests, recordings, uploads, ...details };
  yield `{\n"exportedAt": ${JSON.stringify(exportedAt)},\n"profile": ${JSON.stringify(await records.profile())}`;
  for (const [name, list] of Object.entries(lists)) {
    yield `,\n"${name}": [`;
    let separator = '';
    for await (const item of list()) {
      yield `${separator}\n  ${JSON.stringify(item)}`;
      separator = ',';
    }
    yield '\n]';
  }
  yield '\n}\n';
}

/** One file that is gone must not cost the person all the rest. Any other failure ends the download. */
function unlessMissing(error: unknown): null {
  if (error instanceof MissingFileError) return null;
  throw error;
}

async function* entries(ctx: Context, caller: Caller, language: Language): AsyncGenerator<Entry> {
  const records = recordsOf(ctx, caller);
  yield { name: 'index.html', input: indexPage(records, language) };
  yield { name: 'data.json', input: dataJson(records, ctx.clock.now()) };
  for await (const schoolClass of records.classes())
    for (const month of schoolClass.months) {
      const page = monthPage(`${schoolClass.name} · ${month}`, records.posts(schoolClass, month), language);
      yield { name: `${schoolClass.folder}/${month}/index.html`, input: page };
    }

  const missing: string[] = [];
  for await (const { id, file } of allMedia(records)) {
    await confirmCaller(ctx, caller);
    const input = await ctx.storage.read(fileKey(id, 'file')).catch(unlessMissing);
    try {
      if (input) yield { name: file, input };
      else missing.push(file);
    } finally {
      input?.destroy();
    }
  }
  if (missing.length > 0)
    yield { name: 'missing.txt', input: [catalogues[language].download.missing, ...missing].join('\r\n') };
}

/** A ZIP that is made only as fast as it is read. Without a language, it is in the account's own. */
export async function exportAccount(
  ctx: Context,
  caller: Caller,
  language?: Language,
): Promise<ReadableStream<Uint8Array>> {
  await spendOrRefuse(ctx, EXPORTS, caller.userId, 'too_many_exports');
  const user = await ctx.prisma.user.findUniqueOrThrow({ where: { id: caller.userId } });
  return makeZip(entries(ctx, caller, firstSpoken([language, user.language])));
}
